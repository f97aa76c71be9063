import { PDFName } from '@cantoo/pdf-lib';

import { pruneForm } from './carry-annotations';
import { type Letterhead, prepareLetterhead } from './letterhead-image';
import { dropUnusedObjects } from './objects';
import { placeLetterhead } from './place-letterhead';
import { refuse } from './refusals';
import { stampPage } from './stamp-page';
import { type Survey, surveyReport } from './survey-report';

/** What is true of the original alone: its signatures, its tags, any claim to PDF/A. */
const ORIGINAL_ONLY_KEYS = ['Perms', 'DSS', 'StructTreeRoot', 'MarkInfo', 'Metadata'];

/** A copy of a report on the laboratory's letterhead, which is a PNG or JPEG image. */
export async function stampLetterhead(pdf: Uint8Array, image: Uint8Array): Promise<Uint8Array> {
  const [report, letterhead] = await Promise.all([surveyReport(pdf), prepareLetterhead(image)]);
  return stampSurveyed(report, letterhead);
}

/** This edits the survey's document, so a survey is stamped only once. */
export const stampSurveyed = (report: Survey, letterhead: Letterhead): Promise<Uint8Array> =>
  stamp(report, letterhead).catch(refuse);

async function stamp(report: Survey, letterhead: Letterhead): Promise<Uint8Array> {
  const copy = report.parsed;
  const { width, height, filter, bytes } = letterhead.picture;
  const picture = copy.context.register(
    copy.context.stream(bytes, {
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: 'DeviceRGB',
      BitsPerComponent: 8,
      Filter: filter,
    })
  );
  if (report.fieldsDrawn) copy.catalog.AcroForm()?.delete(PDFName.of('NeedAppearances'));
  report.pages.forEach((page, index) => {
    stampPage(copy.getPage(index).node, page, placeLetterhead(letterhead, page.view), picture);
  });
  pruneForm(copy.catalog);
  for (const key of ORIGINAL_ONLY_KEYS) copy.catalog.delete(PDFName.of(key));
  dropUnusedObjects(copy.context);
  return copy.save({ useObjectStreams: true, objectsPerTick: Infinity });
}
