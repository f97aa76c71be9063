import { getApps, initializeApp } from 'firebase-admin/app';
import {
  FieldValue,
  getFirestore,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { isTimeField, tombstoneId } from '@/lib/stored';

export const app = getApps()[0] ?? initializeApp();
export const db = getFirestore(app);

/** Every write that phones must hear of sets `updatedAt` to this. */
export const serverTime = () => FieldValue.serverTimestamp();

/** Firestore itself, or a transaction. */
export interface Reader {
  getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

/** Reads documents in one round trip, in the order asked. */
export const readPaths = async (reader: Reader, paths: string[]) =>
  paths.length > 0 ? reader.getAll(...paths.map(path => db.doc(path))) : [];

/** Several reads of one moment, which lock nothing. */
export const readTogether = <T>(work: (tx: Transaction) => Promise<T>) =>
  db.runTransaction(work, { readOnly: true });

/** What a transaction, a batch and a bulk writer have in common. */
export interface Writer {
  set(ref: DocumentReference, data: DocumentData): unknown;
  create(ref: DocumentReference, data: DocumentData): unknown;
  update(ref: DocumentReference, data: DocumentData): unknown;
  delete(ref: DocumentReference): unknown;
}

function withTimestamps(value: unknown, field = ''): unknown {
  if (typeof value === 'number' && isTimeField(field)) return Timestamp.fromMillis(value);
  if (Array.isArray(value)) return value.map(item => withTimestamps(item));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, withTimestamps(item, key)])
  );
}

/** A plain record as its document: the reverse of `readStored`. */
export const toStored = <T extends { id: string }>({ id: _id, ...fields }: T) =>
  withTimestamps(fields) as DocumentData;

/** Tells an account's phones to drop a row that they can no longer read. */
export function leaveTombstone(writer: Writer, row: DocumentReference, clientAccountId: string) {
  const collection = row.parent.id;
  writer.set(db.collection('tombstones').doc(tombstoneId(collection, row.id, clientAccountId)), {
    collection,
    rowId: row.id,
    clientAccountId,
    updatedAt: serverTime(),
  });
}

/** How many values an `in` filter takes. */
export const MOST_IN_VALUES = 30;
