import { backoff } from '@/lib/backoff';
import { toAppError, type ErrorKind } from '@/lib/errors';
import { createSignal } from '@/lib/signal';
import type { Session } from '@/services/session/session';

import { openQueue, type Payload } from './queue';

export interface Attempt {
  /** One of the files that the item was added with. */
  readFile(index: number): Promise<Uint8Array>;
  onProgress(sentBytes: number): void;
  /** Fires when the item is discarded or the session ends. */
  signal: AbortSignal;
}

/** How one kind of item reaches the server. */
export interface OutboxKind<T> {
  name: string;
  /** Items of one lane go in order. Lanes do not wait for each other. */
  laneOf(payload: T): string;
  /** Must be safe to repeat: an answer can be lost after the server has done the work. */
  send(session: Session, payload: T, attempt: Attempt): Promise<void>;
  /** Takes back whatever of a discarded item has reached the server. */
  takeBack?(session: Session, payload: T): Promise<unknown>;
}

/** A weak network can also fail to renew the token. A real sign-out stops the outbox anyway. */
const WAITED_OUT: ErrorKind[] = ['offline', 'signed_out'];
const UNEXPLAINED_TRIES = 5;

function createOutbox<T extends Payload>(session: Session, kind: OutboxKind<T>) {
  const { offline } = session.connection;
  const queue = openQueue<T>(session, kind.name);
  const progress = createSignal<Record<string, number>>({});
  const lanes = new Map<string, { id: string; stopper: AbortController; done: Promise<void> }>();

  /** Ends early when the connection comes back. */
  const pause = (ms: number, signal: AbortSignal) =>
    new Promise<void>(resolve => {
      const end = () => {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', end);
        resolve();
      };
      const timer = setTimeout(end, ms);
      const unsubscribe = offline.subscribe(() => offline.get() || end());
      signal.addEventListener('abort', end);
    });

  async function deliver(payload: T, signal: AbortSignal) {
    const { id } = payload;
    const attempt: Attempt = {
      signal,
      readFile: index => queue.readFile(id, index),
      onProgress: sent => progress.set({ ...progress.get(), [id]: sent }),
    };
    for (let failures = 0, unexplained = 0; !signal.aborted; failures++) {
      try {
        await kind.send(session, payload, attempt);
        return await queue.markSent(id);
      } catch (thrown) {
        if (signal.aborted) return;
        const error = toAppError(thrown);
        const passing = WAITED_OUT.includes(error.kind);
        if (!passing && (!error.retryable || ++unexplained === UNEXPLAINED_TRIES)) {
          return queue.setFailure(id, error.message);
        }
        // One dropped request is common on a weak network, so the first retry does not wait.
        if (failures > 0) await pause(backoff(failures - 1), signal);
      }
    }
  }

  function fillLanes() {
    if (session.ended) return;
    for (const { payload, failure } of queue.items.get()) {
      const lane = kind.laneOf(payload);
      if (failure !== null || lanes.has(lane)) continue;
      const stopper = new AbortController();
      const done = deliver(payload, stopper.signal).then(() => {
        lanes.delete(lane);
        fillLanes();
      });
      lanes.set(lane, { id: payload.id, stopper, done });
    }
  }
  queue.items.subscribe(fillLanes);

  return {
    get: queue.items.get,
    subscribe: queue.items.subscribe,
    /** Bytes sent so far, by item. */
    progress,

    /** Resolves once the item is safe on the phone. If it rejects, nothing will be sent. */
    add: (payload: T, files: Uint8Array[] = []) => queue.add(payload, files),

    retry: ({ id }: T) => queue.setFailure(id, null),

    async discard(payload: T) {
      await queue.remove(payload.id);
      const sending = [...lanes.values()].find(({ id }) => id === payload.id);
      sending?.stopper.abort();
      await sending?.done;
      // Offline this fails: an upload then expires, and an item that had arrived shows as sent.
      await kind.takeBack?.(session, payload).catch(() => {});
    },

    unsentCount: () => queue.items.get().length,
    stop: () => lanes.forEach(({ stopper }) => stopper.abort()),
  };
}

/** The session's outbox for one kind of item. It starts sending as soon as it is first asked for. */
export const outboxOf = <T extends Payload>(session: Session, kind: OutboxKind<T>) =>
  session.own(`outbox/${kind.name}`, () => createOutbox(session, kind));
