import sharp from 'sharp';

import { addMessages } from '@/dev/lab/chat';
import { processNewMessage } from '@/functions/chat/new-message';
import { removeFrom } from '@/functions/chat/remove';
import { messageRef, refreshThread } from '@/functions/chat/threads';
import { db, serverTime } from '@/functions/core/firestore';
import { fileRef, readyFile, sweepAbandonedFiles } from '@/functions/media/files';
import { chatCalls } from '@/lib/chat/contract';
import { filesOf } from '@/lib/chat/message';
import { FILES, INBOX_VIEWS } from '@/lib/chat/views';
import { threadsInView } from '@/services/chat/notices';
import { followRemovals } from '@/services/chat/removals';
import { sendMessage } from '@/services/chat/send';
import { messagesOf, threadsOf } from '@/services/chat/stores';
import { openList } from '@/services/live/live-list';
import { downloadsOf } from '@/services/media/downloads';
import { mediaOf, pushOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { history, picked, say, storedMessages, storedThread } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { chunksOf, fetchLink, KB, kindOf, pdfOfSize } from '@/test/support/media';
import { withoutTriggers } from '@/test/support/triggers';

let lab, account, client, agent;
beforeEach(async () => {
  lab = await freshLab();
  account = lab.lakeview.id;
  [client, agent] = await Promise.all([openApp(lab.client), openApp(lab.agent)]);
});
afterEach(closeApps);

const read = (app, messages, clientAccountId = account) =>
  app.call(chatCalls.markRead, { clientAccountId, messageIds: messages.map(it => it.id) });
const unsend = (app, { id }) => app.call(chatCalls.unsend, { messageId: id });
const ticks = async () => (await storedMessages(account)).map(it => it.readAt !== null);
const threadBecomes = fields =>
  eventually(async () => expect(await storedThread(account)).toMatchObject(fields));
/** A reply answers only what its writer's phone has. */
const agentHas = count => until(history(agent, account), ({ rows }) => rows.length === count);
const stored = ({ handset }) => JSON.stringify([...handset.storage.entries]);

test('only the other side’s look ticks a message, and only the ones that it saw', async () => {
  const messages = [await say(client, account, 'One'), await say(client, account, 'Two')];
  const outsider = await openApp(lab.hospitalClient);
  await read(await openApp(lab.colleague), messages);
  await read(outsider, messages, lab.hospital.id);
  expect(await kindOf(read(outsider, messages))).toBe('not_found');
  expect(await ticks()).toEqual([false, false]);

  await read(agent, messages.slice(1));
  expect(await ticks()).toEqual([false, true]);
  await threadBecomes({ unread: { support: { count: 1 }, client: { count: 0 } } });
});

test('counts stay right when triggers repeat and two agents read at once', async () => {
  const admin = await openApp(lab.admin);
  const messages = [];
  for (const text of 'abcde') messages.push(await say(client, account, text));
  const events = await Promise.all(messages.map(({ id }) => messageRef(id).get()));
  await Promise.all([
    read(agent, messages.slice(0, 2)),
    read(admin, messages.slice(1, 3)),
    processNewMessage(events[4]),
  ]);
  for (const event of events.reverse()) await processNewMessage(event);
  expect(await storedThread(account)).toMatchObject({
    preview: 'e',
    unread: { support: { count: 2 } },
  });
});

test('a client waits from its first unanswered message, and an unsent reply is none', async () => {
  const [first] = await addMessages(account, [
    { from: lab.client, text: 'Anyone?', minutesAgo: 40 },
    { from: lab.client, text: 'Hello?', minutesAgo: 5 },
  ]);
  await threadBecomes({ askedAt: first.sentAt, awaitingReply: true, awaitingRead: false });
  await agentHas(2);
  const reply = await say(agent, account, 'Yes');
  await threadBecomes({ askedAt: null, awaitingReply: false, unread: { client: { count: 1 } } });
  await unsend(agent, reply);
  await threadBecomes({ askedAt: first.sentAt, unread: { client: { count: 0 } } });
});

test('a message that lost only its file still counts as unread, a question or a reply', async () => {
  async function sendAndLoseFile(app) {
    const message = await say(app, account, 'See this', await picked(app, 'a.pdf', pdfOfSize(KB)));
    await db.runTransaction(async tx => removeFrom(tx, message, 'attachment'));
    await refreshThread(account);
    return message;
  }
  const question = await sendAndLoseFile(client);
  await threadBecomes({ awaitingRead: true, awaitingReply: true });
  await read(agent, [question]);
  await agentHas(1);
  await sendAndLoseFile(agent);
  await threadBecomes({ awaitingRead: false, awaitingReply: false });
});

test('the Inbox puts unread threads first, newest on top, and follows them live', async () => {
  const said = (from, minutesAgo, unread) => [{ from, text: from.email, minutesAgo, unread }];
  await addMessages(account, said(lab.agent, 1, true));
  const old = await addMessages(lab.hospital.id, said(lab.hospitalClient, 20, true));
  await addMessages(lab.northside.id, said(lab.labClient, 30, true));
  // A trigger left running by the test before can still write that lab's thread.
  const ofThisLab = ({ id }) => [account, lab.hospital.id, lab.northside.id].includes(id);
  const shows = (view, ...accounts) =>
    until(
      openList(threadsOf(agent.session), INBOX_VIEWS[view]),
      ({ rows }) =>
        rows
          .filter(ofThisLab)
          .map(it => it.id)
          .join() === accounts.map(it => it.id).join()
    );

  await shows('all', lab.hospital, lab.northside, lab.lakeview);
  await read(agent, old, lab.hospital.id);
  await shows('all', lab.northside, lab.lakeview, lab.hospital);
  await shows('unread', lab.northside);
  const { rows } = await shows('awaitingReply', lab.northside, lab.hospital);
  expect(rows.map(it => it.unread.support.count)).toEqual([1, 0]);
});

test('a message’s file is kept for good, and the message is written only once', async () => {
  const file = await picked(client, 'Form.pdf', pdfOfSize(KB));
  const { id, attachmentPath } = await say(client, account, '', file);
  await threadBecomes({ preview: 'Form.pdf', unread: { support: { count: 1 } } });
  expect((await fileRef(attachmentPath).get()).get('expiresAt')).toBeNull();
  const { createTime, updateTime } = await messageRef(id).get();
  expect(updateTime).toEqual(createTime);
});

test('a sent file outlives its expiry, though the trigger never ran', async () => {
  const blank = { width: 40, height: 40, channels: 3, background: 'white' };
  const bytes = await sharp({ create: blank }).jpeg().toBuffer();
  const photo = { from: lab.client, file: { name: 'Tube.jpg', bytes } };
  const form = { from: lab.client, file: { name: 'Form.pdf', bytes: pdfOfSize(KB) } };
  const messages = await withoutTriggers(() => addMessages(account, [photo, form, form]));
  const paths = messages.flatMap(filesOf);
  const [, , opened, removed] = paths;
  await Promise.all(paths.map(path => fileRef(path).update({ expiresAt: new Date(1) })));

  await readyFile(opened);
  expect(await kindOf(mediaOf(client.session).remove(removed))).toBe('forbidden');
  await sweepAbandonedFiles();
  for (const path of paths) {
    expect(await readyFile(path)).toMatchObject({ expiresAt: null, clientAccountId: account });
    expect(await chunksOf(path)).toHaveLength(1);
  }
});

test('an unsend takes the link to the sample', async () => {
  const mention = { sampleId: 's1', sampleCode: 'LV-1' };
  const message = await sendMessage(client.session, account, mention);
  await eventually(async () => expect(await storedMessages(account)).toMatchObject([mention]));
  await unsend(client, message);
  expect(await storedMessages(account)).toMatchObject([{ sampleId: null, sampleCode: null }]);
});

test('an unsend takes the words and the file from the server and from other phones', async () => {
  const file = await picked(client, 'Wrong patient.pdf', pdfOfSize(KB));
  const message = await say(client, account, 'Wrong words', file);
  const { attachmentPath } = message;
  const created = await messageRef(message.id).get();
  followRemovals(agent.session);
  await until(openList(messagesOf(agent.session, account), FILES), ({ rows }) => rows.length === 1);
  await downloadsOf(agent.session).open(attachmentPath);
  const url = await mediaOf(agent.session).getUrl(attachmentPath);
  await eventually(() => expect(stored(agent)).toMatch(/(?=.*Wrong)(?=.*chat-removals)/y));
  expect(await kindOf(unsend(agent, message))).toBe('forbidden');
  await agent.kill();

  await unsend(client, message);
  await unsend(client, message);
  await processNewMessage(created);
  expect(JSON.stringify((await messageRef(message.id).get()).data())).not.toContain('Wrong');
  await threadBecomes({ preview: 'Message unsent', awaitingRead: false, awaitingReply: false });
  expect(await chunksOf(attachmentPath)).toEqual([]);
  expect((await fetchLink(url)).status).toBe(404);

  followRemovals((await openApp(lab.agent, { handset: agent.handset })).session);
  await eventually(() => expect(agent.handset.device.files.contents.size).toBe(0));
  await eventually(() => expect(stored(agent)).not.toContain('Wrong'));
});

test('a phone that missed too many removals to list drops every chat file', async () => {
  const message = await say(client, account, 'Old', await picked(client, 'a.pdf', pdfOfSize(KB)));
  followRemovals(client.session);
  await eventually(() => expect(stored(client)).toContain('chat-removals'));
  await client.kill();

  await unsend(await openApp(lab.client), message);
  const unsent = (await messageRef(message.id).get()).data();
  const later = db.batch();
  for (let n = 0; n < 300; n++)
    later.set(messageRef(`m${n}`), { ...unsent, removedPaths: [], updatedAt: serverTime() });
  await later.commit();

  const { session } = await openApp(lab.client, { handset: client.handset });
  expect(await downloadsOf(session).paths()).toEqual([message.attachmentPath]);
  followRemovals(session);
  await eventually(async () => expect(await downloadsOf(session).paths()).toEqual([]));
});

test('a message is announced once, without its text, and not in the open thread', async () => {
  const { shown } = agent.handset.tray;
  await pushOf(agent.session).catchUp();
  await say(client, account, 'Mira Rao is anaemic');
  await say(agent, account, 'Noted');
  await pushOf(agent.session).catchUp();
  await pushOf(agent.session).catchUp();
  expect(shown).toMatchObject([{ title: 'New message from a client', link: `/thread/${account}` }]);
  expect(JSON.stringify(shown)).not.toMatch(/Mira|anaemic/);

  threadsInView(agent.session).add({ accountId: account });
  await say(client, account, 'Thanks');
  await say(await openApp(lab.hospitalClient), lab.hospital.id, 'Hello');
  await pushOf(agent.session).catchUp();
  expect(shown.slice(1)).toMatchObject([{ link: `/thread/${lab.hospital.id}` }]);
});
