import { chunk } from 'es-toolkit/array/chunk';
import type { DocumentReference } from 'firebase-admin/firestore';

import { db, MOST_IN_VALUES } from '@/functions/core/firestore';
import { accounts, existing } from '@/functions/core/records';
import { readLabSettings } from '@/functions/laboratory/settings';
import { bookingsWithLabels } from '@/functions/samples/booked';
import { MAX_BATCH_ITEMS } from '@/lib/feed/protocol';
import { sourceSchema, type Source } from '@/lib/feed/source';
import type { LabSettings } from '@/lib/laboratory/settings';

import { batched } from './batched';
import { messages, readMessages, sources } from './records';

/** After this long a request starts no further message. Those are stored, and a later one does them. */
const WORKING_TIME = 25_000;

/** One request's reads. Each is made once, and those that start together share a round trip. */
export function createReads(sourceId: string) {
  const kept = new Map<string, Map<string, Promise<unknown>>>();
  function once<T>(scope: string, key: string, read: () => Promise<T>): Promise<T> {
    const known = kept.get(scope) ?? new Map<string, Promise<unknown>>();
    if (!known.has(key)) kept.set(scope, known.set(key, read()));
    return known.get(key) as Promise<T>;
  }

  const document = batched((refs: DocumentReference[]) => db.getAll(...refs));
  const bookings = batched(async (labels: string[]) => {
    const found = await bookingsWithLabels(labels);
    return labels.map(label => found.filter(it => it.code === label));
  });
  const unfinished = batched(async (keys: string[]) => {
    const own = messages.where('sourceId', '==', sourceId).limit(MAX_BATCH_ITEMS);
    const pages = await Promise.all(
      chunk(keys, MOST_IN_VALUES).map(some =>
        readMessages(own.where('waitKeys', 'array-contains-any', some))
      )
    );
    return keys.map(key => pages.flat().filter(it => it.waitKeys.includes(key)));
  });

  return {
    /** A document that belongs to a tube is read again after `forget` of that tube. */
    document: (ref: DocumentReference, label = '') => once(label, ref.path, () => document(ref)),
    bookings: (label: string) => once('bookings', label, () => bookings(label)),
    /** The ids of up to two accounts with this name. */
    accountsNamed: (sortName: string) =>
      once('accounts', sortName, async () => {
        const { docs } = await accounts.where('sortName', '==', sortName).limit(2).select().get();
        return docs.map(it => it.id);
      }),
    /** The stored messages that have this among their `waitKeys`. */
    unfinished: (key: string) => once('unfinished', key, () => unfinished(key)),
    forget: (label: string) => void kept.delete(label),
    forgetAll: () => kept.clear(),
  };
}

/** One request's work for one source. */
export interface Run {
  source: Source;
  lab: LabSettings;
  reads: ReturnType<typeof createReads>;
  stopAt: number;
}

export const startRun = (
  source: Source,
  lab: LabSettings,
  reads = createReads(source.id)
): Run => ({
  source,
  lab,
  reads,
  stopAt: Date.now() + WORKING_TIME,
});

export async function runFor(sourceId: string): Promise<Run> {
  const [source, lab] = await Promise.all([sources.doc(sourceId).get(), readLabSettings(db)]);
  return startRun(existing(sourceSchema, source), lab);
}
