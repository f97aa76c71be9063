import {
  doc,
  getDocFromServer,
  serverTimestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import { AppError, toAppError } from '@/lib/errors';
import {
  FORMAT,
  formatGap,
  rulesProbePath,
  STORED_FORMAT_PATH,
  storedFormatSchema,
} from '@/lib/format';

/**
 * Every direct write goes through this, or the rules refuse it. The server's time tells this
 * write's stamp from one that an earlier write left on the document.
 */
export const withFormat = <Fields extends object>(fields: Fields) => ({
  ...fields,
  formatStamp: { format: FORMAT, at: serverTimestamp() },
});

export const isRefusal = (error: unknown) => toAppError(error).kind === 'forbidden';

const readUnlessRefused = (db: Firestore, path: string): Promise<DocumentSnapshot | null> =>
  getDocFromServer(doc(db, path)).catch(error => (isRefusal(error) ? null : Promise.reject(error)));

/** Only format 1's rules refuse this read. */
export const fetchStoredFormat = async (db: Firestore) =>
  storedFormatSchema.parse((await readUnlessRefused(db, STORED_FORMAT_PATH))?.data());

/** Rules give no reason for refusing a write. This asks whether it was the format, and rethrows. */
export const explainRefusal =
  (db: Firestore) =>
  async (error: unknown): Promise<never> => {
    if (!isRefusal(error)) throw error;
    const [stored, rulesMatch] = await Promise.all([
      fetchStoredFormat(db),
      readUnlessRefused(db, rulesProbePath(FORMAT)),
    ]);
    throw formatGap(stored) || !rulesMatch ? new AppError('wrong_format') : error;
  };
