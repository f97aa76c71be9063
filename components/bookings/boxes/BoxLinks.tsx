import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useBoxes } from '@/hooks/bookings/boxes/useBoxes';
import { useOpenBookings } from '@/hooks/bookings/useBookings';
import type { Box } from '@/lib/bookings/boxes/box';
import { onTheirWay } from '@/lib/bookings/boxes/describe';
import { awaitsBox } from '@/lib/bookings/unsent';
import { countOf } from '@/lib/text';

function show([first, second]: Box[], list: 'toReceive' | 'short') {
  router.push(first && !second ? `/box/${first.id}` : `/boxes?show=${list}`);
}

/** For Samples: the next box, those on their way, and tubes that were not in theirs. */
export function BoxLinks() {
  const waiting = useOpenBookings().rows.filter(awaitsBox).length;
  const [short, sent] = partition(useBoxes('unsettled').rows, box => box.state === 'short');
  const missing = sumBy(short, box => box.missing);
  return (
    <>
      {missing > 0 && (
        <Button
          label={`${countOf(missing, 'tube')} missing from ${short.length > 1 ? 'boxes' : 'a box'}`}
          icon="cube"
          variant="warning"
          className="mb-3"
          onPress={() => show(short, 'short')}
        />
      )}
      {waiting + sent.length > 0 && (
        <View className="-mx-3 -mt-2 mb-3 flex-row flex-wrap justify-between">
          {waiting > 0 && (
            <Button
              small
              variant="quiet"
              icon="cube-outline"
              label={`Hand over ${countOf(waiting, 'booking')}`}
              onPress={() => router.push('/client/hand-over')}
            />
          )}
          {sent.length > 0 && (
            <Button
              small
              variant="quiet"
              icon="bicycle-outline"
              label={onTheirWay(sent)}
              onPress={() => show(sent, 'toReceive')}
            />
          )}
        </View>
      )}
    </>
  );
}
