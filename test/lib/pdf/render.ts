import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

// pdf.js judges the results, as a viewer that had no part in making them. It is an ES module,
// which Jest cannot load, so it runs in a worker.
const worker = new Worker(path.join(__dirname, 'render-worker.mjs'));
worker.unref();

/** Each page as a viewer shows it, at one pixel to the point. */
export async function render(pdf: Uint8Array) {
  worker.postMessage(pdf);
  const [pages] = await once(worker, 'message');
  return pages.map(({ width, height, rgba }) => ({
    width,
    height,
    /** How many pixels have a colour, and the edges around them, from the page's top left. */
    find(colour: string, tolerance = 40) {
      const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
      const { abs, max, min } = Math;
      let [left, top, right, bottom, count] = [width, height, 0, 0, 0];
      for (let y = 0, at = 0; y < height; y++) {
        for (let x = 0; x < width; x++, at += 4) {
          const off = max(abs(rgba[at] - red), abs(rgba[at + 1] - green), abs(rgba[at + 2] - blue));
          if (off > tolerance) continue;
          left = min(left, x);
          top = min(top, y);
          right = max(right, x + 1);
          bottom = y + 1;
          count++;
        }
      }
      return { left, top, right, bottom, count, width: right - left, height: bottom - top };
    },
  }));
}

/** Matches a measure to within a few pixels. */
export const about = (value: number, pixels = 3) => expect.closeTo(value, -Math.log10(2 * pixels));
