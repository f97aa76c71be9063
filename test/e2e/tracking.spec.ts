import { readFileSync } from 'node:fs';

import { demoLetterhead } from '@/dev/demo/letterhead';
import { addSample, addSamples } from '@/dev/lab/samples';
import { days } from '@/lib/samples/filter';
import { adviceFor } from '@/lib/samples/reasons';
import { DAY } from '@/lib/time';
import {
  card,
  dismissBanners,
  findAtDesk,
  giveReason,
  openDeskTool,
  openShareSheet,
  testRow,
  trayOf,
} from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { reportText, textPdf } from '@/test/support/pdfs';

test('a sample is registered and received while the client watches @check3', async ({
  lab,
  phone,
}) => {
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);
  await tab(agent, 'Desk').click();
  await openDeskTool(agent, 'Register a sample');
  await button(agent, /^Account:/).click();
  await button(agent, /Lakeview/).click();
  await field(agent, 'Sample code').fill(' lv-240183 ');
  await field(agent, "Patient's name").fill("Anne-Marie D'Souza");
  await field(agent, 'Age').fill('34 years');
  await agent.getByRole('radio', { name: 'Female' }).click();
  await button(agent, 'Back').click();
  await button(agent, 'Stay').click();
  await button(agent, 'Add tests').click();
  await field(agent, 'Test name, code or alias').fill('lipid');
  await button(agent, 'Add Lipid Profile').click();
  await button(agent, 'Done').click();
  await button(agent, 'Register').click();

  await expect(card(client, 'LV-240183')).toContainText(
    /Anne-Marie D'Souza 34\sF.*Collected.*Lipid Profile/
  );
  await button(agent, 'Mark received').click();
  await expect(text(agent, 'LV-240183 received')).toBeVisible();
  await expect(card(client, 'LV-240183')).toContainText(/Received.*Expected by/, { timeout: 5000 });
  await expect(client.getByRole('status')).toContainText('Sample received');
  expect(await trayOf(client)).toEqual(['Sample received: LV-240183']);

  await client.evaluate(() => window.tray[0].onclick());
  await expect(client.getByRole('heading', { name: 'Timeline' })).toBeVisible();
});

test('a rejection needs a reason, which reaches the client @check4', async ({ lab, phone }) => {
  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-1', steps: ['receive'] });
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);
  await findAtDesk(agent, 'LV-1');
  await button(agent, 'Reject').click();
  await button(agent.getByRole('dialog'), 'Reject').click();
  await expect(text(agent, 'Choose a reason.').first()).toBeVisible();
  await button(agent, 'Close').click();
  await expect(card(client, 'LV-1')).toContainText('Received');

  await giveReason(agent, 'Reject', 'Haemolysed', 'Please redraw.\nUse a wider needle.');
  await button(client, 'Notifications, 1 unread').click();
  await dismissBanners(client);
  await button(client, /Sample rejected.*Mira Rao/).click();
  const timeline = client.getByRole('heading', { name: 'Timeline' }).locator('..');
  await expect(timeline).toContainText(
    /Rejected.*Haemolysed.*Please redraw\.\nUse a wider needle\./
  );
  await button(client, 'Back').click();
  await expect(text(client, 'Nothing unread')).toBeVisible();
});

test('a rejection shows just its note, and a redraw names just its tests', async ({
  lab,
  phone,
}) => {
  const notes = [null, '', 'One\nTwo\nThree'];
  const samples = await addSamples(
    notes.map(note => ({
      clientAccountId: lab.lakeview.id,
      steps: [{ do: 'reject', reason: 'Clotted', note }],
    }))
  );
  const part = await addSample({
    clientAccountId: lab.lakeview.id,
    steps: ['receive', { do: 'reject', testCodes: ['LIP'] }, { do: 'publish', testCodes: ['A1C'] }],
  });
  const page = await phone(lab.client);
  await button(page, '4 need you').click();
  await expect(text(page, 'To draw again')).toBeVisible();
  for (const [index, note] of notes.entries()) {
    await card(page, samples[index].code).click();
    const timeline = page.getByRole('heading', { name: 'Timeline' }).locator('..');
    await expect(timeline).toContainText(new RegExp(`[ap]mClotted${note ?? ''}$`));
    await expect(page.getByRole('alert')).toContainText(
      `Clotted${note ?? ''}${adviceFor('reject', 'Clotted')}`
    );
    await button(page, 'Back').click();
  }

  await card(page, part.code).click();
  await expect(testRow(page, 'HbA1c')).toContainText(/Ready.*Lavender top.*View/);
  await button(page, 'Redraw Lipid Profile').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Lipid Profile/]);
  await field(page, 'Tube label').fill('RD-1');
  await button(page, 'Book').click();
  await expect(button(page, /^Redraw RD-1/)).toBeVisible();
  await button(page, 'Redraw Lipid Profile').click();
  await expect(button(page, /The rejected sample that this one replaces/)).toContainText(part.code);
});

test('a report is published, shown both ways, downloaded and sent @check5 @check6', async ({
  lab,
  phone,
}) => {
  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-1', steps: ['receive'] });
  const [client, admin] = await Promise.all([phone(lab.client), phone(lab.admin)]);
  await admin.goto('/admin/letterhead');
  await pick(button(admin, 'Choose image'), {
    name: 'sheet.png',
    mime: 'image/png',
    bytes: demoLetterhead(),
  });
  await button(admin, 'Use this').click();
  await expect(text(admin, 'In use')).toBeVisible();

  const pdf = await textPdf(reportText('LV-1'));
  await button(admin, 'Back').click();
  await findAtDesk(admin, 'LV-1');
  await button(admin, 'Publish report').click();
  await pick(button(admin, 'Choose PDF'), {
    name: 'wrong.pdf',
    bytes: await textPdf('Results for LV-10'),
  });
  await button(admin, 'Publish').click();
  await expect(admin.getByRole('alert')).toContainText('This PDF does not mention LV-1.');
  await pick(button(admin, /^(Change|No, change it)$/), { name: 'right.pdf', bytes: pdf });
  await button(admin, 'Publish').click();

  await button(client, /^Report ready LV-1/).click();
  await button(client, 'View report').click();
  const preview = client.getByRole('document', { name: 'PDF' });
  async function look() {
    await expect(preview).toContainText('Results for LV-1');
    const picture = await preview.locator('canvas').evaluate(canvas => canvas.toDataURL());
    const [download] = await Promise.all([
      client.waitForEvent('download'),
      button(client, 'Download').click(),
    ]);
    return {
      picture,
      name: download.suggestedFilename(),
      isUpload: readFileSync(await download.path()).equals(pdf),
    };
  }
  const stamped = await look();
  await client.getByRole('radio', { name: 'Plain' }).click();
  const plain = await look();
  expect([stamped, plain]).toMatchObject([
    { name: 'Mira Rao LV-1.pdf', isUpload: false },
    { name: 'Mira Rao LV-1 plain.pdf', isUpload: true },
  ]);
  expect(stamped.picture === plain.picture).toBe(false);

  await client.reload();
  const sheet = await openShareSheet(client);
  await expect(sheet).toContainText('+91 98765 43210');
  await expect(sheet.getByRole('link')).toContainText('Mira Rao LV-1 plain.pdf');
});

test('several reports go out together, and nothing meant for staff is asked for', async ({
  lab,
  phone,
}) => {
  const steps = ['receive', 'publish'];
  await addSamples(
    ['LV-1', 'LV-2'].map(code => ({ clientAccountId: lab.lakeview.id, code, steps }))
  );
  const collectedAt = Date.now() - 9 * DAY;
  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-3', steps, collectedAt });
  const page = await phone(lab.client);
  const asked = [];
  page.on('request', request => asked.push(request.postData()));
  await page.goto(
    `/client/several-reports?${new URLSearchParams(days(Date.now() - DAY, Date.now() + DAY))}`
  );
  await field(page, 'Find a report').fill('LV-2');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: /LV-2 / }).click();
  await button(page, 'Clear search').click();
  await button(page, 'Select all').click();
  await button(page, 'Share').click();
  await button(page, 'Choose an app').click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link')).toHaveCount(2);
  const listed = collection =>
    asked.join().includes(encodeURIComponent(`"collectionId":"${collection}"`));
  expect(['samples', 'clientAccounts'].filter(listed)).toEqual(['samples']);
});

test("another account's sample is not found, by code or by link @check8", async ({
  lab,
  phone,
}) => {
  const theirs = await addSample({ clientAccountId: lab.hospital.id, code: 'CH-7' });
  const page = await phone(lab.client);
  await field(page, 'Name, code or mobile').fill('CH-7');
  await expect(text(page, 'No sample found')).toBeVisible();
  await page.goto(`/sample/${theirs.id}`);
  await expect(text(page, 'Sample not found')).toBeVisible();
});

test('a sample collected at 00:10 in India is listed, and filtered, under that day', async ({
  lab,
  phone,
}) => {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
  const afterMidnight = Date.parse(`${today}T00:10+05:30`);
  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-2', collectedAt: afterMidnight });
  await addSample({
    clientAccountId: lab.lakeview.id,
    code: 'LV-1',
    collectedAt: afterMidnight - 20 * 60_000,
  });
  const page = await phone(lab.client);
  await expect(page.getByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveCount(2);

  await button(page, 'Filter samples').click();
  await page.getByRole('radio', { name: 'Choose days' }).click();
  await page.getByRole('checkbox', { disabled: false }).last().click();
  await button(page, 'Show samples').click();
  await expect(card(page, 'LV-\\d')).toContainText(['LV-2']);
  await expect(card(page, 'LV-1')).toBeHidden();

  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-19', collectedAt: Date.now() });
  await button(page, 'Scan a label').click();
  await field(page, 'Code in view').fill('LV-1');
  await page.keyboard.press('Enter');
  const top = async code => (await card(page, code).boundingBox()).y;
  await expect.poll(async () => (await top('LV-1')) < (await top('LV-19'))).toBe(true);
  await expect(text(page, 'Outside these filters')).toBeVisible();
});
