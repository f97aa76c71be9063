import type { Handler } from '@/functions/core/serve';
import { callSchema } from '@/lib/calls/call';
import type { ringerCalls } from '@/lib/calls/contract';
import { expire } from '@/lib/calls/moves';
import { readStored } from '@/lib/stored';

import { makeMove } from './move';
import { callRef, changeCall } from './records';

/** A timer can fire a moment early, when the call would not have expired yet. */
const MARGIN = 50;

/** Resolves to true when a call's time to be answered runs out, or to false once it stops ringing. */
const goesUnanswered = (callId: string) =>
  new Promise<boolean>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout>;
    const finish = (expired: boolean) => {
      stopListening();
      resolve(expired);
    };
    const stopListening = callRef(callId).onSnapshot(call => {
      clearTimeout(timer);
      if (call.get('state') !== 'ringing') return finish(false);
      const { expiresAt } = readStored(callSchema, call);
      timer = setTimeout(() => finish(true), expiresAt - Date.now() + MARGIN);
    }, reject);
  });

/** The request that starts the ringing sees it through, so it ends on time even if the app dies. */
export const ringOut: Handler<typeof ringerCalls.ringOut> = async ({ callId }, user) => {
  const { changed } = await makeMove(callId, 'ready', user);
  if (changed && (await goesUnanswered(callId))) await changeCall(callId, expire);
};
