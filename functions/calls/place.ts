import { canAccessAccount } from '@/functions/core/caller';
import { db, toStored } from '@/functions/core/firestore';
import { accounts } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { changeThread } from '@/functions/core/threads';
import { callSchema, type CallRecord } from '@/lib/calls/call';
import type { voiceCalls } from '@/lib/calls/contract';
import { applyMove, expire, newCall, OPEN_STATES } from '@/lib/calls/moves';
import { moveHandler } from '@/lib/chat/handler';
import { AppError } from '@/lib/errors';
import type { User } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';
import { readStored } from '@/lib/stored';

import { iceServersFor } from './ice-servers';
import { callRef, changeCall } from './records';

/** Closes everyone's abandoned calls, and any of this user's that still rings. */
async function closeStaleCalls(user: User) {
  const clear = (call: CallRecord, now: number) =>
    call.startedBy === user.id && !call.answeredBy
      ? applyMove(call, 'hangUp', user, now)
      : expire(call, now);
  const open = await db.collection('calls').where('state', 'in', OPEN_STATES).get();
  const stale = open.docs
    .map(record => readStored(callSchema, record))
    .filter(call => clear(call, Date.now()) !== call);
  await Promise.all(stale.map(call => changeCall(call.id, clear)));
}

export const place: Handler<typeof voiceCalls.place> = async (input, caller) => {
  const { callId, clientAccountId } = input;
  if (!canAccessAccount(caller, clientAccountId)) throw new AppError('not_found');
  const [account, earlier] = await db.getAll(accounts.doc(clientAccountId), callRef(callId));
  if (!account?.exists) throw new AppError('not_found');
  if (!account.get('active')) {
    throw new AppError('conflict', 'This account is disabled, so nobody there can answer.');
  }
  if (earlier?.exists) throw new AppError('conflict', 'This call has already been placed.');

  await closeStaleCalls(caller);
  const now = Date.now();
  await Promise.all([
    callRef(callId).create(toStored(newCall(callId, clientAccountId, caller, now))),
    isStaff(caller) && changeThread(clientAccountId, it => moveHandler(it, 'call', caller.id, now)),
  ]);
  return { iceServers: iceServersFor(callId), offer: null };
};
