import { useState } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useRequestActions } from '@/hooks/deletion/useRequestActions';
import { useName } from '@/hooks/people/usePeople';
import { useOffline } from '@/hooks/useOffline';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { OWN_REQUEST, STEP_LABELS } from '@/lib/deletion/describe';
import { progressOf, stageOf } from '@/lib/deletion/stage';

import { CorrectDate } from './CorrectDate';
import { CurrentPersonalData, PersonalDataCards } from './PersonalData';
import { RefusalDelivery, RefuseSheet } from './Refusal';
import { RequestChip } from './RequestChip';
import { Requester } from './Requester';
import { RequestHeadline } from './RequestHeadline';
import { RequestTimeline } from './RequestTimeline';

export function RequestDetail({ request }: { request: DeletionRequest }) {
  const { userId, via, requestedAt, dataCounts, step } = request;
  const [refusing, setRefusing] = useState(false);
  const { erase, redate, refuse, share } = useRequestActions(request);
  const offline = useOffline();
  const isOwn = useSession().user.id === userId;
  const stage = stageOf(request);
  const mayRedate = stage === 'waiting' && via !== 'app' && !isOwn;

  const eraseButton = (label: string) => (
    <Button
      label={label}
      variant="caution"
      className="grow"
      disabled={offline || isOwn}
      busy={erase.busy}
      onPress={erase.run}
    />
  );
  const footers = {
    waiting: (
      <ButtonRow>
        <Button
          label="Refuse"
          variant="secondary"
          className="grow"
          disabled={offline || isOwn || erase.busy}
          onPress={() => setRefusing(true)}
        />
        {eraseButton('Delete data')}
      </ButtonRow>
    ),
    started: (
      <>
        <Text variant="label" aria-live="polite">
          {erase.busy ? STEP_LABELS[step ?? 'signIn'] : 'Partly done. It is safe to run again.'}
        </Text>
        <ProgressBar fraction={progressOf(request)} label="Deletion" />
        {eraseButton('Finish deleting')}
      </>
    ),
    done: (
      <Button label="Share receipt" icon="share-outline" busy={share.busy} onPress={share.run} />
    ),
    refused: null,
    withdrawn: null,
  };

  return (
    <Screen
      title="Deletion"
      subtitle={useName(userId)}
      chip={<RequestChip request={request} />}
      footer={footers[stage]}
    >
      <RequestHeadline request={request} />
      {isOwn && stage === 'waiting' && <Callout tone="info" title={OWN_REQUEST} />}
      {stage === 'refused' && <RefusalDelivery request={request} />}
      {stage !== 'done' && <Requester userId={userId} />}
      <RequestTimeline
        request={request}
        underDate={
          mayRedate && (
            <CorrectDate requestedAt={requestedAt} busy={redate.busy} onPick={redate.run} />
          )
        }
      />
      {stage === 'waiting' && <CurrentPersonalData userId={userId} tense="will" />}
      {dataCounts && (
        <PersonalDataCards dataCounts={dataCounts} tense={stage === 'done' ? 'done' : 'will'} />
      )}
      {refusing && (
        <RefuseSheet userId={userId} onGiven={refuse} onClose={() => setRefusing(false)} />
      )}
    </Screen>
  );
}
