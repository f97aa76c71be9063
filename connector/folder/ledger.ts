import { appendFile, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { parseJson } from '@/lib/json';
import { DAY } from '@/lib/time';

import { privateFolder, writeSafely } from '../disk';
import { unlessMissing } from '../problem';

import { hashOf, type Look } from './files';

/** A share that is away can look like an empty folder, so a file is not forgotten at once. */
const REMEMBERED_MS = 30 * DAY;

const headingSchema = z.object({ since: z.number() });
const entrySchema = z.object({
  name: z.string(),
  size: z.number(),
  mtimeMs: z.number(),
  ctimeMs: z.number(),
  /** Null for a file that has not been read. */
  hash: z.string().nullable(),
  goneAt: z.number().optional(),
});

type Entry = z.infer<typeof entrySchema>;

/** What stays the same when a file is moved to another subfolder. */
const markOf = ({ name, size, mtimeMs }: Look) => `${size} ${mtimeMs} ${basename(name)}`;

/**
 * The files of a folder that have been dealt with, a line each. At the first start it begins with
 * those that `alreadyThere` gives. Losing its last lines only sends those files again.
 */
export async function openLedger(
  dataFolder: string,
  folder: string,
  alreadyThere: () => Promise<Look[]>
) {
  const path = join(await privateFolder(join(dataFolder, 'seen')), `${hashOf(folder)}.jsonl`);
  const [first, ...lines] = (await readFile(path, 'utf8').catch(unlessMissing))?.split('\n') ?? [];
  const heading = parseJson(headingSchema, first);
  const since = heading?.since ?? Date.now();
  const byName = new Map<string, Entry>();
  const byMark = new Map<string, Entry>();
  let tidiedAt = 0;

  function remember(entry: Entry | null) {
    if (!entry) return;
    byName.set(entry.name, entry);
    byMark.set(markOf(entry), entry);
  }
  // Each line begins with its line end, so that one cut short spoils no other.
  const asLines = (entries: Entry[]) => entries.map(it => `\n${JSON.stringify(it)}`).join('');
  const save = () => writeSafely(path, JSON.stringify({ since }), asLines([...byName.values()]));

  if (heading) {
    for (const line of lines) remember(parseJson(entrySchema, line));
  } else {
    for (const look of await alreadyThere()) remember({ ...look, hash: null });
    await save();
  }

  return {
    /** When this folder was first watched. */
    since,
    get: (name: string) => byName.get(name),
    /** The file that had this name, or else the one that may have been moved here. */
    earlier: (look: Look) => byName.get(look.name) ?? byMark.get(markOf(look)),

    async note(entries: Entry[]) {
      entries.forEach(remember);
      await appendFile(path, asLines(entries));
    },

    /** Once a day, forgets the files that have long been gone. */
    async tidy(names: string[]) {
      const now = Date.now();
      if (now - tidiedAt < DAY) return;
      tidiedAt = now;
      const present = new Set(names);
      const entries = [...byName.values()];
      byName.clear();
      byMark.clear();
      for (const entry of entries) {
        const goneAt = present.has(entry.name) ? undefined : (entry.goneAt ?? now);
        if (now - (goneAt ?? now) < REMEMBERED_MS) remember({ ...entry, goneAt });
      }
      await save();
    },
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
