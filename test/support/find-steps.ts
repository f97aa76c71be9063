import { addSamples } from '@/dev/lab/samples';
import { DAY } from '@/lib/time';

import { button } from './browser';

/** One patient under two spellings, a namesake, and another in a second account. */
export const addLakshmis = lab =>
  addSamples(
    [
      { code: 'LV-1', patientName: 'Laxmi Iyer', collectedAt: Date.now() - 90 * DAY },
      {
        code: 'LV-2',
        patientName: 'S.K. Lakshmi',
        patientMobile: null,
        referringDoctor: 'Dr Nair',
      },
      { code: 'LV-3', patientName: 'Lakshmi Iyer', referringDoctor: 'Dr. S. Bhat', ward: 'ICU' },
      { code: 'CH-1', patientName: 'Lakshmi Iyer', ward: 'ICU', clientAccountId: lab.hospital.id },
    ].map(story => ({ clientAccountId: lab.lakeview.id, ...story }))
  );

export async function pickFilter(page, kind, name) {
  await button(page, new RegExp(`Any ${kind}$`)).click();
  await button(
    page.getByRole('dialog', { name: `Choose a ${kind}` }),
    new RegExp(`^${name}`)
  ).click();
}

export async function filterBy(page, choices) {
  await button(page, 'Filter samples').click();
  for (const [kind, name] of Object.entries(choices)) await pickFilter(page, kind, name);
  await button(page, 'Show samples').click();
}
