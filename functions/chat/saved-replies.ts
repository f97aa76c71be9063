import { db, serverTime } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import type { inboxCalls } from '@/lib/chat/contract';
import { AppError } from '@/lib/errors';

const savedReplies = db.collection('savedReplies');

export const saveReply: Handler<typeof inboxCalls.saveReply> = ({ replyId, title, text }) =>
  db.runTransaction(async tx => {
    const stored = await tx.get(savedReplies.doc(replyId));
    if (stored.get('removed')) {
      throw new AppError('conflict', 'A colleague has deleted this reply. Add it as a new one.');
    }
    tx.set(stored.ref, { title, text, removed: false, updatedAt: serverTime() });
  });

export const deleteReply: Handler<typeof inboxCalls.deleteReply> = async ({ replyId }) => {
  const emptied = { title: '', text: '', removed: true, updatedAt: serverTime() };
  await savedReplies.doc(replyId).set(emptied);
};
