import { useTransition } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import type { TableFile } from '@/hooks/tables/useTableFile';
import { missingColumns } from '@/lib/tables';

interface Props<Field extends string> {
  file: TableFile<Field>;
  onPreview(): void;
}

export function FileButtons<Field extends string>({ file, onPreview }: Props<Field>) {
  const { layout, opened, choose, reopen } = file;
  // Working out a preview of 20,000 rows takes long enough to need a busy button.
  const [planning, startPlanning] = useTransition();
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
          disabled={missingColumns(opened.table.columns, layout).length > 0}
          busy={planning || reopen.busy}
          onPress={() => startPlanning(onPreview)}
        />
      )}
    </ButtonRow>
  );
}
