import { searchWords } from '@/lib/text';

import { findAgeWithSex } from './ages';
import { RELATION } from './names';
import { REPORT_WORDS } from './report-words';

const WORD = String.raw`[\p{L}\p{M}][\p{L}\p{M}'’.-]*`;
const CAPITALISED = String.raw`(?:[Bb] ?/ ?[Oo]\b|Baby of\b|[\p{Lu}\p{Lo}][\p{L}\p{M}'’.-]*)(?![\p{L}\p{M}'’.-]*[/_]?\d)`;
const NAME_AT_START = new RegExp(
  String.raw`^(?:(?:b ?/ ?o\b\.?|\(?twin\W?\w{1,3}\b\)?|\((?:mrs?|ms|miss|dr)\.?\)|${WORD}(?![\p{L}\p{M}'’.-]*[/_]?\d{4}))[ ,.]*)+`,
  'iu'
);
const CAPITALISED_RUN = new RegExp(
  String.raw`(?<![\p{L}\d])${CAPITALISED}(?:(?:,| \.)? ${CAPITALISED})*`,
  'gu'
);
const RELATIVE = new RegExp(`${RELATION.source}[^,(\\d]*`, 'gi');

const isReportWord = (word: string) => REPORT_WORDS.has(searchWords(word).join(''));
const tidy = (name: string) => name.replace(/ +\./g, '.').replace(/[ ,-]+$/, '');

export const withoutRelatives = (text: string) => text.replace(RELATIVE, ' ');
export const hasTitle = (name: string) =>
  /^(?:mrs?|ms|miss|smt|shri|master|baby|b\/o)\b[. ]+\S/i.test(name);

/** The name that a label's value starts with, or '' if it starts with something else. */
export function nameAtStart(value: string): string {
  const own = value.split(RELATION)[0] ?? '';
  const text = own.slice(0, findAgeWithSex(own)?.start).replace(/^[^\p{L}\d]+|\bpage \d.*/giu, '');
  const words = NAME_AT_START.exec(text)?.[0].split(' ') ?? [];
  const end = words.findIndex(isReportWord);
  return tidy(words.slice(0, end < 0 ? undefined : end).join(' '));
}

/** The runs of capitalised words in text that has no label. Any of them could be a name. */
export const possibleNames = (text: string): string[] =>
  (
    withoutRelatives(text)
      .replace(/\bpage \d+/gi, '#')
      .match(CAPITALISED_RUN) ?? []
  )
    .flatMap(run =>
      run
        .split(' ')
        .map(word => (isReportWord(word) ? '|' : word))
        .join(' ')
        .split('|')
    )
    .map(name => tidy(name.trim()))
    .filter(name => /\p{L}{2}/u.test(name));

/** Whether a text is two to five capitalised words and nothing else. */
export function isWhollyAName(text: string): boolean {
  const words = searchWords(text).length;
  return words >= 2 && words <= 5 && searchWords(possibleNames(text)[0] ?? '').length === words;
}
