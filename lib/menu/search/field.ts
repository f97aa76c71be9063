import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import { append } from '@/lib/multimap';

import { hasBit, maskOf } from './masks';
import { combinedMembers } from './members';
import { initialsOf, sampleTerm, spansOf } from './spans';
import { intendedTerms } from './spelling';
import { conceptsIn, type Mention } from './thesaurus';
import { RIVALS, SPECIMENS } from './vocabulary/general';
import { readWord, termsOf, toWords, WEIGHT, weightOf, type Word, wording } from './words';

/** A stretch of a test's text that is matched on its own. */
export interface Field {
  role: 'title' | 'alias' | 'content' | 'sample';
  text: string;
  /** Where the text starts in the test's name, for a title or a package's content. */
  offset: number;
  words: Word[];
  wording: string;
  /** Its spans, as two lists. An object for each would take three times the memory. */
  terms: string[];
  masks: number[];
  /** What it costs to leave each word untyped. */
  weights: number[];
  /** The words that say most about which test it is. */
  mainWords: number;
  /** The words by which a package is asked for. */
  packageWords: number;
  /** Each two types that it tests for together, as the 1 and 2 of "HSV 1+2". */
  combined: number[];
  /** The terms whose opposite it says, even in an abbreviation: "FT4" rules out "total". */
  rulesOut: string[];
  routine: boolean;
}

const SPECIMEN_TERMS = new Set(termsOf(`serum plasma blood swab ${SPECIMENS}`));
const BRACKETED_SHARE = 0.3;

const RULED_OUT_BY = new Map<string, string[]>();
for (const [word, rivals] of Object.entries(RIVALS)) {
  for (const rival of termsOf(rivals)) append(RULED_OUT_BY, rival, readWord(word).term);
}

/** Thousands of tests can hold the same term. */
const oneCopyOf = memoize((term: string) => term);

const isBracketed = (text: string, { start }: Word) =>
  text.lastIndexOf('(', start) > text.lastIndexOf(')', start);

const weigh = (words: Word[], text: string, concepts: Mention[]) =>
  words.map((word, position) => {
    const weight = weightOf(word.term);
    // Brackets mostly repeat the name in other words, unless they hold the specimen.
    if (isBracketed(text, word) && !SPECIMEN_TERMS.has(word.term)) return weight * BRACKETED_SHARE;
    // "Antibody" is no detail in "Thyroglobulin Antibody".
    const essential =
      weight === WEIGHT.detail && concepts.some(({ mask }) => hasBit(mask, position));
    return essential ? WEIGHT.full : weight;
  });

export function toField(role: Field['role'], text: string, offset = 0): Field {
  const words = toWords(text);
  const spans = spansOf(words);
  for (const [position, word] of words.entries()) {
    for (const term of intendedTerms(word, text)) spans.push({ term, mask: 1 << position });
  }
  const concepts = conceptsIn(spans);
  spans.push(...concepts, ...initialsOf(words));
  const weights = weigh(words, text, concepts);
  const says = [...words.map(word => word.term), ...concepts.flatMap(({ phrase }) => phrase.means)];
  return {
    role,
    text,
    offset,
    words,
    wording: wording(words),
    terms: spans.map(({ term }) => oneCopyOf(term)),
    masks: spans.map(({ mask }) => mask),
    weights,
    mainWords: maskOf(weights, weight => weight === WEIGHT.full),
    packageWords: maskOf(words, ({ term }) => term === 'profile' || term === 'function'),
    combined: combinedMembers(words, text),
    rulesOut: uniq(says.flatMap(term => RULED_OUT_BY.get(term) ?? [])),
    routine: concepts.some(({ phrase }) => phrase.routine),
  };
}

/** Only the specimens of a sample type can be searched for. */
export const sampleField = memoize((sampleType: string): Field => {
  const specimens = toWords(sampleType).filter(word => SPECIMEN_TERMS.has(word.term));
  const terms = uniq(specimens.map(word => sampleTerm(word.term)));
  return { ...toField('sample', ''), terms, masks: terms.map(() => 0) };
});
