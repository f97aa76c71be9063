import { expect } from '@playwright/test';

import { button, field } from './browser';

export const criticalBanner = page => button(page, /Critical result for/);

/** Fills in the sheet on a sample's page, and leaves it open. */
export async function typeCritical(page, test, value, note = '') {
  await button(page, 'Raise a critical result').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: test }).click();
  await field(sheet, 'Result').fill(value);
  await field(sheet, 'Note (optional)').fill(note);
}

export async function alertClient(page) {
  await button(page, 'Alert the client').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
