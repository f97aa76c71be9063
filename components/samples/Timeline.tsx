import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { Sample } from '@/lib/samples/sample';
import { inOrder } from '@/lib/samples/sample-event';

import { EventStep } from './EventStep';

export function Timeline({ sample }: { sample: Sample }) {
  const events = inOrder(sample.timeline);
  return (
    <Card title="Timeline">
      <View>
        {events.map(event => (
          <EventStep key={event.id} sample={sample} event={event} last={event === events.at(-1)} />
        ))}
      </View>
    </Card>
  );
}
