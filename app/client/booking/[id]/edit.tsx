import { useState } from 'react';

import { BookingDetail } from '@/components/bookings/BookingDetail';
import { BookingForm } from '@/components/bookings/BookingForm';
import { WithBooking } from '@/components/bookings/WithBooking';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { useSession } from '@/contexts/AppContext';
import { useBookingForm } from '@/hooks/bookings/useBookingForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { stateForClient } from '@/lib/bookings/booking';
import { draftOfBooking } from '@/lib/bookings/form';
import type { ShownBooking } from '@/lib/bookings/unsent';

function ChangeBooking({ booking, unsent }: ShownBooking) {
  const [seen] = useState(booking);
  // A refused change is there to be put right, and not typed again.
  const [start] = useState(() => draftOfBooking(unsent?.payload.booking ?? booking));
  const changing = useBookingForm(start, (): void => leave(goBack), seen);
  const leave = useLeaveGuard(changing.form.formState.isDirty);
  return (
    <BookingForm
      {...changing}
      title="Change a booking"
      subtitle={seen.code}
      verb="Save"
      bookingId={seen.id}
    >
      {booking.state !== 'booked' && (
        <Callout
          tone="bad"
          title={`It has been ${stateForClient(booking)}, so it can no longer be changed`}
        />
      )}
    </BookingForm>
  );
}

function IfOwn(shown: ShownBooking) {
  const own = useSession().user.id === shown.booking.createdBy;
  return own ? <ChangeBooking {...shown} /> : <BookingDetail {...shown} />;
}

export default function ChangeBookingRoute() {
  return <WithBooking screen={IfOwn} />;
}
