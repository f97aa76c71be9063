import { audit } from '@/functions/core/audit';
import type { Caller } from '@/functions/core/caller';
import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { AppError } from '@/lib/errors';
import type { peopleCalls } from '@/lib/people/contract';
import { isLockedOut, type Profile } from '@/lib/people/profile';
import { toAuthTime } from '@/lib/people/revocation';
import { MINUTE } from '@/lib/time';

import { readUser } from './records';
import { lastRevocation, revokeTokens } from './sign-ins';
import { writeProfile } from './write';

type Calls = typeof peopleCalls;

const RECENT_SIGN_IN = 5 * MINUTE;

/** Runs a change, which returns null if there is nothing to do. With a summary, it is logged. */
const changeSelf = (
  { id }: Caller,
  change: (user: Profile) => Partial<Profile> | null,
  summary?: string
) =>
  db.runTransaction(async tx => {
    const user = await readUser(tx, id);
    if (isLockedOut(user)) throw new AppError('locked');
    const fields = change(user);
    if (!fields) return;
    writeProfile(tx, { ...user, ...fields });
    if (summary) audit(tx, { actorId: id, subject: 'user', targetId: id, summary });
  });

export const renameSelf: Handler<Calls['renameSelf']> = ({ displayName }, caller) =>
  changeSelf(
    caller,
    user => (user.displayName === displayName ? null : { displayName }),
    'Changed their own name'
  );

/** Firebase tells no function of a new password, but it dates the tokens that the change revoked. */
export const reportSignIn: Handler<Calls['reportSignIn']> = async (_, caller) => {
  const revoked = await lastRevocation(caller.id);
  if (revoked <= caller.minAuthTime && !caller.needsPasswordEmail) return;
  await changeSelf(caller, user => ({
    minAuthTime: Math.max(user.minAuthTime, revoked),
    needsPasswordEmail: false,
  }));
};

export const signOutOtherPhones: Handler<Calls['signOutOtherPhones']> = async (_, caller) => {
  const { authTime = 0 } = caller;
  if (authTime < toAuthTime(Date.now() - RECENT_SIGN_IN)) {
    throw new AppError('invalid', 'Enter your password again.', 'password');
  }
  await changeSelf(
    caller,
    user => (user.minAuthTime < authTime ? { minAuthTime: authTime } : null),
    'Signed out their other phones'
  );
  await revokeTokens(caller.id);
};
