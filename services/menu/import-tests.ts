import { IMPORT_BATCH, menuCalls } from '@/lib/menu/contract';
import type { LabTest } from '@/lib/menu/lab-test';
import { inBatches } from '@/services/session/in-batches';
import type { Session } from '@/services/session/session';

/** Stores whole tests a batch at a time, so sending any of them again does no harm. */
export async function importTests(
  { call, ports }: Session,
  fileName: string,
  tests: LabTest[],
  onProgress: (sent: number) => void
) {
  const whole = { importId: ports.newId(), fileName, total: tests.length };
  await inBatches(tests, IMPORT_BATCH, (batch, sent) => {
    onProgress(sent);
    return call(menuCalls.importTests, { ...whole, sent, tests: batch });
  });
}
