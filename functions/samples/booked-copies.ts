import type { Transaction } from 'firebase-admin/firestore';

import { db, readPaths, serverTime } from '@/functions/core/firestore';
import { boxSchema, strangerOf, type Box } from '@/lib/bookings/boxes/box';
import { labelOnArrival } from '@/lib/bookings/boxes/new-code';
import type { Changed } from '@/lib/samples/change';
import { readKnown } from '@/lib/stored';

import { bookingPath, bookings, bookingsIn } from './booked';
import { writeBox } from './box-count';

const COPIED = ['code', 'patientName', 'clientAccountId'] as const;

/**
 * A booking holds its sample's label, and a box names its strangers. Gives the writes that keep
 * both true after these changes. Unless one is a correction or a transfer, nothing is read.
 */
export async function planBookedCopies(tx: Transaction, changes: Changed[]) {
  const boxes = new Map<string, Box>();
  const labels = new Map<string, string>();

  for (const { before, sample } of changes) {
    if (COPIED.every(field => before[field] === sample[field])) continue;
    const [naming, booked] = await Promise.all([
      tx.get(db.collection('boxes').where('strangerIds', 'array-contains', sample.id)),
      readPaths(tx, sample.bookingId ? [bookingPath(sample.bookingId)] : []),
    ]);
    for (const stored of readKnown(boxSchema, naming.docs)) {
      const box = boxes.get(stored.id) ?? stored;
      const strangers = box.strangers.map(it =>
        it.sampleId === sample.id ? strangerOf(it.key, sample, box.clientAccountId) : it
      );
      boxes.set(box.id, { ...box, strangers });
    }

    // A booking stays with the account that made it, which hears no more of a sample that has left.
    const [booking] = bookingsIn(booked);
    if (booking?.clientAccountId !== sample.clientAccountId) continue;
    const code =
      before.code === sample.code ? labelOnArrival(sample.code, booking.code) : sample.code;
    if (code !== booking.code) labels.set(booking.id, code);
  }

  return () => {
    boxes.forEach(box => writeBox(tx, box));
    labels.forEach((code, id) => tx.update(bookings.doc(id), { code, updatedAt: serverTime() }));
  };
}
