import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { TickRow } from '@/components/feed/TickRow';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Sheet } from '@/components/modals/Sheet';
import { ReasonField, useReasonForm } from '@/components/reports/ReasonField';
import { UNCHANGED } from '@/components/reports/TestChoices';
import { Button } from '@/components/ui/Button';
import { Rows } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import type { FeedQuestion } from '@/lib/feed/question';

import type { AnswerProps } from './ReplyButton';
import { WithPdf } from './WithPdf';

interface Props extends AnswerProps {
  report: NonNullable<FeedQuestion['report']>;
}

const REPEATED = 'The results that were already reported';

/** Says which tests a PDF covers, and whether it is preliminary or a correction. */
export function ReportSheet({ question, report, answer, onClose }: Props) {
  const [testCodes, setTestCodes] = useState(
    report.tests.filter(it => it.ticked).map(it => it.code)
  );
  const [preliminary, setPreliminary] = useState(report.preliminary);
  const [unchanged, setUnchanged] = useState<boolean | null>(null);
  const repeats =
    !preliminary && report.tests.some(it => it.hadFinal && testCodes.includes(it.code));
  const corrects = repeats && unchanged === false;
  const form = useReasonForm(corrects);
  const publish = form.handleSubmit(({ reason }) =>
    answer.run({ kind: 'publish', testCodes, preliminary, reason: corrects ? reason : null })
  );

  return (
    <Sheet
      fill={question.pdfPath !== null}
      title={question.title}
      onClose={useCloseGuard(form.formState.isDirty, onClose)}
      footer={
        <FormProvider {...form}>
          {repeats && (
            <Field label={REPEATED}>
              <Segmented
                label={REPEATED}
                options={UNCHANGED}
                value={unchanged}
                onChange={setUnchanged}
              />
            </Field>
          )}
          {corrects && <ReasonField />}
          {testCodes.length === 0 && (
            <Text variant="caption" capped>
              Tick the tests that it covers.
            </Text>
          )}
          <Button
            label={preliminary ? 'Publish as preliminary' : 'Publish'}
            busy={answer.busy}
            disabled={testCodes.length === 0 || (repeats && unchanged === null)}
            onPress={() => publish()}
          />
        </FormProvider>
      }
    >
      <WithPdf path={question.pdfPath}>
        {question.detail ? <Text color="warning">{question.detail}</Text> : null}
        <Rows>
          {report.tests.map(({ code, name, hadFinal }) => (
            <TickRow
              key={code}
              role="checkbox"
              title={name}
              detail={hadFinal ? 'Already reported' : ''}
              chosen={testCodes.includes(code)}
              onPress={() => setTestCodes(xor(testCodes, [code]))}
            />
          ))}
          <SwitchRow
            label="Preliminary"
            detail="The final report is still to come"
            on={preliminary}
            onChange={setPreliminary}
          />
        </Rows>
      </WithPdf>
    </Sheet>
  );
}
