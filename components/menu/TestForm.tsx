import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { FormChoice } from '@/components/form/FormChoice';
import { FormInput } from '@/components/form/FormInput';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { menuCalls } from '@/lib/contract/menu';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';
import type { LabTest } from '@/lib/schemas/lab-test';

const STATUSES = [
  { value: 'yes', label: 'Active' },
  { value: 'no', label: 'Inactive: hidden from search' },
];

interface Props {
  /** The test as it was when the form opened, or null to add one. */
  seen: LabTest | null;
  onClose(): void;
}

export function TestForm({ seen, onClose }: Props) {
  const { call } = useSession();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(testFormSchema), defaultValues: toTestForm(seen) });
  const { submit, busy } = useSubmit(form, async test => {
    await call(menuCalls.saveTest, { test, seen });
    toast({ title: 'Test saved', body: test.name });
    onClose();
  });

  return (
    <Sheet
      title={seen ? 'Edit test' : 'New test'}
      subtitle={seen?.code}
      onClose={useCloseGuard(form.formState.isDirty, onClose)}
      footer={<Button label="Save test" busy={busy} onPress={submit} />}
    >
      <FormProvider {...form}>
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
        <FormInput name="sampleType" label="Sample type (optional)" next="tube" />
        <FormInput name="tube" label="Tube (optional)" next="turnaroundHours" />
        <FormInput
          name="turnaroundHours"
          label="Turnaround (optional)"
          hint="Such as 6 hours, same day or 3 days."
          next="preparation"
        />
        <FormInput name="preparation" label="Preparation (optional)" multiline />
      </FormProvider>
    </Sheet>
  );
}
