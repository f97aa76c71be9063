import { AppError } from '@/lib/errors';
import { countOf } from '@/lib/text';

import type { Change } from './change';
import { withoutWish, type Wish } from './client-request';
import { dropTests, hasResult, type Grounds } from './drop-tests';
import { isFinished } from './moves';
import type { News } from './news';
import { codesOf, isDropped, testsWithCodes, type OrderedTest } from './ordered-test';
import { MAX_TESTS, type Sample } from './sample';
import { statusLabel } from './sample-event';

/** A change to an order is a change to the bill, so no toggle hides it. */
export const orderNews = (title: string): News => ({ kind: 'received', title, always: true });

const tooLate = (sample: Sample) =>
  new AppError('conflict', `It is too late: ${sample.code} is now “${statusLabel(sample)}”.`);

/** Why a test cannot go on a tube that these samples share, or null if it can. */
export function whyNotAdded({ code, name }: Wish['tests'][number], samples: Sample[]) {
  for (const sample of samples) {
    const state = sample.tests.find(test => test.code === code)?.state;
    if (state === 'rejected') return `${name} was rejected, so it needs a new sample.`;
    if (state && state !== 'cancelled') return `${name} is already on ${sample.code}.`;
  }
  return null;
}

/** `sameTube` are the other samples on this one's tube: its follow-ons, or the one it follows. */
export function checkAddable(sample: Sample, tests: Wish['tests'], sameTube: Sample[]) {
  if (sample.status === 'rejected') throw tooLate(sample);
  for (const test of tests) {
    const why = whyNotAdded(test, [sample, ...sameTube]);
    if (why) throw new AppError('conflict', why);
  }
  if (!isFinished(sample) && new Set([...sample.testCodes, ...codesOf(tests)]).size > MAX_TESTS) {
    throw new AppError('invalid', `A sample takes at most ${MAX_TESTS} tests.`);
  }
}

/** For a sample that is still open. A test that was cancelled is ordered afresh. */
export function addTests(
  sample: Sample,
  tests: OrderedTest[],
  now: number,
  sameTube: Sample[] = []
): Change {
  if (isFinished(sample)) throw tooLate(sample);
  checkAddable(sample, tests, sameTube);
  const testCodes = codesOf(tests);
  return {
    set: {
      tests: [
        ...sample.tests.filter(test => !testCodes.includes(test.code)),
        ...tests.map(test => ({ ...test, addedAt: now })),
      ],
      requests: withoutWish(sample.requests, { kind: 'add', tests }),
      // A correction that was begun before this would otherwise take these tests away again.
      detailsVersion: sample.detailsVersion + 1,
    },
    event: { kind: 'add_tests', testCodes },
    news: orderNews(`${countOf(tests.length, 'test')} added`),
  };
}

export const cancellableTests = (sample: Sample) =>
  sample.tests.filter(test => !isDropped(test) && !hasResult(sample, test));

const hasAnyResult = (sample: Sample) =>
  sample.parts.length > 0 || sample.tests.some(test => hasResult(sample, test));

export function cancelTests(sample: Sample, codes: string[], why: Grounds, now: number): Change {
  const tests = testsWithCodes(sample, codes);
  const { set, ...told } = dropTests(sample, tests, 'cancelled', why, now);
  const requests = withoutWish(sample.requests, { kind: 'cancel', tests });
  return { ...told, set: { ...set, requests } };
}

/** One that has had a result or a redraw was no mistake. */
export const canCancelSample = (sample: Sample) =>
  !isFinished(sample) && !hasAnyResult(sample) && !sample.replacedBy;

/** For a sample that was registered by mistake. Its rejected tests then need no redraw either. */
export function cancelSample(sample: Sample, why: Grounds, now: number): Change {
  if (isFinished(sample)) throw tooLate(sample);
  if (!canCancelSample(sample)) {
    const fact = hasAnyResult(sample) ? 'has a result' : 'has been redrawn';
    throw new AppError('conflict', `${sample.code} ${fact}. Cancel its other tests instead.`);
  }
  const tests = sample.tests.map((test): OrderedTest =>
    test.state === 'rejected' ? { ...test, state: 'pending' } : test
  );
  const whole = { ...sample, tests };
  return cancelTests(whole, codesOf(cancellableTests(whole)), why, now);
}

export function markUrgent(sample: Sample): Change {
  if (isFinished(sample)) throw tooLate(sample);
  if (sample.urgent) throw new AppError('conflict', `${sample.code} is already urgent.`);
  return {
    set: {
      urgent: true,
      requests: withoutWish(sample.requests, { kind: 'urgent', tests: [] }),
      detailsVersion: sample.detailsVersion + 1,
    },
    event: { kind: 'mark_urgent' },
    news: orderNews('Marked urgent'),
  };
}
