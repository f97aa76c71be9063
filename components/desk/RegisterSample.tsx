import { FormProvider } from 'react-hook-form';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useRegistration } from '@/hooks/desk/useSampleForms';
import type { Sample } from '@/lib/schemas/sample';

import { OriginFields } from './OriginFields';
import { PatientFields } from './PatientFields';
import { TestsField } from './TestsField';

/** With a rejected sample, the form starts from its details and registers its replacement. */
export function RegisterSample({ sample: rejected }: { sample?: Sample }) {
  const { form, andOpen, andNext } = useRegistration(rejected);
  return (
    <FormProvider {...form}>
      <Screen
        title="Register a sample"
        subtitle={rejected ? `To replace ${rejected.code}` : "From the client's requisition"}
        footer={
          <ButtonRow>
            {!rejected && (
              <Button
                label="Register and next"
                variant="secondary"
                className="grow"
                disabled={andOpen.busy}
                busy={andNext.busy}
                onPress={andNext.submit}
              />
            )}
            <Button
              label="Register"
              icon="checkmark"
              className="grow"
              disabled={andNext.busy}
              busy={andOpen.busy}
              onPress={andOpen.submit}
            />
          </ButtonRow>
        }
      >
        <OriginFields />
        <PatientFields />
        <TestsField ordered={rejected?.tests} />
      </Screen>
    </FormProvider>
  );
}
