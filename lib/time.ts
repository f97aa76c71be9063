import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { countOf } from './text';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "6:30 pm". Like everything here, in the phone's time zone. */
export const formatClock = (time: number): string => format(time, 'h:mm aaa');

/** "7 Feb", with the year if it is another. */
export const formatDate = (time: number, now: number): string =>
  format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');

/** "Today", "Yesterday" or a date. */
export const formatDay = (time: number, now: number): string =>
  NEAR_DAYS[differenceInCalendarDays(time, now)] ?? formatDate(time, now);

/** "Today, 8:05 am" */
export const formatMoment = (time: number, now: number): string =>
  `${formatDay(time, now)}, ${formatClock(time)}`;

/** For the middle of a sentence: "6:30 pm", "tomorrow, 9:00 am", "7 Feb, 9:00 am". */
export function formatWhen(time: number, now: number): string {
  const days = differenceInCalendarDays(time, now);
  if (days === 0) return formatClock(time);
  return `${NEAR_DAYS[days]?.toLowerCase() ?? formatDate(time, now)}, ${formatClock(time)}`;
}

/** "Tuesday" within the week ahead, and otherwise "Sat 16 Jan". */
export function formatDueDay(time: number, now: number): string {
  const days = differenceInCalendarDays(time, now);
  const near = NEAR_DAYS[days]?.toLowerCase() ?? (days > 0 && days < 7 && format(time, 'EEEE'));
  return near || `${format(time, 'EEE')} ${formatDate(time, now)}`;
}

/** A promised time, to follow "by": "6 pm", "tomorrow, 9:30 am", "Sat 16 Jan, 6 pm". */
export function formatDue(time: number, now: number): string {
  const clock = formatClock(time).replace(':00', '');
  return differenceInCalendarDays(time, now) === 0 ? clock : `${formatDueDay(time, now)}, ${clock}`;
}

export function formatAgo(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return formatDate(time, now);
}

/** A length of time in its two largest units: "3 h 37 min", "1 day", "2 days 4 h". */
export function formatSpan(span: number): string {
  const minutes = Math.max(1, Math.round(span / MINUTE));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const parts = days
    ? [countOf(days, 'day'), hours % 24 && `${hours % 24} h`]
    : [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ');
}

/** A time of day as people type it ("8:05 am", "8.05pm", "20:15", "0805"), or null. */
export function parseClock(typed: string): { hours: number; minutes: number } | null {
  const match = /^(\d{1,2})(?:[:. ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim());
  if (!match) return null;
  const [hours, minutes, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (!half) return hours < 24 ? { hours, minutes } : null;
  if (hours < 1 || hours > 12) return null;
  return { hours: (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0), minutes };
}

/** "6 h", "1 day", or null where the laboratory has not said. */
export const formatTurnaround = (hours: number | null): string | null =>
  hours === null ? null : formatSpan(hours * HOUR);
