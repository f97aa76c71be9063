import { isNil } from 'es-toolkit/predicate/isNil';

import type { Schedule, Timing } from '@/lib/laboratory/due-time';
import { formatWeekdays, WEEK } from '@/lib/laboratory/week';
import { formatPrice } from '@/lib/money';
import { dotted } from '@/lib/text';
import { formatTurnaround } from '@/lib/time';

import { hasDerivedCode } from './file/derived-code';
import { cutOffText } from './file/schedule';
import { turnaroundText } from './file/turnaround';
import type { LabTest } from './lab-test';

export const UPDATING_PRICES = 'Updating prices…';

/** The laboratory's own code. Null for one that was made from the name, or only repeats it. */
export const shownCode = (test: Pick<LabTest, 'code' | 'name' | 'formerNames'>): string | null =>
  hasDerivedCode(test) ? null : test.code;

const describeTurnaround = (test: Timing) =>
  test.inWorkingDays || !isNil(test.reportBy)
    ? turnaroundText(test)
    : formatTurnaround(test.turnaroundHours);

function describeSchedule(test: Schedule): string | null {
  const days = formatWeekdays(test.runDays ?? WEEK);
  if (isNil(test.cutOff)) return test.runDays ? days : null;
  return `${days} ${isNil(test.runsFrom) ? 'by ' : ''}${cutOffText(test)}`;
}

/** "6 h · Tue, Thu, Sat by 2 pm" or "5 working days". Null where the laboratory has said nothing. */
export const describeTiming = (test: Timing): string | null =>
  dotted(describeTurnaround(test), describeSchedule(test)) || null;

/** "Serum · 6 h" */
export const sampleAndTurnaround = (test: LabTest): string =>
  dotted(
    test.sampleType || 'Sample unknown',
    !test.turnaroundHours && 'Turnaround unknown',
    describeTiming(test)
  );

const DETAILS: Record<string, (test: LabTest) => string> = {
  MRP: test => formatPrice(test.mrp),
  Name: test => test.name,
  'Sample type': test => test.sampleType || 'unknown',
  Turnaround: test => describeTurnaround(test) || 'unknown',
  'Run days': test => formatWeekdays(test.runDays ?? WEEK),
  'Cut-off': test => cutOffText(test) || 'none',
  Tube: test => test.tube ?? 'none',
  Preparation: test => test.preparation ?? 'none',
  Aliases: test => test.aliases.map(alias => `“${alias}”`).join(', ') || 'none',
  Status: test => (test.active ? 'active' : 'inactive'),
};

/** A line for each difference, such as "MRP: ₹80 → ₹90". */
export const describeChanges = (before: LabTest, after: LabTest): string[] =>
  Object.entries(DETAILS)
    .filter(([, read]) => read(before) !== read(after))
    .map(([label, read]) => `${label}: ${read(before)} → ${read(after)}`);
