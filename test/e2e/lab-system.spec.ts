import { button, expect, tab, test, text } from '@/test/support/e2e';
import {
  chooseFields,
  copyKey,
  dialog,
  goLive,
  makeSource,
  openLabSystem,
  post,
  question,
  vitaminResult,
} from '@/test/support/lab-system-steps';

test('an admin connects a lab system, and two answers release a critical result @lab-system', async ({
  lab,
  phone,
}) => {
  const [admin, client] = await Promise.all([phone(lab.admin), phone(lab.client)]);
  await openLabSystem(admin);
  const key = await makeSource(admin);
  await copyKey(admin);

  expect(await post(key, vitaminResult('LV-7001'))).toBe(200);
  await button(admin, 'Choose the fields').click();
  await chooseFields(admin);
  await expect(text(admin, 'Anjali Das · LV-7001')).toBeVisible();
  await goLive(admin);

  expect(await post(key, vitaminResult('LV-7002', 'HH'))).toBe(200);
  await button(admin, 'Back').click();
  await tab(admin, 'Desk, 1 waiting').click();
  await button(admin, /A critical result waits for your answer/).click();
  await button(question(admin, /VITD25/), 'Vitamin D').click();
  await button(question(admin, /LAKE2/), 'Lakeview Collection Centre').click();
  await expect(text(admin, 'Applied')).toBeVisible();
  await expect(text(client, 'Critical result for Anjali Das').first()).toBeVisible();
  await expect(text(client, /LV-7001/)).toHaveCount(0);

  await button(admin, /^Settings/).click();
  await button(admin, 'Revoke the key').click();
  await button(dialog(admin, 'Revoke the key?'), 'Revoke').click();
  await expect(button(admin, 'Make a key')).toBeVisible();
  expect(await post(key, vitaminResult('LV-7003'))).toBe(401);
});
