import { memoize } from 'es-toolkit/function/memoize';
import MiniSearch, { type SearchOptions } from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';

import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';
import { append } from '@/lib/multimap';

import { bareCode, type Entry, toEntry } from './entry';
import { initialsTerm } from './spans';
import { corrections } from './spelling';
import { addToLexicon, type Lexicon, loadVocabulary } from './thesaurus';
import { WEIGHT, weightOf, type Word } from './words';

/** The active tests of a menu, by term and by code. */
export class MenuIndex {
  readonly words: Lexicon = new SearchableMap();
  /** Every keystroke brings the query's earlier words again. */
  readonly correctionsOf = memoize((word: Word) => corrections(word, this.words), {
    getCacheKey: word => word.typed,
  });
  private readonly entries: Entry[] = [];
  private readonly codes = new SearchableMap<Entry[]>();
  private readonly terms = new MiniSearch<{ id: number; terms: string }>({
    fields: ['terms'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  });

  /** Fills the index in small steps, so that the caller decides when to pause. */
  *fill(tests: readonly LabTest[]) {
    yield* loadVocabulary();
    for (const test of tests) if (test.active) yield this.add(toEntry(test));
  }

  private add(entry: Entry) {
    const { fields, names } = entry;
    const terms = new Set(fields.flatMap(field => field.terms));
    // What a query of one letter looks up.
    for (const { words } of names) {
      const main = words.find(word => weightOf(word.term) === WEIGHT.full);
      for (const word of [words[0], main]) if (word) terms.add(initialsTerm(word.typed.charAt(0)));
    }
    this.terms.add({ id: this.entries.length, terms: [...terms].join(' ') });
    this.entries.push(entry);
    append(this.codes, entry.code, entry);
    for (const field of fields) addToLexicon(this.words, field.words);
  }

  /** The tests that hold any of the terms, in no order. */
  withAny(terms: string[]): Entry[] {
    const ids = new Set<number>();
    // Scoring is most of what MiniSearch does, and it skips a document whose boost is 0.
    const boostDocument = (id: number) => {
      ids.add(id);
      return 0;
    };
    this.terms.search(terms.join(' '), { boostDocument });
    return [...ids].flatMap(id => this.entries[id] ?? []);
  }

  /** The same tests, those with the most and the rarest of the terms first. */
  closestTo(terms: string[], options?: SearchOptions): Entry[] {
    return this.terms.search(terms.join(' '), options).flatMap(({ id }) => this.entries[id] ?? []);
  }

  /** The tests with this code, punctuation aside, the exact one first. */
  withCode(typed: string): Entry[] {
    const code = normalizeCode(typed);
    const isExact = (entry: Entry) => Number(normalizeCode(entry.test.code) === code);
    return [...(this.codes.get(bareCode(code)) ?? [])].sort((a, b) => isExact(b) - isExact(a));
  }

  withCodeStart(typed: string): Entry[] {
    const start = bareCode(typed);
    if (start.length < 3) return [];
    const found = [...this.codes.atPrefix(start).values()].flat();
    return found.sort((a, b) => (a.code < b.code ? -1 : a.code > b.code ? 1 : 0));
  }
}
