import { AppError } from '@/lib/errors';

import { isGarbled, quoted } from './cells';
import { fieldsOf, headingWords, missingColumns } from './columns';
import { MAX_CELL_LENGTH } from './limits';
import type { Layout, Problem, Table } from './types';

export interface TableRecord<Field extends string> {
  row: number;
  /** Empty where the cell is, or where the field has no column. */
  values: Record<Field, string>;
  /** Why this row must be reported and not imported. */
  fault: string | null;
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

/** The columns that each field is read from: its own, then any that continue it. */
function sourcesOf<Field extends string>(table: Table<Field>, layout: Layout<Field>) {
  const taken = new Set(Object.values(table.columns));
  return fieldsOf(layout).map(field => {
    const own = table.columns[field];
    const further = table.headings.flatMap((heading, index) =>
      !taken.has(index) && layout[field].continuedIn?.test(headingWords(heading)) ? [index] : []
    );
    return { field, indexes: own === undefined ? [] : [own, ...further] };
  });
}

function textFault(cells: string[]): string | null {
  const overlong = cells.find(cell => cell.length > MAX_CELL_LENGTH);
  if (overlong) return `${quoted(overlong)} is far too long for one cell.`;
  const garbled = cells.find(isGarbled);
  if (!garbled) return null;
  return `${quoted(garbled)} has garbled characters. Check it in the spreadsheet, then save the file as CSV UTF-8 or XLSX.`;
}

/** Each row's values by field. Throws an AppError if a required field has no column. */
export function readRecords<Field extends string>(
  table: Table<Field>,
  layout: Layout<Field>
): TableRecord<Field>[] {
  checkColumns(table, layout);
  const sources = sourcesOf(table, layout);
  return table.rows.map(({ number, cells, fault }) => {
    const values = {} as Record<Field, string>;
    for (const { field, indexes } of sources) {
      values[field] = indexes
        .map(index => cells[index])
        .filter(Boolean)
        .join('\n')
        .normalize('NFC')
        .slice(0, MAX_CELL_LENGTH + 1);
    }
    return { row: number, values, fault: fault ?? textFault(Object.values(values)) };
  });
}

/** Whether to offer the user another encoding. */
export const hasGarbledText = (table: Table<string>): boolean =>
  table.rows.some(({ cells }) => cells.some(isGarbled));

export const inRowOrder = <T extends Problem>(problems: T[]): T[] =>
  [...problems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));

/** Everything to tell the user, in the file's order: sheets that were left out, then rows. */
export function listProblems<RowProblem extends Problem>(
  table: Table<string>,
  rowProblems: RowProblem[]
): (Problem | RowProblem)[] {
  const leftOut = table.unreadSheets.map(name => ({
    row: null,
    message: `Only the sheet ${quoted(table.sheet)} was read. Import ${quoted(name)} separately if you need it.`,
  }));
  return inRowOrder([...leftOut, ...rowProblems]);
}
