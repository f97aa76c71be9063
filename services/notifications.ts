import { getDocsFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';

import type { Filter } from '@/lib/query';
import { createSampleNotices } from '@/lib/samples/notices';
import { notificationSchema, type Notification } from '@/lib/schemas/notification';

import { buildQuery } from './live/build-query';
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

const ownUnread = ({ user }: Session): Filter[] => [
  ['userId', '==', user.id],
  ['readAt', '==', null],
];

export async function markNewsRead(session: Session, sampleId: string) {
  const where: Filter[] = [...ownUnread(session), ['sampleId', '==', sampleId]];
  const { docs } = await getDocsFromServer(
    buildQuery(session.db, { collection: 'notifications', where })
  );
  const read = { readAt: serverTimestamp(), updatedAt: serverTimestamp() };
  await Promise.all(docs.map(({ ref }) => updateDoc(ref, read)));
}

export const notificationFeed = (session: Session): Feed<Notification> => ({
  collection: 'notifications',
  where: ownUnread(session),
  schema: notificationSchema,
  timeField: 'createdAt',
  toNotices: createSampleNotices(),
});
