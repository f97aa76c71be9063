import { unique } from '@/lib/lists';
import type { LabTest } from '@/lib/schemas/lab-test';

import { COST } from './costs';
import type { Entry } from './entry';
import { type MenuHit, toHit } from './hit';
import { has, maskOf } from './masks';
import type { MenuIndex } from './menu-index';
import { type Query, readQuery } from './query';
import { bestFirst, rank, type Ranked } from './rank';
import type { SampleKind } from './sample-kind';
import { initialsTerm } from './words';

export interface FindOptions {
  /** Only tests on this kind of sample. */
  kind?: SampleKind;
  limit?: number;
}

const ofKind = (kind?: SampleKind) => (entry: Entry) => !kind || entry.kind === kind;

const termsFor = ({ readings }: Query, words: number, under = Infinity) =>
  [...readings]
    .filter(([, ways]) => ways.some(way => way.mask & words && way.cost < under))
    .map(([term]) => term);

/** Every hit explains every required word, so the longest alone finds all the candidates. */
function candidateTerms(query: Query): string[] {
  const required = query.words.map(({ typed }, at) => (has(query.required, at) ? typed : ''));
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

export function rankAll(index: MenuIndex, query: Query, kind?: SampleKind): Ranked[] {
  return index
    .withAny(candidateTerms(query))
    .filter(ofKind(kind))
    .flatMap(entry => rank(entry, query) ?? [])
    .sort(bestFirst);
}

/** The test with that code, then those that the words match, then codes that start so. */
export function find(
  index: MenuIndex,
  text: string,
  { kind, limit = 50 }: FindOptions = {}
): MenuHit[] {
  const query = readQuery(text, index.words);
  const ranked = rankAll(index, query, kind).slice(0, limit);
  const matches = new Map(ranked.map(found => [found.entry, found.matches]));
  const coded = index.withCode(text);
  // "Vit B1" names a test, so it is not the start of the code VITB12.
  const started = query.named ? [] : index.withCodeStart(text);
  return unique([...coded, ...matches.keys(), ...started])
    .filter(ofKind(kind))
    .slice(0, limit)
    .map(entry => {
      const codeMatched = coded.includes(entry) || !matches.has(entry);
      return toHit({ entry, matches: matches.get(entry) ?? [] }, query, codeMatched);
    });
}

/** Tests that share a telling word with the query, then those spelt roughly like one. */
export function suggest(
  index: MenuIndex,
  text: string,
  { kind, limit = 5 }: FindOptions = {}
): LabTest[] {
  const query = readQuery(text, index.words);
  const telling = query.required & maskOf(query.words, word => word.stem.length > 1);
  const stems = query.words.filter((_, position) => has(telling, position)).map(word => word.stem);
  const unfinished = query.words.length > 1 ? index.withAny([query.wording], { prefix: true }) : [];
  const sharing = index
    .withAny(termsFor(query, telling))
    .sort((a, b) => Number(a.isPackage) - Number(b.isPackage));
  const similar = index.withAny(stems, { prefix: true, fuzzy: 0.3, maxFuzzy: 4 });
  return unique([...unfinished, ...sharing, ...similar])
    .filter(ofKind(kind))
    .slice(0, limit)
    .map(entry => entry.test);
}
