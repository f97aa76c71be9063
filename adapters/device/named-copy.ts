import { File } from 'expo-file-system';

import type { NamedFile } from '@/ports/device';

import { storageError } from './errors';
import { placeForCopy } from './temporary';

const UNSAFE = /[\p{Cc}\p{Cs}"*/:<>?\\|]+/gu;
/** File systems allow 255 bytes. This leaves room for a " (2)". */
const MAX_BYTES = 240;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

/** A label as a name that any file system takes. A long one keeps its start and its end. */
function fileNameFor(label: string): string {
  const letters = [...label.replace(UNSAFE, '-').replace(/^[.\s]+/, '')];
  while (byteLength(letters.join('')) > MAX_BYTES) letters.splice(letters.length / 2, 1);
  return letters.join('') || 'File';
}

/**
 * Other apps show a file's name on disk, and Android's share provider serves only the cache, so
 * whatever leaves the app is first copied there under its label.
 */
export function namedCopy(file: NamedFile): NamedFile {
  const name = fileNameFor(file.name);
  try {
    const source = new File(file.uri);
    const copy = placeForCopy(source, name);
    source.copy(copy);
    return { ...file, uri: copy.uri, name };
  } catch (error) {
    throw storageError(error, 'unexpected');
  }
}
