import type { LabTest } from '@/lib/schemas/lab-test';

import type { Entry } from './entry';
import { type MenuHit, toHit } from './hit';
import type { MenuIndex } from './menu-index';
import { type Query, readQuery } from './query';
import { bestFirst, rank, type Ranked } from './rank';
import type { SampleKind } from './sample-kind';
import { SPECIMENS } from './vocabulary/general';
import { has, maskOf, termsOf, type Word } from './words';

export interface FindOptions {
  /** Only tests on this kind of sample. */
  kind?: SampleKind;
  limit?: number;
}

const SPECIMEN_TERMS = termsOf(SPECIMENS);

const ofKind = (kind?: SampleKind) => (entry: Entry) => !kind || entry.kind === kind;

const termsFor = ({ readings }: Query, words: number) =>
  [...readings].filter(([, ways]) => ways.some(way => way.mask & words)).map(([term]) => term);

/** Every hit explains every required word, so the one likely to be rarest finds them all. */
function narrowestWord({ words, required }: Query): number {
  // A specimen may be in the sample type alone, which is not indexed.
  const promise = (word: Word) => (SPECIMEN_TERMS.includes(word.term) ? 0 : word.typed.length);
  const scores = words.map((word, position) => (has(required, position) ? promise(word) : -1));
  return 1 << scores.indexOf(Math.max(...scores));
}

export function rankAll(index: MenuIndex, query: Query, kind?: SampleKind): Ranked[] {
  return index
    .withAny(termsFor(query, narrowestWord(query)))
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
  return [...new Set([...coded, ...matches.keys(), ...started])]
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
  const sharing = index.withAny(termsFor(query, telling));
  const similar = index.withAny(stems, { prefix: true, fuzzy: 0.3, maxFuzzy: 3 });
  return [...new Set([...unfinished, ...sharing, ...similar])]
    .filter(ofKind(kind))
    .slice(0, limit)
    .map(entry => entry.test);
}
