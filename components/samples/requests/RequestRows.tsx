import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useTakeBack } from '@/hooks/samples/useRequests';
import { useOffline } from '@/hooks/useOffline';
import { describeRequest, isAskedFor, type ClientRequest } from '@/lib/samples/client-request';
import { isFinished } from '@/lib/samples/moves';
import { standingRequests } from '@/lib/samples/overtaken-requests';
import { testsToAskAbout } from '@/lib/samples/requests';
import type { Sample } from '@/lib/samples/sample';

import { AskForUrgent, AskToAdd, AskToCancel } from './AskSheets';
import { CardActions } from './CardActions';
import { RequestNote } from './RequestNote';

const SHEETS = { add: AskToAdd, cancel: AskToCancel, urgent: AskForUrgent };

function OwnRequest({ sample, request }: { sample: Sample; request: ClientRequest }) {
  const { run, busy } = useTakeBack(sample, request);
  const offline = useOffline();
  const takeBack = request.state === 'open' && (
    <Button
      small
      variant="secondary"
      label="Take back"
      spoken={`Take back: ${describeRequest(request)}`}
      disabled={offline}
      busy={busy}
      onPress={run}
    />
  );
  return <RequestNote sample={sample} request={request} aside={takeBack} />;
}

/** What a client has asked the laboratory to do with a sample, and what it can still ask. */
export function RequestRows({ sample }: { sample: Sample }) {
  const [asking, setAsking] = useState<ClientRequest['kind'] | null>(null);
  const AskSheet = asking && SHEETS[asking];
  const canAdd = sample.status !== 'rejected';
  const canCancel = testsToAskAbout(sample).length > 0;
  const canHurry = !isFinished(sample) && !sample.urgent && !isAskedFor(sample, 'urgent');
  return (
    <>
      {standingRequests(sample).map(request => (
        <OwnRequest key={request.id + describeRequest(request)} sample={sample} request={request} />
      ))}
      <CardActions
        whenOffline="Asking needs the network. If it cannot wait, ring the laboratory."
        actions={[
          canAdd && { icon: 'add', label: 'Ask to add a test', onPress: () => setAsking('add') },
          canCancel && {
            icon: 'ban-outline',
            label: 'Ask to cancel',
            onPress: () => setAsking('cancel'),
          },
          canHurry && {
            icon: 'flash-outline',
            label: 'Ask for urgent',
            onPress: () => setAsking('urgent'),
          },
        ]}
      />
      {AskSheet && <AskSheet sample={sample} onClose={() => setAsking(null)} />}
    </>
  );
}
