import type { Engine } from './engine';
import { annotationsOn, fieldValue } from './read-annotations';

const PUSH_BUTTON = 1;
const LATIN = /^[\s!-ÿ]*$/;

/**
 * Draws the form fields that a file leaves for its viewer to draw, since many phone viewers do
 * not. Says false and draws none where that could lose something: a letter that the server has no
 * font for, or the picture on a button.
 */
export function drawFields(engine: Engine, file: number, form: number): boolean {
  if (!engine.FPDF_GetFormType(file)) return false;
  const pages = [...Array(engine.FPDF_GetPageCount(file)).keys()]
    .filter(index => engine.EPDFPage_GetAnnotCountRaw(file, index))
    .map(index => engine.FPDF_LoadPage(file, index));
  let safe = true;
  for (const page of pages) {
    for (const note of annotationsOn(engine, page)) {
      safe &&=
        engine.FPDFAnnot_GetFormFieldType(form, note) !== PUSH_BUTTON &&
        LATIN.test(fieldValue(engine, form, note));
    }
  }
  for (const page of pages) {
    if (safe) engine.FORM_OnAfterLoadPage(page, form);
    engine.FORM_OnBeforeClosePage(page, form);
    engine.FPDF_ClosePage(page);
  }
  return safe;
}
