import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { CollectionReference } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { db } from '@/functions/core/firestore';
import { sweepAbandonedFiles } from '@/functions/media/files';
import type { FeedMessage } from '@/lib/feed/message';

import { dropFile } from './files';
import { givenUp, lapsed, lapsesAt } from './outcome';
import { bodies, cursors, links, messages, questions, readMessages, tubes } from './records';
import type { Run } from './run';
import { settle } from './settle';
import { LEASE } from './store';
import { workOn } from './work';

const PAGE = 200;
const MOST_TRIES = 5;
const MOST_CHANGES = 1000;
/** Writes can commit a little out of the order of their times. */
const OVERLAP = 5000;

/** The waiting messages whose samples have changed since the last look, as at the Desk. */
async function wokenBySamples({ source, reads }: Run): Promise<FeedMessage[]> {
  const waiting = messages.where('sourceId', '==', source.id).where('state', '==', 'waiting');
  const [oldest] = await readMessages(waiting.orderBy('order').limit(1));
  if (!oldest) return [];
  const [now, cursor] = [new Date(), await cursors.doc(source.id).get()];
  const from = Math.max(cursor.get('samplesAt')?.toMillis() ?? 0, oldest.receivedAt) - OVERLAP;
  const { docs } = await db
    .collection('samples')
    .where('updatedAt', '>', new Date(from))
    .orderBy('updatedAt', 'desc')
    .limit(MOST_CHANGES)
    .select('code', 'tubeLabel')
    .get();
  if (docs.length === 0) return [];
  const labels = uniq(compact(docs.flatMap(it => [it.get('code'), it.get('tubeLabel')])));
  const found = (await Promise.all(labels.map(reads.unfinished))).flat();
  await cursor.ref.set({ samplesAt: now }, { merge: true });
  return found.filter(it => it.state === 'waiting');
}

/** Notes each try before it starts, so that a message which kills the function cannot do so for ever. */
async function takeUp(run: Run, found: FeedMessage[]) {
  const [old, current] = partition(
    uniqBy(found, it => it.id),
    it => lapsesAt(it) <= Date.now()
  );
  // A trial changes nothing, so what came while the source was live goes on waiting.
  const allowed = current.filter(it => it.trial || !run.source.trial);
  const [spent, fresh] = partition(allowed, it => it.tries >= MOST_TRIES);
  await settle(run, [
    ...old.map(before => ({ ...lapsed(before), before })),
    ...spent.map(before => ({ ...givenUp(before), before })),
  ]);
  // After a failure they go singly, or the guilty one would take the others with it.
  const [suspects, rest] = partition(fresh, it => it.tries > 1);
  for (const group of [rest, ...suspects.map(it => [it])].filter(it => it.length > 0)) {
    const batch = db.batch();
    const dueAt = new Date(Date.now() + LEASE);
    const jobs = group.map(it => ({ message: { ...it, tries: it.tries + 1 } }));
    for (const { message } of jobs) {
      batch.update(messages.doc(message.id), { tries: message.tries, dueAt });
    }
    await batch.commit();
    await workOn(run, jobs);
  }
  return old.length + allowed.length;
}

/** Works on the messages that are due: released, put off, cut short, or up for another look. */
export async function drain(run: Run) {
  const due = messages
    .where('sourceId', '==', run.source.id)
    .where('state', 'in', ['pending', 'waiting'])
    .where('dueAt', '<=', new Date())
    .orderBy('dueAt')
    .limit(PAGE);
  for (let taken = PAGE; taken === PAGE && Date.now() < run.stopAt;) {
    taken = await takeUp(run, await readMessages(due));
  }
}

/** Erases a page of what has expired. A message has no expiry until it is finished. */
async function sweep() {
  const expiredIn = async (collection: CollectionReference) =>
    (await collection.where('expiresAt', '<', new Date()).limit(PAGE).select('files').get()).docs;
  const [old = [], ...others] = await Promise.all(
    [messages, questions, links, tubes].map(expiredIn)
  );
  const few = pLimit(8);
  const paths: string[] = old.flatMap(it => it.get('files'));
  await Promise.all([sweepAbandonedFiles(), ...paths.map(path => few(dropFile, path))]);
  const refs = [...old.map(it => bodies.doc(it.id)), ...[old, ...others].flat().map(it => it.ref)];
  if (refs.length > 0) await refs.reduce((batch, ref) => batch.delete(ref), db.batch()).commit();
}

/** There is no scheduler, so heartbeats, messages and staff all bring this about in passing. */
export async function catchUp(run: Run) {
  await drain(run);
  if (!run.source.trial) await takeUp(run, await wokenBySamples(run));
  await sweep();
}
