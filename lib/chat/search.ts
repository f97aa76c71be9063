import { uniq } from 'es-toolkit/array/uniq';

import type { Filter } from '@/lib/live/query';
import type { View } from '@/lib/live/view';
import { MOST_KEYS, nameKeyFor, nameKeys } from '@/lib/name-search';
import { compact, wordsOf } from '@/lib/samples/search-words';

import type { Message } from './message';
import { HISTORY } from './views';

type Searched = Pick<Message, 'body' | 'attachment' | 'sampleCode'>;

const MOST_KEYS_WEIGHED = 6;
/** A match among the first few terms shows without cutting any. */
const TERMS_IN_VIEW = 10;
const TERMS_BEFORE_A_MATCH = 6;
/** More than three lines hold on a tablet, so that the screen marks the cut. */
const TERMS_SHOWN = 100;

/** What stands between spaces. A mobile number is one term, though it is written in two halves. */
const TERM = /\b\d{5} \d{5}\b|\S+/g;

/** LV-240183 is also typed as LV240183 and as 240183, whichever way it was written. */
function spellingsOf(term: string): string[] {
  const words = wordsOf(term);
  return [...words, compact(term), ...words.flatMap(word => word.match(/\d{3,}/g) ?? [])];
}

const wordsIn = ({ body, attachment, sampleCode }: Searched): string[] =>
  [body, attachment?.name, sampleCode].flatMap(it => it?.match(TERM) ?? []).flatMap(spellingsOf);

/** Every start of every word. Changing how keys are made needs a migration. */
export const messageKeys = (message: Searched): string[] =>
  nameKeys(wordsIn(message).join(' '), []).slice(0, MOST_KEYS);

export const withKeys = <T extends Searched>(message: T) => ({
  ...message,
  searchKeys: messageKeys(message),
});

/** Any one of these finds every match. The longest, and so most likely the rarest, comes first. */
export const keysFor = (query: string): string[] =>
  uniq(wordsOf(query).map(word => nameKeyFor(word, [])))
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_KEYS_WEIGHED);

export const hasKey = (key: string): Filter => ['searchKeys', 'array-contains', key];

/** The messages in which each typed word starts some word. The server is asked for one key. */
export function messagesMatching(query: string, key: string): View<Message> {
  const typed = wordsOf(query);
  return {
    ...HISTORY,
    where: [hasKey(key)],
    pageSize: 20,
    matches(message) {
      const words = wordsIn(message);
      return typed.every(start => words.some(word => word.startsWith(start)));
    },
  };
}

/** A text on one line, from just before its first match, with the terms that match. */
export function excerpt(whole: string, query: string) {
  const typed = wordsOf(query);
  const isMatch = (term: string) =>
    spellingsOf(term).some(word => typed.some(start => word.startsWith(start)));
  const terms: string[] = whole.match(TERM) ?? [];
  const first = terms.findIndex(isMatch);
  const from = first < TERMS_IN_VIEW ? 0 : first - TERMS_BEFORE_A_MATCH;
  const text = [...(from > 0 ? ['…'] : []), ...terms.slice(from, from + TERMS_SHOWN)].join(' ');
  const ranges = [...text.matchAll(TERM)]
    .filter(([term]) => isMatch(term))
    .map(({ 0: term, index }): [number, number] => [index, index + term.length]);
  return { text, ranges };
}
