import type { Work } from '@/lib/slices';

import { toRow } from '../cells';
import {
  checkGridSize,
  checkRowCount,
  checkUnpackedSize,
  GRID,
  HEADER_SEARCH_ROWS,
} from '../limits';
import { damagedWorkbook } from '../refusals';
import type { Row } from '../types';

import type { Part } from './archive';
import type { Style } from './styles';
import { type CellText, createTextReader } from './texts';
import { numberText, storedDateText } from './values';
import { type Attributes, isOn, readXml } from './xml';

interface Shared {
  texts: CellText[];
  styles: Style[];
  dayZero: number;
}

/** "C7" is in column 2. */
function columnIn(address: string): number {
  let number = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++) {
    number = number * 26 + address.charCodeAt(at) - 64;
  }
  return number - 1;
}

function readCell({ t: type = 'n', s }: Attributes, held: CellText, shared: Shared): CellText {
  const style = shared.styles[Number(s)];
  const cell = type === 's' ? shared.texts[Number(held.text)] : held;
  if (!cell) throw damagedWorkbook();
  // A failed formula holds its text, such as #N/A, as any other formula does.
  let { text } = cell;
  if (type === 'n') text = numberText(text, style, shared.dayZero);
  else if (type === 'd') text = storedDateText(text);
  else if (type === 'b') text = String(isOn(text));
  return { text, struck: cell.struck || Boolean(style?.struck) };
}

/** Returns a reader of a sheet's filled rows. The limits are on all the sheets together. */
export function createSheetReader(shared: Shared) {
  let [gridSize, textSize] = [0, 0];

  return function* readSheet(part: Part): Work<Row[]> {
    const rows: Row[] = [];
    const content = createTextReader();
    let [number, width, column, hidden] = [0, 0, -1, false];
    let cell: Attributes = {};
    let cells: string[] = [];
    let struckColumns: number[] = [];

    function openRow({ r, ht: height, hidden: stated }: Attributes) {
      const next = Number(r ?? number + 1);
      if (!(next > number && next <= GRID.rows)) throw damagedWorkbook();
      // A filter hides rows too.
      [number, column, hidden] = [next, -1, isOn(stated) || height === '0'];
      [cells, struckColumns] = [[], []];
    }

    function closeCell() {
      const next = cell.r ? columnIn(cell.r) : column + 1;
      if (next <= column || next >= GRID.columns) throw damagedWorkbook();
      column = next;
      const held = content.take();
      // Cells that have only a format often run to the edge of a sheet.
      if (!held.text.trim()) return;
      const { text, struck } = readCell(cell, held, shared);
      // A text is stored once, however many cells show it.
      checkUnpackedSize((textSize += text.length));
      while (cells.length < column) cells.push('');
      cells.push(text);
      if (struck) struckColumns.push(column);
    }

    function closeRow() {
      if (cells.length === 0) return;
      width = Math.max(width, cells.length);
      checkGridSize(gridSize + width * number);
      const row = toRow(number, cells);
      if (!row) return;
      const marked = hidden || struckColumns.length > 0;
      rows.push(marked ? { ...row, hidden, struckColumns } : row);
      checkRowCount(rows.length - HEADER_SEARCH_ROWS);
    }

    // Drawings and rules come after the cells, and some have elements of the same names.
    let inCells = false;
    yield* readXml(part, {
      open(name, attributes) {
        if (!inCells) inCells = name === 'sheetData';
        else if (name === 'c') cell = attributes();
        else if (name === 'row') openRow(attributes());
        else content.open(name, attributes);
      },
      close(name) {
        if (!inCells || name === 'sheetData') inCells = false;
        else if (name === 'c') closeCell();
        else if (name === 'row') closeRow();
        else content.close(name);
      },
      text: content.text,
    });
    gridSize += width * (rows.at(-1)?.number ?? 0);
    return rows;
  };
}
