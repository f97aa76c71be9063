import { seedBookings } from '@/dev/demo/bookings';
import { addBookings } from '@/dev/lab/bookings';
import { addSamples } from '@/dev/lab/samples';
import { MIME } from '@/lib/media/file-types';
import { bookPatient } from '@/test/support/booking-steps';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, pick, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('booking a patient, and a booking that is refused', async ({ lab, phone }) => {
  const clientAccountId = lab.lakeview.id;
  await addSamples([
    { clientAccountId, code: 'LV-240184', steps: ['receive'] },
    {
      clientAccountId,
      code: 'LV-240183',
      patientName: 'Dev Rao',
      patientAge: '6',
      patientSex: 'M',
    },
  ]);
  await seedBookings(lab);
  const page = await phone(lab.client);
  await expect(card(page, 'LV-260904')).toBeVisible();
  await shoot(page, 'samples-booked');
  await button(page, 'Book a patient').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await shoot(page, 'book-empty');

  await page.context().setOffline(true);
  await bookPatient(page, {
    name: 'Venkata Lakshmi Narasimha Subrahmanyam Chakravarthy',
    code: 'LV-7',
  });
  await field(page, 'Mobile').fill('98765 43210');
  await page.getByRole('radio', { name: /^Mira/ }).click();
  for (const name of ['Lipid Profile', 'HbA1c']) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Tube label').fill('LV-240186');
  await addBookings([{ clientAccountId, createdBy: lab.colleague.id, code: 'LV-7' }]);
  await page.context().setOffline(false);
  await expect(text(page, /needs you$/)).toBeVisible();
  expect(await text(page, 'LV-7 booked').count()).toBe(0);
  await dismissBanners(page);
  await shoot(page, 'book-returning');

  await button(page, 'Back').click();
  await shoot(page, 'samples-refused-booking');
  await button(page, /^Not booked:/).click();
  await expect(button(page, 'Discard booking')).toBeVisible();
  await shoot(page, 'booking-refused');
  await button(page, 'Discard booking').click();
  await button(page, 'Discard').click();
  await card(page, 'LV-260904').click();
  await expect(button(page, 'Change')).toBeVisible();
  await shoot(page, 'booking');
});

test('a booking that is late, changed, unsent, withdrawn or gone', async ({ lab, phone }) => {
  const [late, , , own] = await seedBookings(lab);
  const page = await phone(lab.client);
  const shootAt = async (words, name) => {
    await expect(text(page, words).first()).toBeVisible();
    await shoot(page, name);
  };
  await button(page, /^1 booking is late/).click();
  await shootAt('Late bookings', 'bookings-late');
  await card(page, late.code).click();
  await shootAt(/^Only the colleague/, 'booking-late');
  await button(page, 'Withdraw').click();
  await shootAt('Withdraw this booking?', 'booking-withdraw');
  await button(page, 'Withdraw').last().click();
  await shootAt('No booking is late', 'bookings-late-empty');
  await page.goto(`/client/booking/${late.id}`);
  await shootAt('Withdrew it', 'booking-withdrawn');

  await page.goto(`/client/booking/${own.id}`);
  await button(page, 'Change').click();
  await expect(page.getByRole('radio', { name: /^Imran Qureshi/ })).toBeChecked();
  await shootAt('Change a booking', 'booking-change');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await button(page, 'Save').click();
  await shootAt('Your change is not sent yet', 'booking-unsent');
  await page.context().setOffline(false);

  await page.goto('/client/booking/none');
  await shootAt('Booking not found', 'booking-gone');
});

test('a redraw that was begun, with a label that is taken', async ({ lab, phone }) => {
  const [sample] = await addSamples([
    { clientAccountId: lab.lakeview.id, code: 'LV-240184', steps: ['receive', 'reject'] },
  ]);
  await seedBookings(lab);
  const page = await phone(lab.client);
  await page.goto(`/client/redraw/${sample.id}`);
  await field(page, 'Tube label').fill('LV-260904');
  await text(page, /already booked for/).scrollIntoViewIfNeeded();
  await shoot(page, 'book-label-taken');
  await page.reload();
  await expect(text(page, 'You had begun this booking')).toBeVisible();
  await shoot(page, 'book-redraw-resumed');
});

test('a hospital’s form, and its spreadsheet', async ({ lab, phone }) => {
  const page = await phone(lab.hospitalClient);
  await button(page, 'Book a patient').click();
  await expect(field(page, 'Ward')).toBeVisible();
  await button(page, 'Collected: Now').click();
  await button(page, 'Book and next').click();
  await expect(text(page, 'Choose at least one test.')).toBeVisible();
  await shoot(page, 'book-errors');
  await button(page, 'Book from a spreadsheet').click();
  await expect(button(page, 'Choose file')).toBeVisible();
  await shoot(page, 'book-many-file');
  const bytes =
    'Barcode,Patient,Age,Tests\nCH-1,Uma Pai,61,CBC\nCH-2,Bala Naidu,48,KFT\nCH-3,,4,TFT';
  await pick(button(page, 'Choose file'), { name: 'Ward round.csv', mime: MIME.csv, bytes });
  await button(page, 'Preview').click();
  await expect(text(page, '3 rows in the file')).toBeVisible();
  await shoot(page, 'book-many');
  await text(page, 'Renal Function Tests (RFT)').click();
  await button(page, /^Book 2 patients/).click();
  await expect(text(page, '2 patients booked')).toBeVisible();
  await shoot(page, 'book-many-done');
});
