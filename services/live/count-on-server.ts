import { getCountFromServer, type Firestore } from 'firebase/firestore';

import { withinTime } from '@/lib/promises';

import { buildQuery, type QuerySpec } from './build-query';

/** A count goes apart from the listeners, so reconnecting does not free one that has stalled. */
const PATIENCE = 15_000;

/** Firestore counts on the server, and bills one read for each thousand rows. */
export const countOnServer = async (db: Firestore, spec: QuerySpec) =>
  (await withinTime(PATIENCE, getCountFromServer(buildQuery(db, spec)))).data().count;
