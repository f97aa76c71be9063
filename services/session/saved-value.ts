import { delay } from 'es-toolkit/promise/delay';
import type { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { createSignal } from '@/lib/signal';
import type { EntryName } from '@/services/storage/mirror';

import type { Session } from './session';

export interface SavedEntry<T> {
  entry: EntryName;
  schema: z.ZodType<T>;
  /** The value while the entry is missing or damaged. */
  initial: T;
}

export function openSavedValue<T>(
  { mirror }: Session,
  { entry, schema, initial }: SavedEntry<T>,
  onDamaged?: (clear: () => Promise<void>) => void
) {
  const state = createSignal({ value: initial, loaded: false });
  let latest: T | null = null;
  const load = (stored?: T) => {
    // What the user did while it loaded is newer.
    if (!state.get().loaded) state.set({ value: stored ?? initial, loaded: true });
  };
  const read = () => mirror.readAll(entry, schema);
  // A draft that showed as empty because storage was busy would be typed over.
  read()
    .catch(() => delay(backoff(0)).then(read))
    .then(
      ({ entries, damaged }) => {
        load(entries.get(entry));
        // Clearing the damage must spare whatever the user has written since.
        if (damaged.includes(entry)) onDamaged?.(() => mirror.write(entry, latest));
      },
      () => load()
    );
  return {
    get: state.get,
    subscribe: state.subscribe,
    set(value: T): Promise<void> {
      latest = value;
      state.set({ value, loaded: true });
      return mirror.write(entry, value);
    },
  };
}

export type SavedValue<T> = ReturnType<typeof openSavedValue<T>>;

/** A small value that survives a restart and costs little to lose, such as a preference. */
export const savedValue = <T>(session: Session, name: string, schema: z.ZodType<T>, initial: T) =>
  session.own(`kept/${name}`, () =>
    openSavedValue(session, { entry: `kept/${name}`, schema, initial })
  );
