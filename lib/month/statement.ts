import { clockAt } from '@/lib/laboratory/time-zone';
import { formatMoney, toPaise, toRupees } from '@/lib/money';
import { isDropped, type OrderedTest } from '@/lib/samples/ordered-test';
import { ageAndSex } from '@/lib/samples/patient';
import { sampleSchema } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';
import { DAY, MINUTE } from '@/lib/time';

import { fullDate, periodName, type Period } from './calendar';
import { isLate, isSent, reportedAt } from './measures';

/** All that a statement reads of a sample. */
export const statedSchema = sampleSchema.pick({
  clientAccountId: true,
  code: true,
  patientName: true,
  patientAge: true,
  patientSex: true,
  referringDoctor: true,
  collectedAt: true,
  collectedOn: true,
  receivedAt: true,
  followsId: true,
  tests: true,
});

/** What the laboratory's clock showed, as if that were UTC. A phone needs no time zone to write it. */
export function labClock(time: number, zone: string): number {
  const { day, minutes } = clockAt(time, zone);
  return day * DAY + minutes * MINUTE;
}

/** "5 Dec 2026, 14:05", from a `labClock`. */
export function formatLabClock(shown: number): string {
  const iso = new Date(shown).toISOString();
  return `${fullDate(iso)}, ${iso.slice(11, 16)}`;
}

function outcomeOf(test: OrderedTest, isReceived: boolean): string {
  const because = test.reason ? `: ${test.reason}` : '';
  return {
    pending: isReceived ? 'Not reported yet' : 'Not received',
    preliminary: 'Preliminary report',
    ready: isLate(test) ? 'Reported late' : 'Reported',
    withdrawn: 'Report withdrawn',
    rejected: `Rejected${because}`,
    cancelled: `Cancelled${because}`,
  }[test.state];
}

/** A sample as its rows show it. Its times are each a `labClock`. */
export function statementSample(
  sample: ReturnType<typeof statedSchema.parse>,
  client: string | null,
  zone: string
) {
  const shown = (time: number | null) => (time === null ? null : labClock(time, zone));
  return {
    client,
    code: sample.code,
    patient: sample.patientName,
    ageAndSex: ageAndSex(sample),
    doctor: sample.referringDoctor,
    collected: labClock(sample.collectedAt, zone),
    received: shown(sample.receivedAt),
    counts: isSent(sample),
    tests: sample.tests.map(test => ({
      code: test.code,
      name: test.name,
      added: shown(test.addedAt),
      reported: shown(reportedAt(test)),
      outcome: outcomeOf(test, sample.receivedAt !== null),
      mrp: test.mrp,
      counts: !isDropped(test),
    })),
  };
}

export type StatementSample = ReturnType<typeof statementSample>;

export interface StatementRow {
  sample: StatementSample;
  test: StatementSample['tests'][number];
}

export const rowsOf = (samples: StatementSample[]): StatementRow[] =>
  samples.flatMap(sample => sample.tests.map(test => ({ sample, test })));

export const NO_TOTALS = { rows: 0, samples: 0, tests: 0, paise: 0, unpriced: 0 };
export type Totals = typeof NO_TOTALS;

export function withTotals(before: Totals, samples: StatementSample[]): Totals {
  const totals = { ...before };
  totals.samples += samples.filter(it => it.counts).length;
  for (const { test } of rowsOf(samples)) {
    totals.rows++;
    if (!test.counts) continue;
    totals.tests++;
    if (test.mrp === null) totals.unpriced++;
    else totals.paise += toPaise(test.mrp);
  }
  return totals;
}

/** What stands above a statement's rows. */
export interface Heading extends Period {
  /** An account's name, or null for all of them. */
  client: string | null;
  /** A `labClock`. */
  madeAt: number;
  timeZone: string;
}

export const ALL_CLIENTS = 'All clients';
export const PRICE_NOT_KEPT = 'Price not kept';

export const statementTitle = (heading: Heading) => `Statement for ${periodName(heading)}`;

export const aboutStatement = ({ madeAt, timeZone }: Heading) => [
  'This is not an invoice. It lists each test of the samples that were collected in the period, even one added later.',
  'MRP is the price when the test was ordered. Rejected and cancelled tests are not totalled.',
  `Made on ${formatLabClock(madeAt)}. Times are the laboratory’s (${timeZone}).`,
];

/** Said wherever a total is short of some prices. */
export const aboutUnpriced = ({ unpriced }: Pick<Totals, 'unpriced'>) =>
  unpriced > 0
    ? `The total leaves out ${countOf(unpriced, 'test')} from before prices were kept.`
    : null;

/** A total of no known prices is not zero. */
export const formatTotal = ({ paise, tests, unpriced }: Omit<Totals, 'rows' | 'samples'>) =>
  tests > 0 && tests === unpriced ? 'Prices not kept' : formatMoney(toRupees(paise));
