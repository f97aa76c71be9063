import { xor } from 'es-toolkit/array/xor';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { exampleIn, type SetAsideRow, type Table } from '@/lib/tables';
import { countOf, dotted } from '@/lib/text';

import { Outcome } from './Outcome';

interface Props {
  table: Table<string>;
  rows: SetAsideRow[];
  columns: number[];
  /** Gets every row that is now put back. */
  onPutBack(rows: number[]): void;
}

function SetAsideRows({ rows, onPutBack }: Pick<Props, 'rows' | 'onPutBack'>) {
  const back = rows.filter(({ putBack }) => putBack).map(({ row }) => row);
  const out = rows.length - back.length;
  return (
    <Outcome
      icon={out ? 'eye-off-outline' : 'eye-outline'}
      tone={out ? 'warning' : 'neutral'}
      title={out ? `${countOf(out, 'row')} left out` : `${countOf(back.length, 'row')} put back`}
      detail="Hidden, filtered or struck out in the file"
      items={rows}
      renderItem={({ row, why, cells, putBack }) => (
        <SwitchRow
          label={`Put back row ${row}`}
          detail={`${why}\n${dotted(...cells)}`}
          on={putBack}
          onChange={() => onPutBack(xor(back, [row]))}
        />
      )}
      action={
        <Button
          label={out ? 'Put all back' : 'Leave all out'}
          variant="secondary"
          className="grow"
          onPress={() => onPutBack(out ? rows.map(({ row }) => row) : [])}
        />
      }
    />
  );
}

/** The rows and columns of a file that an import passes over, if there are any. */
export function NotRead({ table, columns, ...setAside }: Props) {
  if (setAside.rows.length + columns.length === 0) return null;
  return (
    <Card>
      <Rows>
        {setAside.rows.length > 0 && <SetAsideRows {...setAside} />}
        {columns.length > 0 && (
          <Outcome
            icon="grid-outline"
            tone="neutral"
            title={`${countOf(columns.length, 'column')} not read`}
            detail={columns.map(at => table.headings[at]).join(', ')}
            subtitle="Nothing in these is saved"
            items={columns}
            renderItem={at => (
              <ListRow title={table.headings[at] ?? ''} detail={exampleIn(table, at)} />
            )}
          />
        )}
      </Rows>
    </Card>
  );
}
