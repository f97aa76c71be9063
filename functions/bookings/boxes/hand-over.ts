import { uniq } from 'es-toolkit/array/uniq';

import { db, serverTime } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { bookingPath, bookings, bookingsIn } from '@/functions/samples/booked';
import { boxPath, followBoxes, writeBox } from '@/functions/samples/box-count';
import { boxIdFor } from '@/functions/samples/manifest-boxes';
import { boxSchema, newBox } from '@/lib/bookings/boxes/box';
import type { boxCalls } from '@/lib/bookings/boxes/contract';
import { AppError } from '@/lib/errors';
import { readKnown } from '@/lib/stored';
import { countOf } from '@/lib/text';

const into = (boxId: string | null) => ({ boxId, missing: false, updatedAt: serverTime() });

export const handOver: Work<typeof boxCalls.handOver> = async (input, actor) => {
  const paths = uniq(input.bookingIds).sort().map(bookingPath);
  // After a lost answer, the form asks again with whichever bookings are left. That is another box.
  const id = boxIdFor(actor.id, [input.requestId, ...paths].join());
  await actor.transact([boxPath(id), ...paths], async (tx, [earlier, ...documents]) => {
    if (earlier?.exists) return;
    const packed = bookingsIn(documents).filter(
      it => actor.reaches(it.clientAccountId) && it.state === 'booked' && it.boxId === null
    );
    const [clientAccountId, another] = uniq(packed.map(it => it.clientAccountId));
    if (!clientAccountId || packed.length < paths.length) {
      const gone = countOf(paths.length - packed.length, 'booking is', 'bookings are');
      throw new AppError('conflict', `${gone} no longer waiting for a box. Check the list again.`);
    }
    if (another) throw new AppError('invalid', 'A box holds the bookings of one account.');

    const { courier } = input;
    const box = { id, clientAccountId, courier, createdBy: actor.id, count: packed.length };
    writeBox(tx, newBox({ ...box, source: 'bookings' }, Date.now()));
    for (const booking of packed) tx.update(bookings.doc(booking.id), into(id));
  });
  return { boxId: id };
};

export const moveToNextBox: Work<typeof boxCalls.moveToNextBox> = async (input, actor) => {
  const { boxId, bookingId } = input;
  await actor.transact([boxPath(boxId), bookingPath(bookingId)], async (tx, documents) => {
    const [box] = readKnown(boxSchema, documents.slice(0, 1));
    const [booking] = bookingsIn(documents.slice(1));
    if (!box || !booking || ![box, booking].every(it => actor.reaches(it.clientAccountId))) {
      throw new AppError('not_found');
    }
    if (booking.boxId !== boxId) return;
    if (booking.state !== 'booked') {
      const what = booking.state === 'accepted' ? 'accepted by the laboratory' : 'withdrawn';
      throw new AppError('conflict', `${booking.code} has just been ${what}.`);
    }
    tx.update(bookings.doc(bookingId), into(null));
    writeBox(tx, { ...box, moved: box.moved + 1 });
  });
  await followBoxes(actor, [{ boxId }]);
};

export const recountBox: Work<typeof boxCalls.recountBox> = async ({ boxId }, actor) => {
  const [box] = readKnown(boxSchema, [await db.doc(boxPath(boxId)).get()]);
  if (!box || !actor.reaches(box.clientAccountId)) throw new AppError('not_found');
  await followBoxes(actor, [{ boxId }]);
};
