import { getDocsFromServer } from 'firebase/firestore';

import { AppError } from '@/lib/errors';
import type { Row, View } from '@/lib/live/row-set';
import { readKnown } from '@/lib/stored';

import { buildQuery } from './build-query';
import type { LiveStore } from './live-store';
import { createReader } from './reader';

const PAGE_SIZE = 30;
/** A search that has found nothing in this many pages waits to be asked for more. */
const PAGES_UNASKED = 3;

export interface ListState<T> {
  rows: T[];
  /** A page is on its way. With no rows yet, this is the first load. */
  loading: boolean;
  /** Why the next page could not be had. Any rows are then what the phone has. */
  error: AppError | null;
  /** There are no more pages. Only then does an empty list mean that there is nothing. */
  complete: boolean;
}

/** A view of a store, read a page at a time. Every page stays live through the store. */
export function openList<T extends Row>(store: LiveStore<T>, view: View<T>) {
  const { session, source, rows } = store;
  const limit = view.pageSize ?? PAGE_SIZE;
  // A page can add no row to a search, so the goal is a number of rows, not of pages.
  let wanted = 1;
  let pagesLeft = PAGES_UNASKED;

  const needsFetch = () =>
    !rows.isComplete(view) &&
    (!rows.extent(view) || (pagesLeft > 0 && rows.select(view).length < wanted));

  async function fetchPage(fromStart: boolean) {
    const page = await getDocsFromServer(
      buildQuery(session.db, {
        collection: source.collection,
        where: [...source.scope, ...(view.where ?? [])],
        orderBy: view.orderBy,
        after: fromStart ? null : rows.extent(view)?.last,
        limit,
      })
    );
    const found = readKnown(
      source.schema,
      page.docs.filter(it => !it.metadata.hasPendingWrites)
    );
    // With no row to go on from, the same page would be fetched for ever.
    if (found.length === 0 && page.size === limit)
      throw new AppError('invalid', 'Update Vialine to see these.');
    if (view.matches) pagesLeft--;
    return () => rows.addPage(view, found, page.size < limit);
  }

  const reader = createReader<T, ListState<T>>(store, {
    needsFetch,
    fetch: () => fetchPage(false),
    state: error => ({
      rows: rows.select(view, error !== null),
      loading: !error && (!store.opened || needsFetch()),
      error,
      complete: rows.isComplete(view),
    }),
    same: (a, b) =>
      a.loading === b.loading &&
      a.complete === b.complete &&
      a.error?.kind === b.error?.kind &&
      a.rows.length === b.rows.length &&
      a.rows.every((row, index) => row === b.rows[index]),
  });

  return {
    ...reader,

    loadMore() {
      wanted = rows.select(view).length + 1;
      pagesLeft = PAGES_UNASKED;
      reader.update();
    },

    async refresh() {
      (await fetchPage(true))();
      wanted = 1;
      store.commit();
    },
  };
}
