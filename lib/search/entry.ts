import type { LabTest } from '@/lib/schemas/lab-test';

import { type SampleKind, sampleKind } from './sample-kind';
import { intendedTerm } from './spelling';
import { conceptsIn } from './thesaurus';
import { SPECIMENS } from './vocabulary/general';
import {
  has,
  initialsOf,
  type Span,
  spansOf,
  termsOf,
  toWords,
  WEIGHT,
  weightOf,
  type Word,
  wording,
} from './words';

/** A stretch of a test's text that is matched on its own. */
export interface Field {
  role: 'title' | 'alias' | 'content' | 'sample';
  text: string;
  /** Where the text starts in the test's name, for a title or a package's content. */
  offset: number;
  words: Word[];
  wording: string;
  spans: Span[];
  /** What it costs to leave each word untyped. */
  weights: number[];
  routine: boolean;
}

/** A test, read once for searching. */
export interface Entry {
  test: LabTest;
  kind: SampleKind;
  isPackage: boolean;
  /** The title, then the aliases. */
  names: Field[];
  fields: Field[];
}

const PACKAGE = /profile|panel|package|check\s?-?up|combo/i;
const SPECIMEN_TERMS = new Set(termsOf(`serum plasma blood swab ${SPECIMENS}`));
const BRACKETED_SHARE = 0.3;

function isBracketed(text: string, { start }: Word) {
  return text.lastIndexOf('(', start) > text.lastIndexOf(')', start);
}

function toField(role: Field['role'], text: string, offset = 0): Field {
  const words = toWords(text);
  const spans = spansOf(words);
  for (const [position, word] of words.entries()) {
    const term = intendedTerm(word);
    if (term) spans.push({ term, mask: 1 << position });
  }
  const concepts = conceptsIn(spans);
  const weights = words.map((word, position) => {
    const weight = weightOf(word.term);
    // Brackets mostly repeat the name in other words, unless they hold the specimen.
    if (isBracketed(text, word) && !SPECIMEN_TERMS.has(word.term)) return weight * BRACKETED_SHARE;
    // "Antibody" is no detail in "Thyroglobulin Antibody".
    const essential = weight === WEIGHT.detail && concepts.some(({ mask }) => has(mask, position));
    return essential ? WEIGHT.full : weight;
  });
  const routine = concepts.some(({ phrase }) => phrase.routine);
  spans.push(...concepts.map(({ term, mask }) => ({ term, mask })), ...initialsOf(words));
  return { role, text, offset, words, wording: wording(words), spans, weights, routine };
}

/** Where a name such as "Fever Panel: CBC, ESR, Widal" starts to list what it holds. */
function contentsStart(name: string): number {
  for (const { 0: opener, index } of name.matchAll(/[:([]|-\s|\s-|\binclud/gi)) {
    const rest = name.slice(index);
    const list = opener === '(' ? rest.replace(/\).*/, '') : rest;
    const separators = list.split(/[,+]/).length - 1;
    const announced = PACKAGE.test(name.slice(0, index));
    if (announced ? separators > 0 : index > 0 && separators > 1 && !opener.includes('-'))
      return index;
  }
  return name.length;
}

export function toEntry(test: LabTest): Entry {
  const split = contentsStart(test.name);
  const title = toField('title', test.name.slice(0, split));
  const names = [title, ...test.aliases.map(alias => toField('alias', alias))];
  const contents = [...test.name.slice(split).matchAll(/[^,+]+/g)].map(item =>
    toField('content', item[0], split + item.index)
  );
  const specimen = toWords(test.sampleType).find(word => SPECIMEN_TERMS.has(word.term));
  return {
    test,
    kind: sampleKind(test),
    isPackage: contents.length > 0 || PACKAGE.test(title.text),
    names,
    fields: [...names, ...contents, ...(specimen ? [toField('sample', specimen.term)] : [])],
  };
}
