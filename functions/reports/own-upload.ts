import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { CheckedActor } from '@/functions/core/operation';
import { fileGone, readyFile, type StoredFile } from '@/functions/media/files';
import { AppError } from '@/lib/errors';
import type { Purpose } from '@/lib/media/paths';

export const alreadyUsed = () =>
  new AppError('conflict', 'This upload is already in use. Choose the file again.');

/** A finished upload of the actor's that no record has claimed yet. */
export async function ownUpload(
  path: string,
  purpose: Purpose,
  actor: CheckedActor,
  read?: DocumentSnapshot
): Promise<StoredFile> {
  const file = await readyFile(path, read);
  if (file.uploaderId !== actor.id || file.purpose !== purpose) throw fileGone();
  if (file.expiresAt === null) throw alreadyUsed();
  return file;
}
