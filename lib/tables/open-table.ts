import { signatureOf } from '@/lib/media/content-type';
import {
  asPart,
  inSlices,
  mapInSteps,
  type SliceOptions,
  someInSteps,
  type Work,
} from '@/lib/slices';

import { bodyOf } from './body';
import { isGarbled, oneLine } from './cells';
import { guessColumns, missingColumns, requiredFields, unnamedColumn } from './columns';
import { readDelimited } from './delimited';
import { findHeader, type Header } from './header';
import { checkRowCount, checkTableSize } from './limits';
import { emptyFile, lockedWorkbook, noRows, oldWorkbook } from './refusals';
import { markShiftedRows } from './shifted-rows';
import type { Layout, Row, Sheet, Table, TableOptions } from './types';
import { readWorkbook } from './workbook';

/** The shares of the time by which the file's rows have been read, and then its table's. */
const [ROWS_READ, BODY_READ] = [0.85, 0.95];

function* firstValuesIn(rows: Row[]): Work<string[]> {
  const values: string[] = [];
  yield* mapInSteps(rows, ({ cells }) =>
    cells.forEach((cell, at) => {
      if (cell) values[at] ??= cell;
    })
  );
  return Array.from(values, value => value ?? '');
}

/** A name for every column that holds something, so that the user can choose among them. */
function headingsOf(header: string[], firstValues: string[]): string[] {
  const length = Math.max(header.findLastIndex(Boolean) + 1, firstValues.length);
  return Array.from({ length }, (_, index) => oneLine(header[index] || unnamedColumn(index)));
}

function* readTable<Field extends string>(
  bytes: Uint8Array,
  fileName: string,
  layout: Layout<Field>,
  options: TableOptions
): Work<Table<Field>> {
  checkTableSize(bytes.length);
  const signature = signatureOf(bytes);
  // Office's old container also wraps a new workbook that has a password.
  if (signature === 'compound') {
    throw /\.xls[xm]$/i.test(fileName) ? lockedWorkbook() : oldWorkbook();
  }

  const isWorkbook = signature === 'zip';
  function* score(rows: Row[]) {
    return (yield* findHeader(rows, layout)).score;
  }
  const read: Sheet[] = isWorkbook
    ? yield* asPart(0, ROWS_READ, readWorkbook(bytes))
    : [
        {
          name: '',
          rows: yield* asPart(0, ROWS_READ, readDelimited(bytes, options.encoding, score)),
        },
      ];

  const sheets: (Sheet & { header: Header<Field> })[] = [];
  for (const sheet of read.filter(({ rows }) => rows.length > 0)) {
    sheets.push({ ...sheet, header: yield* findHeader(sheet.rows, layout) });
  }
  // A hidden sheet is often last week's, so it is never the first choice.
  sheets.sort((a, b) => Number(a.hidden ?? false) - Number(b.hidden ?? false));
  const fitting = sheets.filter(({ header }) => !missingColumns(header.columns, layout).length);
  const sheet = sheets.find(({ name }) => name === options.sheet) ?? fitting[0] ?? sheets[0];
  if (!sheet) throw emptyFile();

  const header = sheet.header.row;
  const rows = yield* asPart(ROWS_READ, BODY_READ, bodyOf(sheet.rows, sheet.header, layout));
  const [firstRow] = rows;
  if (!firstRow) throw noRows();
  checkRowCount(rows.length);
  const columns = guessColumns(header?.cells ?? [], layout, rows);
  const required = requiredFields(layout).flatMap(field => columns[field] ?? []);
  const top = sheet.header.upper ?? header ?? firstRow;
  const above = sheet.rows.filter(({ number }) => number < top.number);
  const firstValues = yield* firstValuesIn(rows);

  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    unreadSheets: fitting.filter(other => other !== sheet).map(({ name }) => name),
    titles: [...above.map(({ cells }) => oneLine(cells.join(' ')).trim()), sheet.name, fileName],
    headings: headingsOf(header?.cells ?? [], firstValues),
    firstValues,
    garbled: !isWorkbook && (yield* someInSteps(rows, ({ cells }) => cells.some(isGarbled))),
    columns,
    rows: isWorkbook ? rows : yield* markShiftedRows(rows, (header ?? firstRow).cells, required),
  };
}

/**
 * Finds the table in a CSV, TSV or XLSX file and guesses its columns. The content decides the
 * format, because names are often wrong. Rejects with an AppError if there is no table to show.
 */
export const openTable = <Field extends string>(
  bytes: Uint8Array,
  fileName: string,
  layout: Layout<Field>,
  options: TableOptions & SliceOptions = {}
): Promise<Table<Field>> => inSlices(readTable(bytes, fileName, layout, options), options);
