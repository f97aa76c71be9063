import { minBy } from 'es-toolkit/array/minBy';
import type { DocumentReference } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import type { TimelineEvent } from '@/lib/samples/sample-event';

import { readEvents } from './old-events';

/** Matches no account, so that such events stay with staff. */
const UNKNOWN_ACCOUNT = 'unknown';

/** Format 1 did not record which account a move left, but each has a tombstone from its last loss. */
async function accountsLeft(sampleId: string, moves: TimelineEvent[], present: string) {
  const { docs } = await db.collection('tombstones').where('rowId', '==', sampleId).get();
  const losses = docs.map(tombstone => ({
    accountId: tombstone.get('clientAccountId') as string,
    move: minBy(moves, move => Math.abs(move.at - tombstone.get('updatedAt').toMillis())),
  }));
  return moves.reduceRight<string[]>((later, move) => {
    const possible = losses.filter(loss => loss.accountId !== (later[0] ?? present));
    const loss = possible.length === 1 ? possible[0] : possible.find(it => it.move === move);
    return [loss?.accountId ?? UNKNOWN_ACCOUNT, ...later];
  }, []);
}

/** A sample's events, marked with any other account that had it then, and when each one lost it. */
export async function readHistory(sample: DocumentReference, present: string) {
  const stored = await readEvents(sample);
  const moves = stored.filter(event => event.kind === 'transfer');
  const left = moves.length > 0 ? await accountsLeft(sample.id, moves, present) : [];
  let movesSoFar = 0;
  const events = stored.map(event => {
    if (event.kind === 'transfer') movesSoFar++;
    const formerAccountId = left[movesSoFar] ?? present;
    return formerAccountId === present ? event : { ...event, formerAccountId };
  });
  const lostAt = new Map(moves.map((move, n) => [left[n] ?? UNKNOWN_ACCOUNT, move.at]));
  lostAt.delete(present);
  lostAt.delete(UNKNOWN_ACCOUNT);
  return { events, lostAt };
}
