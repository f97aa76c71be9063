import { addBookings } from '@/dev/lab/bookings';
import { addQuotes } from '@/dev/lab/quotes';
import { addSamples } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { MIME } from '@/lib/media/file-types';
import { DAY } from '@/lib/time';
import { bookPatient } from '@/test/support/booking-steps';
import { card } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';

const stored = async code =>
  (await db.collection('bookings').where('code', '==', code).get()).docs.map(it => it.data());
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('a returning patient takes six taps and a scan, and the next is booked offline', async ({
  lab,
  phone,
}) => {
  const visit = { clientAccountId: lab.lakeview.id, collectedAt: Date.now() - 400 * DAY };
  await addSamples([
    { ...visit, code: 'LV-1' },
    { ...visit, code: 'LV-2', patientName: 'Dev Rao', patientAge: '5', patientSex: 'M' },
  ]);
  const page = await phone(lab.client);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'Book a patient').click();
  await expect(field(page, 'Mobile')).toBeFocused();
  await field(page, 'Mobile').fill('98765 43210');
  await expect(page.getByRole('radio', { name: 'Dev Rao, 6 M' })).toBeVisible();
  await page.getByRole('radio', { name: 'Mira Rao, 35 F' }).click();
  await chip(page, 'Lipid Profile').click();
  await chip(page, 'HbA1c').click();
  await expect(text(page, 'MRP ₹800')).toBeVisible();
  await expect(text(page, /^Lavender/)).toBeVisible();
  await expect(field(page, 'Ward')).toBeHidden();
  await button(page, 'Scan a label').click();
  await field(page, 'Code in view').fill('LV-3');
  await field(page, 'Code in view').press('Enter');
  await button(page, 'Book and next').click();
  await expect(text(page, '1 booked for the next box')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(6);
  await expect
    .poll(() => stored('LV-3'))
    .toMatchObject([
      { patientName: 'Mira Rao', patientAge: '35', tests: [{ code: 'LIP' }, { code: 'A1C' }] },
    ]);

  await expect(field(page, 'Tube label')).toHaveValue('');
  await field(page, 'Doctor').fill('Dr Bhat');
  await field(page, 'Tube label').fill('lv-2');
  await expect(text(page, 'LV-2 is already registered for Dev Rao.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Book a patient').click();
  await expect(text(page, 'You had begun this booking')).toBeVisible();

  await page.context().setOffline(true);
  await bookPatient(page, { name: 'Zoya Ansari', code: 'LV-4' });
  await expect(field(page, 'Doctor')).toHaveValue('Dr Bhat');
  await button(page, 'Back').click();
  await expect(card(page, 'LV-4')).toContainText(/Booked.*Waiting to be sent/);
  await field(page, 'Name, code or mobile').fill('zoya');
  await expect(card(page, 'LV-\\d')).toHaveText([/Zoya Ansari/]);
  await page.context().setOffline(false);
  await expect(card(page, 'LV-4')).toContainText('For the next box');
  await expect(tab(page, 'In progress 4')).toBeVisible();

  await card(page, 'LV-4').click();
  await button(page, 'Change').click();
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await button(page, 'Save').click();
  await expect(text(page, /^Urgent · Collected/)).toBeVisible();
  await expect.poll(() => stored('LV-4')).toMatchObject([{ urgent: true, revision: 2 }]);
});

test('a quote and a spreadsheet are booked, and a colleague’s late booking is withdrawn', async ({
  lab,
  phone,
}) => {
  const late = { code: 'LV-1', patientName: 'Om Das', collectedAt: Date.now() - 3 * DAY };
  await addBookings([{ clientAccountId: lab.lakeview.id, createdBy: lab.colleague.id, ...late }]);
  await addQuotes(lab.client, [{ recipientName: 'Tara Shah' }]);
  const page = await phone(lab.client);
  await button(page, /^1 booking is late/).click();
  await expect(text(page, 'Late bookings')).toBeVisible();
  await card(page, 'LV-1').click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(text(page, 'No booking is late')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No samples yet')).toBeVisible();

  await tab(page, 'Quotes').click();
  await button(page, /^Tara/).click();
  await button(page, 'Book these tests').click();
  await field(page, 'Tube label').fill('LV-2');
  await button(page, 'Book').click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  await expect
    .poll(() => stored('LV-2'))
    .toMatchObject([{ patientName: 'Tara Shah', tests: [{}, {}, {}] }]);

  await button(page, 'Back').click();
  await tab(page, 'Samples').click();
  await button(page, 'Book a patient').click();
  await button(page, 'Book from a spreadsheet').click();
  const bytes =
    'Barcode;Patient;Tests\nLV-2;Uma Pai;CBC\nLV-3;Bala Naidu;CBC, LIP\nLV-1;Om Das;TFT';
  await pick(button(page, 'Choose file'), { name: 'Camp.csv', mime: MIME.csv, bytes });
  await button(page, 'Preview').click();
  await expect(button(page, /^1 problem/)).toBeVisible();
  await button(page, 'Book 2 patients').click();
  await button(page, 'Done').click();
  await expect(card(page, 'LV-\\d')).toHaveCount(3);
  await expect(tab(page, 'In progress 3')).toBeVisible();
  await expect
    .poll(() => stored('LV-3'))
    .toMatchObject([{ tests: [{ code: 'CBC' }, { code: 'LIP' }] }]);
});
