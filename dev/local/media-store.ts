import { AppError } from '@/lib/errors';
import { checkFile, checkSize } from '@/lib/media/file-types';
import { parseMediaPath } from '@/lib/media/paths';
import type { Files } from '@/ports/device';
import type { MediaStore } from '@/ports/media-store';

const placeOf = (path: string) => `local-media/${path}`;
const same = (a: Uint8Array, b: Uint8Array) =>
  a.length === b.length && a.every((byte, at) => byte === b[at]);

/** A MediaStore with no server: files stay in the app's document directory, behind file URLs. */
export const localMediaStore = (files: Files): MediaStore => ({
  async put(path, bytes, mime, { onProgress, signal } = {}) {
    checkSize({ size: bytes.length, mime });
    checkFile(parseMediaPath(path).purpose, bytes);
    if (signal?.aborted) throw new AppError('offline', 'The upload was stopped.');
    const stored = await files.find(placeOf(path));
    if (stored && !same(await files.read(stored), bytes)) throw new AppError('conflict');
    await files.write(placeOf(path), bytes);
    onProgress?.(bytes.length);
  },

  async getUrl(path) {
    const uri = await files.find(placeOf(path));
    if (!uri) throw new AppError('not_found');
    return uri;
  },

  remove: path => files.remove(placeOf(path)),
});
