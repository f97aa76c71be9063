import { uniq } from 'es-toolkit/array/uniq';

import { searchWords } from './text';

// Firestore can ask for one key a query. So a record is stored with every key that could find it,
// a search asks for its most telling key, and the phone checks the rest of what was typed.

const LONGEST_KEY = 12;
/** How many letters of two words make their key. Each length that is added costs a key a pair. */
const PAIR_STEMS = [2];
const MOST_WORDS = 12;
/** As in firestore.rules. It is more than 200 ordinary tests or the longest message need. */
export const MOST_KEYS = 10_000;

const prefixes = (word: string): string[] =>
  [...word].map((_, end, letters) => letters.slice(0, end + 1).join(''));

const start = (word: string, length: number) => [...word].slice(0, length).join('');
const pairKey = (stem: number, ...words: string[]) =>
  words
    .map(word => start(word, stem))
    .sort()
    .join('+');

/** D'Souza is typed as "dsouza", "d souza" and "souza". */
export const spellings = (name: string) =>
  [name, ...(name.match(/\S+['’]\S+/g) ?? []).map(word => word.replace(/['’]/g, ' '))].join(' ');

export function nameKeys(name: string, stems = PAIR_STEMS): string[] {
  const words = searchWords(name);
  const pairs = stems.flatMap(stem =>
    words
      .filter(word => [...word].length >= stem)
      .slice(0, MOST_WORDS)
      .flatMap((word, at, paired) => paired.slice(at + 1).map(other => pairKey(stem, word, other)))
  );
  return uniq([...words.flatMap(word => prefixes(start(word, LONGEST_KEY))), ...pairs]);
}

const longestFirst = (query: string) =>
  searchWords(query).sort((a, b) => [...b].length - [...a].length);

/** The key to ask for. Two words narrow a common name far better than either alone. */
export function nameKeyFor(query: string, stems = PAIR_STEMS): string {
  const [first = '', second = ''] = longestFirst(query);
  const stem = stems.filter(length => length <= [...second].length).at(-1);
  return stem ? pairKey(stem, first, second) : start(first, LONGEST_KEY);
}

/** Whether each typed word starts a different word of the name, in any order. */
export function nameMatches(name: string, query: string): boolean {
  const unused = searchWords(name);
  return longestFirst(query).every(typed => {
    const at = unused.findIndex(word => word.startsWith(typed));
    return at >= 0 && unused.splice(at, 1).length > 0;
  });
}
