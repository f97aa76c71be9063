import { chunk } from 'es-toolkit/array/chunk';

import { db, readPaths } from '@/functions/core/firestore';
import { accounts } from '@/functions/core/records';
import { createOnce } from '@/functions/media/create-once';
import { bookings } from '@/functions/samples/booked';
import { readSamples } from '@/functions/samples/records';
import { sampleIdOfBooking } from '@/lib/bookings/booking';
import { writeOrder } from '@/lib/feed/write-order';
import { isFinished } from '@/lib/samples/moves';
import { HOUR } from '@/lib/time';

import { cursors, idFrom, orders } from './records';
import type { Run } from './run';

const OFFERED_AT_ONCE = 100;
/** Writes can commit a little out of the order of their times. */
const OVERLAP = 10_000;

/** Its id is the order's control id, for which HL7 allows twenty characters. */
const orderRef = (bookingId: string) => orders.doc(idFrom(bookingId).slice(0, 20));

/** A booking has one record for good. `offeredTo` is its source until it has been taken. */
const noteOrder = (bookingId: string, offeredTo: string | null) =>
  createOnce(orderRef(bookingId), { bookingId, offeredTo, createdAt: new Date() });

export const withholdOrder = (bookingId: string) => noteOrder(bookingId, null);

async function noteAcceptedBookings({ source }: Run) {
  const [now, cursor] = [Date.now(), await cursors.doc(source.id).get()];
  // What was accepted long before a source first asks has been typed into the lab system already.
  const from = cursor.get('bookingsAt')?.toMillis() ?? Math.max(source.createdAt, now - HOUR);
  const { docs } = await bookings
    .where('state', '==', 'accepted')
    .where('updatedAt', '>=', new Date(from))
    .orderBy('updatedAt')
    .select()
    .get();
  for (const group of chunk(docs, OFFERED_AT_ONCE)) {
    const noted = await db.getAll(...group.map(it => orderRef(it.id)));
    await Promise.all(group.map((it, n) => noted[n]?.exists || noteOrder(it.id, source.id)));
  }
  if (docs.length === 0 && cursor.get('bookingsAt')) return;
  await cursor.ref.set({ bookingsAt: new Date(Math.max(from, now - OVERLAP)) }, { merge: true });
}

export async function markTaken({ source }: Run, ids: string[]) {
  const found = await readPaths(
    db,
    ids.map(id => orders.doc(id).path)
  );
  const own = found.filter(it => it.get('offeredTo') === source.id);
  await Promise.all(own.map(it => it.ref.update({ offeredTo: null })));
}

/** The accepted bookings that the lab system has yet to take, each as its sample stands now. */
export async function offerOrders(run: Run) {
  const { source, lab, reads } = run;
  if (source.trial) return [];
  await noteAcceptedBookings(run);
  const open = orders.where('offeredTo', '==', source.id).orderBy('createdAt');
  const { docs } = await open.limit(OFFERED_AT_ONCE).get();
  const sampleIds = docs.map(it => sampleIdOfBooking(it.get('bookingId')));
  const samples = await readSamples(db, sampleIds);

  const spent: string[] = [];
  const offers = await Promise.all(
    docs.map(async (order, n) => {
      const [{ id }, sample] = [order, samples.get(sampleIds[n]!)];
      if (!sample || isFinished(sample)) {
        spent.push(id);
        return [];
      }
      const accountName = (await reads.document(accounts.doc(sample.clientAccountId))).get('name');
      const at = order.get('createdAt').toMillis();
      return { id, ...writeOrder({ id, sample, accountName, at, timeZone: lab.timeZone }) };
    })
  );
  await markTaken(run, spent);
  return offers.flat();
}
