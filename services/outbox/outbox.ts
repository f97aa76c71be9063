import { backoff } from '@/lib/backoff';
import { toAppError, type ErrorKind } from '@/lib/errors';
import { createEmitter, createSignal } from '@/lib/signal';
import { MINUTE } from '@/lib/time';
import type { Session } from '@/services/session/session';
import { whileAwake } from '@/services/session/while-awake';

import { openQueue, type Payload, type Queued, type QueueKind } from './queue';

export interface Attempt {
  /** One of the files that the item was added with. */
  readFile(index: number): Promise<Uint8Array>;
  onProgress(sentBytes: number): void;
  /** Fires when the item is discarded or the session ends. */
  signal: AbortSignal;
}

/** How one kind of item reaches the server. */
export interface OutboxKind<T> extends QueueKind<T> {
  /** Items of one lane go in order. Lanes do not wait for each other. */
  laneOf(payload: T): string;
  /** Must be safe to repeat: an answer can be lost after the server has done the work. */
  send(session: Session, payload: T, attempt: Attempt): Promise<void>;
  /** For items that no screen shows: nobody could retry one, so none is ever given up. */
  keepsTrying?: true;
  /** Takes back whatever of a discarded item has reached the server. Repeated until it succeeds. */
  takeBack?(session: Session, payload: T): Promise<unknown>;
}

/** A weak network can also fail to renew the token. A real sign-out or lock-out stops the outbox. */
const WAITED_OUT: ErrorKind[] = ['offline', 'signed_out', 'locked', 'wrong_format'];
const UNEXPLAINED_TRIES = 5;
/** A try can read and hash a 20 MB file, and a reconnect ends the wait anyway. */
const OFFLINE_WAIT = 10 * MINUTE;

function createOutbox<T extends Payload>(session: Session, kind: OutboxKind<T>) {
  const { offline } = session.connection;
  const queue = openQueue(session, kind);
  const waiting = createSignal<Queued<T>[]>([]);
  const progress = createSignal<Record<string, number>>({});
  const refusals = createEmitter<[payload: T, failure: string]>();
  const lanes = new Map<string, { id: string; stopper: AbortController }>();

  /** Ends early when the connection comes back. */
  const pause = (failures: number, signal: AbortSignal) =>
    new Promise<void>(resolve => {
      const end = () => {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', end);
        resolve();
      };
      const timer = setTimeout(end, offline.get() ? OFFLINE_WAIT : backoff(failures));
      const unsubscribe = offline.subscribe(() => offline.get() || end());
      signal.addEventListener('abort', end);
    });

  async function carryOut(item: Queued<T>, signal: AbortSignal) {
    const { payload, discarded } = item;
    const { id } = payload;
    const attempt: Attempt = {
      signal,
      readFile: index => queue.readFile(id, index),
      onProgress: sent => progress.set({ ...progress.get(), [id]: sent }),
    };
    for (let failures = 0, unexplained = 0; !signal.aborted; failures++) {
      try {
        if (discarded) await kind.takeBack?.(session, payload);
        // Only a first try keeps the screen on: retries could stop the phone from ever locking.
        else if (failures > 0) await kind.send(session, payload, attempt);
        else await whileAwake(session.ports, kind.send(session, payload, attempt));
        return await queue.markDone(item);
      } catch (thrown) {
        if (signal.aborted) return;
        const error = toAppError(thrown);
        const keepTrying = discarded || kind.keepsTrying || WAITED_OUT.includes(error.kind);
        if (!keepTrying && (!error.retryable || ++unexplained === UNEXPLAINED_TRIES)) {
          await queue.setFailure(id, error.message);
          return refusals.emit(payload, error.message);
        }
        // One dropped request is common on a weak network, so the first retry does not wait.
        if (failures > 0) await pause(failures - 1, signal);
      }
    }
  }

  function sendingOf(payload: T) {
    const busy = lanes.get(kind.laneOf(payload));
    return busy?.id === payload.id ? busy.stopper : null;
  }

  function fillLanes() {
    if (session.ended) return;
    for (const item of queue.items.get()) {
      const { payload, failure, discarded } = item;
      // A take-back follows its own item's last try, and holds up nothing else.
      const lane = discarded ? `discarded/${payload.id}` : kind.laneOf(payload);
      const held = discarded ? sendingOf(payload) : failure !== null && !kind.keepsTrying;
      if (held || lanes.has(lane)) continue;
      const stopper = new AbortController();
      lanes.set(lane, { id: payload.id, stopper });
      carryOut(item, stopper.signal).then(() => {
        lanes.delete(lane);
        fillLanes();
      });
    }
  }
  queue.items.subscribe(() => {
    // First, since an item that is being sent may look at the others.
    waiting.set(queue.items.get().filter(item => !item.discarded));
    fillLanes();
  });

  return {
    get: waiting.get,
    subscribe: waiting.subscribe,
    /** Bytes sent so far, by item. */
    progress,
    onRefused: refusals.subscribe,

    /** Resolves once the item is safe on the phone. If it rejects, nothing will be sent. */
    add: (payload: T, files: Uint8Array[] = []) => queue.add(payload, files),

    retry: ({ id }: T) => queue.setFailure(id, null),

    /** Resolves once the discard is safe on the phone. The server hears of it when it can. */
    async discard(payload: T) {
      await queue.markDiscarded(payload);
      sendingOf(payload)?.abort();
    },

    unsentCount: () => waiting.get().length,
    isTakingBack: () => queue.items.get().some(item => item.discarded && kind.takeBack),
    stop: () => lanes.forEach(({ stopper }) => stopper.abort()),
  };
}

/** The session's outbox for one kind of item. It starts sending as soon as it is first asked for. */
export const outboxOf = <T extends Payload>(session: Session, kind: OutboxKind<T>) =>
  session.own(`outbox/${kind.name}`, () => createOutbox(session, kind));
