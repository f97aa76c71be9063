import { runTransaction, type Transaction } from 'firebase/firestore';

import { explainRefusal } from '@/services/session/format';
import type { Session } from '@/services/session/session';

/** Offline, a plain write would wait inside Firestore, beyond cancelling. A transaction fails. */
export const tryOnce = <T>({ db }: Session, work: (tx: Transaction) => T) =>
  runTransaction(db, async tx => await work(tx), { maxAttempts: 1 }).catch(explainRefusal(db));
