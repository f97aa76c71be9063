import { promisify } from 'node:util';
import { deflate } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

import { AppError } from '@/lib/errors';
import { checkFile } from '@/lib/media/file-types';

import { freeArea, plainRows, type Rows } from './free-area';
import type { Box, Size } from './geometry';
import { inkBox } from './ink';
import { memoizeByContent } from './memoize-by-content';

const MAX_MEGAPIXELS = 40;
const MIN_WIDTH = 200;
/** A4 at 200 dots an inch: sharp in print, and light to send with every report. */
const PRINT_SIZE = { width: 1654, height: 2800 };
const SKETCH_WIDTH = 600;
/** Wider for its height than any sheet of paper on its side. */
const BANNER_SHAPE = 1.75;
const TALLEST_SHAPE = 2;
/** The least share of a full page's width, and of its height, that must be free. */
const MIN_ROOM = 0.4;

/** A letterhead, measured and compressed. Its size, `free` and `plain` share one unit. */
export interface Letterhead extends Size {
  layout: 'banner' | 'page';
  /** Where the report goes. A banner's is the line under it, which opens to the page's foot. */
  free: Box;
  plain: Rows[];
  picture: Size & { filter: 'FlateDecode' | 'DCTDecode'; bytes: Uint8Array };
}

/** Says how an image would be used as a letterhead, or refuses it with the cause. */
export async function checkLetterhead(image: Uint8Array): Promise<Pick<Letterhead, 'layout'>> {
  const { layout } = await prepareLetterhead(image);
  return { layout };
}

export const prepareLetterhead = memoizeByContent(async (image): Promise<Letterhead> => {
  const { data, info } = await decode(image);
  const decoded = () => sharp(data, { raw: info });
  const [measured, flat, photo] = await Promise.all([
    measure(decoded()),
    promisify(deflate)(data, { level: 9 }),
    decoded().jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer(),
  ]);
  const smaller =
    flat.length <= photo.length
      ? ({ filter: 'FlateDecode', bytes: flat } as const)
      : ({ filter: 'DCTDecode', bytes: photo } as const);
  return { ...measured, picture: { width: info.width, height: info.height, ...smaller } };
});

/** The image as upright RGB pixels on white, no larger than print needs. */
async function decode(image: Uint8Array) {
  checkFile('letterhead', image);
  const refuseDamaged = () => {
    throw new AppError('invalid', 'This image is damaged or incomplete. Save it again.');
  };
  const source = sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await source.metadata().catch(refuseDamaged)).autoOrient;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError(
      'too_large',
      `This image is ${width} × ${height} pixels. A letterhead can have up to ${MAX_MEGAPIXELS} megapixels.`
    );
  }
  if (width < MIN_WIDTH) {
    throw new AppError(
      'invalid',
      `This image is too small to print. A letterhead must be at least ${MIN_WIDTH} pixels wide.`
    );
  }
  if (height > TALLEST_SHAPE * width) {
    throw new AppError(
      'invalid',
      'This image is too narrow for a page. If it is a banner, turn it upright.'
    );
  }
  return source
    .flatten({ background: 'white' })
    .resize({ ...PRINT_SIZE, fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
}

async function measure(image: Sharp): Promise<Omit<Letterhead, 'picture'>> {
  const { data, info } = await image
    .resize({ width: SKETCH_WIDTH, withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const sketch = { pixels: data, width, height };
  if (!inkBox(sketch)) throw new AppError('invalid', 'This image is blank on white paper.');
  if (width >= BANNER_SHAPE * height) {
    const free = { x: 0, y: height, width, height: 0 };
    return { layout: 'banner', width, height, free, plain: [] };
  }
  const free = freeArea(sketch);
  if (free.width < MIN_ROOM * width || free.height < MIN_ROOM * height) {
    throw new AppError(
      'invalid',
      'This image leaves no room for a report. Use a wide banner, or a full page with a clear middle.'
    );
  }
  return { layout: 'page', width, height, free, plain: plainRows(sketch, free) };
}
