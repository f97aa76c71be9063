// A month is text such as "2026-12", and a date such as "2026-12-31". Both are the laboratory's.

import { range } from 'es-toolkit/math/range';
import { z } from 'zod';

import { dateOf, dayOf } from '@/lib/laboratory/time-zone';

export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Choose a month.');

const NAMES =
  'January February March April May June July August September October November December'.split(
    ' '
  );

export const monthOf = (date: string) => date.slice(0, 7);
const yearOf = (month: string) => month.slice(0, 4);
const indexOf = (month: string) => Number(month.slice(5, 7)) - 1;

export const monthAfter = (month: string, months = 1): string =>
  monthOf(new Date(Date.UTC(Number(yearOf(month)), indexOf(month) + months)).toISOString());

export const datesIn = (month: string): string[] =>
  range(dayOf(`${month}-01`), dayOf(`${monthAfter(month)}-01`)).map(dateOf);

/** A first and a last date. */
export interface Period {
  from: string;
  to: string;
}

export const wholeMonth = (month: string): Period => ({
  from: `${month}-01`,
  to: dateOf(dayOf(`${monthAfter(month)}-01`) - 1),
});

/** "December 2026" */
export const monthName = (month: string) => `${NAMES[indexOf(month)]} ${yearOf(month)}`;

/** "Dec" */
export const shortMonth = (month: string) => monthName(month).slice(0, 3);

/** "5 Dec" */
export const shortDate = (date: string) => `${Number(date.slice(8, 10))} ${shortMonth(date)}`;

/** "5 Dec 2026" */
export const fullDate = (date: string) => `${shortDate(date)} ${yearOf(date)}`;

/** "December 2026", "5 Dec 2026", "5 Dec 2026 to 4 Jan 2027" */
export function periodName({ from, to }: Period): string {
  const whole = wholeMonth(monthOf(from));
  if (from === whole.from && to === whole.to) return monthName(from);
  return from === to ? fullDate(from) : `${fullDate(from)} to ${fullDate(to)}`;
}
