import { DEMO_MENU } from '@/dev/demo/menu';
import { addTests } from '@/dev/lab/menu';
import { addSample, reportFor } from '@/dev/lab/samples';
import { alertClient, criticalBanner, typeCritical } from '@/test/support/critical-steps';
import { card, chooseFurtherTests, testRow, trayOf } from '@/test/support/desk-steps';
import { button, expect, field, pick, test, text } from '@/test/support/e2e';
import { storedSample } from '@/test/support/tracking';

const ORDER = ['CBC', 'CS-P', 'HP-L', 'K', 'GLU-F'];

test('an order is followed test by test, and both phones say what is true @parts', async ({
  lab,
  phone,
}) => {
  await addTests(DEMO_MENU.filter(it => ORDER.includes(it.code)));
  const { id } = await addSample({
    clientAccountId: lab.lakeview.id,
    code: 'LV-1',
    testCodes: ORDER,
  });
  const both = await Promise.all([phone(lab.client), phone(lab.agent)]);
  const [client, agent] = both;
  await card(client, 'LV-1').click();
  await agent.goto(`/sample/${id}`);

  const bothSay = words =>
    Promise.all(both.map(page => expect(text(page, words).first()).toBeVisible()));
  const bothShow = (name, words) =>
    Promise.all(both.map(page => expect(testRow(page, name)).toContainText(words)));
  async function choosePdf(...testCodes) {
    await button(agent, /^Publish/).click();
    const bytes = await reportFor(await storedSample(id), testCodes);
    await pick(button(agent, 'Choose PDF'), { name: 'report.pdf', bytes });
    await button(agent, 'Publish').click();
  }

  await test.step('each test gets its own promise', async () => {
    await button(agent, 'Mark received').click();
    await bothSay(/^First by /);
    await bothShow('Histopathology', /By \w{3} \d+ \w{3}/);
  });

  await test.step('a haemolysed tube stops only its own test', async () => {
    await button(agent, 'Reject').click();
    const sheet = agent.getByRole('dialog');
    for (const name of [/Blood Count/, /Culture/, /Histopathology/, /Potassium/]) {
      await sheet.getByRole('checkbox', { name }).click();
    }
    await sheet.getByRole('radio', { name: 'Haemolysed' }).click();
    await button(sheet, 'Reject 1 test').click();
    await bothShow('Glucose', 'Rejected: haemolysed');
    await bothSay('4 tests · 1 rejected');
  });

  await test.step('an add-on is asked for and accepted', async () => {
    await button(
      await chooseFurtherTests(client, 'Ask to add a test', 'ESR'),
      'Send request'
    ).click();
    await button(agent, 'Accept: Add ESR').click();
    await bothShow('ESR', /By .*added/);
  });

  await test.step('a part report leaves the rest open', async () => {
    await choosePdf('CBC', 'ESR');
    await button(agent, 'Publish part').click();
    await bothSay('2 of 5 tests ready · 1 rejected');
    await bothShow('Blood Count', 'Ready');
    await expect(button(client, 'Send what is ready')).toBeEnabled();
    await expect(button(client, 'View report')).toBeDisabled();
  });

  await test.step('a critical result stays on top until it is signed for', async () => {
    await button(client, 'Back').click();
    await typeCritical(agent, 'Potassium', '7.1 mmol/L');
    await alertClient(agent);
    await expect(criticalBanner(agent)).toContainText('Not acknowledged');
    await expect.poll(() => trayOf(client)).toContain('Critical result: LV-1');
    await criticalBanner(client).click();
    await expect(text(client, 'Potassium 7.1 mmol/L')).toBeVisible();
    await field(client, 'Full name').fill('Priya Sharma');
    await button(client, 'Acknowledge').click();
    await bothSay(/^Acknowledged by Priya Sharma/);
    await button(client, 'Done').click();
    await card(client, 'LV-1').click();
    for (const page of both) await expect(criticalBanner(page)).toBeHidden();
  });

  await test.step('a preliminary report says so', async () => {
    await choosePdf('CS-P');
    await agent.getByRole('switch', { name: /^Preliminary/ }).click();
    await button(agent, 'Publish preliminary').click();
    await bothShow('Culture', 'Preliminary out · final by');
  });

  await test.step('the last PDF completes the sample in one tap, and takes nothing away', async () => {
    await choosePdf('CS-P', 'HP-L', 'K');
    await bothSay('5 tests ready · 1 rejected');
    await expect(text(client, /correct/i)).toHaveCount(0);
    await button(client, 'View report').click();
    await expect(client.getByRole('tab')).toHaveCount(2);
    await expect(client.getByRole('document', { name: 'PDF' })).toContainText('Mira Rao');
  });
});
