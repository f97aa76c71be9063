import type { Box } from './geometry';
import { NOISE, paperShade, type GreyImage } from './ink';

/** A mark no more than this much darker than the paper can have a report printed over it. */
const FAINT = 72;
/** The share of the height at the top and foot, and of the width at the sides, kept for artwork. */
const BORDER = { ends: 0.15, sides: 0.05 };

export interface Rows {
  y: number;
  height: number;
}

const area = (box: Box) => box.width * box.height;

/** Where a full-page letterhead has room for a report: clear of all but its watermark. */
export function freeArea(picture: GreyImage): Box {
  const paper = paperShade(picture);
  const bold = picture.pixels.map(shade => Number(shade < paper - FAINT));
  const clearOfBold = largestGap(bold, picture.width);
  const clearOfArtwork = largestGap(artwork(picture, paper), picture.width);
  // Pale marks that would take much of the room are a background, though they reach the border.
  return area(clearOfArtwork) > 0.7 * area(clearOfBold) ? clearOfArtwork : clearOfBold;
}

/** Marks what is bold or in the border, and all that is joined to it. A watermark stands apart. */
function artwork({ pixels, width, height }: GreyImage, paper: number): Uint8Array {
  const marked = new Uint8Array(pixels.length);
  const queue: number[] = [];
  const mark = (at: number) => {
    if (marked[at] || (pixels[at] ?? paper) >= paper - NOISE) return;
    marked[at] = 1;
    queue.push(at);
  };
  pixels.forEach((shade, at) => {
    const [x, y] = [(at % width) / width, at / width / height];
    const inBorder = Math.min(x, 1 - x) < BORDER.sides || Math.min(y, 1 - y) < BORDER.ends;
    if (inBorder || shade < paper - FAINT) mark(at);
  });
  for (const at of queue) [at - 1, at + 1, at - width, at + width].forEach(mark);
  return marked;
}

/** The largest box with nothing marked: the largest rectangle under each row's histogram. */
function largestGap(marked: Uint8Array, width: number): Box {
  let best: Box = { x: 0, y: 0, width: 0, height: 0 };
  const clearAbove = new Uint32Array(width + 1);
  for (let row = 0; row * width < marked.length; row++) {
    const open: { x: number; height: number }[] = [];
    for (let column = 0; column <= width; column++) {
      const height = column === width || marked[row * width + column] ? 0 : clearAbove[column]! + 1;
      clearAbove[column] = height;
      let x = column;
      for (let last = open.at(-1); last && last.height > height; last = open.at(-1)) {
        const gap = { ...last, y: row + 1 - last.height, width: column - last.x };
        if (area(gap) > area(best)) best = gap;
        x = last.x;
        open.pop();
      }
      if (open.at(-1)?.height !== height) open.push({ x, height });
    }
  }
  return best;
}

/**
 * The two longest runs of rows that are all alike, top first: those above and below a watermark.
 * They can be drawn taller or shorter, side bands and all, and nothing looks stretched.
 */
export function plainRows({ pixels, width }: GreyImage, within: Rows): Rows[] {
  const row = (y: number) => pixels.subarray(y * width, (y + 1) * width);
  const alike = (a: Uint8Array, b: Uint8Array) =>
    a.every((shade, x) => Math.abs(shade - b[x]!) <= NOISE / 2);
  const runs: Rows[] = [];
  for (let y = within.y; y < within.y + within.height; y++) {
    const run = runs.at(-1);
    if (run && alike(row(run.y), row(y))) run.height++;
    else runs.push({ y, height: 1 });
  }
  // The rows at a run's ends can hold the faint edge of what lies beyond.
  return runs
    .map(run => ({ y: run.y + 2, height: run.height - 4 }))
    .filter(run => run.height > within.height / 50)
    .sort((a, b) => b.height - a.height)
    .slice(0, 2)
    .sort((a, b) => a.y - b.y);
}
