import { demoLetterhead } from '@/dev/demo/letterhead';
import { DEMO_MENU } from '@/dev/demo/menu';
import { seedSamples } from '@/dev/demo/samples';
import { addAccount } from '@/dev/lab/people';
import { addSample, addSamples, reportFor } from '@/dev/lab/samples';
import { card, findAtDesk } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { lockedPdf, textPdf } from '@/test/support/pdfs';
import { shoot } from '@/test/support/shoot';

const LONG_NAME = 'B/O Venkatanarasimharajuvaripeta Lakshmi Sai Annapurna Reddy';

const cameraOn = page => async (name, words) => {
  await expect(text(page, words).first()).toBeVisible();
  await shoot(page, name);
};

test("the laboratory's side", async ({ lab, phone }) => {
  const page = await phone(lab.admin);
  const snap = cameraOn(page);

  await page.goto('/staff/desk');
  await snap('desk-empty', 'Nothing in the lab');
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
  await tab(page, 'All').click();
  await snap('desk-all', 'LV-240183');
  await expect(tab(page, 'All')).toBeInViewport();
  await expect(text(page, /^Critical result for/)).toBeInViewport();
  await tab(page, 'In lab').click();
  await snap('desk', 'Publish');
  await button(page, 'Choose several').click();
  for (const nth of [3, 2, 1, 0]) await page.getByRole('checkbox').nth(nth).click();
  await snap('desk-several', '4 chosen');
  await button(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Clotted' }).click();
  await snap('desk-reject', 'Reason');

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
  await snap('register', 'Account');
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
  await snap('publish-doubt', 'Yes, publish it');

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
  await button(page, /^It is for/).click();
  await button(page, 'Publish 2 reports').click();
  await snap('publish-many-done', 'Done');

  await page.goto('/staff/receive');
  await snap('receive-empty', 'Scan the first tube');
});

test('a long name with twelve tests, and a network that goes', async ({ lab, phone }) => {
  const account = await addAccount({
    name: 'Sri Venkateswara Multi-Speciality Hospital and Research Centre',
  });
  const long = {
    clientAccountId: account.id,
    patientName: LONG_NAME,
    testCodes: DEMO_MENU.slice(0, 12).map(it => it.code),
  };
  const [received, published] = await addSamples([
    { ...long, code: 'SVMSH-20270109000123', steps: ['receive'] },
    { ...long, code: 'SVMSH-20270109000124', steps: ['receive', 'publish', 'send'] },
  ]);
  const page = await phone(lab.agent);
  const snap = cameraOn(page);

  await tab(page, 'Desk').click();
  await snap('desk-long', received.code);
  await findAtDesk(page, received.code);
  await snap('desk-found', 'Put on hold');
  await page.context().setOffline(true);
  await snap('desk-offline', 'Offline');
  await button(page, 'Clear search').click();
  await button(page, 'Receive a box').click();
  await button(page, 'Turn the camera off').click();
  await field(page, 'Sample codes').fill(received.code);
  await page.keyboard.press('Enter');
  await snap('receive-offline', 'Not sent');
  await page.context().setOffline(false);

  await page.goto(`/staff/edit/${published.id}`);
  await snap('sample-edit-long', 'Age');
  await page.goto(`/sample/${published.id}`);
  await button(page, /^Move to/).click();
  await button(page, /^City Hospital/).click();
  await snap('sample-transfer-question', 'Move');
  await button(page, 'Cancel').click();
  await button(page, /^Correct the report/).click();
  await pick(button(page, 'Choose PDF'), { name: 'scan.pdf', bytes: await reportFor(received) });
  await field(page, 'What was corrected?').fill('A unit was wrong');
  await button(page, 'Publish correction').click();
  await snap('publish-long', 'Yes, publish it');
  await button(page, 'Yes, publish it').click();
  await button(page, /^Version 1/).scrollIntoViewIfNeeded();
  await snap('sample-versions', 'Earlier reports');
});

test('a queue that is slow to come, and then cannot', async ({ lab, phone }) => {
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await expect(text(page, 'Nothing in the lab')).toBeVisible();
  await page.route(/Listen/, () => {});
  await tab(page, 'On hold').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await shoot(page, 'desk-loading');
  await page.context().setOffline(true);
  await cameraOn(page)('desk-error', 'Retry');
});
