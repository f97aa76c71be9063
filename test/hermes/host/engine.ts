import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT, SetupError } from '@/scripts/support/processes';

const BUILDS = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES = join(ROOT, 'node_modules/hermes-engine-cli', BUILDS[process.platform] ?? '');

/** Why Hermes cannot run here, or null if it can. Its package has builds for x86-64 only. */
export const whyNoHermes = () =>
  spawnSync(HERMES, ['--version']).status === 0
    ? null
    : `hermes-engine-cli has no build that runs on this computer (${process.platform}, ${process.arch}).`;

/** Runs a bundle, optimised as a release is, and hands on each value that it gives to `report`. */
export async function runOnHermes(bundle: string, onReport: (value) => void) {
  const child = spawn(HERMES, ['-O', '-w', '-Xmicrotask-queue', bundle], {
    stdio: ['ignore', 'pipe', 'inherit'],
    // The zone that its stand-in for Intl reports.
    env: { ...process.env, TZ: 'UTC' },
  });
  const stop = () => child.kill();
  process.once('exit', stop);
  createInterface(child.stdout).on('line', line =>
    line.startsWith('report ') ? onReport(JSON.parse(line.slice(7))) : console.log(line)
  );
  const [code] = await once(child, 'close');
  process.off('exit', stop);
  if (code !== 0) throw new SetupError('Hermes stopped with an error.');
}
