// Lengths of time are counted in buckets, so that a month's percentiles need no list of them all.

import { sumBy } from 'es-toolkit/math/sumBy';

import { MINUTE } from '@/lib/time';

/** Each bucket is this much longer than the one before, so its middle is within 2.5% of any time in it. */
const GROWTH = 1.05;

/** A time under a minute counts as a minute. */
export const bucketOf = (span: number): number =>
  Math.round(Math.log(Math.max(1, span / MINUTE)) / Math.log(GROWTH));

export type Histogram = [bucket: number, count: number][];

export const sizeOf = (histogram: Histogram) => sumBy(histogram, ([, count]) => count);

/** The time within which at least this many in a hundred lie. Null if there are none. */
export function percentile(histogram: Histogram, percent: number): number | null {
  let left = Math.ceil((sizeOf(histogram) * percent) / 100);
  const [bucket] =
    [...histogram].sort(([a], [b]) => a - b).find(([, count]) => (left -= count) <= 0) ?? [];
  return bucket === undefined ? null : Math.round(GROWTH ** bucket * MINUTE);
}
