import { expect } from '@playwright/test';

import { button, field, tab } from './browser';

/** The row of each sample whose whole code fits this pattern. */
export const card = (page, code) =>
  page
    .getByRole('button')
    .filter({ has: page.getByTestId('sample-code').filter({ hasText: new RegExp(`^${code}$`) }) });
/** A test's row on Sample Detail. */
export const testRow = (page, name) =>
  page.getByTestId('test-row').filter({ hasText: name, visible: true });
export const trayOf = page =>
  page.evaluate(() => window.tray.map(({ title, body }) => `${title}: ${body}`));

export async function findAtDesk(page, code) {
  await tab(page, 'Desk').click();
  await field(page, 'Name, code or mobile').fill(code);
  await expect(button(page, 'Publish many')).toBeHidden();
  await expect(card(page, '[A-Z]+-\\d+')).toHaveCount(1);
  await expect(card(page, code)).toBeVisible();
}

/** Opens one of the tools behind the Desk's plus button. */
export async function openDeskTool(page, name) {
  await button(page, 'New').click();
  await button(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}

/** Opens the sheet that adds a test or asks for one, and chooses these. */
export async function chooseFurtherTests(page, action, ...names) {
  await button(page, action).click();
  const sheet = page.getByRole('dialog');
  for (const name of names) {
    await field(sheet, 'Test name, code or alias').fill(name);
    await button(sheet, `Add ${name}`).click();
  }
  await button(sheet, /^Go on with/).click();
  return sheet;
}

/** Taps a button that asks for a reason, and gives one. */
export async function giveReason(page, verb, reason, note) {
  await button(page, verb).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: reason }).click();
  if (note) await field(sheet, 'Note to the client (optional)').fill(note);
  await button(sheet, verb).click();
  await expect(sheet).toBeHidden();
}

export async function dismissBanners(page) {
  while ((await button(page, 'Dismiss').count()) > 0) {
    await button(page, 'Dismiss')
      .first()
      .click({ timeout: 1000 })
      .catch(() => {});
  }
}

export async function openShareSheet(page) {
  await button(page, 'Send to patient').click();
  return page.getByRole('dialog', { name: 'Share sheet' });
}

export const scanOf = (page, code) =>
  page.getByTestId('scan').filter({ hasText: code, visible: true });

export async function enterCodes(page, codes) {
  await field(page, 'Sample codes').fill(codes);
  await page.keyboard.press('Enter');
}

/** Fills in all that a registration needs besides its code, and taps this button. */
export async function registerPatient(page, name, verb) {
  await button(page, /^Account:/).click();
  await button(page.getByRole('dialog'), /Lakeview/).click();
  await field(page, "Patient's name").fill(name);
  await button(page, 'Add tests').click();
  await button(page.getByRole('dialog'), /^Add /).first().click();
  await button(page, 'Done').click();
  await button(page, verb).click();
}
