import { useSession } from '@/contexts/AppContext';
import { useLiveRow } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import { unlessArrived, withChange, type ShownBooking } from '@/lib/bookings/unsent';
import type { Sample } from '@/lib/samples/sample';
import { bookingOutbox } from '@/services/bookings/deliver';
import { openBookingsOf } from '@/services/bookings/open-bookings';
import { bookingsOf } from '@/services/bookings/store';

/** For a client: the account's bookings that are not samples yet, unsent ones too. */
export function useOpenBookings() {
  const open = openBookingsOf(useSession());
  return { ...useSignal(open), loadMore: open.loadMore, retry: open.retry };
}

export const useUnsentBookings = () => useSignal(bookingOutbox(useSession()));

export function useBooking(id: string) {
  const { row, ...state } = useLiveRow(bookingsOf(useSession()), useStoredId(id));
  const unsent = unlessArrived(row, useUnsentChange(id));
  const clash = useOpenBookings().rows.find(it => it.booking.id === id)?.clash;
  const booking = unsent ? withChange(row, unsent) : row;
  const shown: ShownBooking | null = booking && { booking, unsent, clash };
  return { ...state, shown };
}

const useUnsentChange = (id: string) =>
  useUnsentBookings()
    .filter(({ payload }) => payload.booking.id === id)
    .at(-1);

/** The server is not asked for a booking that has yet to reach it. */
function useStoredId(id: string) {
  const { rows } = bookingsOf(useSession());
  return useUnsentChange(id)?.payload.booking.revision === 0 && !rows.get(id) ? null : id;
}

/** The redraws of a sample that are booked, and that the laboratory has yet to accept. */
export const useBookedRedraws = ({ id }: Sample) =>
  useOpenBookings().rows.flatMap(({ booking }) => (booking.replacesId === id ? booking : []));
