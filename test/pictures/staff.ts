import { DEMO_MENU } from '@/dev/demo/menu';
import { demoReport } from '@/dev/demo/report-pdf';
import { hoursAgo } from '@/dev/demo/stages';
import { MIME } from '@/lib/media/file-types';
import { criticalBanner } from '@/test/support/critical-steps';
import { card, enterCodes, findAtDesk, openDeskTool, scanOf } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, text } from '@/test/support/e2e';

import { save, take } from './camera';

const menuTest = code => DEMO_MENU.find(it => it.code === code);

const report = async (code, patientName, ageAndSex, ...testCodes) => ({
  name: `${code}.pdf`,
  bytes: await demoReport({
    ...{ code, patientName, ageAndSex, collectedAt: hoursAgo(5) },
    testNames: testCodes.map(it => menuTest(it).name),
  }),
});

const csv = (name, ...rows) => ({ name, mime: MIME.csv, bytes: rows.join('\n') });

const MANIFEST = csv(
  'Sunday camp.csv',
  'Barcode,Patient,Age,Sex,Tests',
  'LV-261001,Uma Pai,61,F,CBC',
  'LV-261002,Bala Naidu,48,M,"LIP, A1C"',
  'LV-261003,Zoya Ansari,29,F,TFT',
  'LV-261004,Om Hegde,55,M,KFT'
);

const PRICE_LIST = csv(
  'New prices.csv',
  'Code,Test name,MRP',
  ...['CBC', 'LIP', 'A1C', 'TFT', 'LFT', 'RFT']
    .map(menuTest)
    .map(({ code, name, mrp }, n) => `${code},"${name}",${mrp + (n < 4 ? 50 : 0)}`),
  'WELL1,Winter Wellness Package,1999'
);

async function chooseLakeview(page) {
  await button(page, /^Account:/).click();
  await button(page.getByRole('dialog'), /Lakeview/).click();
}

async function openAdmin(page, name) {
  await tab(page, 'Admin').click();
  await button(page, new RegExp(`^${name}`)).click();
}

export const AGENT_JOBS = {
  async inbox(page) {
    await save(page, 'inbox', /^Waiting/);
  },
  async desk(page) {
    await tab(page, 'Desk').click();
    await save(page, 'desk', 'Publish');
    await page.emulateMedia({ colorScheme: 'dark' });
    await take(page, 'desk-dark', 'Publish');
    await page.emulateMedia({ colorScheme: 'light' });
    await tab(page, 'Requests').click();
    await save(page, 'requests', 'Accept');
    await criticalBanner(page).click();
    await field(page, 'Who took the call').fill('Leela Thomas');
    await page.getByRole('switch').click();
    await save(page, 'ring', 'Record the call');
  },
  async register(page) {
    await tab(page, 'Desk').click();
    await openDeskTool(page, 'Register a sample');
    await chooseLakeview(page);
    await field(page, 'Sample code').fill('LV-240190');
    await field(page, "Patient's name").fill('Uma Pai');
    await field(page, 'Age').fill('61');
    await page.getByRole('radio', { name: 'Female' }).click();
    await save(page, 'register', 'Register and next');
  },
  async manifest(page) {
    await tab(page, 'Desk').click();
    await openDeskTool(page, 'Add manifest');
    await chooseLakeview(page);
    await pick(button(page, 'Choose file'), MANIFEST);
    await button(page, 'Preview').click();
    await save(page, 'manifest', '4 rows in the file');
  },
  async reject(page) {
    await findAtDesk(page, 'LV-240186');
    await button(page, 'Reject').click();
    await page.getByRole('checkbox', { name: /^Vitamin D/ }).click();
    await page.getByRole('radio', { name: 'Clotted' }).click();
    await save(page, 'reject', 'Reject 1 test');
  },
  async publish(page) {
    await findAtDesk(page, 'LV-240186');
    await button(page, 'Publish report').click();
    const [wrong, part] = await Promise.all([
      report('LV-240186', 'Nalini Bose', '64 F', 'A1C', 'VITD'),
      report('LV-240186', 'Nandini Bose', '41 F', 'A1C'),
    ]);
    await pick(button(page, 'Choose PDF'), wrong);
    await button(page, 'Publish').click();
    await save(page, 'patient-check', 'Is this the right patient?');
    await pick(button(page, 'No, change it'), part);
    await save(page, 'publish', 'Page 1 of 1');
    await button(page, 'Publish').click();
    await save(page, 'part-report', 'What does this PDF cover?');
  },
  async publishMany(page) {
    await tab(page, 'Desk').click();
    await button(page, 'Publish many').click();
    await pick(
      button(page, 'Choose PDFs'),
      await report('LV-240186', 'Nandini Bose', '41 F', 'A1C', 'VITD'),
      await report('LV-240181', 'Farah Siddiqui', '27 F', 'TROPI'),
      await report('LV-240189', 'Deepa Menon', '38 F', 'LFT', 'CRP')
    );
    await save(page, 'publish-many', '2 matched · 1 to look at');
  },
  async corrections(page) {
    await findAtDesk(page, 'LV-240182');
    await card(page, 'LV-240182').click();
    await text(page, 'Put it right').evaluate(it => it.scrollIntoView({ block: 'center' }));
    await save(page, 'put-right', 'Correct details');
  },
  // Last, since it changes what the other screens show.
  async receive(page) {
    await tab(page, 'Desk').click();
    await button(page, /^Lakeview.*5 samples/).click();
    await button(page, 'Turn the camera off').click();
    for (const code of ['LV-260802', 'LV-260803']) {
      await enterCodes(page, code);
      await expect(scanOf(page, code)).toContainText('Received');
    }
    await save(page, 'receive', '2 of 5');
  },
};

export const ADMIN_JOBS = {
  async accounts(page) {
    await tab(page, 'Accounts').click();
    await button(page, /^Lakeview.*Collection centre/).click();
    await save(page, 'account', 'Priya Sharma');
  },
  async admin(page) {
    await tab(page, 'Admin').click();
    await save(page, 'admin', /^In use since/);
    await openAdmin(page, 'Staff');
    await save(page, 'staff', 'Anita Desai');
  },
  async menu(page) {
    await openAdmin(page, 'Test menu');
    await button(page, 'Import').click();
    await pick(button(page, 'Choose file'), PRICE_LIST);
    await button(page, 'Preview').click();
    await save(page, 'import', 'What this file will do');
  },
  async hours(page) {
    await openAdmin(page, 'Hours and promises');
    // It stops above the time zone, which here is no real laboratory's.
    await save(page, 'hours', 'Each week', 588);
  },
  async letterhead(page) {
    await openAdmin(page, 'Letterhead');
    await save(page, 'letterhead', /^Page 1 of/);
  },
  async notice(page) {
    await openAdmin(page, 'Notice to clients');
    await field(page, 'Notice').fill(
      'The HbA1c analyser is down. Those reports will come tomorrow.'
    );
    await save(page, 'notice', 'Post to all clients');
  },
  async labSystem(page) {
    await openAdmin(page, 'Lab system');
    await save(page, 'lab-system', 'Compare');
  },
  async deletion(page) {
    await openAdmin(page, 'Deletion requests');
    await button(page, /^Sameer Joshi/).click();
    await save(page, 'deletion', 'Will be removed');
  },
  async audit(page) {
    await openAdmin(page, 'Audit log');
    await save(page, 'audit', /^By Rohan/);
  },
};
