import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Step } from '@/components/ui/Step';
import { useNow } from '@/hooks/useNow';
import { reportOutlook } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';
import { inOrder } from '@/lib/samples/sample-event';

import { EventStep } from './EventStep';

export function Timeline({ sample }: { sample: Sample }) {
  const now = useNow();
  const finished = sample.status === 'report_ready' || sample.status === 'rejected';
  const events = inOrder(sample.timeline);
  const toSend = sample.attention === 'to_send';
  return (
    <Card title="Timeline">
      <View>
        {events.map(event => (
          <EventStep
            key={event.id}
            sample={sample}
            event={event}
            last={finished && !toSend && event === events.at(-1)}
          />
        ))}
        {!finished && !sample.receivedAt && (
          <Step
            ahead
            icon="flask-outline"
            tone="neutral"
            title="Arrival at the lab"
            detail="Not there yet"
          />
        )}
        {!finished && (
          <Step
            ahead
            last
            icon="document-text-outline"
            tone="neutral"
            title="Report"
            detail={reportOutlook(sample, now)}
          />
        )}
        {toSend && (
          <Step
            ahead
            last
            icon="paper-plane-outline"
            tone="neutral"
            title="To send"
            detail="Not yet recorded as sent or given by hand"
          />
        )}
      </View>
    </Card>
  );
}
