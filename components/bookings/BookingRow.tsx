import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import type { ExpectedRow } from '@/components/samples/SampleList';
import { ToneText } from '@/components/samples/ToneText';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useOpenBookings } from '@/hooks/bookings/useBookings';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import { sampleIdOfBooking, stateForClient } from '@/lib/bookings/booking';
import { describeBooking, neverArrived, notDone } from '@/lib/bookings/describe';
import type { ShownBooking } from '@/lib/bookings/unsent';
import { namesOf } from '@/lib/samples/ordered-test';
import { ageAndSex } from '@/lib/samples/patient';
import { unbroken } from '@/lib/text';
import { formatAgo } from '@/lib/time';

const LOOKS = {
  booked: { label: 'Booked', icon: 'clipboard' },
  withdrawn: { label: 'Withdrawn', icon: 'remove-circle' },
  accepted: { label: 'Accepted', icon: 'flask', tone: 'info' },
} as const;

export function BookingChip({ booking, unsent }: ShownBooking) {
  if (!unsent?.failure) return <Chip {...LOOKS[stateForClient(booking)]} />;
  return <Chip label={notDone(unsent.payload, booking)} tone="bad" icon="alert-circle" />;
}

/** The inside of a booking's row. It has a sample's shape, so nothing moves when it becomes one. */
export const BookingRow = memo(function BookingRow({ shown }: { shown: ShownBooking }) {
  const { booking, unsent } = shown;
  const now = useNow();
  const changing = unsent && !unsent.failure && !neverArrived(unsent.payload, booking);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/client/booking/${booking.id}`)}
      className="py-1 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading" className="max-w-full grow">
          {booking.patientName}{' '}
          <Text variant="label" color="muted">
            {unbroken(ageAndSex(booking))}
          </Text>
        </Text>
        <BookingChip key={booking.id} {...shown} />
      </View>
      <Text variant="caption" numberOfLines={useLargeText() ? 3 : 1}>
        <Text variant="label" color="action" testID="sample-code">
          {booking.code}
        </Text>
        {` · ${namesOf(booking.tests)}`}
      </Text>
      <View className="flex-row gap-3">
        <Text variant="caption" className="flex-1">
          {booking.urgent && <ToneText line={{ text: 'Urgent', tone: 'bad' }} />}
          {booking.urgent && ' · '}
          <ToneText line={describeBooking(shown, now)} />
          {changing && ' · Change not sent yet'}
        </Text>
        <Text variant="caption">{formatAgo(booking.createdAt, now).replace(' ago', '')}</Text>
      </View>
    </Pressable>
  );
});

/** The account's open bookings, as rows for Samples. */
export function useBookedRows() {
  const { rows: open, loading } = useOpenBookings();
  const rows = useMemo(
    () =>
      open.map((shown): ExpectedRow => ({
        ...shown.booking,
        id: sampleIdOfBooking(shown.booking.id),
        content: <BookingRow shown={shown} />,
      })),
    [open]
  );
  return { rows, loading };
}
