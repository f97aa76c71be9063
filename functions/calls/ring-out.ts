import type { Handler } from '@/functions/core/serve';
import { callSchema } from '@/lib/calls/call';
import type { ringerCalls } from '@/lib/calls/contract';
import { closeIfDeclined, expire, rollCallEnd } from '@/lib/calls/moves';
import { readStored } from '@/lib/stored';

import { makeMove } from './move';
import { callRef, changeCall, rungFor } from './records';

/** A timer can fire a moment early, when its time would not have come yet. */
const MARGIN = 50;

async function closeIfOver(callId: string) {
  const rung = (await rungFor(callId).get()).docs.map(user => user.id);
  await changeCall(callId, (call, now) => closeIfDeclined(expire(call, now), rung, now));
}

/** Fails a call once everyone has declined it or its time is up. Resolves when it stops ringing. */
const watchRinging = (callId: string) =>
  new Promise<void>((resolve, reject) => {
    let timers: ReturnType<typeof setTimeout>[] = [];
    const lookAt = (time: number) =>
      setTimeout(() => closeIfOver(callId).catch(reject), Math.max(0, time - Date.now() + MARGIN));
    const stopListening = callRef(callId).onSnapshot(record => {
      timers.forEach(clearTimeout);
      if (record.get('state') !== 'ringing') {
        stopListening();
        return resolve();
      }
      const call = readStored(callSchema, record);
      const mayBeBusy = call.declinedBy.length > 0;
      timers = (mayBeBusy ? [rollCallEnd(call), call.expiresAt] : [call.expiresAt]).map(lookAt);
    }, reject);
  });

/** The request that starts the ringing sees it through, so it ends on time even if the app dies. */
export const ringOut: Handler<typeof ringerCalls.ringOut> = async ({ callId }, user) => {
  const { changed } = await makeMove(callId, 'ready', user);
  if (changed) await watchRinging(callId);
};
