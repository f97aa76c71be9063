import { quoted } from './cells';
import type { ColumnRule, Columns, Layout, Row, Table } from './types';

const LONGEST_HEADING = 80;
const CELLS_LOOKED_AT = 200;

export const fieldsOf = <Field extends string>(layout: Layout<Field>) =>
  Object.keys(layout) as Field[];

/** "M.R.P. (₹)" is "mrp"; "sampleType" and "SAMPLE_TYPE" are "sample type". */
export const headingWords = (heading: string): string =>
  heading
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/['’]s\b|\(s\)/g, '')
    .replace(/\$/g, ' usd ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** The words of a field's heading, which may name the unit of its cells. */
export const headingOf = <Field extends string>(table: Table<Field>, field: Field): string =>
  headingWords(table.headings[table.columns[field] ?? -1] ?? '');

function cellsSuit({ suits }: ColumnRule, rows: Row[], index: number): boolean {
  if (!suits) return true;
  const starts: string[] = [];
  for (const { cells } of rows) {
    const start = cells[index]?.slice(0, LONGEST_HEADING);
    if (start && starts.push(start) === CELLS_LOOKED_AT) break;
  }
  return starts.length === 0 || suits(starts);
}

function chooseColumn(rule: ColumnRule, headings: string[], rows: Row[]): number | undefined {
  for (const pattern of rule.headings) {
    const matches = headings.flatMap((words, index) =>
      pattern.test(words) && !rule.except?.test(words) && cellsSuit(rule, rows, index)
        ? [index]
        : []
    );
    // "MRP 2025" beside "MRP 2026" is for the user to settle.
    if (matches.length > 1 && rule.required) return undefined;
    if (matches.length > 0) return matches[0];
  }
  return undefined;
}

/** By the headings and, once they are known, by the rows under them. */
export function guessColumns<Field extends string>(
  cells: string[],
  layout: Layout<Field>,
  rows: Row[] = []
) {
  const free = cells.map(cell => (cell.length > LONGEST_HEADING ? '' : headingWords(cell)));
  const columns: Columns<Field> = {};
  for (const field of fieldsOf(layout)) {
    const index = chooseColumn(layout[field], free, rows);
    if (index === undefined) continue;
    columns[field] = index;
    free[index] = '';
  }
  return columns;
}

export const requiredFields = <Field extends string>(layout: Layout<Field>) =>
  fieldsOf(layout).filter(field => layout[field].required);

/** The required fields that have no column yet. */
export const missingColumns = <Field extends string>(
  columns: Columns<Field>,
  layout: Layout<Field>
): Field[] => requiredFields(layout).filter(field => columns[field] === undefined);

/** What a column with no heading is called. */
export const unnamedColumn = (index: number) => `Column ${index + 1}`;

/** The columns that a field is read from: its own, then any that continue it. */
export function sourcesOf<Field extends string>(
  field: Field,
  { columns, headings }: Table<Field>,
  layout: Layout<Field>
): number[] {
  const own = columns[field];
  if (own === undefined) return [];
  const { continuedIn, spillsOver } = layout[field];
  const taken = new Set(Object.values(columns));
  const sources = new Set<number>([own]);
  for (const [index, heading] of headings.entries()) {
    const spilt = spillsOver && heading === unnamedColumn(index) && sources.has(index - 1);
    if (!taken.has(index) && (spilt || continuedIn?.test(headingWords(heading))))
      sources.add(index);
  }
  return [...sources];
}

export const readColumns = <Field extends string>(table: Table<Field>, layout: Layout<Field>) =>
  fieldsOf(layout).flatMap(field => sourcesOf(field, table, layout));

/** A column's first value, to know it by. */
export function exampleIn({ firstValues }: Table<string>, at: number): string {
  const cell = firstValues[at];
  return cell ? quoted(cell) : 'Empty';
}
