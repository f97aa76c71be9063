import { bookingSchema } from '@/lib/bookings/booking';
import { accountScope } from '@/services/live/account-scope';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const bookingsOf = (session: Session) =>
  liveStore(session, {
    name: 'bookings',
    collection: 'bookings',
    scope: accountScope(session),
    schema: bookingSchema,
    keep: 600,
  });
