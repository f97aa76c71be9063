import { randomUUID } from 'node:crypto';

import { boxOperations } from '@/functions/bookings/boxes/operations';
import { actorOf } from '@/functions/core/actor';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { boxPath } from '@/functions/samples/box-count';
import type { Booking } from '@/lib/bookings/booking';
import type { Profile } from '@/lib/people/profile';

import { addBookings } from './bookings';

/** Books these for a client, and hands them over as one box through the server's own code. */
export async function addBox(client: Profile, wanted: Partial<Booking>[], handedOverAt?: number) {
  const owner = { clientAccountId: client.clientAccountId ?? '', createdBy: client.id };
  const bookings = await addBookings(wanted.map(fields => ({ ...owner, ...fields })));
  const { boxId: id } = await boxOperations.handOver.run(actorOf(client), {
    requestId: randomUUID(),
    courier: 'Suresh',
    bookingIds: bookings.map(booking => booking.id),
  });
  if (handedOverAt) {
    await db
      .doc(boxPath(id))
      .update({ ...toStored({ id, handedOverAt }), updatedAt: serverTime() });
  }
  return { id, bookings: bookings.map(booking => ({ ...booking, boxId: id })) };
}
