import { canAccessAccount } from '@/functions/core/caller';
import type { Handler } from '@/functions/core/serve';
import { handshakeSchema, type CallRecord, type Handshake } from '@/lib/calls/call';
import type { voiceCalls } from '@/lib/calls/contract';
import { applyMove, ringsFor, type Move } from '@/lib/calls/moves';
import { AppError } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';

import { iceServersFor } from './ice-servers';
import { changeCall, signalRef } from './records';

const answeredElsewhere = () =>
  new AppError('conflict', 'This call was answered on another phone.');

const tooLate = ({ state }: CallRecord) =>
  state === 'active'
    ? answeredElsewhere()
    : new AppError('conflict', 'This call is no longer ringing.');

function moveOwnCall(call: CallRecord, move: Move, user: Profile, now: number) {
  if (!canAccessAccount(user, call.clientAccountId)) throw new AppError('not_found');
  return applyMove(call, move, user, now);
}

export const makeMove = (callId: string, move: Move, user: Profile) =>
  changeCall(callId, (call, now) => moveOwnCall(call, move, user, now));

const offerOf = async (callId: string) =>
  handshakeSchema.safeParse((await signalRef(callId, 'offer').get()).data()).data ?? null;

export const ring: Handler<typeof voiceCalls.ring> = async ({ callId }, user) => {
  const [{ call }, offer] = await Promise.all([makeMove(callId, 'rung', user), offerOf(callId)]);
  if (!ringsFor(call, user)) throw tooLate(call);
  // Without the caller's addresses, a phone that loses the call cannot disturb the one that wins it.
  return { iceServers: iceServersFor(callId), offer: offer && { ...offer, candidates: [] } };
};

const isTakenBy = (call: CallRecord, user: Profile) =>
  call.state === 'active' && call.answeredBy === user.id;

/** The stored answer tells a repeated request from one by the same user's other phone. */
const takeCall = (callId: string, answer: Handshake, user: Profile) =>
  changeCall(callId, async (call, now, tx) => {
    const moved = moveOwnCall(call, 'accept', user, now);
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
