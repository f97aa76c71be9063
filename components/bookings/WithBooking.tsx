import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useBooking } from '@/hooks/bookings/useBookings';
import type { ShownBooking } from '@/lib/bookings/unsent';

/** Shows a screen for the booking that the route names, once there is one. */
export function WithBooking({ screen: Content }: { screen: ComponentType<ShownBooking> }) {
  const { shown, ...state } = useBooking(useLocalSearchParams<{ id: string }>().id);
  if (shown) return <Content key={shown.booking.id} {...shown} />;
  return (
    <Screen title="Booking">
      <Missing
        state={state}
        skeleton={<DetailSkeleton />}
        icon="clipboard-outline"
        title="Booking not found"
        message="Go back to see your account’s bookings on Samples."
      />
    </Screen>
  );
}
