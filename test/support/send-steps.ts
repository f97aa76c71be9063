import { addSamples } from '@/dev/lab/samples';
import { HOUR } from '@/lib/time';

import { button } from './browser';

/** Ready reports LV-1, LV-2 and so on, which the queue takes in that order. */
export const addReportsToSend = (lab, patients) =>
  addSamples(
    patients.map((patient, n) => ({
      clientAccountId: lab.lakeview.id,
      code: `LV-${n + 1}`,
      patientMobile: `+91987654321${n + 1}`,
      collectedAt: Date.now() - (n + 1) * HOUR,
      steps: ['receive', 'publish'],
      ...patient,
    }))
  );

/** Taps a button, and answers the stand-in that it opens. Resolves to what that showed. */
export async function handOver(page, way, answer = 'Done') {
  await button(page, way).click();
  const sheet = page.locator('dialog.share-sheet');
  const shown = await sheet.innerText();
  await button(sheet, answer).click();
  return shown;
}
