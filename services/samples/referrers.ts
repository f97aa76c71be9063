import { endAt, getDocsFromServer, query, startAfter } from 'firebase/firestore';

import { REFERRERS, type ReferrerKind } from '@/lib/samples/referrers';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

/** The keys after one, and up to another or to the end. */
export interface Stretch {
  after: string;
  upTo?: string;
}

/** Each name takes a round trip, so the alphabet is read in stretches, side by side. */
export const ALPHABET: Stretch[] = ['', 'b', 'h', 'm', 'p', 'r', 's', 't'].map(
  (after, at, starts) => ({ after, upTo: starts[at + 1] })
);
const NAMES_A_STRETCH = 5;

/**
 * A page of the doctors or wards on an account's samples, and the stretches that are left. It reads
 * one sample for each name and skips all the others that have it, so the history costs nothing.
 */
export async function usedReferrers(
  { db }: Session,
  accountId: string,
  kind: ReferrerKind,
  stretches: Stretch[]
) {
  const { field, keyField } = REFERRERS[kind];
  const first = buildQuery(db, {
    collection: 'samples',
    where: [['clientAccountId', '==', accountId]],
    orderBy: [[keyField, 'asc']],
    limit: 1,
  });
  const names: string[] = [];

  async function read({ after, upTo }: Stretch): Promise<Stretch[]> {
    for (let found = 0; found < NAMES_A_STRETCH; found++) {
      const next = query(first, startAfter(after), ...(upTo ? [endAt(upTo)] : []));
      const [sample] = (await getDocsFromServer(next)).docs;
      if (!sample) return [];
      names.push(sample.get(field));
      after = sample.get(keyField);
    }
    return [{ after, upTo }];
  }

  const left = (await Promise.all(stretches.map(read))).flat();
  return { names, left };
}
