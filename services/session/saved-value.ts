import { delay } from 'es-toolkit/promise/delay';
import type { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { createSignal } from '@/lib/signal';

import type { Session } from './session';

/** A small value that survives a restart, such as a draft or a preference. */
export const savedValue = <T>(session: Session, name: string, schema: z.ZodType<T>, initial: T) =>
  session.own(`kept/${name}`, () => {
    const state = createSignal({ value: initial, loaded: false });
    const load = (stored: T | null) => {
      // What the user did while it loaded is newer.
      if (!state.get().loaded) state.set({ value: stored ?? initial, loaded: true });
    };
    const read = () => session.mirror.read(`kept/${name}`, schema);
    // A draft that showed as empty because storage was busy would be typed over.
    read()
      .catch(() => delay(backoff(0)).then(read))
      .then(load, () => load(null));
    return {
      get: state.get,
      subscribe: state.subscribe,
      set(value: T): Promise<void> {
        state.set({ value, loaded: true });
        return session.mirror.write(`kept/${name}`, value);
      },
    };
  });
