import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { delay } from 'es-toolkit/promise/delay';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { restoreRecordSchema, type RecordStore } from '@/functions/restore/record';
import { parseJson } from '@/lib/json';

import { readActLog } from './support/act-log';
import { main, SetupError } from './support/processes';
import { isDryRun, onProject, type Project } from './support/project';

const USAGE = `Usage, in this order (see docs/reference/restoring.md):
  npm run restore -- close --project PROJECT_ID --backup-time TIME [--already-restored] [--dry-run]
  npm run restore -- reapply --project PROJECT_ID [--dry-run]
  npm run restore -- open --project PROJECT_ID [--unchecked] [--dry-run]`;

const readArguments = () =>
  parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      'backup-time': { type: 'string' },
      'already-restored': { type: 'boolean' },
      unchecked: { type: 'boolean' },
      'dry-run': { type: 'boolean' },
    },
  });

type Given = ReturnType<typeof readArguments>['values'];

/** The longest that a function runs, and a little for its log to arrive. */
const SETTLING_SECONDS = 150;
const { log } = console;

const recordFile = ({ id }: Project) => `restore-${id}.json`;

function recordStore(project: Project): RecordStore {
  const file = recordFile(project);
  return {
    read() {
      if (!existsSync(file)) return null;
      const record = parseJson(restoreRecordSchema, readFileSync(file, 'utf8'));
      if (!record) throw new SetupError(`${file} is damaged. Mend it, or put back a copy.`);
      return record;
    },
    // It holds patients' details, and may be the only copy of them.
    write(record) {
      writeFileSync(`${file}.new`, JSON.stringify(record, null, 2), { mode: 0o600, flush: true });
      renameSync(`${file}.new`, file);
    },
  };
}

async function close(project: Project, given: Given) {
  const backupAt = Date.parse(
    z.iso.datetime({ offset: true }).safeParse(given['backup-time']).data ?? ''
  );
  if (!(backupAt < Date.now())) {
    throw new SetupError(
      'Give --backup-time as the backup’s snapshot time, such as 2026-03-01T02:15:00Z.'
    );
  }
  const { closeForRestore, closeOnceRestored } = await import('@/functions/restore/close');
  const [dryRun, alreadyRestored] = [isDryRun(given), given['already-restored']];
  const record = await closeForRestore({
    ...{ backupAt, alreadyRestored, dryRun, log },
    store: recordStore(project),
    readLog: since => readActLog(project, since),
    async settle() {
      if (!project.google) return;
      log(`Waiting ${SETTLING_SECONDS} seconds for the last calls to end…`);
      await delay(SETTLING_SECONDS * 1000);
    },
  });
  if (dryRun) return;
  log(
    `What must last is saved in ${recordFile(project)}. Keep that file until the laboratory is open.`
  );
  if (!alreadyRestored) {
    log('Leave this running, and restore the backup from another terminal.');
    log('If that has been done already, stop this and run it with --already-restored.');
  }
  await closeOnceRestored(record, log);
  log('The restored database is closed. Deploy again, and then run reapply.');
}

async function reapply(project: Project, given: Given) {
  const { reapply } = await import('@/functions/restore/reapply');
  const dryRun = isDryRun(given);
  log(dryRun ? 'To be reapplied:' : 'Reapplied:');
  const left = await reapply({ store: recordStore(project), dryRun, log });
  log(['Not reapplied, and left to you:', ...(left.length > 0 ? left : ['Nothing.'])].join('\n  '));
  if (dryRun) return;
  const file = `restore-${project.id}.txt`;
  writeFileSync(file, left.map(line => `${line}\n`).join(''), { mode: 0o600 });
  log(`That list is also in ${file}. The laboratory stays closed until you run open.`);
}

async function open(project: Project, given: Given) {
  const { openAfterRestore } = await import('@/functions/restore/reapply');
  const { runChecks, SERVING_CHECKS } = await import('./project-checks');
  const dryRun = isDryRun(given);
  await openAfterRestore(recordStore(project), dryRun, async () => {
    if (given.unchecked || (await runChecks(project, SERVING_CHECKS, log))) return;
    throw new SetupError(
      'The laboratory stays closed. Mend this and try again, or add --unchecked.'
    );
  });
  if (dryRun) return;
  rmSync(recordFile(project), { force: true });
  log('The laboratory is open. Each phone fetches everything afresh when it next connects.');
  log(`Now run: npm run check:project -- --project ${project.id}`);
}

const STEPS = new Map(Object.entries({ close, reapply, open }));

main(async () => {
  const [, parsed] = attempt(readArguments);
  const step = parsed?.positionals.length === 1 && STEPS.get(String(parsed.positionals));
  if (!parsed?.values.project || !step) throw new SetupError(USAGE);
  await onProject(parsed.values.project, project => step(project, parsed.values));
  if (isDryRun(parsed.values)) log('This was a dry run. Nothing was written.');
});
