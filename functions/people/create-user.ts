import type { Transaction } from 'firebase-admin/firestore';

import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import { names, users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';

import { readAccount } from './records';
import { emailTaken, syncSignIn } from './sign-ins';
import { writeProfile } from './write';

export async function checkEmailFree(tx: Transaction, email: string) {
  if (!(await tx.get(users.where('email', '==', email).limit(1))).empty) throw emailTaken();
}

const auditId = (userId: string) => `issued-${userId}`;

/** Takes a new user back, unless a retry has touched them since and so is answering for them. */
const undo = (userId: string) =>
  db.runTransaction(async tx => {
    const { ref, createTime, updateTime } = await tx.get(names.doc(userId));
    if (!createTime || !updateTime?.isEqual(createTime)) return false;
    tx.delete(ref)
      .delete(users.doc(userId))
      .delete(db.collection('auditLog').doc(auditId(userId)));
    return true;
  });

/** Makes a whole user or none. The profile comes first, since it reserves the email address. */
export async function createUser(profile: Profile, actorId: string) {
  const { id, email, role, clientAccountId } = profile;
  const isNew = await db.runTransaction(async tx => {
    if ((await tx.get(names.doc(id))).exists) {
      tx.update(names.doc(id), { updatedAt: serverTime() });
      return false;
    }
    await checkEmailFree(tx, email);
    if (clientAccountId && !(await readAccount(tx, clientAccountId)).active) {
      throw new AppError('conflict', 'Enable this account before you add a user to it.');
    }
    writeProfile(tx, profile);
    const summary = `Issued a ${ROLE_LABELS[role].toLowerCase()}`;
    audit(tx, { actorId, subject: 'user', targetId: id, summary }, auditId(id));
    return true;
  });

  try {
    await syncSignIn(id);
  } catch (error) {
    const undone = isNew && (await undo(id));
    // This removes an undone user's sign-in, or finds the one that an overlapping call has made.
    await syncSignIn(id);
    if (undone) throw error;
  }
}
