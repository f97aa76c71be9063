import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useRegistration } from '@/hooks/desk/useRegistration';
import type { Sample } from '@/lib/samples/sample';

import { DetailFields } from './DetailFields';
import { OriginFields } from './OriginFields';

/** With a rejected sample, the form starts from its details and registers its replacement. */
export function RegisterSample({ sample: rejected }: { sample?: Sample }) {
  const { scanned } = useLocalSearchParams<{ scanned?: string }>();
  const { form, andOpen, andNext } = useRegistration(rejected, scanned);
  return (
    <FormProvider {...form}>
      <Screen
        title={rejected ? 'Register a replacement' : 'Register a sample'}
        subtitle={rejected ? `For ${rejected.code}` : 'From the client’s requisition'}
        footer={
          <ButtonRow>
            {!rejected && !scanned && (
              <Button label="Register and next" variant="secondary" className="grow" {...andNext} />
            )}
            <Button
              label={scanned ? 'Register and receive' : 'Register'}
              icon="checkmark"
              className="grow"
              {...andOpen}
            />
          </ButtonRow>
        }
      >
        <OriginFields />
        <DetailFields ordered={rejected?.tests} />
      </Screen>
    </FormProvider>
  );
}
