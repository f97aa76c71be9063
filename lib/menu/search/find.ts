import { uniq } from 'es-toolkit/array/uniq';

import { COST } from './costs';
import { ofKind } from './entry';
import { type MenuHit, toHit } from './hit';
import { hasBit } from './masks';
import type { MenuIndex } from './menu-index';
import { type Query, readQuery, termsFor } from './query';
import { bestOf, rank, type Ranked, singleTestFirst } from './rank';
import type { SampleKind } from './sample-kind';
import { initialsTerm } from './spans';

export interface FindOptions {
  /** Only tests on this kind of sample. */
  kind?: SampleKind;
  limit?: number;
}

/** Every hit explains every required word, so the longest alone finds all the candidates. */
function candidateTerms(query: Query): string[] {
  const required = query.words.map(({ typed }, at) => (hasBit(query.required, at) ? typed : ''));
  const longest = required.reduce((a, b) => (b.length > a.length ? b : a), '');
  const word = 1 << required.indexOf(longest);
  // One letter starts some word of most names.
  // Keep to those that begin with it or hold a whole word.
  return longest.length === 1
    ? [
        initialsTerm(longest),
        ...query.words.map(({ term }) => term),
        ...termsFor(query, word, COST.prefix),
      ]
    : termsFor(query, word);
}

/** Every test that the words match, in no order. */
export function rankAll(index: MenuIndex, query: Query, kind?: SampleKind): Ranked[] {
  return index
    .withAny(candidateTerms(query))
    .filter(ofKind(kind))
    .map(entry => rank(entry, query))
    .filter(ranked => ranked !== undefined);
}

/** The test with that code, then those that the words match, then codes that start so. */
export function find(
  index: MenuIndex,
  text: string,
  { kind, limit = 50 }: FindOptions = {}
): MenuHit[] {
  const query = readQuery(text, index);
  const ranked = bestOf(singleTestFirst(rankAll(index, query, kind)), limit);
  const matches = new Map(ranked.map(found => [found.entry, found.matches]));
  const coded = index.withCode(text);
  // "Vit B1" names a test, so it is not the start of the code VITB12.
  const started = query.named || ranked.length === limit ? [] : index.withCodeStart(text);
  return uniq([...coded, ...matches.keys(), ...started])
    .filter(ofKind(kind))
    .slice(0, limit)
    .map(entry => {
      const codeMatched = coded.includes(entry) || !matches.has(entry);
      return toHit({ entry, matches: matches.get(entry) ?? [] }, query, codeMatched);
    });
}
