import { deflateSync } from 'node:zlib';

import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFArray,
  PDFDocument,
  PDFName,
  type PDFPageLeaf,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { carryAnnotations } from './annotations';
import { fitInto, transformBox } from './geometry';
import { type Letterhead, prepareLetterhead } from './letterhead-image';
import { placeLetterhead } from './place-letterhead';
import { asRefusal } from './refusals';
import { type SurveyedPage, surveyReport } from './survey-report';

/** A copy of a report on the laboratory's letterhead, which is a PNG or JPEG image. */
export async function stampLetterhead(pdf: Uint8Array, image: Uint8Array): Promise<Uint8Array> {
  const [report, letterhead] = await Promise.all([surveyReport(pdf), prepareLetterhead(image)]);
  try {
    const copy = await PDFDocument.load(report.unlocked, {
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
    });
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
    report.pages.forEach((page, index) =>
      stampPage(copy.getPage(index).node, page, letterhead, picture)
    );
    copy.catalog.delete(PDFName.of('AcroForm'));
    return await copy.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
  } catch (error) {
    throw asRefusal(error);
  }
}

const n = (...values: number[]) => values.map(value => +value.toFixed(5)).join(' ');

function stampPage(
  page: PDFPageLeaf,
  { box, ink, view }: SurveyedPage,
  letterhead: Letterhead,
  Picture: PDFRef
) {
  const { context } = page;
  const { strips, room } = placeLetterhead(letterhead, view);
  const move = fitInto(ink ?? box, transformBox(room, view.toPage));
  const contents = page.Contents();
  const streams =
    contents instanceof PDFArray ? contents.asArray().map(ref => context.lookup(ref)) : [contents];
  const BBox = [box.x, box.y, box.x + box.width, box.y + box.height];
  const content = Buffer.concat(
    streams.flatMap(s =>
      s instanceof PDFRawStream ? [decodePDFRawStream(s).decode(), Buffer.from('\n')] : []
    )
  );
  const drawing = context.register(
    context.stream(deflateSync(content), {
      Subtype: 'Form',
      BBox,
      Filter: 'FlateDecode',
      Resources: page.getInheritableAttribute(PDFName.Resources),
    })
  );
  const layers = [{ drawing, matrix: [1, 0, 0, 1, 0, 0] }, ...carryAnnotations(page, box, move)];
  const Report = context.register(
    context.stream(layers.map((l, i) => `q ${n(...l.matrix)} cm /L${i} Do Q`).join('\n'), {
      Subtype: 'Form',
      BBox,
      Group: { S: 'Transparency', I: true },
      Resources: { XObject: Object.fromEntries(layers.map((l, i) => [`L${i}`, l.drawing])) },
    })
  );
  page.set(
    PDFName.Resources,
    context.obj({ XObject: { Picture, Report }, ExtGState: { Ink: { BM: 'Multiply' } } })
  );
  page.set(
    PDFName.Contents,
    context.register(
      context.stream(
        [
          `q ${n(...view.toPage)} cm`,
          ...strips.map(
            ({ window: w, picture: p }) =>
              `q ${n(w.x, w.y, w.width, w.height + 1)} re W n ${n(p.width, 0, 0, -p.height, p.x, p.y + p.height)} cm /Picture Do Q`
          ),
          `Q q /Ink gs ${n(move.scale, 0, 0, move.scale, move.x, move.y)} cm /Report Do Q`,
        ].join('\n')
      )
    )
  );
}
