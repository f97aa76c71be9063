import { useRefusedBookingToasts } from '@/hooks/bookings/useBookingActions';
import { useBanners } from '@/hooks/notifications/useBanners';
import { useLossNotice } from '@/hooks/outbox/useLossNotice';
import { useRefusedQuoteToasts } from '@/hooks/quotes/useRefusedQuoteToasts';

/** Shows what the session's services have to say, whichever screen is open. */
export function SessionToasts() {
  useBanners();
  useLossNotice();
  useRefusedQuoteToasts();
  useRefusedBookingToasts();
  return null;
}
