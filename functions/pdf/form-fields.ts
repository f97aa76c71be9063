import { PDFBool, PDFDict, PDFName, type PDFObject, PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { type Matrix, transformBox } from './geometry';
import { dictEntry, arrayItems, toBox, toNumber } from './objects';
import { UNSEEN } from './read-annotations';

/** A drawing, and the matrix that puts it in its place on the page. */
export interface Layer {
  drawing: PDFRef;
  matrix: Matrix;
}

const formOf = ({ context }: PDFDict) =>
  dictEntry(context.lookup(context.trailerInfo.Root), 'AcroForm');

/** A field's own setting, or else its parent's, or else the form's. */
export const inheritedEntry = (field: PDFDict, key: string): PDFObject | undefined =>
  dictEntry(field, key) ??
  dictEntry(dictEntry(field, 'Parent'), key) ??
  dictEntry(formOf(field), key);

/**
 * Whether an annotation is a form field whose look the file has settled. Those become part of the
 * page, so that every viewer shows them and none reports a signature as broken.
 */
export function isSettledField(note: PDFDict): boolean {
  if (dictEntry(note, 'Subtype') !== PDFName.of('Widget')) return false;
  if (inheritedEntry(note, 'FT') === PDFName.of('Sig')) return true;
  return note.has(PDFName.of('AP')) && dictEntry(formOf(note), 'NeedAppearances') !== PDFBool.True;
}

/** How a field looks, or nothing if it shows nothing. */
export function fieldLayer(field: PDFDict): Layer | undefined {
  const [looks, state] = [dictEntry(field, 'AP'), dictEntry(field, 'AS')];
  if (!(looks instanceof PDFDict) || toNumber(dictEntry(field, 'F')) & UNSEEN) return undefined;
  // A tick box has a drawing for each of its states.
  const states = dictEntry(looks, 'N');
  const drawing =
    states instanceof PDFDict && state instanceof PDFName
      ? states.get(state)
      : looks.get(PDFName.of('N'));
  const stream = field.context.lookup(drawing);
  if (!(drawing instanceof PDFRef && stream instanceof PDFStream)) return undefined;
  stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const own = arrayItems(dictEntry(stream.dict, 'Matrix')).map(toNumber);
  const bounds = toBox(dictEntry(stream.dict, 'BBox'));
  const from = own.length === 6 ? transformBox(bounds, own as Matrix) : bounds;
  const to = toBox(dictEntry(field, 'Rect'));
  if (!(from.width * from.height * to.width * to.height)) return undefined;
  const [wide, tall] = [to.width / from.width, to.height / from.height];
  return { drawing, matrix: [wide, 0, 0, tall, to.x - from.x * wide, to.y - from.y * tall] };
}
