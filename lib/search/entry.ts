import type { LabTest } from '@/lib/schemas/lab-test';

import { has } from './masks';
import { type SampleKind, sampleKind } from './sample-kind';
import { intendedTerms } from './spelling';
import { conceptsIn } from './thesaurus';
import { SPECIMENS } from './vocabulary/general';
import {
  initialsOf,
  sampleTerm,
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
  /** Its terms, and those that its abbreviations stand for: "FT4" says "free". */
  says: string[];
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
    for (const term of intendedTerms(word, text)) spans.push({ term, mask: 1 << position });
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
  const says = [...words.map(word => word.term), ...concepts.flatMap(({ phrase }) => phrase.means)];
  const routine = concepts.some(({ phrase }) => phrase.routine);
  spans.push(...concepts.map(({ term, mask }) => ({ term, mask })), ...initialsOf(words));
  return { role, text, offset, words, wording: wording(words), spans, weights, says, routine };
}

/** Where a name such as "Fever Panel: CBC, ESR, Widal" lists what it holds. */
function contentsOf(name: string): { start: number; list: string } {
  for (const { 0: opener, index: start } of name.matchAll(/[:([]|-\s|\s-|\binclud/gi)) {
    const rest = name.slice(start);
    const list = /^\((?:[^()]|\([^()]*\))*\)/.exec(rest)?.[0] ?? rest;
    const items = list.split(/[,+]/).length;
    const announced = PACKAGE.test(name.slice(0, start));
    if (announced ? items > 1 : start > 0 && items > 2 && !opener.includes('-'))
      return { start, list };
  }
  return { start: name.length, list: '' };
}

function sampleField({ sampleType }: LabTest): Field {
  const specimens = toWords(sampleType).filter(word => SPECIMEN_TERMS.has(word.term));
  const spans = specimens.map(word => ({ term: sampleTerm(word.term), mask: 0 }));
  return { ...toField('sample', ''), spans };
}

export function toEntry(test: LabTest): Entry {
  const { start, list } = contentsOf(test.name);
  const title = toField('title', test.name.replace(list, ' '.repeat(list.length)));
  const names = [title, ...test.aliases.map(alias => toField('alias', alias))];
  const contents = [...list.matchAll(/[^,+]+/g)].map(item =>
    toField('content', item[0], start + item.index)
  );
  return {
    test,
    kind: sampleKind(test),
    isPackage: contents.length > 0 || PACKAGE.test(title.text),
    names,
    fields: [...names, ...contents, sampleField(test)],
  };
}
