import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { MenuTools } from '@/components/menu/MenuTools';
import { TestChoices } from '@/components/menu/TestChoices';
import { PickerBody } from '@/components/modals/PickerBody';
import { Sheet } from '@/components/modals/Sheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useMenuList } from '@/hooks/menu/useMenuList';
import { useSameTube } from '@/hooks/samples/useLinkedSamples';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { LabTest } from '@/lib/menu/lab-test';
import { isAskedFor } from '@/lib/samples/client-request';
import { whyNotAdded } from '@/lib/samples/order-changes';
import { testsFormSchema, type ChosenTests } from '@/lib/samples/request-form';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

import { TestsToAdd } from './TestsToAdd';

interface Props {
  sample: Sample;
  /** A client asks, with a note. Staff just add. */
  asking?: boolean;
  onChosen(chosen: ChosenTests, requestId: string): Promise<unknown>;
  onClose(): void;
}

/** Two steps in one sheet: the menu, and then what the chosen tests cost and need. */
export function AddTestsSheet({ sample, asking, onChosen, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(testsFormSchema),
    defaultValues: { testCodes: [], note: '' },
  });
  const [codes, note] = useWatch({ control: form.control, name: ['testCodes', 'note'] });
  const { submit, busy } = useSubmit(form, (chosen, id) => onChosen(chosen, id).then(onClose));
  const [picking, setPicking] = useState(true);
  const list = useMenuList();
  const { menu } = useMenu();
  const { toast } = useFeedback();
  const onTube = [sample, ...useSameTube(sample)];

  function toggle(test: LabTest) {
    const repeat = asking && isAskedFor(sample, 'add', test.code);
    const why = repeat ? `${test.name} has already been asked for.` : whyNotAdded(test, onTube);
    if (why && !codes.includes(test.code)) return toast({ title: why, tone: 'warning' });
    form.clearErrors('testCodes');
    form.setValue('testCodes', xor(codes, [test.code]));
  }

  return (
    <Sheet
      fill={picking}
      title={asking ? 'Ask to add a test' : 'Add a test'}
      subtitle={dotted(sample.code, sample.patientName, list.notice)}
      onClose={useCloseGuard(Boolean(note), onClose)}
      footer={
        <SecondTapGuard arrangement={String(picking)}>
          {picking ? (
            <Button
              label={codes.length > 0 ? `Go on with ${countOf(codes.length, 'test')}` : 'Go on'}
              disabled={codes.length === 0}
              onPress={() => setPicking(false)}
            />
          ) : (
            <ButtonRow>
              <Button
                label="Change tests"
                variant="secondary"
                className="grow"
                disabled={busy}
                onPress={() => setPicking(true)}
              />
              <Button
                label={asking ? 'Send request' : `Add ${countOf(codes.length, 'test')}`}
                className="grow"
                busy={busy}
                onPress={submit}
              />
            </ButtonRow>
          )}
        </SecondTapGuard>
      }
    >
      {picking ? (
        <PickerBody tools={<MenuTools list={list} />}>
          <TestChoices list={list} purpose="sample" chosen={codes} onToggle={toggle} />
        </PickerBody>
      ) : (
        <FormProvider {...form}>
          <Field label="Tests to add" error={form.formState.errors.testCodes?.message}>
            <TestsToAdd
              tests={codes.flatMap(code => menu.get(code) ?? [])}
              ordered={onTube.flatMap(it => it.tests)}
            />
          </Field>
          {sample.status === 'report_ready' && (
            <Text variant="caption">
              The report is already out, so a further test goes on a follow-on sample, with its own
              code and report.
            </Text>
          )}
          {asking && <TextField name="note" label="Note to the laboratory (optional)" multiline />}
        </FormProvider>
      )}
    </Sheet>
  );
}
