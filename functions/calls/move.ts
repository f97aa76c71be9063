import { canAccessAccount } from '@/functions/core/caller';
import { existing } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { callSchema, handshakeSchema, type CallRecord, type Handshake } from '@/lib/calls/call';
import type { voiceCalls } from '@/lib/calls/contract';
import { applyMove, expire, ringsFor, type Move } from '@/lib/calls/moves';
import { AppError } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';

import { iceServersFor } from './ice-servers';
import { callRef, changeCall, rungFor, signalRef } from './records';

const answeredElsewhere = () =>
  new AppError('conflict', 'This call was answered on another phone.');

const tooLate = ({ state }: CallRecord) =>
  state === 'active'
    ? answeredElsewhere()
    : new AppError('conflict', 'This call is no longer ringing.');

function ownCall(call: CallRecord, user: Profile) {
  if (!canAccessAccount(user, call.clientAccountId)) throw new AppError('not_found');
  return call;
}

export const makeMove = (callId: string, move: Move, user: Profile) =>
  changeCall(callId, (call, now) => applyMove(ownCall(call, user), move, user, now));

const offerOf = async (callId: string) =>
  handshakeSchema.safeParse((await signalRef(callId, 'offer').get()).data()).data ?? null;

export const ring: Handler<typeof voiceCalls.ring> = async ({ callId }, user) => {
  const [record, offer] = await Promise.all([callRef(callId).get(), offerOf(callId)]);
  const stored = ownCall(existing(callSchema, record), user);
  // Every phone asks at once, so the call itself is written only if it has been abandoned.
  const abandoned = expire(stored, Date.now()) !== stored;
  const call = abandoned ? (await changeCall(callId, expire)).call : stored;
  if (!ringsFor(call, user)) throw tooLate(call);
  await rungFor(callId).doc(user.id).set({});
  // Without the caller's addresses, a phone that loses the call cannot disturb the one that wins it.
  return { iceServers: iceServersFor(callId), offer: offer && { ...offer, candidates: [] } };
};

const isTakenBy = (call: CallRecord, user: Profile) =>
  call.state === 'active' && call.answeredBy === user.id;

/** The stored answer tells a repeated request from one by the same user's other phone. */
const takeCall = (callId: string, answer: Handshake, user: Profile) =>
  changeCall(callId, async (call, now, tx) => {
    const moved = applyMove(ownCall(call, user), 'accept', user, now);
    if (!isTakenBy(moved, user)) return moved;
    const first = await tx.get(signalRef(callId, 'answer'));
    if (!first.exists) tx.create(first.ref, answer);
    else if (first.get('sdp') !== answer.sdp) throw answeredElsewhere();
    return moved;
  });

export const accept: Handler<typeof voiceCalls.accept> = async ({ callId, answer }, user) => {
  const [{ call }, offer] = await Promise.all([takeCall(callId, answer, user), offerOf(callId)]);
  if (!isTakenBy(call, user)) throw tooLate(call);
  return offer;
};

export const sendEvent: Handler<typeof voiceCalls.sendEvent> = async ({ callId, event }, user) => {
  await makeMove(callId, event, user);
};
