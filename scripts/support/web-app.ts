import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { LOOPBACK, type LocalPorts } from '@/dev/addresses';

import { servePrinting } from './print-server';
import { EXPO_ENV, ROOMY_NODE, ROOT, run } from './processes';

const BUILD = join(ROOT, 'dev/dist');

/** pdf.js cannot pass through Metro, so the browser loads it as plain files. */
export function copyPdfViewer() {
  const copy = (from: string, to: string) =>
    cpSync(join(ROOT, 'node_modules/pdfjs-dist', from), join(ROOT, 'dev/public/pdfjs', to), {
      recursive: true,
    });
  for (const file of ['pdf', 'pdf.worker']) copy(`legacy/build/${file}.min.mjs`, `${file}.mjs`);
  for (const folder of ['standard_fonts', 'wasm']) copy(folder, folder);
}

/** The browser entry as an optimised build, for tests, screenshots and benchmarks. */
export async function buildWebApp(...options: string[]) {
  // Set this to run again on the last build, when only a test has changed.
  if (process.env.VIALINE_SKIP_BUILD) return;
  console.log('Building the app for the browser…');
  copyPdfViewer();
  await run('expo', ['export', '--platform', 'web', ...options, '--output-dir', 'dist', 'dev'], {
    env: { ...EXPO_ENV, ...ROOMY_NODE },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function serveWebApp(ports: LocalPorts) {
  await servePrinting(ports);
  await once(
    createServer(sirv(BUILD, { single: true, etag: true, maxAge: 3600 })).listen(
      ports.app,
      LOOPBACK
    ),
    'listening'
  );
}
