import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFPageLeaf,
  PDFStream,
} from '@cantoo/pdf-lib';

import { type Box, boxBetween, type Matrix, type Move, overlap, transformBox } from './geometry';
import { UNSEEN } from './page-text';

/** The entries of an annotation that hold points on the page, as x, y, x, y… */
const POINT_LISTS = ['Rect', 'QuadPoints', 'InkList', 'Vertices', 'L', 'CL'];

/** A form field's look, and the matrix that puts it in its place on the page. */
export interface FieldDrawing {
  drawing: PDFObject;
  matrix: Matrix;
}

const entry = (holder: PDFObject | undefined, key: string) =>
  holder instanceof PDFDict ? holder.lookup(PDFName.of(key)) : undefined;

const items = (list: PDFObject | undefined) =>
  list instanceof PDFArray ? list.asArray().map((_, index) => list.lookup(index)) : [];

const toNumber = (value: PDFObject | undefined) =>
  value instanceof PDFNumber ? value.asNumber() : 0;

function toBox(list: PDFObject | undefined): Box {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = items(list).map(toNumber);
  return boxBetween(x1, y1, x2, y2);
}

/**
 * Moves a page's annotations along with its content, and takes its form fields out to be drawn as
 * content. Left live, a shrunken field would be redrawn at full size and cut off, and a signature
 * would be shown as broken.
 */
export function carryAnnotations(page: PDFPageLeaf, visible: Box, move: Move): FieldDrawing[] {
  const notes = entry(page, 'Annots');
  if (!(notes instanceof PDFArray)) return [];
  const fields: FieldDrawing[] = [];
  const kept: PDFObject[] = [];
  for (const ref of notes.asArray()) {
    const note = page.context.lookup(ref);
    // One that was cropped away must not slide into view.
    if (!(note instanceof PDFDict) || !overlap(toBox(entry(note, 'Rect')), visible)) continue;
    const field = entry(note, 'Subtype') === PDFName.of('Widget') && fieldDrawing(note);
    if (field) {
      if (!(toNumber(entry(note, 'F')) & UNSEEN)) fields.push(field);
      continue;
    }
    for (const key of POINT_LISTS) movePoints(entry(note, key), move);
    kept.push(ref);
  }
  page.set(PDFName.Annots, page.context.obj(kept));
  return fields;
}

function movePoints(list: PDFObject | undefined, move: Move) {
  if (!(list instanceof PDFArray)) return;
  items(list).forEach((item, index) => {
    if (item instanceof PDFArray) movePoints(item, move);
    else list.set(index, PDFNumber.of(toNumber(item) * move.scale + (index % 2 ? move.y : move.x)));
  });
}

function fieldDrawing(field: PDFDict): FieldDrawing | undefined {
  const [normal, state] = [entry(entry(field, 'AP'), 'N'), entry(field, 'AS')];
  // A tick box has a drawing for each of its states.
  const stream =
    normal instanceof PDFDict && state instanceof PDFName ? normal.lookup(state) : normal;
  if (!(stream instanceof PDFStream)) return undefined;
  stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const own = items(entry(stream.dict, 'Matrix')).map(toNumber);
  const bounds = toBox(entry(stream.dict, 'BBox'));
  const from = own.length === 6 ? transformBox(bounds, own as Matrix) : bounds;
  const to = toBox(entry(field, 'Rect'));
  const [wide, tall] = [to.width / (from.width || 1), to.height / (from.height || 1)];
  return {
    drawing: field.context.getObjectRef(stream) ?? field.context.register(stream),
    matrix: [wide, 0, 0, tall, to.x - from.x * wide, to.y - from.y * tall],
  };
}
