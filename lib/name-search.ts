import { uniq } from 'es-toolkit/array/uniq';

import { searchWords } from './text';

// Firestore can ask for one key a query. So a record is stored with every key that could find it,
// a search asks for its most telling key, and the phone checks the rest of what was typed.

const LONGEST_KEY = 12;
const PAIR_STEM = 2;
const MOST_WORDS = 12;

export const prefixes = (word: string): string[] =>
  [...word].map((_, end, letters) => letters.slice(0, end + 1).join(''));

const start = (word: string, length: number) => [...word].slice(0, length).join('');
const pairKey = (...words: string[]) =>
  words
    .map(word => start(word, PAIR_STEM))
    .sort()
    .join('+');

/** D'Souza is typed as "dsouza", "d souza" and "souza". */
export const spellings = (name: string) =>
  [name, ...(name.match(/\S+['’]\S+/g) ?? []).map(word => word.replace(/['’]/g, ' '))].join(' ');

export function nameKeys(name: string): string[] {
  const words = searchWords(name);
  const paired = words.filter(word => [...word].length >= PAIR_STEM).slice(0, MOST_WORDS);
  return uniq([
    ...words.flatMap(word => prefixes(start(word, LONGEST_KEY))),
    ...paired.flatMap((word, at) => paired.slice(at + 1).map(other => pairKey(word, other))),
  ]);
}

const longestFirst = (query: string) =>
  searchWords(query).sort((a, b) => [...b].length - [...a].length);

/** The key to ask for. Two words narrow a common name far better than either alone. */
export function nameKeyFor(query: string): string {
  const [first = '', second = ''] = longestFirst(query);
  return [...second].length >= PAIR_STEM ? pairKey(first, second) : start(first, LONGEST_KEY);
}

/** Whether each typed word starts a different word of the name, in any order. */
export function nameMatches(name: string, query: string): boolean {
  const unused = searchWords(name);
  return longestFirst(query).every(typed => {
    const at = unused.findIndex(word => word.startsWith(typed));
    return at >= 0 && unused.splice(at, 1).length > 0;
  });
}
