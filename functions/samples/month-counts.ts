import type { Counter, Increments } from '@/functions/core/counters';
import { monthOf } from '@/lib/month/calendar';
import { keyOf, tallyOf, type Measure } from '@/lib/month/tally';
import type { Sample } from '@/lib/samples/sample';

/** What the trend shows of each month. */
const SUMMED: Measure[] = ['late', 'promised', 'rejected', 'samples'];

/** One account's month or, with null, the whole laboratory's. */
export const monthCounter = (month: string, clientAccountId: string | null): Counter => ({
  collection: 'monthFigures',
  name: clientAccountId === null ? month : `${month}_${clientAccountId}`,
  summed: SUMMED,
});

/** Puts a sample into its month's figures or, with -1, takes it out. */
export function countSample(increments: Pick<Increments, 'add'>, sample: Sample, times = 1) {
  const { clientAccountId, collectedOn } = sample;
  const month = monthOf(collectedOn);
  const tally = tallyOf(sample);
  const byClient = {
    [keyOf('sentBy', clientAccountId)]: tally.samples ?? 0,
    [keyOf('rejectedFrom', clientAccountId)]: tally.rejected ?? 0,
  };
  increments.add(monthCounter(month, clientAccountId), tally, times);
  increments.add(monthCounter(month, null), { ...tally, ...byClient }, times);
}
