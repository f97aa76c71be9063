import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';

import { formatDate } from '@/lib/time';

const text = z.string().trim().min(1).optional().catch(undefined);
const day = z.iso.date().optional().catch(undefined);

/** What narrows a list of samples. It is all text, so it goes into route params as it is. */
export const sampleFilterSchema = z.object({
  /** An account's id. For staff alone. */
  client: text,
  doctor: text,
  ward: text,
  /** The first and last day of collection, such as 2027-01-08. One alone is that day. */
  from: day,
  to: day,
});
export type SampleFilter = Partial<z.infer<typeof sampleFilterSchema>>;

export const isFiltered = (filter: SampleFilter): boolean => Object.values(filter).some(Boolean);

export const days = (first: number | Date, last = first) => ({
  from: format(first, 'yyyy-MM-dd'),
  to: format(last, 'yyyy-MM-dd'),
});

export const ANY_DAY = { from: undefined, to: undefined };

/** The filter's first and last day, each at its midnight on this phone. */
export function periodOf({ from, to = from }: SampleFilter) {
  return to ? { first: parseISO(from ?? to).getTime(), last: parseISO(to).getTime() } : null;
}

export const periodPresets = (now: number) => [
  { label: 'Today', ...days(now) },
  { label: 'Yesterday', ...days(subDays(now, 1)) },
  { label: 'Last 7 days', ...days(subDays(now, 6), now) },
  { label: 'This month', ...days(startOfMonth(now), endOfMonth(now)) },
  { label: 'Last month', ...days(startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1))) },
];

const presetOf = ({ from, to }: SampleFilter, now: number) =>
  periodPresets(now).find(preset => preset.from === from && preset.to === to)?.label;

/** "Today", "3 Jan to 8 Jan" */
export function describePeriod(filter: SampleFilter, now: number): string | undefined {
  const period = periodOf(filter);
  if (!period) return undefined;
  const [from, to] = [formatDate(period.first, now), formatDate(period.last, now)];
  return presetOf(filter, now) ?? (from === to ? from : `${from} to ${to}`);
}
