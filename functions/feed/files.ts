import { FieldValue } from 'firebase-admin/firestore';

import { toStored, type Writer } from '@/functions/core/firestore';
import { blobs } from '@/functions/media/blob-store';
import { createOnce } from '@/functions/media/create-once';
import {
  fileRef,
  findFile,
  newFile,
  readBytes,
  readyFile,
  sha256Of,
  writeBytes,
} from '@/functions/media/files';
import type { Pdf } from '@/lib/feed/plan/facts';
import { LABORATORY, mediaPath } from '@/lib/media/paths';
import { DAY } from '@/lib/time';

import { FEED_ACTOR } from './records';

/** A file that is claimed cannot be published, so a message's file has a distant expiry instead. */
const WHILE_ITS_MESSAGE_LASTS = 3650 * DAY;

/** A file's place comes from its message, so a second try finds it, and it is published only once. */
export function placeFor(messageId: string, bytes: Uint8Array, position = 0): Pdf {
  const hash = sha256Of(bytes).slice(0, 20);
  const fileId = `${messageId}-${position}-${hash}`;
  const uploaderId = FEED_ACTOR.id;
  return {
    hash,
    path: mediaPath({ purpose: 'report', accountId: LABORATORY, uploaderId, fileId }),
  };
}

export const readFile = (path: string) => readyFile(path).then(readBytes);

/** Stores a file as an upload of the feed's. Resolves to false if it is a published report by now. */
export async function stageFile(path: string, bytes: Uint8Array, mime: string): Promise<boolean> {
  const file = newFile(path, { size: bytes.length, sha256: sha256Of(bytes), mime });
  const earlier = (await createOnce(fileRef(path), toStored(file))) ? null : await findFile(path);
  if (earlier?.expiresAt === null) return false;
  if (earlier?.state !== 'ready' || earlier.expiresAt < Date.now()) {
    await writeBytes(file, bytes);
    const renewed = earlier && earlier.expiresAt < Date.now() && { expiresAt: file.expiresAt };
    await fileRef(path).update(toStored({ id: file.id, state: 'ready', ...renewed }));
  }
  return true;
}

export const keepFile = (writer: Writer, path: string) =>
  writer.update(fileRef(path), { expiresAt: new Date(Date.now() + WHILE_ITS_MESSAGE_LASTS) });

/** Whether a PDF can still be published. After a long wait, it is made to be stamped afresh. */
export async function reopenPdf(path: string): Promise<boolean> {
  const record = await fileRef(path).get();
  // Its stamped copy is an ordinary upload, which is swept after two days.
  if (record.get('prepared') && (record.updateTime?.toMillis() ?? 0) < Date.now() - DAY) {
    await record.ref.update({ prepared: FieldValue.delete() });
  }
  return record.get('expiresAt') !== null;
}

/** Erases an expired message's file, unless that became a report. */
export async function dropFile(path: string) {
  const record = await fileRef(path).get();
  if (!record.get('expiresAt')) return;
  await blobs.remove(record.id);
  await record.ref.delete();
}
