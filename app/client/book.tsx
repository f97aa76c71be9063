import { router } from 'expo-router';
import { useState } from 'react';

import { NewBooking } from '@/components/bookings/NewBooking';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenBookings } from '@/hooks/bookings/useBookings';
import { EMPTY_BOOKING } from '@/lib/bookings/form';
import { awaitsBox } from '@/lib/bookings/unsent';
import { formatCount } from '@/lib/money';

export default function BookPatient() {
  const [next, setNext] = useState({ after: '', start: EMPTY_BOOKING });
  const waiting = useOpenBookings().rows.filter(awaitsBox).length;
  return (
    <NewBooking
      key={next.after}
      origin="walk-in"
      start={next.start}
      title="Book a patient"
      subtitle={
        waiting > 0 ? `${formatCount(waiting)} booked for the next box` : 'For the next box'
      }
      end={
        <IconButton
          icon="document-attach-outline"
          label="Book from a spreadsheet"
          onPress={() => router.push('/client/book-many')}
        />
      }
      verb="Book and next"
      onBooked={({ id, referringDoctor }) =>
        setNext({ after: id, start: { ...EMPTY_BOOKING, referringDoctor: referringDoctor ?? '' } })
      }
    />
  );
}
