import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { withoutInvisible } from '@/lib/text';

export const SEXES = ['F', 'M', 'O'] as const;
export type Sex = (typeof SEXES)[number];
export const SEX_LABELS: Record<Sex, string> = { F: 'Female', M: 'Male', O: 'Other' };

const plain = (typed: string) =>
  withoutInvisible(typed)
    .replace(/\u200C|\u200D/g, '')
    .normalize('NFKC')
    .trim()
    .toLowerCase();

/** Largest first. `max` is the most that anyone gives in that unit. */
const AGE_UNITS = [
  { spelling: /^(y|yrs?|years?|yo)$/, suffix: 'y', days: 365.25, max: 125 },
  { spelling: /^(m|mos?|mons?|mths?|months?)$/, suffix: 'mo', days: 365.25 / 12, max: 60 },
  { spelling: /^(w|wks?|weeks?)$/, suffix: 'wk', days: 7, max: 104 },
  { spelling: /^(d|days?)$/, suffix: 'd', days: 1, max: 366 },
  { spelling: /^(h|hrs?|hours?)$/, suffix: 'h', days: 1 / 24, max: 240 },
];
export type AgeUnit = (typeof AGE_UNITS)[number];

/** The unit that a word such as "Yrs." or "Month(s)" names, if any. */
export function ageUnit(typed: string): AgeUnit | undefined {
  const word = plain(typed).replace(/\(s\)$|\.$/, '');
  return AGE_UNITS.find(({ spelling }) => spelling.test(word));
}

const NEWBORN = 'under a day';
const AGE_PART = /(\d{1,3}(?:\.\d)?)[\s-]*([a-z]+)\.?(?:[\s,/-]|and\b)*/g;

/** The amounts in "2Y 6M", or null unless they make up the whole text, largest unit first. */
function ageParts(typed: string) {
  const text = plain(typed)
    .replace(NEWBORN, '0 h')
    .replace(/\(s\)|\s+old$/g, '')
    .replace(/^(\d+(?:\.\d)?)\.?$/, '$1 y');
  if (!text || text.replace(AGE_PART, '')) return null;
  const parts = [];
  let larger = Infinity;
  for (const [, digits, word = ''] of text.matchAll(AGE_PART)) {
    const unit = ageUnit(word);
    if (!unit || unit.days >= larger || Number(digits) > unit.max) return null;
    parts.push({ ...unit, amount: Number(digits) });
    larger = unit.days;
  }
  return parts;
}

/** A stored or typed age in whole days, or null if there is none. "34" is the day of turning 34. */
export function ageInDays(age: string | null): number | null {
  const parts = ageParts(age ?? '');
  return parts && Math.floor(sumBy(parts, ({ amount, days }) => amount * days));
}

/** An age as it is stored and shown ("34", "2 y 6 mo", "3 d"), or null if the text is not one. */
export function parseAge(typed: string): string | null {
  const parts = ageParts(typed);
  if (!parts) return null;
  const counted = parts.filter(({ amount }) => amount > 0);
  const shown = counted.length > 0 ? counted : parts.slice(-1);
  if (shown.some(({ suffix }) => suffix === 'h')) {
    const days = ageInDays(typed);
    return days ? parseAge(`${days} d`) : NEWBORN;
  }
  return shown
    .map(({ amount, suffix }) => `${amount} ${suffix}`)
    .join(' ')
    .replace(/ y$/, '');
}

/** Whether the text only says that a detail was not given. */
export const saysNotStated = (typed: string): boolean =>
  /^(?:[-–—.?\s]*|u|unk|unknown|n[/.]?a|nil|null|none|no|not (?:stated|known|given|available|specified|disclosed))\.?$/.test(
    plain(typed)
  );

const SEX_SPELLINGS: Record<Sex, RegExp> = {
  F: /^(f|fem|female|woman|girl|fch|female child)\.?$/,
  M: /^(m|male|man|boy|mch|male child)\.?$/,
  O: /^(o|others?|t|tg|trans ?(gender)?|third gender|intersex|non[- ]?binary)\.?$/,
};

export const parseSex = (typed: string): Sex | null =>
  SEXES.find(sex => SEX_SPELLINGS[sex].test(plain(typed))) ?? null;

/** Systems that demand a mobile are given zeros for a patient who has none. */
export const saysNoMobile = (typed: string): boolean =>
  saysNotStated(typed) || /^(?:(?:\+?91)?[0\s-]+|no (?:mobile|phone|number))$/.test(plain(typed));

/** A number in E.164, or null if the text is not one. With no country code it is Indian. */
export function parseMobile(typed: string): string | null {
  const text = plain(typed);
  // The library would drop what follows a comma, and read "9198765432/10" as +91 98765 43210.
  if (/[,;]|(\d[ -]*){10}\//.test(text)) return null;
  const number = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  return number?.isValid() && !number.ext ? number.number : null;
}

/** Each number in "9876543210/9123456789", once. None if any part is not a number. */
export function mobilesIn(typed: string): string[] {
  const whole = parseMobile(typed);
  if (whole) return [whole];
  const numbers = plain(typed)
    .replace(/(\d{10})\s+/g, '$1/')
    .split(/[/,;|&\n]|\b(?:or|and)\b/)
    .filter(part => !saysNoMobile(part))
    .map(parseMobile);
  return numbers.every(number => number !== null) ? uniq(numbers) : [];
}

/** "34 F": what tells namesakes apart. */
export function ageAndSex(patient: { patientAge: string | null; patientSex: Sex | null }): string {
  const { patientAge, patientSex } = patient;
  return [patientAge, patientSex === 'O' ? SEX_LABELS.O : patientSex].filter(Boolean).join(' ');
}
