import { doc, getCountFromServer, getDocFromServer } from 'firebase/firestore';

import { toAppError, type AppError } from '@/lib/errors';
import { id as idSchema } from '@/lib/fields';
import type { Filter } from '@/lib/live/query';
import type { Row } from '@/lib/live/row-set';
import { readStored } from '@/lib/stored';

import { buildQuery } from './build-query';
import type { LiveStore } from './live-store';
import { createReader } from './reader';

/** With no row, no error and nothing loading, it does not exist for this user. */
export interface RowState<T> {
  row: T | null;
  loading: boolean;
  error: AppError | null;
}

/** One row of a store, fetched if the phone does not have it, and then live. */
export function openRow<T extends Row>(store: LiveStore<T>, id: string | null) {
  const { session, source, rows } = store;
  const rowId = idSchema.safeParse(id).data ?? '';
  let missing = !rowId;
  let shown = { row: null as T | null, generation: store.generation };
  const needsFetch = () => !missing && !rows.get(rowId);

  return createReader<T, RowState<T>>(store, {
    needsFetch,
    async fetch() {
      const record = await getDocFromServer(doc(session.db, source.collection, rowId)).catch(
        error => {
          // The rules answer alike for another account's row and for one that is not there.
          if (toAppError(error).kind !== 'forbidden') throw error;
        }
      );
      return () => {
        if (record?.exists()) rows.put(readStored(source.schema, record));
        else missing = true;
      };
    },
    state(error) {
      // When the store starts afresh, a form on this row stays up until the row is fetched again.
      if (!needsFetch() || shown.generation === store.generation) {
        shown = { row: rows.get(rowId) ?? null, generation: store.generation };
      }
      return { row: shown.row, loading: !error && needsFetch(), error };
    },
    same: (a, b) => a.row === b.row && a.loading === b.loading && a.error?.kind === b.error?.kind,
  });
}

/** Firestore counts on the server, and bills one read for each thousand rows. */
export async function countRows<T extends Row>({ session, source }: LiveStore<T>, where: Filter[]) {
  const spec = { collection: source.collection, where: [...source.scope, ...where] };
  return (await getCountFromServer(buildQuery(session.db, spec))).data().count;
}
