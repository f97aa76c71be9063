import { defineOperations } from '@/functions/core/operation';
import { boxCalls } from '@/lib/bookings/boxes/contract';

import { acceptBookings } from './accept';
import { closeBox } from './close';
import { handOver, moveToNextBox, recountBox } from './hand-over';
import { scan } from './scan';

export const boxOperations = defineOperations(boxCalls, {
  handOver,
  moveToNextBox,
  recountBox,
  acceptBookings,
  scan,
  closeBox,
});
