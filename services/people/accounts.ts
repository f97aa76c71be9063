import { doc } from 'firebase/firestore';

import type { InputOf } from '@/lib/contract';
import type { View } from '@/lib/live/row-set';
import { nameKeyFor, nameMatches } from '@/lib/name-search';
import { accountSchema, type Account } from '@/lib/people/account';
import { peopleCalls } from '@/lib/people/contract';
import { readStored } from '@/lib/stored';
import { listen } from '@/services/live/listen';
import { liveStore } from '@/services/live/live-store';
import { savedValue } from '@/services/session/saved-value';
import type { Session } from '@/services/session/session';

import { ask } from './ask';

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
  if (!key) return { orderBy: [['sortName', 'asc']] };
  return {
    where: [['searchKeys', 'array-contains', key]],
    orderBy: [['sortName', 'asc']],
    matches: account => nameMatches(account.name, query),
  };
}

/** The accounts that have one name, oldest first. */
export const accountsNamed = (sortName: string): View<Account> => ({
  where: [['sortName', '==', sortName]],
  orderBy: [['createdAt', 'asc']],
});

/** A client's own account, live and kept for offline use. Staff have none. */
export const ownAccountOf = (session: Session) =>
  session.own('own account', () => {
    const account = savedValue(session, 'account', accountSchema.nullable(), null);
    const id = session.user.clientAccountId;
    if (!id) return account;
    const stop = listen(session, doc(session.db, 'clientAccounts', id), record => {
      account.set(readStored(accountSchema, record)).catch(() => {});
    });
    return { ...account, stop };
  });

export const issueAccount = (
  { call }: Session,
  account: InputOf<typeof peopleCalls.issueAccount>
) => ask(call(peopleCalls.issueAccount, account));

export const editAccount = ({ call }: Session, edits: InputOf<typeof peopleCalls.editAccount>) =>
  ask(call(peopleCalls.editAccount, edits));

export const setAccountActive = ({ call }: Session, accountId: string, active: boolean) =>
  ask(call(peopleCalls.setAccountActive, { accountId, active }));
