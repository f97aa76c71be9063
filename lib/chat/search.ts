import { nameKeys } from '@/lib/name-search';
import { compact, wordsOf } from '@/lib/samples/search-words';

import type { Message } from './message';

type Searched = Pick<Message, 'body' | 'attachment' | 'sampleCode'>;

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
  nameKeys(wordsIn(message).join(' '), []);

export const withKeys = <T extends Searched>(message: T) => ({
  ...message,
  searchKeys: messageKeys(message),
});
