import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { BookingsPreview } from '@/components/bookings/BookingsPreview';
import { CollectedField } from '@/components/desk/CollectedField';
import { FileButtons } from '@/components/tables/FileButtons';
import { FileReading } from '@/components/tables/FileReading';
import { Problems } from '@/components/tables/Outcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBookMany, type BookingPlan } from '@/hooks/bookings/useBookMany';
import { useShareTemplate } from '@/hooks/desk/useManifest';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { countOf } from '@/lib/text';

const TITLE = 'Book from a spreadsheet';

function Booked({ bookings, problems }: BookingPlan) {
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Done" onPress={() => router.dismissTo('/client/samples')} />}
    >
      <EmptyState
        icon="checkmark-done-outline"
        tone="good"
        title={`${countOf(bookings.length, 'patient')} booked`}
        message="They are on Samples, and this phone sends them to the laboratory by itself."
      />
      {problems.length > 0 && (
        <Card className="py-2">
          <Problems problems={problems} />
        </Card>
      )}
    </Screen>
  );
}

export default function BookMany() {
  const steps = useBookMany();
  const { file, form, collectedAt, preview, result } = steps;
  const template = useShareTemplate();
  useLeaveGuard(file.opened !== null && !result);

  if (result) return <Booked {...result} />;
  if (collectedAt && file.opened) {
    return <BookingsPreview {...steps} collectedAt={collectedAt} opened={file.opened} />;
  }
  return (
    <Screen
      title={TITLE}
      subtitle={file.summary ?? 'Many patients from a CSV or XLSX file'}
      footer={<FileButtons file={file} onPreview={preview} />}
    >
      <FormProvider {...form}>
        <Card>
          <CollectedField />
          <Text variant="caption">This day and time go to any row that has none of its own.</Text>
        </Card>
      </FormProvider>
      <FileReading file={file} />
      {!file.opened && (
        <Card className="py-2">
          <ListRow
            icon="share-outline"
            title="Share the template"
            detail="An empty sheet to fill in. Each row needs a label, a name and tests."
            onPress={template.run}
          />
        </Card>
      )}
    </Screen>
  );
}
