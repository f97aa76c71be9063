import { FieldValue } from 'firebase-admin/firestore';

import { logActs } from '@/functions/core/act-log';
import { db, serverTime, type Writer } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { checkAnAdminRemains, readUser } from '@/functions/people/records';
import type { deletionCalls } from '@/lib/deletion/contract';
import { DELETION_STEPS } from '@/lib/deletion/deletion-request';
import type { Profile } from '@/lib/people/profile';

import { countPersonalData } from './personal-data';
import { auditDeletion, checkWaiting, closedBy, readRequest, requests } from './requests';
import { STEPS } from './steps';

/** Well inside the 70 seconds that a phone waits for an answer. */
const TIME_FOR_ONE_CALL = 40_000;

/** From this commit on, the user is locked out and their phones erase themselves. */
export function markDeleted(writer: Writer, userId: string, { hasProfile = true } = {}) {
  if (hasProfile)
    writer.update(users.doc(userId), { lockedBy: 'deletion', updatedAt: serverTime() });
  writer.set(db.collection('formerUsers').doc(userId), {});
}

const lockOut = (id: string, caller: Profile) =>
  db.runTransaction(async tx => {
    const request = await readRequest(tx, id);
    const { userId } = request;
    if (request.startedAt !== null) return userId;
    checkWaiting(request);
    await checkAnAdminRemains(tx, await readUser(tx, userId), caller);
    const dataCounts = await countPersonalData({ userId }, caller);

    markDeleted(tx, userId);
    tx.update(requests.doc(id), { dataCounts, startedAt: serverTime(), updatedAt: serverTime() });
    auditDeletion(tx, caller, userId, 'Started a deletion');
    return userId;
  });

export const finishDeletion = (id: string, caller: Pick<Profile, 'id'>) =>
  db.runTransaction(async tx => {
    const { status, userId } = await readRequest(tx, id);
    if (status === 'done') return;
    tx.update(requests.doc(id), { status: 'done', ...closedBy(caller) });
    auditDeletion(tx, caller, userId, 'Finished a deletion');
  });

/**
 * Removes a user's data, and reports each portion. No run trusts what an earlier one did: each step
 * looks for what is still there, until a whole pass over every step has found nothing.
 */
export async function* clearData(userId: string) {
  for (let clean = false; !clean;) {
    clean = true;
    for (const step of DELETION_STEPS) {
      for (let found; (found = await STEPS[step](userId)) > 0;) {
        clean = false;
        yield { step, found };
      }
    }
  }
}

export const processDeletion: Handler<typeof deletionCalls.processDeletion> = async (
  { id },
  caller
) => {
  const deadline = Date.now() + TIME_FOR_ONE_CALL;
  const userId = await lockOut(id, caller);
  logActs([{ kind: 'deletion', id: userId }]);

  for await (const { step, found } of clearData(userId)) {
    const cleared = FieldValue.increment(found);
    await requests.doc(id).update({ step, cleared, updatedAt: serverTime() });
    if (Date.now() > deadline) return { done: false };
  }
  await finishDeletion(id, caller);
  return { done: true };
};
