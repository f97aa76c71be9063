import { readSheet } from 'read-excel-file/node';

import { addSamples } from '@/dev/lab/samples';
import { dateAt } from '@/lib/laboratory/time-zone';
import { formatMoney } from '@/lib/money';
import { monthAfter, monthOf } from '@/lib/month/calendar';
import { HOUR } from '@/lib/time';
import { button, expect, test, text } from '@/test/support/e2e';
import { makeStatement, openMonth, sharedFile } from '@/test/support/month-steps';

test("a client checks last month's figures against its statement, and reopens them offline", async ({
  lab,
  phone,
}) => {
  const lastMonth = monthAfter(monthOf(dateAt(Date.now(), 'Asia/Kolkata')), -1);
  await addSamples(
    Array.from({ length: 12 }, (_, n) => ({
      clientAccountId: n > 0 ? lab.lakeview.id : lab.hospital.id,
      code: `LV-${n}`,
      collectedAt: Date.parse(`${lastMonth}-10`) + n * HOUR,
      steps: n === 1 ? ['receive', 'reject'] : ['receive', 'publish'],
    }))
  );
  const page = await phone(lab.client);
  await openMonth(page);
  await expect(text(page, /^No samples in .* yet$/)).toBeVisible();
  await button(page, 'Month before').click();
  await expect(button(page, /^Samples\s*11/)).toBeVisible();

  await button(page, 'Haemolysed, 1 sample').click();
  await expect(page.getByTestId('sample-code').filter({ visible: true })).toHaveText(['LV-1']);
  await button(page, 'Back').click();

  await button(page, 'Statement').click();
  await makeStatement(page, 'Spreadsheet');
  const rows = await readSheet(await (await sharedFile(page, 'Share')).path());
  await button(page, 'Close').click();
  const beside = label => rows.find(row => row[0] === label)[1];
  expect([beside('Samples'), beside('Tests')]).toEqual([11, 20]);
  await expect(button(page, /^Tests/)).toContainText('20');
  await expect(button(page, /^Total at MRP/)).toContainText(
    formatMoney(beside('Total at MRP (₹)'))
  );

  await page.route(/\/month$/, route =>
    route.request().isNavigationRequest() ? route.continue() : route.abort()
  );
  await page.reload();
  await button(page, 'Month before').click();
  await expect(button(page, /^Samples\s*11/)).toBeVisible();
  await expect(text(page, /^These figures are from/)).toBeVisible();
});
