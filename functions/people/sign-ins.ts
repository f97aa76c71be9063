import { randomBytes } from 'node:crypto';

import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

import { app } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { userRecordSchema, type Profile } from '@/lib/people/profile';
import { toAuthTime } from '@/lib/people/revocation';
import { readStored } from '@/lib/stored';

const auth = getAuth(app);

export const emailTaken = () =>
  new AppError('conflict', 'Another user already has this email address.', 'email');

export const findSignIn = async (by: UserIdentifier) => (await auth.getUsers([by])).users[0];

export async function allSignIns(pageToken?: string): Promise<UserRecord[]> {
  const page = await auth.listUsers(1000, pageToken);
  return [...page.users, ...(page.pageToken ? await allSignIns(page.pageToken) : [])];
}

/** The second in which Auth last revoked a user's tokens, as it does for a new password, or 0. */
export function revokedIn(signIn?: UserRecord): number {
  if (!signIn?.tokensValidAfterTime) return 0;
  const validFrom = Date.parse(signIn.tokensValidAfterTime);
  return validFrom > Date.parse(signIn.metadata.creationTime) ? toAuthTime(validFrom) : 0;
}

export const lastRevocation = async (uid: string) => revokedIn(await findSignIn({ uid }));

function unlessGone(error: { code?: string }) {
  if (error.code !== 'auth/user-not-found') throw error;
}

export const revokeTokens = (uid: string) => auth.revokeRefreshTokens(uid).catch(unlessGone);

/** Revokes the tokens of the sign-ins that a profile has ended, unless Auth has done so since. */
export async function revokeEndedTokens({ id, minAuthTime }: Profile) {
  const endedIn = minAuthTime - 1;
  if (endedIn > 0 && (await lastRevocation(id)) < endedIn) await revokeTokens(id);
}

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
  await revokeEndedTokens(profile);
}

export const removeSignIn = (uid: string) => auth.deleteUser(uid).catch(unlessGone);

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
