import { z } from 'zod';

import { parseClock } from '@/lib/time';

export const DAY_MINUTES = 24 * 60;
export const END_OF_DAY = DAY_MINUTES - 1;

/** Sunday is 0, as in `Date`. */
export const weekday = z.int().min(0).max(6);

/** Minutes after midnight, on the laboratory's clock. */
export const timeOfDay = z.int().min(0).max(END_OF_DAY);

/** In the order in which they are shown. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

const NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const weekdayName = (day: number) => NAMES[day] ?? '';
export const shortWeekday = (day: number) => weekdayName(day).slice(0, 3);

/** "Tue, Thu, Sat", "Mon to Fri" or "Daily". */
export function formatWeekdays(days: number[]): string {
  const pattern = WEEK.map(day => Number(days.includes(day))).join('');
  const names = WEEK.filter(day => days.includes(day)).map(shortWeekday);
  if (names.length === WEEK.length) return 'Daily';
  return /^0*1{3,}0*$/.test(pattern) ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}

/** "2 pm" or "6:30 am". */
export function formatTimeOfDay(minutes: number): string {
  const hour = Math.floor(minutes / 60);
  const past = minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${past} ${hour < 12 ? 'am' : 'pm'}`;
}

/** From "2 pm", "14:00" or "noon". Null for "2" and "2:30", which can be either half of the day. */
export function parseTimeOfDay(typed: string): number | null {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/^(?:12(?:[:.]00)? ?)?(?:noon|midday)$/, '12 pm')
    .replace(/^(?:(?:12 ?)?midnight|24[:.]?00)$/, '12 am')
    .replace(/(:\d\d):00/, '$1')
    .replace(/ ?h(?:(?:ou)?rs?)?$/, '');
  const clock = /[ap]|^\d\d[:.]?\d\d$/.test(text) ? parseClock(text) : null;
  return clock && clock.hours * 60 + clock.minutes;
}
