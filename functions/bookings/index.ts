import { serve } from '@/functions/core/serve';
import { boxCalls } from '@/lib/bookings/boxes/contract';
import { bookingCalls } from '@/lib/bookings/contract';

import { boxOperations } from './boxes/operations';
import { bookingOperations } from './withdraw';

export const bookings = serve(
  { ...bookingCalls, ...boxCalls },
  { ...bookingOperations, ...boxOperations },
  { memory: '512MiB', timeoutSeconds: 120 }
);
