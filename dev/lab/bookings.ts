import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';

import { DEMO_MENU } from '@/dev/demo/menu';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { bookingSchema, type Booking } from '@/lib/bookings/booking';
import { toBookedTest } from '@/lib/bookings/form';
import { HOUR } from '@/lib/time';

export const bookedTests = (...codes: string[]) =>
  codes.flatMap(code => DEMO_MENU.filter(test => test.code === code)).map(toBookedTest);

type Wanted = Partial<Booking> & Pick<Booking, 'clientAccountId' | 'createdBy'>;

/** Writes bookings as their creators would have. A phone that is already listening hears of them. */
export async function addBookings(wanted: Wanted[]): Promise<Booking[]> {
  const now = Date.now();
  const bookings = wanted.map(({ id = randomUUID(), collectedAt = now - HOUR, ...fields }) =>
    bookingSchema.parse({
      id,
      code: `LV-${parseInt(randomUUID().slice(0, 10), 16)}`,
      patientName: 'Mira Rao',
      patientAge: '34',
      patientSex: 'F',
      patientMobile: '+919876543210',
      tests: bookedTests('LIP', 'A1C'),
      collectedAt,
      revision: 1,
      state: 'booked',
      createdAt: collectedAt,
      updatedAt: now,
      ...fields,
    })
  );
  for (const group of chunk(bookings, 200)) {
    const batch = db.batch();
    for (const booking of group) {
      batch.create(db.doc(`bookings/${booking.id}`), {
        ...toStored(booking),
        updatedAt: serverTime(),
      });
    }
    await batch.commit();
  }
  return bookings;
}
