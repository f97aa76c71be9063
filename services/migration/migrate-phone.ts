import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { FORMAT } from '@/lib/format';
import type { StorageProblem } from '@/lib/session/storage-problems';
import type { KeyValueStore } from '@/ports/storage';
import { entryKeyOf, parseKey, rootOf, toRows } from '@/services/storage/layout';

import type { Entry, PhoneStep } from './step';
import { TO_FORMAT_2 } from './to-format-2';

const STEPS = [TO_FORMAT_2];

function changed({ changes }: PhoneStep, [name, value]: Entry) {
  const [, change] =
    Object.entries(changes).find(([it]) =>
      it.endsWith('/') ? name.startsWith(it) : name === it
    ) ?? [];
  try {
    return change && value !== null ? change(value as never) : value;
  } catch {
    // It was not of the old shape. Its schema will find it damaged, and it holds up nothing else.
    return value;
  }
}

/** An entry is written anew before the old one goes, so a step can be cut off and run again. */
async function moveEntry(storage: KeyValueStore, step: PhoneStep, key: string, keys: string[]) {
  const { userId, name } = parseKey(key);
  const root = rootOf(step.to) + (userId ? `${userId}/` : '');
  const partNumber = (partKey: string) => Number(partKey.slice(key.length + 1));
  const parts = keys.filter(it => it !== key).sort((a, b) => partNumber(a) - partNumber(b));

  if (keys.includes(key)) {
    const old = new Map(await storage.multiGet(keys));
    const texts = [key, ...parts].map(it => old.get(it) ?? null);
    const rows = step.read(name, texts).flatMap(entry => {
      const value = changed(step, entry);
      return value === null ? [] : toRows(root + entry[0], JSON.stringify(value));
    });
    if (rows.length > 0) await storage.multiSet(rows);
    // By itself, since only Android removes several keys at once: half an entry would look damaged.
    await storage.multiRemove([key]);
  }
  if (parts.length > 0) await storage.multiRemove(parts);
}

async function runStep(storage: KeyValueStore, step: PhoneStep, keys: string[]) {
  const [thrownAway, kept] = partition(keys, key =>
    step.fetchedAgain.some(prefix => parseKey(key).name.startsWith(prefix))
  );
  // First, and then one entry at a time, so that a full phone has room for each copy.
  if (thrownAway.length > 0) await storage.multiRemove(thrownAway);
  for (const [key, rowKeys] of Object.entries(groupBy(kept, entryKeyOf))) {
    await moveEntry(storage, step, key, rowKeys);
  }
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
