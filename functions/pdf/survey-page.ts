import type { Line } from '@/lib/reports/patient-check/printed-page';

import { type Engine, readOut } from './engine';
import { type Box, boxAround, transformBox, type View, viewOf } from './geometry';
import { inkBox } from './ink';
import { linesOf } from './page-lines';
import { textOf, visibleBox, wordsOn } from './page-text';
import { readAnnotations } from './read-annotations';
import { damaged } from './refusals';

/** Pixels along a page's longer side when looking for ink: 0.7 mm each on A4. */
const SKETCH_SIDE = 420;
const PDFIUM = { grey: 1, withAnnotations: 1, white: 0xffffffff };

/** Boxes are in the page's own coordinates. A blank page has no `ink`. */
export interface PageFacts {
  box: Box;
  ink: Box | undefined;
  view: View;
  text: string;
  lines: Line[];
}

export function surveyPage(engine: Engine, file: number, form: number, index: number): PageFacts {
  const page = engine.FPDF_LoadPage(file, index);
  if (!page) throw damaged();
  const box = visibleBox(engine, page);
  const view = viewOf(box, engine.FPDFPage_GetRotation(page));
  const notes = readAnnotations(engine, form, page);
  const words = wordsOn(engine, page);
  const text = [textOf(words), ...notes.map(note => note.text)].filter(Boolean).join('\n');
  const ink = notes
    .filter(note => note.leftToViewer)
    .reduce((all, note) => boxAround(all ?? note.box, note.box), findInk(engine, page, view));
  engine.FPDF_ClosePage(page);
  return { box, view, ink, text, lines: linesOf(words, notes) };
}

/** Draws the page small. Only pixels can tell a scan's margin, or white paint, from content. */
function findInk(engine: Engine, page: number, view: View): Box | undefined {
  const zoom = SKETCH_SIDE / Math.max(view.width, view.height);
  const [width, height] = [Math.ceil(view.width * zoom), Math.ceil(view.height * zoom)];
  const pixels = readOut(engine, width * height, address => {
    const bitmap = engine.FPDFBitmap_CreateEx(width, height, PDFIUM.grey, address, width);
    engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, PDFIUM.white);
    engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, PDFIUM.withAnnotations);
    engine.FPDFBitmap_Destroy(bitmap);
  });
  const ink = inkBox({ pixels, width, height });
  if (!ink) return undefined;
  const inView = transformBox(ink, [view.width / width, 0, 0, view.height / height, 0, 0]);
  return transformBox(inView, view.toPage);
}
