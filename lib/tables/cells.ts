import { withoutInvisible } from '@/lib/text';

import type { Row } from './types';

/** The one spelling that a row keeps of a cell that says "as above". */
export const DITTO = '〃';
const DITTOS =
  /(?:["“”]|-+ ?(?:[Dd]o|DO) ?-+|[Dd]o|[Dd]itto|(?:[Ss]ame a|[Aa])s above|DITTO|(?:SAME )?AS ABOVE)$/
    .source;
const IS_DITTO = new RegExp(`^${DITTOS}`);

/** Text that a spreadsheet would run as a formula or lose digits of, or that reads as a ditto. */
export const NEEDS_APOSTROPHE = new RegExp(`^'*(?:[-=+@\\t\\r]|0\\d|\\d{12}|${DITTOS})`);

const FAILED_FORMULA = /^#(?:N\/A|NAME\?|(?:DIV\/0|REF|VALUE|NUM|NULL|ERROR|SPILL|CALC)!)$/;

const SCIENTIFIC = /^\d\.(\d+)E\+(\d\d)$/;

function cellValue(text: string): string {
  // With all of its digits there, such a number has lost nothing.
  const [, decimals, power] = SCIENTIFIC.exec(text) ?? [];
  if (decimals && Number(power) <= Math.min(decimals.length, 14)) return String(Number(text));
  if (FAILED_FORMULA.test(text)) return '';
  if (IS_DITTO.test(text)) return DITTO;
  return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
}

/** The row with its cells tidied, or null if it holds nothing. */
export function toRow(number: number, rawCells: string[]): Row | null {
  if (!rawCells.some(Boolean)) return null;
  const texts = rawCells.map(raw => withoutInvisible(raw).trim());
  const cells = texts.map(cellValue);
  if (!cells.some(Boolean)) return null;
  const failedColumns = texts.flatMap((text, at) => (FAILED_FORMULA.test(text) ? at : []));
  return { number, cells, ...(failedColumns.length > 0 && { failedColumns }) };
}

export const isAmount = (cell: string): boolean => /^(?:₹|rs\.?)? ?\d[\d\s.,/-]*$/i.test(cell);

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** A cell's text as a message shows it. */
export function quoted(text: string): string {
  const line = oneLine(text);
  return `“${line.length > 60 ? `${line.slice(0, 59)}…` : line}”`;
}

const GARBLED = [
  // Bytes that are no text in the encoding that was read.
  /[\0-\u0008\u000E-\u001F\u007F-\u009F\uFFFD]/,
  // UTF-8 that was opened as Windows-1252: accents, µ, Greek, quotes, ₹ and Indian scripts.
  /[ÂÃÎ][\u00A0-\u00BF]|â[€‚‰]|à[¤-µ]/,
  // What Excel's plain "CSV" leaves of Indian scripts and of ₹.
  /\?{3}|^\?\?|^\? ?\d/,
];

export const isGarbled = (text: string): boolean => GARBLED.some(sign => sign.test(text));

/** Why a code cannot be trusted, if a spreadsheet made a rounded number or a date of it. */
export function spoiledCode(code: string): string | null {
  if (!/^\d(?:[.,]\d+)?E\+\d+$|^(?:19|20)\d\d-[01]\d-[0-3]\d$/i.test(code)) return null;
  return `A spreadsheet has changed this code to ${quoted(code)}. Format the column as Text and type the code again.`;
}

const NO_VALUE =
  /^(?:[-–—.?]+|n[/.]?a|null|nan|unknown|tbd|to be (?:decided|confirmed|updated)|not (?:available|applicable|known|given|specified|mentioned))\.?$/i;

/** The cell's text, or nothing if it only says that there is no value. "Na" is sodium. */
export const valueOrBlank = (text: string): string =>
  NO_VALUE.test(text) && text !== 'Na' ? '' : text;

/** `valueOrBlank` for a cell that names something. "None" is a preparation and 0 an age, but neither is a tube. */
export const nameOrBlank = (text: string): string =>
  /^(?:nil|none|0)\.?$/i.test(text) ? '' : valueOrBlank(text);
