import { memoize } from 'es-toolkit/function/memoize';

import { DETAIL, FILLER, GLUE, SAME_WORDS } from './vocabulary/general';

export interface Word {
  /** As written, in lower case. */
  typed: string;
  /** In one spelling, and singular. */
  stem: string;
  /** What it is indexed under: "sugar" and "glucose" share a term. */
  term: string;
  start: number;
  end: number;
}

/** As many as fit a mask. */
const MAX_WORDS = 30;

// "Anticardiolipin" is two words and so is "HIV1", but "B12" and "CD4" are one each.
const WORD =
  /anti(?=[ac-fh-np-z]|g[abl])|[a-z]{1,2}\d+|\d(?:st|nd|rd|th)\b|\d+|[a-z]+(?:['’]s\b)?|[α-ωß]|[\u0400-\u1fff]+/g;

/** Drops accents and lowers subscripts, keeping every character's position. */
const withoutAccents = (text: string) =>
  text
    .replace(/[\u00b2-\u209f\uff01-\uff5e]/g, sign => sign.normalize('NFKD').charAt(0))
    .toLowerCase();

const SPELLINGS: Record<string, string> = {
  ae: 'e',
  oe: 'e',
  sulph: 'sulf',
  leuk: 'leuc',
  iz: 'is',
  our: 'or',
  tre: 'ter',
};

export const respell = (word: string) =>
  word.length < 4
    ? word
    : word.replace(/[ao]e|sulph|leuk|iz|our$|tre$/g, found => SPELLINGS[found] ?? found);

const singular = (word: string) =>
  word.length < 5 ? word : word.replace(/ies$/, 'y').replace(/([^aiosu])s$/, '$1');

const stemOf = (word: string) => respell(singular(word));

export const splitWordList = (list: string) => list.trim().split(/\s+/);

const STANDS_FOR = new Map(
  SAME_WORDS.split(',').flatMap(group => {
    const stems = splitWordList(group).map(stemOf);
    return stems.map(stem => [stem, stems[0]] as const);
  })
);

export const termOf = (stem: string) => STANDS_FOR.get(stem) ?? stem;

export const readWord = memoize((written: string) => {
  const typed = written.replace(/['’]/, '');
  const stem = stemOf(typed);
  return { typed, stem, term: termOf(stem) };
});

export const termsOf = (list: string) => splitWordList(list).map(word => readWord(word).term);

/** "S. Creatinine", "Sr Calcium" and "B. Urea" are how a prescription names the specimen. */
function leadingSpecimen(text: string) {
  if (/^\s*sr?[.\s]+[a-z]{2}/.test(text)) return 'serum';
  return /^\s*b\.\s*[a-z]{2}/.test(text) ? 'blood' : undefined;
}

export function toWords(text: string): Word[] {
  const lower = withoutAccents(text);
  return [...lower.matchAll(WORD)].slice(0, MAX_WORDS).map(({ 0: written, index: start }, at) => {
    const { typed, stem, term } = readWord(written);
    const specimen = at === 0 && leadingSpecimen(lower);
    return { typed, stem, term: specimen || term, start, end: start + written.length };
  });
}

/** Equal for two texts that differ only in case, punctuation or spelling. */
export const wording = (words: Word[]) => words.map(word => word.stem).join('');

export const WEIGHT = { glue: 0.01, filler: 0.05, detail: 0.3, full: 1 };

const WEIGHTS = new Map([
  ...termsOf(GLUE).map(term => [term, WEIGHT.glue] as const),
  ...termsOf(FILLER).map(term => [term, WEIGHT.filler] as const),
  ...termsOf(DETAIL).map(term => [term, WEIGHT.detail] as const),
]);

/** How much a word says about which test is meant. */
export const weightOf = (term: string) => WEIGHTS.get(term) ?? WEIGHT.full;

/** A lone letter or a number: the C of Protein C, the 2 of HSV 2. */
export const isMarker = (term: string) => /^(?:[a-z]|\d+)$/.test(term);

export const isLetter = ({ typed }: Word) => typed.length === 1 && typed >= 'a';
