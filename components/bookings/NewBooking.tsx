import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { lightTap } from '@/components/ui/haptics';
import type { HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/States';
import { useDraftsLoaded, useNewBooking } from '@/hooks/bookings/useBookingForm';
import type { Booking } from '@/lib/bookings/booking';
import type { BookingDraft } from '@/lib/bookings/form';

import { BookingForm } from './BookingForm';

interface Props extends HeaderProps {
  /** Names what it began from, under which it is kept while it is half typed. */
  origin: string;
  start: BookingDraft;
  verb: string;
  onBooked(booking: Booking): void;
}

function Form({ origin, start, onBooked, onCleared, ...rest }: Props & { onCleared(): void }) {
  const { resumed, clear, ...booking } = useNewBooking(origin, start, booked => {
    if (!booked) return onCleared();
    lightTap();
    onBooked(booked);
  });
  return (
    <BookingForm {...booking} {...rest}>
      {resumed && (
        <Callout tone="info" title="You had begun this booking">
          <Button small label="Clear it and start again" variant="secondary" onPress={clear} />
        </Callout>
      )}
    </BookingForm>
  );
}

/** The form for a new booking. One that was left half typed carries on, also after a restart. */
export function NewBooking(props: Props) {
  const [clears, setClears] = useState(0);
  if (useDraftsLoaded())
    return <Form key={clears} {...props} onCleared={() => setClears(clears + 1)} />;
  return (
    <Screen title={props.title}>
      <Skeleton cards={3} />
    </Screen>
  );
}
