import { Callout } from '@/components/ui/Callout';
import type { TableFile } from '@/hooks/tables/useTableFile';

import { ColumnMapping } from './ColumnMapping';
import { ReadingOptions } from './ReadingOptions';

/** How the chosen file was read, for the user to correct, or why it could not be. */
export function FileReading<Field extends string>({ file }: { file: TableFile<Field> }) {
  const { layout, opened, refusal, reopen, setColumn } = file;
  return (
    <>
      {refusal && (
        <Callout tone="bad" title="This could not be read">
          {refusal.message}
        </Callout>
      )}
      {opened && (
        <>
          <ReadingOptions opened={opened} onChange={reopen.run} />
          <ColumnMapping layout={layout} table={opened.table} onChange={setColumn} />
        </>
      )}
    </>
  );
}
