import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';

import { FileButtons } from '@/components/tables/FileButtons';
import { FileReading } from '@/components/tables/FileReading';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useShareTemplate } from '@/hooks/desk/useManifest';
import type { TableFile } from '@/hooks/tables/useTableFile';
import type { ManifestField } from '@/lib/desk/manifest';

import { CollectedField } from './CollectedField';

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  /** Until a file is open. */
  subtitle: string;
  cardTitle?: string;
  aboutTemplate: string;
  file: TableFile<ManifestField>;
  form: UseFormReturn<Values, unknown, Parsed>;
  preview(): void;
  /** The form's fields above the time of collection. */
  children?: ReactNode;
}

/** The first step of registering or booking from a file: choosing it, and checking its columns. */
export function ManifestFileStep<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { title, subtitle, cardTitle, aboutTemplate, file, form, preview, children } = props;
  const template = useShareTemplate();
  return (
    <Screen
      title={title}
      subtitle={file.summary ?? subtitle}
      footer={<FileButtons file={file} onPreview={preview} />}
    >
      <FormProvider {...form}>
        <Card title={cardTitle}>
          {children}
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
            detail={aboutTemplate}
            onPress={template.run}
          />
        </Card>
      )}
    </Screen>
  );
}
