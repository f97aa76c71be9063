import { parseArgs } from 'node:util';

import { attempt } from 'es-toolkit/util/attempt';

import { main, SetupError } from './support/processes';
import { onProject } from './support/project';

main(async () => {
  const [, given] = attempt(() => parseArgs({ options: { project: { type: 'string' } } }).values);
  if (!given?.project) throw new SetupError('Usage: npm run check:project -- --project PROJECT_ID');
  await onProject(given.project, async project => {
    const { ALL_CHECKS, runChecks } = await import('./project-checks');
    if (await runChecks(project, ALL_CHECKS, console.log)) return;
    throw new SetupError('Mend these from the top, and run this again. Nothing was changed.');
  });
});
