import type { Device } from '@/ports/device';

import { deferred } from './deferred';
import { files } from './files';
import { images } from './images';
import { pick } from './pick';
import { sharing } from './sharing';

/** The print, PDF and camera libraries load on first use, so they cost nothing at start-up. */
export const phoneDevice: Device = {
  files,
  pick,
  images,
  sharing,
  printToPdf: async (html, name) => (await import('./print')).printToPdf(html, name),
  PdfView: deferred(async () => (await import('./PdfView')).PdfView),
  Scanner: deferred(async () => (await import('./Scanner')).Scanner),
};
