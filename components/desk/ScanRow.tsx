import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import type { Scan } from '@/services/scan-log';

const OUTCOMES: Record<Scan['answer']['outcome'], ComponentProps<typeof Chip>> = {
  checking: { label: 'Checking', tone: 'neutral', icon: 'time' },
  received: { label: 'Received', tone: 'good', icon: 'checkmark-circle' },
  already: { label: 'Already received', tone: 'info', icon: 'checkmark-done' },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'pause-circle' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'close-circle' },
  unknown: { label: 'Unknown', tone: 'bad', icon: 'help-circle' },
  failed: { label: 'Not sent', tone: 'bad', icon: 'cloud-offline' },
};

export function ScanRow({ id, answer }: Scan) {
  const found = 'sampleId' in answer ? answer : null;
  return (
    <Card className="py-1">
      <ListRow
        title={id}
        detail={found?.patientName}
        end={<Chip {...OUTCOMES[answer.outcome]} />}
        onPress={found ? () => router.push(`/sample/${found.sampleId}`) : undefined}
      />
    </Card>
  );
}
