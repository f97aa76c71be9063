import { router } from 'expo-router';
import { View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useName } from '@/hooks/people/usePeople';
import { useSample } from '@/hooks/samples/useSamples';
import type { Booking } from '@/lib/bookings/booking';
import { describeSpecimen, tubeOfTest } from '@/lib/menu/tube';
import { formatPhone } from '@/lib/phone';

/** A booking's tests with their tubes, and all else that it says. */
export function BookingFacts({ booking }: { booking: Booking }) {
  const { tests, boxId, patientMobile: mobile } = booking;
  const rejected = useSample(booking.replacesId).row;
  const facts = [
    { icon: 'call-outline', title: mobile && formatPhone(mobile), detail: 'Patient’s mobile' },
    { icon: 'medkit-outline', title: booking.referringDoctor, detail: 'Referring doctor' },
    { icon: 'id-card-outline', title: booking.hospitalNumber, detail: 'Hospital number' },
    { icon: 'bed-outline', title: booking.ward, detail: 'Ward' },
    { icon: 'reader-outline', title: booking.note, detail: 'Note to the laboratory' },
    { icon: 'person-outline', title: useName(booking.createdBy), detail: 'Booked it' },
    { icon: 'person-remove-outline', title: useName(booking.withdrawnBy), detail: 'Withdrew it' },
  ] as const;
  return (
    <>
      <Card>
        <Rows>
          {tests.map(test => (
            <View key={test.code} className="flex-row items-center gap-3 py-2">
              <TubeIcon cap={tubeOfTest(test).cap} />
              <View className="flex-1">
                <Text variant="strong">{test.name}</Text>
                <Text variant="caption">{describeSpecimen(test)}</Text>
              </View>
            </View>
          ))}
        </Rows>
      </Card>
      <Card title="Details">
        <Rows>
          {facts.flatMap(({ title, ...row }) =>
            title ? <ListRow key={row.detail} title={title} {...row} /> : []
          )}
          {boxId !== null && (
            <ListRow
              icon="cube-outline"
              title="Its box"
              detail="When it left, and what has arrived"
              onPress={() => router.push(`/box/${boxId}`)}
            />
          )}
          {rejected && (
            <ListRow
              icon="repeat"
              title={rejected.code}
              detail="The rejected sample that this one replaces"
              onPress={() => router.push(`/sample/${rejected.id}`)}
            />
          )}
        </Rows>
      </Card>
    </>
  );
}
