import type { z } from 'zod';

/** What the app's and the server's Firestore snapshots have in common. */
export interface StoredDocument {
  id: string;
  data(options: { serverTimestamps: 'estimate' }): unknown;
}

function withMillis(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (Array.isArray(value)) return value.map(withMillis);
  if ('toMillis' in value && typeof value.toMillis === 'function') return value.toMillis();
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withMillis(field)]));
}

/** A document's fields as a record has them, before any schema has checked them. */
export const fieldsOf = (document: StoredDocument) => ({
  ...(withMillis(document.data({ serverTimestamps: 'estimate' })) as object),
  id: document.id,
});

/** A document as its record: with its id, and with every timestamp in milliseconds. */
export const readStored = <T>(schema: z.ZodType<T>, document: StoredDocument): T =>
  schema.parse(fieldsOf(document));

/** Leaves out a document that this version cannot read, so that it takes no other with it. */
export const readKnown = <T>(schema: z.ZodType<T>, documents: StoredDocument[]): T[] =>
  documents.flatMap(document => schema.safeParse(fieldsOf(document)).data ?? []);

/** Times are named `at` or `somethingAt`, which is how they turn back into timestamps. */
export const isTimeField = (field: string): boolean => field === 'at' || field.endsWith('At');

/** A row that leaves an account has one tombstone there. */
export const tombstoneId = (collection: string, rowId: string, clientAccountId: string): string =>
  `${collection}_${rowId}_${clientAccountId}`;
