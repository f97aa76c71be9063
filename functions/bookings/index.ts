import { serve } from '@/functions/core/serve';
import { bookingCalls } from '@/lib/bookings/contract';

import { bookingOperations } from './withdraw';

export const bookings = serve(bookingCalls, bookingOperations);
