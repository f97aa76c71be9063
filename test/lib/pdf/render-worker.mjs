import { createRequire } from 'node:module';
import path from 'node:path';
import { parentPort } from 'node:worker_threads';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdfjs = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const standardFontDataUrl = `${pdfjs}/standard_fonts/`;

parentPort.on('message', async data => {
  const pdf = await getDocument({ data, standardFontDataUrl, verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 1 });
    const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
    const { canvas, context } = pdf.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    pages.push({
      width,
      height,
      rgba: Uint8Array.from(context.getImageData(0, 0, width, height).data),
    });
  }
  await pdf.destroy();
  parentPort.postMessage(pages);
});
