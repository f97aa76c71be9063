import { isNil } from 'es-toolkit/predicate/isNil';

import type { Schedule } from '@/lib/laboratory/due-time';
import { formatTimeOfDay, parseTimeOfDay, WEEK, weekdayName } from '@/lib/laboratory/week';

/** What a cell says of when a test is run. It may give the days, the times or both. */
interface StatedSchedule {
  days?: number[];
  times?: { cutOff: number; runsFrom?: number };
  /** It has several cut-offs, of which a test can keep one. */
  partly: boolean;
}

const LONGEST_TEXT = 200;

const PHRASES: [RegExp, string][] = [
  [/\b(?:every ?day|(?:all|every) (?:working )?days?|working days)\b/g, 'daily'],
  [/\bweek ?days\b/g, 'mon-fri'],
  [/\bweekends?\b/g, 'sat sun'],
  [/\bmwf\b/g, 'mon wed fri'],
  [/\bt[ ,/]*th?[ ,/]*s\b/g, 'tue thu sat'],
  [/\bcut[ -]?off(?: time)?|\bup ?to\b/g, ' '],
  [/\b(?:and|at|batch|before|by|every|from|on|only|runs?|samples?|weekly)\b/g, ' '],
];
const TOKEN = /\d[\d:.]*(?: ?(?:[ap]\.?m\b|noon|midnight|h(?:ou)?rs?\b))?|[\p{L}\p{M}]+|[-–—]/gu;
const RANGE = /^(?:[-–—]|to|till|until|through|thru)$/;
const EXCEPT = /^(?:except|excluding|not)$/;

/** "T" and "S" each start two days, so they are none. */
function weekdayIn(word: string): number | undefined {
  const start = word.replace(/(day|wed)s$/, '$1');
  const [day, another] = WEEK.filter(it => weekdayName(it).toLowerCase().startsWith(start));
  return another === undefined ? day : undefined;
}

/** Its kind is a letter, so that a pattern can check a cell: all days, day, time, range or except. */
function readToken(token: string): { kind: string; value: number } {
  if (token === 'daily') return { kind: 'a', value: 0 };
  const [day, time] = [weekdayIn(token), parseTimeOfDay(token)];
  if (day !== undefined) return { kind: 'd', value: day };
  if (time !== null) return { kind: 't', value: time };
  return { kind: RANGE.test(token) ? '-' : EXCEPT.test(token) ? 'x' : '?', value: 0 };
}

type Token = ReturnType<typeof readToken>;

const shapeOf = (tokens: Token[]) => tokens.map(token => token.kind).join('');

function daysIn(tokens: Token[]): number[] {
  const shape = shapeOf(tokens);
  // "Mon-Fri" is a range, but "Mon-Wed-Fri" is a list.
  const hasRanges = !shape.includes('d-d-d');
  return tokens.flatMap(({ kind, value: first }, at) => {
    if (kind !== 'd') return [];
    const last = hasRanges && shape.startsWith('d-d', at) ? tokens[at + 2]?.value : undefined;
    const length = (((last ?? first) - first + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => (first + step) % 7);
  });
}

function timesIn(tokens: Token[]): Omit<StatedSchedule, 'days'> | null {
  const shape = shapeOf(tokens);
  const all = tokens.filter(token => token.kind === 't').map(token => token.value);
  const [first, second] = all;
  if (first === undefined) return { partly: false };
  if (shape.includes('t-t')) {
    const isOneSpan = second !== undefined && all.length === 2;
    return isOneSpan ? { times: { runsFrom: first, cutOff: second }, partly: false } : null;
  }
  // Of several runs a day, a sample makes the last. Where days differ, the earliest holds on all.
  const cutOff = /t.*d.*t/.test(shape) ? Math.min(...all) : Math.max(...all);
  return { times: { cutOff }, partly: new Set(all).size > 1 };
}

/**
 * Reads words such as "Tue / Thu / Sat 2 pm" or "Daily except Sunday, 9 am to 7 pm". Null if any
 * word is not understood, since "1st and 3rd Thu" is not every Thursday.
 */
export function parseSchedule(text: string): StatedSchedule | null {
  if (text.length > LONGEST_TEXT) return null;
  const plain = PHRASES.reduce(
    (words, [phrase, meaning]) => words.replace(phrase, meaning),
    text.toLowerCase().replace(/\s+/g, ' ')
  );
  const tokens = (plain.match(TOKEN) ?? []).map(readToken);
  const shape = shapeOf(tokens);
  if (!/^(?=.*[adt])[-adt]*(?:xd[-dt]*)?$/.test(shape)) return null;
  // "From 9 am" alone says when runs begin, which is no cut-off.
  if (/\bfrom\s+\d/i.test(text) && !/t.*t/.test(shape)) return null;
  const times = timesIn(tokens);
  if (!times || !/[ad]/.test(shape)) return times;

  const except = shape.includes('x') ? shape.indexOf('x') : tokens.length;
  const [named, excepted] = [daysIn(tokens.slice(0, except)), daysIn(tokens.slice(except))];
  // Beside "daily", a day or two are exceptions, as in "Daily 4 pm, Sat 12 noon".
  const hasOddDays = shape.includes('a') && named.length > 0 && named.length <= 2;
  if (hasOddDays && !/a-?t.*d.*t/.test(shape)) return null;
  const days = WEEK.filter(
    day => (named.length === 0 || hasOddDays || named.includes(day)) && !excepted.includes(day)
  );
  return days.length > 0 ? { ...times, days } : null;
}

/** A test that is run on every day stores none. */
export const asRunDays = (days: number[] = []): Schedule =>
  days.length > 0 && days.length < WEEK.length ? { runDays: days } : {};

/** Text that `parseSchedule` reads back exactly, for a file or a form. */
export const cutOffText = ({ cutOff, runsFrom }: Schedule): string =>
  isNil(cutOff)
    ? ''
    : (isNil(runsFrom) ? [cutOff] : [runsFrom, cutOff]).map(formatTimeOfDay).join(' to ');
