import { DAY } from '@/lib/time';

import { db } from './firestore';

/**
 * Lets a user write a list, which its contract has checked, into one record of their own in this
 * collection. The copy is named as in firestore.rules, and no record's id holds a dot.
 */
export const passListFor =
  (collection: 'quotes' | 'bookings') =>
  async ({ id, list }: { id: string; list: object[] }, user: { id: string }) => {
    const copy = db.doc(`checkedLists/${collection}.${id}.${user.id}`);
    await copy.set({ list, expiresAt: new Date(Date.now() + DAY) });
  };
