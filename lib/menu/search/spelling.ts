import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import SearchableMap from 'minisearch/SearchableMap';

import { knownWords, type Lexicon, phrasesWith, shortWords } from './thesaurus';
import type { Word } from './words';

/** The terms of the words that start so. A number is always whole: B1 does not start B12. */
export function completions({ typed, stem, term }: Word, menuWords: Lexicon): Set<string> {
  const terms = new Set<string>();
  if (/\d$/.test(typed.length > 1 ? term : typed)) return terms;
  for (const lexicon of typed.length < 3 ? [menuWords] : [menuWords, knownWords]) {
    // "Trans" starts "transferrin"; it is not the plural of the start of "tranexamic".
    for (const start of typed.startsWith(stem) ? [typed] : [typed, stem]) {
      for (const found of lexicon.atPrefix(start).values()) terms.add(found);
    }
  }
  terms.delete(term);
  return terms;
}

const swapsOf = (word: string) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

/**
 * Spellings within reach, with their term and count of slips. Two swapped letters are one slip,
 * and so is doubling the wrong letter, as in "pottasium".
 */
function closeSpellings(word: string, lexicon: Lexicon, reach: number) {
  const found = lexicon.fuzzyGet(word, undoubled(word) === word ? reach : 2);
  for (const [spelling, [term, slips]] of found) {
    if (slips > 1 && undoubled(spelling) === undoubled(word)) found.set(spelling, [term, 1]);
    else if (slips > reach) found.delete(spelling);
  }
  for (const swapped of swapsOf(word)) {
    const term = lexicon.get(swapped);
    if (term) found.set(swapped, [term, 1]);
  }
  return found;
}

/** Abbreviations and numbers differ on purpose: IgG and IgM, T3 and T4. */
const canBeMistyped = (word: string) => word.length > 3 && !/\d/.test(word);

function couldBeSlip(typed: string, meant: string, slips: number) {
  if (!canBeMistyped(meant)) return false;
  if (Math.max(typed.length, meant.length) === 4) return swapsOf(typed).includes(meant);
  return slips === 1 || typed[0] === meant[0];
}

/**
 * The terms that a word may be a typo of, or that the menu mistyped, each with its count of slips.
 * Two words that the vocabulary knows are never taken for each other.
 */
export function corrections(word: Word, menuWords: Lexicon): Map<string, number> {
  const terms = new Map<string, number>();
  if (!canBeMistyped(word.typed)) return terms;
  const known = knownWords.has(word.stem);
  const real = known || menuWords.has(word.stem);
  const reach = word.typed.length >= (real ? 11 : 7) ? 2 : 1;
  for (const lexicon of known ? [menuWords] : [menuWords, knownWords]) {
    for (const typed of uniq([word.typed, word.stem])) {
      for (const [meant, [term, slips]] of closeSpellings(typed, lexicon, reach)) {
        if ((known && knownWords.has(meant)) || !couldBeSlip(typed, meant, slips)) continue;
        terms.set(term, Math.min(slips, terms.get(term) ?? slips));
      }
    }
  }
  terms.delete(word.term);
  return terms;
}

/**
 * Alone, a short word is too like others to correct. Beside a word that is spelt right it may lack
 * a letter, as in "folic acd", or have a wrong one if the two words then make a known name.
 */
export function shortCorrections(words: Word[], at: number, menuWords: Lexicon): string[] {
  const typed = words[at]?.typed ?? '';
  if (!/^[a-z]{3,4}$/.test(typed) || knownWords.has(typed)) return [];
  const beside = [words[at - 1], words[at + 1]].flatMap(word =>
    word && (knownWords.has(word.stem) || menuWords.has(word.stem)) ? word.term : []
  );
  if (beside.length === 0) return [];
  const makesAName = (term: string) =>
    phrasesWith(term).some(({ terms }) => beside.some(it => it !== term && terms.includes(it)));
  return [...shortWords.fuzzyGet(typed, 1)].flatMap(([meant, [term]]) => {
    const isSlip = meant[0] === typed[0] && !meant.startsWith(typed);
    return isSlip && (typed.length < meant.length || makesAName(term)) ? term : [];
  });
}

/** For a word that is both mistyped and unfinished, such as "haemgl". */
export function mistypedCompletions({ typed }: Word, menuWords: Lexicon): Set<string> {
  if (typed.length < 5 || !canBeMistyped(typed)) return new Set();
  const starts = new SearchableMap<string[]>();
  for (const [spelling, term] of menuWords.atPrefix(typed.slice(0, 2))) {
    if (spelling.length <= typed.length) continue;
    for (const extra of [-1, 0, 1]) {
      starts.fetch(spelling.slice(0, typed.length + extra), () => []).push(term);
    }
  }
  return new Set([...starts.fuzzyGet(typed, 1).values()].flatMap(([terms]) => terms));
}

const oneSlipFrom = memoize((stem: string) =>
  [...closeSpellings(stem, knownWords, 1).values()].map(([term]) => term)
);

/** The known words that a menu meant by a word that it mistyped, or clipped as in "Alk.". */
export function intendedTerms({ stem, end }: Word, text: string): string[] {
  if (knownWords.has(stem)) return [];
  if (text[end] === '.' && /^\D{3,}$/.test(stem)) return [...knownWords.atPrefix(stem).values()];
  return stem.length >= 6 && canBeMistyped(stem) ? oneSlipFrom(stem) : [];
}
