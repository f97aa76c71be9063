import { sortBy } from 'es-toolkit/array/sortBy';
import { doc, getDocFromServer, getDocsFromServer, type QuerySnapshot } from 'firebase/firestore';

import { id as idSchema } from '@/lib/fields';
import type { Filter } from '@/lib/live/query';
import { keysToFind, sortNameOf } from '@/lib/people/name-keys';
import { userRecordSchema, type Profile } from '@/lib/people/profile';
import { can } from '@/lib/roles';
import { readStored } from '@/lib/stored';
import { buildQuery, type QuerySpec } from '@/services/live/build-query';
import { countOnServer } from '@/services/live/count-on-server';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';
import { profileIn } from '@/services/session/sign-in';

// Other people's profiles are never mirrored, so that a deleted user's email stays on no phone.

const PAGE_SIZE = 30;
/** Where the phone must check further words, not every user who is read is shown. */
const SIFTED_PAGE_SIZE = 100;

export type UserQuery = Omit<QuerySpec, 'collection'>;

/** Something to read once and to follow. Firestore serves both from the same reads. */
export interface Followed<T> {
  fetch(): Promise<T>;
  follow(onChange: (latest: T) => void): () => void;
}

export function oneUser(session: Session, id: string): Followed<Profile | null> {
  // The id can come from a link.
  if (!idSchema.safeParse(id).success) return { fetch: async () => null, follow: () => () => {} };
  const user = doc(session.db, 'users', id);
  return {
    fetch: () => getDocFromServer(user).then(profileIn),
    follow: onChange => listen(session, user, record => onChange(profileIn(record))),
  };
}

const profilesIn = ({ docs }: QuerySnapshot) =>
  sortBy(
    docs.map(it => readStored(userRecordSchema, it)),
    [user => sortNameOf(user.displayName)]
  );

export function someUsers(session: Session, query: UserQuery): Followed<Profile[]> {
  const users = buildQuery(session.db, { collection: 'users', ...query });
  return {
    fetch: () => getDocsFromServer(users).then(profilesIn),
    follow: onChange => listen(session, users, found => onChange(profilesIn(found))),
  };
}

/** Firestore takes one key a query. Counting costs a read a key, and finds the one that fewest share. */
async function narrowest({ db }: Session, filters: Filter[]): Promise<Filter[]> {
  if (filters.length <= 1) return filters;
  const counts = await Promise.all(
    filters.map(filter => countOnServer(db, { collection: 'users', where: [filter] }))
  );
  const at = counts.indexOf(Math.min(...counts));
  return filters.slice(at, at + 1);
}

/** The first page, A to Z, of the users whom this one manages and who could match what was typed. */
export async function planUserSearch(session: Session, typed: string) {
  const byKey = keysToFind(typed).map((key): Filter => ['searchKeys', 'array-contains', key]);
  const managed: Filter[] = can(session.user, 'manageStaff') ? [] : [['role', '==', 'client']];
  return {
    where: [...managed, ...(await narrowest(session, byKey))],
    orderBy: [['sortName', 'asc']],
    limit: byKey.length > 1 ? SIFTED_PAGE_SIZE : PAGE_SIZE,
  } satisfies UserQuery;
}
