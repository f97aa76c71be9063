import { signatureOf } from '@/lib/media/content-type';

import { bodyOf } from './body';
import { oneLine } from './cells';
import { guessColumns, missingColumns, requiredFields, unnamedColumn } from './columns';
import { readDelimited } from './delimited';
import { findHeader } from './header';
import { checkRowCount, checkTableSize } from './limits';
import { emptyFile, lockedWorkbook, noRows, oldWorkbook } from './refusals';
import { markShiftedRows } from './shifted-rows';
import type { Layout, Row, Sheet, Table, TableOptions } from './types';
import { readWorkbook } from './workbook';

/** A name for every column that holds something, so that the user can choose among them. */
function headingsOf(header: Row | null, rows: Row[]): string[] {
  let width = 0;
  for (const { cells } of header ? [header, ...rows] : rows) {
    for (let index = width; index < cells.length; index++) if (cells[index]) width = index + 1;
  }
  return Array.from({ length: width }, (_, index) =>
    oneLine(header?.cells[index] || unnamedColumn(index))
  );
}

/**
 * Finds the table in a CSV, TSV or XLSX file and guesses its columns. The content decides the
 * format, because names are often wrong. Rejects with an AppError if there is no table to show.
 */
export async function openTable<Field extends string>(
  bytes: Uint8Array,
  fileName: string,
  layout: Layout<Field>,
  options: TableOptions = {}
): Promise<Table<Field>> {
  checkTableSize(bytes.length);
  const signature = signatureOf(bytes);
  // Office's old container also wraps a new workbook that has a password.
  if (signature === 'compound') {
    throw /\.xls[xm]$/i.test(fileName) ? lockedWorkbook() : oldWorkbook();
  }

  const isWorkbook = signature === 'zip';
  const score = (rows: Row[]) => findHeader(rows, layout).score;
  const read: Sheet[] = isWorkbook
    ? await readWorkbook(bytes)
    : [{ name: '', rows: readDelimited(bytes, options.encoding, score) }];

  const sheets = read
    .filter(({ rows }) => rows.length > 0)
    // A hidden sheet is often last week's, so it is never the first choice.
    .sort((a, b) => Number(a.hidden ?? false) - Number(b.hidden ?? false))
    .map(sheet => ({ ...sheet, header: findHeader(sheet.rows, layout) }));
  const fitting = sheets.filter(({ header }) => !missingColumns(header.columns, layout).length);
  const sheet = sheets.find(({ name }) => name === options.sheet) ?? fitting[0] ?? sheets[0];
  if (!sheet) throw emptyFile();

  const header = sheet.header.row;
  const rows = bodyOf(sheet.rows, sheet.header, layout);
  const [firstRow] = rows;
  if (!firstRow) throw noRows();
  checkRowCount(rows.length);
  const columns = guessColumns(header?.cells ?? [], layout, rows);
  const required = requiredFields(layout).flatMap(field => columns[field] ?? []);
  const top = sheet.header.upper ?? header ?? firstRow;
  const above = sheet.rows.filter(({ number }) => number < top.number);

  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    unreadSheets: fitting.filter(other => other !== sheet).map(({ name }) => name),
    titles: [...above.map(({ cells }) => oneLine(cells.join(' ')).trim()), sheet.name, fileName],
    headings: headingsOf(header, rows),
    columns,
    rows: isWorkbook ? rows : markShiftedRows(rows, (header ?? firstRow).cells, required),
  };
}
