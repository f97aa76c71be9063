import { DEMO_MENU } from '@/dev/demo/menu';
import { db } from '@/functions/core/firestore';
import { writeTests } from '@/functions/menu/write-tests';
import { IMPORT_BATCH } from '@/lib/contract/menu';
import { inGroupsOf } from '@/lib/lists';
import type { LabTest } from '@/lib/schemas/lab-test';

const EVERYDAY_CODES = ['LIP', 'A1C', 'GLU-F', 'CBC', 'ESR', 'TFT', 'VITD', 'NS1', 'LFT', 'RFT'];

export const EVERYDAY_TESTS = DEMO_MENU.filter(test => EVERYDAY_CODES.includes(test.code));

export async function addTests(tests: LabTest[] = EVERYDAY_TESTS) {
  for (const batch of inGroupsOf(IMPORT_BATCH, tests)) {
    await db.runTransaction(tx => writeTests(tx, batch));
  }
}
