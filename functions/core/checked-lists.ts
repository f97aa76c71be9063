import { checkedListPath } from '@/lib/checked-lists';
import { DAY } from '@/lib/time';

import { db } from './firestore';

/** Lets a user write this list, which its contract has checked, into one record of their own. */
export async function passList({ id, list }: { id: string; list: object[] }, user: { id: string }) {
  await db.doc(checkedListPath(user.id, id)).set({ list, expiresAt: new Date(Date.now() + DAY) });
}
