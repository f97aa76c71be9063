import { refreshThread } from '@/functions/chat/threads';
import type { Actor } from '@/functions/core/actor';
import { readStoredFormat, writeRestoreStage } from '@/functions/core/format';
import { accounts } from '@/functions/core/records';
import { enrolSystemActor } from '@/functions/people/system-actor';
import { AppError } from '@/lib/errors';
import { FORMAT, type RestoreStage } from '@/lib/format';
import { systemId } from '@/lib/people/profile';

import { reapplyDeletions } from './deletions';
import { markWrongFiles } from './files';
import { reapplyKeys } from './keys';
import { reapplyUnsends } from './messages';
import { addMissingAccounts, followSignIns, setAccounts } from './people';
import type { RecordStore, RestoreRecord } from './record';
import type { Run } from './run';
import { reapplyToSamples } from './samples';

interface Options {
  store: RecordStore;
  dryRun?: boolean;
  log(line: string): void;
}

const ACTOR: Actor = {
  id: systemId('restore'),
  accounts: 'all',
  rights: ['withdrawReports', 'raiseCriticals', 'correctSamples', 'transferSamples'],
};

/** The saved record, if the database is the restored one and has come as far as one of these stages. */
async function recordAt(store: RecordStore, stages: RestoreStage[], otherwise: string) {
  const [record, stored] = [store.read(), await readStoredFormat()];
  if (!record)
    throw new AppError('conflict', 'No restore was begun on this computer. Run close first.');
  if (stored.restoreId !== record.restoreId || stored.restoring === 'closed') {
    throw new AppError(
      'conflict',
      'The restored database has not been closed yet. Run close again.'
    );
  }
  if (stored.format !== FORMAT || stored.migratingTo !== null) {
    throw new AppError(
      'conflict',
      `The backup is not at format ${FORMAT}. Run npm run migrate first.`
    );
  }
  if (!stages.some(it => it === stored.restoring)) throw new AppError('conflict', otherwise);
  return record;
}

function startRun(record: RestoreRecord, { store, dryRun, log }: Options, refusals: string[]): Run {
  return {
    record,
    actor: ACTOR,
    async step(what, work) {
      try {
        if (!dryRun) await work();
        log(`  ${what}`);
        return true;
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        refusals.push(`Refused: ${what}. ${error.message}`);
        return false;
      }
    },
    leave(what) {
      if (record.todo.includes(what)) return;
      record.todo.push(what);
      if (!dryRun) store.write(record);
    },
  };
}

/** Does again in the restored database what must last. Resolves to all that is left to people. */
export async function reapply(options: Options): Promise<string[]> {
  const { store, dryRun } = options;
  const record = await recordAt(store, ['restored', 'reapplied'], 'The laboratory is open again.');
  const [refusals, earlier] = [[] as string[], record.todo.length];
  const run = startRun(record, options, refusals);
  if (!dryRun) await enrolSystemActor('restore', 'Restore from a backup', ACTOR);

  // Deletions come first, so that nobody who is gone is notified. A sample moves only to an open account.
  await reapplyDeletions(run);
  await addMissingAccounts(run);
  await setAccounts(run, true);
  await followSignIns(run);
  const lostSamples = await reapplyToSamples(run);
  await markWrongFiles(run);
  await setAccounts(run, false);
  await reapplyKeys(run);
  await reapplyUnsends(run);

  if (!dryRun) {
    // A message may have been in the backup before its trigger had run.
    for (const { id } of (await accounts.select().get()).docs) await refreshThread(id);
    await writeRestoreStage(record.restoreId, 'reapplied');
  }
  return [
    ...refusals,
    ...record.todo.slice(earlier),
    ...lostSamples,
    ...record.todo.slice(0, earlier),
  ];
}

/** Lets phones and lab systems in again, once `checkReady` has passed. */
export async function openAfterRestore(
  store: RecordStore,
  dryRun: boolean,
  checkReady: () => Promise<void>
) {
  const { restoreId, restoring } = await readStoredFormat();
  if (restoreId && !restoring && restoreId === (store.read()?.restoreId ?? restoreId)) return;
  const record = await recordAt(store, ['reapplied'], 'Run reapply first.');
  await checkReady();
  if (!dryRun) await writeRestoreStage(record.restoreId, null);
}
