import { addLetterhead } from '@/dev/lab/letterhead';
import { addSample, reportFor } from '@/dev/lab/samples';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { handOver } from '@/test/support/send-steps';
import { shoot } from '@/test/support/shoot';
import { storedSample } from '@/test/support/tracking';

const withParts = (lab, ...parts) =>
  addSample({
    clientAccountId: lab.lakeview.id,
    code: 'LV-240185',
    testCodes: ['CBC', 'LIP', 'CS-P', 'HP-L'],
    steps: ['receive', ...parts.map(part => ({ do: 'publish', ...part }))],
  });

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await dismissBanners(page);
  await shoot(page, `parts-${name}`);
}

test('a report is published in parts', async ({ lab, phone }) => {
  const sample = await withParts(lab);
  const page = await phone(lab.agent);
  const pdfOf = async (...codes) => ({ name: 'part.pdf', bytes: await reportFor(sample, codes) });

  await page.goto(`/staff/publish/${sample.id}`);
  await pick(button(page, 'Choose PDF'), await pdfOf('CBC', 'LIP'));
  await button(page, 'Publish').click();
  await snap(page, 'question', 'Covers 2 of 4 tests. 2 final results still to come.');
  await button(page, 'Publish part').click();
  await expect(text(page, 'Part report published')).toBeVisible();

  // Without a restart, after which the saved sample could lack the part and be warned about.
  await tab(page, 'Desk').click();
  await expect(card(page, sample.code)).toContainText('2 of 4');
  await button(page, /^Publish(?! many)/).click();
  await pick(button(page, 'Choose PDF'), await pdfOf('CS-P'));
  await button(page, /^Choose tests/).click();
  await page.getByRole('switch', { name: /^Preliminary/ }).click();
  await button(page, 'Publish preliminary').click();
  await expect(text(page, /^Covers 1 of 4 tests/)).toBeVisible();
  await button(page, 'Publish preliminary').click();
  await expect(text(page, 'Preliminary report published')).toBeVisible();

  await page.goto(`/sample/${sample.id}`);
  await button(page, /^Withdraw the report of Culture/).scrollIntoViewIfNeeded();
  await snap(page, 'tools', 'Published in 2 parts');

  await page.goto('/staff/publish-many');
  await pick(button(page, 'Choose PDFs'), await pdfOf('LIP', 'HP-L'));
  await button(page, /^part\.pdf/).click();
  await page.getByRole('radio', { name: 'Corrected' }).click();
  await page.getByRole('switch', { name: /^Withdraw the earlier PDF/ }).click();
  await field(page, 'What was corrected?').fill('The unit of LDL');
  await snap(page, 'overlap', 'Covers 2 of 4 tests. 2 final results still to come.');
  await button(page, /^It is for/).click();
  await button(page, 'Publish 1 report').click();
  await expect(text(page, '1 published')).toBeVisible();
  const { tests } = await storedSample(sample.id);
  expect(tests.map(it => it.state)).toEqual(['withdrawn', 'ready', 'preliminary', 'ready']);
});

test('parts are viewed and sent', async ({ lab, phone }) => {
  await addLetterhead(lab.admin);
  const { id } = await withParts(
    lab,
    { testCodes: ['CBC'] },
    { testCodes: ['LIP'] },
    { testCodes: ['CS-P'], preliminary: true }
  );
  const page = await phone(lab.client);
  const pdf = page.getByRole('document', { name: 'PDF' });

  await page.goto(`/report/${id}?test=CS-P`);
  await expect(pdf).toContainText('CULTURE');
  await snap(page, 'preliminary', 'Preliminary');
  const one = await handOver(page, 'Send to patient', 'Cancel');
  expect(one.match(/\w+\.pdf/g)).toEqual(['preliminary.pdf']);
  await tab(page, 'Complete Blood Count').click();
  await page.getByRole('radio', { name: 'All 3 parts' }).click();
  await snap(page, 'viewer', 'Haemoglobin');
  expect((await handOver(page, 'Send to patient', 'Cancel')).match(/\.pdf/g)).toHaveLength(3);
  await button(page, 'Enlarge the report').click();
  await expect(button(page, 'Send to patient')).toBeHidden();
  await snap(page, 'enlarged', 'Haemoglobin');
  await button(page, 'Show the buttons').click();
  await expect(page.getByRole('radio', { name: 'All 3 parts' })).toBeChecked();

  await page.goto('/client/send-reports');
  await snap(page, 'queue', 'Haemoglobin');
  expect(await handOver(page, 'WhatsApp')).toMatch('Complete Blood Count.pdf');
  await expect(pdf).toContainText('LIPID');
  expect(await handOver(page, 'WhatsApp')).toMatch('Lipid Profile.pdf');
  await page.getByRole('checkbox', { name: /Lipid Profile/ }).click();
  await button(page, 'Yes, 1 sent').click();
  await expect(text(page, '1 report still to send')).toBeVisible();
  await expect
    .poll(async () => (await storedSample(id)).parts.map(part => part.handovers.length))
    .toEqual([1, 0, 0]);
});
