import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal';

export const FIRST_SHEET = 'xl/worksheets/sheet1.xml';

export const lines = (...rows) => strToU8(rows.join('\n'));

/** A workbook from `{ sheetName: rows }`. */
export async function workbook(sheets) {
  const list = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await writeXlsxFile(list, { worker: false }).toArrayBuffer());
}

/** The workbook with the XML of its first sheet rewritten. */
export function withSheetXml(bytes, rewrite) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [FIRST_SHEET]: strToU8(rewrite(strFromU8(parts[FIRST_SHEET]))) });
}

/** The workbook with these rows of its first sheet hidden, as a filter leaves them. */
export const withHiddenRows = (bytes, ...rows) =>
  withSheetXml(bytes, xml =>
    xml.replace(/<row r="(\d+)"/g, (tag, row) =>
      rows.includes(Number(row)) ? `${tag} hidden="1"` : tag
    )
  );

export const struck = value => ({ value, textDecoration: { strikethrough: true } });

export const HEADINGS = ['Test name', 'MRP'];
export const small = () => workbook({ Prices: [HEADINGS, ['Urea', 120]] });
export const valueAt = (column, row) =>
  `<row r="${row}"><c r="${column}${row}"><v>${row}</v></c></row>`;

/** The small workbook, with this XML after its rows. */
export const withRows = async rows =>
  withSheetXml(await small(), xml => xml.replace('</sheetData>', `${rows}$&`));
