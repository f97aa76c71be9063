import { ageInDays, type Sex } from '@/lib/samples/patient';

/** In days, from and up to: "23" is any day of the 24th year. */
export type AgeSpan = [from: number, to: number];

const YEAR = 365.25;
const DAYS: Record<string, number> = { y: YEAR, m: YEAR / 12, w: 7, d: 1, h: 1 / 24 };

const UNIT = String.raw`(?:y(?:ea)?rs?|y\/?o|y|months?|mths?|mons?|mos?|m|weeks?|wks?|w|days?|d|hours?|hrs?|h)(?:\(s\))?(?![a-z])\.?`;
const AMOUNT = String.raw`\d{1,3}(?:\.\d+)?`;
const AGE = String.raw`(?<![\d.<>])(?<!\d[-/:]|\d ?${UNIT},? ?)(?:(?:${AMOUNT}[ -]?${UNIT},? ?){1,3}|${AMOUNT}(?![-/:.]?\d| ?(?:-|–|to) ?\d))(?:[ -]?old)?`;
const SEX = String.raw`(?<![a-z])(?:female|male|other|transgender|f|m)(?![a-z])`;
const BETWEEN = String.raw`[ ,/()–-]{0,4}`;

const AGE_THEN_SEX = new RegExp(String.raw`(?<![\w-])(${AGE})${BETWEEN}(${SEX})`, 'i');
// In "Divya M (23 Y)", the M is an initial, and "M-104" is a code.
const SEX_THEN_AGE = new RegExp(
  String.raw`(?<!\d ?)(?![mf] ?[(\d]|[mf]-)(${SEX})${BETWEEN}(${AGE})`,
  'i'
);
const RANGE =
  /[<>≤≥]|\b(?:above|below|over|under|older|up ?to)\b|^[\d.]+ ?[a-z]* ?(?:to|–| - ) ?\d|^[\d.]+-[\d.]+(?![\d-])/i;
const [ANY_AGE, ANY_SEX] = [new RegExp(AGE, 'i'), new RegExp(SEX, 'i')];

/** An age as it is stored or printed: "34", "9 mo", "2Y 6M". Null if the text holds none. */
export function ageSpan(text: string): AgeSpan | null {
  const parts = [...text.toLowerCase().matchAll(/(\d+(?:\.\d+)?)[ -]?([ymwdh])?/g)].map(
    ([, amount, unit = 'y']) => ({ amount: Number(amount), days: DAYS[unit]! })
  );
  const from = parts.reduce((sum, { amount, days }) => sum + amount * days, 0);
  if (parts.length === 0) return ageInDays(text) === 0 ? [0, 1] : null;
  return [from, from + Math.min(...parts.map(it => it.days))];
}

/** Only the year is read, since a date's day and month can be in either order. */
export function ageIfBornIn(year: number, at: number): AgeSpan {
  const days = (at - Date.UTC(year, 0)) / 86_400_000;
  return [Math.max(0, days - YEAR), days];
}

/** A birthday or rounding may part two ages of one person. The younger they are, the less so. */
export function agesAgree(a: AgeSpan, b: AgeSpan): boolean {
  const gap = Math.max(a[0] - b[1], b[0] - a[1]);
  return gap < Math.min(YEAR, Math.max(7, Math.min(a[0], b[0]) / 4));
}

export interface AgeAndSex {
  age: string | null;
  sex: Sex | null;
}

const sexOf = (word: string): Sex => (/^f/i.test(word) ? 'F' : /^m/i.test(word) ? 'M' : 'O');

/** An age and a sex side by side, which needs no label: "67 Y / Male", "F/23", "(23 F)". */
export function findAgeWithSex(text: string): (AgeAndSex & { start: number; end: number }) | null {
  const [ageFirst, sexFirst] = [AGE_THEN_SEX.exec(text), SEX_THEN_AGE.exec(text)];
  const match = ageFirst ?? sexFirst;
  if (!match) return null;
  const [age = '', sex = ''] = ageFirst ? match.slice(1) : match.slice(1).reverse();
  return {
    age: age.replace(/[ ,]+$/, ''),
    sex: sexOf(sex),
    start: match.index,
    end: match.index + match[0].length,
  };
}

export function findSex(text: string): Sex | null {
  const word = ANY_SEX.exec(text)?.[0];
  return word ? sexOf(word) : null;
}

/** The value of a label such as "Age" or "Age / Sex". A range of ages is not anyone's age. */
export function readAgeAndSex(text: string): AgeAndSex {
  if (RANGE.test(text)) return { age: null, sex: null };
  const age = ANY_AGE.exec(text)?.[0].replace(/[ ,]+$/, '') ?? null;
  return findAgeWithSex(text) ?? { age, sex: findSex(text.replace(ANY_AGE, ' ')) };
}
