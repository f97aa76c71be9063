import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { createSampleNotices } from '@/lib/samples/notices';
import { notificationSchema, type Notification } from '@/lib/schemas/notification';

import { liveStore } from './live/live-store';
import type { Feed } from './push/feed';
import type { Session } from './session/session';

export const notificationsOf = (session: Session) =>
  liveStore(session, {
    name: 'notifications',
    collection: 'notifications',
    scope: [['userId', '==', session.user.id]],
    schema: notificationSchema,
    keep: 200,
    tombstones: true,
  });

export const markRead = ({ db }: Session, id: string) =>
  updateDoc(doc(db, 'notifications', id), {
    readAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });

export const notificationFeed = ({ user }: Session): Feed<Notification> => ({
  collection: 'notifications',
  where: [
    ['userId', '==', user.id],
    ['readAt', '==', null],
  ],
  schema: notificationSchema,
  timeField: 'createdAt',
  toNotices: createSampleNotices(),
});
