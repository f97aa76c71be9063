import { doc, getDocFromServer } from 'firebase/firestore';

import { toAppError, type AppError } from '@/lib/errors';
import { id as idSchema } from '@/lib/fields';
import type { Row } from '@/lib/live/view';

import type { LiveStore } from './live-store';
import { createReader, unreadableError } from './reader';

/** With no row, no error and nothing loading, it does not exist for this user. */
export interface RowState<T> {
  /** After a gap it stays while it loads again, so that a form on it stays up. */
  row: T | null;
  loading: boolean;
  error: AppError | null;
}

/** One row of a store, fetched if the phone does not have it, and then live and kept. */
export function openRow<T extends Row>(store: LiveStore<T>, id: string | null) {
  const { session, source, rows } = store;
  const rowId = idSchema.safeParse(id).data ?? '';
  /** The store's generation in which the server said that there is no such row. */
  let missingIn: number | null = null;

  const isMissing = () => !rowId || missingIn === store.generation || rows.isRemoved(rowId);
  const needsFetch = () => !rows.checked(rowId) && !isMissing() && !rows.isUnreadable(rowId);

  return createReader<T, RowState<T>>(store, {
    idle: !rowId,
    open: () => rows.pin(rowId),
    needsFetch,
    async fetch() {
      const record = await getDocFromServer(doc(session.db, source.collection, rowId)).catch(
        error => {
          // The rules answer alike for another account's row and for one that is not there.
          if (toAppError(error).kind !== 'forbidden') throw error;
        }
      );
      return () => {
        if (record?.exists()) store.putDocument(record);
        if (!needsFetch()) return;
        missingIn = store.generation;
        rows.remove(rowId, Infinity);
      };
    },
    state: error => ({
      row: rows.get(rowId) ?? null,
      loading: !error && needsFetch(),
      error: error ?? unreadableError(Number(rows.isUnreadable(rowId))),
    }),
    same: (a, b) => a.row === b.row && a.loading === b.loading && a.error?.kind === b.error?.kind,
  });
}
