import { COST } from './costs';
import { append } from './multimap';
import { completions, corrections, mistypedCompletions } from './spelling';
import { conceptsIn, knownWords, type Lexicon, type Phrase, phrasesWith } from './thesaurus';
import {
  beside,
  has,
  initialsTerm,
  isMarker,
  maskOf,
  type Span,
  spansOf,
  toWords,
  WEIGHT,
  weightOf,
  type Word,
  wording,
} from './words';

/** One way to understand some of the typed words. */
export interface Reading extends Span {
  cost: number;
  phrase?: Phrase;
}

export interface Query {
  words: Word[];
  wording: string;
  readings: Map<string, Reading[]>;
  /** The words that a test must account for. */
  required: number;
  /** The words that name something in the vocabulary. */
  named: number;
}

const union = (spans: Span[]) => spans.reduce((all, { mask }) => all | mask, 0);
const isOneWord = (mask: number) => (mask & (mask - 1)) === 0;

/** The words as typed, run together, or corrected. */
function wholeReadings(words: Word[], menuWords: Lexicon): Reading[] {
  const readings = spansOf(words).map(span => ({ ...span, cost: 0 }));
  for (const [position, word] of words.entries()) {
    const mask = 1 << position;
    for (const [term, slips] of corrections(word, menuWords)) {
      readings.push({ term, mask, cost: slips * COST.slip });
    }
    if (!knownWords.has(word.stem)) {
      readings.push({ term: initialsTerm(word.typed), mask, cost: COST.initials });
    }
  }
  return readings;
}

function prefixReadings(word: Word, mask: number, named: number, menuWords: Lexicon): Reading[] {
  const terms = completions(word, menuWords);
  if (terms.size > 0 || knownWords.has(word.stem) || menuWords.has(word.stem)) {
    const cost = named & mask ? COST.prefixOfWholeName : COST.prefix;
    return [...terms].map(term => ({ term, mask, cost }));
  }
  const cost = COST.mistypedPrefix;
  return [...mistypedCompletions(word, menuWords)].map(term => ({ term, mask, cost }));
}

/** Reads typed words as all or part of a phrase of the vocabulary. */
function phraseReading(phrase: Phrase, byTerm: Map<string, Reading[]>): Reading | undefined {
  const typed = maskOf(phrase.terms, term => byTerm.has(term));
  let mask = 0;
  let cost = phrase.loose ? COST.looseName : COST.otherName;
  let leftOut = 0;
  let telling = false;
  for (const [position, term] of phrase.terms.entries()) {
    const readings = byTerm.get(term);
    const strays = phrase.terms.length > 1 && isMarker(term) && !has(beside(typed), position);
    if (!readings?.[0] || strays) {
      leftOut += weightOf(term);
      continue;
    }
    mask |= union(readings);
    cost += readings[0].cost;
    telling ||= weightOf(term) === WEIGHT.full && !isMarker(term);
  }
  if (leftOut > 0 && !telling) return undefined;
  if (leftOut > 0) cost += COST.partOfName + leftOut * COST.wordLeftOut;
  return { term: phrase.concept, mask, cost, phrase };
}

/** Keeps each term's cheapest readings, so "cystatin c" cannot spend both words on "cystatin". */
function cheapestByTerm(readings: Reading[]) {
  const byTerm = new Map<string, Reading[]>();
  for (const reading of readings.sort((a, b) => a.cost - b.cost)) {
    if (reading.cost === 0 || !byTerm.has(reading.term)) append(byTerm, reading.term, reading);
  }
  return byTerm;
}

export function readQuery(text: string, menuWords: Lexicon): Query {
  const words = toWords(text);
  const whole = wholeReadings(words, menuWords);
  const concepts = conceptsIn(whole);
  const named = union(conceptsIn(whole.filter(({ cost }) => cost === 0)));
  const inPhrase = union(concepts.filter(({ mask }) => !isOneWord(mask)));
  // The S of "protein S" belongs to that name. It neither starts "serum" nor matches another S.
  const fixed = inPhrase & maskOf(words, word => isMarker(word.term));
  const prefixes = words.flatMap((word, position) =>
    has(fixed, position) ? [] : prefixReadings(word, 1 << position, named, menuWords)
  );

  const byTerm = cheapestByTerm([...whole, ...prefixes]);
  const readings = new Map<string, Reading[]>();
  for (const reading of [...byTerm.values()].flat()) {
    if (!(isOneWord(reading.mask) && reading.mask & fixed)) append(readings, reading.term, reading);
  }
  for (const phrase of new Set([...byTerm.keys()].flatMap(phrasesWith))) {
    const reading = phraseReading(phrase, byTerm);
    if (reading) append(readings, reading.term, reading);
  }

  const telling = inPhrase | maskOf(words, word => weightOf(word.term) === WEIGHT.full);
  const required =
    telling || maskOf(words, (word, at) => at === 0 || weightOf(word.term) > WEIGHT.glue);
  return { words, wording: wording(words), readings, required, named };
}
