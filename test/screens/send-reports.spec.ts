import { DEMO_MENU } from '@/dev/demo/menu';
import { addLetterhead } from '@/dev/lab/letterhead';
import { addSamples } from '@/dev/lab/samples';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { dismissBanners } from '@/test/support/desk-steps';
import { button, expect, test, text } from '@/test/support/e2e';
import { addReportsToSend, handOver } from '@/test/support/send-steps';
import { shoot } from '@/test/support/shoot';
import { request } from '@/test/support/tracking';

test.afterEach(closeApps);

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await dismissBanners(page);
  await shoot(page, `send-${name}`);
}

test('Send reports, from the button to the ending', async ({ lab, phone }) => {
  await addLetterhead(lab.admin);
  const samples = await addReportsToSend(lab, [
    { patientName: 'Joseph Mathew', patientAge: '58', patientSex: 'M' },
    {
      patientName: 'B/O Venkatanarasimharajuvaripeta Lakshmi Sai Annapurna Reddy',
      patientMobile: null,
      testCodes: DEMO_MENU.slice(0, 12).map(it => it.code),
    },
    { patientName: 'Kavya Iyer' },
    {},
  ]);
  const [page, agent] = await Promise.all([phone(lab.client), openApp(lab.agent)]);
  await snap(page, 'button', 'Send 4 reports');
  await button(page, 'Send 4 reports').click();
  await snap(page, 'turn', 'Laboratory report');
  await button(page, /^Joseph Mathew/).click();
  await snap(page, 'viewer', 'Final');
  await button(page, 'Back').click();
  await handOver(page, 'WhatsApp');
  await snap(page, 'long-name', 'No mobile number recorded');
  await button(page, 'Skip').click();
  await handOver(page, 'WhatsApp');
  await expect(text(page, '4 of 4')).toBeVisible();
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: samples[3].id, version: 1, reason: 'Wrong unit' })
  );
  await snap(page, 'withdrawn', 'Withdrawn: do not send it');
  await button(page, 'Next').click();
  await snap(page, 'question', 'Were these reports sent?');
  await button(page, 'Yes, 2 sent').click();
  await snap(page, 'ending', '2 sent');
  await button(page, 'Go through the rest').click();
  await page.context().setOffline(true);
  await snap(page, 'offline', 'Offline');
  await page.context().setOffline(false);
  await button(page, 'Show as a list').click();
  await page.goto('/client/several-reports');
  await button(page, 'Select all').click();
  await snap(page, 'several', /^3 chosen/);
  await button(page, 'Share').click();
  await snap(page, 'together', 'Choose an app');
});

test('Send reports with none to show', async ({ lab, phone }) => {
  // More than a page, so that the phone cannot tell from Samples what there is to send.
  await addSamples(Array(40).fill({ clientAccountId: lab.lakeview.id }));
  const page = await phone(lab.client);
  await page.route(/Firestore/, () => {});
  await page.goto('/client/send-reports');
  await snap(page, 'loading', 'Send reports');
  await page.unroute(/Firestore/);
  await page.context().setOffline(true);
  await snap(page, 'error', 'No connection');
  await page.context().setOffline(false);
  await snap(page, 'empty', 'Nothing left to send');
});
