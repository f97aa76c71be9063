import { BookingRow } from '@/components/bookings/BookingRow';
import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useOpenBookings } from '@/hooks/bookings/useBookings';
import { useNow } from '@/hooks/useNow';
import { isLate } from '@/lib/bookings/describe';

export default function LateBookings() {
  const { rows, ...state } = useOpenBookings();
  const now = useNow();
  const late = rows.flatMap(shown =>
    isLate(shown.booking, now) ? { id: shown.booking.id, shown } : []
  );
  return (
    <Screen fill title="Late bookings" subtitle="Find each tube, or withdraw its booking">
      <List
        {...grouped(late, ({ shown }) => <BookingRow shown={shown} />)}
        ListEmptyComponent={
          <Missing
            state={state}
            skeleton={<SamplesSkeleton />}
            icon="checkmark-done-outline"
            tone="good"
            title="No booking is late"
            message="One shows here if the laboratory has not accepted it a day after the draw."
          />
        }
      />
    </Screen>
  );
}
