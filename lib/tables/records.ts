import { AppError } from '@/lib/errors';
import { mapInSteps, type Work } from '@/lib/slices';

import { DITTO, isGarbled, quoted } from './cells';
import { fieldsOf, missingColumns, sourcesOf } from './columns';
import { whySetAside } from './left-out';
import { MAX_CELL_LENGTH } from './limits';
import type { Layout, Row, Table } from './types';

export interface TableRecord<Field extends string> {
  row: number;
  /** Empty where the cell is, or where the field has no column. */
  values: Record<Field, string>;
  /** Why this row must be reported and not imported. */
  fault: string | null;
  /** It is hidden or struck out, and must not be imported. */
  setAside: boolean;
  /** The whole row, with its dittos written out. */
  cells: string[];
  failedColumns: number[];
}

const SHOWN_HEADINGS = 15;

function checkColumns<Field extends string>(table: Table<Field>, layout: Layout<Field>): void {
  const [field] = missingColumns(table.columns, layout);
  if (!field) return;
  const label = quoted(layout[field].label);
  const found = table.headings.slice(0, SHOWN_HEADINGS).map(quoted).join(', ');
  throw new AppError(
    'invalid',
    `It is not clear which column is ${label}. The file has ${found}. Give exactly one the heading ${label}.`,
    field
  );
}

/** Replaces each ditto with the cell straight above it. */
function withoutDittos(row: Row, above: Row | undefined): Row {
  if (above?.number !== row.number - 1 || !row.cells.includes(DITTO)) return row;
  const cells = row.cells.map((cell, at) => (cell === DITTO ? (above.cells[at] ?? '') : cell));
  return { ...row, cells };
}

const headingsFault = (other: Row['otherHeadings'], read: number[]) =>
  other?.changed.some(index => read.includes(index))
    ? `This row is under other headings, in row ${other.row}. Import that table as a file of its own.`
    : null;

function textFault(cells: string[]): string | null {
  if (cells.includes(DITTO))
    return 'This row has a ditto with no row above it. Write the value out.';
  const overlong = cells.find(cell => cell.length > MAX_CELL_LENGTH);
  if (overlong) return `${quoted(overlong)} is far too long for one cell.`;
  const garbled = cells.find(isGarbled);
  if (!garbled) return null;
  return `${quoted(garbled)} has garbled characters. Check it in the spreadsheet, then save the file as CSV UTF-8 or XLSX.`;
}

/** Each row's values by field. Throws an AppError if a required field has no column. */
export function* readRecords<Field extends string>(
  table: Table<Field>,
  layout: Layout<Field>
): Work<TableRecord<Field>[]> {
  checkColumns(table, layout);
  const sources = fieldsOf(layout).map(field => ({
    field,
    indexes: sourcesOf(field, table, layout),
  }));
  const read = sources.flatMap(({ indexes }) => indexes);
  let above: Row | undefined;
  return yield* mapInSteps(table.rows, written => {
    const row = (above = withoutDittos(written, above));
    const { number, cells, failedColumns = [] } = row;
    const values = {} as Record<Field, string>;
    for (const { field, indexes } of sources) {
      values[field] = indexes
        .map(index => cells[index])
        .filter(Boolean)
        .join('\n')
        .normalize('NFC')
        .slice(0, MAX_CELL_LENGTH + 1);
    }
    const fault =
      headingsFault(row.otherHeadings, read) ?? row.fault ?? textFault(Object.values(values));
    const setAside = !table.putBack?.has(number) && whySetAside(row, read) !== null;
    return { row: number, values, fault, setAside, cells, failedColumns };
  });
}
