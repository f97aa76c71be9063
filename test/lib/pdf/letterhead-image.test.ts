import fc from 'fast-check';
import sharp from 'sharp';

import { demoLetterhead } from '@/dev/demo/letterhead';
import { fitInto } from '@/functions/pdf/geometry';
import { checkLetterhead, prepareLetterhead } from '@/functions/pdf/letterhead-image';
import { MB } from '@/functions/pdf/limits';
import { placeLetterhead } from '@/functions/pdf/place-letterhead';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import { block, imageOf, pdfOf, textPdf } from '@/test/support/pdfs';

import { about, render } from './render';
import { banner, footer, fullPage, header, paper, sideBand, watermark } from './stationery';

test.each([
  ['a wide strip', banner, 'banner'],
  ['a sheet with a header and footer', fullPage, 'page'],
  ['a transparent sheet with only a footer', () => fullPage(footer), 'page'],
  ['a sheet on its side', () => imageOf([595, 420], header).png().toBuffer(), 'page'],
  ['the demo letterhead', demoLetterhead, 'page'],
])('%s is taken as a letterhead', async (_, make, layout) => {
  expect(await checkLetterhead(await make())).toEqual({ layout });
});

test.each([
  ['grey PNG', image => image.toColourspace('b-w').png()],
  ['16-bit interlaced PNG', image => image.toColourspace('rgb16').png({ progressive: true })],
  ['palette PNG', image => image.png({ palette: true })],
  ['grey JPEG', image => image.flatten({ background: 'white' }).toColourspace('b-w').jpeg()],
  ['CMYK JPEG', image => image.flatten({ background: 'white' }).toColourspace('cmyk').jpeg()],
])('a %s prints as it looks', async (_, save) => {
  const image = await save(imageOf([595, 100], block(20, 10, 60, 60, '#555555'))).toBuffer();
  const [page] = await render(await stampLetterhead(await pdfOf(() => {}), image));
  expect(page.find('#555555', 20)).toMatchObject({
    left: about(20),
    top: about(10),
    width: about(60),
    height: about(60),
  });
  expect(page.find('#ffffff', 8).count).toEqual(about(595 * 842 - 60 * 60, 300));
});

const huge = () =>
  sharp({ create: { width: 6000, height: 7000, channels: 3, background: 'white' } })
    .png({ compressionLevel: 1 })
    .toBuffer();

test.each([
  ['an empty file', () => new Uint8Array(), 'invalid', /empty/],
  ['a PDF', () => textPdf('Letterhead'), 'invalid', /PNG or JPEG/],
  ['half a PNG', async () => (await fullPage()).subarray(0, 4000), 'invalid', /damaged/],
  [
    'half a JPEG',
    async () =>
      (
        await sharp(await fullPage())
          .jpeg()
          .toBuffer()
      ).subarray(0, 4000),
    'invalid',
    /damaged/,
  ],
  ['a blank sheet', () => fullPage(''), 'invalid', /blank/],
  ['a picture with no clear middle', () => fullPage(paper('teal')), 'invalid', /no room/],
  [
    'a watermark too dark to print over',
    () => fullPage(header + block(150, 250, 300, 350, 'grey')),
    'invalid',
    /no room/,
  ],
  [
    'a banner on its side',
    async () =>
      sharp(await banner())
        .rotate(90)
        .toBuffer(),
    'invalid',
    /upright/,
  ],
  ['a thumbnail', () => imageOf([60, 10], header).png().toBuffer(), 'invalid', /too small/],
  ['over 10 MB', async () => Buffer.concat([await banner()], 11 * MB), 'too_large', /up to 10 MB/],
  ['a small file of 42 megapixels', huge, 'too_large', /6000 × 7000.*40 megapixels/],
])('%s is refused with its cause', async (_, make, kind, cause) => {
  await expect(checkLetterhead(await make())).rejects.toMatchObject({
    kind,
    message: expect.stringMatching(cause),
  });
});

const side = fc.integer({ min: 100, max: 3000 });
const expectWithin = (inner, outer) => {
  const margins = [
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  ];
  expect(Math.min(...margins)).toBeGreaterThan(-1e-6);
};

test('on a page of any shape, header and footer keep their proportions and leave room', async () => {
  const letterhead = await prepareLetterhead(
    await fullPage(header + footer + sideBand + watermark)
  );
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), page => {
      const { strips, room } = placeLetterhead(letterhead, page);
      for (const { picture } of [strips[0], strips.at(-1)]) {
        expect(picture.width / picture.height).toBeCloseTo(letterhead.width / letterhead.height);
      }
      expectWithin(room, { x: 0, y: 0, ...page });
      expect(room.height).toBeGreaterThan(page.height / 2);
    })
  );
});

test('content always ends up in the room, and shrinks only until it fits', () => {
  const box = fc.record({ x: side, y: side, width: side, height: side });
  fc.assert(
    fc.property(box, box, (content, room) => {
      const { scale, x, y } = fitInto(content, room);
      const [width, height] = [content.width * scale, content.height * scale];
      expectWithin({ x: content.x * scale + x, y: content.y * scale + y, width, height }, room);
      expect(Math.max(scale, width / room.width, height / room.height)).toBeCloseTo(1, 9);
    })
  );
});
