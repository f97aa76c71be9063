import { AppError } from '@/lib/errors';
import { tokenMatches, userRecordSchema, type Claimed, type Profile } from '@/lib/people/profile';
import { isRevoked } from '@/lib/people/revocation';
import { isStaff, ROLES } from '@/lib/roles';
import { readStored } from '@/lib/stored';

import { actorOf, reaches } from './actor';
import { db } from './firestore';
import { accounts, users } from './records';

interface SignedIn {
  /** The token's `auth_time`. Without one, a sign-in counts as older than any revocation. */
  authTime?: number;
}

export type Claims = Claimed & SignedIn & { id: string };
export type Caller = Profile & SignedIn;

/** A token outlives a lock-out by up to an hour, so its claims are checked against the records. */
export async function checkCaller(claims: Claims): Promise<Caller> {
  const refs = [users.doc(claims.id)];
  if (typeof claims.clientAccountId === 'string') {
    refs.push(accounts.doc(claims.clientAccountId));
  }
  const [user, account] = await db.getAll(...refs);
  if (!user?.exists || !ROLES.includes(user.get('role'))) throw new AppError('locked');
  const profile = readStored(userRecordSchema, user);
  const accountOpen = isStaff(profile) || account?.get('active') === true;
  if (!accountOpen || !tokenMatches(profile, claims)) throw new AppError('locked');
  if (isRevoked(profile, claims.authTime)) throw new AppError('signed_out');
  return { ...profile, authTime: claims.authTime };
}

/** Staff work with every account, and a client with its own. */
export const canAccessAccount = (caller: Profile, clientAccountId: string | null): boolean =>
  reaches(actorOf(caller), clientAccountId);
