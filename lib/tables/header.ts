import { type Work } from '@/lib/slices';

import { isAmount } from './cells';
import { guessColumns, requiredFields } from './columns';
import { HEADER_SEARCH_ROWS } from './limits';
import type { Columns, Layout, Row } from './types';

export interface Header<Field extends string> {
  row: Row | null;
  /** The first of two rows that were joined to make it. */
  upper?: Row;
  columns: Columns<Field>;
  /** How much this looks like the wanted table; 0 if no heading is known. */
  score: number;
}

const filledCount = (row: Row) => row.cells.filter(Boolean).length;

/** The column of the first required field, which says what each row is about. */
export function keyColumn<Field extends string>(columns: Columns<Field>, layout: Layout<Field>) {
  const [key] = requiredFields(layout);
  return key === undefined ? undefined : columns[key];
}

/** Whether a row divides a heading that spans columns, as "B2B" and "MRP" do under "Price". */
const dividesHeading = (upper: Row, { number, cells }: Row, key: number) =>
  number === upper.number + 1 &&
  !cells[key] &&
  !cells.some(isAmount) &&
  upper.cells.some((cell, at) => cell && !upper.cells[at + 1] && cells[at] && cells[at + 1]);

/** Two rows of headings as one: "Price B2B", "Price MRP". */
function joinHeadingRows(upper: Row, lower: Row): Row {
  let spanning = '';
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length }, (_, at) => {
    spanning = upper.cells[at] || spanning;
    return lower.cells[at] ? `${spanning} ${lower.cells[at]}` : (upper.cells[at] ?? '');
  });
  return { number: lower.number, cells };
}

/** Reads a row as headings, together with the next row if that finishes them. */
export function readHeader<Field extends string>(
  row: Row,
  next: Row | undefined,
  layout: Layout<Field>
): Header<Field> & { row: Row } {
  const columns = guessColumns(row.cells, layout);
  const key = keyColumn(columns, layout);
  return next && key !== undefined && dividesHeading(row, next, key)
    ? { ...readHeader(joinHeadingRows(row, next), undefined, layout), upper: row }
    : { row, columns, score: Object.keys(columns).length };
}

/** The row near the top with the most known headings, or else the first of the widest. */
export function* findHeader<Field extends string>(
  rows: Row[],
  layout: Layout<Field>
): Work<Header<Field>> {
  const top: (Header<Field> & { row: Row })[] = [];
  for (const [at, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    top.push(readHeader(row, rows[at + 1], layout));
    yield;
  }

  // One known word is not enough: a title says "Price list", and a test is "Widal test".
  const [known] = top.filter(({ score }) => score > 1).sort((a, b) => b.score - a.score);
  if (known) return known;

  const [widest] = top.sort((a, b) => filledCount(b.row) - filledCount(a.row));
  if (widest && !widest.row.cells.some(isAmount)) return widest;
  return { row: null, columns: {}, score: 0 };
}
