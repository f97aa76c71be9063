import { getCountFromServer, type Firestore } from 'firebase/firestore';

import { AppError } from '@/lib/errors';

import { buildQuery, type QuerySpec } from './build-query';

/** A count goes apart from the listeners, so reconnecting does not free one that has stalled. */
const PATIENCE = 15_000;

/** Firestore counts on the server, and bills one read for each thousand rows. */
export const countOnServer = (db: Firestore, spec: QuerySpec) =>
  new Promise<number>((resolve, reject) => {
    const counting = getCountFromServer(buildQuery(db, spec));
    const timer = setTimeout(() => reject(new AppError('offline')), PATIENCE);
    counting.then(it => resolve(it.data().count), reject).finally(() => clearTimeout(timer));
  });
