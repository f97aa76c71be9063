// Runs the checks in test/lib on Hermes, the phone's engine: `npm run test:hermes [-- PATTERN]`.

import { groupBy } from 'es-toolkit/array/groupBy';

import { main, SetupError } from '@/scripts/support/processes';

import { bundleForHermes } from './host/bundle';
import { findChecks } from './host/choose';
import { runOnHermes, whyNoHermes } from './host/engine';

main(async () => {
  const obstacle = whyNoHermes();
  if (obstacle) return console.warn(`Skipped the checks on Hermes: ${obstacle}`);

  const checks = (await findChecks()).filter(({ file }) => file.match(process.argv[2] ?? ''));
  const { run = [], ...leftOut } = groupBy(checks, it => it.leftOut ?? 'run');
  for (const [why, files] of Object.entries(leftOut)) {
    const names = files.map(({ file }) => file.replace(/^test\/lib\/|\.test\.ts$/g, ''));
    console.log(`Not run on Hermes, since they ${why}: ${names.join(', ')}`);
  }

  const loaders = run.map(({ file }) => `['${file}', () => require('@/${file}')]`);
  const script = `require('@/test/hermes/inside/run-files').runFiles([${loaders}]);`;
  const results = [];
  await runOnHermes(await bundleForHermes('checks', script), result => {
    results.push(result);
    const { file, failures, seconds } = result;
    console.log(`${failures.length > 0 ? 'FAIL' : 'PASS'} hermes ${file} (${seconds} s)`);
    for (const failure of failures) console.log(`\n  ● ${failure}\n`);
  });

  const passed = results.reduce((sum, it) => sum + it.passed, 0);
  const failed = results.flatMap(it => it.failures).length;
  console.log(`Hermes: ${passed} passed and ${failed} failed, in ${results.length} files.`);
  // Hermes ends without a word when all that is left is a promise that nothing will settle.
  if (results.length < run.length) throw new SetupError(`${run[results.length].file} never ended.`);
  if (failed > 0 || passed === 0) throw new SetupError('The checks failed on Hermes.');
});
