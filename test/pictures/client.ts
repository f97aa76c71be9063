import { criticalBanner } from '@/test/support/critical-steps';
import { card, chooseFurtherTests } from '@/test/support/desk-steps';
import { button, expect, field, tab, text } from '@/test/support/e2e';

import { save } from './camera';

async function openSample(page, code) {
  await field(page, 'Name, code or mobile').fill(code);
  await card(page, code).filter({ visible: true }).first().click();
}

export const CENTRE_JOBS = {
  async following(page) {
    await save(page, 'samples', /^Send \d+ reports$/);
    await field(page, 'Name, code or mobile').fill('mira rao');
    await save(page, 'find', 'Similar spelling');
  },
  async sample(page) {
    await openSample(page, 'LV-240185');
    await save(page, 'sample', 'Send what is ready');
  },
  async hold(page) {
    await openSample(page, 'LV-240183');
    await save(page, 'hold', /^Fasting status not stated/);
  },
  async booking(page) {
    await button(page, 'Book a patient').click();
    await field(page, 'Mobile').fill('98450 12311');
    await page.getByRole('radio', { name: /^Nandini/ }).click();
    await page.getByRole('checkbox').filter({ visible: true }).first().click();
    await field(page, 'Doctor').fill('Dr Bhat');
    await field(page, 'Tube label').fill('LV-260905');
    await save(page, 'book', 'What to collect');
  },
  async box(page) {
    await button(page, /^Hand over \d+ bookings/).click();
    await field(page, 'Courier').fill('Suresh');
    await save(page, 'hand-over', /in the box$/);
  },
  async sending(page) {
    await button(page, /^Send \d+ reports$/).click();
    await expect(text(page, 'Send to patient')).toBeVisible();
    if (await text(page, /^Joseph Mathew/).isHidden()) await button(page, 'Skip').click();
    await save(page, 'send', 'Page 1 of 1');
  },
  async asking(page) {
    await openSample(page, 'LV-240186');
    await chooseFurtherTests(page, 'Ask to add a test', 'Lipid Profile');
    await save(page, 'ask', 'Further cost at MRP');
  },
  async prices(page) {
    await tab(page, 'Tests').click();
    await field(page, 'Test name, code or alias').fill('sugar');
    await save(page, 'tests', /^\d+ of [\d,]+ tests$/);
    for (const name of ['Lipid Profile', 'HbA1c']) {
      await field(page, 'Test name, code or alias').fill(name);
      await button(page, `Add ${name}`).click();
    }
    await button(page, /View quote/).click();
    await field(page, 'Recipient (optional)').fill('Mira Rao');
    await field(page, 'Discount').fill('10');
    await save(page, 'quote', 'Total');
  },
  async chat(page) {
    await tab(page, 'Chat').click();
    await save(page, 'chat', /^Yes, if you can confirm/);
  },
  async profile(page) {
    await tab(page, 'Profile').click();
    await save(page, 'profile', 'Allowed on this phone');
    await button(page, /^Your data/).click();
    await save(page, 'your-data', 'Will be removed');
  },
};

export const HOSPITAL_JOBS = {
  async critical(page) {
    await criticalBanner(page).click();
    await field(page, 'Full name').fill('Leela Thomas');
    await field(page, 'Passed on to (optional)').fill('Dr S. Bhat');
    await save(page, 'critical', 'Who has this result now?');
  },
  async recall(page) {
    await openSample(page, 'CH-77413');
    await save(page, 'recall', 'This report was withdrawn');
  },
};
