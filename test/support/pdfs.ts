import { constants, deflateSync } from 'node:zlib';

import { degrees, PDFDocument, PDFName, type PDFPage, PDFString, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';

export const A4: [number, number] = [595, 842];
export const LETTER: [number, number] = [612, 792];

const FONTS = {
  Font: {
    F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', Encoding: 'WinAnsiEncoding' },
  },
};

type Draw = (page: PDFPage, pdf: PDFDocument) => unknown;

/** A PDF with one A4 page for each function, which draws on it. */
export async function pdfOf(...pages: Draw[]) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const draw of pages) await draw(pdf.addPage(A4), pdf);
  return pdf.save({ updateFieldAppearances: false });
}

const writes =
  (text: string): Draw =>
  page =>
    page.drawText(text, { x: 60, y: 600, size: 12 });

/** Draws with the PDF's own instructions, in which /F is Helvetica. */
export const instructions =
  (content: string | Uint8Array, dict = {}, resources = {}): Draw =>
  ({ node }, { context }) => {
    node.set(PDFName.Resources, context.obj({ ...FONTS, ...resources }));
    node.set(PDFName.Contents, context.register(context.stream(content, dict)));
  };

export const annotate = (page: PDFPage, note: object) => {
  const ref = page.doc.context.register(page.doc.context.obj({ Type: 'Annot', F: 4, ...note }));
  page.node.addAnnot(ref);
  return ref;
};

/** A PDF with one page for each text. */
export const textPdf = (...texts: string[]) => pdfOf(...texts.map(writes));

/** The least that a report says to be taken, unasked, for a sample's. */
export const reportText = (
  code: string,
  patientName = 'Mira Rao',
  tests = ['Lipid Profile', 'HbA1c']
) =>
  [`Patient: ${patientName}`, `Results for ${code}`, ...tests.map(test => `${test}: Normal`)].join(
    '\n'
  );

/** Locked against editing. Given a `userPassword`, it needs that to open. */
export const lockedPdf = (text: string, userPassword = '') =>
  pdfOf((page, pdf) => {
    writes(text)(page, pdf);
    pdf.encrypt({ ownerPassword: 'owner', userPassword, permissions: { modifying: false } });
  });

/** An image of SVG shapes, transparent around them, at two pixels to the unit. */
export const imageOf = ([width, height]: number[], shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`
    ),
    { density: 144 }
  );

export const block = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

export const photo = () =>
  imageOf([200, 150], block(0, 0, 200, 150, 'brown'))
    .jpeg()
    .toBuffer();

/** A page whose content is a red block that reaches to within `margin` of each edge. */
export const filled =
  ({ size = A4, turn = 0, margin = 0 } = {}): Draw =>
  page => {
    const [width, height] = size.map(side => side - 2 * margin);
    page.setSize(...size);
    page.setRotation(degrees(turn));
    page.drawRectangle({ x: margin, y: margin, width, height, color: rgb(1, 0, 0) });
  };

/** The same on Letter paper, as one JPEG on off-white. */
export const scanned =
  (margin: number): Draw =>
  async (page, pdf) => {
    const [width, height] = LETTER;
    const sheet =
      block(0, 0, width, height, '#f3f1ee') +
      block(margin, margin, width - 2 * margin, height - 2 * margin, 'red');
    const scan = await imageOf(LETTER, sheet).jpeg().toBuffer();
    page.setSize(width, height);
    page.drawImage(await pdf.embedJpg(Uint8Array.from(scan)), { width, height });
  };

/** The look of a stamp or a signature: words on a block of colour, 200 by 50. */
export function appearance({ context }: PDFDocument, colour: string, words = '') {
  const content = `${colour} rg 0 0 200 50 re f BT 0 g /F 9 Tf 8 20 Td (${words}) Tj ET`;
  const dict = { Subtype: 'Form', BBox: [0, 0, 200, 50], Resources: FONTS };
  return { N: context.register(context.stream(content, dict)) };
}

/** Adds a form field as it is given, with no drawing made for it. */
export function addField(page: PDFPage, name: string, field: object) {
  const ref = annotate(page, { Subtype: 'Widget', T: PDFString.of(name), DR: FONTS, ...field });
  page.doc.catalog.getOrCreateAcroForm().addField(ref);
}

/** The bytes and filters of a tiny stream that unpacks to this many megabytes of spaces. */
export function packedSpaces(megabytes: number): [Uint8Array, { Filter: string[] }] {
  const first = deflateSync(Buffer.alloc(1024 * 1024, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const all = Buffer.concat([first, ...Array(megabytes - 1).fill(first.subarray(2))]);
  return [deflateSync(all), { Filter: ['FlateDecode', 'FlateDecode'] }];
}

/** A few kilobytes that unpack to a gigabyte. */
export const deeplyCompressedPdf = () => pdfOf(instructions(...packedSpaces(1024)));
