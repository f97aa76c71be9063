import { demoPatient } from '@/dev/demo/patients';
import { addSamples } from '@/dev/lab/samples';
import { MIME } from '@/lib/media/file-types';
import { struck, withHiddenRows, workbook } from '@/test/lib/tables/files';
import { button, expect, field, pick, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

const choose = (page, name) => page.getByRole('radio', { name }).first().click();

async function snap(page, name, words) {
  await text(page, words).first().scrollIntoViewIfNeeded();
  await shoot(page, name);
}

test('a manifest of two clients, with doubts, changes and hidden rows', async ({ lab, phone }) => {
  const [centre, hospital] = [lab.lakeview.name, lab.hospital.name];
  const [known] = await addSamples(
    ['LV-1', 'LV-2', 'LV-3', 'LV-4'].map(code => ({ clientAccountId: lab.lakeview.id, code }))
  );
  const Box = [
    [
      'Client',
      'Barcode',
      'Patient',
      'Age',
      'Tests',
      'Mobile',
      'UHID',
      'Ward',
      'Priority',
      'Paid by',
    ],
    [centre, 'LV-1', 'Mira Rao', '34', 'LIP, CBC', '9123456789', 'UH4101', 'OPD', 'STAT', 'Cash'],
    [centre, 'LV-2', 'Mira Rao', '34', 'LIP, A1C'],
    [centre, 'LV-3', 'Dev Shah', '30', 'CBC'],
    [centre, 'LV-4', 'Mira Rao', '43', 'LIP, A1C'],
    [centre, 'LV-5', 'Om Hegde', '22 M', 'KFT'],
    ['City Hosp.', 'CH-1', 'Uma Das', '61', 'CBC, LFT', '9876501234', 'UH4102', 'ICU', 'STAT'],
    [hospital, 'CH-2', 'Bala Naidu', '48', 'TFT'],
    [hospital, 'CH-3', 'Zoya Ansari', '29', 'CBC'].map(struck),
  ];
  const bytes = withHiddenRows(await workbook({ Box }), 8);
  const page = await phone(lab.agent);
  await page.goto('/staff/manifest');
  await pick(button(page, 'Choose file'), { name: 'Route 2.xlsx', mime: MIME.xlsx, bytes });
  await button(page, 'Preview').click();
  await snap(page, 'manifest-questions', '4 questions first');
  for (const answer of [hospital, '22 years, male', 'Renal Function', 'Apply the changes']) {
    await choose(page, answer);
  }
  await button(page, /^Choose one by one/).click();
  await page.getByRole('switch', { name: 'LV-4' }).click();
  await button(page, 'Close').last().click();
  await snap(page, 'manifest-changes', 'Keep as registered');
  await button(page, /^2 rows left out/).click();
  await page.getByRole('switch', { name: 'Put back row 8' }).click();
  await snap(page, 'manifest-left-out', 'Put all back');
  await button(page, 'Done').click();
  await snap(page, 'manifest-outcomes', '1 column not read');
  await button(page, 'Register 3, update 1').click();
  await snap(page, 'manifest-done', '3 samples registered · 1 sample updated');

  await page.goto(`/sample/${known.id}`);
  await snap(page, 'sample-hospital', 'OPD');
  await page.goto('/staff/register');
  await field(page, 'Mobile (optional)').fill('9876543210/9123456789');
  await button(page, 'Hospital number, ward or urgent').click();
  await snap(page, 'register-hospital', 'Urgent');
  await choose(page, 'Use +91 91234 56789');
  await expect(field(page, 'Mobile (optional)')).toHaveValue('+91 91234 56789');
});

test('a clean manifest of 500, which is not called clean while offline', async ({ lab, phone }) => {
  const rows = Array.from({ length: 500 }, (_, n) => {
    const { patientName, patientAge, patientSex, testCodes } = demoPatient(n);
    return `LV-${1001 + n},${patientName},${patientAge},${patientSex},${testCodes.join(';')}`;
  });
  const bytes = ['Barcode,Patient,Age,Sex,Tests', ...rows].join('\n');
  const page = await phone(lab.agent);
  await page.goto('/staff/manifest');
  await snap(page, 'manifest-empty', 'Share the template');
  await button(page, /^Account:/).click();
  await button(page, /Lakeview/).click();
  await pick(button(page, 'Choose file'), { name: 'Camp.csv', mime: MIME.csv, bytes });
  await snap(page, 'manifest-columns', 'Not in this file');

  await button(page, 'Preview').click();
  await snap(page, 'manifest-clean', 'No problems found');
  await button(page, 'Previous').click();

  await page.context().setOffline(true);
  await button(page, 'Preview').click();
  await snap(page, 'manifest-offline', 'No connection');
  await expect(text(page, 'No problems found')).toBeHidden();
  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  await expect(button(page, 'Register 500 samples')).toBeEnabled();
});

test('a price list with a hidden row and an unread column', async ({ lab, phone }) => {
  const List = [
    ['Test name', 'MRP', 'Department'],
    ['Chromogranin A', 4200, 'Immunology'],
    ['Gastrin', 1500, 'Hormones'],
  ];
  const bytes = withHiddenRows(await workbook({ List }), 3);
  const page = await phone(lab.admin);
  await page.goto('/admin/menu/import');
  await pick(button(page, 'Choose file'), { name: 'Rates.xlsx', mime: MIME.xlsx, bytes });
  await button(page, 'Preview').click();
  await snap(page, 'import-left-out', '1 column not read');
  await expect(text(page, 'No problems found')).toBeHidden();
  await button(page, /^1 row left out/).click();
  await button(page, 'Put all back').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Apply 2 changes')).toBeEnabled();
});
