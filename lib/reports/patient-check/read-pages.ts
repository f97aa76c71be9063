import { uniq } from 'es-toolkit/array/uniq';

import { fieldsOn } from './fields';
import type { PrintedPage } from './printed-page';
import { readCodes, type PrintedCode } from './read-codes';
import { readPatient, type PrintedPatient } from './read-patient';

/** Whom and what one page names. It is read once, before any sample is known. */
export interface PageReading extends PrintedPatient {
  codes: PrintedCode[];
  /** Its text, as the cells of each line. */
  lines: string[][];
  /** Something is drawn on it, but no text. */
  picture: boolean;
}

export function readPage(page: PrintedPage): PageReading {
  const fields = fieldsOn(page);
  return {
    ...readPatient(fields),
    codes: readCodes(fields),
    lines: page.lines.map(line => line.cells.map(cell => cell.text)),
    picture: !page.blank && fields.length === 0,
  };
}

/** Every code that a report could be naming, to look up among those that are registered. */
export const possibleCodes = (pages: PageReading[]): string[] =>
  uniq(pages.flatMap(page => page.codes.flatMap(code => code.readings)));
