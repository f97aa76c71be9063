// The month in words, for its screen and its PDF alike.

import { formatCount } from '@/lib/money';
import { adviceFor } from '@/lib/samples/reasons';
import { countOf } from '@/lib/text';
import { DAY, formatSpan, HOUR, MINUTE } from '@/lib/time';

import { datesIn, monthName, monthOf, shortDate, shortMonth } from './calendar';
import type { Figures, Headline, Spread } from './figures';
import { OTHER_REASON } from './measures';
import { formatTotal } from './statement';
import type { Listed } from './tally';

/** With fewer than this, one sample would move a percentage or a percentile too far to trust. */
export const FEWEST = 10;
const TOO_FEW = 'Too few';

/** Null where there are too few. It says 0% or 100% only if that is exactly so. */
export function formatShare(count: number, of: number): string | null {
  if (of < FEWEST) return null;
  const exact = (100 * count) / of;
  const rounded = Number(exact.toFixed(exact < 10 || exact > 99 ? 1 : 0));
  if (rounded === 0 && count > 0) return '<0.1%';
  return rounded === 100 && count < of ? '>99.9%' : `${rounded}%`;
}

/** "3 of 120 tests (2.5%)" */
export function outOf(count: number, of: number, noun: string): string {
  const share = formatShare(count, of);
  return `${formatCount(count)} of ${countOf(of, noun)}${share ? ` (${share})` : ''}`;
}

/** No finer than the buckets can tell: "47 min", "5 h 10 min", "26 h", "3 days 4 h". */
export function formatRoughSpan(span: number): string {
  const step = span < 3 * HOUR ? MINUTE : span < DAY ? 10 * MINUTE : HOUR;
  const rounded = Math.round(span / step) * step;
  return rounded >= DAY && rounded < 3 * DAY ? `${rounded / HOUR} h` : formatSpan(rounded);
}

export const isEmpty = ({ samples, tests, cancelled }: Figures) =>
  samples + tests + cancelled === 0;
export const isRunning = ({ month, today }: Figures) => month === monthOf(today);

/** A figure, and the list of samples that it leads to, if there are any. */
export interface Stated {
  label: string;
  value: string;
  note?: string;
  leadsTo: Listed | null;
}

function sinceLastMonth(figures: Figures): string {
  const before = figures.earlier.at(-1);
  if (isRunning(figures)) return 'so far';
  if (!before || before.samples < FEWEST) return 'collected';
  const change = Math.round(100 * (figures.samples / before.samples - 1));
  const name = shortMonth(before.month);
  return change === 0
    ? `about as in ${name}`
    : `${change > 0 ? '+' : '−'}${Math.abs(change)}% on ${name}`;
}

export function headlinesOf(figures: Figures): Stated[] {
  const { samples, rejected, promised, late, open } = figures;
  const [onTime, rate] = [formatShare(promised - late, promised), formatShare(rejected, samples)];
  const judged = onTime
    ? `of ${countOf(promised, 'test')}`
    : promised > 0
      ? outOf(promised - late, promised, 'test')
      : 'none to judge';
  return [
    {
      label: 'Samples',
      value: formatCount(samples),
      note: sinceLastMonth(figures),
      leadsTo: samples > 0 ? 'samples' : null,
    },
    {
      label: 'On time',
      value: onTime ?? TOO_FEW,
      note: [judged, open > 0 && `${formatCount(open)} still open`].filter(Boolean).join(', '),
      leadsTo: late > 0 ? 'late' : promised > 0 ? 'reported' : null,
    },
    {
      label: 'Rejected',
      value: rate ?? TOO_FEW,
      note: rate ? countOf(rejected, 'sample') : outOf(rejected, samples, 'sample'),
      leadsTo: rejected > 0 ? 'rejected' : null,
    },
  ];
}

const counted = (label: string, count: number, figure: Listed, note?: string): Stated => ({
  label,
  value: formatCount(count),
  note,
  leadsTo: count > 0 ? figure : null,
});

/** What the statement's totals must agree with. */
export const testsOf = (figures: Figures): Stated[] => [
  counted('Tests', figures.tests, 'tests', 'Not rejected or cancelled'),
  {
    label: 'Total at MRP',
    value: formatTotal(figures),
    note: 'Not an invoice',
    leadsTo: figures.tests > 0 ? 'tests' : null,
  },
  ...[
    counted('Price not kept', figures.unpriced, 'unpriced', 'Left out of the total'),
    counted('Not reported yet', figures.open, 'open', 'Not in On time, even if overdue'),
    counted(
      'Added tests rejected',
      figures.rejectedLater,
      'rejectedLater',
      'On a sample that was already reported'
    ),
    counted('Cancelled samples', figures.cancelled, 'cancelled', 'Not in any other figure'),
  ].filter(it => it.leadsTo),
];

export const reportsOf = ({ corrected, withdrawn, samples }: Figures): Stated[] => [
  counted('Corrected', corrected, 'corrected', outOf(corrected, samples, 'sample')),
  counted('Withdrawn', withdrawn, 'withdrawn', outOf(withdrawn, samples, 'sample')),
];

export const TIMES = {
  toReport: {
    title: 'Receipt to report',
    noun: 'test',
    leadsTo: 'reported',
    none: 'No test has been timed.',
  },
  toLab: {
    title: 'Time in transit',
    noun: 'sample',
    leadsTo: 'received',
    none: 'No sample has been timed.',
  },
  toAcknowledge: {
    title: 'Time to acknowledge a critical result',
    noun: 'result',
    leadsTo: 'criticals',
    none: 'No critical result has been acknowledged.',
  },
} as const;

export type TimeName = keyof typeof TIMES;

/** The times that there are enough to give, and a line for whatever is missing. */
export function describeTimes(name: TimeName, figures: Figures) {
  const { noun, none } = TIMES[name];
  const { count, median, ninetieth }: Spread = figures[name];
  const waiting = name === 'toAcknowledge' ? figures.criticals - count : 0;
  const times = [
    { label: count === 1 ? `The one ${noun}` : `Half of ${noun}s`, span: median },
    { label: 'Nine in ten', span: count < FEWEST ? null : ninetieth },
  ].flatMap(({ label, span }) => (span === null ? [] : { label, value: formatRoughSpan(span) }));
  const notes = [
    count === 0 && none,
    count > 1 &&
      count < FEWEST &&
      `Only ${countOf(count, noun)}, which is too few for nine in ten.`,
    waiting > 0 && `${countOf(waiting, 'result is', 'results are')} still not acknowledged.`,
  ];
  return { times, note: notes.filter(Boolean).join(' '), any: count + waiting > 0 };
}

/** For the commonest of the listed reasons. Typed ones have no advice. */
export function adviceOf({ reasons }: Figures) {
  const commonest = reasons.find(it => it.id !== OTHER_REASON);
  return commonest && { reason: commonest.name, advice: adviceFor('reject', commonest.id) };
}

/** One bar of a chart. It has no height where there is too little to tell, or the day is yet to come. */
export interface Bar {
  id: string;
  label: string;
  value: number | null;
  text: string;
}

export const dayBars = ({ month, days, today }: Figures): Bar[] =>
  datesIn(month).map((id, n) => {
    const count = days[n] ?? 0;
    return {
      id,
      label: shortDate(id),
      value: id > today && count === 0 ? null : count,
      text: formatCount(count),
    };
  });

const shareBar = (count: number, of: number) => {
  const text = formatShare(count, of);
  return { value: text ? count / of : null, text: text ?? (of > 0 ? TOO_FEW : '–') };
};

export const TRENDS = {
  Samples: ({ samples }: Headline) => ({ value: samples, text: formatCount(samples) }),
  'On time': ({ promised, late }: Headline) => shareBar(promised - late, promised),
  Rejected: ({ samples, rejected }: Headline) => shareBar(rejected, samples),
};

export type Trend = keyof typeof TRENDS;
export const TREND_NAMES = Object.keys(TRENDS) as Trend[];

export const twelveMonths = (figures: Figures): Headline[] => [...figures.earlier, figures];

export const trendBars = (figures: Figures, trend: Trend): Bar[] =>
  twelveMonths(figures).map(it => ({
    id: it.month,
    label: monthName(it.month),
    ...TRENDS[trend](it),
  }));

export const tallest = (bars: Bar[]): Bar | undefined =>
  bars.reduce<Bar | undefined>(
    (most, bar) => (Number(bar.value) > (most?.value ?? 0) ? bar : most),
    undefined
  );
