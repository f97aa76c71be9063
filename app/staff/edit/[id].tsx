import { FormProvider } from 'react-hook-form';

import { DetailFields } from '@/components/desk/DetailFields';
import { WithSample } from '@/components/samples/WithSample';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCorrection } from '@/hooks/desk/useCorrection';
import type { Sample } from '@/lib/samples/sample';

function CorrectDetails({ sample }: { sample: Sample }) {
  const { form, save } = useCorrection(sample, goBack);
  return (
    <FormProvider {...form}>
      <Screen
        title="Correct details"
        subtitle={sample.code}
        footer={
          <Button
            label="Save"
            icon="checkmark"
            disabled={!form.formState.isDirty}
            busy={save.busy}
            onPress={save.submit}
          />
        }
      >
        {sample.parts.length > 0 && (
          <Callout
            tone="warning"
            title="This does not change the published PDF. Correct the report too if it is wrong."
          />
        )}
        <DetailFields ordered={sample.tests} />
        <Text variant="caption" className="text-center">
          The client sees the old and new values in the timeline.
        </Text>
      </Screen>
    </FormProvider>
  );
}

export default function EditRoute() {
  return <WithSample screen={CorrectDetails} />;
}
