import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime } from '@/functions/core/firestore';
import { codeKey } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';
import { MENU_SUMMARY } from '@/lib/menu/menu';

export const testRef = (code: string) => db.collection('tests').doc(codeKey(code));

/** Numbers each write. Writers take turns at the summary, so a phone never skips a revision. */
export async function writeTests(tx: Transaction, tests: LabTest[]) {
  const summary = await tx.get(db.doc(MENU_SUMMARY));
  let revision: number = summary.get('revision') ?? 0;
  for (const test of tests) {
    tx.set(testRef(test.code), { ...test, revision: ++revision, updatedAt: serverTime() });
  }
  tx.set(summary.ref, { revision });
}
