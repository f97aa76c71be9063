import { clamp } from 'es-toolkit/math/clamp';
import { getDocsFromServer } from 'firebase/firestore';

import type { AppError } from '@/lib/errors';
import { positionOf, type Position } from '@/lib/live/query';
import type { Row, View } from '@/lib/live/view';

import { buildQuery } from './build-query';
import type { LiveStore } from './live-store';
import { createReader, unreadableError } from './reader';

const PAGE_SIZE = 30;
/** After a gap, a long list is read again in fewer round trips than it took to scroll. */
const LARGEST_PAGE = 200;
/** A list that has found nothing in this many pages waits to be asked for more. */
const PAGES_UNASKED = 3;

export interface ListState<T> {
  rows: T[];
  /** A page is on its way. With no rows yet, this is the first load. */
  loading: boolean;
  /** Why rows are missing or could not be checked. Any rows are then what the phone has. */
  error: AppError | null;
  /** No row is missing. Only then does an empty list mean that there is nothing. */
  complete: boolean;
}

export const sameListState = <T>(a: ListState<T>, b: ListState<T>): boolean =>
  a.loading === b.loading &&
  a.complete === b.complete &&
  a.error?.message === b.error?.message &&
  a.rows.length === b.rows.length &&
  a.rows.every((row, index) => row === b.rows[index]);

export const pageSizeOf = <T>(view: View<T>): number => view.pageSize ?? PAGE_SIZE;

/** A view of a store, read a page at a time. Every page stays live through the store. */
export function openList<T extends Row>(store: LiveStore<T>, view: View<T>) {
  const { session, source, rows } = store;
  const { extents } = rows;
  const pageSize = pageSizeOf(view);
  // A page can add no row to a search, so the goal is a number of rows, not of pages.
  let wanted = 1;
  let pagesAllowed = PAGES_UNASKED;
  // Kept with the extent, so that a list which a gap sends back to its start can get as far again.
  const spent = new WeakMap<object, number>();
  const pagesSpent = () => spent.get(extents.get(view) ?? {}) ?? 0;

  const needsFetch = () =>
    extents.isRechecking(view) ||
    (!extents.isComplete(view) &&
      (!extents.get(view) || (pagesSpent() < pagesAllowed && rows.select(view).length < wanted)));

  async function fetchPage(after: Position | null, limit: number) {
    const { docs, size } = await getDocsFromServer(
      buildQuery(session.db, {
        collection: source.collection,
        where: [...source.scope, ...(view.where ?? [])],
        orderBy: view.orderBy,
        after,
        limit,
      })
    );
    return () => {
      const found = docs
        .filter(document => !document.metadata.hasPendingWrites)
        .map(document => store.putDocument(document));
      const mayAddNothing = view.matches || !found.some(({ id }) => rows.get(id));
      const lastRow = found.at(-1);
      const last = lastRow ? positionOf(lastRow, view.orderBy) : null;
      rows.addPage(view, { after, last, size, complete: size < limit });
      if (mayAddNothing) spent.set(extents.get(view) ?? {}, pagesSpent() + 1);
    };
  }

  const reader = createReader<T, ListState<T>>(store, {
    open: () => rows.open(view),
    needsFetch,
    fetch() {
      const { last = null, depth = 0, recheck } = extents.get(view) ?? {};
      const toCheck = recheck ? Math.min(recheck.rowsLeft, rows.select(view).length - depth) : 0;
      return fetchPage(last, clamp(toCheck, pageSize, Math.max(pageSize, LARGEST_PAGE)));
    },
    state(error) {
      const unreadable = rows.unreadableIn(view);
      return {
        rows: rows.select(view, error !== null && !extents.isRechecking(view)),
        loading: !error && (!store.opened || needsFetch()),
        error: error ?? unreadableError(unreadable),
        complete: extents.isComplete(view) && unreadable === 0,
      };
    },
    same: sameListState,
  });

  function loadMore() {
    wanted = rows.select(view).length + 1;
    pagesAllowed = pagesSpent() + PAGES_UNASKED;
    reader.update();
  }

  return {
    ...reader,
    loadMore,

    retry() {
      // With only unreadable rows amiss, what is left to try is the next page, or else the first.
      if (!needsFetch() && rows.unreadableIn(view) > 0) {
        if (extents.isComplete(view)) extents.forget(view);
        else loadMore();
      }
      reader.retry();
    },

    async refresh() {
      const { generation } = store;
      const addPage = await fetchPage(null, pageSize);
      if (generation !== store.generation) return;
      extents.forget(view);
      addPage();
      wanted = 1;
      store.commit();
    },
  };
}
