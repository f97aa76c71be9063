import { z } from 'zod';

/** "Same day" is a laboratory's working day. */
const SAME_DAY_HOURS = 12;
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

const CLOCK_TIME = /\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b|\b(?:\d\d?:\d\d|(?:by|at) \d\d\.?\d\d) ?h\w*/g;
/** How often a test is run says nothing of how long it takes. */
const SCHEDULE = /\bevery [\d.]+ ?\w+|\d+ ?days? (?:a|per|in a) week/g;
const NTH_DAY = /(\d+) ?(?:st|nd|rd|th|[rdh]) ?da\w+/g;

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
  const [, bare] = /^(?:[\d.]+ ?(?:[-–]|to) ?)?([\d.]+)$/.exec(words) ?? [];
  if (bare) return Number(bare) * unitHours(UNIT_ALONE.exec(heading)?.slice(1) ?? []);

  // The day of collection is the first day, so the 3rd day is two days on.
  const daysOn = [...words.matchAll(NTH_DAY)].map(([, nth]) => Number(nth) - 1);
  if (/\bsame ?(?:day|evening)|\btoday\b/.test(words)) daysOn.push(0);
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

/** Text that `parseTurnaround` reads back exactly, for a file or a form. */
export function turnaroundText(hours: number | null): string {
  if (hours === null) return '';
  const [count, unit] = hours % 24 === 0 ? [hours / 24, 'day'] : [hours, 'hour'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** `parseTurnaround` as a form's text field, where only a blank means unknown. */
export const turnaroundField = z
  .string()
  .refine(
    text => !text.trim() || parseTurnaround(text) !== null,
    'Write a length of time, such as 6 hours, same day or 3 days.'
  )
  .transform(text => parseTurnaround(text));
