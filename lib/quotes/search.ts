import { uniq } from 'es-toolkit/array/uniq';

import type { View } from '@/lib/live/row-set';
import { MOST_KEYS, nameKeyFor, nameKeys, nameMatches, spellings } from '@/lib/name-search';

import type { Quote, QuoteContent } from './quote';

const NEWEST_FIRST: View<Quote> = { orderBy: [['createdAt', 'desc']] };

const namesIn = ({ recipientName, items }: QuoteContent) => [
  spellings(recipientName ?? ''),
  ...items.map(item => `${item.testCode} ${item.name}`),
];

export const quoteKeys = (quote: QuoteContent): string[] =>
  uniq(namesIn(quote).flatMap(name => nameKeys(name))).slice(0, MOST_KEYS);

/** Newest first, narrowed by the recipient's name or by one test's name or code. */
export function quotesMatching(query: string): View<Quote> {
  const key = nameKeyFor(query);
  if (!key) return NEWEST_FIRST;
  return {
    ...NEWEST_FIRST,
    where: [['searchKeys', 'array-contains', key]],
    matches: quote => namesIn(quote).some(name => nameMatches(name, query)),
  };
}
