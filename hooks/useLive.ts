import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { passesAll, type Filter } from '@/lib/live/query';
import { filtersOf, type Row, type View } from '@/lib/live/row-set';
import { openList } from '@/services/live/live-list';
import { countRows, openRow } from '@/services/live/live-row';
import type { LiveStore } from '@/services/live/live-store';

import { useOffline } from './useOffline';
import { useSignal } from './useSignal';

const RECOUNT_DELAY = 400;

/** A live, paged list. The view must keep its identity between renders. */
export function useLiveList<T extends Row>(store: LiveStore<T>, view: View<T>) {
  const list = useMemo(() => openList(store, view), [store, view]);
  const { loadMore, refresh, retry } = list;
  return { ...useSignal(list), loadMore, refresh, retry };
}

export type LiveList<T extends Row> = ReturnType<typeof useLiveList<T>>;

export function useLiveRow<T extends Row>(store: LiveStore<T>, id: string | null) {
  const reader = useMemo(() => openRow(store, id), [store, id]);
  return { ...useSignal(reader), retry: reader.retry };
}

const isBrandNew = (row: Row) => 'createdAt' in row && row.createdAt === row.updatedAt;

/** How many rows a view has on the server. It is counted again only when a change can alter it. */
export function useLiveCount<T extends Row>(store: LiveStore<T>, view: View<T>): number {
  const offline = useOffline();
  const key = JSON.stringify(filtersOf(view));
  const filters = useMemo((): Filter[] => JSON.parse(key), [key]);
  const queryKey = useMemo(() => ['count', store.source.name, key], [store, key]);
  const client = useQueryClient();

  const { data, refetch } = useQuery({
    queryKey,
    queryFn: () => countRows(store, filters),
    enabled: !offline,
    retry: true,
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const release = store.hold();
    const stop = store.changed.subscribe((before, after) => {
      const counted = before
        ? passesAll(before, filters)
        : after && isBrandNew(after)
          ? false
          : null;
      if (after && counted === passesAll(after, filters)) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        // A count that is already on its way began before this change.
        client.cancelQueries({ queryKey }).then(() => refetch());
      }, RECOUNT_DELAY);
    });
    return () => {
      clearTimeout(timer);
      stop();
      release();
    };
  }, [store, filters, client, queryKey, refetch]);

  // Until the server answers, the rows on the phone give the best figure there is.
  return useSignal({
    subscribe: store.updated.subscribe,
    get: () => data ?? store.rows.select(view, true).length,
  });
}
