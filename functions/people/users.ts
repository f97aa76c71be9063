import { hash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { freeThreadsOf } from '@/functions/core/threads';
import { AppError } from '@/lib/errors';
import type { peopleCalls } from '@/lib/people/contract';
import { isLockedOut, ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { withSignInsEnded } from '@/lib/people/revocation';
import { canManage, type Role } from '@/lib/roles';

import { checkEmailFree, createUser } from './create-user';
import { checkAnAdminRemains, readUser } from './records';
import { syncSignIn } from './sign-ins';
import { newProfile, writeProfile } from './write';

type Calls = typeof peopleCalls;

function checkManages(caller: Profile, role: Role) {
  if (canManage(caller, { role })) return;
  throw new AppError('forbidden', 'Only an admin manages staff.');
}

/** Runs a change, which returns its acts for the audit log, and brings the sign-in into step. */
async function changeUser(
  userId: string,
  caller: Profile,
  change: (tx: Transaction, user: Profile) => Promise<string[]>
) {
  const before = await db.runTransaction(async tx => {
    const user = await readUser(tx, userId);
    checkManages(caller, user.role);
    if (user.lockedBy === 'deletion') throw new AppError('conflict', 'This user is being deleted.');
    for (const summary of await change(tx, user)) {
      audit(tx, { actorId: caller.id, subject: 'user', targetId: userId, summary });
    }
    return user;
  });
  await syncSignIn(userId);
  return before;
}

export const issueUser: Handler<Calls['issueUser']> = async ({ requestId, ...fields }, caller) => {
  checkManages(caller, fields.role);
  // A retry gets the same id, and yet no caller can choose one.
  const userId = hash('sha256', `${caller.id}/${requestId}`).slice(0, 32);
  const profile = newProfile({ id: userId, ...fields });
  await createUser({ ...profile, needsPasswordEmail: true }, caller.id);
  return { userId };
};

export const editUser: Handler<Calls['editUser']> = async ({ userId, ...edits }, caller) => {
  await changeUser(userId, caller, async (tx, user) => {
    let edited = { ...user, ...edits };
    const acts: string[] = [];
    if (edited.displayName !== user.displayName) acts.push('Changed a user’s name');
    if (edited.email !== user.email) {
      await checkAnAdminRemains(tx, user, caller);
      await checkEmailFree(tx, edited.email);
      edited = { ...withSignInsEnded(edited, Date.now()), needsPasswordEmail: true };
      acts.push('Changed a user’s email');
    }
    if (edited.role !== user.role) {
      if ([edited.role, user.role].includes('client')) {
        throw new AppError('forbidden', 'A client user cannot become staff, nor staff a client.');
      }
      await checkAnAdminRemains(tx, user, caller);
      edited.formerRoles = [...user.formerRoles, { role: user.role, untilAt: Date.now() }];
      acts.push(`Changed a role to ${ROLE_LABELS[edited.role].toLowerCase()}`);
    }
    writeProfile(tx, edited);
    return acts;
  });
};

export const setUserDisabled: Handler<Calls['setUserDisabled']> = async (
  { userId, disabled },
  caller
) => {
  await changeUser(userId, caller, async (tx, user) => {
    if (user.disabled === disabled) return [];
    if (disabled) await checkAnAdminRemains(tx, user, caller);
    // Enabling ends them too, so that no sign-in that slipped in meanwhile comes to life.
    writeProfile(tx, { ...withSignInsEnded(user, Date.now()), disabled });
    return [disabled ? 'Disabled a user' : 'Enabled a user'];
  });
  if (disabled) await freeThreadsOf(userId);
};

export const signOutUser: Handler<Calls['signOutUser']> = async ({ userId }, caller) => {
  await changeUser(userId, caller, async (tx, user) => {
    writeProfile(tx, withSignInsEnded(user, Date.now()));
    return ['Signed out a user’s phones'];
  });
};

export const preparePasswordEmail: Handler<Calls['preparePasswordEmail']> = async (
  { userId },
  caller
) => {
  const { email } = await changeUser(userId, caller, async (_tx, user) => {
    if (isLockedOut(user))
      throw new AppError('conflict', 'Enable this user and their account first.');
    return ['Asked for a password email'];
  });
  return { email };
};

export const notePasswordEmail: Handler<Calls['notePasswordEmail']> = ({ userId, email }, caller) =>
  db.runTransaction(async tx => {
    const user = await readUser(tx, userId);
    checkManages(caller, user.role);
    if (user.needsPasswordEmail && user.email === email) {
      writeProfile(tx, { ...user, needsPasswordEmail: false });
    }
  });
