import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { db } from '@/functions/core/firestore';
import { keyIdOf } from '@/functions/feed/keys';
import { keys } from '@/functions/feed/records';
import { wrongFilesOf } from '@/functions/samples/report-files';
import { messageSchema } from '@/lib/chat/message';
import { sourceSchema } from '@/lib/feed/source';
import type { LastingAct } from '@/lib/lasting-act';
import { accountSchema } from '@/lib/people/account';
import { auditEntrySchema } from '@/lib/people/audit-entry';
import { nameSchema } from '@/lib/people/profile';
import { firstIdOf, openCriticals } from '@/lib/samples/critical';
import { correctableSchema, moveOf, retractionsOn } from '@/lib/samples/lasting-acts';
import { currentParts } from '@/lib/samples/report-part';
import { sampleSchema } from '@/lib/samples/sample';
import { readKnown } from '@/lib/stored';
import { countOf } from '@/lib/text';

import type { RestoreRecord } from './record';

const PAGE = 200;

/** Work that a restore loses, and that only its authors can do again. */
const COUNTED = {
  messages: ['chat message', 'chat messages'],
  bookings: ['booking', 'bookings'],
  boxes: ['box', 'boxes'],
  quotes: ['quote', 'quotes'],
  feedMessages: ['message from a lab system', 'messages from lab systems'],
} as const;

/** Adds to the record what the old database says of the time since the backup. It may be damaged. */
export async function readOldDatabase(record: RestoreRecord) {
  const { backupAt, samples, accounts, userNames, todo } = record;
  const changedIn = (collection: string) =>
    db.collection(collection).where('updatedAt', '>=', new Date(backupAt));
  // These say how things stand now, so they come after all that the log holds.
  const note = (...acts: LastingAct[]) =>
    record.acts.push(...acts.map(act => ({ ...act, at: Date.now() })));

  async function* changed<T>(collection: string, schema: z.ZodType<T>) {
    const first = changedIn(collection).orderBy('updatedAt').limit(PAGE);
    let docs: QueryDocumentSnapshot[] = [];
    do {
      ({ docs } = await (docs.length > 0 ? first.startAfter(docs.at(-1)) : first).get());
      for (const document of docs) {
        const [row] = readKnown(schema, [document]);
        if (row) yield row;
        else todo.push(`${document.ref.path} was damaged, so only the log says what became of it.`);
      }
    } while (docs.length === PAGE);
  }

  for await (const sample of changed('samples', sampleSchema)) {
    const retractions = retractionsOn(sample);
    note(...retractions, ...(await wrongFilesOf(retractions)));
    if (sample.transferred) note(moveOf(sample));
    samples.push({
      id: sample.id,
      details: correctableSchema.parse(sample),
      detailsVersion: sample.detailsVersion,
      reportPaths: currentParts(sample).map(part => part.plainPath),
      openCriticalIds: openCriticals(sample).map(firstIdOf),
    });
  }
  if (samples.length === 0) {
    todo.push(
      'No sample had changed since the backup. If work was done, this was already the restored ' +
        'database, and what was lost cannot be listed.'
    );
  }
  for await (const account of changed('clientAccounts', accountSchema)) {
    note({ kind: 'account', id: account.id, active: account.active });
    accounts.push(account);
  }
  for await (const { id, displayName, former } of changed('names', nameSchema)) {
    if (!former) userNames[id] = displayName;
  }
  for (const { id } of (await db.collection('formerUsers').get()).docs) {
    note({ kind: 'deletion', id });
  }
  for await (const { id, removed } of changed('messages', messageSchema)) {
    if (removed === 'message') note({ kind: 'unsend', id });
  }
  for await (const { id } of changed('feedSources', sourceSchema)) {
    note({ kind: 'key', id, keyId: keyIdOf((await keys.doc(id).get()).get('hash')) });
  }

  for (const [collection, [one, many]] of Object.entries(COUNTED)) {
    const { count } = (await changedIn(collection).count().get()).data();
    if (count > 0) todo.push(`Lost, or as the backup had it: ${countOf(count, one, many)}.`);
  }
  for await (const entry of changed('auditLog', auditEntrySchema)) {
    const { updatedAt, summary, targetId } = entry;
    const act = `${new Date(updatedAt).toISOString()}, ${summary}${targetId ? ` (${targetId})` : ''}`;
    todo.push(`From the audit log, to repeat unless it was reapplied: ${act}.`);
  }
}
