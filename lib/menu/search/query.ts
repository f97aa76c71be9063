import { append } from '@/lib/multimap';

import { COST } from './costs';
import { neighbourBits, hasBit, maskOf, bitCount, total, union } from './masks';
import type { MenuIndex } from './menu-index';
import { initialsTerm, sampleTerm, type Span, spansOf } from './spans';
import { completions, mistypedCompletions, shortCorrections } from './spelling';
import { conceptsIn, knownWords, type Lexicon, type Phrase, phrasesWith } from './thesaurus';
import { isLetter, isMarker, toWords, WEIGHT, weightOf, type Word, wording } from './words';

/** One way to understand some of the typed words. */
export interface Reading extends Span {
  cost: number;
  phrase?: Phrase;
  /** How a phrase's cost falls on each typed word. */
  shares?: number[];
}

export interface Query {
  words: Word[];
  wording: string;
  readings: Map<string, Reading[]>;
  /** The words that a test must account for. */
  required: number;
  /** What each word costs a test that does not account for it. */
  absentCosts: number[];
  /** Single letters after the first word that are no part of a known name. */
  loneLetters: number;
  /** The words that name something in the vocabulary. */
  named: number;
}

const LONGEST_NAME = 300;

/** The words as typed, run together, or corrected. */
function wholeReadings(words: Word[], index: MenuIndex): Reading[] {
  const readings = spansOf(words).map(span => ({ ...span, cost: 0 }));
  for (const [position, word] of words.entries()) {
    const mask = 1 << position;
    for (const [term, slips] of index.correctionsOf(word)) {
      readings.push({ term, mask, cost: slips * COST.slip });
    }
    for (const term of shortCorrections(words, position, index.words)) {
      readings.push({ term, mask, cost: COST.slip });
    }
    readings.push({ term: sampleTerm(word.term), mask, cost: 0 });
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
function phraseReading(
  phrase: Phrase,
  byTerm: Map<string, Reading[]>,
  { words, named }: Pick<Query, 'words' | 'named'>
): Reading | undefined {
  const { terms } = phrase;
  const neighbours = terms.length > 1 ? neighbourBits(maskOf(terms, term => byTerm.has(term))) : 1;
  const typed = terms.filter(
    (term, at) => byTerm.has(term) && (hasBit(neighbours, at) || !isMarker(term))
  );
  const leftOut = terms.filter(term => !typed.includes(term));
  const parts = typed.flatMap(term => byTerm.get(term) ?? []);
  const mask = union(parts);

  let extra = phrase.loose ? COST.looseName : COST.otherName;
  if (leftOut.length > 0) {
    if (typed.every(term => isMarker(term) || weightOf(term) < WEIGHT.full)) return undefined;
    // HBsAg is a test of its own, not most of "anti HBsAg".
    if (leftOut.join() === 'antibody' && mask & named) return undefined;
    extra += COST.partOfName + total(leftOut.map(weightOf)) * COST.wordLeftOut;
  }
  const shares = words.map((_, at) => {
    const part = parts.find(reading => hasBit(reading.mask, at));
    return part ? part.cost + extra / bitCount(mask) : 0;
  });
  return { term: phrase.concept, mask, cost: total(shares), phrase, shares };
}

/** Cheapest first. The C of "cystatin c" is not also read as the start of "cystatin". */
function groupByTerm(readings: Reading[], words: Word[]) {
  const letters = maskOf(words, word => word.typed.length === 1);
  const isGuess = ({ mask, cost }: Reading) => cost > 0 && (mask & letters) !== 0;
  readings.sort((a, b) => Number(isGuess(a)) - Number(isGuess(b)) || a.cost - b.cost);
  const byTerm = new Map<string, Reading[]>();
  for (const reading of readings) {
    if (!isGuess(reading) || !byTerm.has(reading.term)) append(byTerm, reading.term, reading);
  }
  return byTerm;
}

/** The telling words and those of a known name. A query with none, such as "serum", needs the rest. */
function requiredWords(words: Word[], inPhrase: number): number {
  const heavierThan = (weight: number) => maskOf(words, word => weightOf(word.term) > weight);
  const meaningful = heavierThan(WEIGHT.glue);
  const telling = (inPhrase & meaningful) | heavierThan(WEIGHT.detail);
  return telling || meaningful || heavierThan(0);
}

export function readQuery(text: string, index: MenuIndex): Query {
  const words = toWords(text.slice(0, LONGEST_NAME));
  const whole = wholeReadings(words, index);
  const concepts = conceptsIn(whole);
  const named = union(conceptsIn(whole.filter(({ cost }) => cost === 0)));
  const inPhrase = union(concepts.filter(({ mask }) => bitCount(mask) > 1));
  // The S of "protein S" belongs to that name. It neither starts "serum" nor matches another S.
  const fixed = inPhrase & maskOf(words, word => isMarker(word.term));
  const prefixes = words.flatMap((word, position) =>
    hasBit(fixed, position) ? [] : prefixReadings(word, 1 << position, named, index.words)
  );

  const byTerm = groupByTerm([...whole, ...prefixes], words);
  const readings = new Map<string, Reading[]>();
  for (const reading of [...byTerm.values()].flat()) {
    if (bitCount(reading.mask) > 1 || !(reading.mask & fixed))
      append(readings, reading.term, reading);
  }
  for (const phrase of new Set([...byTerm.keys()].flatMap(phrasesWith))) {
    const reading = phraseReading(phrase, byTerm, { words, named });
    if (reading) append(readings, reading.term, reading);
  }

  const required = requiredWords(words, inPhrase);
  return {
    words,
    wording: wording(words),
    readings,
    required,
    absentCosts: words.map(({ term }, at) =>
      hasBit(required, at) ? Infinity : weightOf(term) * COST.absent
    ),
    loneLetters: maskOf(words, word => word !== words[0] && isLetter(word)) & ~named,
    named,
  };
}

/** The terms that any of these words can be read as, for less than a cost. */
export const termsFor = ({ readings }: Query, words: number, under = Infinity) =>
  [...readings]
    .filter(([, ways]) => ways.some(way => way.mask & words && way.cost < under))
    .map(([term]) => term);
