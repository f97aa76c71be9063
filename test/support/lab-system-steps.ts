import { SETTINGS } from './app';
import { button, expect, field, tab, text } from './e2e';

export const question = (page, title) => page.getByRole('group', { name: title });
export const dialog = (page, title) => page.getByRole('dialog', { name: title });

/** Posts to the feed as the laboratory's system would, and gives the answer's status. */
export async function post(key, body, path = 'message') {
  const isBare = typeof body === 'string' || ArrayBuffer.isView(body);
  const response = await fetch(`${SETTINGS.feedUrl}/${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${key}`,
      'Content-Type': 'application/octet-stream',
      Connection: 'close',
    },
    body: isBare ? body : JSON.stringify(body),
  });
  await response.text();
  return response.status;
}

/** A preliminary result in the system's own codes for its client and its test. */
export const vitaminResult = (code, flag = 'N') =>
  [
    `MSH|^~\\&|LIS|MAIN|||||ORU^R01|M-${code}|P|2.5.1`,
    'PID|1||||Das^Anjali|||F',
    `ORC|RE|O-${code.slice(3)}|${code}${'|'.repeat(18)}LAKE2`,
    `OBR|1||${code}|VITD25^25-OH Vit D${'|'.repeat(21)}P`,
    `OBX|1|NM|VITD25||180|ng/mL||${flag}|||P`,
  ].join('\r');

export async function openLabSystem(admin) {
  await tab(admin, 'Admin').click();
  await button(admin, /Lab system/).click();
}

/** From the empty screen to the sheet with the new key, which it returns. */
export async function makeSource(admin) {
  await button(admin, 'Connect a lab system').click();
  await field(admin, 'Name').fill('Main laboratory');
  await button(admin, 'Make its key').click();
  const key = text(dialog(admin, 'Its address and key'), /^[\w.-]{24,}$/);
  await expect(key).toBeVisible();
  return key.innerText();
}

export async function copyKey(admin) {
  await admin.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(admin, 'Copy the key').click();
  await expect(text(admin, 'Key copied')).toBeVisible();
  await button(admin, 'Done').click();
}

export async function chooseFields(admin) {
  await admin.getByRole('radio', { name: /OBR-3$/ }).click();
  await admin.getByRole('radio', { name: /LAKE2/ }).click();
  await button(admin, 'Save').click();
}

export async function goLive(admin) {
  await button(admin, 'Go live').click();
  await button(dialog(admin, 'Go live?'), 'Go live').click();
  await expect(text(admin, 'Live')).toBeVisible();
}
