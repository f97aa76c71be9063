import type { Device } from '@/ports/device';

import { createFiles } from './files';
import { images } from './images';
import { PdfView } from './PdfView';
import { pick } from './pick';
import { printThrough } from './print';
import { Scanner } from './Scanner';
import { sharing } from './sharing';

/** A phone's device, played by a browser. Phones that share an origin need different names. */
export function createBrowserDevice(phoneName: string, toolsUrl: string): Device {
  const printToPdf = printThrough(toolsUrl);
  return { files: createFiles(phoneName), pick, images, sharing, printToPdf, PdfView, Scanner };
}
