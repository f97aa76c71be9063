import { delay } from 'es-toolkit/promise/delay';
import { GrpcStatus } from 'firebase-admin/firestore';

import { readStoredFormat, writeRestoreStage } from '@/functions/core/format';
import { users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import type { DatedAct } from '@/lib/lasting-act';
import { countOf } from '@/lib/text';
import { DAY } from '@/lib/time';

import { readOldDatabase } from './old-database';
import type { RecordStore, RestoreRecord } from './record';

interface Options {
  backupAt: number;
  store: RecordStore;
  /** The acts in the functions' log since a time. */
  readLog(since: number): Promise<DatedAct[]>;
  /** Resolves once calls that began before the closing have ended, and are in the log. */
  settle(): Promise<unknown>;
  /** The database that is there now is the backup's, and the old one is gone. */
  alreadyRestored?: boolean;
  dryRun?: boolean;
  log(line: string): void;
}

/** Unless the project's owner has chosen otherwise. */
const LOG_KEPT_FOR = 30 * DAY;
const LOOK_EVERY = 1000;
/** Deleted, or not yet back. Any other failure, such as a lack of rights, proves neither. */
const AWAY = [GrpcStatus.NOT_FOUND, GrpcStatus.FAILED_PRECONDITION];

const readFormatUnlessAway = () =>
  readStoredFormat().catch(error => (AWAY.includes(error.code) ? null : Promise.reject(error)));

async function gather(record: RestoreRecord, hasOldDatabase: boolean, { readLog }: Options) {
  const { backupAt, todo } = record;
  try {
    record.acts = await readLog(backupAt);
  } catch (error) {
    const why = `The functions’ log could not be read. ${(error as Error).message}`;
    if (!hasOldDatabase) throw new AppError('conflict', `${why} Nothing else is left to go by.`);
    todo.push(`${why} Acts that the old database had lost are not reapplied.`);
  }
  if (Date.now() - backupAt > LOG_KEPT_FOR) {
    todo.push(
      'The backup is over 30 days old, so the log may no longer hold the first acts after it.'
    );
  }
  if (hasOldDatabase) return readOldDatabase(record);
  todo.push(
    'The old database was gone, so the work that was lost cannot be listed. Check open critical ' +
      'results, deletion requests, prices and discount caps against your own records.'
  );
}

/** Closes the laboratory, and saves what must outlast its database. A saved record is never replaced. */
export async function closeForRestore(options: Options): Promise<RestoreRecord> {
  const { backupAt, store, alreadyRestored, dryRun, log } = options;
  const saved = store.read();
  if (saved && saved.backupAt !== backupAt) {
    const time = new Date(saved.backupAt).toISOString();
    throw new AppError('conflict', `A restore from the backup of ${time} is under way. Finish it.`);
  }
  const stored = await readFormatUnlessAway();
  // A run that was cut off has closed it already, and phones know it by that id.
  const begun = stored?.restoring && stored.restoreId;
  const restoreId =
    saved?.restoreId ?? (begun || Math.max(Date.now(), (stored?.restoreId ?? 0) + 1));
  if (stored && !dryRun && (alreadyRestored || !saved)) {
    await writeRestoreStage(restoreId, alreadyRestored ? 'restored' : 'closed');
    log('The laboratory is closed.');
  }
  if (saved) return saved;

  if (!dryRun) await options.settle();
  const record: RestoreRecord = {
    ...{ restoreId, backupAt, acts: [], samples: [] },
    ...{ accounts: [], userNames: {}, todo: [] },
  };
  await gather(record, stored !== null && !alreadyRestored, options);
  const { acts, samples, todo } = record;
  log(`Found ${countOf(acts.length, 'act')} and ${countOf(samples.length, 'changed sample')}.`);
  todo.forEach(line => log(`  ${line}`));
  if (!dryRun) store.write(record);
  return record;
}

/**
 * A backup holds an open laboratory. This waits until it has taken the old database's place, and
 * closes it as soon as it answers.
 */
export async function closeOnceRestored({ restoreId }: RestoreRecord, log: Options['log']) {
  for (let lastFailure = ''; ; await delay(LOOK_EVERY)) {
    try {
      const stored = await readStoredFormat();
      if (stored.restoreId === restoreId) {
        if (stored.restoring !== 'closed') return;
      } else if (!(await users.limit(1).get()).empty) {
        return await writeRestoreStage(restoreId, 'restored');
      }
    } catch (error) {
      const { message } = error as Error;
      if (message !== lastFailure) log(`Still waiting. Firestore says: ${message}`);
      lastFailure = message;
    }
  }
}
