import { dueAfterHold, dueFrom } from '@/lib/laboratory/due-time';
import type { LabSettings } from '@/lib/laboratory/settings';
import { DAY } from '@/lib/time';

import { isOpen, type OrderedTest } from './ordered-test';
import type { Sample } from './sample';

export const LATE_IN_TRANSIT = DAY;
const LATE_WITH_UNKNOWN_TURNAROUND = 3 * DAY;

/** A test's clock starts when the laboratory can work on it, and a hold stops it. */
export function withDueTime(
  test: OrderedTest,
  [before, after]: [Sample, Sample],
  now: number,
  lab: LabSettings
): OrderedTest {
  if (after.status !== 'received' || !isOpen(test)) return test;
  const { startsAt } = test;
  if (startsAt === null) {
    const from = before.status === 'collected' ? (after.receivedAt ?? now) + after.pausedMs : now;
    return { ...test, ...dueFrom(test, from, lab) };
  }
  return before.heldAt === null
    ? test
    : { ...test, ...dueAfterHold({ ...test, startsAt }, before.heldAt, now, lab) };
}

/** When the last of these tests is due. A withdrawn result has no time for its correction. */
function lastOf(tests: OrderedTest[], dueOf: (test: OrderedTest) => number | null) {
  const times = tests.filter(isOpen).map(it => (it.state !== 'withdrawn' && dueOf(it)) || NaN);
  return Math.max(0, ...times) || null;
}

/** When the whole report should be ready: known only while the laboratory is working on it. */
export const expectedAt = ({ status, tests }: Sample): number | null =>
  status === 'received' ? lastOf(tests, test => test.dueAt) : null;

/** For a sample that is on its way or on hold: when a test would be due if work began now. */
export function estimateFor(test: OrderedTest, { heldAt }: Sample, now: number, lab: LabSettings) {
  const { startsAt } = test;
  return startsAt === null || heldAt === null
    ? dueFrom(test, now, lab).dueAt
    : dueAfterHold({ ...test, startsAt }, heldAt, Math.max(now, heldAt), lab).dueAt;
}

/** The same for its whole report. */
export const estimatedAt = (sample: Sample, now: number, lab: LabSettings): number | null =>
  lastOf(sample.tests, test => estimateFor(test, sample, now, lab));

/** When an open test starts to count as late. */
export const testLateAt = ({ startsAt, dueAt }: OrderedTest): number | null =>
  dueAt ?? (startsAt && startsAt + LATE_WITH_UNKNOWN_TURNAROUND);

/** When a sample that stays as it is starts to count as late, which is when its first test does. */
export function lateAt({ status, collectedAt, tests }: Sample): number | null {
  if (status === 'collected') return collectedAt + LATE_IN_TRANSIT;
  const times = tests.filter(isOpen).flatMap(test => testLateAt(test) ?? []);
  return status === 'received' && times.length > 0 ? Math.min(...times) : null;
}
