import { delay } from 'es-toolkit/promise/delay';

import { callRef, rungFor } from '@/functions/calls/records';
import { db } from '@/functions/core/firestore';
import { callSchema } from '@/lib/calls/call';
import { ringerCalls, voiceCalls } from '@/lib/calls/contract';
import { readStored } from '@/lib/stored';

/** Oldest first. */
export const storedCalls = async () =>
  (await db.collection('calls').orderBy('startedAt').get()).docs.map(it =>
    readStored(callSchema, it)
  );

export const lastCall = async () => (await storedCalls()).at(-1);

/** Starts a call ringing with no app behind it, as if the caller's had died. */
export async function startRinging(call, clientAccountId) {
  const callId = crypto.randomUUID();
  await call(voiceCalls.place, { callId, clientAccountId });
  call(ringerCalls.ringOut, { callId }).catch(() => {});
  while ((await callRef(callId).get()).get('state') === 'connecting') await delay(25);
  return callId;
}

/** Moves the last call's times back, as if this many seconds had passed. */
export async function age(seconds) {
  const { id, expiresAt, answeredAt } = await lastCall();
  const earlier = time => time && new Date(time - seconds * 1000);
  await callRef(id).update({ expiresAt: earlier(expiresAt), answeredAt: earlier(answeredAt) });
}

/** The users whose phones have said that the last call is ringing. */
export const whoWasRung = async () =>
  (await rungFor((await lastCall()).id).get()).docs.map(user => user.id);

export const signalCount = async ({ id }) => (await callRef(id).collection('signals').get()).size;
