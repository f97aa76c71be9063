import type { DocumentSnapshot } from 'firebase-admin/firestore';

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

export const formatRef = db.doc(STORED_FORMAT_PATH);

export const readStoredFormat = async () =>
  storedFormatSchema.parse((await formatRef.get()).data());

export const writeStoredFormat = (format: number, migratingTo: number | null = null) =>
  formatRef.set({ format, migratingTo } satisfies StoredFormat, { merge: true });

/** With no stage, the restore is over and the laboratory opens. */
export const writeRestoreStage = async (restoreId: number, restoring: RestoreStage | null) =>
  formatRef.set({ ...(await readStoredFormat()), restoreId, restoring } satisfies StoredFormat);

const UPDATE = 'Update Vialine to do this.';

export function checkAppFormat(appFormat: unknown) {
  // An app that states no format knows no such refusal. It shows this one's words, and waits.
  if (typeof appFormat !== 'number') throw new AppError('offline', UPDATE);
  if (appFormat < FORMAT) throw new AppError('wrong_format', UPDATE);
  if (appFormat > FORMAT) throw new AppError('wrong_format');
}

/** Refuses unless the document at `formatRef` says that this code may use the data. */
export function checkStoredFormat(stored: DocumentSnapshot | undefined) {
  if (formatGap(storedFormatSchema.parse(stored?.data()))) throw new AppError('wrong_format');
}
