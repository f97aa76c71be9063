import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';
import { formatPrice } from '@/lib/money';
import { flatMapInSteps, inSlices, mapInSteps, type Work } from '@/lib/slices';
import {
  headingOf,
  listProblems,
  openTable,
  type Problem,
  quoted,
  readRecords,
  type Table,
  type TableOptions,
} from '@/lib/tables';

import { deriveCode } from './derived-code';
import { MENU_LAYOUT, type MenuField } from './layout';
import type { MenuAnswers } from './questions';
import { type MenuRow, readRow, type RowProblem } from './read-row';

export interface MenuFile {
  tests: LabTest[];
  problems: (Problem & Pick<RowProblem, 'code'>)[];
  /** The row behind each test, from which an import is planned. */
  rows: MenuRow[];
  /** The tests of hidden and struck-out rows, which are neither imported nor absent. */
  setAside: Pick<RowProblem, 'code'>[];
}

/** Why a later row with the same code is not a plain repeat. */
function clashWith({ row, test: first }: MenuRow, later: LabTest): string | null {
  if (deriveCode(later.name) !== deriveCode(first.name)) {
    return `Row ${row} already uses the code ${first.code}, for ${quoted(first.name)}. That name is kept.`;
  }
  const [one, other] = [first.sampleType, later.sampleType].map(normalizeCode);
  if (!one || !other || one === other) return null;
  return `Row ${row} has this test with the sample ${quoted(first.sampleType)}, which is kept. Give this one its own code.`;
}

/** A test may be listed under several departments, but a code has one price, name and sample. */
function* settleRepeats(first: MenuRow, repeats: MenuRow[]) {
  const { code, mrp } = first.test;
  const rival = repeats.find(({ test }) => test.mrp !== mrp);
  if (rival) {
    const problems = yield* mapInSteps([first, ...repeats], ({ row, test }) => {
      const other = test.mrp === mrp ? rival : first;
      const prices = `${formatPrice(test.mrp)} here and ${formatPrice(other.test.mrp)} in row ${other.row}`;
      return {
        row,
        code,
        message: `${quoted(test.name)}: The code ${code} has two prices, ${prices}.`,
      };
    });
    return { kept: null, problems };
  }
  const problems = yield* flatMapInSteps(repeats, ({ row, test }) => {
    const clash = clashWith(first, test);
    return clash ? { row, code, message: `${quoted(test.name)}: ${clash}` } : [];
  });
  return { kept: first, problems };
}

/** Reads a table opened with `MENU_LAYOUT`. Throws an AppError if the name or MRP has no column. */
export function* readMenuTable(
  table: Table<MenuField>,
  { unit }: MenuAnswers = {}
): Work<MenuFile> {
  const headings = {
    sampleType: headingOf(table, 'sampleType'),
    turnaround: unit ?? headingOf(table, 'turnaround'),
    aliases: headingOf(table, 'aliases'),
  };
  const problems: RowProblem[] = [];
  const setAside: MenuFile['setAside'] = [];
  const byCode = new Map<string, { first: MenuRow; repeats: MenuRow[] }>();

  const records = yield* readRecords(table, MENU_LAYOUT);
  for (const [at, record] of records.entries()) {
    yield at / records.length;
    const { code, name, mrp } = record.values;
    // A department's heading or a page number, in a column of its own.
    if (!code && !name && !mrp) continue;
    const read = readRow(record, headings);
    if (record.setAside) setAside.push('message' in read ? read : read.test);
    else if ('message' in read) problems.push(read);
    else if (byCode.has(read.test.code)) byCode.get(read.test.code)?.repeats.push(read);
    else byCode.set(read.test.code, { first: read, repeats: [] });
  }

  const rows: MenuRow[] = [];
  for (const { first, repeats } of byCode.values()) {
    const settled = yield* settleRepeats(first, repeats);
    if (settled.kept) rows.push(settled.kept);
    for (const problem of settled.problems) problems.push(problem);
    yield;
  }
  return {
    tests: rows.map(({ test }) => test),
    rows,
    setAside,
    problems: listProblems(table, problems),
  };
}

/** Reads a file by its guessed columns. Rejects with an AppError if the file cannot be read. */
export async function readMenuFile(
  bytes: Uint8Array,
  fileName: string,
  options?: TableOptions
): Promise<MenuFile> {
  return inSlices(readMenuTable(await openTable(bytes, fileName, MENU_LAYOUT, options)));
}
