import { checkFile, checkSize } from '@/lib/media/file-types';
import { LABORATORY, mediaPath, parseMediaPath, type Purpose } from '@/lib/media/paths';
import type { LocalFile } from '@/ports/device';
import type { PutOptions } from '@/ports/media-store';
import { mediaOf, type Session } from '@/services/session/session';

/** A file on its way to the laboratory. */
export interface Sending {
  path: string;
  /** Whether the file arrived without a retry. */
  firstTry: Promise<boolean>;
  /** Resolves once the file is there, resuming the upload if it had failed. */
  sent(): Promise<void>;
}

export const newMediaPath = ({ user, ports }: Session, purpose: Purpose, accountId = LABORATORY) =>
  mediaPath({ purpose, accountId, uploaderId: user.id, fileId: ports.newId() });

/** Reads a picked file and checks its size and real type, as the server will. */
export async function readChecked({ ports }: Session, purpose: Purpose, file: LocalFile) {
  // By its stated size first, so that a huge file is refused without being read.
  if (file.size > 0) checkSize(file, file.name);
  const bytes = await ports.device.files.read(file.uri);
  return { bytes, mime: checkFile(purpose, bytes, file.name) };
}

export async function uploadFile(
  session: Session,
  path: string,
  file: LocalFile,
  options?: PutOptions
) {
  const { bytes, mime } = await readChecked(session, parseMediaPath(path).purpose, file);
  await mediaOf(session).put(path, bytes, mime, options);
}
