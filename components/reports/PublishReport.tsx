import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { sampleHeading } from '@/components/samples/WithSample';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePublish } from '@/hooks/reports/usePublish';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useSubmit } from '@/hooks/useSubmit';
import { MAX_DOCUMENT_BYTES } from '@/lib/media/file-types';
import { whyClosed } from '@/lib/reports/batch';
import { partName } from '@/lib/reports/part-names';
import type { Sample } from '@/lib/samples/sample';
import { dotted, formatBytes } from '@/lib/text';

import { DoubtCallout } from './DoubtCallout';
import { OvertakenCallout } from './OvertakenCallout';
import { PdfNote } from './PdfNote';
import { ReasonField, useReasonForm } from './ReasonField';
import { TestChoices } from './TestChoices';
import { UploadProgress } from './UploadProgress';

export function PublishReport({ sample }: { sample: Sample }) {
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  const { upload, pick, publish, published, doubt, covers, overtaken, carryOn } = usePublish(
    sample,
    Number(correct),
    () => leave(goBack)
  );
  const { plan, tests, correcting } = covers;
  const { picked } = upload;
  const leave = useLeaveGuard(picked !== null);
  const form = useReasonForm(plan.corrects);
  const { submit, busy } = useSubmit(form, ({ reason }) => publish(reason));
  const offline = useOffline();
  const { title, subtitle } = sampleHeading(sample);
  // A colleague can hold, reject or publish the sample while this screen is open.
  const obstacle = busy || published ? null : whyClosed(sample);
  const clash = overtaken && !busy;

  const change = { label: 'Change', disabled: busy, busy: pick.busy, onPress: pick.run };
  const send = {
    disabled: offline || pick.busy || clash || obstacle !== null || plan.missing !== null,
    busy,
    onPress: submit,
  };

  const footer = picked ? (
    <FormProvider {...form}>
      {plan.corrects && !(correcting && doubt) && <ReasonField />}
      {tests && !busy && !clash && (
        <Text capped variant="caption">
          {plan.missing ?? plan.outcome}
        </Text>
      )}
      {busy && (
        <UploadProgress
          fraction={upload.fraction}
          afterwards="Checking the report and adding the letterhead"
        />
      )}
      {doubt === null ? (
        // A question about the tests can come back between the two halves of a double tap.
        <SecondTapGuard arrangement={tests?.question ?? ''}>
          <ButtonRow>
            <Button {...change} variant="secondary" className="grow" />
            <Button {...send} label={plan.verb} icon="cloud-upload" className="grow-[3]" />
          </ButtonRow>
        </SecondTapGuard>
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
    <OvertakenCallout sample={sample} onCarryOn={carryOn} />
  ) : obstacle ? (
    <Callout tone="warning" title={obstacle} />
  ) : (
    (doubt || tests) && (
      <>
        {doubt && <DoubtCallout doubt={doubt} />}
        {tests && <TestChoices {...tests} />}
      </>
    )
  );

  return (
    <Screen
      fill
      wide={picked !== null}
      title={title}
      subtitle={dotted(subtitle, partName(sample, covers.awaited, 2))}
      end={
        picked &&
        !clash &&
        !tests && (
          <Button
            capped
            label="Tests"
            spoken="Choose tests, or mark as preliminary"
            variant="secondary"
            small
            disabled={busy}
            onPress={covers.open}
          />
        )
      }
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
