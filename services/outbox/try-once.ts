import { runTransaction, type Transaction } from 'firebase/firestore';

import { explainRefusal } from '@/services/session/format';
import type { Session } from '@/services/session/session';
import { explainLockOut } from '@/services/session/standing';

/** Offline, a plain write would wait inside Firestore, beyond cancelling. A transaction fails. */
export const tryOnce = <T>(session: Session, work: (tx: Transaction) => T) =>
  runTransaction(session.db, async tx => await work(tx), { maxAttempts: 1 })
    .catch(explainRefusal(session.db))
    .catch(explainLockOut(session));
