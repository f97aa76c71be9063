import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { AppError } from '@/lib/errors';
import { tokenMatches, userRecordSchema, type Claimed, type Profile } from '@/lib/people/profile';
import { isRevoked } from '@/lib/people/revocation';
import { isStaff, ROLES } from '@/lib/roles';
import { readStored } from '@/lib/stored';

import { actorOf, reaches } from './actor';
import { db } from './firestore';
import { checkAppFormat, checkStoredFormat, formatRef } from './format';
import { accounts, users } from './records';

interface SignedIn {
  /** The token's `auth_time`. Without one, a sign-in counts as older than any revocation. */
  authTime?: number;
}

export type Claims = Claimed & SignedIn & { id: string };
export type Caller = Profile & SignedIn;

const recordsOf = ({ id, clientAccountId }: Claims) => [
  users.doc(id),
  ...(typeof clientAccountId === 'string' ? [accounts.doc(clientAccountId)] : []),
];

function callerIn([user, account]: DocumentSnapshot[], claims: Claims): Caller {
  if (!user?.exists || !ROLES.includes(user.get('role'))) throw new AppError('locked');
  const profile = readStored(userRecordSchema, user);
  const accountOpen = isStaff(profile) || account?.get('active') === true;
  if (!accountOpen || !tokenMatches(profile, claims)) throw new AppError('locked');
  if (isRevoked(profile, claims.authTime)) throw new AppError('signed_out');
  return { ...profile, authTime: claims.authTime };
}

/** A token outlives a lock-out by up to an hour, so its claims are checked against the records. */
export const checkCaller = async (claims: Claims) =>
  callerIn(await db.getAll(...recordsOf(claims)), claims);

/**
 * The same, if the app, this code and the stored data are all of one format. That refusal comes
 * first, since a profile of another format may not parse.
 */
export async function checkCallerAndFormat(claims: Claims, appFormat: unknown) {
  checkAppFormat(appFormat);
  const [format, ...records] = await db.getAll(formatRef, ...recordsOf(claims));
  checkStoredFormat(format);
  return callerIn(records, claims);
}

/** Staff work with every account, and a client with its own. */
export const canAccessAccount = (caller: Profile, clientAccountId: string | null): boolean =>
  reaches(actorOf(caller), clientAccountId);
