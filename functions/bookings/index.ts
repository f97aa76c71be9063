import { passListFor } from '@/functions/core/checked-lists';
import { serve } from '@/functions/core/serve';
import { boxCalls } from '@/lib/bookings/boxes/contract';
import { bookingCalls } from '@/lib/bookings/contract';
import { quoteCalls } from '@/lib/quotes/contract';

import { boxOperations } from './boxes/operations';
import { bookingOperations } from './withdraw';

export const bookings = serve(
  { ...bookingCalls, ...boxCalls, ...quoteCalls },
  {
    ...bookingOperations,
    ...boxOperations,
    checkTests: passListFor('bookings'),
    checkItems: passListFor('quotes'),
  },
  { memory: '512MiB', timeoutSeconds: 120 }
);
