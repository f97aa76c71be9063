import { filterInSteps, flatMapInSteps, mapInSteps, someInSteps, type Work } from '@/lib/slices';

import { isAmount } from './cells';
import type { Row } from './types';

const ADVICE = 'Put quotation marks around a value that holds a comma.';

/** The rows in which a column's amount seems to run on into a column that holds no amounts. */
function* withCutAmount(rows: Row[], headings: string[], at: number): Work<Row[]> {
  const isCut = ({ cells }: Row) =>
    /^(?:₹|rs\.?)? ?\d\d?,\d{3}(?:\.\d+)?(?:\/-)?$/i.test(`${cells[at]},${cells[at + 1]}`);
  const cut = yield* filterInSteps(rows, isCut);
  if (cut.length === 0) return [];
  const usual = yield* flatMapInSteps(rows, row => (!isCut(row) && row.cells[at + 1]) || []);
  const holdsAmounts =
    usual.length > 0 ? yield* someInSteps(usual, isAmount) : Boolean(headings[at + 1]);
  return holdsAmounts ? [] : cut;
}

/** Marks the rows of a text file that an unquoted comma has shifted: `1,200` is never read as 1. */
export function* markShiftedRows(rows: Row[], headings: string[], required: number[]): Work<Row[]> {
  const width = headings.length;
  // Where the last column can be empty, a shift may push out nothing but an empty cell.
  const mayEndEmpty = rows.some(({ cells }) => cells.length === width && !cells[width - 1]);
  // A typed row that leaves off its last cells pushes out nothing at all.
  const cut = new Set<Row>();
  for (const at of required) {
    for (const row of yield* withCutAmount(rows, headings, at)) cut.add(row);
  }
  return yield* mapInSteps(rows, row => {
    if (row.cells.slice(width).some(cell => cell || mayEndEmpty)) {
      return { ...row, fault: `This row has more cells than there are headings. ${ADVICE}` };
    }
    return cut.has(row) ? { ...row, fault: `A comma has cut an amount in two. ${ADVICE}` } : row;
  });
}
