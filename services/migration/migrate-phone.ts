import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { FORMAT } from '@/lib/format';
import type { StorageProblem } from '@/lib/session/storage-problems';
import type { KeyValueStore } from '@/ports/storage';
import { entryKeyOf, parseKey, rootOf, toRows } from '@/services/storage/layout';

import type { Entry, PhoneStep } from './step';
import { TO_FORMAT_2 } from './to-format-2';
import { TO_FORMAT_3 } from './to-format-3';

const STEPS = [TO_FORMAT_2, TO_FORMAT_3];

/** An entry's key, and the keys of its rows. */
type Stored = [key: string, keys: string[]];

const entriesIn = (keys: string[]): Stored[] => Object.entries(groupBy(keys, entryKeyOf));

function changed({ changes }: PhoneStep, [name, value]: Entry, consulted: unknown[]) {
  const [, change] =
    Object.entries(changes).find(([it]) =>
      it.endsWith('/') ? name.startsWith(it) : name === it
    ) ?? [];
  try {
    return change && value !== null ? change(value as never, consulted) : value;
  } catch {
    // It was not of the old shape. Its schema will find it damaged, and it holds up nothing else.
    return value;
  }
}

async function readEntry(storage: KeyValueStore, step: PhoneStep, [key, keys]: Stored) {
  const partNumber = (partKey: string) => Number(partKey.slice(key.length + 1));
  const parts = keys.filter(it => it !== key).sort((a, b) => partNumber(a) - partNumber(b));
  const old = new Map(await storage.multiGet(keys));
  const texts = [key, ...parts].map(it => old.get(it) ?? null);
  return step.read(parseKey(key).name, texts);
}

/** An entry is written anew before the old one goes, so a step can be cut off and run again. */
async function moveEntry(
  storage: KeyValueStore,
  step: PhoneStep,
  old: Stored,
  consulted: unknown[],
  write: KeyValueStore['multiSet']
) {
  const [key, keys] = old;
  const { userId } = parseKey(key);
  const root = rootOf(step.to) + (userId ? `${userId}/` : '');
  const parts = keys.filter(it => it !== key);

  if (keys.includes(key)) {
    const rows = (await readEntry(storage, step, old)).flatMap(entry => {
      const value = changed(step, entry, consulted);
      return value === null ? [] : toRows(root + entry[0], JSON.stringify(value));
    });
    if (rows.length > 0) await write(rows);
    // By itself, since only Android removes several keys at once: half an entry would look damaged.
    await storage.multiRemove([key]);
  }
  if (parts.length > 0) await storage.multiRemove(parts);
}

/** A step that is cut off needs what it consults again, so that goes early only if a write fails. */
const makingRoom =
  (storage: KeyValueStore, spare: string[]): KeyValueStore['multiSet'] =>
  rows =>
    storage.multiSet(rows).catch(async error => {
      if (spare.length === 0) throw error;
      // Emptied, not removed: a phone that cannot write at all then keeps it.
      await storage.multiSet(spare.map(key => [key, '']));
      await storage.multiSet(rows);
    });

async function runStep(storage: KeyValueStore, step: PhoneStep, keys: string[]) {
  const [thrownAway, kept] = partition(keys, key =>
    step.fetchedAgain.some(prefix => parseKey(key).name.startsWith(prefix))
  );
  const [goLast, goFirst] = partition(
    thrownAway,
    key => step.consults?.includes(parseKey(entryKeyOf(key)).name) ?? false
  );
  const remove = (some: string[]) => some.length > 0 && storage.multiRemove(some);
  const reads = entriesIn(goLast).map(old => readEntry(storage, step, old).catch(() => []));
  const consulted = (await Promise.all(reads)).flat().map(([, value]) => value);

  // First, and then one entry at a time, so that a full phone has room for each copy.
  await remove(goFirst);
  for (const old of entriesIn(kept)) {
    await moveEntry(storage, step, old, consulted, makingRoom(storage, goLast));
  }
  await remove(goLast);
}

/** Brings what every user has stored on this phone to today's format. */
export async function migratePhone(storage: KeyValueStore): Promise<StorageProblem | null> {
  try {
    let keys = await storage.getAllKeys();
    // A session would take that release's unsent files for left-overs, and sweep them away.
    if (keys.some(key => parseKey(key).format > FORMAT)) return 'newer_format';
    for (const step of STEPS) {
      const old = keys.filter(key => key.startsWith(rootOf(step.to - 1)));
      if (old.length === 0) continue;
      await runStep(storage, step, old);
      keys = await storage.getAllKeys();
    }
    return null;
  } catch {
    return 'not_migrated';
  }
}
