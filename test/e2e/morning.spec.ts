import { demoPatient } from '@/dev/demo/patients';
import { db } from '@/functions/core/firestore';
import {
  card,
  dismissBanners,
  findAtDesk,
  giveReason,
  openDeskTool,
  openShareSheet,
  scanOf,
  trayOf,
} from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { reportText, textPdf } from '@/test/support/pdfs';

const CODES = Array.from({ length: 60 }, (_, n) => `LV-${101 + n}`);
const MANIFEST = [
  'Lakeview, morning pickup',
  'Barcode;Patient;Age;Tests',
  ...CODES.map(
    (code, n) =>
      `${code};${demoPatient(n).patientName};${20 + n};${n % 2 ? 'CBC, KFT' : 'lipid profile'}`
  ),
].join('\r\n');

// LV-200 is drawn again from the patient of LV-102.
const patientOf = code => demoPatient(CODES.indexOf(code === 'LV-200' ? 'LV-102' : code));

const reportFile = async code => ({
  name: `${code}.pdf`,
  bytes: await textPdf(reportText(code, patientOf(code).patientName, ['CBC', 'KFT'])),
});

test('a morning at the lab, with a client watching', async ({ lab, phone }) => {
  test.slow();
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);
  const openTool = async name => {
    await agent.goto('/staff/desk');
    await openDeskTool(agent, name);
  };

  await test.step('a manifest of 60, twice', async () => {
    for (const outcome of ['60 samples registered', '60 already registered']) {
      await openTool('Add manifest');
      await button(agent, /^Account:/).click();
      await button(agent, /Lakeview/).click();
      await pick(button(agent, 'Choose file'), {
        name: 'box.csv',
        mime: 'text/csv',
        bytes: MANIFEST,
      });
      await button(agent, 'Preview').click();
      await agent.getByRole('radio', { name: 'Renal Function Tests' }).click();
      await button(agent, 'Previous').click();
      await button(agent, 'Preview').click();
      if (outcome.includes('already'))
        await expect(button(agent, 'Nothing to register')).toBeDisabled();
      else await button(agent, 'Register 60 samples').click();
      await expect(text(agent, new RegExp(outcome))).toBeVisible();
    }
    await expect(tab(client, 'In progress 60')).toBeVisible();
  });

  await test.step('received by camera and from a pasted list', async () => {
    await openTool('Receive a box');
    await field(agent, 'Code in view').fill(CODES[0]);
    await agent.keyboard.press('Enter');
    await expect(scanOf(agent, CODES[0])).toContainText('Received');
    await field(agent, 'Sample codes').fill(['XX-1', ...CODES].join(', '));
    await agent.keyboard.press('Enter');
    await expect(text(agent, '60 of 60')).toBeVisible();
    await expect(text(agent, '1 to set aside')).toBeVisible();
    await expect(scanOf(agent, CODES[0])).toContainText('Already received');
    await expect
      .poll(() => trayOf(client))
      .toEqual([expect.stringMatching('^60 samples received')]);
    await button(agent, 'Back').click();
  });

  await test.step('one held and released, one rejected and re-collected', async () => {
    await findAtDesk(agent, 'LV-101');
    await giveReason(agent, 'Put on hold', 'Unclear order');
    await expect(button(client, '1 needs you')).toBeVisible();
    await button(agent, 'Release hold').click();
    await expect(button(client, '1 needs you')).toBeHidden();

    await findAtDesk(agent, 'LV-102');
    await button(agent, 'Choose several').click();
    await agent.getByRole('checkbox').click();
    await giveReason(agent, 'Reject', 'Clotted');
    await expect(button(client, '1 needs you')).toBeVisible();
    await button(agent, 'Register replacement').click();
    await field(agent, 'Sample code').fill('LV-200');
    await button(agent, 'Register').click();
    await button(agent, 'Mark received').click();
    await expect(button(agent, /^LV-102 The rejected sample/)).toBeVisible();
    await expect(button(client, '1 needs you')).toBeHidden();
    await expect(button(agent, 'Publish report')).toBeVisible();
  });

  await test.step('the rest published in bulk', async () => {
    await openTool('Publish many');
    await pick(
      button(agent, 'Choose PDFs'),
      ...(await Promise.all([...CODES, 'LV-200'].map(code => reportFile(code))))
    );
    await button(agent, 'Publish 60 reports').click({ timeout: 90_000 });
    await expect(text(agent, '60 published · 1 to look at')).toBeVisible({ timeout: 90_000 });
    await expect(button(client, 'Send 60 reports')).toBeVisible();
  });

  await test.step('one shared, and then corrected while it is open', async () => {
    await field(client, 'Name, code or mobile').fill('103');
    await expect(card(client, 'LV-\\d+')).toHaveCount(1);
    await dismissBanners(client);
    await card(client, 'LV-103').click();
    await button(client, 'View report').click();
    await button(await openShareSheet(client), 'Done').click();

    await button(agent, 'Back').click();
    await findAtDesk(agent, 'LV-103');
    await card(agent, 'LV-103').click();
    await expect(text(agent, 'Sent by Priya Sharma')).toBeVisible();
    await button(agent, /^Correct the report/).click();
    await pick(button(agent, 'Choose PDF'), {
      name: 'scan.pdf',
      bytes: await textPdf('Amended results'),
    });
    await field(agent, 'What was corrected?').fill('A unit was wrong');
    const tapped = await button(agent, 'Publish correction').boundingBox();
    await button(agent, 'Publish correction').click();
    const { y, height } = await button(agent, 'Yes, publish it').boundingBox();
    expect(y + height, 'another tap on Publish must not vouch for the file').toBeLessThan(tapped.y);
    await button(agent, 'Yes, publish it').click();

    await expect(client.getByRole('document', { name: 'PDF' })).toContainText('Amended results');
    const recall = text(client, 'Version 1 was sent; send the corrected report');
    await expect(recall).toBeVisible();
    await button(await openShareSheet(client), 'Done').click();
    await expect(recall).toBeHidden();
  });

  const events = (await db.collectionGroup('events').get()).docs.map(event => event.get('kind'));
  const count = kind => events.filter(it => it === kind).length;
  expect(
    ['register', 'receive', 'hold', 'release', 'reject', 'publish', 'correct_report'].map(count)
  ).toEqual([61, 61, 1, 1, 1, 60, 1]);
});
