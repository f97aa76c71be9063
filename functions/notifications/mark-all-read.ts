import { db, serverTime } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { notificationCalls } from '@/lib/notifications/contract';

const MARKED_AT_ONCE = 400;

export const markAllRead: Handler<typeof notificationCalls.markAllRead> = async (
  { receipts },
  caller
) => {
  const all = db
    .collection('notifications')
    .where('userId', '==', caller.id)
    .where('readAt', '==', null);
  const wanted = receipts
    ? all
        .where('routine', '==', 'receive')
        .where('createdAt', '>=', new Date(receipts.from))
        .where('createdAt', '<', new Date(receipts.before))
        .orderBy('createdAt', 'desc')
    : all;
  const unread = wanted.select().limit(MARKED_AT_ONCE);
  for (let more = true; more;) {
    const { docs } = await unread.get();
    const batch = db.batch();
    for (const { ref } of docs)
      batch.update(ref, { readAt: serverTime(), updatedAt: serverTime() });
    await batch.commit();
    more = docs.length === MARKED_AT_ONCE;
  }
};
