import { PDFName } from '@cantoo/pdf-lib';

import { demoLetterhead } from '@/dev/demo/letterhead';
import { readReport } from '@/functions/pdf/read-report';
import { specimenReport } from '@/functions/pdf/specimen-report';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import {
  A4,
  block,
  filled,
  imageOf,
  instructions,
  LETTER,
  lockedPdf,
  pdfOf,
  scanned,
  textPdf,
} from '@/test/support/pdfs';

import { about, render } from './render';
import {
  banner,
  footer,
  FOOTER,
  fullPage,
  header,
  HEADER,
  LOGO,
  paper,
  RED,
  SIDE,
  sideBand,
  watermark,
  WATERMARK,
} from './stationery';

const stamped = async (pdf, image) => render(await stampLetterhead(await pdf, await image));
const shape = ({ width, height }) => width / height;
const cropped = (turn: number) => (page, pdf) => {
  filled({ turn })(page, pdf);
  page.setCropBox(70, 130, 420, 600);
};

const PAGES = {
  A4: filled(),
  Letter: filled({ size: LETTER }),
  Legal: filled({ size: [612, 1008] }),
  landscape: filled({ size: [842, 595] }),
  'turned 90°': filled({ turn: 90 }),
  'turned 180°': filled({ turn: 180 }),
  'turned -90°': filled({ turn: -90 }),
  cropped: cropped(0),
  'cropped and turned': cropped(90),
  scanned: scanned(10),
};

describe.each([
  ['a banner', banner, false],
  ['an opaque page', fullPage, true],
  [
    'a transparent page with a side band and a watermark',
    () => fullPage(header + footer + sideBand + watermark),
    true,
  ],
  [
    'a JPEG page',
    () =>
      imageOf(A4, paper('white') + header + footer)
        .jpeg({ quality: 95 })
        .toBuffer(),
    true,
  ],
])('on %s', (_, image, hasFooter) => {
  let before, after;
  beforeAll(async () => {
    const pdf = await pdfOf(...Object.values(PAGES));
    before = await render(pdf);
    after = await stamped(pdf, image());
  });

  test.each(Object.keys(PAGES).map((name, index) => [name, index]))(
    'a page that is %s has the letterhead upright, covering nothing',
    (_, index) => {
      const [plain, page] = [before[index], after[index]];
      const [head, logo, report] = [HEADER, LOGO, RED].map(colour => page.find(colour));
      const foot = page.find(FOOTER);
      expect([page.width, page.height]).toEqual([plain.width, plain.height]);
      expect(head).toMatchObject({ top: 0, width: about(page.width) });
      const unit = page.width / 595;
      expect(logo).toMatchObject({
        left: about(20 * unit),
        top: about(10 * unit),
        width: about(60 * unit),
        height: about(60 * unit),
      });
      expect(foot.bottom).toEqual(hasFooter ? about(page.height) : 0);

      expect(shape(report) / shape(plain.find(RED))).toBeCloseTo(1, 1.5);
      expect(report.count / (report.width * report.height)).toBeGreaterThan(0.99);
      expect(report.left).toBeGreaterThan(page.find(SIDE).right);
      // It fills the height between header and footer, but for a small gap.
      expect([report.top - head.bottom, foot.top - report.bottom]).toEqual([
        about(12, 6),
        about(12, 6),
      ]);
    }
  );
});

describe('a report is changed no more than it needs', () => {
  test.each([
    ['leaves room for stationery', filled({ margin: 130 })],
    ['paints its page white', instructions('1 g 0 0 595 842 re f 1 0 0 rg 50 130 495 580 re f')],
    ['is a scan with wide margins', scanned(130)],
  ])('one that %s stays where it is', async (_, draw) => {
    const [plain] = await render(await pdfOf(draw));
    const [page] = await stamped(pdfOf(draw), fullPage());
    const { left, top, right, bottom } = plain.find(RED);
    expect(page.find(RED)).toMatchObject({ left, top, right, bottom });
    expect(page.find(HEADER).height).toEqual(about(101));
  });

  test.each([0, 90, 180, 270])('a short one, turned %d°, moves and keeps its size', async turn => {
    const corner = (page, pdf) => {
      instructions('1 0 0 rg 20 20 200 200 re f')(page, pdf);
      pdf.catalog.Pages().set(PDFName.of('Rotate'), pdf.context.obj(turn));
    };
    const [page] = await stamped(pdfOf(corner), fullPage());
    const report = page.find(RED);
    expect(report).toMatchObject({ width: about(200), height: about(200) });
    expect(report.top).toBeGreaterThan(page.find(HEADER).bottom);
    expect(report.bottom).toBeLessThan(page.find(FOOTER).top);
  });

  test('a hairline at the very foot counts as content', async () => {
    const draw = instructions('0.1 w 50 5 m 545 5 l S 1 0 0 rg 50 105 495 100 re f');
    const [page] = await stamped(pdfOf(draw), fullPage());
    expect(page.find(RED).bottom + 100).toBeLessThan(page.find(FOOTER).top);
  });
});

test.each([[A4], [LETTER], [[842, 595]]])(
  'a watermark keeps its shape, and shows through white paint, on %j',
  async size => {
    const white = (page, pdf) => {
      page.setSize(...size);
      instructions('1 g 0 0 900 900 re f')(page, pdf);
    };
    const [page] = await stamped(pdfOf(white), fullPage(header + footer + watermark));
    const side = about((200 * page.width) / 595);
    expect(page.find(WATERMARK, 3)).toMatchObject({ width: side, height: side });
  }
);

test.each([
  ['a pale band', block(0, 0, 595, 160, '#e0f2fe') + block(20, 10, 60, 60, HEADER)],
  ['a header on cream paper', paper('#faf3dd') + block(0, 0, 595, 160, HEADER)],
  [
    'a header over a pale pattern',
    `<path d="M0 0L595 842" stroke="#eee" stroke-width="90"/>${block(0, 0, 595, 160, HEADER)}`,
  ],
])('the report starts just under %s', async (_, shapes) => {
  const [page] = await stamped(pdfOf(filled()), fullPage(shapes));
  expect(page.find(RED)).toMatchObject({ top: about(173), bottom: about(830) });
});

test('a photographed banner is turned as its camera noted', async () => {
  const sideways = imageOf([595, 100], header).rotate(-90).withMetadata({ orientation: 6 });
  const [page] = await stamped(pdfOf(filled()), sideways.jpeg().toBuffer());
  expect(page.find(LOGO)).toMatchObject({ left: about(20), top: about(10) });
});

test.each([
  ['leaves its page flipped', '1 0 0 -1 0 842 cm q q'],
  ['restores more than it saved', 'q Q Q Q'],
])('a report that %s is placed like any other', async (_, start) => {
  const [page] = await stamped(pdfOf(instructions(`${start} 1 0 0 rg 0 0 595 842 re f`)), banner());
  expect(page.find(LOGO).top).toEqual(about(10));
  expect(page.find(RED)).toMatchObject({ top: about(112), bottom: about(830) });
});

test('a PDF locked against editing is stamped, and its text is still text', async () => {
  const copy = await stampLetterhead(await lockedPdf('LV-240183'), await banner());
  const [page] = await render(copy);
  expect(page.find(HEADER).top).toBe(0);
  expect(page.find('#000000', 120)).toMatchObject({ left: about(61), bottom: about(242) });
  expect(await readReport(copy)).toMatchObject({
    survey: { pages: { length: 1 } },
    text: 'LV-240183',
  });
});

test('the letterhead is stored once, however many pages there are', async () => {
  const image = demoLetterhead();
  const one = await stampLetterhead(await specimenReport(), image);
  const hundred = await stampLetterhead(await textPdf(...Array(100).fill('Result')), image);
  expect(one.length).toBeLessThan(image.length);
  expect(hundred.length - one.length).toBeLessThan(100 * 1024);
});

test('reports stamped at the same time each keep their own content and letterhead', async () => {
  const [first, second] = [await textPdf('LV-1'), await textPdf('LV-2')];
  const [short, full] = [await banner(), await fullPage()];
  const copies = await Promise.all([
    stampLetterhead(first, short),
    stampLetterhead(second, short),
    stampLetterhead(first, full),
  ]);
  const seen = [];
  for (const copy of copies) {
    const [page] = await render(copy);
    seen.push([(await readReport(copy)).text, page.find(FOOTER).count > 0]);
  }
  expect(seen).toEqual([
    ['LV-1', false],
    ['LV-2', false],
    ['LV-1', true],
  ]);
});
