import {
  bookingSchema,
  contentOf,
  type Booking,
  type BookingContent,
} from '@/lib/bookings/booking';
import { bookingCalls } from '@/lib/bookings/contract';
import { labelsInUse } from '@/lib/bookings/labels';
import { withChange } from '@/lib/bookings/unsent';
import { serverNow } from '@/lib/clock';
import { AppError } from '@/lib/errors';
import type { Sample } from '@/lib/samples/sample';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

import { bookingOutbox, unsentChanges } from './deliver';
import { bookingsOf } from './store';

/** The labels that this phone knows to be in use, with its unsent ones and any just `fetched`. */
export function knownLabels(
  session: Session,
  fetched: { samples: Sample[]; bookings: Booking[] } = { samples: [], bookings: [] }
) {
  const stored = [...fetched.bookings, ...bookingsOf(session).rows.all()];
  const bookings = new Map(stored.map(booking => [booking.id, booking]));
  for (const [id, unsent] of unsentChanges(session)) {
    bookings.set(id, withChange(bookings.get(id), unsent));
  }
  const samples = [...samplesOf(session).rows.all(), ...fetched.samples];
  return labelsInUse(samples, [...bookings.values()]);
}

/** A change carries the whole booking, so it takes the place of any that is waiting or was refused. */
async function queueChange(session: Session, booking: Booking, seen: Booking | undefined) {
  const outbox = bookingOutbox(session);
  const earlier = outbox
    .get()
    .flatMap(it => (it.payload.booking.id === booking.id ? it.payload : []));
  const replaces = [
    seen ? contentOf(seen) : null,
    ...earlier.flatMap(change => [contentOf(change.booking), ...change.replaces]),
  ];
  await outbox.add({ id: session.ports.newId(), booking, replaces });
  // One that cannot be discarded is sent first, which does no harm.
  await Promise.allSettled(earlier.map(outbox.discard));
  return booking;
}

/** Books a patient, or changes the booking that the user has `seen`. It needs no network. */
export async function saveBooking(session: Session, content: BookingContent, seen?: Booking) {
  const { user, ports } = session;
  const clash = content.code !== seen?.code && knownLabels(session)(content.code, seen?.id);
  if (clash) throw new AppError('conflict', clash, 'code');
  const origin = seen ?? {
    id: ports.newId(),
    clientAccountId: user.clientAccountId,
    createdBy: user.id,
    // The server's first version is 1.
    revision: 0,
    createdAt: serverNow(),
    updatedAt: 0,
  };
  const booking = bookingSchema.parse({ ...origin, ...contentOf(content), state: 'booked' });
  return queueChange(session, booking, seen);
}

/** One's own booking is withdrawn offline too. A colleague's needs the server. */
export async function withdrawBooking(session: Session, booking: Booking, requestId: string) {
  await (booking.createdBy === session.user.id
    ? queueChange(session, { ...booking, state: 'withdrawn' }, booking)
    : session.call(bookingCalls.withdraw, { requestId, bookingId: booking.id }));
}
