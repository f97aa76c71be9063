import type { Transaction } from 'firebase-admin/firestore';

import { audit } from '@/functions/core/audit';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { existing } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { readUser } from '@/functions/people/records';
import type { deletionCalls } from '@/lib/deletion/contract';
import { deletionRequestSchema, type DeletionRequest } from '@/lib/deletion/deletion-request';
import { stageOf } from '@/lib/deletion/stage';
import { AppError } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';

import { personalDataOf } from './personal-data';

type Calls = typeof deletionCalls;

export const requests = db.collection('deletionRequests');

export const readRequest = async (tx: Transaction, id: string) =>
  existing(deletionRequestSchema, await tx.get(requests.doc(id)));

export const auditDeletion = (tx: Transaction, caller: Profile, userId: string, summary: string) =>
  audit(tx, { actorId: caller.id, subject: 'deletion', targetId: userId, summary });

export const closedBy = (caller: Profile) => ({
  closedBy: caller.id,
  closedAt: serverTime(),
  updatedAt: serverTime(),
});

const TOO_LATE = {
  started: 'Deletion has started, and can only be finished.',
  done: 'This deletion is already done.',
  refused: 'This request has been refused.',
  withdrawn: 'This request has been withdrawn.',
};

export function checkWaiting(request: DeletionRequest) {
  const stage = stageOf(request);
  if (stage !== 'waiting') throw new AppError('conflict', TOO_LATE[stage]);
}

export const openRequest = (
  { userId, via, requestedAt }: Pick<DeletionRequest, 'userId' | 'via' | 'requestedAt'>,
  caller: Profile
) =>
  db.runTransaction(async tx => {
    await readUser(tx, userId);
    const [pending] = (
      await tx.get(personalDataOf(userId).requests.where('status', '==', 'pending'))
    ).docs;
    const ref = pending?.ref ?? requests.doc();
    const { id } = ref;
    // A phone's clock that runs ahead must not put the deadline off, and nor must asking again.
    const asked = { id, userId, via, requestedAt: Math.min(requestedAt, Date.now()) };
    if (pending && pending.get('requestedAt').toMillis() <= asked.requestedAt) return { id };

    tx.set(
      ref,
      { ...toStored(asked), status: 'pending', updatedAt: serverTime() },
      { merge: true }
    );
    const summary =
      via === 'app' ? 'Asked for deletion' : `Recorded a deletion request made by ${via}`;
    auditDeletion(tx, caller, userId, summary);
    return { id };
  });

export const withdrawDeletion: Handler<Calls['withdrawDeletion']> = ({ id }, caller) =>
  db.runTransaction(async tx => {
    const request = await readRequest(tx, id);
    if (request.userId !== caller.id) throw new AppError('not_found');
    if (stageOf(request) === 'withdrawn') return;
    checkWaiting(request);
    tx.update(requests.doc(id), { status: 'refused', withdrawn: true, ...closedBy(caller) });
    auditDeletion(tx, caller, request.userId, 'Withdrew a deletion request');
  });

export const refuseDeletion: Handler<Calls['refuseDeletion']> = ({ id, reason }, caller) =>
  db.runTransaction(async tx => {
    const request = await readRequest(tx, id);
    if (request.reason === reason) return;
    checkWaiting(request);
    tx.update(requests.doc(id), { status: 'refused', reason, ...closedBy(caller) });
    auditDeletion(tx, caller, request.userId, 'Refused a deletion request');
  });
