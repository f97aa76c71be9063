import { startOfHour } from 'date-fns/startOfHour';
import { maxBy } from 'es-toolkit/array/maxBy';

import { dueFrom, type Due, type Timing } from '@/lib/laboratory/due-time';
import type { LabSettings } from '@/lib/laboratory/settings';
import { HOUR } from '@/lib/time';

export interface Outlook {
  now: number;
  /** Nothing is promised while they are not known. */
  settings: LabSettings | undefined;
  /** How a time is written after "by". */
  write(time: number, now: number): string;
}

const slowest = (dues: Due[]) => maxBy(dues, due => due.dueAt ?? 0);

/**
 * When results would be ready for tests that are not sent yet, to follow "expected", and the tests
 * for which nobody knows. They must arrive by the next full hour, or in time for the slowest one's run.
 */
export function readiness<Test extends Timing>(tests: Test[], { now, settings, write }: Outlook) {
  if (!settings) return { when: null, untimed: tests };
  const dues = (from: number) => tests.map(test => dueFrom(test, from, settings));
  const soon = startOfHour(now + HOUR).getTime();
  const ifSoon = dues(soon);
  const untimed = tests.filter((_, index) => !ifSoon[index]?.dueAt);
  const { startsAt = soon, dueAt } = slowest(ifSoon) ?? {};
  if (!dueAt) return { when: null, untimed };
  // There is no hurry for a run that is days away.
  const arrival = startsAt > soon && slowest(dues(startsAt))?.dueAt === dueAt ? startsAt : soon;
  return {
    when: `by ${write(dueAt, now)}, if the laboratory has the sample by ${write(arrival, now)}`,
    untimed,
  };
}
