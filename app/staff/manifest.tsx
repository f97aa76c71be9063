import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AccountField, CollectedField } from '@/components/desk/OriginFields';
import { ColumnMapping } from '@/components/import/ColumnMapping';
import { FileButtons } from '@/components/import/FileButtons';
import { ReadingOptions } from '@/components/import/ReadingOptions';
import { ManifestPreview } from '@/components/manifest/ManifestPreview';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTableFile } from '@/hooks/menu/useTableFile';
import { useShareTemplate, type Box } from '@/hooks/useManifest';
import { useSubmit } from '@/hooks/useSubmit';
import { MANIFEST_LAYOUT } from '@/lib/manifest';
import { collectedJustNow, registrationFormSchema } from '@/lib/schemas/registration-form';

const boxSchema = registrationFormSchema.pick({ clientAccountId: true, collectedAt: true });

export default function AddManifest() {
  const file = useTableFile(MANIFEST_LAYOUT);
  const { opened, refusal, reopen, setColumn } = file;
  const form = useForm({
    resolver: zodResolver(boxSchema),
    defaultValues: { clientAccountId: '', collectedAt: collectedJustNow() },
  });
  const [box, setBox] = useState<Box | null>(null);
  const preview = useSubmit(form, async values => setBox(values));
  const template = useShareTemplate();

  if (opened && box)
    return <ManifestPreview opened={opened} box={box} onChange={() => setBox(null)} />;
  return (
    <Screen
      title="Add a manifest"
      subtitle={opened?.file.name ?? 'Register a box from a CSV or XLSX file'}
      footer={<FileButtons file={file} layout={MANIFEST_LAYOUT} onPreview={preview.submit} />}
    >
      {refusal && (
        <Callout tone="bad" title="This could not be read">
          {refusal.message}
        </Callout>
      )}
      <FormProvider {...form}>
        <Card>
          <AccountField />
          <CollectedField />
          <Text variant="caption">This day and time go to any row that has none of its own.</Text>
        </Card>
      </FormProvider>
      {opened ? (
        <>
          <ReadingOptions opened={opened} onChange={reopen.run} />
          <ColumnMapping layout={MANIFEST_LAYOUT} table={opened.table} onChange={setColumn} />
        </>
      ) : (
        <Card className="py-2">
          <ListRow
            icon="share-outline"
            title="Share the template"
            detail="An empty manifest for a client to fill in"
            onPress={template.run}
          />
        </Card>
      )}
    </Screen>
  );
}
