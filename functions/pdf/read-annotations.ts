import { AnnotationFlags } from '@cantoo/pdf-lib';

import { type Engine, readBox, readOut } from './engine';
import { type Box, overlap } from './geometry';
import { textOf, visibleBox, wordsOn } from './page-text';

export const UNSEEN = AnnotationFlags.Hidden | AnnotationFlags.NoView;
/** PDFium's numbers for the kinds of annotation that put nothing on the page. */
const INKLESS = { link: 2, popup: 16 };
const FORM_FIELD = 20;

export interface SeenAnnotation {
  box: Box;
  text: string;
  /** Each viewer may draw it in its own way, anywhere in its box. */
  leftToViewer: boolean;
}

/** The form fields, stamps and notes that a reader sees on a page. */
export function readAnnotations(engine: Engine, form: number, page: number): SeenAnnotation[] {
  const visible = visibleBox(engine, page);
  const seen: SeenAnnotation[] = [];
  for (const note of annotationsOn(engine, page)) {
    const kind = engine.FPDFAnnot_GetSubtype(note);
    const box = readBox(engine, out => engine.FPDFAnnot_GetRect(note, out));
    if (Object.values(INKLESS).includes(kind) || engine.FPDFAnnot_GetFlags(note) & UNSEEN) continue;
    if (!box.width || !box.height || !overlap(box, visible)) continue;
    const leftToViewer = kind === FORM_FIELD || !engine.FPDFAnnot_HasKey(note, 'AP');
    seen.push({ box, leftToViewer, text: annotationText(engine, form, note) });
  }
  return seen;
}

export function* annotationsOn(engine: Engine, page: number) {
  for (let index = 0; index < engine.FPDFPage_GetAnnotCount(page); index++) {
    const note = engine.FPDFPage_GetAnnot(page, index);
    if (note) yield note;
    engine.FPDFPage_CloseAnnot(note);
  }
}

export const fieldValue = (engine: Engine, form: number, note: number): string =>
  readString(engine, (...out) => engine.FPDFAnnot_GetFormFieldValue(form, note, ...out)) ||
  // Merging files often leaves a field on its page but in no form.
  readString(engine, (...out) => engine.FPDFAnnot_GetStringValue(note, 'V', ...out));

function annotationText(engine: Engine, form: number, note: number): string {
  const comment = readString(engine, (...out) =>
    engine.FPDFAnnot_GetStringValue(note, 'Contents', ...out)
  );
  return `${comment}\n${fieldValue(engine, form, note) || drawnText(engine, note)}`.trim();
}

/** Stamps and signatures have no value: their words are only in how they are drawn. */
function drawnText(engine: Engine, note: number): string {
  const drawing = engine.EPDFAnnot_ExportAppearanceAsDocument(note);
  if (!drawing) return '';
  const page = engine.FPDF_LoadPage(drawing, 0);
  const text = textOf(wordsOn(engine, page));
  engine.FPDF_ClosePage(page);
  engine.FPDF_CloseDocument(drawing);
  return text;
}

/** Asked with no buffer, PDFium answers with a string's size in bytes, closing zero included. */
function readString(engine: Engine, copy: (address: number, size: number) => number): string {
  const size = copy(0, 0);
  return readOut(engine, size, address => copy(address, size)).toString('utf16le', 0, size - 2);
}
