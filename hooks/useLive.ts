import { useMemo } from 'react';

import type { Row, View } from '@/lib/live/view';
import { combineSignals } from '@/lib/signal';
import { openCount } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import type { LiveStore } from '@/services/live/live-store';

import { useSignal } from './useSignal';

/** A live, paged list. The view must keep its identity between renders. */
export function useLiveList<T extends Row>(store: LiveStore<T>, view: View<T>) {
  const list = useMemo(() => openList(store, view), [store, view]);
  const { loadMore, refresh, retry } = list;
  // What is listed. Unlike the view, it stays the same as the clock moves on.
  const subject: unknown = view.matches ?? JSON.stringify([view.where, view.orderBy]);
  return { ...useSignal(list), subject, loadMore, refresh, retry };
}

export type LiveList<T extends Row> = ReturnType<typeof useLiveList<T>>;

export function useLiveRow<T extends Row>(store: LiveStore<T>, id: string | null) {
  const reader = useMemo(() => openRow(store, id), [store, id]);
  return { ...useSignal(reader), retry: reader.retry };
}

/** Several rows, each live and kept. The list of ids must keep its identity between renders. */
export const useLiveRows = <T extends Row>(store: LiveStore<T>, ids: string[]) =>
  useSignal(useMemo(() => combineSignals(ids.map(id => openRow(store, id))), [store, ids]));

/** How many rows a view has on the server. */
export function useLiveCount<T extends Row>(store: LiveStore<T>, view: View<T>): number {
  const key = JSON.stringify({ where: view.where, orderBy: view.orderBy, upTo: view.upTo });
  return useSignal(useMemo(() => openCount(store, JSON.parse(key)), [store, key]));
}
