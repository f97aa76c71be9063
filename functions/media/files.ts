import { createHash, randomUUID } from 'node:crypto';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { db, toStored, type Writer } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';
import { time } from '@/lib/fields';
import { partNumbers, partRange } from '@/lib/media/parts';
import { LABORATORY, mediaPath, parseMediaPath, type Purpose } from '@/lib/media/paths';
import { readStored } from '@/lib/stored';
import { DAY } from '@/lib/time';

import { blobs } from './blob-store';

const fileSchema = z.object({
  id: z.string(),
  path: z.string(),
  purpose: z.string(),
  uploaderId: z.string(),
  /** The account that may open it; with none, only staff may. */
  clientAccountId: z.string().nullable(),
  state: z.enum(['uploading', 'ready']),
  size: z.number(),
  sha256: z.string(),
  mime: z.string(),
  /** A file that no record has claimed by then is abandoned. */
  expiresAt: time.nullable(),
});

export type StoredFile = z.infer<typeof fileSchema>;

const UNCLAIMED_LIFE = 2 * DAY;
const SWEPT_AT_ONCE = 5;

export const fileRef = (path: string) => db.collection('media').doc(parseMediaPath(path).fileId);
export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
export const fileGone = () => new AppError('not_found', 'This file is no longer available.');

export function newFile(
  path: string,
  content: Pick<StoredFile, 'size' | 'sha256' | 'mime'>
): StoredFile {
  const { purpose, accountId, uploaderId, fileId } = parseMediaPath(path);
  const { size, sha256, mime } = content;
  return {
    id: fileId,
    path,
    purpose,
    uploaderId,
    clientAccountId: purpose === 'chat' ? accountId : null,
    state: 'uploading',
    size,
    sha256,
    mime,
    expiresAt: Date.now() + UNCLAIMED_LIFE,
  };
}

/**
 * Claims a chat file if a message carries it, and says whether one does. A phone writes its message
 * itself, so the claim follows by a trigger, and a trigger can be late or dead.
 */
export async function claimIfSent(file: DocumentSnapshot): Promise<boolean> {
  if (file.get('purpose') !== 'chat' || file.get('state') !== 'ready') return false;
  const path: string = file.get('path');
  return db.runTransaction(async tx => {
    for (const field of ['attachmentPath', 'attachment.thumbnail.path']) {
      const carrying = db.collection('messages').where(field, '==', path).limit(1);
      const [message] = (await tx.get(carrying)).docs;
      if (!message) continue;
      claimFile(tx, path, message.get('clientAccountId'));
      return true;
    }
    return false;
  });
}

const hasExpired = ({ expiresAt }: StoredFile) => (expiresAt ?? Infinity) < Date.now();

/**
 * The record at a path, or null if the path is unused. A removed file's path stays used. Whoever has
 * just read the document can hand it in.
 */
export async function findFile(path: string, read?: DocumentSnapshot): Promise<StoredFile | null> {
  const record = read ?? (await fileRef(path).get());
  if (!record.exists) return null;
  if (record.get('path') !== path || record.get('state') === 'removed') throw fileGone();
  const file = readStored(fileSchema, record);
  return hasExpired(file) && (await claimIfSent(record)) ? { ...file, expiresAt: null } : file;
}

export async function readyFile(path: string, read?: DocumentSnapshot): Promise<StoredFile> {
  const file = await findFile(path, read);
  if (file?.state !== 'ready' || hasExpired(file)) throw fileGone();
  return file;
}

export async function readBytes({ path, size }: Pick<StoredFile, 'path' | 'size'>) {
  const bytes = await blobs.read(fileRef(path).id, partNumbers(size));
  if (bytes.length !== size) throw fileGone();
  return bytes;
}

export const writeBytes = (file: StoredFile, bytes: Uint8Array) =>
  Promise.all(
    partNumbers(file.size).map(part =>
      blobs.writePart(file.id, part, bytes.subarray(...partRange(file.size, part)))
    )
  );

/** Stores a file that the server made. Like an upload, it lasts only if a record claims it. */
export async function storeFile(
  purpose: Purpose,
  uploaderId: string,
  bytes: Uint8Array,
  mime: string
) {
  const path = mediaPath({ purpose, accountId: LABORATORY, uploaderId, fileId: randomUUID() });
  const file = newFile(path, { size: bytes.length, sha256: sha256Of(bytes), mime });
  // Nobody knows the path until this returns, so the record can say "ready" from the start.
  await fileRef(path).create(toStored({ ...file, state: 'ready' }));
  await writeBytes(file, bytes);
  return path;
}

/** Keeps a file for good, and says which account may open it. */
export function claimFile(writer: Writer, path: string, clientAccountId: string | null) {
  writer.update(fileRef(path), { expiresAt: null, clientAccountId });
}

const withdrawn = () => ({ state: 'removed', expiresAt: new Date() });

/** Stops a file's links in the commit that drops its record. `removeFile` or a sweep erases it. */
export function withdrawFile(writer: Writer, path: string) {
  writer.set(fileRef(path), withdrawn());
}

/** Links stop at once. If this is cut short, the expiry lets a later sweep finish it. */
export async function removeFile(path: string) {
  const ref = fileRef(path);
  await ref.set(withdrawn());
  await blobs.remove(ref.id);
  await ref.set({ state: 'removed' });
}

export async function sweepAbandonedFiles() {
  const expired = db.collection('media').where('expiresAt', '<', new Date()).limit(SWEPT_AT_ONCE);
  for (const record of (await expired.get()).docs) {
    if (await claimIfSent(record)) continue;
    await blobs.remove(record.id);
    // An abandoned path is freed, so that a phone that was away for long can send its file again.
    await (record.get('state') === 'removed'
      ? record.ref.set({ state: 'removed' })
      : record.ref.delete());
  }
}
