import { db, serverTime } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { notificationCalls } from '@/lib/notifications/contract';

const MARKED_AT_ONCE = 400;

export const markAllRead: Handler<typeof notificationCalls.markAllRead> = async (_, caller) => {
  const unread = db
    .collection('notifications')
    .where('userId', '==', caller.id)
    .where('readAt', '==', null)
    .select()
    .limit(MARKED_AT_ONCE);
  for (let more = true; more;) {
    const { docs } = await unread.get();
    const batch = db.batch();
    for (const { ref } of docs)
      batch.update(ref, { readAt: serverTime(), updatedAt: serverTime() });
    await batch.commit();
    more = docs.length === MARKED_AT_ONCE;
  }
};
