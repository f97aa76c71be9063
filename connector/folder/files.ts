import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { unlessMissing } from '../problem';
import type { FolderSettings } from '../settings/settings';

/** What can be learnt of a file without reading it. `name` is its path within the folder. */
export interface Look {
  name: string;
  size: number;
  mtimeMs: number;
  ctimeMs: number;
}

export const hashOf = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 32);

/** As far as its size and its time of writing tell. */
export const isSameWriting = (a: Look, b: Look) => a.size === b.size && a.mtimeMs === b.mtimeMs;

/** A copy can keep a file's size and its time of writing, but not its time of change. */
export const isUntouched = (before: Look | null | undefined, now: Look) =>
  !!before && isSameWriting(before, now) && before.ctimeMs === now.ctimeMs;

/** A PDF ends by saying where its index is. One for the web also begins so, but with a nought. */
export const hasPdfEnding = (bytes: Buffer) =>
  /startxref\s+0*[1-9]\d*\s*%%EOF(?![^]*\bobj\b)/.test(bytes.subarray(-1024).toString('latin1'));

/** The PDFs in a folder, and how many subfolders were left out or could not be opened. */
export async function listPdfs({ path, subfolders, except }: FolderSettings) {
  const listing = { names: [] as string[], leftOut: 0, unreadable: [] as unknown[] };
  async function walk(within: string) {
    for (const entry of await readdir(join(path, within), { withFileTypes: true })) {
      const name = join(within, entry.name);
      // Programs name their unfinished and hidden files so.
      if (/^[.~]/.test(entry.name) || except.includes(join(path, name).toLowerCase())) continue;
      if (!entry.isDirectory()) {
        if (/\.pdf$/i.test(name)) listing.names.push(name);
      } else if (subfolders) {
        await walk(name).catch(error => listing.unreadable.push(error));
      } else {
        listing.leftOut++;
      }
    }
  }
  await walk('');
  return listing;
}

export async function lookAt(folder: string, name: string): Promise<Look | null> {
  const found = await stat(join(folder, name)).catch(unlessMissing);
  if (!found?.isFile()) return null;
  return { name, size: found.size, mtimeMs: found.mtimeMs, ctimeMs: found.ctimeMs };
}

/** Null if the file has changed since that look, or while it was being read. */
export async function readAsSeen(folder: string, look: Look): Promise<Buffer | null> {
  const bytes = await readFile(join(folder, look.name)).catch(unlessMissing);
  const isAsSeen =
    bytes?.length === look.size && isUntouched(await lookAt(folder, look.name), look);
  return isAsSeen ? bytes : null;
}
