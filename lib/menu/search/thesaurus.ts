import SearchableMap from 'minisearch/SearchableMap';

import { append } from '@/lib/multimap';

import { neighbourBits } from './masks';
import { type Span, spansOf } from './spans';
import { DEPARTMENTS } from './vocabulary';
import { DETAIL, FILLER, LOOK_ALIKES, SAME_WORDS, SPECIMENS } from './vocabulary/general';
import { isMarker, splitWordList, toWords, WEIGHT, weightOf, type Word } from './words';

/** One way to say a concept, which is one line of the vocabulary. */
export interface Phrase {
  /** The term that every phrase of the line shares. */
  concept: string;
  text: string;
  terms: string[];
  /** The terms of the line's first name. */
  means: string[];
  /** Leads to the test without naming it, as "typhoid" leads to Widal. */
  loose: boolean;
  routine: boolean;
}

/** Spellings, each with its term. */
export type Lexicon = SearchableMap<string>;

export function addToLexicon(lexicon: Lexicon, words: Word[]) {
  for (const { typed, stem, term } of words) {
    // "Ab" and "V" stand for other words, but are no spelling to complete or correct towards.
    if (typed.length <= 2 && term !== stem) continue;
    lexicon.set(typed, term);
    if (stem !== typed) lexicon.set(stem, term);
  }
}

export const knownWords: Lexicon = new SearchableMap();
/** Its ordinary words of four letters, such as "acid". An abbreviation has capitals. */
export const shortWords: Lexicon = new SearchableMap();
const byEveryTerm = new Map<string, Phrase[]>();
const byLongestTerm = new Map<string, Phrase[]>();

function addPhrase(phrase: Phrase) {
  for (const term of phrase.terms) append(byEveryTerm, term, phrase);
  const longest = phrase.terms.reduce((a, b) => (b.length > a.length ? b : a));
  if (!phrase.loose) append(byLongestTerm, longest, phrase);
}

function addLine(line: string, concept: string) {
  const routine = line.startsWith('*');
  const means = toWords(line.replace(/[|<].*/, '')).map(word => word.term);
  for (const [side, texts] of line.replace('*', '').split('<').entries()) {
    for (const text of texts.split('|').map(part => part.trim())) {
      const words = toWords(text);
      const phrase = { concept, text, means, routine, loose: side > 0 };
      const terms = words.map(word => word.term).filter(term => weightOf(term) > WEIGHT.glue);
      addToLexicon(knownWords, words);
      addToLexicon(
        shortWords,
        words.filter(({ start, end }) => /^[a-z]{4}$/.test(text.slice(start, end)))
      );
      addPhrase({ ...phrase, terms });
      const runTogether = spansOf(words).find(span => span.mask === 2 ** words.length - 1);
      if (runTogether && words.length > 1) addPhrase({ ...phrase, terms: [runTogether.term] });
    }
  }
}

function* readVocabulary() {
  for (const word of [SAME_WORDS, FILLER, DETAIL, SPECIMENS, LOOK_ALIKES].flatMap(splitWordList)) {
    yield addToLexicon(knownWords, toWords(word));
  }
  const lines = DEPARTMENTS.flatMap(department => department.split('\n')).filter(Boolean);
  for (const [number, line] of lines.entries()) yield addLine(line, `#${number}`);
}

const vocabularySteps = readVocabulary();

/** Reads the vocabulary a line a step, once, however many indexes are being built. */
export function* loadVocabulary() {
  while (!vocabularySteps.next().done) yield;
}

export const phrasesWith = (term: string) => byEveryTerm.get(term) ?? [];

export interface Mention extends Span {
  phrase: Phrase;
}

/** The words that spell a phrase in any order, or 0. "C-reactive protein" is not "protein C". */
function locate({ terms }: Phrase, masks: Map<string, number>): number {
  if (!terms.every(term => masks.has(term))) return 0;
  const maskFor = (term: string) => masks.get(term) ?? 0;
  const mask = terms.reduce((all, term) => all | maskFor(term), 0);
  const strays = (term: string) => isMarker(term) && !(neighbourBits(maskFor(term)) & mask);
  return terms.length > 1 && terms.some(strays) ? 0 : mask;
}

/** The concepts that a text names. The longer name wins: "free T4" does not name T4. */
export function conceptsIn(spans: Span[]): Mention[] {
  const masks = new Map<string, number>();
  for (const { term, mask } of spans) masks.set(term, mask | (masks.get(term) ?? 0));
  const mentions: Mention[] = [];
  for (const term of masks.keys()) {
    for (const phrase of byLongestTerm.get(term) ?? []) {
      const mask = locate(phrase, masks);
      if (mask) mentions.push({ term: phrase.concept, mask, phrase });
    }
  }
  return mentions.filter(
    ({ mask }) => !mentions.some(other => other.mask !== mask && (other.mask & mask) === mask)
  );
}
