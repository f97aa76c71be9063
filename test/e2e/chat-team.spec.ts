import { addMessages } from '@/dev/lab/chat';
import { addAccount, addUser } from '@/dev/lab/people';
import { handOn } from '@/functions/chat/inbox';
import { db } from '@/functions/core/firestore';
import { setAccountActive } from '@/functions/people/accounts';
import { storedTexts } from '@/test/support/chat';
import { expect as baseExpect, button, field, tab, test, text } from '@/test/support/e2e';

// Three browsers and the emulators can share two cores.
const expect = baseExpect.configure({ timeout: 60_000 });

/** A colleague's work moves the rows, so a row is found and tapped in one step. */
const openThread = (page, { name }) =>
  text(page, name).dispatchEvent('click', {}, { timeout: 60_000 });

const addClinics = count =>
  Promise.all(Array.from({ length: count }, (_, n) => addAccount({ name: `Clinic ${n + 1}` })));

test('three agents clear 50 waiting threads, none missed and none answered twice @team', async ({
  lab,
  phone,
}) => {
  test.setTimeout(420_000);
  const clinics = await addClinics(50);
  const needsNoAnswer = clinic => clinics.indexOf(clinic) % 10 === 9;
  for (const [n, clinic] of clinics.entries()) {
    const words = needsNoAnswer(clinic) ? 'Thank you' : 'Is fasting needed?';
    await addMessages(clinic.id, [
      { from: lab.client, text: words, minutesAgo: 100 - n, unread: true },
    ]);
  }
  const staff = [lab.agent, lab.admin, await addUser('agent')];
  const pages = await Promise.all(staff.map(user => phone(user)));
  const everyone = step => Promise.all(pages.map(step));
  await everyone(page => tab(page, 'Awaiting reply').click());

  // All three go for the longest wait at the same moment.
  const [contested, ...queue] = clinics;
  await everyone(page => openThread(page, contested));
  await everyone(page => expect(button(page, /^Done/)).toBeEnabled());
  await everyone(page => field(page, 'Message').fill('Yes, ten hours'));
  const standing = await everyone(async page => {
    await expect(text(page, /(is|are) replying$/)).toBeVisible();
    return text(page, /(is|are) replying$/).innerText();
  });
  const winner = standing.indexOf('You are replying');
  const warning = `${staff[winner].displayName} is replying`;
  const others = pages.toSpliced(winner, 1);
  for (const page of others) {
    await expect(text(page, warning)).toBeVisible();
    await button(page, 'Send').click();
    await expect(page.getByRole('dialog')).toContainText(warning);
    await button(page, 'Not now').click();
  }
  await button(pages[winner], 'Send').click();
  for (const page of others) {
    await expect(page.getByTestId('bubble').filter({ hasText: 'ten hours' })).toBeVisible();
    await button(page, 'Send').click();
    await expect(page.getByRole('dialog')).toContainText('answered while you were writing');
    await button(page, 'Not now').click();
  }
  await everyone(page => button(page, 'Back').click());

  await everyone(async page => {
    for (let clinic; (clinic = queue.shift());) {
      await openThread(page, clinic);
      await expect(button(page, /^Done/)).toBeEnabled();
      if (needsNoAnswer(clinic)) {
        await button(page, /^Done/).click();
        await expect(text(page, /^Marked done/)).toBeVisible();
      } else {
        await field(page, 'Message').fill('Yes, ten hours');
        await expect(text(page, 'You are replying')).toBeVisible();
        await button(page, 'Send').click();
        await expect(field(page, 'Message')).toHaveValue('');
      }
      await button(page, 'Back').click();
    }
  });

  await everyone(page => expect(text(page, 'Nobody is waiting')).toBeVisible());
  const replies = await db.collection('messages').where('side', '==', 'support').get();
  const answered = replies.docs.map(it => it.get('clientAccountId'));
  expect(clinics.map(({ id }) => answered.filter(it => it === id).length)).toEqual(
    clinics.map(clinic => (needsNoAnswer(clinic) ? 0 : 1))
  );
});

test('news covers no control, and a chat is handed on, put off and closed @team', async ({
  lab,
  phone,
}) => {
  const clinics = await addClinics(12);
  const [first] = clinics;
  const write = ({ id }, words = 'Any news?') =>
    addMessages(id, [{ from: lab.client, text: words, minutesAgo: 0, unread: true }]);
  const page = await phone(lab.agent);
  const banner = page.getByRole('status');
  await expect(text(page, 'No chats yet')).toBeVisible();
  // Only what comes after this is news.
  await page.waitForFunction(() =>
    ['messages', 'threads'].every(name =>
      Object.keys(localStorage).some(key => key.includes(`announced/${name}`))
    )
  );
  // Banners go by themselves, so each is noted as it comes, with any control that lies under it.
  await page.evaluate(() => {
    window.banners = [];
    new MutationObserver(() => {
      for (const shown of document.querySelectorAll('[role=status]')) {
        const { top, bottom } = shown.getBoundingClientRect();
        const covers = [...document.querySelectorAll('input, textarea, [role=tab]')]
          .map(control => control.getBoundingClientRect())
          .some(box => box.top < bottom && box.bottom > top);
        window.banners.push(`${shown.textContent}${covers ? ' COVERS' : ''}`);
      }
    }).observe(document.body, { childList: true, characterData: true, subtree: true });
  });
  const banners = () => page.evaluate(() => window.banners.join('\n'));

  for (const clinic of clinics) await write(clinic);
  await expect(tab(page, 'Unread 12')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.tray.length)).toBe(12);
  await expect(text(page, 'Clinic 12')).toBeInViewport();
  expect(await banners()).toBe('');

  await tab(page, 'Desk').click();
  await write(first, 'Please cancel the TSH');
  await expect.poll(banners).toContain('New message from Clinic 1');
  await handOn({ clientAccountId: first.id, userId: lab.agent.id }, lab.admin);
  await expect.poll(banners).toContain('You were handed the chat with Clinic 1');
  expect(await banners()).not.toContain('COVERS');

  await tab(page, 'Inbox').click();
  await expect(banner.filter({ hasText: 'New message' })).toBeHidden();
  await tab(page, 'Mine 1').click();
  await button(page, /^Clinic 1 .*You have this chat/).click();
  await expect(button(page, /^Done/)).toBeEnabled();
  await button(page, 'Chat options').click();
  await button(page, /^Mark unread/).click();
  await button(page, /^Clinic 1 .*Marked unread/).click();

  await button(page, 'Saved replies').click();
  await button(page, 'New saved reply').click();
  await field(page, 'Name').fill('Cancelled');
  await field(page, 'Reply').fill('It is cancelled.');
  await button(page, 'Save').click();
  await button(page, /^Cancelled/).click();
  await expect(field(page, 'Message')).toHaveValue('It is cancelled.');
  await expect(text(page, 'You are replying')).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await button(page, 'Back').click();
  await setAccountActive({ accountId: first.id, active: false }, lab.admin);
  await page.context().setOffline(false);
  await button(page, /^1 message not sent to Clinic 1.*The account is disabled/).click();
  await expect(text(page, 'This account is disabled')).toBeVisible();
  await expect(page.getByTestId('bubble').filter({ hasText: 'It is cancelled.' })).toContainText(
    'Not sent'
  );
  await expect(field(page, 'Message')).toHaveCount(0);
  expect(await storedTexts(first.id)).toEqual(['Any news?', 'Please cancel the TSH']);
});
