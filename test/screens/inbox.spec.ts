import { seedChats } from '@/dev/demo/chat';
import { seedInbox } from '@/dev/demo/inbox';
import { addMessages } from '@/dev/lab/chat';
import { addAccount, addUser } from '@/dev/lab/people';
import { accept, sendEvent } from '@/functions/calls/move';
import { handle } from '@/functions/chat/inbox';
import { postNotice } from '@/functions/laboratory/notice';
import { DAY } from '@/lib/time';
import { lastCall } from '@/test/support/calls';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

const LONG_ACCOUNT = 'Sri Venkateswara Multispeciality Hospital and Research Centre';

test('a team’s Inbox', async ({ lab, phone }) => {
  const colleague = await addUser('agent', { displayName: 'Subrahmanyam Chandrasekharan' });
  const said = (words, minutesAgo) => [{ from: lab.client, text: words, minutesAgo }];
  const long = await addAccount({ name: LONG_ACCOUNT });
  const closed = await addAccount({ name: 'Hillside Clinic', active: false });
  await addMessages(long.id, said('Please cancel the TSH for Mrs Pillai, bed 14', 9));
  await addMessages(closed.id, said('Is the rider coming today?', 300));
  await handle({ clientAccountId: long.id, move: 'reply' }, colleague);
  await seedChats(lab);
  await seedInbox(lab);
  await postNotice({ text: 'No evening pickup tomorrow.', endsAt: Date.now() + DAY }, lab.admin);

  const page = await phone(lab.agent);
  await expect(text(page, /Chandrasekharan is replying/)).toBeVisible();
  await shoot(page, 'inbox-team');
  await text(page, LONG_ACCOUNT).click();
  await button(page, 'Saved replies').click();
  await expect(button(page, /^Fasting/)).toBeVisible();
  await shoot(page, 'inbox-saved-replies');
  await button(page, /^Edit Fasting/).click();
  await shoot(page, 'inbox-saved-reply');
  await button(page, 'Close').click();
  await button(page, /^Fasting/).click();
  await addMessages(lab.northside.id, [
    { from: lab.labClient, text: 'Hello', minutesAgo: 0, unread: true },
  ]);
  await expect(text(page, /^New message from Northside/)).toBeVisible();
  await shoot(page, 'inbox-thread');
  await button(page, 'Chat options').click();
  await shoot(page, 'inbox-options');
  await button(page, /^Hand on/).click();
  await expect(button(page, /^Subrahmanyam/)).toBeVisible();
  await shoot(page, 'inbox-hand-on');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await text(page, 'Hillside Clinic').click();
  await expect(text(page, 'This account is disabled')).toBeVisible();
  await shoot(page, 'inbox-disabled');
});

test('a notice to clients, and a call that a colleague took', async ({ lab, phone }) => {
  const [admin, client] = await Promise.all([phone(lab.admin), phone(lab.client)]);
  const words = 'The HbA1c analyser is down. Those reports will come tomorrow by noon.';
  await tab(admin, 'Admin').click();
  await button(admin, /^Notice to clients/).click();
  await field(admin, 'Notice').fill(words);
  await shoot(admin, 'notice-form');
  await button(admin, 'Post to all clients').click();
  await expect(text(client, words)).toBeVisible();
  await shoot(client, 'notice');

  let release;
  const held = new Promise(resolve => (release = resolve));
  await admin.route(/calls$/, route => held.then(() => route.continue()));
  await tab(client, 'Chat').click();
  await button(client, 'Call').click();
  await button(admin, 'Accept').click();
  const callId = (await lastCall()).id;
  await client.close();
  await accept({ callId, answer: { sdp: 'answer', candidates: [] } }, lab.agent);
  await sendEvent({ callId, event: 'hangUp' }, lab.agent);
  release();
  await expect(text(admin, 'Anita Desai took this call.')).toBeVisible();
  await shoot(admin, 'call-taken');
});
