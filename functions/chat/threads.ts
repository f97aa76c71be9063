import type { DocumentSnapshot, Query, Timestamp } from 'firebase-admin/firestore';

import { db, serverTime, toStored } from '@/functions/core/firestore';
import { isMissed } from '@/lib/calls/describe';
import { messageSchema, type Side } from '@/lib/chat/message';
import { previewOf } from '@/lib/chat/preview';
import { unreadBy } from '@/lib/chat/sides';
import type { Thread } from '@/lib/chat/thread';
import { readStored } from '@/lib/stored';

export const messageRef = (id: string) => db.collection('messages').doc(id);

const firstOf = async (messages: Query, direction: 'asc' | 'desc') =>
  (await messages.orderBy('sentAt', direction).limit(1).get()).docs[0];

const sentAt = (message?: DocumentSnapshot): number | null =>
  message?.get('sentAt').toMillis() ?? null;

async function unreadOf(messages: Query, reader: Side) {
  const unread = unreadBy(reader).reduce(
    (query, [field, operator, value]) => query.where(field, operator, value),
    messages
  );
  const first = await firstOf(unread, 'asc');
  return { count: first ? (await unread.count().get()).data().count : 0, firstAt: sentAt(first) };
}

/** A call that the client missed has answered nothing. */
async function lastReply(
  replies: Query,
  before?: Timestamp
): Promise<DocumentSnapshot | undefined> {
  const reply = await firstOf(before ? replies.where('sentAt', '<', before) : replies, 'desc');
  const call = reply?.get('call');
  return call && isMissed(call) ? lastReply(replies, reply?.get('sentAt')) : reply;
}

async function firstUnanswered(messages: Query) {
  const from = (side: Side) => messages.where('side', '==', side);
  const reply = await lastReply(from('support'));
  return firstOf(from('client').where('sentAt', '>', reply?.get('sentAt') ?? new Date(0)), 'asc');
}

async function summarise(id: string): Promise<Omit<Thread, 'updatedAt'> | null> {
  const messages = db.collection('messages').where('clientAccountId', '==', id);
  const [newest, client, support, question] = await Promise.all([
    firstOf(messages, 'desc'),
    unreadOf(messages, 'client'),
    unreadOf(messages, 'support'),
    firstUnanswered(messages),
  ]);
  if (!newest) return null;
  const last = readStored(messageSchema, newest);
  return {
    id,
    clientAccountId: id,
    preview: previewOf(last),
    lastSenderId: last.senderId,
    lastAt: last.sentAt,
    unread: { client, support },
    askedAt: sentAt(question),
    awaitingRead: support.count > 0,
    awaitingReply: question !== undefined,
  };
}

const countedAfter = (thread: DocumentSnapshot, time: Timestamp) =>
  thread.exists && thread.get('countedAt') > time;

/**
 * Works a thread's summary out afresh from its messages, so that running twice or out of order
 * does no harm. Of several runs at once, the one that began last has seen every change, and wins.
 * With `changedAt`, a burst of messages shares one run.
 */
export async function refreshThread(accountId: string, changedAt?: Timestamp) {
  const ref = db.collection('threads').doc(accountId);
  const before = await ref.get();
  if (changedAt && countedAfter(before, changedAt)) return;
  const summary = await summarise(accountId);
  if (!summary) return;
  await db.runTransaction(async tx => {
    if (countedAfter(await tx.get(ref), before.readTime)) return;
    tx.set(ref, { ...toStored(summary), countedAt: before.readTime, updatedAt: serverTime() });
  });
}
