import { dropWhile } from 'es-toolkit/array/dropWhile';

import { searchWords } from '@/lib/text';

/** Titles that also begin names, as in Sri Devi and Baby Rani. */
const ALSO_NAMES = searchWords('shri shree sri kumari baby selvi श्री कुमारी');
export const DOCTOR_TITLES = searchWords('dr doctor prof mrs डॉ डा');
const TITLES = new Set([
  ...ALSO_NAMES,
  ...DOCTOR_TITLES,
  ...searchWords('mr ms miss mx master mast mstr smt shrimati srimati km thiru tmt श्रीमती सौ'),
]);

/** In India's scripts the digits run from 6 to 15 of a row of Unicode, and in Arabic from 0. */
const OTHER_DIGITS = /(?=\p{Nd})[\u0660-\u0d7f]/gu;
function plainDigit(digit: string) {
  const code = digit.charCodeAt(0);
  return String((code % 16) - (code > 0x900 ? 6 : 0));
}

/** The words of a name, code or number. D'Souza is two, which a search can join again. */
export const wordsOf = (text: string | null | undefined): string[] =>
  searchWords(
    (text ?? '')
      .replace(/\p{Cf}/gu, '')
      .replace(/['’‘`]/g, ' ')
      .replace(OTHER_DIGITS, plainDigit)
  );

export const compact = (text: string | null | undefined): string => wordsOf(text).join('');

/** A name that is all titles, such as Baby, is kept. */
export function withoutAnyTitle(words: string[]): string[] {
  const rest = dropWhile(words, word => TITLES.has(word));
  return rest.length > 0 ? rest : words;
}

/** Before a single word, a title that may be half of the name stays. */
export function withoutTitles(words: string[]): string[] {
  const rest = withoutAnyTitle(words);
  return rest.length === 1 && ALSO_NAMES.includes(words.at(-2) ?? '') ? words.slice(-2) : rest;
}

export const isInitial = (word: string): boolean => /^[a-z]$/.test(word);
export const hasDigit = (text: string): boolean => /\d/.test(text);
