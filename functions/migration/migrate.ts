import { groupBy } from 'es-toolkit/array/groupBy';

import { readStoredFormat, writeStoredFormat } from '@/functions/core/format';
import { AppError } from '@/lib/errors';
import { FORMAT, formatGap } from '@/lib/format';

import type { Pass, Step } from './pass';
import { STEPS } from './steps';
import { sweep, type SweepOptions } from './sweep';

interface Options extends SweepOptions {
  /** Gets each line of the account of what was done. */
  log?(line: string): void;
}

const MOST_SWEEPS = 4;
const FAILURES_SHOWN = 20;

/**
 * Nothing remembers how far a run came. A collection is done once a whole sweep finds nothing to
 * change, which also catches a late write of the old release's on a page already passed.
 */
async function migrateCollection(collection: string, passes: Pass[], options: Options) {
  const { dryRun, log } = options;
  for (let sweeps = 1; sweeps <= MOST_SWEEPS; sweeps++) {
    const { read, changed, byPass, failures } = await sweep(collection, passes, options);
    if (sweeps === 1 || changed > 0) {
      log?.(`  ${collection}: ${read} read, ${changed} ${dryRun ? 'to change' : 'changed'}`);
      byPass.forEach((count, { summary }) => log?.(`    ${summary}: ${count}`));
    }
    if (dryRun || changed === 0 || failures.length > 0) return failures;
  }
  return [`${collection}: still changing. Are the old release's functions still deployed?`];
}

async function takeStep({ format, passes }: Step, options: Options) {
  options.log?.(`From format ${format - 1} to ${format}:`);
  let failures: string[] = [];
  for (const [collection, own] of Object.entries(groupBy(passes, pass => pass.collection))) {
    failures = failures.concat(await migrateCollection(collection, own, options));
    // A later collection's passes may read this one.
    if (failures.length > 0 && !options.dryRun) break;
  }
  if (failures.length === 0) return;
  const heading = `${failures.length} could not be migrated. Mend them, and run this again.`;
  throw new AppError('invalid', [heading, ...failures.slice(0, FAILURES_SHOWN)].join('\n  '));
}

/**
 * Takes the project to this release's format. The laboratory is closed to calls and writes from
 * the start until the last step is through, also if the run is cut off.
 */
export async function migrate(options: Options = {}, steps = STEPS) {
  const { dryRun, log } = options;
  const stored = await readStoredFormat();
  if (formatGap(stored) === 'app_behind') {
    throw new AppError('conflict', 'A newer release has migrated this project. Use that release.');
  }
  for (const step of steps.filter(({ format }) => format > stored.format)) {
    if (!dryRun) await writeStoredFormat(step.format - 1, FORMAT);
    await takeStep(step, options);
    if (!dryRun) continue;
    if (step.format < FORMAT) log?.('The later steps build on this one, so they were not tried.');
    return log?.('This was a dry run. Nothing was written.');
  }
  if (formatGap(stored) && !dryRun) await writeStoredFormat(FORMAT);
  log?.(`The project is at format ${FORMAT}.`);
}
