import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { sampleHeading } from '@/components/samples/WithSample';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePublish } from '@/hooks/reports/usePublish';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useSubmit } from '@/hooks/useSubmit';
import { MAX_DOCUMENT_BYTES } from '@/lib/media/file-types';
import { whyUnpublishable } from '@/lib/reports/batch';
import { testSummary } from '@/lib/samples/describe';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted, formatBytes } from '@/lib/text';

import { DoubtCallout } from './DoubtCallout';
import { PdfNote } from './PdfNote';
import { ReasonField, useReasonForm } from './ReasonField';
import { UploadProgress } from './UploadProgress';

export function PublishReport({ sample }: { sample: Sample }) {
  const { upload, pick, publish, published, correcting, doubt, overtaken, correctTheirs } =
    usePublish(sample, () => leave(goBack));
  const { picked } = upload;
  const leave = useLeaveGuard(picked !== null);
  const form = useReasonForm(correcting);
  const { submit, busy } = useSubmit(form, ({ reason }) => publish(reason));
  const offline = useOffline();
  const { title, subtitle } = sampleHeading(sample);
  // A colleague can hold, reject or publish the sample while this screen is open.
  const obstacle = correcting || busy || published ? null : whyUnpublishable(sample);
  const clash = overtaken && !busy;

  const change = { label: 'Change', disabled: busy, busy: pick.busy, onPress: pick.run };
  const send = {
    disabled: offline || pick.busy || clash || obstacle !== null,
    busy,
    onPress: submit,
  };

  const footer = picked ? (
    <FormProvider {...form}>
      {correcting && doubt === null && <ReasonField />}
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

  const warning = clash ? (
    <Callout tone="warning" title="A colleague has just published a report">
      <Text>{`${sample.code} now has version ${versionOf(sample)}. Yours can only replace it.`}</Text>
      <ButtonRow>
        <Button
          label="See theirs"
          variant="secondary"
          className="grow"
          onPress={() => router.push(`/report/${sample.id}`)}
        />
        <Button label="Correct it" variant="secondary" className="grow" onPress={correctTheirs} />
      </ButtonRow>
    </Callout>
  ) : obstacle ? (
    <Callout tone="warning" title={obstacle} />
  ) : (
    doubt && <DoubtCallout doubt={doubt} />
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
      {warning && <PdfNote>{warning}</PdfNote>}
    </Screen>
  );
}
