import { TEST_PORT } from '@/dev/addresses';

import { localPorts } from './support/emulator-env';
import { ensureEmulators } from './support/emulators';
import { chromiumOptions } from './support/machine';
import { main, run } from './support/processes';
import { buildWebApp, serveWebApp } from './support/web-app';

const ports = localPorts(TEST_PORT);
/** One file at a time, in a worker that is replaced before it runs out of memory. */
const jest = (...projects: string[]) =>
  run('jest', [
    '--forceExit',
    '--maxWorkers=1',
    '--workerIdleMemoryLimit=1GB',
    '--selectProjects',
    ...projects,
  ]);

/** In turn, since they share one set of emulators. */
async function testOnEmulators(webApp: Promise<void>) {
  await ensureEmulators(ports);
  await jest('server');
  await webApp;
  await serveWebApp(ports);
  await run('playwright', ['test', '--project=flows']);
  // Last, since it looks at every query that the others made.
  await jest('indexes');
}

async function testTheRest(webApp: Promise<void>) {
  // The bundler's runs share NativeWind's cache.
  await webApp;
  await jest('release');
  await jest('lib', 'connector', 'ios', 'android');
}

main(async () => {
  chromiumOptions();
  const webApp = buildWebApp();
  await Promise.all([testOnEmulators(webApp), testTheRest(webApp)]);
});
