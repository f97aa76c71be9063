import { worksWith } from '@/functions/core/caller';
import type { Handler } from '@/functions/core/serve';
import { applyMove, type Move } from '@/lib/calls/moves';
import type { voiceCalls } from '@/lib/contract/calls';
import { AppError } from '@/lib/errors';
import { handshakeSchema } from '@/lib/schemas/call';
import type { Profile } from '@/lib/schemas/profile';

import { iceServersFor } from './ice-servers';
import { changeCall, signalRef } from './records';

const makeMove = (callId: string, move: Move, user: Profile) =>
  changeCall(callId, (call, now) => {
    if (!worksWith(user, call.clientAccountId)) throw new AppError('not_found');
    return applyMove(call, move, user, now);
  });

export const accept: Handler<typeof voiceCalls.accept> = async ({ callId }, user) => {
  const [{ call, changed }, offer] = await Promise.all([
    makeMove(callId, 'accept', user),
    signalRef(callId, 'offer').get(),
  ]);
  if (call.state !== 'active') throw new AppError('conflict', 'This call is no longer ringing.');
  if (!changed) throw new AppError('conflict', 'This call was answered on another phone.');
  return {
    iceServers: iceServersFor(callId),
    offer: handshakeSchema.safeParse(offer.data()).data ?? null,
  };
};

export const report: Handler<typeof voiceCalls.report> = async ({ callId, event }, user) => {
  await makeMove(callId, event, user);
};
