import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { useRaiseForm } from '@/hooks/samples/useCriticalActions';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

export function RaiseCritical({ sample, onClose }: { sample: Sample; onClose(): void }) {
  const { tests, ...form } = useRaiseForm(sample, onClose);
  return (
    <FormSheet
      {...form}
      title="Raise a critical result"
      subtitle={dotted(sample.patientName, sample.code)}
      verb="Alert the client"
      onClose={onClose}
    >
      <FormChoice
        name="testCode"
        label="Test"
        options={tests.map(test => ({ value: test.code, label: test.name }))}
      />
      <TextField
        name="value"
        label="Result"
        hint="With its unit."
        autoCorrect={false}
        next="note"
      />
      <TextField name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}
