import { seedChats } from '@/dev/demo/chat';
import { addMessages } from '@/dev/lab/chat';
import { addSample } from '@/dev/lab/samples';
import { button, expect, field, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('replies, search and an answered hold', async ({ lab, phone }) => {
  const clientAccountId = lab.lakeview.id;
  const code = 'LV-240183';
  const sample = await addSample({ clientAccountId, code, steps: [{ do: 'hold', after: 50 }] });
  await seedChats(lab);
  await addMessages(clientAccountId, [
    {
      from: lab.agent,
      minutesAgo: 0,
      text: 'We also need the referring doctor’s name for the form.',
    },
    {
      from: lab.client,
      minutesAgo: 0,
      replyTo: 0,
      sampleCode: code,
      text: 'Dr Menon. She was fasting.',
    },
  ]);
  const page = await phone(lab.agent);
  await page.goto(`/thread/${clientAccountId}`);
  await expect(button(page, 'Release hold')).toBeVisible();
  await text(page, 'Dr Menon. She was fasting.').click();
  await button(page, 'Reply').click();
  await expect(button(page, 'Cancel the reply')).toBeVisible();
  await shoot(page, 'chat-reply');

  await button(page, 'Search and files').click();
  await expect(button(page, /^camp-list/)).toBeVisible();
  await shoot(page, 'chat-files');
  await button(page, /^camp-list/).click();
  await expect(button(page, 'Open')).toBeVisible();
  await shoot(page, 'chat-manifest');
  await button(page, 'Back').click();
  await field(page, 'Words, codes or file names').fill('requis');
  await expect(button(page, /ready by evening/)).toBeVisible();
  await shoot(page, 'chat-search');

  await page.goto(`/sample/${sample.id}`);
  await button(page, 'Earlier messages').scrollIntoViewIfNeeded();
  await shoot(page, 'sample-messages');

  await button(page, /Dr Menon/).click();
  await button(page, 'Call').click();
  await addMessages(clientAccountId, [
    { from: lab.client, minutesAgo: 0, unread: true, text: 'Here it is' },
  ]);
  await expect(button(page, '1 unread message')).toBeVisible();
  await shoot(page, 'call-unread');
});
