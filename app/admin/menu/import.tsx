import { useState } from 'react';

import { ImportPreview } from '@/components/menu/ImportPreview';
import { FileButtons } from '@/components/tables/FileButtons';
import { FileReading } from '@/components/tables/FileReading';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useTableFile } from '@/hooks/tables/useTableFile';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { MENU_LAYOUT } from '@/lib/menu/file';
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from '@/lib/tables';
import { countOf, formatBytes } from '@/lib/text';

export default function ImportMenu() {
  const file = useTableFile(MENU_LAYOUT);
  const { opened } = file;
  const [previewing, setPreviewing] = useState(false);
  const leave = useLeaveGuard(opened !== null);

  if (opened && previewing) {
    return (
      <ImportPreview
        opened={opened}
        onPutBack={file.setPutBack}
        onPrevious={() => setPreviewing(false)}
        onDone={() => leave(goBack)}
      />
    );
  }
  return (
    <Screen
      title="Import a price list"
      subtitle={file.summary ?? 'From a CSV, TSV or XLSX file'}
      footer={<FileButtons file={file} onPreview={() => setPreviewing(true)} />}
    >
      <FileReading file={file} />
      {!opened && (
        <EmptyState
          icon="grid-outline"
          title="Use the list you already have"
          message="It needs each test’s name and MRP. You see every change before it is made."
        >
          <Text variant="caption" className="text-center">
            Up to {countOf(MAX_TABLE_ROWS, 'row')} and {formatBytes(MAX_TABLE_BYTES)}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
