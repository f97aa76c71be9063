import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { PdfPane } from '@/components/ui/PdfPane';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useBatchAnswer } from '@/hooks/reports/useBatchAnswer';
import { dotted } from '@/lib/text';
import type { BatchFile, ReportBatch } from '@/services/reports/batch';

import { DoubtCallout } from './DoubtCallout';
import { PdfNote } from './PdfNote';
import { ReasonField, useReasonForm } from './ReasonField';
import { TestChoices } from './TestChoices';

interface Props {
  entry: BatchFile;
  batch: ReportBatch;
  onClose(): void;
}

/** Shows one file of a batch, so that the agent can say whose it is and what it covers, or take it out. */
export function BatchFileSheet({ entry, batch, onClose }: Props) {
  const { id, file, verdict, error } = entry;
  const problem = error?.message ?? verdict?.held;
  const { open, picked, pick, tests, plan, choice } = useBatchAnswer(entry);
  const withdrawn = plan?.replaced.find(part => part.withdrawnReason)?.withdrawnReason;
  const form = useReasonForm(Boolean(plan?.corrects), entry.answer?.reason ?? '');
  const unmatched = entry.candidates?.length === 0;
  const asksWhose = picked && (picked.doubt || plan?.corrects || entry.candidates?.length !== 1);
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };
  const choose = form.handleSubmit(({ reason }) => {
    if (picked) batch.choose(id, picked, plan?.corrects ? reason : null, choice);
    onClose();
  });

  return (
    <Sheet
      fill
      title={
        picked?.doubt || open.length > 1
          ? 'Whose report is this?'
          : ((verdict?.sample ?? picked?.sample)?.patientName ?? 'Not matched')
      }
      subtitle={dotted(file.name, verdict?.sample?.code)}
      onClose={onClose}
      footer={
        <FormProvider {...form}>
          {plan?.corrects && <ReasonField />}
          {tests && (
            <Text capped variant="caption">
              {plan?.missing ?? plan?.outcome}
            </Text>
          )}
          {picked && (asksWhose || tests) ? (
            <Button
              label={
                asksWhose
                  ? `It is for ${dotted(picked.sample.patientName, picked.sample.code)}`
                  : 'Confirm what it covers'
              }
              disabled={Boolean(plan?.missing)}
              variant={picked.doubt ? 'caution' : 'primary'}
              onPress={() => choose()}
            />
          ) : null}
          {unmatched && (
            <Button
              label="Match it again"
              icon="refresh"
              variant="secondary"
              onPress={closing(() => batch.match(entry))}
            />
          )}
          <Button
            label="Remove from this batch"
            variant={picked?.doubt ? 'primary' : 'secondary'}
            onPress={closing(() => batch.remove(id))}
          />
        </FormProvider>
      }
    >
      <PdfPane uri={file.uri} />
      {problem || tests ? (
        <PdfNote>
          {open.length > 1 && (
            <View role="radiogroup" aria-label="Sample" className="flex-row flex-wrap gap-x-2">
              {open.map(({ sample }) => (
                <Pill
                  key={sample.id}
                  role="radio"
                  label={sample.code}
                  chosen={sample === picked?.sample}
                  onPress={() => pick(sample.id)}
                />
              ))}
            </View>
          )}
          {picked?.doubt && <DoubtCallout doubt={picked.doubt} />}
          {problem && !picked?.doubt && problem !== tests?.question ? (
            <Callout tone="warning" title={problem}>
              {unmatched
                ? 'Register its sample and match it again, or publish it from its sample at the Desk.'
                : withdrawn && `Withdrawn because: ${withdrawn}`}
            </Callout>
          ) : null}
          {tests && <TestChoices {...tests} />}
        </PdfNote>
      ) : null}
    </Sheet>
  );
}
