import { FormProvider } from 'react-hook-form';

import { RecordFields } from '@/components/deletion/RecordFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useRecordForm } from '@/hooks/deletion/useRecordForm';
import { useOffline } from '@/hooks/useOffline';

export default function RecordDeletion() {
  const { form, submit, busy } = useRecordForm();
  return (
    <Screen
      title="Record a request"
      subtitle="For a user who asked outside the app"
      footer={
        <Button label="Add to the queue" disabled={useOffline()} busy={busy} onPress={submit} />
      }
    >
      <FormProvider {...form}>
        <Card>
          <RecordFields />
        </Card>
      </FormProvider>
    </Screen>
  );
}
