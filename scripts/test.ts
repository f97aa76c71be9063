import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PORT } from '@/dev/addresses';

import { localPorts } from './support/emulator-env';
import { ensureEmulators } from './support/emulators';
import { chromiumOptions } from './support/machine';
import { main, ROOT, run } from './support/processes';
import { buildWebApp, serveWebApp } from './support/web-app';

const ports = localPorts(TEST_PORT);
/** One file at a time, in a worker that is replaced before it runs out of memory. */
const jest = (...projectsAndOptions: string[]) =>
  run('jest', [
    '--forceExit',
    '--maxWorkers=1',
    '--workerIdleMemoryLimit=1GB',
    '--selectProjects',
    ...projectsAndOptions,
  ]);

/** The Firestore emulator can lose a write that lands just as a listener starts. */
const EMULATOR_RETRIES = 2;

/** A file that fails is run again whole, since its tests share one laboratory. */
async function testServer(only: string[] = [], retries = EMULATOR_RETRIES): Promise<void> {
  const report = join(ROOT, '.work/server-tests.json');
  rmSync(report, { force: true });
  await jest('server', '--json', `--outputFile=${report}`, ...only).catch(error => {
    const files: { name: string; status: string }[] = JSON.parse(
      readFileSync(report, 'utf8')
    ).testResults;
    const failed = files.filter(it => it.status === 'failed').map(it => it.name);
    if (failed.length === 0 || retries === 0) throw error;
    console.warn(`Running these again:\n${failed.join('\n')}`);
    return testServer(['--runTestsByPath', ...failed], retries - 1);
  });
}

/** In turn, since they share one set of emulators. */
async function testOnEmulators(webApp: Promise<void>) {
  await ensureEmulators(ports);
  await testServer();
  await webApp;
  await serveWebApp(ports);
  await run('playwright', ['test', '--project=flows', `--retries=${EMULATOR_RETRIES}`]);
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
