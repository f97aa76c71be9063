import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { scanSchema, type ScanList } from '@/lib/bookings/boxes/scan-list';
import { createSignal } from '@/lib/signal';
import { lossesOf } from '@/services/outbox/losses';
import type { Session } from '@/services/session/session';
import type { EntryName } from '@/services/storage/mirror';

const WHEN_LOST =
  'The list of the box that you were receiving is not whole, and some scans may not have been sent. Scan its tubes again.';

const entry = (key: string): EntryName => `unsent/open-box/${key}`;
const HEAD = entry('head');

const headSchema = z.object({ boxId: z.string().nullable(), requestId: z.string() });

interface Saved extends ScanList {
  /** Kept until a call is answered, so that the server knows a retry. */
  requestId: string;
}

/** An agent's scans on their phone. Each is an entry, so the last of a box costs what the first did. */
export function openSavedScans(session: Session) {
  const { mirror, ports } = session;
  const blank: Saved = { boxId: null, scans: [], requestId: ports.newId() };
  const state = createSignal({ ...blank, loaded: false });

  async function load() {
    const { entries, damaged } = await mirror.readAll(entry(''), scanSchema.or(headSchema));
    const values = [...entries.values()];
    const scans = values.filter(it => 'answer' in it).sort((a, b) => b.place - a.place);
    state.set({ ...blank, ...values.find(it => 'requestId' in it), scans, loaded: true });

    const lost = damaged.filter(name => name !== HEAD);
    const clear = () => mirror.writeMany(lost.map(name => [name, null]));
    if (lost.length > 0) lossesOf(session).add({ wording: WHEN_LOST, count: lost.length, clear });
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    // What storage could not give is not written over, and is found at the next start.
    opened: load()
      .catch(() => delay(backoff(0)).then(load))
      .catch(() => state.set({ ...blank, loaded: true })),

    save(changes: Partial<Saved>): Promise<void> {
      const before = new Set(state.get().scans);
      const next = { ...state.get(), ...changes };
      const { boxId, requestId, scans } = next;
      const changed = scans.filter(scan => !before.delete(scan));
      const written = mirror.writeMany([
        ...[...before].map(scan => [entry(scan.key), null] as const),
        ...changed.map(scan => [entry(scan.key), scan] as const),
        [HEAD, boxId || scans.length > 0 ? { boxId, requestId } : null],
      ]);
      state.set(next);
      return written;
    },
  };
}
