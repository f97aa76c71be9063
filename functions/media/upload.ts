import { difference } from 'es-toolkit/array/difference';

import { checkCaller, canAccessAccount, type Caller } from '@/functions/core/caller';
import { db, toStored } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { AppError } from '@/lib/errors';
import type { mediaCalls } from '@/lib/media/contract';
import { checkFile, checkSize } from '@/lib/media/file-types';
import { partNumbers, partRange } from '@/lib/media/parts';
import { parseMediaPath } from '@/lib/media/paths';
import type { Profile } from '@/lib/people/profile';
import { can } from '@/lib/roles';

import { spendAllowance } from './allowance';
import { blobs } from './blob-store';
import { createOnce } from './create-once';
import {
  fileGone,
  fileRef,
  findFile,
  newFile,
  readBytes,
  sha256Of,
  sweepAbandonedFiles,
  writeBytes,
  type StoredFile,
} from './files';
import { issueTicket } from './tickets';

function checkUploader(path: string, caller: Profile) {
  const { purpose, accountId, uploaderId } = parseMediaPath(path);
  const allowed = {
    chat: canAccessAccount(caller, accountId),
    report: can(caller, 'publishReports'),
    letterhead: can(caller, 'changeLetterhead'),
  };
  if (uploaderId !== caller.id || !allowed[purpose]) throw new AppError('forbidden');
}

/** Forgets an upload, so that the same path can start again. */
async function discard(file: StoredFile) {
  await blobs.remove(file.id);
  await fileRef(file.path).delete();
}

/** Resolves to false if another request got there first. Reports never wait on an allowance. */
function create(file: StoredFile, uploader: Profile): Promise<boolean> {
  const ref = fileRef(file.path);
  if (file.purpose !== 'chat') return createOnce(ref, toStored(file));
  return db.runTransaction(async tx => {
    if ((await tx.get(ref)).exists) return false;
    await spendAllowance(tx, uploader, file.size);
    tx.create(ref, toStored(file));
    return true;
  });
}

async function begin(fresh: StoredFile, uploader: Profile): Promise<StoredFile> {
  const known = await findFile(fresh.path);
  if (known && (known.expiresAt ?? Infinity) > Date.now()) {
    if (known.sha256 === fresh.sha256 && known.size === fresh.size) return known;
    throw new AppError('conflict', 'Another file is already stored in this place.');
  }
  if (known) await discard(known);
  return (await create(fresh, uploader)) ? fresh : begin(fresh, uploader);
}

async function finish(file: StoredFile, inline: Buffer | null) {
  const bytes = inline ?? (await readBytes(file));
  let mime: string;
  try {
    if (bytes.length !== file.size || sha256Of(bytes) !== file.sha256) {
      throw new AppError('unexpected', 'The file was damaged on its way. Try again.');
    }
    mime = checkFile(parseMediaPath(file.path).purpose, bytes);
  } catch (error) {
    await discard(file);
    throw error;
  }
  if (inline) await writeBytes(file, inline);

  const ref = fileRef(file.path);
  const kept = await db.runTransaction(async tx => {
    const record = await tx.get(ref);
    if (!record.exists || record.get('state') === 'removed') return false;
    tx.update(ref, { state: 'ready', mime });
    return true;
  });
  if (!kept) await dropLateBytes(file.id);
}

/** A file can be removed while its bytes are still arriving; those must not stay behind. */
async function dropLateBytes(fileId: string): Promise<never> {
  await blobs.remove(fileId);
  throw fileGone();
}

/** Finishes a file whose bytes are all at hand, or says which parts to send. */
async function advance(
  file: StoredFile,
  user: Caller,
  base64: string | null | undefined,
  storedParts: () => Promise<number[]>
) {
  const { path, size } = file;
  if (file.state === 'uploading') {
    const missing = base64 ? [] : difference(partNumbers(size), await storedParts());
    if (missing.length > 0) {
      return { missing, ticket: issueTicket({ method: 'PUT', path, size, user }) };
    }
    await finish(file, base64 ? Buffer.from(base64, 'base64') : null);
  }
  return { missing: [], ticket: '' };
}

export const upload: Handler<typeof mediaCalls.upload> = async (input, caller) => {
  const { path, base64 } = input;
  checkUploader(path, caller);
  checkSize(input);
  const fresh = newFile(path, input);
  const file = await begin(fresh, caller);
  if (file !== fresh) return advance(file, caller, base64, () => blobs.storedParts(file.id));
  // A deletion that locked the user out meanwhile may already have looked for their files.
  if (file.purpose === 'chat') await checkCaller(caller);
  const [answer] = await Promise.all([
    advance(file, caller, base64, async () => []),
    sweepAbandonedFiles(),
  ]);
  return answer;
};

/** Resolves to whether the whole file is now stored. */
export async function receivePart(
  grant: { path: string; size: number },
  part: number,
  bytes: Buffer
): Promise<boolean> {
  const { path, size } = grant;
  const [start, end] = partRange(size, part);
  if (!partNumbers(size).includes(part) || bytes.length !== end - start) {
    throw new AppError('invalid', 'This part does not belong to the file.');
  }
  // Most reports are one part, and finishing them here saves the phone a round trip.
  if (bytes.length === size) {
    const file = await findFile(path);
    if (!file) throw fileGone();
    if (file.state === 'uploading') await finish(file, bytes);
    return true;
  }
  const ref = fileRef(path);
  await blobs.writePart(ref.id, part, bytes);
  // Checked after the write, so that no removal can slip in between the check and the bytes.
  const record = await ref.get();
  if (!record.exists || record.get('state') === 'removed') await dropLateBytes(ref.id);
  return false;
}
