import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Query } from 'firebase-admin/firestore';

import { db, readTogether, serverTime, toStored, type Writer } from '@/functions/core/firestore';
import type { CheckedActor } from '@/functions/core/operation';
import { boxSchema, counted, type Box, type Tally } from '@/lib/bookings/boxes/box';
import { AWAITED_STATUSES } from '@/lib/samples/moves';
import { readKnown } from '@/lib/stored';

import { bookings } from './booked';
import { readSamples } from './records';

export const boxPath = (id: string) => `boxes/${id}`;

export const writeBox = (writer: Writer, box: Box) =>
  writer.set(db.doc(boxPath(box.id)), {
    ...toStored(box),
    // A correction or a transfer finds the box by these.
    strangerIds: box.strangers.flatMap(it => it.sampleId ?? []),
    updatedAt: serverTime(),
  });

export function contentsOf(boxId: string) {
  const samples = db.collection('samples').where('boxId', '==', boxId);
  const notArrived = samples.where('receivedAt', '==', null);
  return {
    booked: bookings.where('boxId', '==', boxId).where('state', '==', 'booked'),
    samples,
    notArrived,
    awaited: notArrived.where('status', 'in', AWAITED_STATUSES),
  };
}

/** Whoever writes a box holds it while they count, so the last to write has counted last. */
export const tallyBox = ({ id: boxId, strayIds }: Box): Promise<Tally> =>
  readTogether(async tx => {
    const count = async (query: Query) => (await tx.get(query.count())).data().count;
    const all = contentsOf(boxId);
    const [booked, samples, notArrived, awaited, strays] = await Promise.all([
      count(all.booked),
      count(all.samples),
      count(all.notArrived),
      count(all.awaited),
      readSamples(tx, strayIds),
    ]);
    const strayed = [...strays.values()].filter(it => it.boxId === boxId && it.receivedAt !== null);
    return { arrived: samples - notArrived, awaited: booked + awaited, strayed: strayed.length };
  });

/** A tube of this box arrived or, with no time, joined or left its list. */
export interface BoxChange {
  boxId: string | null;
  receivedAt?: number | null;
}

async function isStillOpen(boxId: string) {
  const any = async (query: Query) => !(await query.select().limit(1).get()).empty;
  const { booked, awaited } = contentsOf(boxId);
  const [box, anyBooked] = await Promise.all([db.doc(boxPath(boxId)).get(), any(booked)]);
  return box.get('state') === 'open' && (anyBooked || (await any(awaited)));
}

/**
 * Brings boxes up to date, however their tubes came to change. Between its first tube and its last,
 * a box is neither written nor locked, so that two agents on one box never wait for each other.
 */
export async function followBoxes(actor: CheckedActor, changes: BoxChange[]) {
  const byBox = groupBy(changes, change => change.boxId ?? '');
  for (const [id, own] of Object.entries(byBox)) {
    const arrivals = own.flatMap(change => change.receivedAt ?? []);
    if (!id || (arrivals.length === own.length && (await isStillOpen(id)))) continue;
    await actor.transact([boxPath(id)], async (tx, documents) => {
      const [box] = readKnown(boxSchema, documents);
      const now = Date.now();
      const next = box && counted(box, await tallyBox(box), now, Math.min(now, ...arrivals));
      if (next && !isEqual(next, box)) writeBox(tx, next);
    });
  }
}
