import type { Timing, Turnaround } from '@/lib/laboratory/due-time';
import { formatTimeOfDay } from '@/lib/laboratory/week';
import { nameOrBlank, quoted } from '@/lib/tables';

import { asRunDays, parseSchedule } from './schedule';
import { readTurnaround, turnaroundText } from './turnaround';

type Cells = Record<'runDays' | 'cutOff' | 'turnaround', string>;

/** Some lists name the days of the reports: run "Mon / Thu", reported "Wed / Sat 7 pm". */
function untilReportDays(text: string, runDays?: number[] | null): Turnaround | null {
  const { days, times, partly } = (runDays && parseSchedule(text)) || {};
  if (!runDays || !days || partly || !asRunDays(days).runDays) return null;
  const waits = runDays.map(run => Math.min(...days.map(day => (day - run + 7) % 7 || 7)));
  const longest = Math.max(...waits);
  // Run on Saturday and reported on Saturday may be the same day or a week on.
  if (longest === 7) return null;
  return { turnaroundHours: longest * 24, ...(times && { reportBy: times.cutOff }) };
}

/** A row's run days, cut-off and turnaround, with a note on whatever of them is not used. */
export function readTiming(cells: Cells, turnaroundHeading: string) {
  const notes: string[] = [];

  function schedule(cell: string, what: string) {
    if (!nameOrBlank(cell)) return null;
    const stated = parseSchedule(cell);
    if (!stated) notes.push(`The ${what} ${quoted(cell)} is not understood.`);
    if (stated?.partly && stated.times) {
      const kept = formatTimeOfDay(stated.times.cutOff);
      notes.push(`A test has one cut-off, so ${quoted(cell)} is read as ${kept}.`);
    }
    return stated;
  }
  const [run, cutOff] = [schedule(cells.runDays, 'schedule'), schedule(cells.cutOff, 'cut-off')];
  const days = run?.days ?? cutOff?.days;
  const scheduled = { ...asRunDays(days), ...(cutOff?.times ?? run?.times) };

  const text = nameOrBlank(cells.turnaround);
  const read = readTurnaround(text, scheduled, turnaroundHeading);
  const turnaround = read?.turnaround ?? untilReportDays(text, scheduled.runDays);
  if (text && !turnaround) notes.push(`The turnaround ${quoted(text)} is not understood.`);
  if (read?.partly) {
    notes.push(`Of ${quoted(text)}, only ${quoted(turnaroundText(read.turnaround))} is read.`);
  }

  // Without its days, a test that is run twice a month would be promised as if it were run daily.
  const daysUnknown = Boolean(nameOrBlank(cells.runDays)) && !run;
  if (daysUnknown && turnaround)
    notes.push(`So its turnaround ${quoted(text)} is not used either.`);

  const timing: Timing = { turnaroundHours: null, ...(!daysUnknown && turnaround), ...scheduled };
  return { timing, statesDays: days !== undefined, notes };
}
