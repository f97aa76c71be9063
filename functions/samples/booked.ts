import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { db, MOST_IN_VALUES } from '@/functions/core/firestore';
import { bookingSchema } from '@/lib/bookings/booking';
import { readKnown } from '@/lib/stored';

export const bookings = db.collection('bookings');
export const bookingPath = (id: string) => bookings.doc(id).path;

/** Leaves out those that do not exist, or that their owner wrote beyond reading. */
export const bookingsIn = (documents: DocumentSnapshot[]) => readKnown(bookingSchema, documents);

/** Every account's bookings with these labels, in any state. */
export async function bookingsWithLabels(codes: string[]) {
  const pages = await Promise.all(
    chunk(uniq(codes), MOST_IN_VALUES).map(some => bookings.where('code', 'in', some).get())
  );
  return bookingsIn(pages.flatMap(page => page.docs));
}
