import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClientSampleDetail } from '@/components/samples/SampleDetail';
import { ListRow } from '@/components/ui/ListRow';
import { useBookedRedraws } from '@/hooks/bookings/useBookings';
import type { Booking } from '@/lib/bookings/booking';
import { draftOfRedraw } from '@/lib/bookings/form';
import { serverNow } from '@/lib/clock';
import { namesOf } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

const open = ({ id }: Booking) => router.push(`/client/booking/${id}`);

/** A client's Sample Detail, whose Redraw books the rejected tests, or opens the booking that has. */
export function RedrawableSample({ sample, children }: { sample: Sample; children?: ReactNode }) {
  const redraws = useBookedRedraws(sample);

  function redraw() {
    const [booked] = redraws;
    if (booked && draftOfRedraw(sample, redraws, serverNow()).tests.length === 0) open(booked);
    else router.push(`/client/redraw/${sample.id}`);
  }

  const rows = redraws.map(booking => (
    <View key={booking.id} className="border-t border-hairline">
      <ListRow
        icon="repeat"
        title={`Redraw ${booking.code}`}
        detail={`${namesOf(booking.tests)} · Not at the laboratory yet`}
        onPress={() => open(booking)}
      />
    </View>
  ));
  return (
    <ClientSampleDetail sample={sample} underTests={rows} onRedraw={redraw}>
      {children}
    </ClientSampleDetail>
  );
}
