import { AppError } from '@/lib/errors';

import { checkRowCount, HEADER_SEARCH_ROWS } from './limits';
import { damagedWorkbook } from './refusals';

const MAX_GRID_CELLS = 4_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const IMPOSSIBLE_ROW = /<(?:\w+:)?row\s[^<>]*?\br=["']\d{8}/;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/**
 * Refuses a sheet before it is parsed. The parser builds the whole grid out to the last value,
 * so one stray cell in a far corner would use up the phone's memory.
 */
export function checkSheetExtent(xml: string): void {
  if (IMPOSSIBLE_ROW.test(xml)) throw damagedWorkbook();
  const filledRows = new Set<string>();
  let width = 0;
  for (const [, letters = '', row = ''] of xml.matchAll(FILLED_CELL)) {
    checkRowCount(filledRows.add(row).size - HEADER_SEARCH_ROWS);
    width = Math.max(width, columnNumber(letters));
    if (width * Number(row) > MAX_GRID_CELLS) {
      throw new AppError(
        'too_large',
        'This workbook has values far outside its table. Copy only the table into a new workbook.'
      );
    }
  }
}

const attribute = (tag: string, name: string) => new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];

/** For each cell style, how many digits a format such as `00000` pads a number to; else 0. */
export function paddedWidths(stylesXml: string): number[] {
  const widths = new Map<string | undefined, number>();
  for (const tag of stylesXml.match(/<numFmt\s[^<>]*>/g) ?? []) {
    const format = attribute(tag, 'formatCode') ?? '';
    if (/^00+$/.test(format)) widths.set(attribute(tag, 'numFmtId'), format.length);
  }
  const cellStyles = stylesXml.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => widths.get(attribute(tag, 'numFmtId')) ?? 0);
}

/** Writes out the zeros that only a format shows: the code 0042 is stored as 42. */
export const withShownZeros = (xml: string, widths: number[]): string =>
  xml.replace(/(<c\s[^<>]*>)<v>(\d+)(?=<)/g, (cell, tag: string, digits: string) => {
    const isNumber = (attribute(tag, 't') ?? 'n') === 'n';
    const width = widths[Number(attribute(tag, 's'))];
    return isNumber && width ? `${tag}<v>${digits.padStart(width, '0')}` : cell;
  });
