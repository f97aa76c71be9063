import { chunk } from 'es-toolkit/array/chunk';

import { IMPORT_BATCH, menuCalls } from '@/lib/menu/contract';
import type { LabTest } from '@/lib/menu/lab-test';
import type { Session } from '@/services/session/session';

/** Stores whole tests a batch at a time, so sending any of them again does no harm. */
export async function importTests(
  { call, ports }: Session,
  fileName: string,
  tests: LabTest[],
  onProgress: (sent: number) => void
) {
  const whole = { importId: ports.newId(), fileName, total: tests.length };
  let sent = 0;
  for (const batch of chunk(tests, IMPORT_BATCH)) {
    onProgress(sent);
    await call(menuCalls.importTests, { ...whole, sent, tests: batch });
    sent += batch.length;
  }
}
