import { getDocsFromServer, type Firestore } from 'firebase/firestore';

import type { Position } from '@/lib/live/query';
import { labTestSchema, type LabTest } from '@/lib/menu/lab-test';
import { inSlices, mapInSteps, nextTurn } from '@/lib/slices';
import { readStored } from '@/lib/stored';
import { buildQuery, type QuerySpec } from '@/services/live/build-query';

/** Firestore takes in a page without a pause, so a larger one would stall a cheap phone. */
export const PAGE_SIZE = 250;

/** How far a phone has read. */
export interface Cursor {
  /** It has every change up to this revision, once its first copy is done. */
  revision: number;
  /** Where that copy has got to. */
  copying?: { after: Position | null };
}

export const hasReached = (cursor: Cursor | undefined, revision: number) =>
  cursor?.revision === revision && !cursor.copying;

interface Page {
  tests: LabTest[];
  next: Cursor;
}

async function read(db: Firestore, spec: Partial<QuerySpec>) {
  const query = buildQuery(db, { ...spec, collection: 'tests', limit: PAGE_SIZE });
  const { docs } = await getDocsFromServer(query);
  // The first copy is made while the user is at other work, and Firestore has just had a long turn.
  await nextTurn();
  const tests = await inSlices(mapInSteps(docs, it => readStored(labTestSchema, it)));
  return { tests, lastOfFull: docs[PAGE_SIZE - 1] };
}

/** The next page on the way to the `latest` revision: of the first copy, or else of changes. */
export async function fetchPage(db: Firestore, cursor: Cursor, latest: number): Promise<Page> {
  const { revision, copying } = cursor;
  if (copying) {
    const { tests, lastOfFull } = await read(db, copying);
    return { tests, next: { revision, copying: lastOfFull && { after: [lastOfFull.id] } } };
  }
  const { tests, lastOfFull } = await read(db, {
    where: [
      ['revision', '>', revision],
      ['revision', '<=', latest],
    ],
    orderBy: [['revision', 'asc']],
  });
  return { tests, next: { revision: lastOfFull?.get('revision') ?? latest } };
}
