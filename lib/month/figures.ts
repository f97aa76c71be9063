import { orderBy } from 'es-toolkit/array/orderBy';
import { z } from 'zod';

import { datesIn } from './calendar';
import { percentile, sizeOf, type Histogram } from './spans';
import { keyOf, type Measure, type Tally } from './tally';

const count = z.number();

const spreadSchema = z.object({ count, median: count.nullable(), ninetieth: count.nullable() });
export type Spread = z.infer<typeof spreadSchema>;

/** `count` of `of`, for a reason, a client or a test. */
const rankedSchema = z.object({ id: z.string(), name: z.string(), count, of: count });
export type Ranked = z.infer<typeof rankedSchema>;

/** `promised` are the reported tests that had a promised time, and `late` is among those. */
const headlineSchema = z.object({
  month: z.string(),
  samples: count,
  rejected: count,
  promised: count,
  late: count,
});
export type Headline = z.infer<typeof headlineSchema>;

export const figuresSchema = headlineSchema.extend({
  /** Null for the whole laboratory. */
  clientAccountId: z.string().nullable(),
  /** When they were read, and the laboratory's date then. */
  asOf: count,
  today: z.string(),
  timeZone: z.string(),
  /** Samples, for each day of the month. */
  days: z.array(count),
  cancelled: count,
  /** Follow-ons with a rejected test. */
  rejectedLater: count,
  tests: count,
  paise: count,
  unpriced: count,
  open: count,
  corrected: count,
  withdrawn: count,
  criticals: count,
  toLab: spreadSchema,
  toReport: spreadSchema,
  toAcknowledge: spreadSchema,
  reasons: z.array(rankedSchema),
  mostRejected: z.array(rankedSchema),
  mostLate: z.array(rankedSchema),
  /** The eleven months before, oldest first. */
  earlier: z.array(headlineSchema),
});
export type Figures = z.infer<typeof figuresSchema>;

export const MONTHS_IN_TREND = 12;
const MOST_RANKED = 5;

function readerOf(tally: Tally) {
  const total = (measure: Measure, detail?: string) => tally[keyOf(measure, detail)] ?? 0;
  const details = (measure: Measure) =>
    Object.entries(tally)
      .filter(([key, value]) => key.startsWith(`${measure} `) && value > 0)
      .map(([key, value]) => [key.slice(measure.length + 1), value] as const);
  return {
    total,
    spread(measure: Measure): Spread {
      const histogram: Histogram = details(measure).map(([bucket, n]) => [Number(bucket), n]);
      const [median = null, ninetieth = null] = [50, 90].map(it => percentile(histogram, it));
      return { count: sizeOf(histogram), median, ninetieth };
    },
    /** Most first, and of two that are level, the one with the higher rate. Each is named by its id. */
    ranked: (measure: Measure, of: (id: string) => number): Ranked[] =>
      orderBy(
        details(measure).map(([id, n]) => ({ id, name: id, count: n, of: of(id) })),
        ['count', 'of', 'id'],
        ['desc', 'asc', 'asc']
      ),
  };
}

export function headlineOf(month: string, tally: Tally): Headline {
  const { total } = readerOf(tally);
  return {
    month,
    samples: total('samples'),
    rejected: total('rejected'),
    promised: total('promised'),
    late: total('late'),
  };
}

export function figuresOf(month: string, tally: Tally) {
  const { total, spread, ranked } = readerOf(tally);
  return {
    ...headlineOf(month, tally),
    days: datesIn(month).map(date => total('day', date)),
    cancelled: total('cancelled'),
    rejectedLater: total('rejectedLater'),
    tests: total('tests'),
    paise: total('paise'),
    unpriced: total('unpriced'),
    open: total('open'),
    corrected: total('corrected'),
    withdrawn: total('withdrawn'),
    criticals: total('criticals'),
    toLab: spread('toLab'),
    toReport: spread('toReport'),
    toAcknowledge: spread('toAcknowledge'),
    reasons: ranked('reason', () => total('rejected')),
    mostRejected: ranked('rejectedFrom', id => total('sentBy', id)).slice(0, MOST_RANKED),
    mostLate: ranked('late', code => total('promised', code)).slice(0, MOST_RANKED),
  };
}
