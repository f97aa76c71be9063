import { useState } from 'react';

import { NewBooking } from '@/components/bookings/NewBooking';
import { WithSample } from '@/components/samples/WithSample';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useBookedRedraws } from '@/hooks/bookings/useBookings';
import { draftOfRedraw } from '@/lib/bookings/form';
import { serverNow } from '@/lib/clock';
import type { Sample } from '@/lib/samples/sample';

function BookRedraw({ sample }: { sample: Sample }) {
  const redraws = useBookedRedraws(sample);
  const [start] = useState(() => draftOfRedraw(sample, redraws, serverNow()));
  const header = { title: 'Book a redraw', subtitle: `For ${sample.code}` };
  if (start.tests.length > 0) {
    return (
      <NewBooking
        {...header}
        origin={`redraw/${sample.id}`}
        start={start}
        verb="Book"
        onBooked={goBack}
      />
    );
  }
  return (
    <Screen {...header}>
      <EmptyState
        icon="repeat"
        title="Nothing to redraw"
        message="No test of this sample is waiting for a new draw."
      />
    </Screen>
  );
}

export default function BookRedrawRoute() {
  return <WithSample screen={BookRedraw} />;
}
