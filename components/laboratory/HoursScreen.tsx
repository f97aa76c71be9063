import { FormProvider } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useStoredLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useSettingsForm } from '@/hooks/laboratory/useSettingsForm';
import { useOffline } from '@/hooks/useOffline';
import { isEverRun, type Schedule } from '@/lib/laboratory/due-time';
import { DEFAULT_LAB_SETTINGS, type LabSettings } from '@/lib/laboratory/settings';
import { countOf, dotted } from '@/lib/text';

import { ClosedDays } from './ClosedDays';
import { ExamplePromise } from './ExamplePromise';
import { TimeZoneField } from './TimeZoneField';
import { WeekHours } from './WeekHours';

interface Props {
  /** The tests on offer that have run days. */
  scheduled: (Schedule & { name: string })[];
}

const HEADER = { title: 'Hours and promises', subtitle: 'When reports can be promised' };
const MOST_NAMED = 5;

function HoursForm({ stored, scheduled }: Props & { stored: LabSettings }) {
  const { form, draft, unsaved, missed, startAgain, submit, busy } = useSettingsForm(
    stored,
    goBack
  );
  const offline = useOffline();
  const neverRun = scheduled.filter(test => !isEverRun(test, draft)).map(test => test.name);
  const stale = missed.length > 0;
  return (
    <Screen
      {...HEADER}
      footer={
        <>
          <Text variant="caption" className="text-center" capped>
            {stale
              ? 'Someone else has saved first, so this edit cannot be saved.'
              : 'Promises already made stay as they are.'}
          </Text>
          {stale ? (
            <Button label="Start again from theirs" variant="secondary" onPress={startAgain} />
          ) : (
            <Button
              label="Save"
              disabled={!busy && (offline || !unsaved)}
              busy={busy}
              onPress={submit}
            />
          )}
        </>
      }
    >
      {stale && (
        <Callout tone="warning" title="Someone has just changed these">
          {missed.join('\n')}
        </Callout>
      )}
      <ExamplePromise lab={draft} />
      <FormProvider {...form}>
        <WeekHours />
        {neverRun.length > 0 && (
          <Callout tone="warning" title={`No promise for ${countOf(neverRun.length, 'test')}`}>
            {`The laboratory is closed on every run day of ${dotted(...neverRun.slice(0, MOST_NAMED))}${neverRun.length > MOST_NAMED ? ' and others' : ''}.`}
          </Callout>
        )}
        <Card>
          <TimeZoneField />
        </Card>
        <ClosedDays timeZone={draft.timeZone} />
        <Card title="Critical results">
          <TextField
            name="ringAfterMinutes"
            label="Minutes before staff ring"
            hint="If the client has not acknowledged one by then, the Desk tells staff to ring. This holds at any hour."
            inputMode="numeric"
            returnKeyType="done"
          />
        </Card>
      </FormProvider>
    </Screen>
  );
}

export function HoursScreen(props: Props) {
  const { row, loading, error, retry } = useStoredLabSettings();
  if (row || !(loading || error))
    return <HoursForm {...props} stored={row ?? DEFAULT_LAB_SETTINGS} />;
  return (
    <Screen {...HEADER}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <DetailSkeleton />}
    </Screen>
  );
}
