import SearchableMap from 'minisearch/SearchableMap';

import { type Field, toField } from './field';
import { bitCount, hasBit } from './masks';
import { initialsTerm } from './spans';
import { corrections, shortCorrections } from './spelling';
import { addToLexicon, type Lexicon, loadVocabulary } from './thesaurus';
import { WEIGHT, weightOf } from './words';

/** Each way to read a name's words, with the words that it covers. `other` may mend its slips. */
function readingsOf({ words, terms, masks }: Field, other: Field): Map<string, number> {
  const lexicon: Lexicon = new SearchableMap();
  addToLexicon(lexicon, other.words);
  const readings = new Map<string, number>();
  const add = (term: string, mask = 0) => readings.set(term, mask | (readings.get(term) ?? 0));
  terms.forEach((term, at) => add(term, masks[at]));
  for (const [at, word] of words.entries()) {
    if (other.terms.includes(word.term)) continue;
    const meant = [
      ...[...corrections(word, lexicon)].flatMap(([term, slips]) => (slips === 1 ? term : [])),
      ...shortCorrections(words, at, lexicon),
      initialsTerm(word.typed),
    ];
    for (const term of meant) if (other.terms.includes(term)) add(term, 1 << at);
  }
  return readings;
}

/** Two long names do not agree by their initials alone, as IgG and IgM would. */
const areInitials = (term: string, mask: number) =>
  term.startsWith(initialsTerm('')) && bitCount(mask) > 1;

/** The words of one name that the other does not account for. */
function unmatched(own: Map<string, number>, other: Map<string, number>): number {
  let matched = 0;
  for (const [term, mask] of own) {
    const theirs = other.get(term);
    if (theirs && !(areInitials(term, mask) && areInitials(term, theirs))) matched |= mask;
  }
  return ~matched;
}

/** The weight of the most telling of these words. */
const heaviest = ({ words }: Field, mask: number) =>
  Math.max(0, ...words.map((word, at) => (hasBit(mask, at) ? weightOf(word.term) : 0)));

/**
 * Whether two names are surely of one test: they differ only in spelling, order or abbreviation.
 * Sharing a word is not enough, as Vitamin D and Vitamin B12 show.
 */
export function nameSameTest(oneName: string, otherName: string): boolean {
  Array.from(loadVocabulary());
  const [one, other] = [toField('title', oneName), toField('title', otherName)];
  const [ofOne, ofOther] = [readingsOf(one, other), readingsOf(other, one)];
  const [onlyOne, onlyOther] = [unmatched(ofOne, ofOther), unmatched(ofOther, ofOne)];
  const left = [heaviest(one, onlyOne), heaviest(other, onlyOther)];
  // One name may add a word such as "serum", but "blood" in its place is another test.
  return onlyOne !== ~0 && Math.max(...left) <= WEIGHT.filler && Math.min(...left) <= WEIGHT.glue;
}
