import { demoPhoto, seedChats } from '@/dev/demo/chat';
import { addMessages } from '@/dev/lab/chat';
import { addAccount, addClient } from '@/dev/lab/people';
import { addSample, reportFor } from '@/dev/lab/samples';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { MB, pdfOfSize } from '@/test/support/media';
import { shoot } from '@/test/support/shoot';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekharan Jr';
const LONG_ACCOUNT = 'Sri Venkateswara Multispeciality Hospital and Research Centre';

test('a client’s chat', async ({ lab, phone }) => {
  const clientAccountId = lab.lakeview.id;
  const sample = await addSample({ clientAccountId, code: 'LV-240183', steps: ['hold'] });
  await addSample({ clientAccountId, code: 'LV-240184', patientName: LONG_NAME });
  await seedChats(lab);
  const page = await phone(lab.client);
  await tab(page, 'Chat, 1 waiting').click();
  await expect(text(page, 'Unread messages')).toBeVisible();
  await expect(button(page, 'Open Requisition.jpg').locator('img')).toBeVisible();
  await shoot(page, 'chat');

  await button(page, 'Open Requisition.jpg').click();
  await expect(button(page, 'Share')).toBeEnabled();
  await shoot(page, 'chat-photo');
  await button(page, 'Back').click();

  await button(page, 'Add a photo').click();
  const photo = { name: 'Label.jpg', mime: 'image/jpeg', bytes: await demoPhoto() };
  await pick(button(page, /Choose photos/), photo, photo);
  await field(page, 'Caption').fill('Both sides of the form.\nThe doctor has signed the second.');
  await shoot(page, 'chat-preview-photos');
  await button(page, 'Close').click();

  await button(page, /^Attach/).click();
  await shoot(page, 'chat-attach');
  await button(page, /^Sample/).click();
  await expect(button(page.getByRole('dialog'), /LV-240184/)).toBeVisible();
  await shoot(page, 'chat-attach-sample');
  await button(page.getByRole('dialog'), /LV-240184/).click();
  await shoot(page, 'chat-draft');

  await button(page, /^Attach/).click();
  await pick(button(page, /^Document/), {
    name: `${LONG_NAME}.pdf`,
    bytes: await reportFor(sample),
  });
  await expect(text(page, /Page 1 of/).first()).toBeVisible();
  await shoot(page, 'chat-preview-pdf');
  await button(page, 'Send 1 file').click();
  await button(page, /Sent, message options/).click();
  await shoot(page, 'chat-menu');
  await button(page, 'Close').click();
  await button(page, 'Search and files').click();
  await shoot(page, 'chat-files-long-name');
  await button(page, /^camp-list/).click();
  await expect(button(page, 'Open')).toBeVisible();
  await shoot(page, 'chat-document');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  const sendFile = async name => {
    await button(page, /^Attach/).click();
    await pick(button(page, /^Document/), { name, bytes: pdfOfSize(2 * MB) });
    await button(page, 'Send 1 file').click();
  };
  const details = { kind: 'not_found', message: 'This file is no longer available.' };
  await page.route(/part=0/, route => route.fulfill({ status: 404, json: { details } }), {
    times: 1,
  });
  await sendFile('Consent.pdf');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.route(/part=[5-7]/, () => {});
  await sendFile('History.pdf');
  await expect(text(page, '1.3 MB of 2 MB')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline').last()).toBeVisible();
  await shoot(page, 'chat-offline');
});

test('chat with nothing to show', async ({ lab, phone }) => {
  const desk = await phone(lab.agent);
  await expect(text(desk, 'No chats yet')).toBeVisible();
  await shoot(desk, 'inbox-empty');

  const page = await phone(lab.client);
  await expect(text(page, 'No samples yet')).toBeVisible();
  await page.route(/Listen/, () => {});
  await tab(page, 'Chat').click();
  await shoot(page, 'chat-loading');
  await expect(text(page, 'No connection')).toBeVisible();
  await shoot(page, 'chat-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(text(page, 'No messages yet')).toBeVisible();
  await shoot(page, 'chat-empty');
  await button(page, 'Search and files').click();
  await expect(text(page, 'No files yet')).toBeVisible();
  await shoot(page, 'chat-files-empty');
  await page.goto(`/thread/${lab.lakeview.id}/none`);
  await expect(text(page, 'This file was removed')).toBeVisible();
  await shoot(page, 'chat-file-removed');
});

test('the Inbox', async ({ lab, phone }) => {
  const account = await addAccount({ name: LONG_ACCOUNT, type: 'hospital' });
  const from = await addClient(account, { displayName: LONG_NAME });
  await addSample({ clientAccountId: account.id, code: 'SV-1', patientName: LONG_NAME });
  await addMessages(account.id, [
    { from, sampleCode: 'SV-1', text: 'रिपोर्ट कब तक मिलेगी?', minutesAgo: 9 },
    { from, text: `The form is at https://example.com/${'requisition'.repeat(8)}`, minutesAgo: 8 },
  ]);
  await seedChats(lab);
  const desk = await phone(lab.agent);
  await expect(text(desk, 'City Hospital')).toBeVisible();
  await shoot(desk, 'inbox');
  await text(desk, LONG_ACCOUNT).click();
  await field(desk, 'Message').fill('Wrong chat');
  await button(desk, 'Send').click();
  await button(desk, /Sent, message options/).click();
  await button(desk, 'Unsend message').click();
  await button(desk, 'Unsend').click();
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await shoot(desk, 'chat-agent');
});
