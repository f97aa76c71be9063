import { db, serverTime } from '@/functions/core/firestore';
import { codeKey } from '@/lib/codes';
import type { LabTest } from '@/lib/schemas/lab-test';

export async function writeTests(tests: LabTest[]) {
  const batch = db.batch();
  for (const test of tests) {
    batch.set(db.collection('tests').doc(codeKey(test.code)), { ...test, updatedAt: serverTime() });
  }
  await batch.commit();
}
