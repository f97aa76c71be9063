import { getDocsFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';

import type { Filter } from '@/lib/live/query';
import { notificationCalls } from '@/lib/notifications/contract';
import {
  notificationSchema,
  ROUTINE_KINDS,
  type Notification,
} from '@/lib/notifications/notification';
import { createSampleNotices } from '@/lib/notifications/sample-notices';
import type { Period } from '@/lib/notifications/views';
import { buildQuery } from '@/services/live/build-query';
import { liveStore } from '@/services/live/live-store';
import { withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

import type { NoticeSource } from './notice-source';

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

export const markAllRead = ({ call }: Session, receipts?: Period) =>
  call(notificationCalls.markAllRead, receipts ? { receipts } : {});

export type Subject = 'sampleId' | 'boxId';

export async function markNewsRead(session: Session, id: string, about: Subject = 'sampleId') {
  const where: Filter[] = [...ownUnread(session), [about, '==', id]];
  const { docs } = await getDocsFromServer(
    buildQuery(session.db, { collection: 'notifications', where })
  );
  const read = withFormat({ readAt: serverTimestamp(), updatedAt: serverTimestamp() });
  await Promise.all(docs.map(({ ref }) => updateDoc(ref, read)));
}

export const sampleNotices = (session: Session): NoticeSource<Notification> => ({
  collection: 'notifications',
  where: ownUnread(session),
  schema: notificationSchema,
  timeField: 'createdAt',
  backlog: { field: 'routine', counted: [...ROUTINE_KINDS], read: ['no'] },
  toNotices: createSampleNotices(id => Boolean(notificationsOf(session).rows.get(id)?.readAt)),
});
