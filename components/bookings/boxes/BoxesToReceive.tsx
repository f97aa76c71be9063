import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import {
  useBoxesToReceive,
  useExpectedBookings,
  useReceiveBox,
} from '@/hooks/bookings/boxes/useBoxes';
import { countOf } from '@/lib/text';

import { BoxRow } from './BoxRow';

/** The boxes on their way, the longest first. A tap starts receiving one. */
export function BoxesToReceive({ most }: { most: number }) {
  const { boxes, complete } = useBoxesToReceive();
  const receive = useReceiveBox();
  useExpectedBookings(boxes.some(({ box }) => box.source === 'bookings'));
  if (boxes.length === 0) return null;

  const shown = boxes.filter(({ warning }, index) => warning || index < most);
  const more = boxes.length - shown.length;
  return (
    <Card className="mb-3">
      <Rows>
        {shown.map(row => (
          <BoxRow key={row.box.id} {...row} onPress={() => receive(row.box.id)} />
        ))}
        {more > 0 && (
          <ListRow
            title={`${complete ? countOf(more, 'more box', 'more boxes') : 'More boxes'} to receive`}
            onPress={() => router.push('/boxes?show=toReceive')}
          />
        )}
      </Rows>
    </Card>
  );
}
