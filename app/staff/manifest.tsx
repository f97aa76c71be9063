import { FormProvider } from 'react-hook-form';

import { CollectedField } from '@/components/desk/CollectedField';
import { ManifestPreview } from '@/components/desk/ManifestPreview';
import { ManifestResult } from '@/components/desk/ManifestResult';
import { AccountField } from '@/components/people/AccountField';
import { FileButtons } from '@/components/tables/FileButtons';
import { FileReading } from '@/components/tables/FileReading';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useManifest, useShareTemplate } from '@/hooks/desk/useManifest';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export default function AddManifest() {
  const adding = useManifest();
  const { file, form, namesClients, box, preview, result } = adding;
  const template = useShareTemplate();
  useLeaveGuard(file.opened !== null && !result);

  if (result) return <ManifestResult {...result} />;
  if (box && file.opened) return <ManifestPreview {...adding} box={box} opened={file.opened} />;
  return (
    <Screen
      title="Add a manifest"
      subtitle={file.summary ?? 'Register a box from a CSV or XLSX file'}
      footer={<FileButtons file={file} onPreview={preview} />}
    >
      <FormProvider {...form}>
        <Card title="The box">
          <AccountField />
          {namesClients && (
            <Text variant="caption">The file names its clients, so you need not choose one.</Text>
          )}
          <CollectedField />
          <Text variant="caption">This day and time go to any row that has none of its own.</Text>
        </Card>
      </FormProvider>
      <FileReading file={file} />
      {!file.opened && (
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
