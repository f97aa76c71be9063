import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { AppError } from '@/lib/errors';

import { toRow } from './cells';
import { checkGridSize, checkSheetCount, checkStylesSize, checkUnpackedSize } from './limits';
import { createMarkReader, listSheets, type RowMarks } from './marks';
import { damagedWorkbook, notATable } from './refusals';
import { gridSize, withErrorsAsText, withoutEmptyCells } from './sheet-xml';
import { paddedWidths, withShownZeros } from './shown-zeros';
import type { Sheet } from './types';

/** Deflate expands about a thousandfold at most, so one step yields no more than 8 MB. */
const STEP_BYTES = 8192;

const isNeeded = (path: string) =>
  /^xl\/(?:worksheets\/|_rels\/)?[^/]+\.xml(?:\.rels)?$/.test(path);

const isSheet = (path: string) => path.includes('sheet');

/** Counts what really comes out of the archive, since the sizes that it states may be wrong. */
function checkRealSize(bytes: Uint8Array): void {
  let [size, sheets] = [0, 0];
  const archive = new Unzip(part => {
    if (!isNeeded(part.name)) return;
    if (isSheet(part.name)) checkSheetCount(++sheets);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      checkUnpackedSize((size += chunk.length));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES));
  }
}

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  checkRealSize(bytes);
  let statedSize = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isNeeded(name)) checkUnpackedSize((statedSize += originalSize));
      return isNeeded(name);
    },
  });
}

/**
 * The workbook's checked parts, packed again without compression: the parser would inflate any
 * large part in a Worker, which a phone does not have. With them comes what the parser would not
 * tell of each sheet.
 */
function repackForReading(bytes: Uint8Array) {
  const parts = unpack(bytes);
  if (!parts['xl/workbook.xml']) throw notATable();

  const textOf = (path: string) => strFromU8(parts[`xl/${path}`] ?? new Uint8Array());
  checkStylesSize(parts['xl/styles.xml']?.length ?? 0);
  const styles = textOf('styles.xml');
  const widths = paddedWidths(styles);
  const readMarks = createMarkReader(styles, textOf('sharedStrings.xml'));
  const marks = new Map<string, RowMarks>();
  let cells = 0;
  for (const [path, part] of Object.entries(parts)) {
    if (!isSheet(path)) continue;
    const stored = strFromU8(part);
    const trimmed = withoutEmptyCells(stored);
    checkGridSize((cells += gridSize(trimmed)));
    marks.set(path, readMarks(trimmed));
    const xml = withShownZeros(withErrorsAsText(trimmed), widths);
    if (xml !== stored) parts[path] = strToU8(xml);
  }
  const listed = listSheets(textOf('workbook.xml'), textOf('_rels/workbook.xml.rels'));
  return {
    packed: zipSync(parts, { level: 0 }),
    marked: listed.map(({ path, hidden }) => ({ hidden, rows: marks.get(path) })),
  };
}

/** A number as Excel shows it, which is to 15 digits: 0.30000000000000004 is 0.3. */
function numberText(stored: string): string {
  const number = Number(Number(stored).toPrecision(15));
  // Excel has put zeros for the further digits, so this must not pass for a barcode.
  if (number >= 1e15) return number.toExponential().toUpperCase();
  return /^\d+$/.test(stored) ? stored : String(number);
}

/** "2026-03-14 09:30", or whichever half the cell holds. A workbook's times have no zone. */
function dateText(date: Date): string {
  const nearestSecond = new Date(Math.round(date.getTime() / 1000) * 1000);
  // A phone number in a cell formatted as a date is past any calendar, and Excel shows it so.
  if (!(nearestSecond.getUTCFullYear() <= 9999)) return '########';
  const text = nearestSecond.toISOString().slice(0, 16).replace('T', ' ');
  return nearestSecond.getUTCFullYear() <= 1904 ? text.slice(11) : text.replace(' 00:00', '');
}

const cellText = (value: unknown) =>
  value instanceof Date ? dateText(value) : String(value ?? '');

function textLength(rows: unknown[][]): number {
  let length = 0;
  for (const row of rows)
    for (const cell of row) if (typeof cell === 'string') length += cell.length;
  return length;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const { packed, marked } = repackForReading(bytes);
    const sheets = await readXlsxFile(packed, { parseNumber: numberText });
    // A workbook stores a text once, however many cells show it.
    checkUnpackedSize(textLength(sheets.flatMap(({ data }) => data)));
    return sheets.map(({ sheet, data }, at) => ({
      name: sheet,
      hidden: marked[at]?.hidden,
      rows: data.flatMap((cells, index) => {
        const row = toRow(index + 1, cells.map(cellText));
        return row ? { ...row, ...marked[at]?.rows?.get(row.number) } : [];
      }),
    }));
  } catch (error) {
    throw error instanceof AppError ? error : Object.assign(damagedWorkbook(), { cause: error });
  }
}
