// What of a table is not read. Every preview shows it.

import { flatMapInSteps } from '@/lib/slices';

import { quoted } from './cells';
import { readColumns } from './columns';
import type { Layout, Row, Table } from './types';

/** Why the file's author seems not to mean this row, or null. `read` are the columns in use. */
export function whySetAside({ hidden, struckColumns = [], cells }: Row, read: number[]) {
  if (hidden) return 'Hidden or filtered out';
  const struck = struckColumns.filter(at => cells[at] && read.includes(at));
  if (struck.length === 0) return null;
  return read.every(at => !cells[at] || struck.includes(at))
    ? 'Struck out'
    : `Struck out in ${quoted(struck.map(at => cells[at]).join(', '))}`;
}

/** The hidden, filtered and struck-out rows, including those that the user has put back. */
export function setAsideRows<Field extends string>(table: Table<Field>, layout: Layout<Field>) {
  const read = readColumns(table, layout);
  return flatMapInSteps<Row, SetAsideRow>(table.rows, row => {
    const why = whySetAside(row, read);
    if (!why) return [];
    const cells = row.cells.filter((cell, at) => cell && read.includes(at));
    return { row: row.number, why, cells, putBack: table.putBack?.has(row.number) ?? false };
  });
}

export interface SetAsideRow {
  row: number;
  why: string;
  cells: string[];
  putBack: boolean;
}

/** The columns that hold something and that no field is read from. */
export function unreadColumns<Field extends string>(table: Table<Field>, layout: Layout<Field>) {
  const read = readColumns(table, layout);
  return [...table.headings.keys()].filter(at => !read.includes(at) && table.firstValues[at]);
}
