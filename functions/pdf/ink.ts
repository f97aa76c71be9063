import { type Box, boxBetween, type Size } from './geometry';

/** A picture in shades of grey, row by row from the top: 0 is black and 255 is white. */
export interface Shades extends Size {
  pixels: Uint8Array;
}

/** Shades this close together are one colour: the rest is a scanner's or a JPEG's noise. */
export const NOISE = 6;
const DARKEST_PAPER = 225;

/** The shade of the paper, which is off-white in a scan and on tinted stationery. */
export function paperShade({ pixels }: Shades): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at += 7) counts[pixels[at]!]!++;
  return counts.lastIndexOf(Math.max(...counts.subarray(DARKEST_PAPER)));
}

/** The box around all that is darker than the paper, or nothing for a blank picture. */
export function inkBox(picture: Shades): Box | undefined {
  const { pixels, width, height } = picture;
  const palestInk = paperShade(picture) - NOISE;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    let [start, end] = [0, width];
    while (start < end && pixels[y * width + start]! >= palestInk) start++;
    while (start < end && pixels[y * width + end - 1]! >= palestInk) end--;
    if (start === end) continue;
    left = Math.min(left, start);
    right = Math.max(right, end);
    top = Math.min(top, y);
    bottom = y + 1;
  }
  return bottom ? boxBetween(left, top, right, bottom) : undefined;
}
