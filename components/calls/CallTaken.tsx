import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/contexts/AppContext';
import { useLine } from '@/hooks/calls/useLine';
import { useName } from '@/hooks/people/usePeople';
import type { CallView } from '@/lib/calls/view';

import { CallStage } from './CallStage';

/** For whoever accepted a moment too late. The caller is being heard, so there is nothing to do. */
export function CallTaken({ call, takenBy }: { call: CallView; takenBy: string }) {
  const name = useName(takenBy) || 'A colleague';
  const isOwn = useSession().user.id === takenBy;
  return (
    <CallStage
      clientAccountId={call.clientAccountId}
      peerId={call.peerId}
      status="Already answered"
      problem={isOwn ? 'You took this call on another phone.' : `${name} took this call.`}
    >
      <Card>
        <Button label="Close" onPress={useLine().dismiss} />
      </Card>
    </CallStage>
  );
}
