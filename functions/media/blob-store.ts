import { db } from '@/functions/core/firestore';

import { createOnce } from './create-once';

/** Where the bytes of files live. A laboratory with a bucket of its own replaces this one object. */
export interface BlobStore {
  /** A part is written once; sending it again changes nothing. */
  writePart(fileId: string, part: number, bytes: Uint8Array): Promise<void>;
  storedParts(fileId: string): Promise<number[]>;
  read(fileId: string, parts: number[]): Promise<Buffer>;
  remove(fileId: string): Promise<void>;
}

const chunks = (fileId: string) => db.collection('media').doc(fileId).collection('chunks');

// Chunks are written and removed singly: a commit of several would pass Firestore's size limit.
export const blobs: BlobStore = {
  async writePart(fileId, part, bytes) {
    await createOnce(chunks(fileId).doc(String(part)), { bytes: Buffer.from(bytes) });
  },

  async storedParts(fileId) {
    const { docs } = await chunks(fileId).select().get();
    return docs.map(chunk => Number(chunk.id));
  },

  async read(fileId, parts) {
    const stored = await db.getAll(...parts.map(part => chunks(fileId).doc(String(part))));
    return Buffer.concat(stored.flatMap(chunk => (chunk.exists ? [chunk.get('bytes')] : [])));
  },

  async remove(fileId) {
    const parts = await blobs.storedParts(fileId);
    await Promise.all(parts.map(part => chunks(fileId).doc(String(part)).delete()));
  },
};
