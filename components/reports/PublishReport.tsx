import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/form/FormInput';
import { sampleHeading } from '@/components/samples/WithSample';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePublish } from '@/hooks/desk/usePublish';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useSubmit } from '@/hooks/useSubmit';
import { MAX_REASON } from '@/lib/contract/samples';
import { testSummary } from '@/lib/samples/describe';
import { WHY_CORRECTED } from '@/lib/samples/report-changes';
import { optionalText } from '@/lib/schemas/fields';
import type { Sample } from '@/lib/schemas/sample';
import { dotted, formatBytes } from '@/lib/text';

import { UploadProgress } from './UploadProgress';

const reasonSchema = (needed: boolean) =>
  z.object({ reason: optionalText(MAX_REASON).refine(reason => reason || !needed, WHY_CORRECTED) });

export function PublishReport({ sample }: { sample: Sample }) {
  const { upload, pick, publish, correcting, doubt } = usePublish(sample, () => leave(goBack));
  const { picked } = upload;
  const leave = useLeaveGuard(picked !== null);
  const form = useForm({ resolver: zodResolver(reasonSchema(correcting)) });
  const { submit, busy } = useSubmit(form, ({ reason }) => publish(reason));
  const offline = useOffline();

  const footer = picked ? (
    <FormProvider {...form}>
      {doubt !== null && (
        <Callout
          tone="bad"
          title={`Is this ${sample.patientName}'s report?`}
        >{`${doubt} Check the name on it above.`}</Callout>
      )}
      {correcting && (
        <FormInput
          name="reason"
          label="What was corrected?"
          hint="The client will read this."
          returnKeyType="done"
        />
      )}
      {busy ? (
        <UploadProgress
          fraction={upload.fraction}
          afterwards="Checking the report and adding the letterhead"
        />
      ) : (
        <Text variant="caption" numberOfLines={1}>
          {dotted(picked.name, formatBytes(picked.size))}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Change"
          variant="secondary"
          className="grow"
          disabled={busy}
          onPress={pick.run}
        />
        <Button
          label={doubt ? 'Yes, publish' : correcting ? 'Publish correction' : 'Publish'}
          variant={doubt ? 'danger' : 'primary'}
          icon="cloud-upload"
          className="grow-[3]"
          disabled={offline}
          busy={busy}
          onPress={submit}
        />
      </ButtonRow>
    </FormProvider>
  ) : (
    <Button label="Choose PDF" icon="document-attach" busy={pick.busy} onPress={pick.run} />
  );

  return (
    <Screen
      fill
      {...sampleHeading(sample)}
      tools={
        <Text variant="caption" numberOfLines={2}>
          {testSummary(sample, 4)}
        </Text>
      }
      footer={footer}
    >
      {picked ? (
        <PdfPane uri={picked.uri} />
      ) : (
        <EmptyState
          icon="cloud-upload-outline"
          title={correcting ? 'Publish a corrected report' : 'Publish the report'}
          message="Choose a PDF of up to 20 MB. You will see it here, under the patient's name, before it is published."
        />
      )}
    </Screen>
  );
}
