import { PageSizes, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';

export type ResultRow = [test: string, result: string, unit: string, range: string];

export interface ReportSheet {
  title: string;
  /** Labels and their values, set in two columns at the top of each page. */
  details: [label: string, value: string][];
  sections: { heading: string; rows: ResultRow[] }[];
  signOff: string;
}

// In points on A4. The top and the foot are left clear, as for printing on stationery.
const [LEFT, RIGHT, TOP, FOOT] = [48, 547, 712, 96];
const COLUMNS = [LEFT + 8, 270, 350, 440];
const LINE = 19;
const [INK, MUTED, PANEL] = ['0.06 0.09 0.16', '0.28 0.33 0.41', '0.93 0.95 0.97'];

function text(words: string, x: number, y: number, { bold = false, size = 10, colour = INK } = {}) {
  // The fonts that every viewer has hold Latin letters only.
  const hex = Buffer.from(words.replace(/[^ -~¡-ÿ]/gu, '?'), 'latin1').toString('hex');
  return `BT ${colour} rg /${bold ? 'Bold' : 'Regular'} ${size} Tf ${x} ${y} Td <${hex}> Tj ET`;
}

const bar = (y: number, height: number, colour: string) =>
  `${colour} rg ${LEFT} ${y} ${RIGHT - LEFT} ${height} re f`;

function layOut({ title, details, sections, signOff }: ReportSheet): string[] {
  const small = { size: 9, colour: MUTED };
  const tableTop = TOP - 36 - Math.ceil(details.length / 2) * LINE;
  const frame = [
    text(title, LEFT, TOP, { bold: true, size: 14 }),
    ...details.flatMap(([label, value], index) => {
      const [x, y] = [index % 2 ? 350 : LEFT, TOP - 26 - Math.floor(index / 2) * LINE];
      // A long value would print over the next column.
      const size = Math.min(10, Math.floor(400 / value.length));
      return [text(label, x, y, small), text(value, x + 62, y, { bold: true, size })];
    }),
    bar(tableTop + 15, 0.6, MUTED),
    ...['Test', 'Result', 'Unit', 'Reference range'].map((name, index) =>
      text(name, COLUMNS[index]!, tableTop, small)
    ),
    bar(FOOT + 14, 0.6, MUTED),
    text(signOff, LEFT, FOOT, small),
  ];

  let page = [...frame];
  let y = tableTop;
  const pages = [page];
  for (const { heading, rows } of sections) {
    if (y - (rows.length + 3) * LINE < FOOT) {
      pages.push((page = [...frame]));
      y = tableTop;
    }
    y -= LINE + 7;
    page.push(bar(y - 6, LINE, PANEL), text(heading.toUpperCase(), LEFT + 8, y, { bold: true }));
    for (const row of rows) {
      y -= LINE;
      page.push(...row.map((cell, index) => text(cell, COLUMNS[index]!, y, { bold: index === 1 })));
    }
  }
  return pages.map((drawn, index) =>
    [...drawn, text(`Page ${index + 1} of ${pages.length}`, RIGHT - 46, FOOT, small)].join('\n')
  );
}

/** Sets result tables on A4 pages. */
export async function reportSheet(sheet: ReportSheet): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  // Named, not embedded: `embedFont` would unpack letter widths that fixed columns never need.
  const font = (BaseFont: StandardFonts) =>
    context.register(
      context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont, Encoding: 'WinAnsiEncoding' })
    );
  const Font = { Regular: font(StandardFonts.Helvetica), Bold: font(StandardFonts.HelveticaBold) };
  for (const content of layOut(sheet)) {
    const { node } = pdf.addPage(PageSizes.A4);
    node.set(PDFName.Resources, context.obj({ Font }));
    node.set(PDFName.Contents, context.register(context.flateStream(content)));
  }
  return pdf.save();
}
