import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { DocumentData, Timestamp } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { accounts } from '@/functions/core/records';
import type { Pass } from '@/functions/migration/pass';
import { callSchema, callSummarySchema } from '@/lib/calls/call';
import { followUpOf, isMissed } from '@/lib/calls/describe';
import { readKnown } from '@/lib/stored';

/** In format 1 a call counted as a reply, even to a question that nobody had read. */
async function questionBehindCall(thread: DocumentData): Promise<Timestamp | null> {
  const { firstAt } = thread.unread.support;
  if (!firstAt) return null;
  const { docs } = await db
    .collection('messages')
    .where('clientAccountId', '==', thread.clientAccountId)
    .where('sentAt', '>=', firstAt)
    .orderBy('sentAt', 'desc')
    .get();
  const written = docs.map(it => it.data()).filter(it => it.side && !it.call);
  const sinceReply = takeWhile(written, it => it.side === 'client');
  return sinceReply.filter(it => !it.readAt).at(-1)?.sentAt ?? null;
}

export const threadStates: Pass = {
  summary: 'Note how far each thread has been answered',
  collection: 'threads',
  async update(old) {
    if (old.doneUpTo !== undefined) return null;
    const askedAt: Timestamp | null = old.askedAt ?? (await questionBehindCall(old));
    const active = (await accounts.doc(old.clientAccountId).get()).get('active') === true;
    return {
      askedAt,
      doneUpTo: askedAt ? askedAt.toMillis() - 1 : old.lastAt.toMillis(),
      awaitingRead: active && old.awaitingRead,
      awaitingReply: active && askedAt !== null,
    };
  },
};

async function laterFollowUp({ clientAccountId, call, sentAt }: DocumentData) {
  const { docs } = await db
    .collection('calls')
    .where('clientAccountId', '==', clientAccountId)
    .where('outcome', 'in', ['completed', 'dropped'])
    .get();
  const later = readKnown(callSchema, docs)
    .filter(it => it.startedAt >= sentAt.toMillis())
    .sort((a, b) => a.startedAt - b.startedAt);
  return later.map(it => followUpOf(call, callSummarySchema.parse(it))).find(Boolean) ?? null;
}

export const callEntries: Pass = {
  summary: 'Note who returned each missed call',
  collection: 'messages',
  async update(old) {
    if (!old.call || old.call.followUp !== undefined) return null;
    const followUp = isMissed(old.call) ? await laterFollowUp(old) : null;
    return { call: { ...old.call, followUp }, seenUpTo: 0 };
  },
};
