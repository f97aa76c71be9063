import { callRef } from '@/functions/calls/records';
import { db } from '@/functions/core/firestore';
import { callSchema } from '@/lib/schemas/call';
import { readStored } from '@/lib/stored';

/** Oldest first. */
export const storedCalls = async () =>
  (await db.collection('calls').orderBy('startedAt').get()).docs.map(it =>
    readStored(callSchema, it)
  );

export const lastCall = async () => (await storedCalls()).at(-1);

/** Moves the last call's times back, as if this many seconds had passed. */
export async function age(seconds) {
  const { id, expiresAt, answeredAt } = await lastCall();
  const earlier = time => time && new Date(time - seconds * 1000);
  await callRef(id).update({ expiresAt: earlier(expiresAt), answeredAt: earlier(answeredAt) });
}

export const signalCount = async ({ id }) => (await callRef(id).collection('signals').get()).size;
