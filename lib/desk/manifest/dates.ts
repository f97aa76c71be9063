import { isExists } from 'date-fns/isExists';

import { filterInSteps, type Work } from '@/lib/slices';
import { oneLine } from '@/lib/tables';
import { DAY, MINUTE, parseClock } from '@/lib/time';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The moment that some text names in each order; null where it then names none. */
export type Readings = Record<DateOrder, number | null>;

type Day = [year: string | undefined, month: string | number, day: string];

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const DAY_OF_MONTH = '(\\d\\d?)(?:st|nd|rd|th)?';
/** After a space, two digits are a year only if no time can start with them: "8 Jan 10 am". */
const YEAR = "(?:[-/., ']*(\\d{4}|\\d\\d)\\b(?![:.]\\d| ?[ap]\\.?m))?";
const monthNumber = (name: string) => MONTHS.indexOf(name) + 1;

/** Each way to write a day, with how its three parts read. */
const SPELLINGS: [
  RegExp,
  (a: string, b: string, c: string | undefined, order: DateOrder) => Day,
][] = [
  [/\b(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:t|\b)/, (year, month, day = '') => [year, month, day]],
  [/\b((?:19|20)\d\d)(\d\d)(\d\d)\b/, (year, month, day = '') => [year, month, day]],
  [
    new RegExp(`\\b${DAY_OF_MONTH}[-/. ]?${MONTH}${YEAR}`),
    (day, month, year) => [year, monthNumber(month), day],
  ],
  [
    new RegExp(`\\b${MONTH}[-/ ]?${DAY_OF_MONTH}\\b${YEAR}`),
    (month, day, year) => [year, monthNumber(month), day],
  ],
  [
    /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)\b/,
    (first, second, year, order) =>
      order === 'day-first' ? [year, second, first] : [year, first, second],
  ],
];

const WITH_ZONE = /^\d{4}-\d\d-\d\d[t ]\d\d:[\d:.]+(?:z|[+-]\d\d:\d\d)$/;
/** What a spreadsheet shows for a date that has lost its format: days since 1900. */
const SERIAL = /^([45]\d{4})(\.\d+)?$/;
const serialDay = (days: string) => new Date(1899, 11, 30 + Number(days));
/** How a database writes a date that has no time. */
const MIDNIGHT = /[ t](?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)? am)$/i;
const RECENT = 7 * DAY;
const FILLER = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:at|ist)\b|hrs?\b|,/g;

function readDay([year, month, day]: Day, usual: Date): Date | null {
  const [monthIndex, date] = [Number(month) - 1, Number(day)];
  // With no year it is the nearest such day: "31 Dec" in January is last year's.
  const fullYear = year
    ? Number(year.padStart(4, '20'))
    : usual.getFullYear() + Math.round((usual.getMonth() - monthIndex) / 12);
  return isExists(fullYear, monthIndex, date) ? new Date(fullYear, monthIndex, date) : null;
}

/**
 * A spreadsheet set to American dates stores a typed 08/01 as 1 August. So a year-first date far
 * from the box's also reads day first, if that puts it in the days before the box.
 */
function asTypedDayFirst(date: string, usual: Date): string {
  const isRecent = (day: Day) => {
    const age = usual.getTime() - (readDay(day, usual)?.getTime() ?? NaN);
    return age >= 0 && age < RECENT;
  };
  return date.replace(/^(\d{4})-(\d\d)-(\d\d)(?= |$)/, (stored, year, month, day) =>
    isRecent([year, day, month]) && !isRecent([year, month, day])
      ? `${year}-${day}-${month}`
      : stored
  );
}

const clockText = (text: string) =>
  text
    .replace(FILLER, ' ')
    .replace(/(:\d\d):\d\d(?:\.\d+)?/, '$1')
    .trim();

/** The day that some text spells, if any, and the text without it. */
function findDay(text: string, order: DateOrder): { day?: Day; rest: string } {
  for (const [spelling, toDay] of SPELLINGS) {
    const [written, a = '', b = '', c] = spelling.exec(text) ?? [];
    if (written) return { day: toDay(a, b, c, order), rest: text.replace(written, ' ') };
  }
  return { rest: text };
}

function joinCells(date: string, time: string): string {
  const parts = time ? [date.replace(MIDNIGHT, ''), time] : [date];
  return oneLine(parts.filter(Boolean).join(' at ')).toLowerCase();
}

/** A row's time of day, with its text in lower case, or null if it has none. */
export function writtenClock(date: string, time: string) {
  const typed = clockText(findDay(joinCells(date.replace(SERIAL, ''), time), 'day-first').rest);
  const clock = parseClock(typed);
  return clock && { ...clock, typed };
}

function atTime(day: Date, text: string, usual: Date): number | null {
  const typed = clockText(text);
  const clock = typed
    ? parseClock(typed)
    : { hours: usual.getHours(), minutes: usual.getMinutes() };
  return clock && new Date(day).setHours(clock.hours, clock.minutes, 0, 0);
}

function readMoment(date: string, time: string, order: DateOrder, usual: Date): number | null {
  const [, days, ownFraction] = SERIAL.exec(date) ?? [];
  if (days) {
    const day = serialDay(days);
    const fraction = time ? /^0\.\d+$/.exec(time)?.[0] : ownFraction;
    return fraction
      ? day.setMinutes(Math.round((Number(fraction) * DAY) / MINUTE))
      : atTime(day, time, usual);
  }

  const text = joinCells(date, time);
  if (WITH_ZONE.test(text)) return Date.parse(text.toUpperCase().replace(' ', 'T')) || null;
  const found = findDay(text, order);
  if (found.day) {
    const day = readDay(found.day, usual);
    return day && atTime(day, found.rest, usual);
  }
  // A time alone must look like one if it stands under the date: "8.01" may be 8 January.
  return !date || /:|[ap]\.?m/i.test(date) ? atTime(usual, text, usual) : null;
}

/** Reads a row's date and time in the phone's zone. `usual` supplies whichever is left out. */
export const readCollected = (date: string, time: string, usual: number): Readings => ({
  'day-first': readMoment(
    asTypedDayFirst(date, new Date(usual)),
    time,
    'day-first',
    new Date(usual)
  ),
  'month-first': readMoment(date, time, 'month-first', new Date(usual)),
});

/** A date of birth needs its year. Of two digits, it is the latest that is not after `usual`'s. */
export function readBirthDate(typed: string, usual: number): Readings {
  const today = new Date(usual);
  function read(order: DateOrder) {
    if (/^\d{5}$/.test(typed)) return serialDay(typed).getTime();
    const [year, month = '', day = ''] = findDay(joinCells(typed, ''), order).day ?? [];
    if (!year) return null;
    const century = Number(year) > today.getFullYear() % 100 ? '19' : '20';
    return readDay([year.padStart(4, century), month, day], today)?.getTime() ?? null;
  }
  return { 'day-first': read('day-first'), 'month-first': read('month-first') };
}

export const readsTwoWays = (readings: Readings): readings is Record<DateOrder, number> =>
  DATE_ORDERS.every(order => readings[order] !== null) &&
  readings['day-first'] !== readings['month-first'];

/** The order that a file's own dates prove, as 25/03/2026 does, unless they contradict it too. */
export function* provenOrder(dates: Readings[]): Work<DateOrder | undefined> {
  const real = yield* filterInSteps(dates, it => DATE_ORDERS.some(order => it[order] !== null));
  const possible = DATE_ORDERS.filter(order => real.every(readings => readings[order] !== null));
  return possible.length === 1 ? possible[0] : undefined;
}
