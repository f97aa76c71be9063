import { TEST_PORT } from '@/dev/addresses';

import { localPorts } from './support/emulator-env';
import { ensureEmulators } from './support/emulators';
import { chromiumOptions } from './support/machine';
import { main, run } from './support/processes';
import { buildWebApp, serveWebApp } from './support/web-app';

const ports = localPorts(TEST_PORT);
const jest = (...args: string[]) => run('jest', ['--forceExit', '--selectProjects', ...args]);

/** In turn, since the bundler's runs share NativeWind's cache. */
async function bundle() {
  await jest('release', '--runInBand');
  await buildWebApp();
}

async function testWithoutBrowser() {
  await ensureEmulators(ports);
  await jest('lib', 'ios', 'android');
  // These share one set of emulators.
  await jest('server', '--runInBand');
}

main(async () => {
  chromiumOptions();
  await Promise.all([bundle(), testWithoutBrowser()]);
  await serveWebApp(ports);
  await run('playwright', ['test', '--project=flows']);
  // Last, since it looks at every query that the others made.
  await jest('indexes');
});
