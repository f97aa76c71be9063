import { memoize } from 'es-toolkit/function/memoize';

import { nameKeyFor, nameKeys, nameMatches } from '@/lib/name-search';

import { wordSound } from './name-sound';
import { anyOf, byKeys, oncePerSample, type Findable, type Probe } from './search-probe';
import { withoutAnyTitle, withoutTitles, wordsOf } from './search-words';

/** Every choice among this many words is a key, so each further word would double them. */
const WORDS_COMBINED = 5;
/** A longer name has one key in place of its starts, and the phone checks it in every search. */
const MOST_WORDS = 8;
const LONG_NAME = '+';
const PAIR_STEMS = [2, 3, 4];

const wholeKey = (words: string[]) => `=${words.join('')}`;
const soundKey = (sounds: string[]) => `~${sounds.join('')}`;
const nameWords = oncePerSample(sample => wordsOf(sample.patientName));

/** The whole name, and each choice of its words. A key has no spaces, so joins do not matter. */
function choices(sample: Findable): string[][] {
  const written = nameWords(sample);
  const words = withoutTitles(written);
  const combined = words
    .filter((_, at) => at < WORDS_COMBINED - 1 || at === words.length - 1)
    .reduce<string[][]>((sets, word) => [...sets, [word], ...sets.map(set => [...set, word])], []);
  return [written, words, ...combined, ...words.slice(0, MOST_WORDS).map(word => [word])];
}

const wholeKeys = oncePerSample(sample => choices(sample).map(wholeKey));
const soundKeys = oncePerSample(sample => {
  const soundOf = memoize(wordSound);
  return choices(sample).map(words => soundKey(words.map(soundOf)));
});

/** The name from each of its words on, without spaces. */
const joinedTails = (words: string[]) => words.map((_, from) => words.slice(from).join(''));

function startKeys(sample: Findable): string[] {
  const words = nameWords(sample);
  if (words.length > MOST_WORDS) return [LONG_NAME];
  return [words.join(' '), ...joinedTails(words)].flatMap(name => nameKeys(name, PAIR_STEMS));
}

export const patientNameKeys = (sample: Findable): string[] =>
  [wholeKeys, startKeys, soundKeys].flatMap(keysOf => keysOf(sample));

/** As typed, and with the first or the last word at the other end. */
const turns = (words: string[]) =>
  [0, 1, -1].map(by => [...words.slice(by), ...words.slice(0, by)]);

/** Every order of up to three words. More would take too many keys for one query. */
function orders(words: string[]): string[][] {
  return turns(words).flatMap(turn => (words.length === 3 ? [turn, [...turn].reverse()] : [turn]));
}

const readings = (typed: string[]) => [typed, ...orders(withoutTitles(typed))];

/** Whole words of the name, in any order, joined or split. */
export const wholeName = (typed: string[]): Probe =>
  byKeys(readings(typed).map(wholeKey), wholeKeys);

const bySound = (names: string[][]) =>
  byKeys(
    names.map(words => soundKey(words.map(wordSound))),
    soundKeys
  );

/** The same, however they are spelt. */
export const similarName = (typed: string[]): Probe => bySound(readings(typed));

/** R. Kulkarni, for "Radha Kulkarni". */
export function nameInInitials(typed: string[]): Probe {
  const words = withoutTitles(typed);
  const shortened = words.map((_, kept) =>
    words.map((word, at) => (at === kept ? word : word.replace(/^([a-z]).*/, '$1')))
  );
  return bySound(words.length > 3 ? [] : shortened.flatMap(turns));
}

const starts = (typed: string, fits: (words: string[]) => boolean): Probe => ({
  keys: [nameKeyFor(typed, PAIR_STEMS), LONG_NAME],
  fits: sample => fits(nameWords(sample)),
});

const asInitials = (word: string) => (/^[b-df-hj-np-tv-z]{2,3}$/.test(word) ? [...word] : [word]);

/** The starts of words of the name. Beside another word, "sk" may also be two initials. */
export function partOfName(typed: string[]): Probe {
  const words = withoutAnyTitle(typed);
  const spaced = [words, ...(words.length > 1 ? [words.flatMap(asInitials)] : [])];
  return anyOf([
    ...[words.join(''), typed.join('')].map(joined =>
      starts(joined, name => joinedTails(name).some(tail => tail.startsWith(joined)))
    ),
    ...spaced
      .map(reading => reading.join(' '))
      .map(reading => starts(reading, name => nameMatches(name.join(' '), reading))),
  ]);
}
