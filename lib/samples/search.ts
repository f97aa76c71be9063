import { uniq } from 'es-toolkit/array/uniq';

import {
  nameInInitials,
  partOfName,
  patientNameKeys,
  similarName,
  wholeName,
} from './search-by-name';
import { numberKeys, partOfCode, similarNumber, wholeNumber } from './search-by-number';
import { anyOf, NOTHING, type Findable, type Probe } from './search-probe';
import { hasDigit, wordsOf } from './search-words';

/** From this many digits on, a number narrows a search better than the name beside it. */
const TELLING_DIGITS = 4;

export const searchKeys = (sample: Findable): string[] =>
  uniq([...patientNameKeys(sample), ...numberKeys(sample)]);

/** "Radha 7788". The word before the digits may belong to either: "Radha RB-3077". */
function nameWithNumber(words: string[], byName: (words: string[]) => Probe) {
  const digits = words.map(hasDigit);
  const [first, end] = [digits.indexOf(true), digits.lastIndexOf(true) + 1];
  const cuts = [first, first - 1].filter(from => from >= 0 && end - from < words.length);
  return cuts.map((from): Probe => {
    const typed = words.slice(from, end);
    const name = byName([...words.slice(0, from), ...words.slice(end)]);
    const number = anyOf([wholeNumber(typed), partOfCode(typed)]);
    const isTelling = typed.join('').replace(/\D/g, '').length >= TELLING_DIGITS;
    return {
      keys: (isTelling ? number : name).keys,
      fits: sample => number.fits(sample) && name.fits(sample),
    };
  });
}

/**
 * What was typed, read in three ways, best first. Each is a query of its own, so that no number of
 * newer, poorer matches can hide a better one.
 */
export function searchProbes(query: string): Record<'whole' | 'part' | 'similar', Probe> {
  const words = wordsOf(query);
  if (words.length === 0) return { whole: NOTHING, part: NOTHING, similar: NOTHING };
  return {
    whole: anyOf([wholeName(words), wholeNumber(words)]),
    part: anyOf([partOfName(words), partOfCode(words), ...nameWithNumber(words, partOfName)]),
    similar: anyOf(
      words.some(hasDigit)
        ? [similarNumber(words), ...nameWithNumber(words, similarName)]
        : [similarName(words), nameInInitials(words)]
    ),
  };
}

/** What to call a sample that is only like what was typed. */
export const similarHeading = (sample: Findable, query: string): string =>
  similarNumber(wordsOf(query)).fits(sample) ? 'Similar number' : 'Similar spelling';
