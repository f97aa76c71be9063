// What to offer as a question's answer. Staff still choose it, so none of this is a guess acted on.

import type { MenuSearch } from '@/lib/menu/search';
import { nameMatches } from '@/lib/name-search';
import type { Account } from '@/lib/people/account';

interface Sent {
  code: string;
  name: string | null;
}

/** Where there is a name it decides, since another system's PT may not be the menu's. */
export function suggestTest(search: MenuSearch, { code, name }: Sent) {
  const found = search.resolve(name ?? code);
  return found.sure ? found.test : found.candidates[0];
}

const wordsOf = ({ code, name }: Sent) => (name ?? code).match(/[\p{L}\p{M}]{3,}/gu) ?? [];

/** What to search the accounts for: "NORTH" for NORTH2. */
export const accountQuery = (sent: Sent) => wordsOf(sent)[0] ?? '';

/** The one account that fits all of the words, or else the one that fits the first. */
export function suggestAccount(accounts: Account[], sent: Sent) {
  return [wordsOf(sent).join(' '), accountQuery(sent)]
    .filter(Boolean)
    .map(words => accounts.filter(it => it.active && nameMatches(it.name, words)))
    .find(fitting => fitting.length === 1)?.[0];
}
