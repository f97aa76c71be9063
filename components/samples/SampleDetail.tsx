import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useKnownLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { usePreparedReport } from '@/hooks/reports/useReports';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useNarrow } from '@/hooks/useNarrow';
import { useNow } from '@/hooks/useNow';
import { describeSample } from '@/lib/samples/describe';
import { isVoided } from '@/lib/samples/ordered-test';
import { currentParts } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { chatAbout } from './chat-about';
import { CriticalBanner, openCritical } from './critical/CriticalBanner';
import { ClosedCriticals } from './critical/CriticalResults';
import { EarlierSamples } from './EarlierSamples';
import { ProblemCallout, RejectionCallout } from './ProblemCallout';
import { RequestRows } from './requests/RequestRows';
import { SampleAnswer } from './SampleAnswer';
import { SampleFacts } from './SampleFacts';
import { StatusChip } from './StatusChip';
import { TestsCard } from './TestsCard';
import { Timeline } from './Timeline';
import { sampleHeading } from './WithSample';

function ClientButtons({ sample }: { sample: Sample }) {
  usePreparedReport(sample);
  useMarkNewsRead(sample);
  const narrow = useNarrow();
  const ready = sample.status === 'report_ready';
  return (
    <ButtonRow>
      <Button
        label={narrow ? 'Chat' : 'Chat about this sample'}
        spoken="Chat about this sample"
        variant={sample.attention === 'on_hold' ? 'primary' : 'secondary'}
        className="grow"
        onPress={() => chatAbout(sample)}
      />
      <Button
        label="View report"
        variant={ready && currentParts(sample).length > 0 ? 'primary' : 'secondary'}
        disabled={!ready}
        className="grow"
        onPress={() => router.push(`/report/${sample.id}`)}
      />
    </ButtonRow>
  );
}

interface Props {
  sample: Sample;
  footer: ReactNode;
  /** Rows at the foot of the tests' card. */
  underTests?: ReactNode;
  /** Arranges a new draw for the rejected tests. */
  onRedraw?(): void;
  children?: ReactNode;
}

export function SampleDetail({ sample, footer, underTests, onRedraw, children }: Props) {
  const words = describeSample(sample, useNow(), useKnownLabSettings());
  useAnnounce(`${sample.code}: ${words.label}. ${words.answer.above}`);
  const { title, subtitle } = sampleHeading(sample);
  return (
    <Screen
      title={title}
      subtitle={dotted(subtitle, sample.ward)}
      chip={<StatusChip sample={sample} />}
      footer={footer}
    >
      <CriticalBanner sample={sample} />
      <SampleAnswer sample={sample} words={words} />
      <ProblemCallout sample={sample} />
      <TestsCard sample={sample} words={words} onRedraw={onRedraw}>
        {underTests}
      </TestsCard>
      {sample.status !== 'rejected' && !isVoided(sample) && <RejectionCallout sample={sample} />}
      <ClosedCriticals criticals={sample.criticals} onPress={() => openCritical(sample)} />
      <Timeline sample={sample} />
      <SampleFacts sample={sample} />
      {children}
      <EarlierSamples sample={sample} />
    </Screen>
  );
}

export function ClientSampleDetail({ sample, underTests, ...props }: Omit<Props, 'footer'>) {
  return (
    <SampleDetail
      sample={sample}
      footer={<ClientButtons sample={sample} />}
      underTests={
        <>
          {underTests}
          <RequestRows sample={sample} />
        </>
      }
      {...props}
    />
  );
}
