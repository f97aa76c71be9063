import { FormProvider } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useName, useOwnAccount } from '@/hooks/people/usePeople';
import { useAcknowledgement } from '@/hooks/samples/useCriticalActions';
import { useLabContact } from '@/hooks/useLabContact';
import { useOffline } from '@/hooks/useOffline';
import { openCriticals } from '@/lib/samples/critical';
import type { Sample } from '@/lib/samples/sample';

import { CriticalScreen } from './CriticalScreen';

/** By the phone's own dialler, which needs no network. */
function Laboratory({ sample }: { sample: Sample }) {
  const lab = useLabContact();
  const raisedBy = useName(sample.criticals.at(-1)?.raisedBy ?? null);
  return (
    <ListRow
      title={lab.name}
      detail={raisedBy ? `Raised by ${raisedBy}` : lab.phone}
      end={<IconButton icon="call" label="Ring the laboratory" onPress={lab.dial} />}
    />
  );
}

export function Acknowledge({ sample }: { sample: Sample }) {
  const { form, submit, busy } = useAcknowledgement(sample);
  const account = useOwnAccount()?.name ?? 'your centre';
  const offline = useOffline();
  const { length } = openCriticals(sample);
  return (
    <CriticalScreen
      sample={sample}
      contact={<Laboratory sample={sample} />}
      footer={
        <Button
          label={length > 1 ? `Acknowledge all ${length}` : 'Acknowledge'}
          icon="checkmark"
          busy={busy}
          disabled={offline}
          onPress={submit}
        />
      }
      form={
        <Card title={`Who has ${length > 1 ? 'these results' : 'this result'} now?`}>
          <Text variant="caption" className="-mt-1.5">
            {offline
              ? 'Acknowledging needs a connection. Pass the result on now, and ring the laboratory.'
              : `It stays at the top for everyone at ${account} until someone answers. The laboratory will ring if nobody does.`}
          </Text>
          <FormProvider {...form}>
            <TextField
              name="name"
              label="Full name"
              autoComplete="name"
              autoCapitalize="words"
              next="passedTo"
            />
            <TextField
              name="passedTo"
              label="Passed on to (optional)"
              placeholder="Doctor or nurse"
              autoCapitalize="words"
              returnKeyType="done"
            />
          </FormProvider>
        </Card>
      }
    />
  );
}
