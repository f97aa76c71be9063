import { FieldValue } from 'firebase-admin/firestore';

import { functionMediaStore } from '@/adapters/function-media-store';
import { addClient } from '@/dev/lab/people';
import { db } from '@/functions/core/firestore';
import { allowanceRef } from '@/functions/media/allowance';
import { claimFile, fileRef, sha256Of } from '@/functions/media/files';
import { mediaCalls } from '@/lib/media/contract';
import { MIME } from '@/lib/media/file-types';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { downloadsOf } from '@/services/media/downloads';
import { newMediaPath } from '@/services/media/uploads';
import { mediaOf } from '@/services/session/session';
import { closeApps, openApp, SETTINGS, until } from '@/test/support/app';
import { drained, picked, storedTexts } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { chunksOf, fetchLink, KB, kindOf, MB, pdfOfSize } from '@/test/support/media';

let lab, app, media, path;
const newPath = () => newMediaPath(app.session, 'chat', lab.lakeview.id);
beforeAll(async () => {
  lab = await freshLab();
  app = await openApp(lab.client);
  media = mediaOf(app.session);
});
beforeEach(() => void (path = newPath()));
afterAll(closeApps);

/** The shipped store, with `send` standing between each part and the server. */
function storeWith(send, session = app.session) {
  let count = 0;
  return functionMediaStore({
    url: SETTINGS.mediaUrl,
    fetch: async (url, request) => send(++count, url, request) ?? fetch(url, request),
    sha256: bytes => crypto.subtle.digest('SHA-256', bytes),
  })(session);
}
const cutAfter = parts => storeWith(count => (count > parts ? Promise.reject() : null));
const downloaded = async ({ session, handset } = app) =>
  sha256Of(await handset.device.files.read(await downloadsOf(session).open(path)));
const expire = () => fileRef(path).update({ expiresAt: new Date(Date.now() - 1000) });
const claim = () => db.runTransaction(async tx => claimFile(tx, path, lab.lakeview.id));

describe('an upload', () => {
  const bytes = pdfOfSize(2 * MB);

  test('stays unseen when cut, and resumes with only its missing parts', async () => {
    expect(await kindOf(cutAfter(6).put(path, bytes, MIME.pdf))).toBe('offline');
    expect(await kindOf(media.getUrl(path))).toBe('not_found');
    const send = jest.fn();
    await storeWith(send).put(path, bytes, MIME.pdf);
    expect(send).toHaveBeenCalledTimes(2);
    expect(await downloaded()).toBe(sha256Of(bytes));
  });

  test('sends one part at a time after a failure, and so gets through a slow link', async () => {
    let onTheLink = 0;
    const slow = storeWith(async (_, url, request) => {
      const answer = ++onTheLink > 1 ? Promise.reject() : fetch(url, request);
      return answer.finally(() => onTheLink--);
    });
    expect(await kindOf(slow.put(path, bytes, MIME.pdf))).toBe('offline');
    await slow.put(path, bytes, MIME.pdf);
    expect(await downloaded()).toBe(sha256Of(bytes));
  });

  test.each([
    [48, 0],
    [49, 1],
  ])('of %i KB takes %i parts, since a call has little time', async (size, parts) => {
    const send = jest.fn();
    await storeWith(send).put(path, pdfOfSize(size * KB), MIME.pdf);
    expect(send).toHaveBeenCalledTimes(parts);
  });

  test('is thrown away if a byte changed on the way, and can start again', async () => {
    const garbling = storeWith((count, _, { body }) => void (body[99] ^= Number(count === 2)));
    await expect(garbling.put(path, bytes, MIME.pdf)).rejects.toThrow('damaged on its way');
    expect(await chunksOf(path)).toEqual([]);
    await media.put(path, bytes, MIME.pdf);
    expect(await downloaded()).toBe(sha256Of(bytes));
  });

  test('of one part is checked and finished by that part, with no further call', async () => {
    const small = pdfOfSize(100 * KB);
    const garbling = storeWith((_, __, { body }) => void (body[99] ^= 1));
    await expect(garbling.put(path, small, MIME.pdf)).rejects.toThrow('damaged on its way');
    expect(await chunksOf(path)).toEqual([]);
    const portal = storeWith(() => new Response('Sign in to Wi-Fi'));
    expect(await kindOf(portal.put(path, small, MIME.pdf))).toBe('offline');

    const call = jest.fn(app.session.call);
    await storeWith(() => null, { call }).put(path, small, MIME.pdf);
    expect(call).toHaveBeenCalledTimes(1);
    expect(await downloaded()).toBe(sha256Of(small));
  });

  test('gets a new ticket when its own runs out', async () => {
    const lapsing = storeWith((count, url, request) =>
      count === 5 ? fetchLink(`${url}#lapsed`, request) : null
    );
    await lapsing.put(path, bytes, MIME.pdf);
    expect(await downloaded()).toBe(sha256Of(bytes));
  });

  test('counts a gateway’s error page as a lost connection', async () => {
    const gateway = storeWith(() => new Response('<h1>Bad gateway</h1>', { status: 502 }));
    expect(await kindOf(gateway.put(path, bytes, MIME.pdf))).toBe('offline');
  });

  test('does not loop when its parts are acknowledged but never arrive', async () => {
    const portal = storeWith(count => (count < 50 ? new Response('Sign in to Wi-Fi') : null));
    expect(await kindOf(portal.put(path, bytes, MIME.pdf))).toBe('offline');
  });

  test('survives a retry that overtakes it', async () => {
    const small = pdfOfSize(300 * KB);
    await Promise.all([1, 2, 3].map(() => media.put(path, small, MIME.pdf)));
    expect(await downloaded()).toBe(sha256Of(small));
  });

  test('leaves no bytes when it is removed while parts are arriving', async () => {
    const removing = storeWith((count, url, request) =>
      count === 8 ? media.remove(path).then(() => fetch(url, request)) : null
    );
    expect(await kindOf(removing.put(path, bytes, MIME.pdf))).toBe('not_found');
    expect(await chunksOf(path)).toEqual([]);
    expect(await kindOf(media.put(path, bytes, MIME.pdf))).toBe('not_found');
  });

  test('is cleared by a later one once abandoned, and can be sent again', async () => {
    await kindOf(cutAfter(3).put(path, bytes, MIME.pdf));
    expect(await chunksOf(path)).toHaveLength(3);
    await expire();
    await media.put(newPath(), pdfOfSize(KB), MIME.pdf);
    expect(await chunksOf(path)).toEqual([]);
    await media.put(path, bytes, MIME.pdf);
    expect(await downloaded()).toBe(sha256Of(bytes));
  });

  test('starts afresh when it comes back after its own expiry', async () => {
    const small = pdfOfSize(KB);
    await media.put(path, small, MIME.pdf);
    await expire();
    expect(await kindOf(media.getUrl(path))).toBe('not_found');
    await media.put(path, small, MIME.pdf);
    expect(await downloaded()).toBe(sha256Of(small));
  });

  test('is checked by the server, whatever the phone claims', async () => {
    const claimed = { path, size: 25 * MB, sha256: sha256Of(bytes), mime: MIME.pdf };
    expect(await kindOf(app.call(mediaCalls.upload, claimed))).toBe('too_large');
    const photo = new Uint8Array(10 * MB + 1);
    photo.set([0xff, 0xd8, 0xff]);
    await expect(media.put(path, photo, MIME.pdf)).rejects.toThrow('Images can be up to 10 MB');
    const short = storeWith((_, url, request) => fetch(url, { ...request, body: 'short' }));
    expect(await kindOf(short.put(path, bytes, MIME.pdf))).toBe('invalid');
    expect(await chunksOf(path)).toEqual([]);
  });
});

describe('access', () => {
  const bytes = pdfOfSize(KB);
  beforeEach(() => media.put(path, bytes, 'text/html'));

  test('a client uploads only chat files, as itself, for its own account', async () => {
    const refused = [
      newMediaPath(app.session, 'chat', lab.hospital.id),
      newMediaPath(app.session, 'report'),
      newMediaPath(app.session, 'letterhead'),
      newPath().replace(lab.client.id, lab.colleague.id),
    ];
    for (const at of refused)
      expect(await kindOf(media.put(at, bytes, MIME.pdf))).toBe('forbidden');
  });

  test('the account and staff may open a file, and only its uploader remove it', async () => {
    const results = [];
    for (const user of [lab.colleague, lab.agent, lab.hospitalClient]) {
      const theirs = mediaOf((await openApp(user)).session);
      results.push([await kindOf(theirs.getUrl(path)), await kindOf(theirs.remove(path))]);
    }
    expect(results).toEqual([
      ['done', 'forbidden'],
      ['done', 'forbidden'],
      ['not_found', 'forbidden'],
    ]);
    await claim();
    expect(await kindOf(media.remove(path))).toBe('forbidden');
  });

  test('a link serves the real type privately, and dies with the file', async () => {
    const url = await media.getUrl(path);
    expect(Object.fromEntries((await fetchLink(url)).headers)).toMatchObject({
      'content-type': MIME.pdf,
      'content-disposition': 'attachment',
      'cache-control': 'private, no-store',
      'x-content-type-options': 'nosniff',
    });
    await media.remove(path);
    expect((await fetchLink(url)).status).toBe(404);
  });

  test('no address that is asked for holds a ticket, or opens the file by itself', async () => {
    path = newPath();
    const requests = jest.spyOn(globalThis, 'fetch');
    await media.put(path, pdfOfSize(300 * KB), MIME.pdf);
    await downloaded();
    const asked = requests.mock.calls.map(([url]) => String(url)).filter(url => url.includes('?'));
    requests.mockRestore();
    const address = `${SETTINGS.mediaUrl}?file=${fileRef(path).id}`;
    expect(asked.sort()).toEqual([address, `${address}&part=0`, `${address}&part=1`]);

    const [, ticket] = (await media.getUrl(path)).split('#');
    for (const url of [address, `${address}&ticket=${ticket}`]) {
      expect((await fetch(url)).status).toBe(403);
    }
  });

  test('a link dies when its user is disabled', async () => {
    const user = await addClient(lab.lakeview);
    const url = await mediaOf((await openApp(user)).session).getUrl(path);
    await db.doc(`users/${user.id}`).update({ disabled: true });
    expect((await fetchLink(url)).status).toBe(403);
  });

  test('a download renews a lapsed link unseen, and happens once', async () => {
    const getUrl = jest.fn(media.getUrl).mockResolvedValueOnce(`${await media.getUrl(path)}x`);
    const other = await openApp(lab.client, { media: () => ({ getUrl }) });
    const hashes = await Promise.all([downloaded(other), downloaded(other)]);
    expect([...hashes, await downloaded(other)]).toEqual(Array(3).fill(sha256Of(bytes)));
    expect(getUrl).toHaveBeenCalledTimes(2);
  });
});

describe('the daily allowance', () => {
  const spent = async user => (await allowanceRef(user.id).get()).get('bytes');
  async function leave(bytes, { session }, ofMegabytes = 200) {
    const first = newMediaPath(session, 'chat', lab.lakeview.id);
    await mediaOf(session).put(first, pdfOfSize(KB), MIME.pdf);
    await allowanceRef(session.user.id).update({ bytes: ofMegabytes * MB - bytes });
  }

  test('counts a file once however often it is resumed, and also after its removal', async () => {
    await leave(MB, app);
    const bytes = pdfOfSize(600 * KB);
    await kindOf(cutAfter(1).put(path, bytes, MIME.pdf));
    await media.put(path, bytes, MIME.pdf);
    await media.remove(path);
    expect(await spent(lab.client)).toBe(199 * MB + 600 * KB);
    expect(await kindOf(media.put(newPath(), bytes, MIME.pdf))).toBe('too_large');
  });

  test('holds a file in the outbox until the next day, and lets words go past it', async () => {
    const sender = await openApp(lab.colleague);
    await leave(0, sender);
    const outbox = messageOutbox(sender.session);
    const file = await picked(sender, 'Scan.pdf', pdfOfSize(KB));
    const message = await sendMessage(sender.session, lab.lakeview.id, { text: 'Scan' }, file);
    await sendMessage(sender.session, lab.lakeview.id, { text: 'Words' });
    const [{ failure }] = await until(outbox, items => items.length === 1 && items[0].failure);
    expect(failure).toContain('200 MB of files a day. Retry it tomorrow.');
    expect(await storedTexts(lab.lakeview.id)).toEqual(['Words']);

    await allowanceRef(lab.colleague.id).update({ day: FieldValue.increment(-1) });
    await outbox.retry(message);
    await drained(sender);
    expect(await storedTexts(lab.lakeview.id)).toEqual(['Words', 'Scan']);
    expect(await spent(lab.colleague)).toBe(50 * KB);
  });

  test('is larger for staff, and never stops a report', async () => {
    const agent = await openApp(lab.agent);
    await leave(50 * KB, agent, 1000);
    const put = (...place) =>
      kindOf(
        mediaOf(agent.session).put(newMediaPath(agent.session, ...place), pdfOfSize(KB), MIME.pdf)
      );
    const chat = () => put('chat', lab.lakeview.id);
    expect([await chat(), await chat(), await put('report')]).toEqual([
      'done',
      'too_large',
      'done',
    ]);
  });
});
