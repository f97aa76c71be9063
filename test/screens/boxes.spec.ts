import { demoPatient } from '@/dev/demo/patients';
import { addBookings, bookedTests } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { addSample } from '@/dev/lab/samples';
import { HOUR } from '@/lib/time';
import { runAs } from '@/test/support/boxes';
import { dismissBanners, enterCodes, scanOf } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

const patients = (count, prefix = 'LV') =>
  Array.from({ length: count }, (_, n) => ({
    ...demoPatient(n),
    code: `${prefix}-${240160 + n}`,
    tests: bookedTests(...demoPatient(n).testCodes),
    ...(n === 1 && { urgent: true, note: 'Fasting since 9 pm' }),
    ...(n === 3 && { patientName: 'B/O Venkatanarasimharajuvaripeta Lakshmi Sai Annapurna Reddy' }),
  }));

test('a client hands over a box, and follows it', async ({ lab, phone }) => {
  const owner = { clientAccountId: lab.lakeview.id, createdBy: lab.client.id };
  const bookings = await addBookings(patients(8).map(it => ({ ...it, ...owner })));
  const page = await phone(lab.client);
  await button(page, 'Hand over 8 bookings').click();
  await page.getByRole('checkbox', { name: /LV-240162/ }).click();
  await field(page, 'Courier').fill('Suresh');
  await shoot(page, 'box-hand-over');
  await button(page, 'Hand over 7 samples').click();
  await expect(button(page, 'Print the sheet')).toBeEnabled();
  await shoot(page, 'box-on-its-way');
  const boxId = page.url().split('/').at(-1);

  const [printing] = await Promise.all([
    page.waitForRequest('**/print'),
    button(page, 'Share').click(),
  ]);
  await button(page.getByRole('dialog', { name: 'Share sheet' }), 'Done').click();
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  await paper.setContent(printing.postData());
  await paper.screenshot({ path: 'screens/box-sheet.png' });
  await paper.close();

  await runAs(lab.agent, 'acceptBookings', {
    bookings: bookings.slice(3).map(({ id }) => ({ id })),
  });
  await runAs(lab.agent, 'closeBox', { boxId, strangers: [{ key: 'k1', code: 'LV-240199' }] });
  await expect(text(page, '5 of 7 arrived')).toBeVisible();
  await expect(text(page, 'Not in the box')).toBeVisible();
  await dismissBanners(page);
  await shoot(page, 'box-closed');
  await button(page, 'Back').click();
  await expect(button(page, '2 tubes missing from a box')).toBeVisible();
  await shoot(page, 'box-links');
  await page.goto('/boxes');
  await expect(page.getByTestId('box')).toBeVisible();
  await shoot(page, 'boxes');
});

test('no box, and nothing to hand over', async ({ lab, phone }) => {
  const page = await phone(lab.client);
  await page.goto('/client/hand-over');
  await expect(text(page, 'Nothing to hand over')).toBeVisible();
  await shoot(page, 'box-hand-over-empty');
  await button(page, 'Earlier boxes').click();
  await expect(text(page, 'No boxes yet')).toBeVisible();
  await shoot(page, 'boxes-empty');
});

test('an agent receives a box', async ({ lab, phone }) => {
  await addSample({ clientAccountId: lab.northside.id, code: 'LV-240162', steps: ['receive'] });
  await addBox(lab.client, patients(4), Date.now() - HOUR);
  await addBox(lab.hospitalClient, patients(2, 'CH'), Date.now() - 7 * HOUR);
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await expect(text(page, 'Late')).toBeVisible();
  await shoot(page, 'box-desk');

  await button(page, /^Lakeview.*4 samples/).click();
  await expect(text(page, '0 of 4')).toBeVisible();
  await enterCodes(page, 'LV-240161');
  await expect(scanOf(page, 'LV-240161')).toContainText('Received');
  await shoot(page, 'box-receive');

  await button(page, 'Turn the camera off').click();
  await page.context().setOffline(true);
  await enterCodes(page, 'LV-240160');
  await button(page, 'Reject').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Clotted' }).click();
  await shoot(page, 'box-receive-reject');
  await button(sheet, 'Reject').click();
  await expect(text(page, 'To be rejected once received: Clotted')).toBeVisible();
  await shoot(page, 'box-receive-offline');
  await page.context().setOffline(false);
  await expect(scanOf(page, 'LV-240160')).toContainText('Rejected');

  await enterCodes(page, 'LV-240162 CH-240160');
  await expect(button(page, '1 tube to decide on before closing')).toBeDisabled();
  await shoot(page, 'box-receive-questions');
  await button(page, 'Give it a new code').click();
  await expect(page.getByText(/Label the tube with its new code, LAB-\d{8}/)).toBeVisible();
  await button(page, 'Close box with 1 missing').click();
  await expect(text(sheet, 'Not on the list')).toBeVisible();
  await shoot(page, 'box-close');
});
