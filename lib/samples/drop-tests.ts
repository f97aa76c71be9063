import { AppError } from '@/lib/errors';
import { countOf } from '@/lib/text';

import type { Change } from './change';
import { stands } from './critical';
import { codesOf, isDropped, isOpen, type OrderedTest } from './ordered-test';
import { partsShowing } from './report-part';
import type { Sample } from './sample';

export interface Grounds {
  reason: string;
  note: string | null;
}

const KINDS = {
  rejected: { whole: 'reject', some: 'reject_tests', tone: undefined },
  cancelled: { whole: 'cancel', some: 'cancel_tests', tone: 'warning' },
} as const;

/** Whether the client has been told anything of the test's result, even a critical value alone. */
export const hasResult = ({ criticals }: Sample, test: OrderedTest) =>
  (test.state !== 'pending' && !isDropped(test)) ||
  criticals.some(it => it.testCode === test.code && stands(it));

function whyKept(sample: Sample, test: OrderedTest, state: keyof typeof KINDS): string | null {
  if (isDropped(test)) return `is already ${test.state}`;
  const tooLate = state === 'cancelled' ? hasResult(sample, test) : !isOpen(test);
  return tooLate ? `has a result, so it cannot be ${state}` : null;
}

/**
 * Rejects or cancels these tests, and the rest go on. With no test left, the sample is stored as
 * rejected, unless it was reported, which is final. Every report that still shows a rejected test is
 * withdrawn with it.
 */
export function dropTests(
  sample: Sample,
  dropped: OrderedTest[],
  state: keyof typeof KINDS,
  { reason, note }: Grounds,
  now: number
): Change {
  if (dropped.length === 0) {
    throw new AppError('conflict', `Every test of ${sample.code} has its result.`);
  }
  for (const test of dropped) {
    const why = whyKept(sample, test, state);
    if (why) throw new AppError('conflict', `${test.name} on ${sample.code} ${why}.`);
  }
  const tests = sample.tests.map(test =>
    dropped.includes(test) ? { ...test, state, reason, note, droppedAt: now } : test
  );
  const showing = partsShowing(sample, codesOf(dropped));
  const parts = sample.parts.map(part =>
    showing.includes(part) ? { ...part, withdrawnReason: reason } : part
  );
  const ends = sample.status !== 'report_ready' && tests.every(isDropped);
  // A rejection that came before the last cancellation is what the client still has to act on.
  const rejection = state === 'cancelled' && tests.find(test => test.state === 'rejected');
  const ending = rejection || { reason, note };
  const whole = ends && !rejection;
  const { tone, ...kinds } = KINDS[state];
  // Whoever was promised a correction must hear that none is coming.
  const always =
    state === 'cancelled' || showing.length > 0 || dropped.some(it => it.state === 'withdrawn');
  return {
    set: {
      tests,
      parts,
      ...(state === 'rejected' && { resolved: false, remindedAt: null }),
      ...(ends && {
        status: 'rejected',
        statusReason: ending.reason,
        statusNote: ending.note,
        heldAt: null,
      }),
    },
    event: { kind: whole ? kinds.whole : kinds.some, reason, note, testCodes: codesOf(dropped) },
    news: {
      kind: 'rejected',
      title: `${whole ? 'Sample' : countOf(dropped.length, 'test')} ${state}`,
      ...(tone && { tone }),
      ...(always && { always }),
    },
  };
}
