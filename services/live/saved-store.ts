import { groupBy } from 'es-toolkit/array/groupBy';
import { z } from 'zod';

import { savedCountSchema } from '@/lib/live/counts';
import { savedExtentSchema } from '@/lib/live/extents';
import type { SavedRows } from '@/lib/live/row-set';
import type { Row } from '@/lib/live/view';
import type { EntryName, Mirror } from '@/services/storage/mirror';

import type { Source } from './types';

/** Few enough that a change rewrites little, and enough that a start reads few entries. */
const ROWS_IN_A_BUCKET = 8;

const headSchema = z.object({
  /** For each bucket, the number of the save that last wrote it. */
  saves: z.record(z.string(), z.number()),
  cursors: z.object({ changes: z.number().nullable(), removals: z.number().nullable() }),
  extents: z.array(savedExtentSchema),
  counts: z.array(savedCountSchema),
});

export type SavedStore<T> = SavedRows<T> & Omit<z.infer<typeof headSchema>, 'saves'>;

interface Bucket<T> {
  save: number;
  rows: T[];
  unchecked: string[];
}

const hashOf = (id: string) =>
  [...id].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) >>> 0, 0);

const isSame = <T>(a: T[], b: T[]) => a.length === b.length && a.every((it, n) => it === b[n]);

/**
 * A store's copy in the mirror: its rows in small buckets, and a head with all else. A save writes
 * the head and the buckets that changed. The head names the save of each bucket, so that one which
 * is lost, damaged or from another save is noticed, and no list then counts as having been read.
 */
export function savedStore<T extends Row>(
  mirror: Mirror,
  { name, schema, keep }: Pick<Source<T>, 'name' | 'schema' | 'keep'>
) {
  const entry = (part: string): EntryName => `cache/${name}/${part}`;
  const bucketCount = Math.ceil(keep / ROWS_IN_A_BUCKET);
  /** What the mirror holds. Null is a bucket that cannot be trusted, and must be replaced. */
  let written = new Map<string, Bucket<T> | null>();
  let writtenHead = '';
  let lastSave = 0;
  const buckets = new WeakMap<T, number>();

  function bucketOf(row: T) {
    if (!buckets.has(row)) buckets.set(row, hashOf(row.id) % bucketCount);
    return String(buckets.get(row));
  }

  return {
    async read(): Promise<SavedStore<T> | null> {
      const bucketSchema = z.object({
        save: z.number(),
        rows: z.array(schema),
        unchecked: z.array(z.string()),
      });
      const { entries, damaged } = await mirror.readAll(entry(''), bucketSchema.or(headSchema));
      const found = entries.get(entry('head'));
      const head = found && 'saves' in found ? found : null;

      for (const entryName of [...entries.keys(), ...damaged]) {
        const [key, value] = [entryName.slice(entry('').length), entries.get(entryName)];
        const bucket = value && 'rows' in value ? value : null;
        lastSave = Math.max(lastSave, bucket?.save ?? 0);
        if (key !== 'head') written.set(key, bucket?.save === head?.saves[key] ? bucket : null);
      }
      if (!head) return null;

      lastSave = Math.max(lastSave, ...Object.values(head.saves));
      const sound = [...written.values()].filter(bucket => bucket !== null);
      return {
        rows: sound.flatMap(bucket => bucket.rows),
        unchecked: sound.flatMap(bucket => bucket.unchecked),
        extents: sound.length === Object.keys(head.saves).length ? head.extents : [],
        cursors: head.cursors,
        counts: head.counts,
      };
    },

    async write({ rows: all, unchecked: allUnchecked, ...rest }: SavedStore<T>) {
      const save = ++lastSave;
      const isUnchecked = new Set(allUnchecked);
      const before = written;
      const after = new Map<string, Bucket<T>>();
      for (const [key, rows] of Object.entries(groupBy(all, bucketOf))) {
        const unchecked = rows.map(row => row.id).filter(id => isUnchecked.has(id));
        const old = before.get(key);
        const unchanged = old && isSame(old.rows, rows) && isSame(old.unchecked, unchecked);
        after.set(key, unchanged ? old : { save, rows, unchecked });
      }
      const changed = [...new Set([...before.keys(), ...after.keys()])].filter(
        key => before.get(key) !== after.get(key)
      );
      const saves = Object.fromEntries([...after].map(([key, bucket]) => [key, bucket.save]));
      const head = { saves, ...rest };
      if (changed.length === 0 && JSON.stringify(head) === writtenHead) return;

      [written, writtenHead] = [after, JSON.stringify(head)];
      await mirror
        .writeMany([
          ...changed.map(key => [entry(key), after.get(key) ?? null] as const),
          [entry('head'), head],
        ])
        .catch(() => {
          changed.forEach(key => written.set(key, null));
          writtenHead = '';
        });
    },
  };
}
