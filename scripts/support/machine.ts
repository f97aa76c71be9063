import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

import { SetupError } from './processes';

export function checkJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java was not found. The Firestore emulator needs Java 17 or later.');
  }
}

export const checkPortFree = (host: string, port: number) =>
  new Promise<void>((resolve, reject) => {
    const probe = createServer().listen(port, host, () => probe.close(() => resolve()));
    probe.once('error', ({ code }: NodeJS.ErrnoException) => {
      const taken = `Port ${port} is taken. Stop what uses it, or move Vialine with VIALINE_PORT.`;
      reject(
        new SetupError(code === 'EADDRINUSE' ? taken : `${host} is not this computer's address.`)
      );
    });
  });

const DISABLED_FEATURES = [
  // Hides the loopback address from a call.
  'WebRtcHideLocalIpsWithMdns',
  // The address bar is itself a web page, which costs every new window a second.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Playwright turns these off too, but only the last such list counts.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** The first has no windows to draw, so it opens a page for much less. */
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const executablePath = [
    process.env.CHROMIUM_PATH ?? '',
    ...BROWSERS.flatMap(name => folders.map(folder => join(folder, name))),
  ].find(existsSync);
  if (!executablePath)
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      // Text is spaced as on a phone.
      '--font-render-hinting=none',
      // A made-up microphone, and calls that connect on loopback.
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  };
}
