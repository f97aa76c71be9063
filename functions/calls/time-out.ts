import { expire } from '@/lib/calls/moves';
import { callSchema } from '@/lib/schemas/call';
import { readStored } from '@/lib/stored';

import { callRef, changeCall } from './records';

/** A timer can fire a moment early, when the call would not have expired yet. */
const MARGIN = 50;

/** Resolves to true when a call's time to be answered runs out, or to false once it stops waiting. */
const ringsOut = (callId: string) =>
  new Promise<boolean>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout>;
    const finish = (expired: boolean) => {
      stopListening();
      resolve(expired);
    };
    const stopListening = callRef(callId).onSnapshot(call => {
      clearTimeout(timer);
      if (!['connecting', 'ringing'].includes(call.get('state'))) return finish(false);
      const { expiresAt } = readStored(callSchema, call);
      timer = setTimeout(() => finish(true), expiresAt - Date.now() + MARGIN);
    }, reject);
  });

/** Stays with a new call while it rings, so that it fails on time even if every app has died. */
export async function failIfUnanswered(callId: string) {
  if (await ringsOut(callId)) await changeCall(callId, expire);
}
