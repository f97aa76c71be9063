import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { PROJECT_ID } from '@/dev/addresses';
import { PASSWORD } from '@/dev/logins';
import { app, db } from '@/functions/core/firestore';
import { newProfile, writeAccount, writeProfile } from '@/functions/people/write';
import type { Account } from '@/lib/people/account';
import { sortNameOf } from '@/lib/people/name-keys';
import type { Profile } from '@/lib/people/profile';
import type { Role } from '@/lib/roles';

export async function addAccount(fields: Partial<Account> = {}): Promise<Account> {
  const account: Omit<Account, 'sortName'> = {
    id: randomUUID(),
    name: 'Lakeview Collection Centre',
    type: 'collection_centre',
    maxDiscountPct: 15,
    phone: null,
    active: true,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  };
  const batch = db.batch();
  writeAccount(batch, account);
  await batch.commit();
  return { ...account, sortName: sortNameOf(account.name) };
}

/** A user who can sign in with the test password. */
export async function addUser(role: Role, fields: Partial<Profile> = {}): Promise<Profile> {
  const id = randomUUID();
  const email = `${role}-${id.slice(0, 8)}@lab.example`;
  const profile = newProfile({
    id,
    role,
    clientAccountId: null,
    displayName: 'Asha Menon',
    email,
    ...fields,
  });
  const auth = getAuth(app);
  await auth.createUser({ uid: profile.id, email: profile.email, password: PASSWORD });
  await auth.setCustomUserClaims(profile.id, { role, clientAccountId: profile.clientAccountId });
  const batch = db.batch();
  writeProfile(batch, profile);
  await batch.commit();
  return profile;
}

export const addClient = (account: Account, fields: Partial<Profile> = {}) =>
  addUser('client', { clientAccountId: account.id, ...fields });

/** Opens the link in the newest password email to an address, which the Auth emulator keeps. */
export async function setPasswordFromEmail(email: string, password = PASSWORD) {
  const inbox = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes }: { oobCodes: { email: string; oobLink: string }[] } = await (
    await fetch(inbox)
  ).json();
  const link = oobCodes.findLast(sent => sent.email === email)?.oobLink;
  if (!link || !(await fetch(`${link}&newPassword=${password}`)).ok) {
    throw new Error(`${email} has no working password link.`);
  }
}
