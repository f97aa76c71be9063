import type { Device } from '@/ports/device';

import { files } from './files';
import { images } from './images';
import { lazyComponent } from './lazy-component';
import { pick } from './pick';
import { sharing } from './sharing';

/** The print, PDF and camera libraries load on first use, so they cost nothing at start-up. */
export const phoneDevice: Device = {
  files,
  pick,
  images,
  sharing,
  printToPdf: async (html, name) => (await import('./print')).printToPdf(html, name),
  PdfView: lazyComponent(async () => (await import('./PdfView')).PdfView),
  Scanner: lazyComponent(async () => (await import('./Scanner')).Scanner),
};
