import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';
import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { AppError } from '@/lib/errors';
import { createSignal } from '@/lib/signal';
import type { Session } from '@/services/session/session';

/** Something that a user wrote, under the id that it will have on the server. */
export interface Payload {
  id: string;
}

export interface Queued<T> {
  payload: T;
  /** Why it was refused. It then waits for the user to retry or discard it. */
  failure: string | null;
  /** The user gave it up. It stays until whatever reached the server has been taken back. */
  discarded?: true;
}

/** An outbox's items and their files, as the phone stores them. */
export function openQueue<T extends Payload>(session: Session, name: string, schema: z.ZodType<T>) {
  const { files } = session.ports.device;
  const entry = `unsent/${name}` as const;
  const folder = `${session.user.id}/${entry}`;
  const items = createSignal<Queued<T>[]>([]);
  const inTurn = pLimit(1);

  const stored = z.array(
    z.object({
      payload: schema,
      failure: z.string().nullable(),
      discarded: z.literal(true).optional(),
    })
  );
  const load = async () => items.set((await session.mirror.read(entry, stored)) ?? []);
  let loaded = load().catch(() => delay(backoff(1)).then(load));
  // Until the stored items can be read, nothing is written over them.
  const change = (work: () => Promise<unknown>) =>
    inTurn(() => (loaded = loaded.catch(load)).then(work));

  async function save(next: Queued<T>[]) {
    if (session.ended) return;
    await session.mirror.write(entry, next);
    items.set(next);
  }

  /** Also clears what a crash or a full phone left behind. */
  async function saveAndSweep(next: Queued<T>[]) {
    await save(next);
    for (const owner of await files.list(folder)) {
      const wanted = session.ended || next.some(it => it.payload.id === owner && !it.discarded);
      if (!wanted) await files.remove(`${folder}/${owner}`);
    }
  }

  return {
    items,

    add: (payload: T, attached: Uint8Array[]) =>
      change(async () => {
        for (const [index, bytes] of attached.entries()) {
          await files.write(`${folder}/${payload.id}/${index}`, bytes);
        }
        if (session.ended) {
          // The sign-out's wipe may have run before these were written.
          await files.remove(`${folder}/${payload.id}`);
          throw new AppError('signed_out');
        }
        await save([...items.get(), { payload, failure: null }]);
      }),

    /** Also for an item that left the queue a moment ago. */
    markDiscarded: (payload: T) =>
      change(() => {
        const others = items.get().filter(it => it.payload.id !== payload.id);
        return saveAndSweep([...others, { payload, failure: null, discarded: true }]);
      }),

    // On a full phone these two hold only until a restart, and doing the work again is harmless.
    markDone: (item: Queued<T>) =>
      change(() => {
        // Not by id: one that was discarded while it was being sent must stay.
        const next = items.get().filter(it => it !== item);
        return saveAndSweep(next).catch(() => items.set(next));
      }),

    setFailure: (id: string, failure: string | null) =>
      change(() => {
        const next = items.get().map(it => (it.payload.id === id ? { ...it, failure } : it));
        return save(next).catch(() => items.set(next));
      }),

    async readFile(id: string, index: number) {
      const uri = await files.find(`${folder}/${id}/${index}`);
      if (!uri) throw new AppError('not_found', 'The file is no longer on this phone.');
      return files.read(uri);
    },
  };
}
