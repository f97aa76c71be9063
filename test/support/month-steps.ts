import { expect } from '@playwright/test';

import { button, tab, text } from './browser';

export async function openMonth(page) {
  await tab(page, 'Profile').click();
  await button(page, /^The month/).click();
  await expect(button(page, 'Month before')).toBeVisible();
}

/** Makes the statement that the open sheet describes. */
export async function makeStatement(page, format) {
  await page.getByRole('radio', { name: format, exact: true }).click();
  await button(page, 'Make statement').click();
  await expect(text(page, 'The statement is ready')).toBeVisible({ timeout: 240_000 });
}

/** Taps a button that opens the share sheet, and gives the first file that it offers. */
export async function sharedFile(page, name) {
  await button(page, name).click();
  const sheet = page.locator('dialog.share-sheet');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link').first().click(),
  ]);
  await button(sheet, 'Done').click();
  return download;
}
