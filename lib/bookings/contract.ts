import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';
import { MAX_TESTS } from '@/lib/samples/sample';

import { bookedTestSchema } from './booking';

export const bookingCalls = defineCalls('bookings', {
  /** For a colleague's booking, which only its creator can write. */
  withdraw: action('withdrawBookings', z.object({ requestId: id, bookingId: id })).returns(),

  /** Comes before each save of a booking with more tests than the rules can check. */
  checkTests: action(
    'listTests',
    z.object({ id, list: z.array(bookedTestSchema).max(MAX_TESTS) })
  ).returns(),
});
