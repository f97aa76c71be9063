import { useState } from 'react';

import { RequestNote } from '@/components/samples/requests/RequestNote';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAnswerRequest } from '@/hooks/desk/useOrderChanges';
import { useOffline } from '@/hooks/useOffline';
import { describeRequest, type ClientRequest } from '@/lib/samples/client-request';
import { DECLINE_REASONS } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { DeclineSheet } from './DeclineSheet';

/** A client's request, with Accept and Decline while it is open. */
export function RequestAnswer({ sample, request }: { sample: Sample; request: ClientRequest }) {
  const { accept, decline } = useAnswerRequest(sample, request);
  const [declining, setDeclining] = useState(false);
  const what = describeRequest(request);
  const both = { small: true, className: 'grow', disabled: useOffline() };
  return (
    <RequestNote sample={sample} request={request}>
      {request.state === 'open' && (
        <ButtonRow>
          <Button
            {...both}
            label="Decline"
            spoken={`Decline: ${what}`}
            variant="caution"
            onPress={() => setDeclining(true)}
          />
          <Button
            {...both}
            label="Accept"
            spoken={`Accept: ${what}`}
            variant="secondary"
            busy={accept.busy}
            onPress={accept.run}
          />
        </ButtonRow>
      )}
      {declining && (
        <DeclineSheet
          subtitle={dotted(sample.code, sample.patientName, what)}
          reasons={DECLINE_REASONS[request.kind]}
          onGiven={decline}
          onClose={() => setDeclining(false)}
        />
      )}
    </RequestNote>
  );
}
