import type { Row } from '@/lib/live/view';
import { createSignal } from '@/lib/signal';

import { sameListState, type ListState, type openList } from './live-list';

type List<T extends Row> = ReturnType<typeof openList<T>>;

/** Several lists as one. Which of them are read can depend on what they have found so far. */
export function joinLists<T extends Row>(
  inUse: () => List<T>[],
  join: (states: ListState<T>[]) => Pick<ListState<T>, 'rows' | 'complete'>
) {
  const running = new Map<List<T>, () => void>();
  let watchers = 0;

  function current(): ListState<T> {
    const states = inUse().map(list => list.get());
    return {
      ...join(states),
      loading: states.some(it => it.loading),
      error: states.find(it => it.error)?.error ?? null,
    };
  }
  const state = createSignal(current());

  function update() {
    for (const list of new Set([...running.keys(), ...inUse()])) {
      const wanted = watchers > 0 && inUse().includes(list);
      if (wanted && !running.has(list)) {
        // Subscribing can call back at once.
        running.set(list, () => {});
        running.set(list, list.subscribe(update));
      } else if (!wanted) {
        running.get(list)?.();
        running.delete(list);
      }
    }
    const next = current();
    if (!sameListState(state.get(), next)) state.set(next);
  }

  return {
    get: state.get,
    update,
    retry: () => inUse().forEach(list => list.retry()),
    async refresh() {
      await Promise.all(inUse().map(list => list.refresh()));
    },

    subscribe(listener: () => void) {
      const stop = state.subscribe(listener);
      watchers++;
      update();
      return () => {
        stop();
        watchers--;
        update();
      };
    },
  };
}
