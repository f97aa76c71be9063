import { type Box, boxBetween, type Size } from './geometry';

/** A picture in shades of grey, row by row from the top: 0 is black and 255 is white. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}

/** Shades this close together are one colour: the rest is a scanner's or a JPEG's noise. */
export const NOISE = 6;
const DARKEST_PAPER = 225;

/** The shade of the paper, which is off-white in a scan and on tinted stationery. */
export function paperShade({ pixels }: GreyImage): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at += 7) counts[pixels[at]!]!++;
  return counts.lastIndexOf(Math.max(...counts.subarray(DARKEST_PAPER)));
}

/** The box around all that is darker than the paper, or nothing for a blank picture. */
export function inkBox(picture: GreyImage): Box | undefined {
  const { pixels, width, height } = picture;
  const palestInk = paperShade(picture) - NOISE;
  const isPaper = (at: number) => pixels[at]! >= palestInk;
  let first = 0;
  let last = width * height - 1;
  while (first <= last && isPaper(first)) first++;
  if (first > last) return undefined;
  while (isPaper(last)) last--;
  const [top, bottom] = [Math.floor(first / width), Math.floor(last / width) + 1];
  let left = width;
  let right = 0;
  // Each row is searched only as far in as ink has already been found.
  for (let row = top * width; row < bottom * width; row += width) {
    for (let x = 0; x < left; x++) if (!isPaper(row + x)) left = x;
    for (let x = width; x > right; x--) if (!isPaper(row + x - 1)) right = x;
  }
  return boxBetween(left, top, right, bottom);
}
