import { serverTime, toStored, type Writer } from '@/functions/core/firestore';
import { accounts, names, users } from '@/functions/core/records';
import { nameKeys } from '@/lib/name-search';
import type { Account } from '@/lib/people/account';
import { teamOf, type Profile } from '@/lib/people/profile';

export const newProfile = (
  fields: Pick<Profile, 'id' | 'role' | 'clientAccountId' | 'displayName' | 'email'>
): Profile => ({
  pushToken: null,
  notifyPrefs: { received: true, reportReady: true, rejected: true, onHold: true },
  disabled: false,
  lockedBy: null,
  updatedAt: Date.now(),
  ...fields,
});

/** Writes a profile together with the copy of its name that others may read. */
export function writeProfile(writer: Writer, profile: Profile) {
  const { id, displayName } = profile;
  writer.set(users.doc(id), { ...toStored(profile), updatedAt: serverTime() });
  writer.set(names.doc(id), {
    displayName,
    team: teamOf(profile),
    updatedAt: serverTime(),
  });
}

export function writeAccount(writer: Writer, account: Account) {
  writer.set(accounts.doc(account.id), {
    ...toStored(account),
    searchKeys: nameKeys(account.name),
    updatedAt: serverTime(),
  });
}
