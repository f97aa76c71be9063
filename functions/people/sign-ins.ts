import { randomBytes } from 'node:crypto';

import { getAuth, type UserIdentifier } from 'firebase-admin/auth';

import { app } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { userRecordSchema, type Profile } from '@/lib/people/profile';
import { readStored } from '@/lib/stored';

const auth = getAuth(app);

export const emailTaken = () =>
  new AppError('conflict', 'Another user already has this email address.', 'email');

export const findSignIn = async (by: UserIdentifier) => (await auth.getUsers([by])).users[0];

/** Nobody ever learns it. Its ending satisfies any password policy that a project can set. */
const unknownPassword = () => `${randomBytes(18).toString('base64')}aA1!`;

/** Anyone can make a bare sign-in through Firebase's API, so one is removed and never adopted. */
async function freeEmail({ id, email }: Profile) {
  const holder = await findSignIn({ email });
  if (!holder || holder.uid === id) return;
  if ((await users.doc(holder.uid).get()).exists) throw emailTaken();
  await auth.deleteUser(holder.uid);
}

async function writeSignIn(profile: Profile) {
  const { id: uid, email, disabled, role, clientAccountId } = profile;
  const known = await findSignIn({ uid });
  if (known?.email === email) {
    await auth.updateUser(uid, { disabled });
  } else {
    await freeEmail(profile);
    // Whoever had the old address may have set the password, so it does not carry over.
    const fresh = { email, disabled, password: unknownPassword() };
    await (known ? auth.updateUser(uid, fresh) : auth.createUser({ uid, ...fresh }));
  }
  await auth.setCustomUserClaims(uid, { role, clientAccountId });
}

export const removeSignIn = (uid: string) =>
  auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

/**
 * Makes Firebase Auth agree with a profile, which is the one truth about a user. Auth cannot join
 * a transaction, so this goes round again if the profile changed meanwhile.
 */
export async function syncSignIn(userId: string): Promise<void> {
  const record = await users.doc(userId).get();
  const profile = record.exists ? readStored(userRecordSchema, record) : null;
  if (!profile || profile.lockedBy === 'deletion') return removeSignIn(userId);
  await writeSignIn(profile);
  if (!record.isEqual(await record.ref.get())) await syncSignIn(userId);
}
