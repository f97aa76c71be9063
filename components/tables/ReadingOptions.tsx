import { FilterTabs } from '@/components/lists/FilterTabs';
import { Card } from '@/components/ui/Card';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import type { TableOptions } from '@/lib/tables';

interface Props {
  opened: OpenedTable<string>;
  onChange(options: TableOptions): void;
}

const ENCODINGS: Option<TableOptions['encoding']>[] = [
  { value: 'utf-8', label: 'CSV UTF-8' },
  { value: 'windows-1252', label: 'Plain CSV' },
];

/** A workbook's sheet or a text file's encoding, asked about only where there is doubt. */
export function ReadingOptions({ opened: { table, options }, onChange }: Props) {
  const { garbled } = table;
  if (table.sheets.length > 1) {
    return (
      <Card title="Sheet">
        <FilterTabs
          options={table.sheets.map(sheet => ({ value: sheet, label: sheet }))}
          value={table.sheet}
          onChange={sheet => onChange({ sheet })}
        />
      </Card>
    );
  }
  if (!garbled && !options.encoding) return null;
  return (
    <Card title="How was this file saved?">
      <Segmented
        label="Saved as"
        options={ENCODINGS}
        value={options.encoding ?? 'utf-8'}
        onChange={encoding => onChange({ encoding })}
      />
      <Text variant="caption" color={garbled ? 'warning' : 'good'}>
        {garbled
          ? 'Some rows are garbled and would be left out. Try the other choice.'
          : 'No row looks garbled now.'}
      </Text>
    </Card>
  );
}
