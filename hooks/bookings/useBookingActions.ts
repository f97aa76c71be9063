import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { neverArrived } from '@/lib/bookings/describe';
import type { ShownBooking } from '@/lib/bookings/unsent';
import { withdrawBooking } from '@/services/bookings/changes';
import { bookingOutbox } from '@/services/bookings/deliver';

import { BOOKED_TOAST } from './useBookingForm';

/** `onGone` is called once the booking has left the list. */
export function useBookingActions({ booking, unsent }: ShownBooking, onGone: () => void) {
  const session = useSession();
  const { confirm, toast } = useFeedback();
  const outbox = bookingOutbox(session);
  const whose = `${booking.patientName}, ${booking.code},`;

  const withdraw = useAction(async (_: void, requestId) => {
    const title = 'Withdraw this booking?';
    const message = `${whose} will not be tested. This cannot be undone.`;
    if (!(await confirm({ title, message, verb: 'Withdraw', danger: true }))) return;
    await withdrawBooking(session, booking, requestId);
    const own = booking.createdBy === session.user.id;
    const body = session.connection.offline.get()
      ? 'The laboratory is told when you are online.'
      : undefined;
    toast({ title: `${booking.code} ${own ? 'is being withdrawn' : 'withdrawn'}`, body });
    onGone();
  });

  const discard = useAction(async () => {
    if (!unsent) return;
    const whole = neverArrived(unsent.payload, booking);
    const title = whole ? 'Discard this booking?' : 'Discard your change?';
    const message = whole
      ? `${whose} will be erased from this phone.`
      : 'What the laboratory has stays as it is.';
    if (!(await confirm({ title, message, verb: 'Discard', danger: true }))) return;
    await outbox.discard(unsent.payload);
    if (whole) onGone();
  });

  return {
    withdraw,
    discard,
    retry: useAction(async () => unsent && outbox.retry(unsent.payload)),
  };
}

/** Says so on any screen when a booking or a change to one is refused. */
export function useRefusedBookingToasts() {
  const session = useSession();
  const { toast, dismiss } = useFeedback();
  useEffect(
    () =>
      bookingOutbox(session).onRefused(({ booking }, failure) => {
        // It would go on saying "booked" of a booking that was not.
        dismiss(BOOKED_TOAST);
        toast({
          id: 'refused booking',
          title: `The booking of ${booking.patientName} needs you`,
          body: failure,
          tone: 'bad',
          onPress: () => router.navigate(`/client/booking/${booking.id}`),
        });
      }),
    [session, toast, dismiss]
  );
}
