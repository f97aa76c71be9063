import type { Query } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { existing, users } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import type { deletionCalls } from '@/lib/deletion/contract';
import { AppError } from '@/lib/errors';
import { userRecordSchema } from '@/lib/people/profile';
import { can } from '@/lib/roles';

/** Where a user's data lies. Each query is by their id, so none reads more in a larger laboratory. */
export function personalDataOf(userId: string) {
  const own = (collection: string, field: string) =>
    db.collection(collection).where(field, '==', userId);
  const messages = own('messages', 'senderId');
  const media = own('media', 'uploaderId');
  return {
    messages,
    attachments: messages.where('attachmentKind', 'in', ['image', 'document']),
    chatFiles: media.where('purpose', '==', 'chat'),
    unfinishedUploads: media.where('state', '==', 'uploading'),
    threads: own('threads', 'lastSenderId'),
    notifications: own('notifications', 'userId'),
    quotes: own('quotes', 'createdBy'),
    bookings: own('bookings', 'createdBy'),
    calls: [own('calls', 'startedBy'), own('calls', 'answeredBy')],
    requests: own('deletionRequests', 'userId'),
  };
}

export const readAll = async (queries: Query[]) =>
  (await Promise.all(queries.map(query => query.get()))).flatMap(({ docs }) => docs);

const count = async (query: Query) => (await query.count().get()).data().count;

export const countPersonalData: Handler<typeof deletionCalls.countPersonalData> = async (
  { userId },
  caller
) => {
  if (userId !== caller.id && !can(caller, 'processDeletions')) throw new AppError('forbidden');
  const { clientAccountId } = existing(userRecordSchema, await users.doc(userId).get());
  const data = personalDataOf(userId);
  const ofAccount = (collection: string) =>
    clientAccountId
      ? count(db.collection(collection).where('clientAccountId', '==', clientAccountId))
      : null;
  const [attachments, notifications, messages, quotes, bookings, samples, reports] =
    await Promise.all([
      count(data.attachments),
      count(data.notifications),
      count(data.messages),
      count(data.quotes),
      count(data.bookings),
      ofAccount('samples'),
      ofAccount('reports'),
    ]);
  return { attachments, notifications, messages, quotes, bookings, samples, reports };
};
