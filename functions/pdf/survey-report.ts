import { AppError } from '@/lib/errors';

import { type Engine, readOut, startEngine, timeAllowance } from './engine';
import { type Box, transformBox, type View, viewOf } from './geometry';
import { inkBox } from './ink';
import { pageText, visibleBox } from './page-text';
import { damaged } from './refusals';
import { rememberByContent } from './remember';

const MAX_MEGABYTES = 20;
const MAX_PAGES = 300;
/** Pixels along a page's longer side when looking for ink: 0.7 mm each on A4. */
const SKETCH_SIDE = 420;

const PDFIUM = { needsPassword: 4, unknownLock: 5, grey: 1, withAnnotations: 1, white: 0xffffffff };

/** Boxes are in the page's own coordinates. A blank page has no `ink`. */
export interface SurveyedPage {
  box: Box;
  ink: Box | undefined;
  view: View;
  text: string;
}

/**
 * Goes through a report once, for reading and stamping alike. `unlocked` is the same report
 * rewritten: repaired, not encrypted, and with a drawing for each form field.
 */
export const surveyReport = rememberByContent(async pdf => {
  const engine = await startEngine();
  const timed = timeAllowance(pdf.length);
  const { file, form, pageCount } = await timed(() => open(engine, pdf));
  const pages: SurveyedPage[] = [];
  for (let index = 0; index < pageCount; index++) {
    pages.push(await timed(() => surveyPage(engine, file, form, index)));
  }
  return { pages, unlocked: await timed(() => saveUnlocked(engine, file)) };
});

function open(engine: Engine, pdf: Uint8Array) {
  if (!pdf.length) throw new AppError('invalid', 'This file is empty. Choose the report again.');
  if (pdf.length > MAX_MEGABYTES * 1024 * 1024) {
    throw new AppError('too_large', `A report can be up to ${MAX_MEGABYTES} MB.`);
  }
  if (!Buffer.from(pdf.subarray(0, 1024)).includes('%PDF-')) {
    throw new AppError(
      'invalid',
      'This file is not a PDF. It may be a photo or a document that was renamed; save it as a PDF.'
    );
  }

  const address = engine.pdfium.wasmExports.malloc(pdf.length);
  engine.pdfium.HEAPU8.set(pdf, address);
  const file = engine.FPDF_LoadMemDocument(address, pdf.length, '');
  if (!file && [PDFIUM.needsPassword, PDFIUM.unknownLock].includes(engine.FPDF_GetLastError())) {
    throw new AppError('invalid', 'This PDF needs a password to open. Save a copy without one.');
  }
  // PDFium shows what it can of a file that was cut short, but half a report must not go out.
  const cutShort =
    !engine.FPDF_DocumentHasValidCrossReferenceTable(file) &&
    !Buffer.from(pdf.subarray(-1024)).includes('%%EOF');
  const pageCount = engine.FPDF_GetPageCount(file);
  if (cutShort || !pageCount) throw damaged();
  if (pageCount > MAX_PAGES) {
    throw new AppError(
      'too_large',
      `This PDF has ${pageCount} pages. A report can have up to ${MAX_PAGES}.`
    );
  }
  const form = engine.PDFiumExt_InitFormFillEnvironment(file, engine.PDFiumExt_OpenFormFillInfo());
  return { file, form, pageCount };
}

function surveyPage(engine: Engine, file: number, form: number, index: number): SurveyedPage {
  const page = engine.FPDF_LoadPage(file, index);
  if (!page) throw damaged();
  // This draws the fields that the file leaves for its viewer to draw.
  engine.FORM_OnAfterLoadPage(page, form);
  const box = visibleBox(engine, page);
  const view = viewOf(box, engine.FPDFPage_GetRotation(page));
  const ink = findInk(engine, page, view);
  const text = pageText(engine, form, page);
  engine.FORM_OnBeforeClosePage(page, form);
  engine.FPDF_ClosePage(page);
  return { box, view, ink, text };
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

function saveUnlocked(engine: Engine, file: number): Uint8Array {
  const writer = engine.PDFiumExt_OpenFileWriter();
  engine.EPDF_RemoveEncryption(file);
  if (!engine.PDFiumExt_SaveAsCopy(file, writer)) throw damaged();
  const size = engine.PDFiumExt_GetFileWriterSize(writer);
  return readOut(engine, size, out => engine.PDFiumExt_GetFileWriterData(writer, out, size));
}
