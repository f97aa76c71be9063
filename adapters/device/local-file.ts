import { File } from 'expo-file-system';

import type { LocalFile } from '@/ports/device';

export const UNKNOWN_TYPE = 'application/octet-stream';

/** Measures the file itself: the size that an Android provider reports can be missing or wrong. */
export function localFile(uri: string, name: string, mime: string | undefined): LocalFile {
  return { uri, name, mime: mime ?? UNKNOWN_TYPE, size: new File(uri).size };
}
