import { parseArgs } from 'node:util';

import { attempt } from 'es-toolkit/util/attempt';

import { hasRulesFor } from '@/functions/migration/deployed-rules';
import { FORMAT } from '@/lib/format';

import { main, SetupError } from './support/processes';
import { isDryRun, onProject } from './support/project';

const OPTIONS = {
  project: { type: 'string' },
  'time-zone': { type: 'string' },
  'dry-run': { type: 'boolean' },
} as const;

/** Rewrites the terminal's last line. A log file gets only the totals. */
function showProgress(text: string) {
  if (!process.stdout.isTTY) return;
  process.stdout.clearLine(0);
  process.stdout.write(`${text}\r`);
}

main(async () => {
  const [, given] = attempt(() => parseArgs({ options: OPTIONS }).values);
  if (!given?.project) {
    throw new SetupError(
      'Usage: npm run migrate -- --project PROJECT_ID [--time-zone ZONE] [--dry-run]'
    );
  }
  const dryRun = isDryRun(given);
  await onProject(given.project, async ({ id }) => {
    // The old release's server would go on storing the old shapes in a migrated project.
    if (!dryRun && !(await hasRulesFor(id, FORMAT))) {
      throw new SetupError(`${id} does not run this release. Deploy it, then migrate.`);
    }
    const { migrate } = await import('@/functions/migration/migrate');
    const { settleTimeZone } = await import('@/functions/migration/time-zone');
    await settleTimeZone(given['time-zone'], dryRun);
    await migrate({
      dryRun,
      onPage: (collection, read) => showProgress(`  ${collection}: ${read} read`),
      log(line) {
        showProgress('');
        console.log(line);
      },
    });
  });
});
