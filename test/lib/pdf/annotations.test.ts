import { PDFBool, PDFDocument, PDFHexString, PDFName, PDFString, rgb } from '@cantoo/pdf-lib';

import { readReport } from '@/functions/pdf/read-report';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import { addField, annotate, appearance, instructions, pdfOf } from '@/test/support/pdfs';

import { about, render } from './render';
import { FOOTER, fullPage, RED } from './stationery';

const MAGENTA = '#ff00ff';
/** Where the letterhead has its footer. */
const Rect = [300, 10, 500, 60];
const DA = PDFString.of('/F 36 Tf 1 0 1 rg');
const value = PDFString.of('13.9 g/dL');
const body = instructions('1 0 0 rg 0 200 595 642 re f');

const stamp = (pdf, words = '') => ({
  Subtype: 'Stamp',
  Rect,
  AP: appearance(pdf, '1 0 1', words),
});
const sign = (page, pdf) =>
  addField(page, 'signature', {
    FT: 'Sig',
    V: { Type: 'Sig', Contents: PDFString.of('seal') },
    Rect,
    AP: appearance(pdf, '1 0 1', 'Dr Rao'),
  });
const leaveToViewer = (page, more = {}) => {
  addField(page, 'result', { FT: 'Tx', V: value, DA, Rect, ...more });
  page.doc.catalog.AcroForm().set(PDFName.of('NeedAppearances'), PDFBool.True);
};
const reportWith = add =>
  pdfOf((page, pdf) => {
    body(page, pdf);
    add(page, pdf);
  });

test.each([
  ['a stamp', (page, pdf) => annotate(page, stamp(pdf))],
  ['a digital signature', sign],
  [
    'a signature in ink',
    page =>
      annotate(page, {
        Subtype: 'Ink',
        Rect,
        C: [1, 0, 1],
        BS: { W: 3 },
        InkList: [[310, 20, 400, 50, 490, 20]],
      }),
  ],
  ['a typed note', (page, pdf) => annotate(page, { ...stamp(pdf), Subtype: 'FreeText', DA })],
  [
    'a filled field',
    (page, pdf) => {
      const field = pdf.getForm().createTextField('result');
      field.setText('13.9 g/dL');
      field.addToPage(page, { x: 300, y: 10, textColor: rgb(1, 0, 1) });
    },
  ],
  [
    'a ticked box',
    (page, pdf) => {
      const N = { Yes: appearance(pdf, '1 0 1').N, Off: appearance(pdf, '1 1 1').N };
      addField(page, 'reactive', { FT: 'Btn', V: 'Yes', AS: 'Yes', Rect, AP: { N } });
    },
  ],
  [
    'a picture on a button',
    (page, pdf) => {
      addField(page, 'seal', { FT: 'Btn', Ff: 1 << 16, Rect, AP: stamp(pdf).AP });
      leaveToViewer(page, { V: PDFString.of('') });
    },
  ],
  ['a field with no drawing', page => leaveToViewer(page)],
  [
    'a field whose drawing is out of date',
    (page, pdf) => leaveToViewer(page, { AP: appearance(pdf, '1 1 1', '0.0') }),
  ],
])('%s shows in the stamped copy, in its place beside the content', async (_, add) => {
  const pdf = await reportWith(add);
  const [plain] = await render(pdf);
  const [page] = await render(await stampLetterhead(pdf, await fullPage()));
  const [was, now, content] = [plain.find(MAGENTA), page.find(MAGENTA), page.find(RED)];
  const scale = content.width / plain.width;
  expect(was.count).toBeGreaterThan(100);
  expect(now).toMatchObject({
    left: about(content.left + was.left * scale),
    top: about(content.top + was.top * scale),
    width: about(was.width * scale),
    height: about(was.height * scale),
  });
  expect(now.bottom).toBeLessThan(page.find(FOOTER).top);
});

test('a value that only some viewers would draw is drawn for all', async () => {
  const pdf = await reportWith(page => addField(page, 'result', { FT: 'Tx', V: value, DA, Rect }));
  const [plain] = await render(pdf);
  const [page] = await render(await stampLetterhead(pdf, await fullPage()));
  expect(plain.find(MAGENTA).count).toBe(0);
  expect(page.find(MAGENTA).count).toBeGreaterThan(100);
});

test.each(['≤ 0.5', 'मीरा'])(
  'the value %s, for which the server has no font, is kept whole',
  async text => {
    const V = PDFHexString.fromText(text);
    const pdf = await reportWith(page => addField(page, 'result', { FT: 'Tx', V, DA, Rect }));
    expect((await readReport(await stampLetterhead(pdf, await fullPage()))).text).toBe(text);
  }
);

test('a signature keeps its words, and the copy does not claim to be signed', async () => {
  const copy = await stampLetterhead(await reportWith(sign), await fullPage());
  const objects = (await PDFDocument.load(copy)).context.enumerateIndirectObjects();
  expect((await readReport(copy)).text).toBe('Dr Rao');
  expect(objects.join()).not.toContain('/Sig');
});

test('one stamp listed on several pages moves with each', async () => {
  let shared;
  const draw = (page, pdf) => {
    body(page, pdf);
    if (shared) page.node.addAnnot(shared);
    else shared = annotate(page, stamp(pdf));
  };
  const [first, second] = await render(
    await stampLetterhead(await pdfOf(draw, draw), await fullPage())
  );
  expect(first.find(MAGENTA).bottom).toEqual(about(778));
  expect(second.find(MAGENTA)).toEqual(first.find(MAGENTA));
});

test.each([
  [
    'a hidden field',
    (page, pdf) => addField(page, 'old', { FT: 'Tx', F: 2, V: value, Rect, AP: stamp(pdf).AP }),
  ],
  [
    'a stamp that was cropped away',
    (page, pdf) => {
      annotate(page, stamp(pdf, 'Draft'));
      page.setCropBox(0, 70, 595, 772);
    },
  ],
])('%s is neither shown nor read', async (_, add) => {
  const pdf = await reportWith(add);
  const [page] = await render(await stampLetterhead(pdf, await fullPage()));
  expect(page.find(MAGENTA).count).toBe(0);
  expect((await readReport(pdf)).text).toBe('');
});
