import { FormChoice } from '@/components/form/FormChoice';
import { FormInput } from '@/components/form/FormInput';
import { FormSheet } from '@/components/modals/FormSheet';
import { useTestForm } from '@/hooks/menu/useTestForm';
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
  return (
    <FormSheet
      {...useTestForm(seen, onClose)}
      title={seen ? 'Edit test' : 'New test'}
      subtitle={seen && `Code ${seen.code}`}
      verb="Save test"
      onClose={onClose}
    >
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
      <FormInput name="mrp" label="MRP (₹)" inputMode="decimal" next="sampleType" />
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
      <FormInput
        name="aliases"
        label="Aliases (optional)"
        hint="Other names that people search by, one a line."
        autoCorrect={false}
        multiline
      />
    </FormSheet>
  );
}
