import { demoPatient } from '@/dev/demo/patients';
import { db } from '@/functions/core/firestore';
import { bookPatient } from '@/test/support/booking-steps';
import { enterCodes, scanOf, trayOf } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';

const PATIENTS = Array.from({ length: 20 }, (_, n) => ({
  code: `LV-${101 + n}`,
  name: demoPatient(n).patientName,
}));
const [FIRST, SECOND, ...OTHERS] = PATIENTS.slice(0, 19);
const MISSING = PATIENTS[19];

test('a box is booked once, counted at both ends, and both see what differs @boxes', async ({
  lab,
  phone,
}) => {
  test.slow();
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);

  await test.step('the centre books 20, half of them offline, and hands over the box', async () => {
    await button(client, 'Book a patient').click();
    for (const patient of PATIENTS.slice(0, 10)) await bookPatient(client, patient);
    await button(client, 'Back').click();
    await button(client, 'Hand over 10 bookings').click();
    await expect(button(client, 'Hand over 10 samples')).toBeVisible();
    await button(client, 'Back').click();

    await client.context().setOffline(true);
    await button(client, 'Book a patient').click();
    for (const patient of PATIENTS.slice(10)) await bookPatient(client, patient);
    await button(client, 'Back').click();
    await button(client, 'Hand over 20 bookings').click();
    await expect(text(client, '10 bookings are not sent yet')).toBeVisible();
    await client.context().setOffline(false);
    await field(client, 'Courier').fill('Suresh');
    await button(client, 'Hand over 20 samples').click({ timeout: 90_000 });
    await expect(button(client, 'Print the sheet')).toBeEnabled();
    await button(client, 'Back').click();
    await expect(button(client, '1 box on its way')).toBeVisible();
  });

  await test.step('the laboratory scans 19, one of them offline, and a stranger', async () => {
    await tab(agent, 'Desk').click();
    await expect(button(agent, /^Lakeview.*20 samples.*On its way/)).toBeVisible();
    await button(agent, 'Receive a box').click();
    await field(agent, 'Code in view').fill(FIRST.code);
    await agent.keyboard.press('Enter');
    await expect(scanOf(agent, FIRST.code)).toContainText(`Received${FIRST.name}`);
    await expect(button(agent, 'Close box with 19 missing')).toBeEnabled();

    await agent.context().setOffline(true);
    await enterCodes(agent, SECOND.code);
    await expect(scanOf(agent, SECOND.code)).toContainText(`Not sent${SECOND.name}`);
    await expect(button(agent, '1 scan to send before closing')).toBeDisabled();
    await agent.context().setOffline(false);

    for (const { code } of [...OTHERS, { code: 'XX-77' }]) await enterCodes(agent, code);
    await expect(scanOf(agent, 'XX-77')).toContainText('Not on this box’s list');
    await button(agent, 'Close box with 1 missing').click();
    await expect(agent.getByRole('dialog')).toContainText(MISSING.name);
    await button(agent, 'Close and tell the client').click();
    await button(agent, 'Earlier boxes').click();
    await button(agent, /^Lakeview.*1 missing/).click();
  });

  await test.step('both see the one missing and the one extra', async () => {
    await expect
      .poll(() => trayOf(client))
      .toContainEqual(expect.stringMatching('^Box checked in: 1 missing, 1 not on the list'));
    await button(client, '1 tube missing from a box').click();
    for (const page of [client, agent]) {
      for (const words of ['19 of 20 arrived', 'Not in the box', MISSING.code, 'XX-77']) {
        await expect(text(page, words)).toBeVisible();
      }
    }
    await button(client, `Next box for ${MISSING.code}`).click();
    await expect(text(agent, '1 more moved to a later box')).toBeVisible();
  });

  // The agent entered nothing but labels, so each name is as the centre typed it.
  const { docs } = await db.collection('samples').orderBy('code').get();
  expect(docs.map(it => ({ code: it.get('code'), name: it.get('patientName') }))).toEqual(
    PATIENTS.slice(0, 19)
  );
});
