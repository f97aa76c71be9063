// An XLSX file of one sheet, written a few rows at a time. The libraries that run on a phone write
// a whole file in one go, which would freeze the screen.

import { sumBy } from 'es-toolkit/math/sumBy';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { DAY } from '@/lib/time';

/** Text is stored as text, so no spreadsheet takes it for a formula, a number or a date. */
export type Cell = string | number | null | { bold: string } | { money: number } | { time: number };

const STYLES = { bold: 1, money: 2, time: 3 };
const DAYS_FROM_1900_TO_1970 = 25_569;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const relations = (targets: Record<string, string>) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, target]) =>
        `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`
    )
    .join('')}</Relationships>`;

const fixedParts = (sheetName: string) => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/></Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">
    <sheets><sheet name="${sheetName}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <numFmts count="1"><numFmt numFmtId="164" formatCode="d mmm yyyy hh:mm"/></numFmts>
    <fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="4"><xf/><xf fontId="1" applyFont="1"/><xf numFmtId="4" applyNumberFormat="1"/>
    <xf numFmtId="164" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf></cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
});

const hex = (sign: string) => sign.charCodeAt(0).toString(16).padStart(4, '0');

/** XML cannot hold a control character. The format spells one `_x0001_`, so that spelling is escaped too. */
const escaped = (text: string) =>
  text
    .replace(/[^\t\n\x20-\ufffd]|_(?=x[\da-f]{4}_)/gi, sign => `_x${hex(sign)}_`)
    .replace(/[&<>]/g, sign => `&#x${hex(sign)};`);

function cellXml(cell: Cell, ref: string): string {
  const text = (words: string, style = 0) =>
    `<c r="${ref}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escaped(words)}</t></is></c>`;
  const number = (value: number, style = 0) => `<c r="${ref}" s="${style}"><v>${value}</v></c>`;
  if (cell === null || cell === '') return '';
  if (typeof cell === 'string') return text(cell);
  if (typeof cell === 'number') return number(cell);
  if ('bold' in cell) return text(cell.bold, STYLES.bold);
  if ('money' in cell) return number(cell.money, STYLES.money);
  return number(cell.time / DAY + DAYS_FROM_1900_TO_1970, STYLES.time);
}

/** `widths` has one for each column, of which there are at most 26. */
export function openWorkbook(sheetName: string, widths: number[]) {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  function openPart(path: string) {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    part.push(strToU8(PROLOGUE));
    return (xml: string, isLast = false) => part.push(strToU8(xml), isLast);
  }
  for (const [path, xml] of Object.entries(fixedParts(sheetName))) openPart(path)(xml, true);

  const write = openPart('xl/worksheets/sheet1.xml');
  const columns = widths.map(
    (width, n) => `<col min="${n + 1}" max="${n + 1}" width="${width}" customWidth="1"/>`
  );
  write(`<worksheet ${MAIN}><cols>${columns.join('')}</cols><sheetData>`);
  let written = 0;
  function rowXml(cells: Cell[]) {
    const row = ++written;
    return `<row r="${row}">${cells.map((cell, n) => cellXml(cell, String.fromCharCode(65 + n) + row)).join('')}</row>`;
  }

  return {
    add: (rows: Cell[][]) => write(rows.map(rowXml).join('')),
    finish(): Uint8Array {
      write('</sheetData></worksheet>', true);
      zip.end();
      const bytes = new Uint8Array(sumBy(pieces, piece => piece.length));
      pieces.reduce((at, piece) => (bytes.set(piece, at), at + piece.length), 0);
      return bytes;
    },
  };
}
