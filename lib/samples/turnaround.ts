import { DAY, HOUR } from '@/lib/time';

import type { Sample } from './sample';

const LATE_IN_TRANSIT = DAY;
const LATE_WITH_UNKNOWN_TURNAROUND = 3 * DAY;

type Timed = { turnaroundHours: number | null };

const longestKnown = (tests: Timed[]) =>
  Math.max(0, ...tests.map(test => test.turnaroundHours ?? 0)) * HOUR;

/** How long the slowest test takes, or null if that is unknown for any of them. */
export const turnaround = (tests: Timed[]): number | null =>
  tests.length > 0 && tests.every(test => test.turnaroundHours) ? longestKnown(tests) : null;

/** When the report should be ready: known only while the laboratory is working on it. */
export function expectedAt({ status, receivedAt, pausedMs, tests }: Sample): number | null {
  const span = turnaround(tests);
  return status === 'received' && receivedAt && span ? receivedAt + pausedMs + span : null;
}

/** The work still ahead of a sample that is on its way or on hold. */
export function timeLeft({ receivedAt, heldAt, pausedMs, tests }: Sample): number | null {
  const span = turnaround(tests);
  if (span === null) return null;
  return receivedAt && heldAt
    ? Math.max(0, span - Math.max(0, heldAt - receivedAt - pausedMs))
    : span;
}

/** When a sample that stays as it is starts to count as late. */
export function lateAt(sample: Sample): number | null {
  const { status, collectedAt, receivedAt, pausedMs, tests } = sample;
  if (status === 'collected') return collectedAt + LATE_IN_TRANSIT;
  if (status !== 'received' || receivedAt === null) return null;
  const byAge = Math.max(LATE_WITH_UNKNOWN_TURNAROUND, longestKnown(tests));
  return expectedAt(sample) ?? receivedAt + pausedMs + byAge;
}
