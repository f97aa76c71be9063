import { demoPhoto } from '@/dev/demo/chat';
import { addMessages } from '@/dev/lab/chat';
import { storedMessages } from '@/test/support/chat';
import { button, expect, field, test, text } from '@/test/support/e2e';

test('a message is Read exactly when it has been on an uncovered screen @team', async ({
  lab,
  phone,
}) => {
  const account = lab.lakeview.id;
  const arrive = (...said) =>
    addMessages(
      account,
      said.map(it => ({ from: lab.client, minutesAgo: 0, unread: true, ...it }))
    );
  const unread = async () =>
    (await storedMessages(account)).filter(it => it.side === 'client' && !it.readAt).length;
  await arrive(...Array.from({ length: 9 }, (_, n) => ({ text: `Question ${n}\nand more` })));
  const page = await phone(lab.agent);
  const list = page.getByTestId('messages');
  const readToTheEnd = () =>
    expect
      .poll(async () => {
        await list.evaluate(node => node.scrollBy(0, 10_000));
        return unread();
      })
      .toBe(0);

  /** Once the thread has drawn them, this is long enough on screen to count as seen. */
  async function staysUnread(words, count = 1) {
    await expect(list).toContainText(words);
    await page.waitForTimeout(700);
    expect(await unread()).toBe(count);
  }

  await page.goto(`/thread/${account}`);
  await expect.poll(unread).toBeLessThan(5);
  await expect(text(page, /^Question 8/)).not.toBeInViewport();
  expect(await unread()).toBeGreaterThan(0);
  await readToTheEnd();
  await field(page, 'Message').fill('All noted');
  await button(page, 'Send').click();
  await expect(button(page, /Sent, message options/)).toBeVisible();

  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const covers = {
    'Under a sheet': [() => button(page, /^Attach/).click(), () => button(page, 'Close').click()],
    'Under a screen': [
      () => button(page, 'Search and files').click(),
      () => button(page, 'Back').click(),
    ],
    'In the background': [() => setVisibility('hidden'), () => setVisibility('visible')],
  };
  for (const [words, [cover, uncover]] of Object.entries(covers)) {
    await cover();
    await arrive({ text: words });
    await staysUnread(words);
    await uncover();
    await expect(text(page, words)).toBeInViewport();
    await expect.poll(unread).toBe(0);
  }

  const file = { name: 'Form.jpg', bytes: await demoPhoto() };
  await button(page, 'Call').click();
  await expect(button(page, 'Minimise call')).toBeVisible();
  await arrive({ text: 'Look at these' }, { file }, { file, text: 'The back' });
  await staysUnread('The back', 3);
  await button(page, '3 unread messages').click();
  await expect(text(page, 'Look at these')).toBeInViewport();
  await expect.poll(unread).toBeLessThan(3);
  await readToTheEnd();
});
