import { addMessages } from '@/dev/lab/chat';
import { addAccount, addClient } from '@/dev/lab/people';
import { addSample } from '@/dev/lab/samples';
import { noteHoldAnswer } from '@/functions/chat/hold-answers';
import { messageRef } from '@/functions/chat/threads';
import { keysFor, messagesMatching } from '@/lib/chat/search';
import { messagesAbout, messagesAround } from '@/lib/chat/stretches';
import { signOutWarning } from '@/lib/outbox/sign-out-warning';
import { filtered } from '@/lib/samples/find-views';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { draftOf } from '@/services/chat/draft';
import { unsendMessage } from '@/services/chat/messages';
import { receiptsOf } from '@/services/chat/receipts';
import { rarestKey } from '@/services/chat/search';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { messagesOf } from '@/services/chat/stores';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import { samplesOf } from '@/services/samples/store';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { drained, history, picked, say, storedMessages, storedTexts } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { KB, pdfOfSize } from '@/test/support/media';
import { storedSample } from '@/test/support/tracking';

let lab, agent, user, account, client;
beforeAll(async () => {
  lab = await freshLab();
  agent = await openApp(lab.agent);
});
beforeEach(async () => {
  user = await addClient(await addAccount());
  account = user.clientAccountId;
  client = await openApp(user);
});
afterEach(() => client.kill());
afterAll(closeApps);

const listOf = ({ session }, view) => openList(messagesOf(session, account), view);
const loaded = reader => until(reader, ({ loading, error }) => !loading && !error);
const textsIn = ({ rows }) => rows.map(it => it.body);
const about = ({ id, code }) => ({ sampleId: id, sampleCode: code });
const addHeld = (fields = {}) =>
  addSample({ clientAccountId: account, steps: [{ do: 'hold', after: 1 }], ...fields });

async function write(app, draft) {
  const message = await sendMessage(app.session, account, draft);
  await drained(app);
  return message;
}

async function search(app, query) {
  const key = await rarestKey(app.session, account, keysFor(query));
  return loaded(listOf(app, messagesMatching(query, key)));
}

/** Calls fail, as they do with no network, until the returned function is called. */
function refuseCalls({ session }) {
  const calls = jest.spyOn(session, 'call').mockRejectedValue({ code: 'unavailable' });
  return () => calls.mockRestore();
}

test('a message says what its writer had seen when it was written, not when it was sent', async () => {
  const first = await write(agent, { text: 'Good morning' });
  await say(client, account, 'Is it ready?');
  const thread = history(agent, account);
  await until(thread, ({ rows }) => rows.length === 2);

  const media = mediaOf(agent.session);
  const put = media.put.bind(media);
  jest.spyOn(media, 'put').mockImplementationOnce(async (...upload) => {
    await say(client, account, 'And the other?');
    await until(thread, ({ rows }) => rows.length === 3);
    return put(...upload);
  });
  await say(agent, account, 'Yes', await picked(agent, 'a.pdf', pdfOfSize(KB)));
  const [, question, , reply] = await storedMessages(account);
  expect([first.seenUpTo, Math.floor(reply.seenUpTo)]).toEqual([0, question.sentAt]);
});

test('each of several files carries the sample, and the first the caption', async () => {
  const draft = draftOf(client.session, account);
  await draft.change({ text: 'All sides', sampleId: 's1', sampleCode: 'LV-1' });
  for (const n of [1, 2, 3]) await draft.send(await picked(client, 'a.pdf', pdfOfSize(KB)), n < 3);
  await drained(client);
  expect((await storedMessages(account)).map(it => [it.body, it.sampleId])).toEqual([
    ['All sides', 's1'],
    [null, 's1'],
    [null, 's1'],
  ]);
  expect(draft.get().value.sampleId).toBeNull();
});

test('a reply takes its sample from the quote, but never replaces one that was attached', async () => {
  const first = await write(client, { sampleId: 's1', sampleCode: 'LV-1' });
  const second = await write(client, { sampleId: 's2', sampleCode: 'LV-2' });
  const draft = draftOf(client.session, account);
  const sampleAfter = quoted => draft.replyTo(quoted).then(() => draft.get().value.sampleCode);
  expect([await sampleAfter(first), await sampleAfter(second)]).toEqual(['LV-1', 'LV-2']);
  expect(await sampleAfter(null)).toBeNull();
  await draft.change({ sampleId: 's3', sampleCode: 'LV-3' });
  expect(await sampleAfter(first)).toBe('LV-3');
});

test('an old message is found and opened without reading what came after it', async () => {
  const notes = count => Array(count).fill({ from: lab.agent, text: 'The report is ready' });
  const file = { name: 'Sunday camp.csv', bytes: Buffer.from('a,b') };
  const said = { from: user, text: 'Mira’s report?', file };
  const { 3: old } = await addMessages(account, [...notes(3), said, ...notes(25)]);

  for (const app of [client, agent]) {
    for (const query of ['report mira', 'sund']) {
      expect(await search(app, query)).toMatchObject({ rows: [{ id: old.id }], complete: true });
    }
    expect(await search(app, 'report omar')).toMatchObject({ rows: [], complete: true });
    expect(messagesOf(app.session, account).rows.all()).toHaveLength(1);

    const { earlier, later } = messagesAround(old.sentAt);
    expect((await loaded(listOf(app, earlier))).rows).toHaveLength(3);
    const { rows, complete } = await loaded(listOf(app, later));
    expect([rows[0].id, rows.length, complete]).toEqual([old.id, 20, false]);
  }
});

test('an unsent message leaves no trace in a quote or a search, on the server or a phone', async () => {
  const file = await picked(client, 'Wrongfile.pdf', pdfOfSize(KB));
  const mistake = await say(client, account, 'Wrongwords', file);
  await write(agent, { text: 'Noted', replyToId: mistake.id });
  const quote = openRow(messagesOf(agent.session, account), mistake.id);
  const results = listOf(agent, messagesMatching('wrong', 'wrong'));
  await until(results, ({ rows }) => rows.length === 1);
  const onPhone = () => JSON.stringify([...agent.handset.storage.entries]);
  await eventually(() => expect(onPhone()).toContain('Wrongwords'));

  await unsendMessage(client.session, mistake.id);
  await until(quote, ({ row }) => row?.removed === 'message');
  await until(results, ({ rows, complete }) => complete && rows.length === 0);
  await eventually(() => expect(onPhone()).not.toMatch(/wrong/i));
  for (const { id } of await storedMessages(account)) {
    expect(JSON.stringify((await messageRef(id).get()).data())).not.toMatch(/wrong/i);
  }
});

test('a message seen offline is ticked later, also after a restart', async () => {
  const message = await say(agent, account, 'It is ready');
  refuseCalls(client);
  receiptsOf(client.session).add([message]);
  const keys = () => [...client.handset.storage.entries.keys()].join();
  await eventually(() => expect(keys()).toContain('seen-messages'));
  await client.kill();
  expect(await storedMessages(account)).toMatchObject([{ readAt: null }]);

  client = await openApp(user, { handset: client.handset });
  await eventually(async () =>
    expect(await storedMessages(account)).toMatchObject([{ readAt: expect.any(Number) }])
  );
});

test('a message that had arrived when it was discarded offline is taken back, or warned of', async () => {
  const { session } = client;
  const warning = () => signOutWarning(session.unsentCount(), session.isTakingBack());
  const message = await say(client, account, 'Wrong chat');
  const reconnect = refuseCalls(client);
  await messageOutbox(session).discard(message);
  expect(warning().message).toContain('If you sign out now, it cannot be taken back.');
  expect(await storedTexts(account)).toEqual(['Wrong chat']);

  reconnect();
  await eventually(() => expect(warning()).toBeNull());
  expect(await storedTexts(account)).toEqual([null]);
});

test('a hold is answered while any answer stands, and then leads the Desk’s queue', async () => {
  const sample = await addHeld();
  const newer = await addHeld({ collectedAt: sample.collectedAt + 1 });
  const shows = ({ session }, view, ...samples) =>
    until(
      openList(samplesOf(session), view),
      ({ rows }) => rows.map(it => it.id).join() === samples.map(it => it.id).join()
    );
  const queue = filtered(SAMPLE_VIEWS.onHold(), { client: account });
  await shows(agent, queue, newer, sample);

  const answers = [
    await write(client, { text: 'She was fasting', ...about(sample) }),
    await write(client, { text: 'Since 9 pm', ...about(sample) }),
  ];
  await say(client, account, 'Something else');
  await shows(agent, queue, sample, newer);
  await shows(client, SAMPLE_VIEWS.unanswered(), newer);
  for (const app of [client, agent]) {
    const listed = await until(listOf(app, messagesAbout(sample.id)), it => it.complete);
    expect(textsIn(listed).sort()).toEqual(['She was fasting', 'Since 9 pm']);
  }

  const created = await messageRef(answers[0].id).get();
  await unsendMessage(client.session, answers[0].id);
  expect((await storedSample(sample.id)).holdAnswered).toBe(true);
  await unsendMessage(client.session, answers[1].id);
  await noteHoldAnswer(created);
  const { attention, timeline } = await storedSample(sample.id);
  expect(attention).toBe('on_hold');
  expect(timeline.slice(2).map(it => it.kind)).toEqual(['answer_hold', 'unsend_answer']);
});

test('a message about another account’s sample answers nothing', async () => {
  const sample = await addHeld({ clientAccountId: lab.hospital.id });
  const { id } = await write(client, about(sample));
  await noteHoldAnswer(await messageRef(id).get());
  expect((await storedSample(sample.id)).holdAnswered).toBe(false);
});
