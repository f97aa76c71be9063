import { filterInSteps, type Work } from '@/lib/slices';

import { isAmount } from './cells';
import { fieldsOf, guessColumns, headingWords, requiredFields } from './columns';
import { type Header, keyColumn, readHeader } from './header';
import type { ColumnRule, Columns, Layout, Row } from './types';

/** "Total amount" and "Total no. of samples: 12", but not "Total protein" or "Total count". */
const TOTAL =
  /^(grand |sub ?|net )?totals?( (no|number) of)?( (amount|value|price|mrp|rs|tests|items|samples?|tubes|patients))*[ \d]*$/;

function isTotal({ cells }: Row): boolean {
  const [label = '', ...others] = cells.filter(cell => cell && !isAmount(cell));
  return others.length === 0 && TOTAL.test(headingWords(label));
}

const wordsOf = ({ row }: Header<string>) => row?.cells.map(headingWords) ?? [];

const looksLikeHeading = ({ headings, except }: ColumnRule, cell = '') =>
  [...headings, except].some(pattern => pattern?.test(headingWords(cell)));

/**
 * Tells further rows of headings: the same again, in other words, or in another order.
 * A heading's word alone is not enough, since "SID-7" is a code and "Package" a kind of test.
 */
function createHeaderTest<Field extends string>(
  headings: string[],
  columns: Columns<Field>,
  layout: Layout<Field>
) {
  const required = requiredFields(layout).map(field => ({
    rule: layout[field],
    at: columns[field] ?? -1,
  }));
  const besideKey = new Set(required.slice(1).map(({ at }) => headings[at]?.toLowerCase()));
  const key = keyColumn(columns, layout) ?? -1;

  const repeats = (cells: string[]) => headings.every((cell, at) => cell === (cells[at] ?? ''));
  const rewords = (cells: string[]) =>
    required.every(({ rule, at }) => looksLikeHeading(rule, cells[at]));
  const reorders = (cells: string[]) => cells.some(cell => besideKey.has(cell.toLowerCase()));
  const holdsValues = (cells: string[]) => /\d/.test(cells[key] ?? '') || cells.some(isAmount);
  const namesKey = (cells: string[]) =>
    keyColumn(guessColumns(cells, layout), layout) !== undefined;

  return ({ cells }: Row) =>
    repeats(cells) ||
    (!holdsValues(cells) && (rewords(cells) || reorders(cells)) && namesKey(cells));
}

/** The columns to which other headings give another meaning. */
function changedColumns<Field extends string>(
  other: Header<Field>,
  main: Header<Field>,
  layout: Layout<Field>
): number[] {
  const mainWords = wordsOf(main);
  const sameField = (at: number) =>
    fieldsOf(layout).some(field => main.columns[field] === at && other.columns[field] === at);
  return wordsOf(other).flatMap((words, at) =>
    words && words !== mainWords[at] && !sameField(at) ? at : []
  );
}

/**
 * A sheet's rows without its titles, headings and totals. Printed lists repeat their headings on
 * each page, and some go on to another table, whose rows are marked.
 */
export function* bodyOf<Field extends string>(
  rows: Row[],
  main: Header<Field>,
  layout: Layout<Field>
): Work<Row[]> {
  const filled = yield* filterInSteps(rows, row => !isTotal(row));
  if (!main.row) return filled;
  const isHeader = createHeaderTest((main.upper ?? main.row).cells, main.columns, layout);

  const body: Row[] = [];
  let above: Row['otherHeadings'];
  for (const [at, row] of filled.entries()) {
    yield at / filled.length;
    if (row.number === main.row.number) {
      above = { row: row.number, changed: [] };
    } else if (isHeader(row)) {
      const other = readHeader(row, filled[at + 1], layout);
      above = { row: other.row.number, changed: changedColumns(other, main, layout) };
    } else if (above && row.number > above.row) {
      body.push(above.changed.length > 0 ? { ...row, otherHeadings: above } : row);
    }
  }
  return body;
}
