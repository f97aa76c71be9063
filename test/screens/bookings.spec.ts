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

test('a hospital’s form, and its spreadsheet', async ({ lab, phone }) => {
  const page = await phone(lab.hospitalClient);
  await button(page, 'Book a patient').click();
  await expect(field(page, 'Ward')).toBeVisible();
  await button(page, 'Collected: Now').click();
  await button(page, 'Book and next').click();
  await expect(text(page, 'Choose at least one test.')).toBeVisible();
  await shoot(page, 'book-errors');
  await button(page, 'Book from a spreadsheet').click();
  const bytes =
    'Barcode,Patient,Age,Tests\nCH-1,Uma Pai,61,CBC\nCH-2,Bala Naidu,48,KFT\nCH-3,,4,TFT';
  await pick(button(page, 'Choose file'), { name: 'Ward round.csv', mime: MIME.csv, bytes });
  await button(page, 'Preview').click();
  await expect(text(page, '3 rows in the file')).toBeVisible();
  await shoot(page, 'book-many');
});
