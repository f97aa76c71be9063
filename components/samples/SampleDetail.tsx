import { router } from 'expo-router';

import { MoveButtons } from '@/components/desk/MoveButtons';
import { StaffTools } from '@/components/desk/StaffTools';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useMarkNewsRead } from '@/hooks/useNotifications';
import { useIsStaff } from '@/hooks/usePeople';
import { usePreparedReport } from '@/hooks/useReports';
import type { Sample } from '@/lib/schemas/sample';

import { chatAbout } from './chat-about';
import { ProblemCallout } from './ProblemCallout';
import { SampleFacts } from './SampleFacts';
import { lookOf } from './status-look';
import { StatusChip } from './StatusChip';
import { Timeline } from './Timeline';
import { sampleHeading } from './WithSample';

const NEW_DRAW = 'We will draw a new sample for this patient. When can it be picked up?';

function ClientButtons({ sample }: { sample: Sample }) {
  usePreparedReport(sample);
  useMarkNewsRead(sample.id);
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
          variant={ready && !sample.report?.withdrawnReason ? 'primary' : 'secondary'}
          disabled={!ready}
          onPress={() => router.push(`/report/${sample.id}`)}
        />
      )}
    </>
  );
}

export function SampleDetail({ sample }: { sample: Sample }) {
  const isStaff = useIsStaff();
  useAnnounce(`${sample.code}: ${lookOf(sample).label}`);
  return (
    <Screen
      {...sampleHeading(sample)}
      chip={<StatusChip sample={sample} />}
      footer={
        isStaff ? (
          <SecondTapGuard live className="gap-2" arrangement={sample.status}>
            <MoveButtons sample={sample} />
          </SecondTapGuard>
        ) : (
          <ClientButtons sample={sample} />
        )
      }
    >
      <ProblemCallout sample={sample} />
      <Timeline sample={sample} />
      <SampleFacts sample={sample} />
      {isStaff && <StaffTools sample={sample} />}
    </Screen>
  );
}
