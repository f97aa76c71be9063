import { DEMO_MENU } from '@/dev/demo/menu';
import { addTests } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { holdWorkAt, largePriceList } from '@/test/support/held-work';
import { shoot } from '@/test/support/shoot';

const LONG_NAME = 'Anti-Neutrophil Cytoplasmic Antibodies by Immunofluorescence';
const LONG = { ...DEMO_MENU[0], code: 'IMM/0042', name: LONG_NAME, mrp: 123456.5, sampleType: '' };

const RATES = `Rate list from April
Test Code,Investigation,B2B Rate,Patient Price,Specimen,TAT
CBC,Complete Blood Count,180,Rs. 375/-,EDTA whole blood,Same day
LIP,Lipid Profile,300,Rs. 720/-,Serum,
SE/01,Selenium,900,"2,400",Serum,3-5 days
SJO,Sjögren Panel,1500,3200,Serum,2 days
ZN,Zinc,500,call,Serum,2 days`;

const search = (page, query) => field(page, 'Test name, code or alias').fill(query);

test('the Tests tab', async ({ lab, phone }) => {
  await addTests([...DEMO_MENU, LONG]);
  const page = await phone(lab.client);
  await page.context().setOffline(true);
  await tab(page, 'Tests').click();
  await shoot(page, 'menu-error');
  await page.context().setOffline(false);
  await expect(text(page, /^\d+ tests$/)).toBeVisible();
  await search(page, 'IMM/0042');
  await button(page, `Add ${LONG_NAME}`).click();
  await search(page, 'sugar fastng');
  await button(page, /^Add Glucose/)
    .first()
    .click();
  await search(page, 'sugar fastng');
  await shoot(page, 'menu-search');
  await button(page, /^Glucose/)
    .first()
    .click();
  await shoot(page, 'menu-sheet');
  await button(page, 'Close').click();
  await search(page, 'vitamin b13');
  await shoot(page, 'menu-suggestions');
  await search(page, 'zzzqqq');
  await shoot(page, 'menu-no-match');
  await search(page, '');
  await page.context().setOffline(true);
  await shoot(page, 'menu-offline');
});

test('an empty menu and a first sync', async ({ lab, phone }) => {
  const page = await phone(lab.client);
  // The count is asked for just before the first page.
  await page.route(/runAggregationQuery/, async route => {
    if (route.request().postData()?.includes('"tests"')) await page.route(/Listen/, () => {});
    await route.continue();
  });
  await tab(page, 'Tests').click();
  await expect(text(page, /^0 of 10 tests/)).toBeVisible();
  await shoot(page, 'menu-first-sync');

  await db.recursiveDelete(db.collection('tests'));
  const other = await phone(lab.colleague);
  await tab(other, 'Tests').click();
  await expect(text(other, 'No tests yet')).toBeVisible();
  await shoot(other, 'menu-empty');
});

test("the admin's menu", async ({ lab, phone }) => {
  await addTests([{ ...LONG, active: false }]);
  const page = await phone(lab.admin);
  await tab(page, 'Admin').click();
  await button(page, /^Test menu/).click();
  await expect(text(page, 'Inactive')).toBeVisible();
  await shoot(page, 'menu-admin');
  await button(page, /^Lipid/).click();
  await shoot(page, 'menu-edit');
  await button(page, 'Close').click();
  await button(page, 'New test').click();
  await button(page, 'Save test').click();
  await shoot(page, 'menu-new');
  await button(page, 'Close').click();

  await button(page, 'Import').click();
  await pick(button(page, 'Choose file'), { name: 'empty.csv', bytes: '' });
  await shoot(page, 'menu-import-refused');
  await pick(button(page, 'Choose file'), {
    name: 'Rates.csv',
    bytes: Buffer.from(RATES, 'latin1'),
  });
  await shoot(page, 'menu-import-columns');
  await button(page, /^MRP /).click();
  await shoot(page, 'menu-import-column');
  await button(page, 'Close').click();
  await button(page, 'Preview').click();
  await shoot(page, 'menu-import-preview');
  for (const outcome of ['changed', 'problems']) {
    await button(page, new RegExp(`^2 ${outcome}`)).click();
    await shoot(page, `menu-import-${outcome}`);
    await button(page, 'Close').click();
  }
  await page.route(/\/menu$/, () => {});
  await button(page, /^Apply/).click();
  await shoot(page, 'menu-import-progress');
});

test("the Desk's test picker", async ({ lab, phone }) => {
  await addTests(DEMO_MENU);
  const page = await phone(lab.agent);
  await page.goto('/staff/register');
  await button(page, 'Add tests').click();
  await search(page, 'kft');
  await button(page, /^Add Renal/)
    .first()
    .click();
  await shoot(page, 'menu-picker');
});

test('a price list in doubt', async ({ lab, phone }) => {
  const page = await phone(lab.admin);
  await tab(page, 'Admin').click();
  await button(page, /^Test menu/).click();
  await button(page, 'Import').click();
  const bytes = 'B2B RATE LIST\nCode,Test,Rate,TAT\nSE1,Selenium,900,4';
  await pick(button(page, 'Choose file'), { name: 'April.csv', bytes });
  await button(page, 'Preview').click();
  const choose = name => page.getByRole('radio', { name, exact: true }).click();
  await choose('No');
  await expect(button(page, 'Apply')).toBeDisabled();
  await shoot(page, 'menu-import-questions');
  await choose('Yes, patients pay this');
  await choose('Days');
  await button(page, 'Apply 1 change').click();
  await expect
    .poll(async () => (await db.doc('tests/SE1').get()).data())
    .toMatchObject({ mrp: 900, turnaroundHours: 96 });
});

test('a large price list while it is read and checked', async ({ lab, phone }) => {
  const page = await phone(lab.admin);
  await page.goto('/admin/menu/import');
  await button(page, 'Choose file').waitFor();
  let letGo = await holdWorkAt(page, 30);
  await pick(button(page, 'Choose file'), largePriceList);
  await button(page, 'Cancel').waitFor();
  await shoot(page, 'menu-import-reading');
  await letGo();
  await button(page, 'Preview').waitFor();
  letGo = await holdWorkAt(page, 30);
  await button(page, 'Preview').click();
  await text(page, 'Checking the rows').waitFor();
  await shoot(page, 'menu-import-checking');
  await letGo();
});
