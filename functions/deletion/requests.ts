import type { Transaction } from 'firebase-admin/firestore';

import { audit } from '@/functions/core/audit';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { existing } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { readUser } from '@/functions/people/records';
import { corrected } from '@/lib/deletion/arrival';
import type { deletionCalls } from '@/lib/deletion/contract';
import { deletionRequestSchema, type DeletionRequest } from '@/lib/deletion/deletion-request';
import { OWN_REQUEST } from '@/lib/deletion/describe';
import { isUnreadRefusal } from '@/lib/deletion/refusals';
import { stageOf, type Arrival } from '@/lib/deletion/stage';
import { AppError } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';

import { personalDataOf } from './personal-data';

type Calls = typeof deletionCalls;

export const requests = db.collection('deletionRequests');

export const readRequest = async (tx: Transaction, id: string) =>
  existing(deletionRequestSchema, await tx.get(requests.doc(id)));

export const auditDeletion = (
  tx: Transaction,
  caller: Pick<Profile, 'id'>,
  userId: string,
  summary: string
) => audit(tx, { actorId: caller.id, subject: 'deletion', targetId: userId, summary });

export const closedBy = (caller: Pick<Profile, 'id'>) => ({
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

/** Nobody decides their own case. */
function checkNotOwn({ userId }: DeletionRequest, caller: Profile) {
  if (userId === caller.id) throw new AppError('conflict', OWN_REQUEST);
}

/** A phone's clock that runs ahead must not put the deadline off. */
const notInFuture = ({ via, requestedAt }: Arrival): Arrival => ({
  via,
  requestedAt: Math.floor(Math.min(requestedAt, Date.now())),
});

const isSame = (a: Arrival, b: Arrival) => a.via === b.via && a.requestedAt === b.requestedAt;

export const openRequest = ({ userId, ...asked }: Arrival & { userId: string }, caller: Profile) =>
  db.runTransaction(async tx => {
    await readUser(tx, userId);
    const arrival = notInFuture(asked);
    const [found] = (await tx.get(personalDataOf(userId).requests.where('status', '==', 'pending')))
      .docs;
    if (found) {
      const pending = existing(deletionRequestSchema, found);
      return { id: pending.id, alreadyPending: isSame(pending, arrival) ? null : pending };
    }

    const { id } = requests.doc();
    tx.create(requests.doc(id), {
      ...toStored({ id, userId, ...arrival }),
      status: 'pending',
      updatedAt: serverTime(),
    });
    const { via } = arrival;
    const summary =
      via === 'app' ? 'Asked for deletion' : `Recorded a deletion request made by ${via}`;
    auditDeletion(tx, caller, userId, summary);
    return { id, alreadyPending: null };
  });

export const requestDeletion: Handler<Calls['requestDeletion']> = async (_, caller) => {
  const asked = { userId: caller.id, via: 'app' as const, requestedAt: Date.now() };
  return { id: (await openRequest(asked, caller)).id };
};

export const correctDeletion: Handler<Calls['correctDeletion']> = ({ id, ...asked }, caller) =>
  db.runTransaction(async tx => {
    const request = await readRequest(tx, id);
    checkNotOwn(request, caller);
    const next = corrected(request, notInFuture(asked));
    if (isSame(request, next)) return;
    checkWaiting(request);
    tx.update(requests.doc(id), { ...toStored({ id, ...next }), updatedAt: serverTime() });
    const moved = next.requestedAt > request.requestedAt ? 'later' : 'earlier';
    auditDeletion(tx, caller, request.userId, `Dated a deletion request ${moved}`);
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
    checkNotOwn(request, caller);
    if (request.reason === reason) return;
    checkWaiting(request);
    tx.update(requests.doc(id), { status: 'refused', reason, ...closedBy(caller) });
    auditDeletion(tx, caller, request.userId, 'Refused a deletion request');
  });

export const markRefusalRead: Handler<Calls['markRefusalRead']> = ({ id }, caller) =>
  db.runTransaction(async tx => {
    const request = await readRequest(tx, id);
    if (request.userId !== caller.id) throw new AppError('not_found');
    if (!isUnreadRefusal(request)) return;
    tx.update(requests.doc(id), { readAt: serverTime(), updatedAt: serverTime() });
  });
