import { deflateSync } from 'node:zlib';

import { degrees, PDFHexString, PDFString, StandardFonts } from '@cantoo/pdf-lib';
import fc from 'fast-check';

import { demoReport } from '@/dev/demo/report-pdf';
import { timeAllowance } from '@/functions/pdf/engine';
import { LIMITS, MB } from '@/functions/pdf/limits';
import { readReport } from '@/functions/pdf/read-report';
import { specimenReport } from '@/functions/pdf/specimen-report';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import {
  addField,
  annotate,
  appearance,
  deeplyCompressedPdf,
  instructions,
  lockedPdf,
  packedSpaces,
  pdfOf,
  photo,
  scanned,
  textPdf,
} from '@/test/support/pdfs';

import { banner } from './stationery';

const textOf = async (...pages) => (await readReport(await pdfOf(...pages))).text;
const at = (x: number, y: number, words: string) => `BT /F 10 Tf ${x} ${y} Td (${words}) Tj ET `;
const Rect = [50, 700, 250, 750];

describe('text', () => {
  test.each([
    ['kerned', 'BT /F 10 Tf 100 500 Td [(L) 110 (V) 80 (-2) -60 (40) -100 (183)] TJ ET'],
    ['letter-spaced', `3 Tc ${at(100, 500, 'LV-240183')}`],
    ['wrapped at its hyphen', at(100, 500, 'LV-') + at(100, 488, '240183')],
    ['struck twice for bold', at(100, 500, 'LV-240183') + at(100.3, 500, 'LV-240183')],
    ['set with a soft hyphen', at(100, 500, 'LV\\255240183')],
    [
      'in pieces up the margin',
      `0 1 -1 0 550 0 cm ${at(100, 500, 'LV-') + at(115.6, 500, '240183')}`,
    ],
  ])('a code that is %s reads whole', async (_, content) => {
    expect(await textOf(instructions(content))).toBe('LV-240183');
  });

  test('a code reads whole and apart from its neighbours, in whatever order they are drawn', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 8 }),
        fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
        fc.constantFrom(0, 90),
        async (cut, order, turn) => {
          const [start, end] = ['AB-240183'.slice(0, cut), 'AB-240183'.slice(cut)];
          const text = await textOf(async (page, pdf) => {
            const font = await pdf.embedFont(StandardFonts.Helvetica);
            const after = (words: string) => 100 + font.widthOfTextAtSize(words, 10);
            const pieces = [
              at(85, 500, '17'),
              at(100, 500, start),
              at(after(start), 500, end),
              at(after(start + end) + 3, 500, '34'),
              at(after(start + end), 489, '9'),
            ];
            instructions(order.map(index => pieces[index]).join(''))(page, pdf);
            page.setRotation(degrees(turn));
          });
          expect(text.split(/\s+/).sort()).toEqual(['17', '34', '9', 'AB-240183']);
        }
      ),
      { numRuns: 40 }
    ));

  test('cells spaced within one string, and pages, are kept apart', async () => {
    const row = instructions('BT /F 10 Tf 100 500 Td [(LV-12) -500 (3)] TJ ET');
    expect(await textOf(row, row)).toBe('LV-12 3\nLV-12 3');
  });

  test('form fields, notes and stamps are read', async () => {
    const text = await textOf((page, pdf) => {
      addField(page, 'patient', { FT: 'Tx', Rect, V: PDFHexString.fromText('मीरा LV-1') });
      annotate(page, { Subtype: 'FreeText', Rect, Contents: PDFString.of('LV-2') });
      annotate(page, { Subtype: 'Stamp', Rect, AP: appearance(pdf, '1 1 1', 'LV-3') });
      annotate(page, { Subtype: 'Widget', FT: 'Tx', Rect, V: PDFHexString.fromText('≤ LV-4') });
    });
    expect(text).toBe('मीरा LV-1\nLV-2\nLV-3\n≤ LV-4');
  });

  test('what lies off the page is left out, and a scan has none', async () => {
    expect(await textOf(instructions(at(100, 500, 'LV-1') + at(100, 900, 'LV-2')))).toBe('LV-1');
    expect(await textOf(scanned(50))).toBe('');
  });

  test('the caller keeps its bytes, and may fill them with another report', async () => {
    const [first, second] = [await textPdf('LV-1'), await textPdf('LV-2')];
    const buffer = new Uint8Array(first.length + 20).fill(10);
    buffer.set(first);
    await readReport(buffer);
    expect(buffer.subarray(0, first.length)).toEqual(first);
    buffer.fill(10).set(second);
    expect((await readReport(buffer)).text).toBe('LV-2');
  });

  test('a whole file with a wrong index is repaired', async () => {
    const source = Buffer.from(await textPdf('LV-1')).toString('latin1');
    const stamped = await stampLetterhead(
      Buffer.from(source.replace(/startxref\s+\d+/, 'startxref\n1'), 'latin1'),
      await banner()
    );
    expect((await readReport(stamped)).text).toBe('LV-1');
  });

  test('the specimen says what it is', async () => {
    expect(await readReport(await specimenReport())).toMatchObject({
      survey: { pages: { length: 1 } },
      text: expect.stringContaining('SPECIMEN: not a patient report'),
    });
  });

  test('a long demo report names its sample on every page', async () => {
    const sample = {
      code: 'LV/24/0183',
      patientName: 'मीरा (B/O)',
      ageAndSex: '34 F',
      collectedAt: 0,
    };
    const { survey, text } = await readReport(
      await demoReport({ ...sample, testNames: Array(3).fill('Complete Blood Count') })
    );
    expect(survey.pages).toHaveLength(2);
    expect(text.match(/LV\/24\/0183/g)).toHaveLength(2);
  });
});

describe('refusals', () => {
  const cutShort = async () => (await textPdf('LV-1', 'LV-1')).slice(0, -40);
  const garbled = () => {
    const content = deflateSync(at(100, 500, 'Haemoglobin 13.9'), { level: 0 });
    content.write('7', content.indexOf('3.9'));
    return pdfOf(instructions(content, { Filter: 'FlateDecode' }));
  };
  const drawing = make =>
    pdfOf((page, pdf) =>
      instructions('/X Do', {}, { XObject: { X: make(pdf.context) } })(page, pdf)
    );
  const hugePicture = context => {
    const [bytes, filters] = packedSpaces(400);
    const size = { Width: 20_000, Height: 20_000, BitsPerComponent: 8, ColorSpace: 'DeviceGray' };
    return context.register(context.stream(bytes, { Subtype: 'Image', ...size, ...filters }));
  };
  const nested = (context, depth = 9) =>
    context.register(
      context.stream(depth ? '/X Do '.repeat(10) : '0 0 9 9 re f', {
        Subtype: 'Form',
        BBox: [0, 0, 9, 9],
        Resources: depth ? { XObject: { X: nested(context, depth - 1) } } : {},
      })
    );

  test.each([
    ['a PDF that needs a password', () => lockedPdf('LV-1', 'secret'), 'invalid', /password/],
    ['an empty file', () => new Uint8Array(), 'invalid', /empty/],
    ['a photo renamed .pdf', photo, 'invalid', /picture, not a PDF/],
    [
      'a file that only starts like a PDF',
      () => Buffer.from('%PDF-1.7\n%%EOF'),
      'invalid',
      /damaged/,
    ],
    ['a download that was cut short', cutShort, 'invalid', /incomplete/],
    ['a page with a changed byte', garbled, 'invalid', /damaged/],
    ['over 20 MB', () => new Uint8Array(20 * MB + 1), 'too_large', /up to 20 MB/],
    ['301 pages', () => pdfOf(...Array(301).fill(instructions(''))), 'too_large', /301 pages.*300/],
  ])('%s is refused with its cause', async (_, make, kind, cause) => {
    const refusal = { kind, message: expect.stringMatching(cause) };
    const pdf = await make();
    await expect(readReport(pdf)).rejects.toMatchObject(refusal);
    await expect(stampLetterhead(pdf, await banner())).rejects.toMatchObject(refusal);
  });

  test.each([
    ['a page of a gigabyte', deeplyCompressedPdf],
    ['300 pages of 20 MB', () => pdfOf(...Array(300).fill(instructions(...packedSpaces(20))))],
    ['a picture of 400 megapixels', () => drawing(hugePicture)],
    ['a billion nested drawings', () => drawing(nested)],
  ])('a small file that holds %s is refused, and the next is read', async (_, make) => {
    const pdf = await make();
    expect(pdf.length).toBeLessThan(MB);
    await expect(readReport(pdf)).rejects.toMatchObject({ kind: 'too_large' });
    expect(await textOf(instructions(at(9, 9, `LV-${pdf.length}`)))).toBe(`LV-${pdf.length}`);
  });

  test('work that never ends is stopped', async () => {
    const limit = jest.replaceProperty(LIMITS.milliseconds, 'atFirst', 0);
    const { run, eachPage } = timeAllowance(0);
    limit.restore();
    const endless = () => {
      for (;;);
    };
    await expect(run(endless)).rejects.toMatchObject({ kind: 'too_large' });
    const afterQuickPages = eachPage([Date.now, Date.now, endless], page => page());
    const readAll = async () => {
      for await (const _ of afterQuickPages);
    };
    await expect(readAll()).rejects.toMatchObject({ kind: 'too_large' });
  });
});
