import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { ColumnMapping } from '@/components/import/ColumnMapping';
import { FileButtons } from '@/components/import/FileButtons';
import { ReadingOptions } from '@/components/import/ReadingOptions';
import { ImportPreview } from '@/components/menu/ImportPreview';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useTableFile } from '@/hooks/menu/useTableFile';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { MENU_LAYOUT } from '@/lib/menu-file';
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from '@/lib/tables';
import { countOf, dotted, formatBytes } from '@/lib/text';

export default function ImportMenu() {
  const file = useTableFile(MENU_LAYOUT);
  const { opened, refusal, reopen, setColumn } = file;
  const [previewing, setPreviewing] = useState(false);
  const navigation = useNavigation();
  const leave = useLeaveGuard(opened !== null);

  // An import runs on if the admin leaves, and must not then close some other screen.
  const close = () => navigation.isFocused() && leave(goBack);

  if (opened && previewing) {
    return <ImportPreview opened={opened} onColumns={() => setPreviewing(false)} onDone={close} />;
  }
  return (
    <Screen
      title="Import a price list"
      subtitle={opened && dotted(opened.file.name, countOf(opened.table.rows.length, 'row'))}
      footer={
        <FileButtons file={file} layout={MENU_LAYOUT} onPreview={() => setPreviewing(true)} />
      }
    >
      {refusal && (
        <Callout tone="bad" title="This could not be read">
          {refusal.message}
        </Callout>
      )}
      {opened ? (
        <>
          <ReadingOptions opened={opened} onChange={reopen.run} />
          <ColumnMapping layout={MENU_LAYOUT} table={opened.table} onChange={setColumn} />
        </>
      ) : (
        <EmptyState
          icon="grid-outline"
          title="Use the list you already have"
          message={`Choose a CSV, TSV or XLSX file of up to ${countOf(MAX_TABLE_ROWS, 'row')} and ${formatBytes(MAX_TABLE_BYTES)}, with each test's name and MRP. You see every change before it is made.`}
        />
      )}
    </Screen>
  );
}
