import { chunk } from 'es-toolkit/array/chunk';
import { randomInt } from 'es-toolkit/math/randomInt';
import {
  AggregateField,
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

import { db } from './firestore';

type Counts = Record<string, number>;

/** Named counts that are kept in several documents, so that no one document takes every write. */
export interface Counter {
  collection: string;
  name: string;
  /** The counts that `sumOf` gives. Firestore leaves a document out of a sum if it lacks any one. */
  summed: readonly string[];
}

interface Merger {
  set(ref: DocumentReference, data: DocumentData, options: { merge: true }): unknown;
}

const SHARDS = 8;
/** Firestore takes 500 increments of one document in a commit. */
const COUNTS_PER_WRITE = 480;

function addTo(total: Counts, counts: Counts, times = 1) {
  for (const [key, count] of Object.entries(counts)) total[key] = (total[key] ?? 0) + count * times;
  return total;
}

/** Gathers what one commit adds, so that each counter is written once, and only if it changed. */
export function newIncrements() {
  const gathered = new Map<string, { counter: Counter; counts: Counts }>();
  return {
    add(counter: Counter, counts: Counts, times = 1) {
      const path = `${counter.collection}/${counter.name}`;
      gathered.set(path, {
        counter,
        counts: addTo(gathered.get(path)?.counts ?? {}, counts, times),
      });
    },

    /** Any shard will do, also to take away what another was given. Nothing is read. */
    writeTo(writer: Merger, shard = randomInt(SHARDS)) {
      for (const [path, { counter, counts }] of gathered) {
        const changed = Object.keys(counts).filter(key => counts[key] !== 0);
        const keys = changed.length > 0 ? [...new Set([...counter.summed, ...changed])] : [];
        chunk(keys, COUNTS_PER_WRITE).forEach((some, n) => {
          const steps = some.map(key => [key, FieldValue.increment(counts[key] ?? 0)]);
          writer.set(
            db.doc(`${path}_${(shard + n) % SHARDS}`),
            { name: counter.name, counts: Object.fromEntries(steps) },
            { merge: true }
          );
        });
      }
    },
  };
}

export type Increments = ReturnType<typeof newIncrements>;

const inTransaction = new WeakMap<Transaction, Increments>();

/** Does one try of a transaction, and then writes whatever that added to `incrementsOf` it. */
export async function withIncrements<T>(tx: Transaction, work: () => Promise<T>): Promise<T> {
  const increments = newIncrements();
  inTransaction.set(tx, increments);
  const result = await work();
  increments.writeTo(tx);
  return result;
}

export function incrementsOf(tx: Transaction): Increments {
  const increments = inTransaction.get(tx);
  if (!increments) throw new Error('This transaction was not opened by an operation.');
  return increments;
}

const shardsOf = ({ collection, name }: Counter) =>
  db.collection(collection).where('name', '==', name);

/** Every count, at a read for each shard. */
export const readCounter = async (counter: Counter): Promise<Counts> =>
  (await shardsOf(counter).get()).docs.reduce((total, it) => addTo(total, it.get('counts')), {});

/** Only the `summed` counts, at one read. It needs an index of `name` and then these, from A to Z. */
export async function sumOf(counter: Counter): Promise<Counts> {
  const sums = counter.summed.map(key => [key, AggregateField.sum(`counts.${key}`)] as const);
  return (await shardsOf(counter).aggregate(Object.fromEntries(sums)).get()).data();
}
