import { FormProvider } from 'react-hook-form';

import { CodeField } from '@/components/desk/CodeField';
import { CollectedField } from '@/components/desk/CollectedField';
import { DetailFields } from '@/components/desk/DetailFields';
import { ReportFitSheet } from '@/components/desk/ReportFitSheet';
import { WithSample } from '@/components/samples/WithSample';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCorrection } from '@/hooks/desk/useCorrection';
import { useNow } from '@/hooks/useNow';
import { currentReportPaths } from '@/lib/reports/changes';
import { sharesTube } from '@/lib/reports/reading';
import { describeEdit } from '@/lib/samples/edit-details';
import type { Sample } from '@/lib/samples/sample';

function CorrectDetails({ sample }: { sample: Sample }) {
  const { form, save, meanwhile, question } = useCorrection(sample, goBack);
  const now = useNow();
  return (
    <FormProvider {...form}>
      <Screen
        title="Correct details"
        subtitle={sample.code}
        footer={
          <>
            {meanwhile.length > 0 && (
              // The callout can be scrolled out of sight.
              <Text variant="label" color="warning" role="alert" capped>
                {`Changed meanwhile: ${meanwhile.map(edit => edit.label).join(', ')}`}
              </Text>
            )}
            <Button
              label="Save"
              icon="checkmark"
              disabled={!form.formState.isDirty}
              busy={save.busy}
              onPress={save.submit}
            />
          </>
        }
      >
        {meanwhile.length > 0 && (
          <Callout tone="warning" title="Corrected while you were here">
            {meanwhile.map(edit => (
              <Text key={edit.label}>
                <Text variant="strong">{edit.label}:</Text> {describeEdit(edit, now)}
              </Text>
            ))}
            <Text variant="caption">The form has these now, and keeps whatever you changed.</Text>
          </Callout>
        )}
        <Card>
          <CodeField />
          <CollectedField />
        </Card>
        <DetailFields ordered={sample.tests} correcting={sample} />
        <Text variant="caption" className="text-center">
          The client sees the old and new values in the timeline.
          {sharesTube(sample) && ' The other samples on this tube get the same patient and time.'}
          {currentReportPaths(sample).length > 0 &&
            ' The published report is checked against a new name, age, sex or code.'}
        </Text>
        {question && <ReportFitSheet {...question} />}
      </Screen>
    </FormProvider>
  );
}

export default function EditRoute() {
  return <WithSample screen={CorrectDetails} />;
}
