import { startTransition } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import type { TableFile } from '@/hooks/tables/useTableFile';
import { missingColumns } from '@/lib/tables';

import { WorkProgress } from './WorkProgress';

interface Props<Field extends string> {
  file: TableFile<Field>;
  onPreview(): void;
}

export function FileButtons<Field extends string>({ file, onPreview }: Props<Field>) {
  const { layout, opened, reading, choose, reopen } = file;
  if (reading) {
    return (
      <>
        <WorkProgress label={`Reading ${reading.name}`} progress={reading.progress} />
        <Button label="Cancel" variant="secondary" onPress={reading.cancel} />
      </>
    );
  }
  return (
    <ButtonRow>
      <Button
        label={opened ? 'Change file' : 'Choose file'}
        icon="document-outline"
        variant={opened ? 'secondary' : 'primary'}
        className="grow"
        busy={choose.busy}
        onPress={choose.run}
      />
      {opened && (
        <Button
          label="Preview"
          className="grow"
          // A file from a cloud drive can take long to arrive, and would replace the one in preview.
          disabled={choose.busy || missingColumns(opened.table.columns, layout).length > 0}
          busy={reopen.busy}
          onPress={() => startTransition(onPreview)}
        />
      )}
    </ButtonRow>
  );
}
