import { readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';

import { uniq } from 'es-toolkit/array/uniq';

import { portsFrom, TEST_PORT, type LocalPorts } from '@/dev/addresses';

import { emulatorEnv, localPorts } from './support/emulator-env';
import { ensureEmulators, warmFunctions } from './support/emulators';
import { chromiumOptions } from './support/machine';
import { main, ROOMY_NODE, ROOT, run } from './support/processes';
import { buildWebApp, serveWebApp } from './support/web-app';

// Every test empties its laboratory, so the two layers that run side by side need one each.
const serverLab = localPorts(TEST_PORT);
const browserLab = portsFrom(serverLab.app + 40);

/** One file at a time, in a worker that is replaced before it runs out of memory. */
const jest = (lab: LocalPorts, ...projectsAndOptions: string[]) =>
  run(
    'jest',
    [
      '--forceExit',
      '--maxWorkers=1',
      '--workerIdleMemoryLimit=1GB',
      '--selectProjects',
      ...projectsAndOptions,
    ],
    { env: { ...emulatorEnv(lab), ...ROOMY_NODE } }
  );

/** The Firestore emulator can lose a write that lands just as a listener starts or stops. */
const EMULATOR_RETRIES = 2;

interface Report {
  testResults: {
    name: string;
    status: string;
    assertionResults: { status: string; ancestorTitles: string[] }[];
  }[];
}

/** The tests that ran together are grouped under their files' names. */
function failedFiles({ testResults }: Report): string[] {
  return testResults
    .filter(it => it.status === 'failed')
    .flatMap(({ name, assertionResults }) => {
      if (name.endsWith('.test.ts')) return relative(ROOT, name);
      const failed = assertionResults.filter(it => it.status === 'failed');
      // An error outside every test may be any file's.
      if (failed.length === 0) return 'test/server';
      return uniq(failed.flatMap(it => it.ancestorTitles.slice(0, 1)));
    });
}

/** A file that fails is run again whole and by itself, since its tests share one laboratory. */
async function testServer(what = ['server-together'], retries = EMULATOR_RETRIES): Promise<void> {
  const report = join(ROOT, '.work/server-tests.json');
  rmSync(report, { force: true });
  await jest(serverLab, ...what, '--json', `--outputFile=${report}`).catch(error => {
    const failed = failedFiles(JSON.parse(readFileSync(report, 'utf8')));
    if (failed.length === 0 || retries === 0) throw error;
    console.warn(`Running these again:\n${failed.join('\n')}`);
    return testServer(['server', '--testPathPattern', ...failed], retries - 1);
  });
}

async function testFlows() {
  await serveWebApp(browserLab);
  await run('playwright', ['test', '--project=flows', `--retries=${EMULATOR_RETRIES}`], {
    env: emulatorEnv(browserLab),
  });
}

/** Last on its emulators, since it looks at every query that was made there. */
const testIndexes = (lab: LocalPorts) => () => jest(lab, 'indexes');

async function testTheRest() {
  await jest(serverLab, 'lib-together', 'connector', 'ios', 'android');
  await run('tsx', ['test/hermes/run.ts'], { env: ROOMY_NODE });
}

main(async () => {
  chromiumOptions();
  // Minifying is a third of the build, and a phone's bundle is not minified either.
  const webApp = buildWebApp('--no-minify');
  // Both start before either is used, since they share the functions' build and secrets.
  const labs = Promise.all([ensureEmulators(serverLab), ensureEmulators(browserLab)]);
  await Promise.all([
    labs.then(() => testServer()).then(testIndexes(serverLab)),
    Promise.all([labs.then(() => warmFunctions(browserLab)), webApp])
      .then(testFlows)
      .then(testIndexes(browserLab)),
    // The flows are the longest line, and would wait longer for a build that shared its core.
    webApp.then(testTheRest),
  ]);
});
