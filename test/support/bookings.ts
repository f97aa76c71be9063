import { bookedTests } from '@/dev/lab/bookings';
import { contentOf } from '@/lib/bookings/booking';
import { bookingOutbox, firstVersion } from '@/services/bookings/deliver';

import { until } from './app';

export const bookingFor = (code, fields) =>
  contentOf({
    code,
    patientName: 'Mira Rao',
    tests: bookedTests('LIP', 'A1C'),
    collectedAt: Date.now() - 60_000,
    ...fields,
  });

/** A booking as its creator writes it, without the outbox. */
export const plainBooking = ({ id: createdBy, clientAccountId }, fields) => ({
  ...firstVersion({ ...bookingFor('LV-1'), clientAccountId, createdBy, state: 'booked' }),
  ...fields,
});

/** Resolves to the refused changes, once no other is left to send. */
export const bookingsSettled = ({ session }) =>
  until(bookingOutbox(session), items => items.every(it => it.failure), 60_000);
