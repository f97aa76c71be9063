import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useAccount } from '@/hooks/people/usePeople';
import { useCallRecord, useRetractCritical } from '@/hooks/samples/useCriticalActions';
import { useMustRing } from '@/hooks/samples/useMustRing';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useOpenLink } from '@/hooks/useOpenLink';
import { dialLink, formatPhone } from '@/lib/phone';
import { criticalResult, openCriticals, stands, type Critical } from '@/lib/samples/critical';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatAgo } from '@/lib/time';

import { CriticalScreen } from './CriticalScreen';

const RETRACTION_REASONS = ['Wrong patient', 'Wrong value', 'Not confirmed on repeat'];

function Client({ sample: { clientAccountId } }: { sample: Sample }) {
  const account = useAccount(clientAccountId).row;
  const inApp = usePlaceCall(clientAccountId);
  const open = useOpenLink();
  const phone = account?.phone;
  const way = phone ? { onPress: () => open(dialLink(phone)) } : inApp;
  return (
    <ListRow
      title={account?.name ?? 'The client'}
      detail={phone ? formatPhone(phone) : account && 'No phone number, so this rings in the app'}
      end={<IconButton icon="call" label="Ring the client" {...way} />}
    />
  );
}

function Retract({ sample, critical }: { sample: Sample; critical: Critical }) {
  const [asking, setAsking] = useState(false);
  const retract = useRetractCritical(sample);
  return (
    <>
      <Button
        label={`Retract ${criticalResult(critical)}`}
        variant="quiet"
        disabled={useOffline()}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          title="Retract this critical result"
          subtitle={dotted(sample.patientName, criticalResult(critical))}
          verb="Retract"
          reasons={RETRACTION_REASONS}
          onGiven={({ reason }, requestId) => retract(critical.id, reason, requestId)}
          onClose={() => setAsking(false)}
        >
          <Text color="muted">
            The client is notified. Ring them too, since someone may be acting on it.
          </Text>
        </ReasonSheet>
      )}
    </>
  );
}

export function RecordCall({ sample }: { sample: Sample }) {
  const { form, submit, busy, noAnswer } = useCallRecord(sample);
  const offline = useOffline();
  const now = useNow();
  const mustRing = useMustRing(sample);
  const triedAt = openCriticals(sample)[0]?.triedAt;
  return (
    <CriticalScreen
      sample={sample}
      contact={<Client sample={sample} />}
      footer={
        <ButtonRow>
          <Button
            label="No answer"
            variant="secondary"
            className="grow"
            busy={noAnswer.busy}
            disabled={offline}
            onPress={noAnswer.run}
          />
          <Button
            label="Record the call"
            className="grow"
            busy={busy}
            disabled={offline}
            onPress={submit}
          />
        </ButtonRow>
      }
      form={
        <Card title={mustRing ? 'Ring the client now' : 'Not acknowledged yet'}>
          <Text variant="caption" className="-mt-1.5">
            {triedAt
              ? `Nobody answered the last call (${formatAgo(triedAt, now)}). Keep trying.`
              : "Give the patient's name and the result, and have them read back."}
          </Text>
          {offline && (
            <Text variant="label" color="warning">
              Ring now, and record the call once you are connected.
            </Text>
          )}
          <FormProvider {...form}>
            <TextField
              name="name"
              label="Who took the call"
              autoCapitalize="words"
              returnKeyType="done"
            />
            <Controller
              name="readBack"
              render={({ field, fieldState: { error } }) => (
                <SwitchRow
                  label="They read the value back"
                  detail={error?.message}
                  on={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FormProvider>
        </Card>
      }
    >
      {sample.criticals.filter(stands).map(it => (
        <Retract key={it.id} sample={sample} critical={it} />
      ))}
    </CriticalScreen>
  );
}
