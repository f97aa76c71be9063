import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import type { Transaction } from 'firebase-admin/firestore';

import { db, MOST_IN_VALUES, serverTime, type Writer } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { expiryOf } from '@/lib/notifications/expiry';
import { PREF_OF_KIND, routineOf, type Notification } from '@/lib/notifications/notification';
import { isLockedOut, userRecordSchema, type Profile } from '@/lib/people/profile';
import type { Change, Changed } from '@/lib/samples/change';
import type { News } from '@/lib/samples/news';
import type { Sample } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';

export async function readUsers(tx: Transaction, accountIds: string[]): Promise<Profile[]> {
  const pages = await Promise.all(
    chunk(accountIds, MOST_IN_VALUES).map(ids => tx.get(users.where('clientAccountId', 'in', ids)))
  );
  return pages.flatMap(page => page.docs.map(user => readStored(userRecordSchema, user)));
}

export const readAudience = (tx: Transaction, changes: Changed[]) =>
  readUsers(tx, uniq(changes.filter(it => it.news).map(it => it.sample.clientAccountId)));

interface Announcement extends Pick<Change, 'event' | 'news'> {
  sample: Pick<Sample, 'id' | 'code' | 'clientAccountId'>;
}

type Subject = Pick<Notification, 'sampleId' | 'sampleCode' | 'eventKind' | 'boxId'> &
  Pick<Sample, 'clientAccountId'>;

/** Notifies those of the audience who are on the subject's account and want this kind of news. */
export function tell(
  writer: Writer,
  { clientAccountId, ...subject }: Subject,
  news: News,
  audience: Profile[]
) {
  const told = audience.filter(
    user =>
      user.clientAccountId === clientAccountId &&
      !isLockedOut(user) &&
      (news.always || user.notifyPrefs[PREF_OF_KIND[news.kind]])
  );
  for (const user of told) {
    writer.create(db.collection('notifications').doc(), {
      userId: user.id,
      ...subject,
      routine: routineOf(subject.eventKind),
      kind: news.kind,
      title: news.title,
      ...(news.tone && { tone: news.tone }),
      readAt: null,
      createdAt: serverTime(),
      updatedAt: serverTime(),
      expiresAt: expiryOf(Date.now()),
    });
  }
  return told.length;
}

export function notify(writer: Writer, { sample, event, news }: Announcement, audience: Profile[]) {
  const { id: sampleId, code: sampleCode, clientAccountId } = sample;
  const subject = { clientAccountId, sampleId, sampleCode, eventKind: event.kind };
  return news ? tell(writer, subject, news, audience) : 0;
}
