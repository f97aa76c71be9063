import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { PdfPane } from '@/components/ui/PdfPane';
import { Pill } from '@/components/ui/Pill';
import { whyUnpublishable } from '@/lib/reports/batch';
import { reportOf } from '@/lib/samples/report-part';
import { dotted } from '@/lib/text';
import type { BatchFile, ReportBatch } from '@/services/reports/batch';

import { DoubtCallout } from './DoubtCallout';
import { PdfNote } from './PdfNote';
import { ReasonField, useReasonForm } from './ReasonField';

interface Props {
  entry: BatchFile;
  batch: ReportBatch;
  onClose(): void;
}

/** Shows one file of a batch, so that the agent can say whose it is or take it out. */
export function BatchFileSheet({ entry, batch, onClose }: Props) {
  const { id, file, verdict, error } = entry;
  const problem = error?.message ?? verdict?.held;
  const open =
    (verdict?.held && entry.candidates?.filter(it => !whyUnpublishable(it.sample))) || [];
  const [pickedId, setPickedId] = useState('');
  const picked =
    open.find(it => it.sample.id === pickedId) ?? open.find(it => !it.doubt) ?? open[0];
  const withdrawn = picked && reportOf(picked.sample)?.withdrawnReason;
  const form = useReasonForm(Boolean(withdrawn), entry.answer?.reason ?? '');
  const unmatched = entry.candidates?.length === 0;
  // Of two files for one sample, one has to go: there is nothing to say of either.
  const askable = picked && (picked.doubt || withdrawn || entry.candidates?.length !== 1);
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };
  const choose = form.handleSubmit(({ reason }) => {
    if (picked) batch.choose(id, picked, withdrawn ? reason : null);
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
          {withdrawn ? <ReasonField /> : null}
          {askable ? (
            <Button
              label={`It is for ${dotted(picked.sample.patientName, picked.sample.code)}`}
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
      {problem ? (
        <PdfNote>
          {open.length > 1 && (
            <View role="radiogroup" aria-label="Sample" className="flex-row flex-wrap gap-x-2">
              {open.map(({ sample }) => (
                <Pill
                  key={sample.id}
                  role="radio"
                  label={sample.code}
                  chosen={sample === picked?.sample}
                  onPress={() => setPickedId(sample.id)}
                />
              ))}
            </View>
          )}
          {picked?.doubt ? (
            <DoubtCallout doubt={picked.doubt} />
          ) : (
            <Callout tone="warning" title={problem}>
              {unmatched
                ? 'Register its sample and match it again, or publish it from its sample at the Desk.'
                : withdrawn && `Withdrawn because: ${withdrawn}`}
            </Callout>
          )}
        </PdfNote>
      ) : null}
    </Sheet>
  );
}
