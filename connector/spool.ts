import { EventEmitter, once } from 'node:events';
import { readdir, readFile, rename, rm, stat, unlink } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';
import { z } from 'zod';

import { ITEM_KINDS } from '@/lib/feed/protocol';
import { parseJson } from '@/lib/json';

import { privateFolder, UNFINISHED, writeSafely } from './disk';
import { unlessMissing } from './problem';

/** The first line of an item's file. Its bytes follow, as they came. */
const headingSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  fileName: z.string().optional(),
  /** When a PDF was written, or a message came. */
  originAt: z.number().optional(),
  size: z.number(),
});

export type Item = Omit<z.infer<typeof headingSchema>, 'size'> & { bytes: Buffer };
type QueuedItem = Item & { number: number };

const fileOf = (number: number) => `${String(number).padStart(12, '0')}.item`;
const numbersIn = (files: string[]) =>
  files
    .filter(file => /^\d{12}\.item$/.test(file))
    .map(file => parseInt(file, 10))
    .sort((a, b) => a - b);

/** What waits for the server, a file to an item. Only their numbers are kept in memory. */
export async function openSpool(dataFolder: string, log: (line: string) => void) {
  const queue = await privateFolder(join(dataFolder, 'queue'));
  // Made at each use, since people clear it by deleting it.
  const refused = () => privateFolder(join(dataFolder, 'refused'));
  const pathOf = (number: number) => join(queue, fileOf(number));

  const found = await readdir(queue);
  for (const file of found) if (file.endsWith(UNFINISHED)) await rm(join(queue, file));
  const waiting = numbersIn(found);
  let last = Math.max(waiting.at(-1) ?? 0, numbersIn(await readdir(await refused())).at(-1) ?? 0);
  const inTurn = pLimit(1);
  const events = new EventEmitter();

  function forget(number: number) {
    const place = waiting.indexOf(number);
    if (place >= 0) waiting.splice(place, 1);
  }

  async function setAside(number: number, why: string) {
    await rename(pathOf(number), join(await refused(), fileOf(number)));
    forget(number);
    log(`${fileOf(number)} is kept in the refused folder: ${why}.`);
  }

  async function read(number: number): Promise<QueuedItem | null> {
    const file = await readFile(pathOf(number)).catch(unlessMissing);
    if (!file) {
      forget(number);
      log(`${fileOf(number)} was taken out of the queue by something else, and is not sent.`);
      return null;
    }
    const start = file.indexOf('\n') + 1;
    const heading = parseJson(headingSchema, file.toString('utf8', 0, start));
    if (heading?.size === file.length - start) {
      return {
        number,
        kind: heading.kind,
        fileName: heading.fileName,
        originAt: heading.originAt,
        bytes: file.subarray(start),
      };
    }
    await setAside(number, 'it was damaged on the disk');
    return null;
  }

  return {
    /** Resolves once the item is safely on disk. */
    add: ({ bytes, originAt = Date.now(), ...heading }: Item) =>
      inTurn(async () => {
        const number = ++last;
        const firstLine = `${JSON.stringify({ ...heading, originAt, size: bytes.length })}\n`;
        await writeSafely(pathOf(number), firstLine, bytes);
        waiting.push(number);
        events.emit('added');
      }),

    /** The oldest items that fit these limits, or the oldest alone. It waits until there is one. */
    async oldest(maxItems: number, maxBytes: number, signal: AbortSignal) {
      const items: QueuedItem[] = [];
      let bytes = 0;
      while (items.length === 0) {
        if (waiting.length === 0) await once(events, 'added', { signal });
        for (const number of waiting.slice(0, maxItems)) {
          const item = await read(number);
          if (!item) continue;
          bytes += item.bytes.length;
          if (items.length === 0 || bytes <= maxBytes) items.push(item);
          if (bytes > maxBytes) break;
        }
      }
      return items as [QueuedItem, ...QueuedItem[]];
    },

    remove: (items: QueuedItem[]) =>
      Promise.all(
        items.map(async ({ number }) => {
          await unlink(pathOf(number)).catch(unlessMissing);
          forget(number);
        })
      ),

    setAside,

    /** Keeps something that cannot go on, and never was in the queue, with the refused items. */
    keepRefused: async (name: string, text: string) =>
      writeSafely(join(await refused(), name), text),

    async standing() {
      const [first] = waiting;
      const queued = waiting.length;
      const oldest = first === undefined ? null : await stat(pathOf(first)).catch(unlessMissing);
      return {
        queued,
        oldestMs: oldest && Math.max(0, Math.round(Date.now() - oldest.mtimeMs)),
        refused: (await readdir(await refused())).length,
      };
    },
  };
}

export type Spool = Awaited<ReturnType<typeof openSpool>>;
