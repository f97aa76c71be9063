import type { Row, View } from '@/lib/live/view';
import { createSignal } from '@/lib/signal';

import { openList, pageSizeOf, sameListState, type ListState } from './live-list';
import type { LiveStore } from './live-store';

/**
 * Views with no row in common, as one list, best first. They are read side by side, but those
 * after a view that has a page of rows and more to come wait until it has been read to its end.
 */
export function openRankedList<T extends Row>(store: LiveStore<T>, views: View<T>[]) {
  const lists = views.map(view => ({ ...openList(store, view), page: pageSizeOf(view) }));
  type List = (typeof lists)[number];
  const running = new Map<List, () => void>();
  let watchers = 0;

  function inReach(): List[] {
    const long = lists.findIndex(list => {
      const { rows, complete, error } = list.get();
      return !complete && !error && rows.length >= list.page;
    });
    return long < 0 ? lists : lists.slice(0, long + 1);
  }

  function current(): ListState<T> {
    const states = inReach().map(list => list.get());
    const rows = states.flatMap(it => it.rows);
    return {
      // The lists hear of a change in turn, so a row that moves between two is briefly in both.
      rows: states.length > 1 ? [...new Map(rows.map(row => [row.id, row])).values()] : rows,
      loading: states.some(it => it.loading),
      error: states.find(it => it.error)?.error ?? null,
      complete: states.every(it => it.complete),
    };
  }
  const state = createSignal(current());

  function update() {
    for (const list of lists) {
      const wanted = watchers > 0 && inReach().includes(list);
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
    loadMore: () => inReach().forEach(list => list.loadMore()),
    retry: () => inReach().forEach(list => list.retry()),
    async refresh() {
      await Promise.all(inReach().map(list => list.refresh()));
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
