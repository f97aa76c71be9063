import { serverTime, toStored, type Writer } from '@/functions/core/firestore';
import { accounts, names, users } from '@/functions/core/records';
import { nameKeys } from '@/lib/name-search';
import type { Account } from '@/lib/people/account';
import { sortNameOf, userKeys } from '@/lib/people/name-keys';
import { teamOf, type Profile } from '@/lib/people/profile';

export const newProfile = (
  fields: Pick<Profile, 'id' | 'role' | 'clientAccountId' | 'displayName' | 'email'>
): Profile => ({
  pushToken: null,
  notifyPrefs: { received: true, reportReady: true, rejected: true, onHold: true },
  disabled: false,
  lockedBy: null,
  minAuthTime: 0,
  needsPasswordEmail: false,
  formerRoles: [],
  updatedAt: Date.now(),
  ...fields,
});

/** Writes a profile together with the copy of its name that others may read. */
export function writeProfile(writer: Writer, profile: Profile) {
  const { id, displayName, role, formerRoles } = profile;
  writer.set(users.doc(id), {
    ...toStored(profile),
    ...userKeys(profile),
    updatedAt: serverTime(),
  });
  writer.set(names.doc(id), {
    ...toStored({ id, displayName, role, formerRoles }),
    team: teamOf(profile),
    updatedAt: serverTime(),
  });
}

export function writeAccount(writer: Writer, account: Omit<Account, 'sortName'>) {
  writer.set(accounts.doc(account.id), {
    ...toStored(account),
    sortName: sortNameOf(account.name),
    searchKeys: nameKeys(account.name),
    updatedAt: serverTime(),
  });
}
