import { formatCount } from './money';

/** "1 test", "1,842 tests" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** The parts that are there, joined for one line: "Serum · 6 h". */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Keeps each "4:05 pm" in a sentence on one line. */
export const withWholeTimes = (text: string): string =>
  text.replace(/(\d) (?=[ap]m\b)/g, '$1\u00A0');

/** Drops the marks that pasted text carries unseen. Joiners stay, since Indian scripts spell with them. */
export const withoutInvisible = (text: string): string =>
  text.replace(/[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');

/** The words of a name for searching: any script, without case, Latin accents or apostrophes. */
export const searchWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`]|\u200c|\u200d/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** A file name that every system accepts. Sixty letters of any script stay under 255 bytes. */
export function safeFileName(label: string, maxLetters = 60): string {
  const words = label.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  return [...words.join(' ')].slice(0, maxLetters).join('').trim();
}

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil(kilobytes / 102.4) / 10} MB`;
}

/** Words that a line must not end between, such as "34 F". */
export const unbroken = (words: string): string => words.replaceAll(' ', '\u00A0');

/** A line must not end between a value and its unit. */
export const withUnitsJoined = (text: string) => text.replace(/\d \D/g, unbroken);
