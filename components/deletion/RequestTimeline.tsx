import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Step } from '@/components/ui/Step';
import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { whenRequested } from '@/lib/deletion/arrival';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { REQUESTED_VIA } from '@/lib/deletion/describe';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

import { lookOf } from './RequestChip';

interface Props {
  request: DeletionRequest;
  /** What can be done about the request's date. */
  underDate?: ReactNode;
}

export function RequestTimeline({ request, underDate }: Props) {
  const { status, via, startedAt, closedAt, closedBy } = request;
  const now = useNow();
  const closer = useName(closedBy);
  const { label, ...look } = lookOf(request, now);
  return (
    <Card className="">
      <Step
        icon="checkmark"
        tone="info"
        title={REQUESTED_VIA[via]}
        detail={whenRequested(request, now)}
      >
        {underDate}
      </Step>
      {startedAt !== null && (
        <Step
          icon="lock-closed"
          tone="info"
          title="Locked out"
          detail={formatMoment(startedAt, now)}
        />
      )}
      {status === 'pending' ? (
        <Step
          last
          {...look}
          title={startedAt ? 'Not finished yet' : 'With the laboratory'}
          detail={startedAt ? 'An admin must finish it' : 'An admin has yet to decide'}
        />
      ) : (
        <Step
          last
          {...look}
          title={label}
          detail={dotted(closedAt !== null && formatMoment(closedAt, now), closer)}
        />
      )}
    </Card>
  );
}
