import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

import { retry } from 'es-toolkit/function/retry';

/** The ending of a file that is still being written. */
export const UNFINISHED = '.part';

const onWindows = process.platform === 'win32';

/** A folder that only the connector's own user can read, since it holds patient data. */
export async function privateFolder(path: string): Promise<string> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  return path;
}

/** Makes a rename outlast a power cut. Windows, and some shares, cannot do this for a folder. */
async function syncFolder(path: string) {
  if (onWindows) return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EINVAL') throw error;
  } finally {
    await folder.close();
  }
}

/** Resolves once the file is on the disk itself. It is there whole or not at all. */
export async function writeSafely(path: string, ...pieces: (string | Uint8Array)[]) {
  const unfinished = path + UNFINISHED;
  try {
    const file = await open(unfinished, 'w');
    try {
      for (const piece of pieces) await file.writeFile(piece);
      await file.sync();
    } finally {
      await file.close();
    }
    // On Windows, a virus scanner holds a new file for a moment.
    const move = () => rename(unfinished, path);
    await (onWindows ? retry(move, { retries: 10, delay: 100 }) : move());
    await syncFolder(dirname(path));
  } catch (error) {
    await rm(unfinished, { force: true }).catch(() => {});
    throw error;
  }
}
