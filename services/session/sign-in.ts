import { delay } from 'es-toolkit/promise/delay';
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { doc, getDocFromServer, type DocumentSnapshot } from 'firebase/firestore';

import { AppError, toAppError } from '@/lib/errors';
import { tokenMatches, userRecordSchema, type Profile } from '@/lib/people/profile';
import { isRevoked } from '@/lib/people/revocation';
import type { Credentials } from '@/lib/session/credentials';
import { readStored } from '@/lib/stored';

import type { Ports } from './ports';

const WRONG = 'Wrong email or password.';
const SIGN_IN_TRIES = 3;

const AUTH_WORDING: Record<string, string> = {
  'auth/invalid-credential': WRONG,
  'auth/invalid-email': WRONG,
  'auth/user-not-found': WRONG,
  'auth/wrong-password': WRONG,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
};

const codeOf = (error: unknown) => (error as { code?: string }).code ?? '';

function explain(error: unknown): AppError {
  const wording = AUTH_WORDING[codeOf(error)];
  return wording ? new AppError('invalid', wording) : toAppError(error);
}

export const profileIn = (record: DocumentSnapshot) =>
  record.exists() ? readStored(userRecordSchema, record) : null;

export async function claimsOf(user: User) {
  const { role, clientAccountId, auth_time: authTime } = (await user.getIdTokenResult()).claims;
  return { role, clientAccountId, email: user.email, authTime: Number(authTime) };
}

/** Sign-ins are dated in whole seconds. One that follows this is dated later than all before it. */
export const nextAuthTime = () => delay(1000);

/** The end of the second in which the user signed in, by the server's clock. */
export const endOfSignIn = ({ auth }: Ports['firebase']) =>
  Date.parse(auth.currentUser?.metadata.lastSignInTime ?? '') + 1000 || 0;

/** Signs in, and stays signed in only as a user whom the laboratory has issued and not locked out. */
export async function authenticate(
  { auth, db }: Ports['firebase'],
  { email, password }: Credentials,
  checkFormat: () => Promise<void>
): Promise<Profile> {
  try {
    for (let tries = 0; tries < SIGN_IN_TRIES; tries++) {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      // A profile of another format may not parse.
      const [record] = await Promise.all([
        getDocFromServer(doc(db, 'users', user.uid)),
        checkFormat(),
      ]);
      const [profile, claims] = [profileIn(record), await claimsOf(user)];
      if (!profile || !tokenMatches(profile, claims)) throw new AppError('locked');
      if (!isRevoked(profile, claims.authTime)) return profile;
      // It came in the very second in which the user's sign-ins were ended.
      await nextAuthTime();
    }
    throw new AppError('unexpected');
  } catch (error) {
    await signOut(auth);
    throw explain(error);
  }
}

/** Gives whoever is signed in a new sign-in, without ending their session. */
export async function reauthenticate(
  { auth }: Ports['firebase'],
  { email, password }: Credentials
) {
  if (!auth.currentUser) throw new AppError('signed_out');
  const credential = EmailAuthProvider.credential(email, password);
  await reauthenticateWithCredential(auth.currentUser, credential).catch(thrown => {
    const error = explain(thrown);
    throw error.message === WRONG ? new AppError('invalid', 'Wrong password.', 'password') : error;
  });
}

/** Says nothing about whether the address has an account. */
export async function emailPasswordLink({ auth }: Ports['firebase'], email: string) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (codeOf(error) !== 'auth/user-not-found') throw explain(error);
  }
}
