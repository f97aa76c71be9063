import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useBooking, useOpenBookings, useUnsentBookings } from '@/hooks/bookings/useBookings';
import { useNow } from '@/hooks/useNow';
import { isLate, notDone } from '@/lib/bookings/describe';
import type { UnsentChange } from '@/lib/bookings/unsent';
import { countOf } from '@/lib/text';
import { READ_UNASKED } from '@/services/bookings/open-bookings';

/** Any more follow as these are dealt with. */
const REFUSALS_SHOWN = 3;

function Refused({ payload, failure }: UnsentChange) {
  const booking = useBooking(payload.booking.id).shown?.booking ?? payload.booking;
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="bad"
      title={`${notDone(payload, booking)}: ${booking.patientName}`}
      detail={failure}
      onPress={() => router.push(`/client/booking/${booking.id}`)}
    />
  );
}

/** Above Samples, however far down their rows are: bookings that were refused, and late ones. */
export function BookingAlerts() {
  const { rows, error, complete, loadMore, retry } = useOpenBookings();
  const refused = useUnsentBookings().filter(it => it.failure);
  const now = useNow();
  const late = rows.filter(it => isLate(it.booking, now)).length;
  // The Offline bar already says that this is what the phone has.
  const failure = error?.kind === 'offline' ? null : error;
  const cutShort = !complete && !error && rows.length >= READ_UNASKED;
  if (refused.length + late === 0 && !failure && !cutShort) return null;
  return (
    <Card className="mb-3 py-3">
      <Rows>
        {refused.slice(0, REFUSALS_SHOWN).map(it => (
          <Refused key={it.payload.id} payload={it.payload} failure={it.failure} />
        ))}
        {refused.length > REFUSALS_SHOWN && (
          <ListRow title={`And ${refused.length - REFUSALS_SHOWN} more, after these`} />
        )}
        {late > 0 && (
          <ListRow
            icon="time-outline"
            tone="warning"
            title={`${countOf(late, 'booking is', 'bookings are')} late`}
            detail="Not accepted a day after the draw"
            onPress={() => router.push('/client/late-bookings')}
          />
        )}
        {(failure || cutShort) && (
          <ListRow
            icon="refresh"
            tone="warning"
            title="Some bookings may not be listed or counted"
            detail={failure?.message ?? 'Tap to fetch older ones.'}
            onPress={failure ? retry : loadMore}
          />
        )}
      </Rows>
    </Card>
  );
}
