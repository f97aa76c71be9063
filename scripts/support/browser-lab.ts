import { TEST_PORT } from '@/dev/addresses';

import { localPorts } from './emulator-env';
import { ensureEmulators, warmFunctions } from './emulators';
import { chromiumOptions } from './machine';
import { buildWebApp, serveWebApp } from './web-app';

/** Everything that a browser test needs: warm emulators, and the app built and served. */
export async function startBrowserLab(functionsEntry?: string) {
  const ports = localPorts(TEST_PORT);
  chromiumOptions();
  await Promise.all([
    ensureEmulators(ports, { functionsEntry }).then(() => warmFunctions(ports)),
    buildWebApp(),
  ]);
  await serveWebApp(ports);
}
