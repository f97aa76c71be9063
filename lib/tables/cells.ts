import type { Row } from './types';

/** Text that a spreadsheet would run as a formula, or turn into a number and lose digits of. */
export const NEEDS_APOSTROPHE = /^'*(?:[=+\-@\t\r]|0\d|\d{12})/;

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** A failed formula. A workbook's own come back empty too. */
const ERROR_VALUE = /^#(?:N\/A|NAME\?|(?:DIV\/0|REF|VALUE|NUM|NULL|ERROR)!)$/;

function cleanCell(raw: string): string {
  const text = raw.replace(INVISIBLE, '').trim();
  if (ERROR_VALUE.test(text)) return '';
  return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
}

/** The row with its cells tidied, or null if it holds nothing. */
export function toRow(number: number, rawCells: string[]): Row | null {
  const cells = rawCells.map(cleanCell);
  return cells.some(Boolean) ? { number, cells } : null;
}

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
export const given = (text: string): string => (NO_VALUE.test(text) && text !== 'Na' ? '' : text);

/** `given` for a cell that names something. "None" is a preparation and 0 an age, but neither is a tube. */
export const named = (text: string): string =>
  /^(?:nil|none|0)\.?$/i.test(text) ? '' : given(text);
