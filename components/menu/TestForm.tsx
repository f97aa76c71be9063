import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { useTestForm } from '@/hooks/menu/useTestForm';
import { shownCode } from '@/lib/menu/describe';
import type { LabTest } from '@/lib/menu/lab-test';

import { ScheduleFields } from './ScheduleFields';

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
      subtitle={seen && shownCode(seen) && `Code ${seen.code}`}
      verb="Save test"
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCorrect={false} next={seen ? 'mrp' : 'code'} />
      {!seen && (
        <TextField
          name="code"
          label="Code"
          hint="It cannot be changed later."
          autoCapitalize="characters"
          autoCorrect={false}
          next="mrp"
        />
      )}
      <TextField name="mrp" label="MRP (₹)" inputMode="decimal" next="sampleType" />
      {seen && <FormChoice name="active" label="Status" options={STATUSES} />}
      <TextField name="sampleType" label="Sample type (optional)" next="tube" />
      <TextField name="tube" label="Tube (optional)" next="turnaroundHours" />
      <ScheduleFields />
      <TextField name="preparation" label="Preparation (optional)" multiline />
      <TextField
        name="aliases"
        label="Aliases (optional)"
        hint="Other names that people search by, one a line."
        autoCorrect={false}
        multiline
      />
    </FormSheet>
  );
}
