import { router } from 'expo-router';

import { BookingsPreview } from '@/components/bookings/BookingsPreview';
import { ManifestFileStep } from '@/components/desk/ManifestFileStep';
import { Problems } from '@/components/tables/Outcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useBookMany, type BookingPlan } from '@/hooks/bookings/useBookMany';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { countOf } from '@/lib/text';

const TITLE = 'Book from a spreadsheet';

function Booked({ fresh, problems }: BookingPlan) {
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Done" onPress={() => router.dismissTo('/client/samples')} />}
    >
      <EmptyState
        icon="checkmark-done-outline"
        tone="good"
        title={`${countOf(fresh.length, 'patient')} booked`}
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
  const { file, collectedAt, result } = steps;
  useLeaveGuard(file.opened !== null && !result);

  if (result) return <Booked {...result} />;
  if (collectedAt && file.opened) {
    return <BookingsPreview {...steps} collectedAt={collectedAt} opened={file.opened} />;
  }
  return (
    <ManifestFileStep
      {...steps}
      title={TITLE}
      subtitle="Many patients from a CSV or XLSX file"
      aboutTemplate="An empty sheet to fill in. Each row needs a label, a name and tests."
    />
  );
}
