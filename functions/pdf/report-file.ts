import { AppError } from '@/lib/errors';
import { checkFile } from '@/lib/media/file-types';

import { type Engine, readOut } from './engine';
import { LIMITS, MB } from './limits';
import { damaged, tooComplex } from './refusals';

/** PDFium's codes for a file that it cannot decrypt. */
const LOCKED = { byPassword: 4, byCertificate: 5 };

/** Opens a report in the engine, or refuses it with the cause. */
export function openFile(engine: Engine, pdf: Uint8Array) {
  checkFile('report', pdf);
  const address = engine.pdfium.wasmExports.malloc(pdf.length);
  engine.pdfium.HEAPU8.set(pdf, address);
  const file = engine.FPDF_LoadMemDocument(address, pdf.length, '');
  if (!file && Object.values(LOCKED).includes(engine.FPDF_GetLastError())) {
    throw new AppError('invalid', 'This PDF needs a password to open. Save a copy without one.');
  }
  // PDFium shows what it can of a file that was cut short, but half a report must not go out.
  const cutShort =
    !engine.FPDF_DocumentHasValidCrossReferenceTable(file) &&
    !Buffer.from(pdf.subarray(-1024)).includes('%%EOF');
  const pageCount = engine.FPDF_GetPageCount(file);
  if (cutShort || !pageCount) throw damaged();
  if (pageCount > LIMITS.pages) {
    throw new AppError(
      'too_large',
      `This PDF has ${pageCount} pages. A report can have up to ${LIMITS.pages}.`
    );
  }
  const form = engine.PDFiumExt_InitFormFillEnvironment(file, engine.PDFiumExt_OpenFormFillInfo());
  return { file, form, pageCount };
}

/**
 * The file written afresh: repaired, not encrypted, and with its objects unpacked. pdf-lib has no
 * caps of its own, so it only ever reads such a copy.
 */
export function saveUnlocked(engine: Engine, file: number, sizeBefore: number): Uint8Array {
  const writer = engine.PDFiumExt_OpenFileWriter();
  engine.EPDF_RemoveEncryption(file);
  if (!engine.PDFiumExt_SaveAsCopy(file, writer)) throw damaged();
  const size = engine.PDFiumExt_GetFileWriterSize(writer);
  if (size > sizeBefore + LIMITS.growthMegabytes * MB) throw tooComplex();
  const copy = readOut(engine, size, out => engine.PDFiumExt_GetFileWriterData(writer, out, size));
  engine.PDFiumExt_CloseFileWriter(writer);
  // The old file's index is left in the copy. With its label on, pdf-lib would unpack and obey it.
  for (const label of ['/Type/XRef', '/Type/ObjStm']) {
    for (let at = copy.indexOf(label); at >= 0; at = copy.indexOf(label, at)) {
      copy.fill(' ', at, at + label.length);
    }
  }
  return copy;
}
