import { attachmentName, checkIsTable } from '@/lib/chat/attachment-name';
import { checkSize, isImage, MAX_ORIGINAL_BYTES, MIME } from '@/lib/media/file-types';
import type { LocalFile, LocalImage } from '@/ports/device';
import { readChecked } from '@/services/media/uploads';
import type { Session } from '@/services/session/session';

/** A picked file that has passed the checks, as it will be sent. */
export interface PreparedFile extends LocalFile {
  thumbnail: LocalImage | null;
}

export const PHOTO = { longEdge: 2048, format: 'jpeg', quality: 0.8 } as const;
export const THUMBNAIL = { longEdge: 480, format: 'jpeg', quality: 0.6 } as const;

async function preparePhoto({ ports }: Session, picked: LocalFile): Promise<PreparedFile> {
  const photo = await ports.device.images.shrink(picked, PHOTO);
  const thumbnail = await ports.device.images.shrink(photo, THUMBNAIL);
  return { ...photo, name: attachmentName(photo.name, photo.mime), thumbnail };
}

/** Checks a file. A picture is redrawn, whichever picker it came from, so that it has no location. */
export async function prepareFile(session: Session, picked: LocalFile): Promise<PreparedFile> {
  if (isImage(picked.mime)) {
    checkSize(picked, picked.name, MAX_ORIGINAL_BYTES);
    return preparePhoto(session, picked);
  }
  const { bytes, mime } = await readChecked(session, 'chat', picked);
  if (isImage(mime)) return preparePhoto(session, picked);
  if (mime === MIME.csv) checkIsTable(picked.name, bytes);
  const name = attachmentName(picked.name, mime);
  return { uri: picked.uri, name, mime, size: bytes.length, thumbnail: null };
}
