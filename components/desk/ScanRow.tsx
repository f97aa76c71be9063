import type { ComponentProps } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Scan } from '@/services/desk/scan-log';

import { CodeRow } from './CodeRow';

const OUTCOMES: Record<Scan['answer']['outcome'], ComponentProps<typeof Chip>> = {
  checking: { label: 'Checking', tone: 'neutral', icon: 'time' },
  received: { label: 'Received', tone: 'good', icon: 'checkmark-circle' },
  already: { label: 'Already received', tone: 'info', icon: 'checkmark-done' },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'pause-circle' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'close-circle' },
  unknown: { label: 'Unknown', tone: 'bad', icon: 'help-circle' },
  failed: { label: 'Not sent', tone: 'bad', icon: 'cloud-offline' },
};

const WITHOUT_SAMPLE = {
  checking: 'Looking for its sample',
  unknown: 'Check the label, or register it',
  failed: 'Not received yet',
};

export function ScanRow({ id, answer }: Scan) {
  const about =
    'sampleId' in answer
      ? { detail: answer.patientName, sampleId: answer.sampleId }
      : { detail: WITHOUT_SAMPLE[answer.outcome] };
  return <CodeRow code={id} chip={<Chip key={id} {...OUTCOMES[answer.outcome]} />} {...about} />;
}
