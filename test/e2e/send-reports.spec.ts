import { addSample } from '@/dev/lab/samples';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, test, text } from '@/test/support/e2e';
import { addReportsToSend, handOver } from '@/test/support/send-steps';
import { notificationsFor, request, storedSample } from '@/test/support/tracking';

test.afterEach(closeApps);

test("the day's reports go out in turn, while others change them", async ({ lab, phone }) => {
  const samples = await addReportsToSend(lab, Array(7).fill({}));
  const [page, colleague, agent] = await Promise.all([
    phone(lab.client, { permissions: ['clipboard-read', 'clipboard-write'] }),
    openApp(lab.colleague),
    openApp(lab.agent),
  ]);
  const sees = words => expect(text(page, words)).toBeVisible();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const fetched = [];
  page.on('response', it => {
    // The preview reads the phone's own copy through a blob: address.
    const isDownload = it.url().startsWith('http');
    if (isDownload && it.headers()['content-type'] === 'application/pdf') fetched.push(it);
  });
  await button(page, 'Send 7 reports').click();
  await expect.poll(() => fetched.length, 'this report and the next').toBe(2);
  await button(page, 'Copy').click();
  await sees('Copied');
  expect(await clipboard()).toBe('+919876543211');
  await handOver(page, 'Send to patient', 'Cancel');
  expect(await handOver(page, 'Send to patient')).toMatch(/98765 43211.*LV-1\.pdf/s);

  await sees('2 of 7');
  await handOver(page, 'Print');
  await sees('Printed, not sent');
  await button(page, 'Given by hand').click();
  await button(page, 'Yes, given').click();
  await sees('3 of 7');
  await button(page, 'Skip').click();

  await sees('4 of 7');
  await handOver(page, 'WhatsApp');
  await button(page, 'Not sent?').click();
  await sees('4 of 7');
  expect(await handOver(page, 'WhatsApp')).toMatch(/9876543214.*LV-4\.pdf/s);
  expect(await clipboard()).toBe('');
  await sees('5 of 7');
  await handOver(page, 'WhatsApp');

  await sees('6 of 7');
  const sent = [{ id: samples[5].id, version: 1 }];
  await colleague.call(sampleCalls.recordHandover, request({ kind: 'send', samples: sent }));
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: samples[6].id, version: 1, reason: 'Wrong unit' })
  );
  await sees('Already done');
  await sees('6 of 6');
  await expect(button(page, 'Send to patient')).toBeHidden();
  await dismissBanners(page);
  await button(page, 'Next').click();

  await page.getByRole('checkbox', { name: /LV-5/ }).click();
  await button(page, 'Yes, 1 sent').click();
  await sees('2 reports still to send');
  await sees('2 sent · 1 given by hand');
  await sees(/^LV-7 · Withdrawn/);
  await button(page, 'Done').click();
  await expect(button(page, 'Send 2 reports')).toBeVisible();
  const stored = await Promise.all(samples.map(it => storedSample(it.id)));
  expect(stored.map(it => it.parts[0].handovers.map(({ kind }) => kind).join())).toEqual([
    'send',
    'print,by_hand',
    '',
    'send',
    '',
    'send',
    '',
  ]);
});

test('more reports than a page are chosen in batches, and all get their turn', async ({
  lab,
  phone,
}) => {
  await addReportsToSend(lab, Array(32).fill({ patientMobile: null }));
  const page = await phone(lab.client);
  await button(page, 'Send 32 reports').click();
  for (let place = 1; place <= 32; place++) {
    await expect(text(page, `${place} of 32`)).toBeVisible();
    // A key is not held back as a second tap is.
    await button(page, 'Skip').press('Enter');
  }
  await expect(text(page, '32 reports still to send')).toBeVisible();
  await button(page, 'Go through the rest').click();
  await button(page, 'Show as a list').click();
  for (const name of [
    'Share or save several',
    'Select the first 30',
    'Select none',
    'Select the next 2',
  ]) {
    await button(page, name).click();
  }
  await expect(text(page, '2 chosen · To send')).toBeVisible();
});

test('news of the open sample is read, and “dealt with” is undone', async ({ lab, phone }) => {
  const { id } = await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-1' });
  const [page, agent] = await Promise.all([phone(lab.client), openApp(lab.agent)]);
  await card(page, 'LV-1').click();
  const samples = [{ id, seen: 'collected' }];
  await agent.call(sampleCalls.move, request({ move: 'reject', samples, reason: 'Clotted' }));
  await expect
    .poll(async () => (await notificationsFor(lab.client)).map(it => Boolean(it.readAt)))
    .toEqual([true]);
  await dismissBanners(page);
  await button(page, 'Mark as dealt with').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'A new sample is needed')).toBeVisible();
});
