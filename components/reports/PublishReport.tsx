import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { sampleHeading } from '@/components/samples/WithSample';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Column';
import { goBack } from '@/components/ui/Header';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { usePublish } from '@/hooks/reports/usePublish';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useSubmit } from '@/hooks/useSubmit';
import { MAX_REASON, optionalText } from '@/lib/fields';
import { MAX_DOCUMENT_BYTES } from '@/lib/media/file-types';
import { whyUnpublishable } from '@/lib/reports/batch';
import { WHY_CORRECTED } from '@/lib/reports/changes';
import { testSummary } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';
import { dotted, formatBytes } from '@/lib/text';

import { UploadProgress } from './UploadProgress';

const reasonSchema = (needed: boolean) =>
  z.object({ reason: optionalText(MAX_REASON).refine(reason => reason || !needed, WHY_CORRECTED) });

export function PublishReport({ sample }: { sample: Sample }) {
  const { upload, pick, publish, published, correcting, doubt } = usePublish(sample, () =>
    leave(goBack)
  );
  const { picked } = upload;
  const leave = useLeaveGuard(picked !== null);
  const form = useForm({ resolver: zodResolver(reasonSchema(correcting)) });
  const { submit, busy } = useSubmit(form, ({ reason }) => publish(reason));
  const offline = useOffline();
  const { title, subtitle } = sampleHeading(sample);
  // A colleague can hold, reject or publish the sample while this screen is open.
  const obstacle = correcting || busy || published ? null : whyUnpublishable(sample);

  const change = { label: 'Change', disabled: busy, busy: pick.busy, onPress: pick.run };
  const send = { disabled: offline || pick.busy || obstacle !== null, busy, onPress: submit };

  const footer = picked ? (
    <FormProvider {...form}>
      {correcting && doubt === null && (
        <TextField
          name="reason"
          label="What was corrected?"
          placeholder="The client reads this"
          returnKeyType="done"
        />
      )}
      {busy && (
        <UploadProgress
          fraction={upload.fraction}
          afterwards="Checking the report and adding the letterhead"
        />
      )}
      {doubt === null ? (
        <ButtonRow>
          <Button {...change} variant="secondary" className="grow" />
          <Button
            {...send}
            label={correcting ? 'Publish correction' : 'Publish'}
            icon="cloud-upload"
            className="grow-[3]"
          />
        </ButtonRow>
      ) : (
        // The safe choice takes the place of Publish, so one tap too many confirms nothing.
        <>
          <Button {...send} label="Yes, publish it" variant="caution" />
          <Button {...change} label="No, change it" />
        </>
      )}
    </FormProvider>
  ) : (
    <Button
      label="Choose PDF"
      icon="document-outline"
      disabled={obstacle !== null}
      busy={pick.busy}
      onPress={pick.run}
    />
  );

  const warning = obstacle ? (
    <Callout tone="warning" title={obstacle} />
  ) : (
    doubt !== null && (
      <Callout tone="bad" icon="help-circle" title="Is this the right patient?">
        {`${doubt} Check the name in ${picked?.name}.`}
      </Callout>
    )
  );

  return (
    <Screen
      fill
      wide={picked !== null}
      title={title}
      subtitle={dotted(subtitle, testSummary(sample))}
      footer={footer}
    >
      {picked ? (
        <PdfPane uri={picked.uri} />
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="p-4">
          <EmptyState
            icon="cloud-upload-outline"
            title={correcting ? 'Publish a corrected report' : 'Publish the report'}
            message={`Choose a PDF of up to ${formatBytes(MAX_DOCUMENT_BYTES)}. You see it here before it is published.`}
          />
        </ScrollView>
      )}
      {warning && (
        <ScrollView tabIndex={0} className="max-h-[50%] shrink-0 grow-0">
          <Column className="px-4 py-2">{warning}</Column>
        </ScrollView>
      )}
    </Screen>
  );
}
