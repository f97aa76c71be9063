import { isNil } from 'es-toolkit/predicate/isNil';

import { SAME_DAY_HOURS, type Schedule, type Turnaround } from '@/lib/laboratory/due-time';
import { END_OF_DAY, formatTimeOfDay, parseTimeOfDay } from '@/lib/laboratory/week';

const LONGEST_HOURS = 366 * 24;
const LONGEST_TEXT = 200;

const UNITS: [spellings: string, hours: number][] = [
  ['min(?:ute)?s?', 1 / 60],
  ['h(?:ou)?rs?|h', 1],
  ['days?|d', 24],
  ['w(?:ee)?ks?', 7 * 24],
  ['months?', 30 * 24],
];
const UNIT = `(?:${UNITS.map(([spellings]) => `(${spellings})`).join('|')})\\b`;
const DURATION = new RegExp(`(\\d*\\.?\\d+)[ -]?${UNIT}`, 'g');
const UNIT_ALONE = new RegExp(`\\b${UNIT}`);
/** The hours in whichever unit's group matched. */
const unitHours = (groups: string[]) => UNITS[groups.findIndex(Boolean)]?.[1] ?? 0;

const NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const IN_FIGURES = new Map<string, string>([
  ...NUMBERS.map((word, index) => [word, `${index + 1}`] as const),
  ...ORDINALS.map((word, index) => [word, `${index + 1}th`] as const),
]);

const CLOCK_TIME =
  /\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b|\b(?:\d\d?:\d\d|(?:by|at) \d\d\.?\d\d) ?h\w*|\b\d\d:\d\d\b|\b(?:12 ?)?noon\b/g;
/** How often a test is run says nothing of how long it takes. */
const SCHEDULE = /\bevery [\d.]+ ?\w+|\d+ ?days? (?:a|per|in a) week/g;
const NTH_DAY = /(\d+) ?(?:st|nd|rd?|th) ?da\w+/g;
/** "4h day" may be four hours, or the 4th day with a letter lost. */
const READS_TWO_WAYS = /\d ?[dh] ?day/;
const SAME_DAY = /\bsame ?(?:day|evening)|\btoday\b/;
const WORKING = /\b(?:working|business)\b/;
/** Beside these words, a time of day may be the sample's and not the report's. */
const CONDITION = /\b(?:if|before|after|receiv|sample|collect|cut)/;
const WEEKDAY = /\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b/;

const plainWords = (text: string) =>
  text
    .toLowerCase()
    .replace(/\b(?:working|business|calendar)\b/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[a-z]+/g, word => IN_FIGURES.get(word) ?? word)
    .replace(/(?:(\d+) ?(?:& |and )?)?(?:½|\b1\/2\b|\b(?:a )?half(?: an?\b)?)/g, '$1.5')
    .replace(/\b(\d),5\b/g, '$1.5')
    .replace(/(\d),(?=\d{3}\b)/g, '$1')
    .replace(CLOCK_TIME, '')
    .replace(SCHEDULE, '')
    .trim();

/** Every length of time that is named. Neighbours add up: "1 day 6 hours". */
function durationsIn(words: string): number[] {
  const found: number[] = [];
  let previous = { end: 0, unit: 0 };
  for (const match of words.matchAll(DURATION)) {
    const unit = unitHours(match.slice(2));
    const continues =
      unit < previous.unit && /^ ?(?:and )?$/.test(words.slice(previous.end, match.index));
    found.push(Number(match[1]) * unit + (continues ? (found.pop() ?? 0) : 0));
    previous = { end: match.index + match[0].length, unit };
  }
  return found;
}

function readHours(words: string, heading: string): number {
  if (READS_TWO_WAYS.test(words)) return 0;
  const [, bare] = /^(?:[\d.]+ ?(?:[-–]|to) ?)?([\d.]+)$/.exec(words) ?? [];
  if (bare) return Number(bare) * unitHours(UNIT_ALONE.exec(heading)?.slice(1) ?? []);

  // The day of collection is the first day, so the 3rd day is two days on.
  const daysOn = [...words.matchAll(NTH_DAY)].map(([, nth]) => Number(nth) - 1);
  if (SAME_DAY.test(words)) daysOn.push(0);
  if (/\bnext ?(?:day|morning|evening)|\bovernight\b/.test(words)) daysOn.push(1);

  const durations = durationsIn(words.replace(NTH_DAY, ''));
  const longest = Math.max(0, ...daysOn.map(days => days * 24), ...durations);
  return longest || (daysOn.includes(0) ? SAME_DAY_HOURS : 0);
}

/**
 * Whole hours from words such as "Next day 7 pm" or "3 to 5 days"; of several, the longest.
 * Null for what names no length, such as "Tue / Fri". A bare number takes its unit from the
 * lower-case words of its column's heading, and is null without one.
 */
export function parseTurnaround(text: string, heading = ''): number | null {
  if (text.length > LONGEST_TEXT || /^\s*[-−]\d/.test(text)) return null;
  const hours = Math.ceil(readHours(plainWords(text), heading));
  return hours > 0 && hours <= LONGEST_HOURS ? hours : null;
}

/** The time of day that ends a turnaround, as in "3rd day (6 pm to 7 pm)". */
function reportTimeIn(lower: string): number | null {
  const time = lower.match(CLOCK_TIME)?.at(-1);
  const rest = lower.split(CLOCK_TIME).at(-1) ?? '';
  if (!time || /\w/.test(rest) || CONDITION.test(lower)) return null;
  return parseTimeOfDay(time.replace(/^(?:by|at) /, ''));
}

/** `parseTurnaround`, with working days and a time of day. `partly`: the text says still more. */
export function readTurnaround(text: string, { cutOff }: Schedule = {}, heading = '') {
  const hours = parseTurnaround(text, heading);
  if (hours === null) return null;
  const lower = text.toLowerCase().replace(/\s+/g, ' ');
  const inWorkingDays = hours >= 24 && WORKING.test(`${lower} ${heading}`);
  const turnaroundHours = inWorkingDays ? Math.ceil(hours / 24) * 24 : hours;
  const sameDay = hours === SAME_DAY_HOURS && SAME_DAY.test(lower);
  const stated = sameDay || turnaroundHours % 24 === 0 ? reportTimeIn(lower) : null;
  const partly = WEEKDAY.test(lower) || (stated === null && lower.search(CLOCK_TIME) >= 0);
  // Only a cut-off says how late a sample can come and still be reported that day.
  const reportBy = stated ?? (sameDay && !partly && !isNil(cutOff) ? END_OF_DAY : null);
  const turnaround: Turnaround = {
    turnaroundHours,
    ...(inWorkingDays && { inWorkingDays }),
    ...(reportBy !== null && { reportBy }),
  };
  return { turnaround, partly };
}

/** Text that `readTurnaround` reads back exactly, for a file or a form. */
export function turnaroundText(test: Turnaround & Schedule): string {
  const { turnaroundHours: hours, inWorkingDays, reportBy, cutOff } = test;
  if (hours === null) return '';
  const day = inWorkingDays ? 'working day' : 'day';
  const [count, unit] = hours % 24 === 0 ? [hours / 24, day] : [hours, 'hour'];
  const length = `${count} ${unit}${count === 1 ? '' : 's'}`;
  if (isNil(reportBy)) return length;
  const time = formatTimeOfDay(reportBy);
  if (hours > 24) return `${length}, at ${time}`;
  if (hours === 24) return `Next ${day} at ${time}`;
  return reportBy === END_OF_DAY && !isNil(cutOff) ? 'Same day' : `Same day at ${time}`;
}
