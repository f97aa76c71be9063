import {
  doc,
  getDocFromServer,
  runTransaction,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import { AppError } from '@/lib/errors';
import { isLockedOut, sameAccess, type Profile } from '@/lib/people/profile';
import { isRevoked } from '@/lib/people/revocation';
import { createSignal } from '@/lib/signal';

import { isRefusal } from './format';
import type { Session } from './session';
import { claimsOf, profileIn } from './sign-in';

/** Why the server no longer accepts a session. */
export type LockOut = 'deleted' | 'locked' | 'changed' | 'revoked';

function lockOutIn(latest: Profile, known: Profile): LockOut | null {
  if (latest.lockedBy === 'deletion') return 'deleted';
  if (isLockedOut(latest)) return 'locked';
  return sameAccess(known, latest) && latest.email === known.email ? null : 'changed';
}

/** A transaction's read is a request of its own. Any other is answered from the profile's listener. */
const fetchProfile = ({ db, user }: Session) =>
  new Promise<DocumentSnapshot>((resolve, reject) => {
    const own = doc(db, 'users', user.id);
    runTransaction(db, tx => tx.get(own).then(resolve), { maxAttempts: 1 }).catch(reject);
  }).then(profileIn);

export const wasDeleted = async (db: Firestore, userId: string) =>
  (await getDocFromServer(doc(db, 'formerUsers', userId))).exists();

/** Whether the server still accepts this session, judged by the user's profile. */
export const standingOf = (session: Session) =>
  session.own('standing', () => {
    const lockOut = createSignal<LockOut | null>(null);
    const note = (found: LockOut | null) => lockOut.set(lockOut.get() ?? found);

    async function judge(latest: Profile | null) {
      // A backup can be older than its user, who must not lose their unsent items for that.
      if (!latest)
        return note((await wasDeleted(session.db, session.user.id)) ? 'deleted' : 'changed');
      note(lockOutIn(latest, session.profile.get()));
      const { currentUser } = session.ports.firebase.auth;
      if (!latest.minAuthTime || !currentUser) return;
      if (isRevoked(latest, (await claimsOf(currentUser)).authTime)) note('revoked');
    }

    return {
      lockOut,
      judge,
      /** For after a refusal, which can come long before the listener brings its reason. */
      recheck: () => fetchProfile(session).then(judge),
    };
  });

/** Rethrows a failure. A refusal that came of a lock-out becomes one that the outbox waits out. */
export const explainLockOut =
  (session: Session) =>
  async (error: unknown): Promise<never> => {
    if (!isRefusal(error)) throw error;
    const { recheck, lockOut } = standingOf(session);
    await recheck();
    throw lockOut.get() ? new AppError('signed_out') : error;
  };
