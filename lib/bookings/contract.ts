import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

export const bookingCalls = defineCalls('bookings', {
  /** For a colleague's booking, which only its creator can write. */
  withdraw: action('withdrawBookings', z.object({ requestId: id, bookingId: id })).returns(),
});
