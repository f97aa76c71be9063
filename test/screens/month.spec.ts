import { DEMO_MENU } from '@/dev/demo/menu';
import { seedMonths } from '@/dev/demo/months';
import { seedSamples } from '@/dev/demo/samples';
import { addTests } from '@/dev/lab/menu';
import { addSamples } from '@/dev/lab/samples';
import { button, expect, test, text } from '@/test/support/e2e';
import { makeStatement, openMonth, sharedFile } from '@/test/support/month-steps';
import { shoot } from '@/test/support/shoot';

const scrollTo = (page, words) =>
  text(page, words).evaluate(it => it.scrollIntoView({ block: 'start' }));
const isCall = url => url.pathname.endsWith('/month') && url.pathname.includes('demo-');

test('the month', async ({ lab, phone }) => {
  await addTests(DEMO_MENU);
  await seedMonths(lab);
  await seedSamples(lab);

  const page = await phone(lab.client);
  await openMonth(page);
  await expect(text(page, 'so far')).toBeVisible();
  await shoot(page, 'month-running');
  await button(page, 'Month before').click();
  await expect(text(page, 'so far')).toBeHidden();
  await expect(text(page, 'Samples a day')).toBeVisible();
  await shoot(page, 'month');
  await scrollTo(page, 'What was ordered');
  await shoot(page, 'month-end');
  await button(page, 'Samples a day, as a list').click();
  await shoot(page, 'month-days');
  await button(page, 'Close').click();

  await button(page, 'Statement').click();
  await shoot(page, 'statement');
  await makeStatement(page, 'PDF');
  await shoot(page, 'statement-ready');
  await (await sharedFile(page, 'Share')).saveAs('screens/statement.pdf');
  await button(page, 'Make another').click();
  await makeStatement(page, 'Spreadsheet');
  await (await sharedFile(page, 'Share')).saveAs('screens/statement.xlsx');
  await button(page, 'Make another').click();
  await page.route(isCall, () => {});
  await button(page, 'Make statement').click();
  await shoot(page, 'statement-working');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Make statement')).toBeVisible();
  await button(page, 'Close').click();

  const staff = await phone(lab.agent);
  await openMonth(staff);
  await button(staff, 'Month before').click();
  await expect(text(staff, /% on |^about as/)).toBeVisible();
  await shoot(staff, 'month-lab');
  await (await sharedFile(staff, 'Share PDF')).saveAs('screens/month.pdf');
  await scrollTo(staff, 'Clients with the most rejections');
  await shoot(staff, 'month-lab-rankings');
  await scrollTo(staff, 'Time to acknowledge a critical result');
  await shoot(staff, 'month-lab-end');
  await button(staff, /^On time/).click();
  await expect(text(staff, / late$/).nth(2)).toBeVisible();
  await shoot(staff, 'month-late-samples');
});

test('a month with little, nothing or no answer', async ({ lab, phone }) => {
  const story = { clientAccountId: lab.lakeview.id, collectedAt: Date.now() - 20 * 60_000 };
  await addSamples(
    [['receive', 'publish'], ['receive', 'reject'], []].map(steps => ({ ...story, steps }))
  );
  const page = await phone(lab.client);
  await openMonth(page);
  await expect(text(page, 'Too few').first()).toBeVisible();
  await shoot(page, 'month-thin');
  await button(page, 'Month before').click();
  await expect(text(page, /^No samples in/)).toBeVisible();
  await shoot(page, 'month-empty');

  await page.route(isCall, () => {});
  await button(page, 'Month before').click();
  await shoot(page, 'month-loading');
  await page.context().setOffline(true);
  await expect(text(page, 'No connection')).toBeVisible();
  await shoot(page, 'month-not-saved');
  await button(page, 'Month after').click();
  await button(page, 'Month after').click();
  await expect(text(page, /^These figures are from/)).toBeVisible();
  await shoot(page, 'month-offline');
});
