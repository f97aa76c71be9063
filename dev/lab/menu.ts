import { chunk } from 'es-toolkit/array/chunk';

import { DEMO_MENU } from '@/dev/demo/menu';
import { db } from '@/functions/core/firestore';
import { writeTests } from '@/functions/menu/write-tests';
import { IMPORT_BATCH } from '@/lib/menu/contract';
import type { LabTest } from '@/lib/menu/lab-test';

const EVERYDAY_CODES = ['LIP', 'A1C', 'GLU-F', 'CBC', 'ESR', 'TFT', 'VITD', 'NS1', 'LFT', 'RFT'];

export const EVERYDAY_TESTS = DEMO_MENU.filter(test => EVERYDAY_CODES.includes(test.code));

export async function addTests(tests: LabTest[] = EVERYDAY_TESTS) {
  for (const batch of chunk(tests, IMPORT_BATCH)) {
    await db.runTransaction(tx => writeTests(tx, batch));
  }
}

/** A menu repeated to a size, each copy with its own codes and a number in its names. */
export const grownTo = (size: number, menu: LabTest[] = DEMO_MENU): LabTest[] =>
  Array.from({ length: Math.ceil(size / menu.length) }, (_, copy) =>
    menu.map(test =>
      copy ? { ...test, code: `${test.code}/${copy}`, name: `${test.name} ${700 + copy}` } : test
    )
  )
    .flat()
    .slice(0, size);
