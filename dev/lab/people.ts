import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { PASSWORD } from '@/dev/logins';
import { app, db } from '@/functions/core/firestore';
import { newProfile, writeAccount, writeProfile } from '@/functions/core/people';
import type { Account } from '@/lib/schemas/account';
import type { Profile, Role } from '@/lib/schemas/profile';

export async function addAccount(fields: Partial<Account> = {}): Promise<Account> {
  const account: Account = {
    id: randomUUID(),
    name: 'Lakeview Collection Centre',
    type: 'collection_centre',
    maxDiscountPct: 15,
    active: true,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  };
  const batch = db.batch();
  writeAccount(batch, account);
  await batch.commit();
  return account;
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
