import { useState } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { fieldsOf, missingColumns, quoted, type Layout, type Table } from '@/lib/tables';

interface Props<Field extends string> {
  layout: Layout<Field>;
  table: Table<Field>;
  onChange(field: Field, index: number | undefined): void;
}

const NO_COLUMN = 'Not in this file';

function describeColumn({ headings, rows }: Table<string>, index: number | undefined) {
  if (index === undefined) return {};
  const cell = rows.find(row => row.cells[index])?.cells[index];
  return { heading: headings[index], example: cell ? `Such as ${quoted(cell)}` : 'It is empty' };
}

/** Which column of a file each field is read from, for the user to check and correct. */
export function ColumnMapping<Field extends string>({ layout, table, onChange }: Props<Field>) {
  const [choosing, setChoosing] = useState<Field | null>(null);
  const missing = missingColumns(table.columns, layout);
  return (
    <Card title="Check the columns">
      {fieldsOf(layout).map(field => {
        const { heading, example } = describeColumn(table, table.columns[field]);
        return (
          <PickerField
            key={field}
            label={layout[field].label}
            value={heading}
            placeholder={NO_COLUMN}
            hint={example}
            error={missing.includes(field) ? 'Choose the column that holds this.' : undefined}
            onPress={() => setChoosing(field)}
          />
        );
      })}
      {choosing && (
        <Sheet title={`Column for ${layout[choosing].label}`} onClose={() => setChoosing(null)}>
          <Rows>
            {[...table.headings.keys(), undefined].map(index => {
              const { heading = NO_COLUMN, example } = describeColumn(table, index);
              const chosen = index === table.columns[choosing];
              return (
                <ListRow
                  key={index ?? NO_COLUMN}
                  title={heading}
                  detail={example}
                  end={<Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} />}
                  onPress={() => {
                    onChange(choosing, index);
                    setChoosing(null);
                  }}
                />
              );
            })}
          </Rows>
        </Sheet>
      )}
    </Card>
  );
}
