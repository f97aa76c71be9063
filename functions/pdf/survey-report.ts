import { deflateSync } from 'node:zlib';

import { type PDFDocument, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { drawFields } from './draw-fields';
import { type Engine, startEngine, timeAllowance } from './engine';
import { LIMITS, MB } from './limits';
import { dictEntry, openForEditing, toNumber } from './objects';
import { pageContent } from './page-content';
import { damaged, refuse, tooComplex } from './refusals';
import { openFile, saveUnlocked } from './report-file';
import { type PageFacts, surveyPage } from './survey-page';

export interface SurveyedPage extends PageFacts {
  /** The page's drawing instructions, as one zlib stream. */
  content: Uint8Array;
}

export interface Survey {
  pages: SurveyedPage[];
  parsed: PDFDocument;
  /** Whether every form field in `parsed` has a drawing of its present value. */
  fieldsDrawn: boolean;
}

/** Goes through a report once, for reading and stamping alike. */
export const surveyReport = async (pdf: Uint8Array) =>
  survey(await startEngine(), pdf).catch(refuse);

async function survey(engine: Engine, pdf: Uint8Array): Promise<Survey> {
  const allowance = timeAllowance(pdf.length);
  const { file, form, pageCount } = await allowance.run(() => openFile(engine, pdf));
  const fieldsDrawn = await allowance.run(() => drawFields(engine, file, form));
  const unlocked = await allowance.run(() => saveUnlocked(engine, file, pdf.length));
  const parsed = await openForEditing(unlocked);
  if (parsed.getPageCount() !== pageCount) throw damaged();
  if (parsed.context.enumerateIndirectObjects().some(([, object]) => isHugePicture(object))) {
    throw tooComplex();
  }

  const pages: SurveyedPage[] = [];
  let unpacked = 0;
  const surveyed = allowance.eachPage(parsed.getPages(), ({ node }, index) => ({
    node,
    facts: surveyPage(engine, file, form, index),
  }));
  // The engine goes first: what it has unpacked within its cap is safe to unpack here.
  for await (const { node, facts } of surveyed) {
    const content = pageContent(node);
    unpacked += content.length;
    if (unpacked > LIMITS.drawingMegabytes * MB) throw tooComplex();
    pages.push({ ...facts, content: deflateSync(content) });
  }
  return { pages, parsed, fieldsDrawn };
}

const isHugePicture = (object: PDFObject) =>
  object instanceof PDFStream &&
  toNumber(dictEntry(object.dict, 'Width')) * toNumber(dictEntry(object.dict, 'Height')) >
    LIMITS.megapixels * 1e6;
