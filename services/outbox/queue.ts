import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';
import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { AppError } from '@/lib/errors';
import type { LossWording } from '@/lib/outbox/losses';
import { onceUnlessFailed } from '@/lib/promises';
import { createSignal } from '@/lib/signal';
import type { Session } from '@/services/session/session';
import type { EntryName } from '@/services/storage/mirror';

import { DISCARDED, itemEntry, parseItemEntry, UNCOUNTED } from './entries';
import { lossesOf } from './losses';

/** Something that a user wrote, under the id that it will have on the server. */
export interface Payload {
  id: string;
}

/** How one kind of item is stored. */
export interface QueueKind<T> {
  name: string;
  schema: z.ZodType<T>;
  whenLost: LossWording;
}

export interface Queued<T> {
  entry: EntryName;
  payload: T;
  /** Why it was refused. It then waits for the user to retry or discard it. */
  failure: string | null;
  /** The user gave it up. It stays until whatever reached the server has been taken back. */
  discarded?: true;
}

/** An outbox's items and their files, as the phone stores them. */
export function openQueue<T extends Payload>(session: Session, kind: QueueKind<T>) {
  const { mirror } = session;
  const { files } = session.ports.device;
  const folder = `${session.user.id}/unsent/${kind.name}`;
  const storedSchema = z.object({
    payload: kind.schema,
    failure: z.string().nullable(),
    discarded: z.literal(true).optional(),
  });
  const items = createSignal<Queued<T>[]>([]);
  const inTurn = pLimit(1);
  let nextPlace = 0;

  const load = onceUnlessFailed(async () => {
    const { entries, damaged } = await mirror.readAll(`unsent/${kind.name}/`, storedSchema);
    const places = [...entries.keys(), ...damaged].map(entry => parseItemEntry(entry).place);
    nextPlace = Math.max(-1, ...places) + 1;
    items.set([...entries].map(([entry, stored]) => ({ ...stored, entry })));
    if (damaged.length > 0) noteLoss(damaged);
  });

  // Until the stored items can be read, nothing is written beside them.
  const change = (work: () => Promise<unknown>) => inTurn(() => load().then(work));

  function keepLoading(failures: number) {
    if (session.ended) return;
    inTurn(load).catch(() => delay(backoff(failures)).then(() => keepLoading(failures + 1)));
  }
  keepLoading(0);

  function noteLoss(damaged: EntryName[]) {
    const clear = () => change(() => mirror.writeMany(damaged.map(it => [it, null])).then(sweep));
    const ids = damaged.map(entry => parseItemEntry(entry).id).filter(id => id !== DISCARDED);
    const count = ids.includes(UNCOUNTED) ? null : ids.length;
    if (count === 0) clear().catch(() => {});
    else lossesOf(session).add({ wording: kind.whenLost, count, clear });
  }

  /** Also clears what a crash or a full phone left behind. */
  async function sweep() {
    for (const owner of await files.list(folder)) {
      const wanted = items.get().some(it => it.payload.id === owner && !it.discarded);
      if (!wanted && !session.ended) await files.remove(`${folder}/${owner}`);
    }
  }

  /** Puts an item at the end, in place of any with its id. */
  async function append(stored: Omit<Queued<T>, 'entry'>) {
    if (session.ended) return;
    const { id } = stored.payload;
    const entry = itemEntry(kind.name, nextPlace++, stored.discarded ? DISCARDED : id);
    const replaced = items.get().filter(it => it.payload.id === id);
    await mirror.writeMany([[entry, stored], ...replaced.map(it => [it.entry, null] as const)]);
    items.set([...items.get().filter(it => !replaced.includes(it)), { ...stored, entry }]);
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
        await append({ payload, failure: null });
      }),

    /** Also for an item that left the queue a moment ago. */
    markDiscarded: (payload: T) =>
      change(() => append({ payload, failure: null, discarded: true }).then(sweep)),

    // If storage fails, these two hold only until a restart, and doing the work again is harmless.
    markDone: ({ entry }: Queued<T>) =>
      change(async () => {
        if (session.ended) return;
        await mirror.remove(entry).catch(() => {});
        // Not by id: one that was discarded while it was being sent must stay.
        items.set(items.get().filter(it => it.entry !== entry));
        await sweep().catch(() => {});
      }),

    setFailure: (id: string, failure: string | null) =>
      change(async () => {
        const item = items.get().find(it => it.payload.id === id);
        if (!item || session.ended) return;
        const { entry, ...stored } = item;
        await mirror.write(entry, { ...stored, failure }).catch(() => {});
        items.set(items.get().map(it => (it === item ? { ...it, failure } : it)));
      }),

    async readFile(id: string, index: number) {
      const uri = await files.find(`${folder}/${id}/${index}`);
      if (!uri) throw new AppError('not_found', 'The file is no longer on this phone.');
      return files.read(uri);
    },
  };
}
