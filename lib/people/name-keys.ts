import { uniq } from 'es-toolkit/array/uniq';

import { nameKeyFor, nameKeys, nameMatches, spellings } from '@/lib/name-search';
import { searchWords, withoutInvisible } from '@/lib/text';

import type { Profile } from './profile';

type Named = Pick<Profile, 'displayName' | 'email'>;

const MOST_KEYS_TRIED = 7;

/** A name without case, accents, punctuation or extra spaces. Names that share it are one name. */
export const sortNameOf = (name: string): string =>
  searchWords(withoutInvisible(name)).join(' ') || name.replace(/\s/g, '');

const searchedText = ({ displayName, email }: Named) => `${spellings(displayName)} ${email}`;

/** What a profile is stored with, so that Firestore can order and find it. */
export const userKeys = (user: Named) => ({
  sortName: sortNameOf(user.displayName),
  searchKeys: nameKeys(searchedText(user)),
});

/** Whether each typed word starts a word of the name or the email address. */
export const userMatches = (user: Named, query: string) => nameMatches(searchedText(user), query);

/** Every user who matches has all of these keys, so a search may ask for any one. */
export const keysToFind = (query: string): string[] =>
  uniq([query, ...searchWords(query)].map(words => nameKeyFor(words)))
    .filter(Boolean)
    .slice(0, MOST_KEYS_TRIED);
