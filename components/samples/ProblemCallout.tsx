import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useResolveRejection } from '@/hooks/samples/useResolveRejection';
import { useOffline } from '@/hooks/useOffline';
import { adviceFor } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';

import { ReportCallout } from './ReportCallout';

function Reason({ sample }: { sample: Sample }) {
  return (
    <>
      <Text variant="strong">{sample.statusReason}</Text>
      {sample.statusNote ? <Text className="-mt-1.5">{sample.statusNote}</Text> : null}
    </>
  );
}

function Rejection({ sample }: { sample: Sample }) {
  const { resolved } = sample;
  const resolve = useResolveRejection(sample);
  return (
    <Callout
      tone={resolved ? 'neutral' : 'bad'}
      title={resolved ? 'This rejection is dealt with' : 'A new sample is needed'}
    >
      <Reason sample={sample} />
      {!resolved && <Text color="muted">{adviceFor('reject', sample.statusReason)}</Text>}
      <SecondTapGuard arrangement={String(resolved)} className="mt-1">
        <Button
          label={resolved ? 'Undo' : 'Mark as dealt with'}
          icon={resolved ? 'arrow-undo' : 'checkmark'}
          variant="secondary"
          disabled={useOffline()}
          busy={resolve.busy}
          onPress={() => resolve.run(!resolved)}
        />
      </SecondTapGuard>
    </Callout>
  );
}

/** What is wrong with a sample, if anything, and what to do next. */
export function ProblemCallout({ sample }: { sample: Sample }) {
  const isStaff = useIsStaff();
  const { attention } = sample;
  if (sample.status === 'rejected' && !sample.replacedBy) return <Rejection sample={sample} />;
  if (attention === 'on_hold') {
    return (
      <Callout
        tone="warning"
        icon="pause-circle"
        title={isStaff ? 'Waiting for the client' : 'The lab needs an answer'}
      >
        <Reason sample={sample} />
        {!isStaff && <Text color="muted">{adviceFor('hold', sample.statusReason)}</Text>}
      </Callout>
    );
  }
  return <ReportCallout sample={sample} />;
}
