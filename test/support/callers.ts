import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';

import { addClient, addUser } from '@/dev/lab/people';
import { PASSWORD } from '@/dev/logins';
import { db } from '@/functions/core/firestore';
import { toAuthTime } from '@/lib/people/revocation';
import { createCall } from '@/services/session/call-function';

import { newFirebase } from './app';

export const ACCOUNT = ['owner', 'colleague'];
export const CLIENTS = [...ACCOUNT, 'otherAccount'];
export const STAFF = ['agent', 'admin'];
export const EVERYONE = [...CLIENTS, ...STAFF];

async function signedIn(user) {
  const firebase = newFirebase();
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, PASSWORD);
  return { ...firebase, user };
}

/**
 * Every kind of caller, each with a token in hand. The owner and the colleague are Lakeview's.
 * The locked-out ones signed in first, so their tokens are still good. Northside is made inactive.
 */
export async function everyCaller(lab) {
  const [disabled, revoked, deleting, noProfile, demoted, unknownRole] = await Promise.all([
    addClient(lab.lakeview),
    addClient(lab.lakeview),
    addClient(lab.lakeview),
    addClient(lab.lakeview),
    addUser('admin'),
    addUser('courier'),
  ]);
  const users = {
    owner: lab.client,
    colleague: lab.colleague,
    otherAccount: lab.hospitalClient,
    agent: lab.agent,
    admin: lab.admin,
    inactiveAccount: lab.labClient,
    disabled,
    revoked,
    deleting,
    noProfile,
    demoted,
    unknownRole,
    noClaims: null,
    nobody: null,
  };
  const callers = {};
  for (const [name, user] of Object.entries(users)) callers[name] = await signedIn(user);
  const bare = await createUserWithEmailAndPassword(
    callers.noClaims.auth,
    'bare@lab.example',
    PASSWORD
  );
  callers.noClaims.user = { id: bare.user.uid, clientAccountId: null };

  await Promise.all([
    db.doc(`users/${disabled.id}`).update({ disabled: true }),
    db.doc(`users/${revoked.id}`).update({ minAuthTime: toAuthTime(Date.now()) + 1 }),
    db.doc(`users/${deleting.id}`).update({ lockedBy: 'deletion' }),
    db.doc(`users/${noProfile.id}`).delete(),
    db.doc(`users/${demoted.id}`).update({ role: 'agent' }),
    db.doc(`clientAccounts/${lab.northside.id}`).update({ active: false }),
  ]);
  return callers;
}

/** The names of the callers for whom a Firestore operation gets past the rules. */
export async function whoMay(callers, operation) {
  const allowed = [];
  for (const [name, caller] of Object.entries(callers)) {
    try {
      await operation(caller);
      allowed.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowed;
}

/** For each action of a function, the callers who get as far as having their input checked. */
export async function whoMayCall(callers, calls) {
  const unchecked = { safeParse: () => ({ success: true }) };
  const matrix = {};
  for (const [actionName, action] of Object.entries(calls)) {
    matrix[actionName] = [];
    // In turn, since the emulator starts a process for each call that overlaps another.
    for (const [name, { functions }] of Object.entries(callers)) {
      const call = createCall(functions)({ ...action, input: unchecked }, 'nonsense');
      const kind = await call.catch(error => error.kind);
      expect(['invalid', 'forbidden', 'locked', 'signed_out']).toContain(kind);
      if (kind === 'invalid') matrix[actionName].push(name);
    }
  }
  return matrix;
}
