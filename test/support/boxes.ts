import { boxOperations } from '@/functions/bookings/boxes/operations';
import { bookingOperations } from '@/functions/bookings/withdraw';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { sampleOperations } from '@/functions/samples/operations';
import { bookingSchema, sampleIdOfBooking } from '@/lib/bookings/booking';
import { boxSchema } from '@/lib/bookings/boxes/box';
import { readStored } from '@/lib/stored';
import { receivingOf } from '@/services/bookings/boxes/receiving';

import { until } from './app';
import { request, storedSample } from './tracking';

export const labelled = (prefix, count) =>
  Array.from({ length: count }, (_, n) => ({ code: `${prefix}-${n + 1}` }));

/** Runs an operation on bookings, boxes or samples as this user. */
export const runAs = (user, name, input) =>
  ({ ...sampleOperations, ...bookingOperations, ...boxOperations })[name].run(
    actorOf(user),
    request(input)
  );

export const storedBox = async id => readStored(boxSchema, await db.doc(`boxes/${id}`).get());
export const storedBooking = async ({ id }) =>
  readStored(bookingSchema, await db.doc(`bookings/${id}`).get());
export const sampleOf = ({ id }) => storedSample(sampleIdOfBooking(id));

export const isWhole = contents => contents?.box && !contents.loading && !contents.error;

/** Scans a box's sheet, and resolves once the phone has its list. */
export async function openBySheet({ session }, boxId) {
  const receiving = receivingOf(session);
  await receiving.scan([boxId]);
  await until(receiving.openBox, isWhole);
  return receiving;
}
