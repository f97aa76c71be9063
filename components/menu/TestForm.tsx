import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormChoice } from '@/components/form/FormChoice';
import { FormInput } from '@/components/form/FormInput';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useSubmit } from '@/hooks/useSubmit';
import { menuCalls } from '@/lib/contract/menu';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';
import type { LabTest } from '@/lib/schemas/lab-test';

const STATUSES = [
  { value: 'yes', label: 'Active' },
  { value: 'no', label: 'Inactive: hidden from search' },
];

/** Edits a test or, with none, adds one. */
export function TestForm({ editing }: { editing: LabTest | null }) {
  const { call } = useSession();
  const { toast } = useFeedback();
  const offline = useOffline();
  const [seen] = useState(editing);
  const form = useForm({ resolver: zodResolver(testFormSchema), defaultValues: toTestForm(seen) });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { submit, busy } = useSubmit(form, async test => {
    await call(menuCalls.saveTest, { test, seen });
    toast({ title: 'Test saved', body: test.name });
    leave(goBack);
  });

  return (
    <Screen
      title={seen ? 'Edit test' : 'New test'}
      subtitle={seen?.code}
      footer={<Button label="Save test" busy={busy} disabled={offline} onPress={submit} />}
    >
      <FormProvider {...form}>
        <Card>
          <FormInput name="name" label="Name" autoCorrect={false} next={seen ? 'mrp' : 'code'} />
          {!seen && (
            <FormInput
              name="code"
              label="Code"
              hint="It cannot be changed later."
              autoCapitalize="characters"
              autoCorrect={false}
              next="mrp"
            />
          )}
          <FormInput name="mrp" label="MRP (₹)" inputMode="decimal" next="aliases" />
          <FormInput
            name="aliases"
            label="Aliases (optional)"
            hint="Other names that people search by, one a line."
            autoCorrect={false}
            multiline
          />
          {seen && <FormChoice name="active" label="Status" options={STATUSES} />}
        </Card>
        <Card title="Optional details">
          <FormInput name="sampleType" label="Sample type" next="tube" />
          <FormInput name="tube" label="Tube" next="turnaroundHours" />
          <FormInput
            name="turnaroundHours"
            label="Turnaround"
            hint="Such as 6 hours, same day or 3 days."
            next="preparation"
          />
          <FormInput name="preparation" label="Preparation" multiline />
        </Card>
      </FormProvider>
    </Screen>
  );
}
