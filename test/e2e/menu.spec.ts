import { readFile } from 'node:fs/promises';

import { DEMO_MENU } from '@/dev/demo/menu';
import { addTests } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { MENU_SUMMARY } from '@/lib/menu/menu';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { holdWorkAt, largePriceList } from '@/test/support/held-work';

const demoTest = code => DEMO_MENU.find(it => it.code === code);
const RFT = { ...demoTest('RFT'), mrp: 500 };
const GLUCOSE = { ...demoTest('GLU-F'), mrp: 80.5 };

const RATES = `Rate list from April
Test Code;Investigation;B2B Rate;April;Specimen;TAT
CBC;${demoTest('CBC').name};180;Rs. 375/-;;
007/A;Sjögren Panel;1500;3,200.00;Serum;3-5 days
ZN;Zinc;500;call;Serum;2 days`;

const search = (page, query) => field(page, 'Test name, code or alias').fill(query);

async function expectReadyForNextTest(page) {
  await expect(text(page, 'Everyday tests')).toBeVisible();
  await expect(field(page, 'Test name, code or alias')).toHaveValue('');
  await expect(field(page, 'Test name, code or alias')).toBeFocused();
}

async function openAdminMenu(page) {
  await tab(page, 'Admin').click();
  await button(page, /^Test menu/).click();
  await expect(text(page, '10 tests')).toBeVisible();
  return page;
}

test('a client searches, gathers a quote, and has both after a restart with no server', async ({
  lab,
  phone,
}) => {
  await addTests(DEMO_MENU);
  await addTests([RFT, GLUCOSE]);
  const page = await phone(lab.client);
  await tab(page, 'Tests').click();
  await button(page, /^Add /).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(button(page, /^Add Zinc/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await search(page, 'KFT');
  await button(page, `Add ${RFT.name}`).click();
  await expectReadyForNextTest(page);
  await search(page, 'sugar fastng');
  await expect(text(page, /^\d+ of \d+ tests$/)).toBeVisible();
  await button(page, /GLU-F ·/).click();
  await expect(text(page, GLUCOSE.tube)).toBeVisible();
  await expect(text(page, GLUCOSE.preparation)).toBeVisible();
  await expect(text(page, /^The result is expected by /)).toBeVisible();
  await button(page, 'Add to quote').click();
  await expectReadyForNextTest(page);

  await page.route(/firestore|documents/i, route => route.abort());
  await page.reload();
  await tab(page, 'Tests').click();
  await expect(text(page, 'Recent')).toBeVisible();
  await expect(button(page, `Remove ${RFT.name}`)).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline').first()).toBeVisible();
  await tab(page, 'Stool').click();
  await search(page, 'ca 125');
  await button(page, 'Search all samples').click();
  await expect(button(page, /^Add .*125/).first()).toBeVisible();
  await search(page, 'vitamin b13');
  await expect(text(page, /^No exact match/)).toBeVisible();

  await button(page, /^2 tests.*Total ₹580.50/).click();
  await button(page, `Remove ${GLUCOSE.name}`).click();
  await button(page, 'Back').click();
  await expect(text(page, 'Total ₹500.00')).toBeVisible();

  await search(page, 'zzz & qqq');
  await button(page, 'Ask the lab').click();
  await expect(field(page, 'Message')).toHaveValue(/“zzz & qqq”/);
});

test("an admin's new test, new price and deactivation reach a client live", async ({
  lab,
  phone,
}) => {
  const [client, admin] = await Promise.all([
    phone(lab.client),
    phone(lab.admin).then(openAdminMenu),
  ]);
  await tab(client, 'Tests').click();
  await search(client, 'jasta');
  await expect(button(client, 'Ask the lab')).toBeVisible();

  await button(admin, 'New test').click();
  await field(admin, 'Name').fill('Zinc');
  await field(admin, 'Code').fill('cbc');
  await field(admin, 'MRP (₹)').fill('900');
  await field(admin, 'Aliases (optional)').fill('Jasta');
  await button(admin, 'Save test').click();
  await expect(text(admin, /already has this code/)).toBeVisible();
  await field(admin, 'Code').fill('zn/5%20&');
  await button(admin, 'Save test').click();
  await expect(text(client, 'Also called Jasta')).toBeVisible();
  await button(client, 'Add Zinc').click();
  await search(client, 'jasta');

  await search(admin, 'zinc');
  await button(admin, /^Zinc/).click();
  await field(admin, 'MRP (₹)').fill('1,050');
  await button(admin, 'Save test').click();
  await expect(text(client, '₹1,050')).toBeVisible();
  await expect(text(client, 'Total ₹1,050.00')).toBeVisible();

  await button(admin, /^Zinc.*₹1,050/).click();
  await admin.getByRole('radio', { name: /^Inactive/ }).click();
  await button(admin, 'Save test').click();
  await expect(button(admin, /^Zinc.*Inactive/)).toBeVisible();
  await expect(text(client, 'No test found')).toBeVisible();
  await button(client, /View quote/).click();
  await expect(text(client, 'No longer offered')).toBeVisible();
  await button(client, 'Save').click();
  await expect(text(client, 'Remove the tests that are no longer offered.')).toBeVisible();

  // A page that cannot be read keeps both phones online and behind, until it goes.
  const unreadable = db.doc('tests/unreadable');
  await unreadable.set({ revision: 1000 });
  await db.doc(MENU_SUMMARY).set({ revision: 1000 });
  const held = [button(client, 'Save'), button(client, 'Share'), button(admin, 'Export')];
  for (const page of [client, admin]) await expect(text(page, /^Updating prices/)).toBeVisible();
  for (const action of held) await expect(action).toBeDisabled();
  await unreadable.delete();
  for (const action of held) await expect(action).toBeEnabled();
});

test('an admin corrects, previews and applies an import, and its export changes nothing', async ({
  lab,
  phone,
}) => {
  const page = await openAdminMenu(await phone(lab.admin));
  await button(page, 'Import').click();
  await pick(button(page, 'Choose file'), { name: 'a.csv', bytes: Buffer.from(RATES, 'latin1') });
  await page.getByRole('radio', { name: 'Plain CSV' }).click();
  await expect(button(page, 'Preview')).toBeDisabled();
  await button(page, /^MRP /).click();
  await button(page, /^April/).click();
  // Apply takes Preview's place, and must not take its second tap.
  await button(page, 'Preview').dblclick({ delay: 60 });
  for (const [outcome, line] of [
    [/^1 new/, '007/A · Serum · 5 days'],
    [/^1 changed/, `MRP: ₹${demoTest('CBC').mrp} → ₹375`],
    [/^1 problem/, 'Row 5'],
  ]) {
    await button(page, outcome).click();
    await expect(text(page, line)).toBeVisible();
    await button(page, 'Close').click();
  }

  await page.route(/\/menu$/, route => route.abort(), { times: 1 });
  await button(page, 'Apply 2 changes').click();
  await expect(text(page, 'The import stopped')).toBeVisible();
  await page.getByRole('radio', { name: 'Deactivate' }).click();
  await button(page, 'Apply 11 changes').click();
  await search(page, 'sjogren');
  await expect(button(page, /^Sjögren Panel.*₹3,200(?!.*Inactive)/)).toBeVisible();
  await search(page, 'lipid');
  await expect(button(page, /^Lipid.*Inactive/)).toBeVisible();

  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  await button(page, 'Import').click();
  await pick(button(page, 'Choose file'), {
    name: 'b.csv',
    bytes: await readFile(await saved.path()),
  });
  await button(page, 'Preview').click();
  await expect(text(page, '11 unchanged')).toBeVisible();
  await expect(button(page, 'Nothing to apply')).toBeDisabled();
});

test('a large price list shows its progress, and can be cancelled and chosen again', async ({
  lab,
  phone,
}) => {
  const page = await phone(lab.admin);
  await page.goto('/admin/menu/import');
  await button(page, 'Choose file').waitFor();
  let letGo = await holdWorkAt(page, 0);
  await pick(button(page, 'Choose file'), largePriceList);
  await expect(page.getByRole('progressbar', { name: 'Reading Rate card 2027.csv' })).toBeVisible();
  await button(page, 'Cancel').click();
  await letGo();
  await expect(text(page, 'This could not be read')).toHaveCount(0);

  await pick(button(page, 'Choose file'), largePriceList);
  await button(page, 'Preview').waitFor();
  letGo = await holdWorkAt(page, 0);
  await button(page, 'Preview').click();
  await expect(page.getByRole('progressbar', { name: 'Checking the rows' })).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await letGo();
  await expect(button(page, 'Apply 20,000 changes')).toBeEnabled();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});
