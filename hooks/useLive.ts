import { useMemo } from 'react';

import type { Row, View } from '@/lib/live/view';
import { combineSignals } from '@/lib/signal';
import { openCount } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import type { LiveStore } from '@/services/live/live-store';
import { openRankedList } from '@/services/live/ranked-list';

import { useSignal } from './useSignal';

/** What is listed. Unlike the view, it stays the same as the clock moves on. */
const subjectOf = <T>(view?: View<T>): unknown =>
  view?.matches ?? JSON.stringify([view?.where, view?.orderBy]);

export function useOpenList<T extends Row>(
  list: ReturnType<typeof openRankedList<T>>,
  view?: View<T>
) {
  const { loadMore, refresh, retry } = list;
  return { ...useSignal(list), subject: subjectOf(view), loadMore, refresh, retry };
}

/** A live, paged list. The view must keep its identity between renders. */
export const useLiveList = <T extends Row>(store: LiveStore<T>, view: View<T>) =>
  useOpenList(
    useMemo(() => openList(store, view), [store, view]),
    view
  );

/** Several views as one list, best first. They must keep their identity between renders. */
export const useRankedList = <T extends Row>(store: LiveStore<T>, views: View<T>[]) =>
  useOpenList(
    useMemo(() => openRankedList(store, views), [store, views]),
    views[0]
  );

export type LiveList<T extends Row> = ReturnType<typeof useLiveList<T>> & {
  /** Headings to put above some rows, by the row's id. */
  headings?: Record<string, string>;
  /** For a search: what it covers while the server is out of reach. */
  offlineNote?: string;
};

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
