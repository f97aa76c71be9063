import { compact } from 'es-toolkit/array/compact';
import type { DocumentSnapshot, Query, Timestamp } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { threads, writeThread } from '@/functions/core/threads';
import { messageSchema, type Side } from '@/lib/chat/message';
import { previewOf } from '@/lib/chat/preview';
import { answersUpTo, unreadBy } from '@/lib/chat/sides';
import { threadSchema, type Thread } from '@/lib/chat/thread';
import { readKnown, readStored } from '@/lib/stored';

export const messageRef = (id: string) => db.collection('messages').doc(id);

const messagesTo = (accountId: string) =>
  db.collection('messages').where('clientAccountId', '==', accountId);

const firstOf = async (messages: Query, direction: 'asc' | 'desc', field = 'sentAt') =>
  (await messages.orderBy(field, direction).limit(1).get()).docs[0];

const sentAt = (message?: DocumentSnapshot): number | null =>
  message?.get('sentAt').toMillis() ?? null;

export async function unreadOf(accountId: string, reader: Side) {
  const unread = unreadBy(reader).reduce(
    (query, [field, operator, value]) => query.where(field, operator, value),
    messagesTo(accountId)
  );
  const first = await firstOf(unread, 'asc');
  return { count: first ? (await unread.count().get()).data().count : 0, firstAt: sentAt(first) };
}

async function repliesTo(messages: Query, doneUpTo: number) {
  const from = (side: Side) => messages.where('side', '==', side);
  // A reply that was written offline can be the newest, and have seen the least.
  const replies = await Promise.all([
    firstOf(from('support'), 'desc'),
    firstOf(from('support'), 'desc', 'seenUpTo'),
    firstOf(from('support').where('seenUpTo', '==', null), 'desc'),
  ]);
  const answered = readKnown(messageSchema, compact(replies)).map(answersUpTo);
  const settled = Math.floor(Math.max(doneUpTo, ...answered));
  const unanswered = from('client').where('sentAt', '>=', new Date(settled + 1));
  return { repliedAt: sentAt(replies[0]), question: await firstOf(unanswered, 'asc') };
}

async function summarise(id: string, doneUpTo = 0): Promise<Partial<Thread> | null> {
  const [newest, client, support, { question, repliedAt }] = await Promise.all([
    firstOf(messagesTo(id), 'desc'),
    unreadOf(id, 'client'),
    unreadOf(id, 'support'),
    repliesTo(messagesTo(id), doneUpTo),
  ]);
  if (!newest) return null;
  const hidesQuestion = question && newest.get('side') === 'support';
  const shown = readStored(messageSchema, hidesQuestion ? question : newest);
  return {
    clientAccountId: id,
    preview: previewOf(shown),
    lastSenderId: shown.senderId,
    lastAt: newest.get('sentAt').toMillis(),
    unread: { client, support },
    askedAt: sentAt(question),
    repliedAt,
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
  const before = await threads.doc(accountId).get();
  if (changedAt && countedAfter(before, changedAt)) return readStored(threadSchema, before);
  const countedAt = before.readTime;
  const summary = await summarise(accountId, before.get('doneUpTo'));
  if (!summary) return null;
  return writeThread(accountId, it => (countedAfter(it, countedAt) ? null : summary), {
    countedAt,
  });
}
