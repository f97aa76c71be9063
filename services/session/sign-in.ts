import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import { AppError, toAppError } from '@/lib/errors';
import { tokenMatches, userRecordSchema, type Profile } from '@/lib/people/profile';
import type { Credentials } from '@/lib/session/credentials';
import { readStored } from '@/lib/stored';

import type { Ports } from './ports';

const WRONG = 'Wrong email or password.';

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

/** Signs in, and stays signed in only as a user whom the laboratory has issued and not locked out. */
export async function authenticate(
  { auth, db }: Ports['firebase'],
  { email, password }: Credentials,
  checkFormat: () => Promise<void>
): Promise<Profile> {
  try {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    // A profile of another format may not parse.
    const [record] = await Promise.all([
      getDocFromServer(doc(db, 'users', user.uid)),
      checkFormat(),
    ]);
    const profile = record.exists() ? readStored(userRecordSchema, record) : null;
    const { role, clientAccountId } = (await user.getIdTokenResult()).claims;
    if (!profile || !tokenMatches(profile, { role, clientAccountId, email: user.email }))
      throw new AppError('locked');
    return profile;
  } catch (error) {
    await signOut(auth);
    throw explain(error);
  }
}

/** Says nothing about whether the address has an account. */
export async function emailPasswordLink({ auth }: Ports['firebase'], email: string) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (codeOf(error) !== 'auth/user-not-found') throw explain(error);
  }
}
