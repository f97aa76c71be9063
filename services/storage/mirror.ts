import pLimit from 'p-limit';
import type { z } from 'zod';

import { AppError } from '@/lib/errors';
import { parseJson } from '@/lib/json';
import { inSlices } from '@/lib/slices';
import type { KeyValueStore } from '@/ports/storage';

import { entryKeyOf, fromRows, rowKeys, toRows, userRoot } from './layout';

/**
 * `cache/` can be fetched again, and gives way when the phone is full. `kept/` stays until
 * sign-out. `unsent/`, and the drafts in `kept/`, also outlast a forced sign-out.
 */
export type EntryName = `${'cache' | 'kept' | 'unsent'}/${string}`;

type Change = [name: EntryName, text: string];

/** Stands for an entry between the write that removes it and the removal of its key. */
const REMOVED = '';

const isCache = (name: string) => name.startsWith('cache/');
/** The menu is a copy of the server's too, but it does not give way. */
const isFetched = (name: string) => isCache(name) || /^kept\/menu($|[/#])/.test(name);
/** What the user wrote, which no server could give back. */
const isUnsent = (name: string) => /^(unsent\/|kept\/draft\/|kept\/(quote|bookings)$)/.test(name);

/** One user's data on this phone. Operations run one at a time, in the order asked. */
export function createMirror(storage: KeyValueStore, userId: string) {
  const root = userRoot(userId);
  const nameOf = (key: string) => key.slice(root.length) as EntryName;
  const inTurn = pLimit(1);
  /** The keys of long entries' later rows, so that a write need not read what it replaces. */
  let laterRows: string[] | undefined;
  let wiped = false;
  let isDropped = (_name: string) => false;

  const keysUnder = async (prefix = '') =>
    (await storage.getAllKeys()).filter(key => key.startsWith(root + prefix));
  const getRows = async (keys: string[]) =>
    new Map(keys.length > 0 ? await storage.multiGet(keys) : []);

  async function removeWhere(matches: (name: string) => boolean) {
    const doomed = (await keysUnder()).filter(key => matches(nameOf(key)));
    if (doomed.length > 0) await storage.multiRemove(doomed);
  }

  /** Until the next start: a change saved after this would pass for a whole cache. */
  function drop(matches: typeof isDropped) {
    const earlier = isDropped;
    isDropped = name => earlier(name) || matches(name);
    return removeWhere(matches);
  }

  async function store(asked: Change[]) {
    const changes = asked.filter(([name]) => !isDropped(name));
    if (wiped || changes.length === 0) return;
    const isLaterRow = (key: string) => key !== entryKeyOf(key);
    laterRows ??= (await keysUnder()).filter(isLaterRow);

    const rows = new Map(changes.flatMap(([name, text]) => toRows(root + name, text)));
    const removed = changes.filter(([, text]) => text === REMOVED).map(([name]) => root + name);
    const leftOver = laterRows.filter(key => rows.has(entryKeyOf(key)) && !rows.has(key));
    if (removed.length < changes.length) await storage.multiSet([...rows]);
    laterRows = [
      ...laterRows.filter(key => !rows.has(entryKeyOf(key))),
      ...[...rows.keys()].filter(isLaterRow),
    ];
    if (removed.length + leftOver.length > 0) await storage.multiRemove([...removed, ...leftOver]);
  }

  /** Changes several entries in one write to storage. A null value removes its entry. */
  function writeMany(entries: Iterable<readonly [EntryName, unknown]>): Promise<void> {
    const changes = [...new Map(entries)].map(([name, value = null]): Change => [
      name,
      value === null ? REMOVED : JSON.stringify(value),
    ]);
    return inTurn(() =>
      store(changes)
        .catch(async () => {
          await drop(isCache);
          await store(changes);
        })
        .catch(() => {
          throw new AppError('unexpected', 'This phone is out of space. Free some and try again.');
        })
    );
  }

  return {
    /** Null if the entry is missing or damaged. It rejects if storage fails, which may pass. */
    read: <T>(name: EntryName, schema: z.ZodType<T>) =>
      inTurn(async (): Promise<T | null> => {
        const key = root + name;
        const first = await getRows([key]);
        const rest = await getRows(rowKeys(key, first.get(key) ?? '').slice(1));
        return parseJson(schema, fromRows(key, new Map([...first, ...rest])));
      }),

    /** Every entry whose name starts with the prefix, in the order of their names. */
    readAll: <T>(prefix: EntryName, schema: z.ZodType<T>) =>
      inTurn(async () => {
        const keys = (await keysUnder(prefix)).sort();
        const rows = await getRows(keys);
        const entries = new Map<EntryName, T>();
        const damaged: EntryName[] = [];
        function* parseEach() {
          for (const key of new Set(keys.map(entryKeyOf))) {
            const text = fromRows(key, rows);
            if (text === REMOVED) continue;
            const value = parseJson(schema, text);
            if (value === null) damaged.push(nameOf(key));
            else entries.set(nameOf(key), value);
            yield;
          }
        }
        // Checking a whole menu or cache in one go would freeze a cheap phone.
        await inSlices(parseEach());
        return { entries, damaged };
      }),

    writeMany,
    write: (name: EntryName, value: unknown) => writeMany([[name, value]]),
    remove: (name: EntryName) => writeMany([[name, null]]),
    /** Drops every copy of the server's records. */
    dropFetched: () => inTurn(() => drop(isFetched)),

    /** Nothing is written after this, so that a late save cannot bring data back. */
    wipe: ({ keepUnsent }: { keepUnsent: boolean }) =>
      inTurn(() => {
        wiped = true;
        return removeWhere(name => !(keepUnsent && isUnsent(name)));
      }),
  };
}

export type Mirror = ReturnType<typeof createMirror>;
