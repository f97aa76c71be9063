import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import type { Transaction } from 'firebase-admin/firestore';

import { db, MOST_IN_VALUES, serverTime, type Writer } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { PREF_OF_KIND, routineOf } from '@/lib/notifications/notification';
import { isLockedOut, userRecordSchema, type Profile } from '@/lib/people/profile';
import type { Change, Changed } from '@/lib/samples/change';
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

/** Notifies those of the audience who are on the sample's account and want this kind of news. */
export function notify(writer: Writer, { sample, event, news }: Announcement, audience: Profile[]) {
  if (!news) return 0;
  const told = audience.filter(
    user =>
      user.clientAccountId === sample.clientAccountId &&
      !isLockedOut(user) &&
      (news.always || user.notifyPrefs[PREF_OF_KIND[news.kind]])
  );
  for (const user of told) {
    writer.create(db.collection('notifications').doc(), {
      userId: user.id,
      sampleId: sample.id,
      sampleCode: sample.code,
      eventKind: event.kind,
      routine: routineOf(event.kind),
      kind: news.kind,
      title: news.title,
      ...(news.tone && { tone: news.tone }),
      readAt: null,
      createdAt: serverTime(),
      updatedAt: serverTime(),
    });
  }
  return told.length;
}
