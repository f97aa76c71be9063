import { quoted } from './cells';
import type { Problem, Table } from './types';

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
