import { useState } from 'react';

import { Sheet } from '@/components/modals/Sheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import {
  exampleIn,
  fieldsOf,
  missingColumns,
  sourcesOf,
  type Layout,
  type Table,
} from '@/lib/tables';
import { dotted } from '@/lib/text';

interface Props<Field extends string> {
  layout: Layout<Field>;
  table: Table<Field>;
  onChange(field: Field, index: number | undefined): void;
}

const NO_COLUMN = 'Not in this file';

const FOUND = { icon: 'checkmark', tone: 'good' } as const;
const LEFT_OUT = { icon: 'remove', tone: 'neutral', detail: NO_COLUMN } as const;
const NEEDED = { icon: 'alert', tone: 'bad', detail: 'Needed: choose its column' } as const;

const describeColumn = (table: Table<string>, index: number | undefined) =>
  index === undefined ? {} : { heading: table.headings[index], example: exampleIn(table, index) };

/** More absent fields than this fold into one line. */
const MOST_ABSENT_SHOWN = 7;

/** Which column of a file each field is read from, for the user to check and correct. */
export function ColumnMapping<Field extends string>({ layout, table, onChange }: Props<Field>) {
  const [choosing, setChoosing] = useState<Field | null>(null);
  const missing = missingColumns(table.columns, layout);
  const [unfolded, setUnfolded] = useState(false);
  const absent = fieldsOf(layout).filter(
    field => table.columns[field] === undefined && !layout[field].required
  );
  const folded = unfolded || absent.length <= MOST_ABSENT_SHOWN ? [] : absent;
  return (
    <Card title="Check the columns">
      <Rows>
        {fieldsOf(layout)
          .filter(field => !folded.includes(field))
          .map(field => {
            const { label } = layout[field];
            const { example } = describeColumn(table, table.columns[field]);
            const heading = sourcesOf(field, table, layout)
              .map(at => table.headings[at])
              .join(', ');
            const row = example
              ? { ...FOUND, detail: `${heading}: ${example}` }
              : missing.includes(field)
                ? NEEDED
                : LEFT_OUT;
            return (
              <ListRow key={field} title={label} {...row} onPress={() => setChoosing(field)} />
            );
          })}
        {folded.length > 0 && (
          <ListRow
            {...LEFT_OUT}
            title={NO_COLUMN}
            detail={folded.map(field => layout[field].label).join(', ')}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Rows>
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
                  detail={dotted(chosen && 'Chosen', example)}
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
