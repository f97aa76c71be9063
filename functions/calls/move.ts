import { worksWith } from '@/functions/core/caller';
import type { EagerHandler, Handler } from '@/functions/core/serve';
import { applyMove, ringsFor, type Move } from '@/lib/calls/moves';
import type { voiceCalls } from '@/lib/contract/calls';
import { AppError } from '@/lib/errors';
import { handshakeSchema, type CallRecord, type Handshake } from '@/lib/schemas/call';
import type { Profile } from '@/lib/schemas/profile';

import { iceServersFor } from './ice-servers';
import { changeCall, signalRef } from './records';

const tooLate = ({ state }: CallRecord) =>
  new AppError(
    'conflict',
    state === 'active'
      ? 'This call was answered on another phone.'
      : 'This call is no longer ringing.'
  );

export const makeMove = (
  callId: string,
  move: Move,
  caller: Profile | Promise<Profile>,
  answer?: Handshake
) =>
  changeCall(callId, async (call, now, writer) => {
    const user = await caller;
    if (!worksWith(user, call.clientAccountId)) throw new AppError('not_found');
    const moved = applyMove(call, move, user, now);
    if (answer && moved.answeredBy !== call.answeredBy)
      writer.set(signalRef(callId, 'answer'), answer);
    return moved;
  });

const handshakeOf = async (...signal: Parameters<typeof signalRef>) =>
  handshakeSchema.safeParse((await signalRef(...signal).get()).data()).data ?? null;

export const ring: Handler<typeof voiceCalls.ring> = async ({ callId }, user) => {
  const [{ call }, offer] = await Promise.all([
    makeMove(callId, 'rung', user),
    handshakeOf(callId, 'offer'),
  ]);
  if (!ringsFor(call, user)) throw tooLate(call);
  // Without the caller's addresses, a phone that loses the call cannot disturb the one that wins it.
  return { iceServers: iceServersFor(callId), offer: offer && { ...offer, candidates: [] } };
};

export const accept: EagerHandler<typeof voiceCalls.accept> = async (
  { callId, answer },
  caller
) => {
  const [user, { call, changed }, offer] = await Promise.all([
    caller,
    makeMove(callId, 'accept', caller, answer),
    handshakeOf(callId, 'offer'),
  ]);
  if (call.state !== 'active' || call.answeredBy !== user.id) throw tooLate(call);
  // The same answer means the same phone, asking again.
  if (!changed && (await handshakeOf(callId, 'answer'))?.sdp !== answer.sdp) throw tooLate(call);
  return offer;
};

export const report: Handler<typeof voiceCalls.report> = async ({ callId, event }, user) => {
  await makeMove(callId, event, user);
};
