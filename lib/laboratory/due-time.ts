import { isNil } from 'es-toolkit/predicate/isNil';
import { z } from 'zod';

import { HOUR } from '@/lib/time';

import type { LabCalendar } from './settings';
import {
  afterOpenTime,
  findShift,
  openTimeBetween,
  shiftAfter,
  whenOpen,
  within,
  type Shift,
} from './shifts';
import { timeOn, weekdayOf } from './time-zone';
import { timeOfDay, WEEK, weekday } from './week';

/** What decides when a test is due. A sample keeps these as the menu had them. */
export const timingSchema = z.object({
  turnaroundHours: z.number().nullable(),
  /** The turnaround counts only the days on which the laboratory opens. */
  inWorkingDays: z.boolean().nullish(),
  /** When reports go out on the turnaround's last day, as in "next day, 7 pm". */
  reportBy: timeOfDay.nullish(),
  /** Without them, it is run on every open day. */
  runDays: z.array(weekday).min(1).max(WEEK.length).nullish(),
  /** A sample that comes later waits for the next run. */
  cutOff: timeOfDay.nullish(),
  /** From then until the cut-off, samples are run as they come. Without it, they wait for the cut-off. */
  runsFrom: timeOfDay.nullish(),
});

export type Timing = z.infer<typeof timingSchema>;
export type Turnaround = Pick<Timing, 'turnaroundHours' | 'inWorkingDays' | 'reportBy'>;
export type Schedule = Omit<Timing, keyof Turnaround>;

export interface Due {
  startsAt: number;
  /** Null where the laboratory has given no turnaround, or is closed on all the run days. */
  dueAt: number | null;
}

/** "Same day" is a laboratory's working day. */
export const SAME_DAY_HOURS = 12;
/** How long before the day's reports a sample must be in, where no cut-off says. */
const BEFORE_REPORTS = 2 * HOUR;

const isUnderADay = ({ turnaroundHours }: Timing) => (turnaroundHours ?? Infinity) < 24;

/** Whether the laboratory opens on any of a test's run days. */
export const isEverRun = ({ runDays }: Schedule, lab: LabCalendar) =>
  (runDays ?? WEEK).some(day => lab.hours[day]);

/** The last moment at which a sample makes this shift's run. */
function cutOffIn(shift: Shift, test: Timing): number {
  const cutOff = isNil(test.cutOff) ? Infinity : shift.at(test.cutOff);
  if (isNil(test.reportBy) || !isUnderADay(test)) return cutOff;
  const reportsAt = within(shift, shift.at(test.reportBy));
  return cutOff < reportsAt ? cutOff : reportsAt - BEFORE_REPORTS;
}

function runStartIn(shift: Shift, test: Timing): number {
  if (!isNil(test.runsFrom)) return shift.at(test.runsFrom);
  if (isNil(test.cutOff)) return shift.opensAt;
  if (!isUnderADay(test) || !isNil(test.reportBy) || shift.runsOn) return cutOffIn(shift, test);
  // A run of a few hours is started in time to end before the laboratory closes.
  return Math.min(cutOffIn(shift, test), shift.closesAt - (test.turnaroundHours ?? 0) * HOUR);
}

/** The same time of day, so many working days on. */
function afterWorkingDays(run: Shift, startsAt: number, days: number, lab: LabCalendar) {
  const last = shiftAfter(run, days, lab);
  return last && within(last, timeOn(last.day, run.opens, lab.timeZone) + startsAt - run.opensAt);
}

function endOfRun(test: Timing, run: Shift, startsAt: number, lab: LabCalendar): number | null {
  const { turnaroundHours: hours, inWorkingDays, reportBy } = test;
  if (!hours) return null;
  const days = isUnderADay(test) ? 0 : Math.ceil(hours / 24);
  if (!isNil(reportBy)) {
    const last = inWorkingDays
      ? shiftAfter(run, days, lab)
      : findShift(startsAt, lab, shift => shift.day >= run.day + days);
    return last && Math.max(startsAt, within(last, last.at(reportBy)));
  }
  if (days > 0) {
    return inWorkingDays
      ? afterWorkingDays(run, startsAt, days, lab)
      : whenOpen(startsAt + hours * HOUR, lab);
  }
  const worked = afterOpenTime(startsAt, hours * HOUR, lab);
  // Where days are short, "same day" would otherwise come after "next day".
  const atMost = hours >= SAME_DAY_HOURS ? afterWorkingDays(run, startsAt, 1, lab) : null;
  return worked && Math.min(worked, atMost ?? Infinity);
}

/** When work starts on a test that the laboratory has from this time, and when it is due. */
export function dueFrom(test: Timing, from: number, lab: LabCalendar): Due {
  const takesIt = (shift: Shift) =>
    (test.runDays ?? WEEK).includes(weekdayOf(shift.day)) &&
    from < shift.closesAt &&
    from <= cutOffIn(shift, test);
  const run = isEverRun(test, lab) && findShift(from, lab, takesIt);
  if (!run) return { startsAt: from, dueAt: null };
  const startsAt = within(run, Math.max(from, runStartIn(run, test)));
  return { startsAt, dueAt: endOfRun(test, run, startsAt, lab) };
}

/** The same for a test that was promised, and then held until now. */
export function dueAfterHold(
  test: Timing & Due,
  heldAt: number,
  now: number,
  lab: LabCalendar
): Due {
  const { startsAt, dueAt } = test;
  const lostItsRun = test.runDays && isUnderADay(test) && dueAt && heldAt < dueAt && dueAt < now;
  if (startsAt > heldAt || lostItsRun) return dueFrom(test, now, lab);
  return {
    startsAt: startsAt + now - heldAt,
    dueAt: dueAt && afterOpenTime(dueAt, openTimeBetween(heldAt, now, lab), lab),
  };
}
