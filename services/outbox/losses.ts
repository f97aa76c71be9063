import type { Loss } from '@/lib/outbox/losses';
import { createSignal } from '@/lib/signal';
import type { Session } from '@/services/session/session';

interface FoundLoss extends Loss {
  /** Removes the damaged entries. Until then they are found again at every start. */
  clear(): Promise<unknown>;
}

/** The unsent items, of every kind, that could not be read and that the user has yet to hear of. */
export const lossesOf = (session: Session) =>
  session.own('outbox losses', () => {
    const found = createSignal<FoundLoss[]>([]);
    return {
      get: found.get,
      subscribe: found.subscribe,
      add: (loss: FoundLoss) => found.set([...found.get(), loss]),

      async acknowledge(seen: FoundLoss[]) {
        await Promise.all(seen.map(loss => loss.clear()));
        found.set(found.get().filter(loss => !seen.includes(loss)));
      },
    };
  });
