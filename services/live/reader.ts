import { backoff } from '@/lib/backoff';
import { AppError, toAppError } from '@/lib/errors';
import type { Row } from '@/lib/live/view';
import { createSignal } from '@/lib/signal';
import { countOf } from '@/lib/text';

import type { LiveStore } from './live-store';

interface Reading<State> {
  /** It asks for nothing, so it does not start the store, which its user may not be allowed to follow. */
  idle?: boolean;
  /** Has the store keep what this reads, until the returned function is called. */
  open?(): () => void;
  /** Whether the store lacks something that only the server has. */
  needsFetch(): boolean;
  /** Resolves to a step that puts the answer into the store. */
  fetch(): Promise<() => void>;
  state(error: AppError | null): State;
  same(a: State, b: State): boolean;
}

/** What a reader says in place of rows that fail their schema, if there are any. */
export const unreadableError = (count: number) =>
  count === 0
    ? null
    : new AppError(
        'invalid',
        `${countOf(count, 'item')} cannot be shown. Update Vialine, or contact the laboratory.`
      );

/** Something on screen that reads a store: it fetches what is missing, and retries by itself. */
export function createReader<T extends Row, State>(store: LiveStore<T>, reading: Reading<State>) {
  const { offline } = store.session.connection;
  let error: AppError | null = null;
  let failures = 0;
  let fetching = false;
  let watchers = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const current = () => {
    const stuck = store.opened && reading.needsFetch();
    return reading.state(
      stuck ? (error ?? (offline.get() ? new AppError('offline') : null)) : null
    );
  };
  const state = createSignal(current());

  async function fetchMissing() {
    const { generation } = store;
    fetching = true;
    try {
      const apply = await reading.fetch();
      if (generation === store.generation) apply();
      [error, failures] = [null, 0];
    } catch (thrown) {
      error = toAppError(thrown);
      if (watchers > 0) retryTimer = setTimeout(tryAgain, backoff(++failures));
    }
    fetching = false;
    if (error) update();
    else store.commitAnswer();
  }

  function update() {
    const ready = watchers > 0 && store.opened && !store.session.ended;
    if (ready && !fetching && !retryTimer && reading.needsFetch()) fetchMissing();
    const next = current();
    if (!reading.same(state.get(), next)) state.set(next);
  }

  function tryAgain() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    update();
  }

  return {
    get: state.get,
    update,

    retry() {
      error = null;
      if (offline.get()) store.session.connection.reconnect();
      tryAgain();
    },

    subscribe(listener: () => void) {
      watchers++;
      const stops = [
        reading.open?.(),
        reading.idle ? undefined : store.hold(),
        store.updated.subscribe(() => update()),
        offline.subscribe(() => tryAgain()),
        state.subscribe(listener),
      ];
      tryAgain();
      return () => {
        if (--watchers === 0) clearTimeout(retryTimer);
        stops.forEach(stop => stop?.());
      };
    },
  };
}
