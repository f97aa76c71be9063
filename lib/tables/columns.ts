import { HEADER_SEARCH_ROWS } from './limits';
import type { ColumnRule, Columns, Layout, Row, Table } from './types';

const LONGEST_HEADING = 80;

export const fieldsOf = <Field extends string>(layout: Layout<Field>) =>
  Object.keys(layout) as Field[];

/** "M.R.P. (₹)" is "mrp"; "sampleType" and "SAMPLE_TYPE" are "sample type". */
export const headingWords = (heading: string): string =>
  heading
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/['’]s\b|\(s\)/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** The words of a field's heading, which may name the unit of its cells. */
export const headingOf = <Field extends string>(table: Table<Field>, field: Field): string =>
  headingWords(table.headings[table.columns[field] ?? -1] ?? '');

function chooseColumn(rule: ColumnRule, headings: string[]): number | undefined {
  for (const pattern of rule.headings) {
    const matches = headings.flatMap((words, index) =>
      pattern.test(words) && !rule.except?.test(words) ? [index] : []
    );
    // "MRP 2025" beside "MRP 2026" is for the user to settle.
    if (matches.length > 1 && rule.required) return undefined;
    if (matches.length > 0) return matches[0];
  }
  return undefined;
}

function guessColumns<Field extends string>(cells: string[], layout: Layout<Field>) {
  const free = cells.map(cell => (cell.length > LONGEST_HEADING ? '' : headingWords(cell)));
  const columns: Columns<Field> = {};
  for (const field of fieldsOf(layout)) {
    const index = chooseColumn(layout[field], free);
    if (index === undefined) continue;
    columns[field] = index;
    free[index] = '';
  }
  return columns;
}

/** The required fields that have no column yet. */
export const missingColumns = <Field extends string>(
  columns: Columns<Field>,
  layout: Layout<Field>
): Field[] =>
  fieldsOf(layout).filter(field => layout[field].required && columns[field] === undefined);

export interface Header<Field extends string> {
  row: Row | null;
  columns: Columns<Field>;
  /** How much this looks like the wanted table; 0 if no heading is known. */
  score: number;
}

const filledCount = (row: Row) => row.cells.filter(Boolean).length;

export const isAmount = (cell: string): boolean => /^(?:₹|rs\.?)? ?\d[\d\s.,/-]*$/i.test(cell);

/** The row near the top with the most known headings, or else the first of the widest. */
export function findHeader<Field extends string>(
  rows: Row[],
  layout: Layout<Field>
): Header<Field> {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const asHeader = (row: Row): Header<Field> => {
    const columns = guessColumns(row.cells, layout);
    return { row, columns, score: Object.keys(columns).length };
  };

  // One known word is not enough: a title says "Price list", and a test is "Widal test".
  const [known] = top
    .map(asHeader)
    .filter(header => header.score > 1)
    .sort((a, b) => b.score - a.score);
  if (known) return known;

  const [widest] = top.sort((a, b) => filledCount(b) - filledCount(a));
  if (widest && !widest.cells.some(isAmount)) return asHeader(widest);
  return { row: null, columns: {}, score: 0 };
}
