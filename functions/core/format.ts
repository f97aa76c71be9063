import { AppError } from '@/lib/errors';
import {
  FORMAT,
  formatGap,
  STORED_FORMAT_PATH,
  storedFormatSchema,
  type RestoreStage,
  type StoredFormat,
} from '@/lib/format';

import { db } from './firestore';

const formatRef = db.doc(STORED_FORMAT_PATH);

export const readStoredFormat = async () =>
  storedFormatSchema.parse((await formatRef.get()).data());

export const writeStoredFormat = (format: number, migratingTo: number | null = null) =>
  formatRef.set({ format, migratingTo } satisfies StoredFormat, { merge: true });

/** With no stage, the restore is over and the laboratory opens. */
export const writeRestoreStage = async (restoreId: number, restoring: RestoreStage | null) =>
  formatRef.set({ ...(await readStoredFormat()), restoreId, restoring } satisfies StoredFormat);

const UPDATE = 'Update Vialine to do this.';

/**
 * Resolves as `caller` does, if the app, this code and the stored data are all of one format. The
 * two checks run side by side, and this one's refusal comes first: a profile of another format
 * may not parse.
 */
export async function checkFormat<T>(appFormat: unknown, caller: Promise<T>): Promise<T> {
  caller.catch(() => {});
  // An app that states no format knows no such refusal. It shows this one's words, and waits.
  if (typeof appFormat !== 'number') throw new AppError('offline', UPDATE);
  if (appFormat < FORMAT) throw new AppError('wrong_format', UPDATE);
  if (appFormat > FORMAT || formatGap(await readStoredFormat())) throw new AppError('wrong_format');
  return caller;
}
