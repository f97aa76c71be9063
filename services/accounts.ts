import { doc } from 'firebase/firestore';

import { nameKeyFor, nameMatches } from '@/lib/name-search';
import type { View } from '@/lib/row-set';
import { accountSchema, type Account } from '@/lib/schemas/account';
import { readStored } from '@/lib/stored';

import { keptValue } from './kept-value';
import { listen } from './live/listen';
import { liveStore } from './live/live-store';
import type { Session } from './session/session';

/** Every account, for staff. */
export const accountsOf = (session: Session) =>
  liveStore(session, {
    name: 'accounts',
    collection: 'clientAccounts',
    scope: [],
    schema: accountSchema,
    keep: 500,
  });

/** A to Z, narrowed by any words of the name. */
export function accountsByName(query: string): View<Account> {
  const key = nameKeyFor(query);
  if (!key) return { orderBy: [['name', 'asc']] };
  return {
    where: [['searchKeys', 'array-contains', key]],
    orderBy: [['name', 'asc']],
    matches: account => nameMatches(account.name, query),
  };
}

/** A client's own account, live and kept for offline use. Staff have none. */
export const ownAccountOf = (session: Session) =>
  session.own('own account', () => {
    const account = keptValue<Account | null>(session, 'account', null);
    const id = session.user.clientAccountId;
    if (!id) return account;
    const stop = listen(session, doc(session.db, 'clientAccounts', id), record => {
      account.set(readStored(accountSchema, record)).catch(() => {});
    });
    return { ...account, stop };
  });
