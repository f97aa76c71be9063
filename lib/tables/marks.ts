// The parser gives values only, so what a workbook hides or strikes out is read from its XML.

import { attribute, columnNumber, elements } from './sheet-xml';
import type { Row } from './types';

const STRIKE = /<(?:\w+:)?strike\b(?![^<>]*\bval=["'](?:0|false))/;
const isOn = (value?: string) => value === '1' || value === 'true';

/** The positions of the elements of this name that pass a test. */
const positions = (xml: string, name: string, passes: (element: string) => boolean) =>
  new Set(elements(xml, name).flatMap((element, at) => (passes(element) ? at : [])));

const struckAmong = (xml: string, name: string) =>
  positions(STRIKE.test(xml) ? xml : '', name, element => STRIKE.test(element));

/** A workbook's sheets in the parser's order: where each is stored, and whether it is hidden. */
export function listSheets(workbookXml: string, relationsXml: string) {
  const targets = new Map(
    elements(relationsXml, 'Relationship').map(it => [attribute(it, 'Id'), attribute(it, 'Target')])
  );
  return elements(workbookXml, 'sheet').map(sheet => {
    const target = targets.get(attribute(sheet, 'id')) ?? '';
    return {
      path: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
      hidden: /hidden/i.test(attribute(sheet, 'state') ?? ''),
    };
  });
}

export type RowMarks = Map<number, Pick<Row, 'hidden' | 'struckColumns'>>;

/** Returns a reader of a sheet's hidden rows and struck-out cells. A filter hides rows too. */
export function createMarkReader(stylesXml: string, stringsXml: string) {
  const fonts = struckAmong(elements(stylesXml, 'fonts')[0] ?? '', 'font');
  const styles = positions(elements(stylesXml, 'cellXfs')[0] ?? '', 'xf', style =>
    fonts.has(Number(attribute(style, 'fontId')))
  );
  // A line through part of a cell is stored with its text.
  const strings = struckAmong(stringsXml, 'si');
  const isStruck = (cell: string) =>
    styles.has(Number(attribute(cell, 's'))) ||
    STRIKE.test(cell) ||
    (attribute(cell, 't') === 's' && strings.has(Number(/v>(\d+)</.exec(cell)?.[1])));

  return (sheetXml: string): RowMarks => {
    const marks: RowMarks = new Map();
    const mayStrike = styles.size + strings.size > 0 || STRIKE.test(sheetXml);
    let number = 0;
    for (const row of elements(sheetXml, 'row')) {
      number = Number(attribute(row, 'r') ?? number + 1);
      const hidden = isOn(attribute(row, 'hidden')) || attribute(row, 'ht') === '0';
      const struckColumns = elements(mayStrike ? row : '', 'c').flatMap((cell, at) => {
        if (!isStruck(cell)) return [];
        const letters = attribute(cell, 'r')?.replace(/\d/g, '');
        return letters ? columnNumber(letters) - 1 : at;
      });
      if (hidden || struckColumns.length > 0) marks.set(number, { hidden, struckColumns });
    }
    return marks;
  };
}
