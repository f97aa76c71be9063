import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';

import type { NotifyPrefs } from '@/lib/people/profile';
import { explainRefusal, withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

/** The profile and the copy that others read change together. */
export function rename({ db, user }: Session, displayName: string) {
  const change = withFormat({ displayName, updatedAt: serverTimestamp() });
  return writeBatch(db)
    .update(doc(db, 'users', user.id), change)
    .update(doc(db, 'names', user.id), change)
    .commit()
    .catch(explainRefusal(db));
}

export const setNotifyPref = ({ db, user }: Session, pref: keyof NotifyPrefs, on: boolean) =>
  updateDoc(
    doc(db, 'users', user.id),
    withFormat({
      [`notifyPrefs.${pref}`]: on,
      updatedAt: serverTimestamp(),
    })
  ).catch(explainRefusal(db));
