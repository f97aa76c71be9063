import { demoLetterhead } from '@/dev/demo/letterhead';
import { seedSamples } from '@/dev/demo/samples';
import { addSample, reportFor } from '@/dev/lab/samples';
import { card, findAtDesk } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { lockedPdf, textPdf } from '@/test/support/pdfs';
import { shoot } from '@/test/support/shoot';

const MANIFEST =
  'Barcode,Patient,Age,Tests\nLV-1,Asha Rao,41,KFT\nLV-2,Dev Shah,30,CBC\nLV-3,,8,CBC';

test("the laboratory's side", async ({ lab, phone }) => {
  const page = await phone(lab.admin);
  const snap = async (name, words, options) => {
    await expect(text(page, words).first()).toBeVisible();
    await shoot(page, name, options);
  };

  await page.goto('/staff/desk');
  await snap('desk-empty', 'No samples yet');
  await page.goto('/admin/letterhead');
  await snap('letterhead-empty', 'No letterhead yet');
  await pick(button(page, 'Choose image'), {
    name: 'sheet.png',
    mime: 'image/png',
    bytes: demoLetterhead(),
  });
  await snap('letterhead', /Page 1 of/);

  await seedSamples(lab);
  const sample = await addSample({
    clientAccountId: lab.hospital.id,
    code: 'CH-77500',
    steps: ['receive'],
  });
  await page.evaluate(() =>
    Object.keys(localStorage).forEach(
      key => key.includes('/cache/') && localStorage.removeItem(key)
    )
  );
  await page.goto('/staff/desk');
  await snap('desk', 'LV-240183', { sizes: true });
  await tab(page, 'In lab').click();
  await snap('desk-queue', 'Publish report', { sizes: true });
  await button(page, 'Choose several').click();
  await page.getByRole('checkbox').first().click();
  await snap('desk-several', '1 chosen');
  await button(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Clotted' }).click();
  await snap('desk-reject', 'Reason', { sizes: true });

  await page.goto('/staff/desk');
  await findAtDesk(page, 'LV-240182');
  await card(page, 'LV-240182').click();
  await button(page, /^Withdraw/).scrollIntoViewIfNeeded();
  await snap('sample-staff', 'Correct details');
  await button(page, /^Move to/).click();
  await snap('sample-transfer', 'City Hospital');
  await page.goto(`/staff/edit/${sample.id}`);
  await snap('sample-edit', 'Age');

  await page.goto('/staff/register');
  await snap('register', 'Account', { sizes: true });
  await button(page, 'Register').click();
  await snap('register-errors', 'Enter the sample code.');

  await page.goto(`/staff/publish/${sample.id}`);
  await snap('publish-empty', 'Publish the report');
  await pick(button(page, 'Choose PDF'), {
    name: 'report.pdf',
    bytes: await reportFor({ ...sample, code: 'LV-240181' }),
  });
  await snap('publish', 'Laboratory report');
  await button(page, 'Publish').click();
  await snap('publish-doubt', 'Yes, publish', { sizes: true });

  await page.goto('/staff/publish-many');
  await snap('publish-many-empty', /Choose up to/);
  await pick(
    button(page, 'Choose PDFs'),
    { name: 'CH-77500.pdf', bytes: await reportFor(sample) },
    { name: 'LV-240181.pdf', bytes: await textPdf('A report with no code') },
    { name: 'scan 14.pdf', bytes: await lockedPdf('Locked', 'secret') }
  );
  await snap('publish-many', '1 matched · 2 to look at');
  await button(page, /^LV-240181/).click();
  await snap('publish-many-check', 'A report with no code');

  await page.goto('/staff/receive');
  await snap('receive-empty', 'Scan the first tube');
  await field(page, 'Sample codes').fill('LV-240180 LV-240181 LV-240183 XX-99');
  await page.keyboard.press('Enter');
  await snap('receive', 'Unknown', { sizes: true });

  await page.goto('/staff/manifest');
  await snap('manifest-empty', 'Share the template');
  await button(page, /^Account:/).click();
  await button(page, /Lakeview/).click();
  await pick(button(page, 'Choose file'), { name: 'box.csv', mime: 'text/csv', bytes: MANIFEST });
  await snap('manifest-columns', 'Check the columns');
  await button(page, 'Preview').click();
  await snap('manifest-preview', '1 problem');
  await page.getByRole('radio').first().click();
  await button(page, 'Register 2 samples').click();
  await snap('manifest-done', '2 samples registered');
});
