import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { addSource } from '@/dev/lab/feed';
import { addSamples } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { MINUTE } from '@/lib/time';
import { dismissBanners } from '@/test/support/desk-steps';
import { button, expect, tab, test, text } from '@/test/support/e2e';
import { orderOf, reportPdf } from '@/test/support/lab-feed';
import {
  chooseFields,
  copyKey,
  dialog,
  makeSource,
  openLabSystem,
  post,
  question,
  vitaminResult,
} from '@/test/support/lab-system-steps';
import { reportText, textPdf } from '@/test/support/pdfs';
import { shoot } from '@/test/support/shoot';

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await dismissBanners(page);
  await shoot(page, `lab-system-${name}`);
}

test('connecting a lab system', async ({ lab, phone }) => {
  const admin = await phone(lab.admin);
  await openLabSystem(admin);
  await snap(admin, 'empty', 'No system is connected');
  const key = await makeSource(admin);
  await snap(admin, 'key', 'The key is shown only now');
  await copyKey(admin);
  await post(key, vitaminResult('LV-7001'));
  await button(admin, 'Choose the fields').click();
  await snap(admin, 'fields', 'Which is the code on the tube?');
  await chooseFields(admin);
  await expect(dialog(admin, 'Choose the fields')).toBeHidden();
  await snap(admin, 'trial', 'Anjali Das · LV-7001');
  await button(admin, /^Settings/).click();
  await snap(admin, 'settings', 'Address and key');
});

test('a lab system’s questions and messages', async ({ lab, phone }) => {
  const { id, key } = await addSource({
    name: 'Main laboratory',
    codeField: 'OBR-3',
    clientField: 'ORC-21',
  });
  const received = { clientAccountId: lab.lakeview.id, steps: ['receive'] };
  await addSamples([
    { ...received, code: 'CH-77420', patientName: 'Kavya Iyer' },
    { ...received, code: 'LV-7010', patientName: 'Mira Rao' },
  ]);
  await post(key, vitaminResult('LV-7001', 'HH'));
  await post(key, await textPdf(reportText('CH-77420', 'Dev Malhotra')), 'report');
  await post(key, await textPdf(`Provisional report\n${reportText('LV-7010')}`), 'report');
  await post(key, await textPdf('Patient: Om Mehta'), 'report');
  await post(key, { code: 'LV-7010', staus: 'final' });
  await post(key, vitaminResult('LV-7002'));

  const agent = await phone(lab.agent);
  await tab(agent, 'Desk').click();
  await snap(agent, 'desk', /^Lab system has/);
  await button(agent, /Lab system has/).click();
  await snap(agent, 'questions', 'Vitamin D');

  await button(agent, 'Compare').click();
  await snap(agent, 'compare', 'Page 1 of 1');
  await button(dialog(agent, 'Is this the same patient?'), 'Set aside').click();
  await button(dialog(agent, 'Set 1 message aside?'), 'Set aside').click();
  await button(agent, 'Look at the PDF').click();
  await snap(agent, 'report', 'Page 1 of 1');
  await button(agent, /^Publish/).click();
  await button(agent, 'Choose the sample').click();
  await agent.getByRole('radio', { name: 'Samples' }).click();
  await snap(agent, 'sample', 'Look again');
  await button(agent, 'Close').click();
  await button(agent, 'Another test').click();
  await snap(agent, 'test', 'Always leave it out');
  await button(dialog(agent, /VITD25/), /Vitamin D/).click();
  await button(question(agent, /LAKE2/), 'Lakeview Collection Centre').click();

  await button(agent, /^Remembered answers/).click();
  await snap(agent, 'answers', '“VITD25” is Vitamin D');
  await button(agent, 'Change LAKE2').click();
  await button(agent, /^Northside/).click();
  await expect(text(agent, /^“LAKE2” is Northside/)).toBeVisible();
  await button(agent, 'Back').click();
  await button(agent, /^All messages/).click();
  await snap(agent, 'messages', 'Messages');
  await button(agent, /LV-7001/).click();
  await snap(agent, 'message', 'Open the sample');
  await button(agent, 'Close').click();
  await button(agent, 'Back').click();

  await db.doc(`feedSources/${id}`).update({
    heartbeat: {
      at: Timestamp.fromMillis(Date.now() - 5 * MINUTE),
      queued: 0,
      oldestMs: null,
      refused: 0,
    },
    updatedAt: FieldValue.serverTimestamp(),
  });
  await text(agent, '6 updates today').scrollIntoViewIfNeeded();
  await snap(agent, 'silent', 'Silent');
});

test('the rarer questions, and a network that goes', async ({ lab, phone }) => {
  const { id, key } = await addSource({ name: 'Main laboratory' });
  await addSamples([{ clientAccountId: lab.lakeview.id, code: 'LV-7020', steps: ['receive'] }]);
  const critical = [{ code: 'A1C', critical: '15 %' }];
  await post(key, orderOf('LV-7021', { status: 'final', tests: critical }));
  await post(key, { code: 'LV-7021', status: 'corrected', tests: ['A1C'] });
  await post(key, orderOf('LV-7022', { client: 'LAKE2' }));
  await post(key, (await reportPdf('LV-7020')).subarray(0, 400), 'report');
  await post(key, await reportPdf('LV-7020'), 'report');
  await post(key, await reportPdf('LV-7020', { remark: 'Amended' }), 'report');

  const agent = await phone(lab.agent);
  await agent.goto(`/staff/lab-system/${id}/answers`);
  await snap(agent, 'answers-empty', 'No answers yet');
  await agent.goto('/staff/lab-system');
  await snap(agent, 'rarer-questions', 'It still stands');
  await button(agent, 'Another client').click();
  await snap(agent, 'client', 'Always leave it out');
  await button(agent, 'Close').click();
  await button(agent, 'Look at the PDF').click();
  await snap(agent, 'correction', 'Page 1 of 1');
  await button(agent, 'Close').click();
  await agent.context().setOffline(true);
  await text(agent, /updates today$/).scrollIntoViewIfNeeded();
  await snap(agent, 'offline', 'Offline');
});
