import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { TestTicks } from '@/components/samples/TestTicks';
import { Text } from '@/components/ui/Text';
import { useAsk } from '@/hooks/samples/useRequests';
import { useSubmit } from '@/hooks/useSubmit';
import { codesOf } from '@/lib/samples/ordered-test';
import { noteFormSchema, testsFormSchema } from '@/lib/samples/request-form';
import { testsToAskAbout } from '@/lib/samples/requests';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { AddTestsSheet } from './AddTestsSheet';

interface Props {
  sample: Sample;
  onClose(): void;
}

const NOTE = <TextField name="note" label="Note to the laboratory (optional)" multiline />;

const sheetFor = ({ sample, onClose }: Props) => ({
  subtitle: dotted(sample.code, sample.patientName),
  verb: 'Send request',
  onClose,
});

export function AskToAdd(props: Props) {
  return <AddTestsSheet {...props} asking onChosen={useAsk(props.sample, 'add')} />;
}

export function AskToCancel(props: Props) {
  const tests = testsToAskAbout(props.sample);
  const form = useForm({
    resolver: zodResolver(testsFormSchema),
    defaultValues: { testCodes: tests.length === 1 ? codesOf(tests) : [], note: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'testCodes' });
  const ask = useAsk(props.sample, 'cancel');
  // A test that gets its result while the sheet is open leaves the list, and so the request.
  const chosen = codesOf(tests).filter(code => field.value.includes(code));
  const sending = useSubmit(form, ({ note }, id) =>
    ask({ note, testCodes: chosen }, id).then(props.onClose)
  );
  return (
    <FormSheet title="Ask to cancel" form={form} {...sheetFor(props)} {...sending}>
      <Field
        label="Which tests?"
        hint="Testing goes on until the laboratory accepts. A test with a result cannot be cancelled."
        error={fieldState.error?.message}
      >
        <TestTicks tests={tests} chosen={chosen} onChange={field.onChange} />
      </Field>
      {NOTE}
    </FormSheet>
  );
}

export function AskForUrgent(props: Props) {
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: '' } });
  const ask = useAsk(props.sample, 'urgent');
  const sending = useSubmit(form, (asked, id) => ask(asked, id).then(props.onClose));
  return (
    <FormSheet title="Ask for urgent" form={form} {...sheetFor(props)} {...sending}>
      <Text color="muted">
        If the laboratory accepts, this sample goes to the top of its queues.
      </Text>
      {NOTE}
    </FormSheet>
  );
}
