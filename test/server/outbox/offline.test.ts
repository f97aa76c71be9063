import { db } from '@/functions/core/firestore';
import { sha256Of } from '@/functions/media/files';
import { chatCalls } from '@/lib/chat/contract';
import { draftOf } from '@/services/chat/draft';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { downloadsOf } from '@/services/media/downloads';
import { mediaOf, pushOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { drained, history, picked, say, storedMessages, storedTexts } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { chunksOf, KB, MB, pdfOfSize } from '@/test/support/media';

let lab, account, link, app;
beforeEach(async () => {
  [lab, link] = await Promise.all([freshLab(), openLink()]);
  account = lab.lakeview.id;
  app = await openApp(lab.client, { link });
});
afterEach(async () => {
  await closeApps();
  await link.close();
});

const write = (text, file) => sendMessage(app.session, account, { text }, file);
const everythingStored = () => JSON.stringify([...app.handset.storage.entries]);
const ownFiles = () =>
  [...app.handset.device.files.contents.keys()].filter(path => path.startsWith(lab.client.id));
const arrives = texts => eventually(async () => expect(await storedTexts(account)).toEqual(texts));

async function restart(options) {
  await app.kill();
  await app.handset.device.files.clearTemporary();
  app = await openApp(lab.client, { handset: app.handset, ...options });
}

async function hashesFor(user) {
  const { session, handset } = await openApp(user);
  const paths = (await storedMessages(account)).flatMap(it => it.attachmentPath ?? []);
  const uris = await Promise.all(paths.map(downloadsOf(session).open));
  return (await Promise.all(uris.map(handset.device.files.read))).map(sha256Of);
}

test('written offline and killed: sent once, in order, each report.pdf with its own content', async () => {
  const reports = [pdfOfSize(300 * KB), pdfOfSize(KB)];
  link.cut();
  await write('One', await picked(app, 'report.pdf', reports[0]));
  await write('Two');
  await write('Three', await picked(app, 'report.pdf', reports[1]));
  expect(app.session.unsentCount()).toBe(3);

  expect(await storedTexts(account)).toEqual([]);
  await restart();
  await arrives(['One', 'Two', 'Three']);
  expect(await hashesFor(lab.agent)).toEqual(reports.map(sha256Of));
  await eventually(() => expect(ownFiles().join()).not.toContain('unsent'));
});

test('a message whose answer was lost is there once after the retry, even if unsent since', async () => {
  link.roundTrip = 50;
  await write('One');
  const second = await write('Two', await picked(app, 'a.pdf', pdfOfSize(KB)));
  const unanswered = new Map(app.handset.storage.entries);
  await drained(app);
  await app.call(chatCalls.unsend, { messageId: second.id });

  await app.kill();
  app.handset.storage.entries = unanswered;
  await restart();
  await until(messageOutbox(app.session), items => items.length === 2);
  await drained(app);
  expect(await storedTexts(account)).toEqual(['One', null]);
});

test('with the server unreachable, the history and the draft read from the phone', async () => {
  await say(app, account, 'Earlier');
  await until(history(app, account), ({ complete }) => complete);
  await draftOf(app.session, account).change({ text: 'Half a thought' });
  await eventually(() => expect(everythingStored()).toMatch(/complete\W+true/));
  await restart({ link });
  link.cut();

  const { rows } = await until(history(app, account), state => state.rows.length > 0);
  expect(rows).toMatchObject([{ body: 'Earlier' }]);
  const draft = draftOf(app.session, account);
  await until(draft, ({ loaded }) => loaded);
  await draft.prefill('Do you test for B12?', { sampleId: 's1', sampleCode: 'LV-1' });
  await draft.prefill('Do you test for B12?');
  expect(draft.get().value).toEqual({
    text: 'Half a thought\nDo you test for B12?',
    sampleId: 's1',
    sampleCode: 'LV-1',
    replyToId: null,
  });
  await until(app.session.connection.offline, Boolean);
  expect(history(app, account).get().rows).toHaveLength(1);
});

test('a message that cannot be queued says why, and stays in the draft', async () => {
  const draft = draftOf(app.session, account);
  await draft.change({ text: 'a'.repeat(4001) });
  await expect(draft.send()).rejects.toThrow('at most 4,000 characters');
  await draft.change({ text: 'Urgent' });
  app.handset.storage.capacity = 0;
  await expect(draft.send()).rejects.toThrow('out of space');
  expect([draft.get().value.text, app.session.unsentCount()]).toEqual(['Urgent', 0]);
});

test('a refused message blocks nothing, and goes when retried', async () => {
  const agent = await openApp(lab.agent);
  const outbox = messageOutbox(agent.session);
  const refused = await sendMessage(agent.session, 'later', { text: 'Early' });
  await until(outbox, ([first]) => first.failure);
  await db.doc('clientAccounts/later').set({ active: true });
  await sendMessage(agent.session, 'later', { text: 'Next' });
  const left = await until(outbox, items => items.length === 1);
  expect(left).toEqual([
    {
      entry: expect.stringContaining(refused.id),
      payload: refused,
      failure: 'Your account is not allowed to do this.',
    },
  ]);
  await outbox.retry(refused);
  await drained(agent);
  expect(await storedTexts('later')).toEqual(['Next', 'Early']);
});

test('a slow upload holds up its own thread alone', async () => {
  const agent = await openApp(lab.agent);
  mediaOf(agent.session).put = () => new Promise(() => {});
  await sendMessage(agent.session, account, {}, await picked(agent, 'a.pdf', pdfOfSize(KB)));
  await sendMessage(agent.session, account, { text: 'Behind it' });
  await sendMessage(agent.session, lab.hospital.id, { text: 'Elsewhere' });
  await until(messageOutbox(agent.session), items => items.length === 2);
  expect([await storedTexts(account), await storedTexts(lab.hospital.id)]).toEqual([
    [],
    ['Elsewhere'],
  ]);
});

test('a cancelled upload leaves nothing on the phone or the server', async () => {
  link.roundTrip = 50;
  const outbox = messageOutbox(app.session);
  const message = await write('Wrong', await picked(app, 'a.pdf', pdfOfSize(2 * MB)));
  await write('Right');
  await until(outbox.progress, sent => sent[message.id] > 0);
  await outbox.discard(message);
  await arrives(['Right']);
  await eventually(async () => expect(await chunksOf(message.attachmentPath)).toEqual([]));
  expect(ownFiles()).toEqual([]);
});

test('a message discarded just as it arrives is unsent', async () => {
  link.roundTrip = 100;
  await messageOutbox(app.session).discard(await write('Too late'));
  await arrives([null]);
});

test('the next user of a phone sees and sends nothing of the last', async () => {
  await pushOf(app.session).catchUp();
  await say(await openApp(lab.agent), account, 'Private reply');
  await pushOf(app.session).catchUp();
  await until(history(app, account), ({ rows }) => rows.length === 1);
  await draftOf(app.session, account).change({ text: 'Private draft' });
  await eventually(() => expect(everythingStored()).toContain('Private reply'));
  expect(app.handset.tray.shown).toHaveLength(1);
  link.cut();
  await write('Private file', await picked(app, 'a.pdf', pdfOfSize(KB)));
  await app.sessions.signOut();

  for (const user of [lab.hospitalClient, lab.client]) {
    const next = await openApp(user, { handset: app.handset });
    expect(everythingStored()).not.toContain('Private');
    expect([app.handset.tray.shown, ownFiles()]).toEqual([[], []]);
    await say(next, user.clientAccountId, 'Hello');
    await next.sessions.signOut();
  }
  expect(await storedTexts(account)).toEqual(['Private reply', 'Hello']);
});

test('after a forced sign-out, waiting messages go when their user is back', async () => {
  mediaOf(app.session).put = () => new Promise(() => {});
  await write('Kept', await picked(app, 'a.pdf', pdfOfSize(KB)));
  await app.ports.firebase.auth.signOut();
  await until(app.sessions.state, ({ ending }) => ending === 'expired');
  await eventually(() => expect(everythingStored()).not.toContain('v1/profile'));
  await restart();
  messageOutbox(app.session);
  await arrives(['Kept']);
});
