import { AnnotationFlags } from '@cantoo/pdf-lib';

import { type Engine, readOut } from './engine';
import { type Box, boxBetween } from './geometry';

export const UNSEEN = AnnotationFlags.Hidden | AnnotationFlags.NoView;

/** The part of a page that a reader is shown, in the page's own coordinates. */
export function visibleBox(engine: Engine, page: number): Box {
  const sides = readOut(engine, 16, address => engine.FPDF_GetPageBoundingBox(page, address));
  const side = (index: number) => sides.readFloatLE(4 * index);
  return boxBetween(side(0), side(1), side(2), side(3));
}

/** The text on a page and in its form fields and annotations, without what is hidden or cropped. */
export function pageText(engine: Engine, form: number, page: number): string {
  const parts = [drawnText(engine, page)];
  for (let index = 0; index < engine.FPDFPage_GetAnnotCount(page); index++) {
    const note = engine.FPDFPage_GetAnnot(page, index);
    if (!(engine.FPDFAnnot_GetFlags(note) & UNSEEN)) {
      parts.push(
        readString(engine, (...out) => engine.FPDFAnnot_GetStringValue(note, 'Contents', ...out)),
        readString(engine, (...out) => engine.FPDFAnnot_GetFormFieldValue(form, note, ...out)) ||
          appearanceText(engine, note)
      );
    }
    engine.FPDFPage_CloseAnnot(note);
  }
  return parts.filter(Boolean).join('\n');
}

function drawnText(engine: Engine, page: number): string {
  const { x, y, width, height } = visibleBox(engine, page);
  const letters = engine.FPDFText_LoadPage(page);
  const copy = (address: number, count: number) =>
    engine.FPDFText_GetBoundedText(letters, x, y + height, x + width, y, address, count);
  const count = copy(0, 0);
  const text = readOut(engine, 2 * count, address => copy(address, count)).toString('utf16le');
  engine.FPDFText_ClosePage(letters);
  // PDFium joins a word that wraps at a hyphen, and leaves this mark in the hyphen's place.
  return text.replaceAll('\u0002', '-').replaceAll('\r\n', '\n');
}

/** Stamps and signatures have no value: their words are only in how they are drawn. */
function appearanceText(engine: Engine, note: number): string {
  const drawing = engine.EPDFAnnot_ExportAppearanceAsDocument(note);
  if (!drawing) return '';
  const page = engine.FPDF_LoadPage(drawing, 0);
  const text = drawnText(engine, page);
  engine.FPDF_ClosePage(page);
  engine.FPDF_CloseDocument(drawing);
  return text;
}

/** Asked with no buffer, PDFium answers with a string's size in bytes, closing zero included. */
function readString(engine: Engine, copy: (address: number, size: number) => number): string {
  const size = copy(0, 0);
  return readOut(engine, size, address => copy(address, size)).toString('utf16le', 0, size - 2);
}
