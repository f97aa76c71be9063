import { format } from 'date-fns/format';

import { addTests, EVERYDAY_TESTS } from '@/dev/lab/menu';
import { setLabSettings } from '@/dev/lab/settings';
import { db } from '@/functions/core/firestore';
import { readLabSettings } from '@/functions/laboratory/settings';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

const everyday = code => EVERYDAY_TESTS.find(it => it.code === code);
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('hours and promises', async ({ lab, phone }) => {
  await addTests([{ ...everyday('VITD'), runDays: [0] }]);
  const page = await phone(lab.admin);
  await tab(page, 'Admin').click();
  await button(page, /^Hours and promises.*Not set/).click();
  await button(page, 'Monday: 24 hours').click();
  await choose(page, 'Set hours');
  await field(page, 'Opens').fill('7:30 am');
  await field(page, 'Closes').fill('8');
  for (const day of ['Tues', 'Wednes', 'Thurs', 'Fri', 'Satur']) await tick(page, `${day}day`);
  await button(page, 'Done').click();
  await expect(text(page, /^Write a time/)).toBeVisible();
  await shoot(page, 'hours-day');
  await field(page, 'Closes').fill('8 pm');
  await button(page, 'Done').click();
  await button(page, 'Sunday: 24 hours').click();
  await choose(page, 'Closed');
  await button(page, 'Done').click();
  await expect(text(page, 'No promise for 1 test')).toBeVisible();
  await shoot(page, 'hours');

  await button(page, /^Time zone/).click();
  await shoot(page, 'hours-zone');
  await field(page, 'Country or zone').fill('nepal');
  await button(page, /^Nepal/).click();
  await button(page, 'Add closed days').click();
  await button(page, 'Month after').click();
  for (const day of [/^11 /, /^26 /]) await tick(page, day);
  await shoot(page, 'hours-closed-days');
  await button(page, 'Done').click();
  await field(page, 'Minutes before staff ring').fill('10');
  await shoot(page, 'hours-foot');
  await button(page, /^Remove \w+ 11 /).click();
  await button(page, 'Save').click();
  await button(page, /Mon to Sat: 7:30 am to 8 pm · Sun: closed/).click();
  const saved = await readLabSettings(db);
  const today = new Date();
  expect(saved).toMatchObject({
    timeZone: 'Asia/Kathmandu',
    closedDays: [format(new Date(today.getFullYear(), today.getMonth() + 1, 26), 'yyyy-MM-dd')],
    ringAfterMinutes: 10,
  });

  await field(page, 'Minutes before staff ring').fill('20');
  await setLabSettings({ ...saved, ringAfterMinutes: 5 });
  await button(page, 'Start again from theirs').click();
  await expect(field(page, 'Minutes before staff ring')).toHaveValue('5');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('run days in a price list and in the test form', async ({ lab, phone }) => {
  await addTests([{ ...everyday('LIP'), active: false }]);
  const page = await phone(lab.admin);
  await tab(page, 'Admin').click();
  await button(page, /^Test menu/).click();
  await button(page, 'Import').click();
  const bytes = `Code,Test,MRP,Schedule,TAT
LIP,Lipid Profile,700,Tue / Thu / Sat 2 pm,Same day 6 hrs
VITD,Vitamin B12,900,Daily,Next day 7 pm
SE1,Selenium,2400,Alternate Fridays,5 working days`;
  await pick(button(page, 'Choose file'), { name: 'April.csv', bytes });
  await button(page, 'Preview').click();
  await expect(text(page, 'This list has 1 inactive test')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await choose(page, 'Bring back');
  await expect(text(page, /On the menu: Vitamin D\s+In the file: Vitamin B12/)).toBeVisible();
  await shoot(page, 'menu-import-inactive');
  await button(page, /^2 cells not used/).click();
  await expect(text(page, /“Alternate Fridays” is not understood/)).toBeVisible();
  await shoot(page, 'menu-import-cells');
  await button(page, 'Close').click();
  await button(page, 'Apply 2 changes').click();

  await field(page, 'Test name, code or alias').fill('lipid');
  await expect(text(page, /^1 of 11 tests$/)).toBeVisible();
  await button(page, /^Lipid/).click();
  await expect(field(page, 'Cut-off (optional)')).toHaveValue('2 pm');
  await tick(page, 'Saturday');
  await field(page, 'Preparation (optional)').scrollIntoViewIfNeeded();
  await shoot(page, 'menu-edit-schedule');
  await button(page, 'Save test').click();
  await expect
    .poll(async () => (await db.doc('tests/LIP').get()).data())
    .toMatchObject({ active: true, runDays: [2, 4], cutOff: 14 * 60 });
});
