import { expect } from '@playwright/test';

import { button, field } from './browser';

/** Fills the open booking form with the first test that it offers, and taps Book and next. */
export async function bookPatient(page, { name, code }) {
  await field(page, "Patient's name").fill(name);
  await page.getByRole('checkbox').first().click();
  await field(page, 'Tube label').fill(code);
  await button(page, 'Book and next').click();
  await expect(field(page, 'Tube label')).toHaveValue('');
}
