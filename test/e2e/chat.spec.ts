import sharp from 'sharp';

import { addMessages } from '@/dev/lab/chat';
import { addSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { readBytes, readyFile } from '@/functions/media/files';
import { HOUR } from '@/lib/time';
import { storedMessages, storedTexts } from '@/test/support/chat';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { MB, pdfOfSize } from '@/test/support/media';

const bubble = (page, hasText) => page.getByTestId('bubble').filter({ hasText, visible: true });
const tray = page => page.evaluate(() => window.tray.map(it => `${it.title}. ${it.body}`));

async function send(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
}

/** As a camera saves it: lying on its side, with a note to turn it, and with its location. */
const cameraPhoto = () =>
  sharp({
    create: {
      width: 3000,
      height: 2000,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 24 },
    },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

test('a 25 MB PDF is refused, and a 2 MB photo reaches the agent @check9', async ({
  lab,
  phone,
}) => {
  const [client, agent, bytes] = await Promise.all([
    phone(lab.client),
    phone(lab.agent),
    cameraPhoto(),
  ]);
  await tab(client, 'Chat').click();
  await button(client, /^Attach/).click();
  await pick(button(client, /^Document/), { name: 'Scan.pdf', bytes: pdfOfSize(25 * MB) });
  await expect(text(client, 'Scan.pdf is 25 MB. Documents can be up to 20 MB.')).toBeVisible();
  expect((await db.collection('media').get()).size).toBe(0);
  await button(client, 'Close').click();

  expect(Math.round(bytes.length / MB)).toBe(2);
  await button(client, 'Add a photo').click();
  await pick(button(client, /Choose photos/), { name: 'Form.jpeg', mime: 'image/jpeg', bytes });
  await field(client, 'Caption').fill('Mira’s requisition');
  // The phone's storage is held back, to look at the preview while it is being sent.
  await client.evaluate(() => {
    const held = new Promise(resolve => (window.releaseStorage = resolve));
    const open = caches.open.bind(caches);
    caches.open = name => held.then(() => open(name));
  });
  await button(client, 'Send 1 photo').click();
  await expect(button(client, 'Remove Form.jpg')).toBeDisabled();
  await client.evaluate(() => window.releaseStorage());
  await expect(bubble(client, 'Mira’s requisition')).toContainText('Sent');

  await expect(tab(agent, 'Inbox, 1 waiting')).toBeVisible();
  await expect
    .poll(() => tray(agent))
    .toEqual(['New message from a client. Open the chat to read it.']);
  await button(
    agent,
    /Lakeview.*Priya Sharma: Photo · Mira’s requisition.*1 unread.*Waiting/
  ).click();
  await expect(bubble(client, 'Mira’s requisition')).toContainText('Read');
  await button(agent, 'Open Form.jpg').click();
  await expect(agent.getByRole('img', { name: 'Form.jpg' }).last()).toHaveJSProperty(
    'naturalHeight',
    2048
  );

  const [{ attachmentPath }] = await storedMessages(lab.lakeview.id);
  const stored = await sharp(await readBytes(await readyFile(attachmentPath))).metadata();
  expect([stored.format, stored.width, stored.exif]).toEqual(['jpeg', 1365, undefined]);

  await text(client, 'Mira’s requisition').click({ delay: 700 });
  await button(client, 'Unsend message').click();
  await button(client, 'Unsend').click();
  await expect(text(agent, 'This file was removed')).toBeVisible();
  await button(agent, 'Back').click();
  await expect(bubble(agent, 'Message unsent')).toBeVisible();

  await button(client, /^Attach/).click();
  const list = {
    name: 'camp.csv',
    mime: 'application/vnd.ms-excel',
    bytes: 'Sample code,Patient,Tests\nLV-9,Mira Rao,LIP',
  };
  await pick(button(client, /^Document/), list);
  const error = { status: 'NOT_FOUND', details: { kind: 'not_found', message: 'It is gone.' } };
  await client.route(/media$/, route => route.fulfill({ status: 404, json: { error } }), {
    times: 1,
  });
  await button(client, 'Send 1 file').click();
  await expect(bubble(client, 'camp.csv')).toContainText(/Not sent.*It is gone/);
  await button(client, 'Retry').click();
  await button(agent, 'Search and files').click();
  await button(agent, /^camp.csv CSV/).click();
  const opened = agent.waitForEvent('download');
  await button(agent, 'Open').click();
  expect((await opened).suggestedFilename()).toBe('camp.csv');

  await button(agent, 'Add as a manifest').click();
  await button(agent, 'Preview').click();
  await button(agent, /^Register 1/).click();
  await expect
    .poll(async () => (await db.collection('samples').get()).docs.map(it => it.data()))
    .toMatchObject([{ code: 'LV-9', clientAccountId: lab.lakeview.id }]);
});

test('a message written offline is pending, then sent on reconnect @check11', async ({
  lab,
  phone,
}) => {
  const { id } = await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-1' });
  await addSample({ clientAccountId: lab.hospital.id, code: 'CH-1' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const [client, agent] = await Promise.all([phone(lab.client, { permissions }), phone(lab.agent)]);
  await field(agent, 'Search by account').fill('lake');
  await button(agent, /Lakeview.*No messages yet/).click();

  await tab(client, 'Chat').click();
  await field(client, 'Message').fill('Good morning.');
  await client.goto(`/thread/${lab.lakeview.id}?sample=${id}&code=LV-1&draft=Has it arrived?`);
  await expect(field(client, 'Message')).toHaveValue('Good morning.\nHas it arrived?');
  await expect(text(client, 'Mira Rao')).toBeVisible();

  await client.context().setOffline(true);
  await button(client, 'Send').click();
  await expect(bubble(client, 'Has it arrived?')).toContainText('Pending');
  await send(client, 'It is urgent');
  await expect(text(client, 'Offline')).toBeVisible();
  await expect(bubble(client, 'It is urgent')).toContainText('Pending');
  expect(await storedTexts(lab.lakeview.id)).toEqual([]);

  await client.context().setOffline(false);
  await expect(bubble(agent, 'Has it arrived?')).toContainText(/Priya Sharma.*Mira Rao.*Collected/);
  await expect(bubble(client, 'It is urgent')).toContainText('Read');
  expect(await storedTexts(lab.lakeview.id)).toEqual([
    'Good morning.\nHas it arrived?',
    'It is urgent',
  ]);
  expect(await tray(agent)).toEqual([]);

  await button(agent, /^LV-1/).click();
  await button(agent, /^(Mark r|R)eceive/).click();
  await expect(bubble(client, 'Has it arrived?')).toContainText('Received');
  await button(agent, 'Back').click();

  await button(agent, /^Attach/).click();
  await button(agent, /^Sample/).click();
  const choices = button(agent.getByRole('dialog'), /^Mira Rao/);
  await expect(choices).toHaveCount(1);
  await field(agent, 'Name, code or mobile').fill('CH-1');
  await expect(text(agent, 'No sample found')).toBeVisible();
  await field(agent, 'Name, code or mobile').fill('mira');
  await choices.click();
  await send(agent, 'It is here');
  await expect(bubble(agent, 'It is here')).toContainText('Read');
  await button(bubble(client, 'It is here'), /message options/).click();
  await button(client, 'Copy text').click();
  await expect(text(client, 'Copied')).toBeVisible();
  expect(await client.evaluate(() => navigator.clipboard.readText())).toBe('It is here');
});

test('a long thread opens at its first unread message and pages without a jump', async ({
  lab,
  phone,
}) => {
  const notes = Array.from({ length: 100 }, (_, n) => ({
    from: lab.agent,
    text: `Note ${n}`,
    unread: n >= 60,
  }));
  await addMessages(lab.lakeview.id, notes);
  const isRead = async n => (await storedMessages(lab.lakeview.id))[n].readAt !== null;
  const page = await phone(lab.client);
  await tab(page, 'Chat, 40 waiting').click();
  await expect(text(page, 'Unread messages')).toBeInViewport();
  await expect(text(page, 'Note 60')).toBeInViewport();
  await expect.poll(() => isRead(60)).toBe(true);
  expect(await isRead(99)).toBe(false);

  // The next page is held back until the thread has come to rest at its top.
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(/Listen/, route => held.then(() => route.continue()));
  const list = page.getByTestId('messages');
  await list.hover();
  await page.mouse.wheel(0, -5000);
  await expect(button(page, 'Earlier messages')).toBeInViewport({ ratio: 1 });
  const placeOf = async words => Math.round((await text(page, words).boundingBox()).y);
  await text(page, 'Note 42').hover();
  const before = await placeOf('Note 42');
  release();
  await expect(text(page, 'Note 39')).toBeInViewport();
  await expect.poll(() => placeOf('Note 42')).toBe(before);

  await button(page, /^Jump to latest/).click();
  await expect(text(page, 'Note 99')).toBeInViewport();
  await expect.poll(() => isRead(99)).toBe(true);
  expect(await isRead(80)).toBe(false);

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(text(page, 'Note 99')).toBeInViewport();
});

test('a wrong clock moves no divider, and a message seen offline is read on return', async ({
  lab,
  phone,
}) => {
  const reply = words =>
    addMessages(lab.lakeview.id, [{ from: lab.agent, text: words, minutesAgo: 0, unread: true }]);
  const lastIsRead = async () => (await storedMessages(lab.lakeview.id)).at(-1).readAt !== null;
  await addMessages(lab.lakeview.id, [{ from: lab.client, text: 'Hi', minutesAgo: 5 }]);
  const page = await phone(lab.client);
  const shiftClock = by =>
    page.evaluate(ms => {
      const { now } = Date;
      Date.now = () => now() + ms;
    }, by);

  await shiftClock(HOUR / 4);
  await tab(page, 'Chat').click();
  const { width, height } = await bubble(page, 'Hi').boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await text(page, 'Hi').click();
  await button(page, 'Close').click();
  await send(page, 'Anyone?');
  await expect(bubble(page, 'Anyone?')).toContainText('Sent');
  await reply('Live');
  await expect.poll(lastIsRead).toBe(true);
  await expect(text(page, 'Unread messages')).toBeHidden();

  await tab(page, 'Samples').click();
  await shiftClock(-HOUR / 2);
  await reply('While away');
  await expect(tab(page, 'Chat, 1 waiting')).toBeVisible();
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(entry => /cache\/messages.*While away/.test(entry.join()))
  );
  await page.context().setOffline(true);
  await tab(page, 'Chat, 1 waiting').click();
  await expect(text(page, 'Unread messages')).toBeVisible();
  await expect(bubble(page, 'While away')).toBeVisible();
  // Long enough on screen to count as seen.
  await page.waitForTimeout(500);
  await tab(page, 'Samples').click();
  await page.context().setOffline(false);
  await tab(page, 'Chat, 1 waiting').click();
  await expect.poll(lastIsRead).toBe(true);
});
