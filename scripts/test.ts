import { startBrowserLab } from './support/browser-lab';
import { main, run } from './support/processes';

const jest = (...args: string[]) => run('jest', ['--forceExit', '--selectProjects', ...args]);

main(async () => {
  await jest('lib', 'ios', 'android', 'release');
  await startBrowserLab();
  // These share one set of emulators, so they take turns.
  await jest('server', '--runInBand');
  await run('playwright', ['test', '--project=flows']);
  // Last, since it looks at every query that the others made.
  await jest('indexes');
});
