// The parser builds a sheet's whole grid, out to its last row, so a sheet is trimmed and measured
// first. One stray cell in a far corner would otherwise use up the phone's memory.

import { checkRowCount, HEADER_SEARCH_ROWS } from './limits';
import { damagedWorkbook } from './refusals';

const IMPOSSIBLE_ROW = /<(?:\w+:)?row\s[^<>]*?\br=["']\d{8}/;
const EMPTY_CELL = /<((?:\w+:)?c)\b[^<>]*?(?:\/>|><\/\1>)/g;
const EMPTY_ROW = /<((?:\w+:)?row)\b[^<>]*?(?:\/>|>\s*<\/\1>)/g;
const ADDRESS = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)/g;
/** A row takes about as much memory as this many cells, even with none of its own. */
const ROW_OVERHEAD = 20;

/** Drops the cells and rows that have only a format, which often run to the foot of a sheet. */
export function withoutEmptyCells(xml: string): string {
  if (IMPOSSIBLE_ROW.test(xml)) throw damagedWorkbook();
  return xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
}

/** Has a failed formula read as its text, such as #N/A. The parser would leave no sign of it. */
export const withErrorsAsText = (xml: string) => xml.replace(/ t="e"(?=[^<>]*>)/g, ' t="str"');

/** An attribute of an element's own tag. */
export const attribute = (element: string, name: string): string | undefined =>
  new RegExp(`^[^>]*?\\b${name}=["']([^"']*)`).exec(element)?.[1];

/** Each element of this name, from its attributes to its end. They must not nest. */
export function elements(xml: string, name: string): string[] {
  const end = new RegExp(`</(?:\\w+:)?${name}>`);
  return xml
    .split(new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])`))
    .slice(1)
    .map(rest => rest.split(end, 1)[0] ?? '');
}

export const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The size of a sheet's grid, in cells. Throws an AppError if it has too many rows. */
export function gridSize(xml: string): number {
  const rows = new Set<string>();
  let [width, height] = [0, 0];
  for (const [, letters = '', row = ''] of xml.matchAll(ADDRESS)) {
    checkRowCount(rows.add(row).size - HEADER_SEARCH_ROWS);
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  return (width + ROW_OVERHEAD) * height;
}
