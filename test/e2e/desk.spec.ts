import { addSamples } from '@/dev/lab/samples';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { enterCodes, registerPatient, scanOf } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { request, storedSample } from '@/test/support/tracking';

test.afterEach(closeApps);

const samplesOf = (lab, ...entries) =>
  addSamples(entries.map(entry => ({ clientAccountId: lab.lakeview.id, ...entry })));

test('an awkward box is put right without losing its list', async ({ lab, phone }) => {
  await samplesOf(
    lab,
    { code: 'ES 000001' },
    { code: 'BX-5003', patientName: 'Dev Shah' },
    { code: 'HD-1', patientName: 'Omar Ali', steps: ['hold'] },
    { code: 'OLD-1', steps: ['receive', 'publish'] }
  );
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await button(page, 'Receive a box').click();
  await enterCodes(page, 'NEW-1 TYPO-1 BX5003 HD-1 OLD-1 ES 000001');
  await expect(text(page, '5 to set aside')).toBeVisible();

  await button(page, 'Remove TYPO-1').click();
  await button(scanOf(page, 'NEW-1'), 'Register').click();
  await expect(field(page, 'Sample code')).toHaveValue('NEW-1');
  await registerPatient(page, 'Ira Sen', 'Register and receive');
  await expect(scanOf(page, 'NEW-1')).toContainText(/Received.*Ira Sen/);
  await button(page, 'Receive BX-5003, Dev Shah').click();
  await expect(text(page, '3 in the lab')).toBeVisible();

  await page.reload();
  await button(page, /^Omar Ali/).click();
  await button(page, 'Release hold').click();
  await expect(button(page, 'Publish report')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '4 in the lab')).toBeVisible();
  await expect(text(page, '1 to set aside')).toBeVisible();

  await button(page, 'Finish box').click();
  await button(page, 'Finish').click();
  await tab(page, 'Desk').click();
  await button(page, 'Receive a box').click();
  await expect(text(page, 'Scan the first tube')).toBeVisible();
});

test('ticks outlast a search, and Back after Register leads to the Desk', async ({
  lab,
  phone,
}) => {
  const samples = await samplesOf(lab, { code: 'LV-11' }, { code: 'LV-22' }, { code: 'LV-33' });
  const [page, colleague] = await Promise.all([phone(lab.agent), openApp(lab.admin)]);
  const move = (name, { id }) =>
    colleague.call(
      sampleCalls.move,
      request({ move: name, reason: 'Leaked', samples: [{ id, seen: 'collected' }] })
    );
  await tab(page, 'Desk').click();
  await button(page, 'Choose several').click();
  for (const { code } of samples) {
    await field(page, 'Name, code or mobile').fill(code);
    await expect(page.getByRole('checkbox')).toHaveText([new RegExp(code)]);
    await page.getByRole('checkbox').click();
  }
  await expect(text(page, '3 chosen')).toBeVisible();

  await move('receive', samples[0]);
  await move('reject', samples[1]);
  await expect(text(page, '1 sample changed and can no longer be chosen')).toBeVisible();
  await button(page, 'Reject').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/LV-11.*Received.*LV-33.*Collected/);
  await sheet.getByRole('radio', { name: 'Clotted' }).click();
  await button(sheet, 'Reject').click();
  await expect(text(page, '2 samples rejected')).toBeVisible();
  const stored = await Promise.all(samples.map(it => storedSample(it.id)));
  expect(stored.map(it => it.statusReason)).toEqual(['Clotted', 'Leaked', 'Clotted']);

  await button(page, 'Register a sample').click();
  await field(page, 'Sample code').fill('*LV44*');
  await registerPatient(page, 'Ira Sen', 'Register');
  await expect(button(page, 'Mark received')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Sample desk')).toBeVisible();
});
