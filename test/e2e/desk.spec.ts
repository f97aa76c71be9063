import { addSamples } from '@/dev/lab/samples';
import { sampleCalls } from '@/lib/samples/contract';
import { HOUR } from '@/lib/time';
import { closeApps, openApp } from '@/test/support/app';
import {
  card,
  chooseFurtherTests,
  enterCodes,
  openDeskTool,
  registerPatient,
  scanOf,
  testRow,
} from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { topOf } from '@/test/support/list-steps';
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

  await openDeskTool(page, 'Register a sample');
  await field(page, 'Sample code').fill('*LV44*');
  await registerPatient(page, 'Ira Sen', 'Register');
  await expect(button(page, 'Mark received')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Sample desk')).toBeVisible();
});

test('requests are answered from their queue, and one tube is rejected and redrawn', async ({
  lab,
  phone,
}) => {
  const [, { id }] = await samplesOf(
    lab,
    { code: 'LV-1', steps: ['receive'], testCodes: ['CBC'], collectedAt: Date.now() - 3 * HOUR },
    { code: 'LV-2', steps: ['receive'] }
  );
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);
  await card(client, 'LV-2').click();
  const asking = await chooseFurtherTests(client, 'Ask to add a test', 'Vitamin D');
  await expect(asking).toContainText('₹1,200');
  await button(asking, 'Send request').click();
  await button(client, 'Ask for urgent').click();
  await button(asking, 'Send request').click();
  await expect(client.getByTestId('request')).toHaveCount(2);

  await tab(agent, 'Desk').click();
  await tab(agent, 'Requests 1').click();
  await button(agent, 'Accept: Make it urgent').click();
  await expect(button(agent, 'Accept: Make it urgent')).toBeHidden();
  await button(agent, 'Decline: Add Vitamin D').click();
  const sheet = agent.getByRole('dialog');
  await button(sheet, 'Not enough sample left').click();
  await expect(text(agent, 'No requests')).toBeVisible();
  await expect(client.getByTestId('request')).toHaveText([/Vitamin D.*Declined: Not enough/]);

  await tab(agent, 'In lab').click();
  await expect(card(agent, 'LV-.')).toHaveCount(2);
  await expect
    .poll(async () => (await topOf(card(agent, 'LV-2'))) - (await topOf(card(agent, 'LV-1'))))
    .toBeLessThan(0);
  await card(agent, 'LV-2').click();
  await button(agent, 'Reject').click();
  await sheet.getByRole('checkbox', { name: /^HbA1c/ }).click();
  await sheet.getByRole('radio', { name: 'Haemolysed' }).click();
  await button(sheet, 'Reject 1 test').click();
  await expect(testRow(client, 'Lipid Profile')).toContainText(/Rejected/);

  await button(agent, 'Redraw Lipid Profile').click();
  await field(agent, 'Sample code').fill('LV-3');
  await button(agent, 'Register').click();
  await expect(button(client, /^LV-3 The new sample for Lipid Profile/)).toBeVisible();
  const { status, replacedBy } = await storedSample(id);
  expect([status, (await storedSample(replacedBy.id)).testCodes]).toEqual(['received', ['LIP']]);
});
