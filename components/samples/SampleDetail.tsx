import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { usePreparedReport } from '@/hooks/reports/useReports';
import { useAnnounce } from '@/hooks/useAnnounce';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { chatAbout } from './chat-about';
import { EarlierSamples } from './EarlierSamples';
import { ProblemCallout } from './ProblemCallout';
import { SampleFacts } from './SampleFacts';
import { lookOf } from './status-look';
import { StatusChip } from './StatusChip';
import { Timeline } from './Timeline';
import { sampleHeading } from './WithSample';

const NEW_DRAW = 'We will draw a new sample for this patient. When can it be picked up?';

function ClientButtons({ sample }: { sample: Sample }) {
  usePreparedReport(sample);
  useMarkNewsRead(sample);
  const ready = sample.status === 'report_ready';
  return (
    <>
      {sample.attention === 'rejected' && (
        <Button
          label="Arrange a new draw"
          icon="repeat"
          onPress={() => chatAbout(sample, NEW_DRAW)}
        />
      )}
      <Button
        label="Chat about this sample"
        icon="chatbubbles-outline"
        variant={sample.attention === 'on_hold' ? 'primary' : 'secondary'}
        onPress={() => chatAbout(sample)}
      />
      {sample.status !== 'rejected' && (
        <Button
          label="View report"
          icon="document-text-outline"
          variant={ready && !reportOf(sample)?.withdrawnReason ? 'primary' : 'secondary'}
          disabled={!ready}
          onPress={() => router.push(`/report/${sample.id}`)}
        />
      )}
    </>
  );
}

interface Props {
  sample: Sample;
  footer: ReactNode;
  children?: ReactNode;
}

export function SampleDetail({ sample, footer, children }: Props) {
  useAnnounce(`${sample.code}: ${lookOf(sample).label}`);
  return (
    <Screen {...sampleHeading(sample)} chip={<StatusChip sample={sample} />} footer={footer}>
      <ProblemCallout sample={sample} />
      <Timeline sample={sample} />
      <SampleFacts sample={sample} />
      {children}
      <EarlierSamples sample={sample} />
    </Screen>
  );
}

export function ClientSampleDetail({ sample }: { sample: Sample }) {
  return <SampleDetail sample={sample} footer={<ClientButtons sample={sample} />} />;
}
