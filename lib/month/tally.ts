import { toPaise } from '@/lib/money';
import { isOpen, testsLeft } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

import { monthOf } from './calendar';
import {
  isLate,
  isSent,
  lateBy,
  rejectionReasons,
  standingCriticals,
  timeInTransit,
  timeToAcknowledge,
  timeToReport,
} from './measures';
import { bucketOf } from './spans';

/** The figures that have a list of samples behind them. */
export const LISTED = [
  ...['samples', 'day', 'cancelled', 'rejected', 'reason', 'rejectedLater', 'received'],
  ...['tests', 'unpriced', 'open', 'reported', 'late', 'corrected', 'withdrawn', 'criticals'],
] as const;

export type Listed = (typeof LISTED)[number];

export type Measure =
  | Listed
  | 'paise'
  | 'promised'
  | 'toLab'
  | 'toReport'
  | 'toAcknowledge'
  | 'sentBy'
  | 'rejectedFrom';

/** Counts by `keyOf`. They are stored, so changing what one means needs a migration. */
export type Tally = Record<string, number>;

/** `detail` is a day, a reason, a test's code, an account's id or a bucket of times. */
export const keyOf = (measure: Measure, detail?: string | number) =>
  detail === undefined ? measure : `${measure} ${detail}`;

/** What one sample adds to the month in which it was collected. */
export function tallyOf(sample: Sample): Tally {
  const tally: Tally = {};
  function add(measure: Measure, detail?: string | number, amount = 1) {
    const key = keyOf(measure, detail);
    tally[key] = (tally[key] ?? 0) + amount;
  }

  const reasons = rejectionReasons(sample);
  if (isSent(sample)) {
    const transit = timeInTransit(sample);
    add('samples');
    add('day', sample.collectedOn);
    if (reasons.length > 0) add('rejected');
    for (const reason of reasons) add('reason', reason);
    if (transit !== null) {
      add('received');
      add('toLab', bucketOf(transit));
    }
  } else if (sample.followsId === null) add('cancelled');
  else if (reasons.length > 0) add('rejectedLater');

  for (const test of testsLeft(sample)) {
    const took = timeToReport(sample, test);
    add('tests');
    if (test.mrp === null) add('unpriced');
    else add('paise', undefined, toPaise(test.mrp));
    if (isOpen(test)) add('open');
    if (took !== null) {
      add('reported');
      add('toReport', bucketOf(took));
    }
    for (const code of took === null || lateBy(test) === null ? [] : [undefined, test.code]) {
      add('promised', code);
      if (isLate(test)) add('late', code);
    }
  }

  if (sample.wasCorrected) add('corrected');
  if (sample.wasWithdrawn) add('withdrawn');
  for (const took of standingCriticals(sample).map(timeToAcknowledge)) {
    add('criticals');
    if (took !== null) add('toAcknowledge', bucketOf(took));
  }
  return tally;
}

export const monthKey = (month: string, key: string) => `${month} ${key}`;

/** Stored on the sample, so that each figure can list the samples that it counted. */
export const monthKeysOf = (sample: Sample): string[] =>
  Object.keys(tallyOf(sample))
    .filter(key => LISTED.some(it => it === key.split(' ')[0]))
    .map(key => monthKey(monthOf(sample.collectedOn), key));
