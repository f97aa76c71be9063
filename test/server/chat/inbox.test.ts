import { addMessages } from '@/dev/lab/chat';
import { addAccount, addUser } from '@/dev/lab/people';
import { handle } from '@/functions/chat/inbox';
import { messageRef, refreshThread } from '@/functions/chat/threads';
import { db, toStored } from '@/functions/core/firestore';
import { threads } from '@/functions/core/threads';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest } from '@/functions/deletion/requests';
import { callEntries, threadStates } from '@/functions/migration/to-format-2/thread-states';
import { newCall } from '@/lib/calls/moves';
import { presenceOn } from '@/lib/chat/handler';
import { savedRepliesMatching } from '@/lib/chat/saved-reply';
import { handledBy } from '@/lib/chat/views';
import { LAB_NOTICE_ID } from '@/lib/laboratory/notice';
import { DAY } from '@/lib/time';
import { handThreadOn, markDone, markUnread, reopenThread } from '@/services/chat/inbox';
import { replyingTo } from '@/services/chat/replying';
import { deleteReply, savedRepliesOf, saveReply } from '@/services/chat/saved-replies';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { threadsOf } from '@/services/chat/stores';
import { labNoticesOf, postNotice, removeNotice } from '@/services/laboratory/notice';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import { setAccountActive } from '@/services/people/accounts';
import { setUserDisabled } from '@/services/people/users';
import { pushOf } from '@/services/session/session';
import { closeApps, openApp, until } from '@/test/support/app';
import { drained, history, say, storedMessages, storedThread } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { watched } from '@/test/support/live';
import { kindOf } from '@/test/support/media';

let lab, agent, admin, account, question;
beforeAll(async () => {
  lab = await freshLab();
  [agent, admin] = await Promise.all([openApp(lab.agent), openApp(lab.admin)]);
});
afterAll(closeApps);

const ask = async (text, fields) =>
  (await addMessages(account, [{ from: lab.client, text, ...fields }]))[0];

beforeEach(async () => {
  account = (await addAccount()).id;
  question = await ask('Please cancel the TSH', { minutesAgo: 10 });
});
afterEach(() => jest.restoreAllMocks());

const thread = () => refreshThread(account).then(() => storedThread(account));
const presence = async () => presenceOn(await thread(), null, Date.now());
const sees = ({ session }, check) =>
  until(openRow(threadsOf(session), account), ({ row }) => row && check(row));

/** As the thread's screen does. */
async function openThread(app) {
  await Promise.all([
    until(watched(history(app, account)), ({ rows }) => rows.length > 0),
    until(watched(openRow(threadsOf(app.session), account)), ({ row }) => row),
  ]);
  return replyingTo(app.session, account);
}

test('a reply that arrives late leaves waiting the question that its writer had not seen', async () => {
  const reply = async (from, seenUpTo, minutesAgo) => {
    const [{ id }] = await addMessages(account, [{ from, text: 'Done', minutesAgo }]);
    await messageRef(id).update({ seenUpTo });
  };
  const newer = await ask('And add an HbA1c', { minutesAgo: 8 });
  await reply(lab.agent, question.sentAt, 6);
  expect(await thread()).toMatchObject({ askedAt: newer.sentAt, preview: 'And add an HbA1c' });

  // Nor does one that is later still bring back what a colleague has answered.
  await reply(lab.admin, newer.sentAt, 4);
  await reply(lab.agent, question.sentAt, 2);
  expect(await thread()).toMatchObject({ askedAt: null, awaitingReply: false });
});

test('of two who start a reply at the same moment, one has the thread and the other is asked', async () => {
  const replies = await Promise.all([agent, admin].map(openThread));
  replies.forEach(it => it.begin());
  const objections = await Promise.all(replies.map(it => it.objections()));
  const { handlerId } = await storedThread(account);
  expect(objections.flat()).toMatchObject([
    { kind: 'present', doing: 'replying', userId: handlerId },
  ]);

  const second = handlerId === lab.agent.id ? 1 : 0;
  await replies[second].overrule(objections[second]);
  expect(await replies[second].objections()).toEqual([]);
  await sees([agent, admin][1 - second], it => it.handlerId && it.handlerId !== handlerId);
  expect(await replies[1 - second].objections()).toMatchObject([{ kind: 'present' }]);
});

test('of twenty who ask at once, all are told of the same handler', async () => {
  const take = (_, n) => handle({ clientAccountId: account, move: 'reply' }, { id: `agent-${n}` });
  const answers = await Promise.all(Array.from({ length: 20 }, take));
  const { handlerId } = await storedThread(account);
  expect(answers.map(it => it.handlerId)).toEqual(Array(20).fill(handlerId));
});

test('an agent is told of a colleague’s answer that came while they were writing', async () => {
  const reply = await openThread(agent);
  reply.begin();
  expect(await reply.objections()).toEqual([]);
  await say(admin, account, 'It is cancelled');
  await until(history(agent, account), ({ rows }) => rows.length === 2);
  expect(await reply.objections()).toMatchObject([
    { kind: 'answered', userId: lab.admin.id, preview: 'It is cancelled' },
  ]);
});

test('an agent is asked if a colleague is on a call, or if the server cannot say who is replying', async () => {
  const reply = await openThread(agent);
  jest.spyOn(agent.session, 'call').mockRejectedValueOnce(new Error('No answer'));
  expect(await reply.objections()).toMatchObject([{ kind: 'unchecked' }]);
  expect(await reply.objections(lab.admin.id)).toMatchObject([{ doing: 'calling' }]);
});

test('a reply takes the thread with one request, and an abandoned one gives it back', async () => {
  const reply = await openThread(agent);
  reply.begin();
  await reply.objections();
  expect(await presence()).toEqual({ userId: lab.agent.id, doing: 'replying' });
  await reply.leave(false);
  expect(await presence()).toBeNull();

  const requests = jest.spyOn(agent.session, 'call');
  for (let key = 0; key < 40; key++) {
    reply.begin();
    await reply.objections();
  }
  await say(agent, account, 'It is cancelled');
  reply.sent();
  await reply.leave(false);
  expect(requests).toHaveBeenCalledTimes(1);
  expect(await presence()).toEqual({ userId: lab.agent.id, doing: 'handling' });
  expect(await thread()).toMatchObject({ awaitingReply: false });
});

test('Done clears only what its agent had seen, and can be undone', async () => {
  const newer = await ask('Also the lipids', { minutesAgo: 8 });
  const unread = await ask('Thanks', { minutesAgo: 6, unread: true });
  expect(await markDone(agent.session, account, question.sentAt)).toEqual({ stillWaiting: true });
  expect((await thread()).askedAt).toBe(newer.sentAt);
  await markDone(agent.session, account, Date.now() + DAY);
  expect((await thread()).askedAt).toBe(unread.sentAt);

  await messageRef(unread.id).update({ readAt: new Date() });
  for (let tries = 0; tries < 2; tries++) await markDone(agent.session, account, unread.sentAt);
  expect(await thread()).toMatchObject({ awaitingReply: false, done: { by: lab.agent.id } });
  await reopenThread(admin.session, account);
  expect(await thread()).toMatchObject({ askedAt: unread.sentAt, done: null });
});

test('Mark unread lists a thread as unread, and leaves the client’s ticks alone', async () => {
  await markUnread(agent.session, account, true);
  expect(await thread()).toMatchObject({ awaitingRead: true });
  expect((await storedMessages(account))[0].readAt).toBe(question.readAt);
  await markUnread(admin.session, account, false);
  expect(await thread()).toMatchObject({ awaitingRead: false });
});

test('a thread is handed on to staff alone, who are told and find it under Mine', async () => {
  await pushOf(admin.session).catchUp();
  expect(await kindOf(handThreadOn(agent.session, account, lab.client.id))).toBe('conflict');
  await handThreadOn(agent.session, account, lab.admin.id);
  const mine = openList(threadsOf(admin.session), handledBy(lab.admin.id));
  await until(mine, ({ rows, complete }) => complete && rows[0]?.id === account);
  await pushOf(admin.session).catchUp();
  expect(admin.handset.tray.shown.filter(it => it.id.startsWith('handed'))).toMatchObject([
    { title: 'You were handed the chat with a client', link: `/thread/${account}` },
  ]);
});

test('disabling or deleting a handler frees their threads', async () => {
  const [disabled, deleted] = await Promise.all([addUser('agent'), addUser('agent')]);
  await handThreadOn(agent.session, account, disabled.id);
  await setUserDisabled(admin.session, disabled.id, true);
  expect(await presence()).toBeNull();
  expect(await kindOf(handThreadOn(agent.session, account, disabled.id))).toBe('conflict');

  await handThreadOn(agent.session, account, deleted.id);
  const asked = { userId: deleted.id, via: 'app', requestedAt: Date.now() };
  await processDeletion(await openRequest(asked, deleted), lab.admin);
  expect(await thread()).toMatchObject({ handlerId: null, awaitingReply: true });
});

test('a disabled account’s thread stops waiting, and a message to it is held until it is enabled', async () => {
  await ask('Hello?', { unread: true });
  await setAccountActive(admin.session, account, false);
  expect(await storedThread(account)).toMatchObject({ awaitingRead: false, awaitingReply: false });
  const message = await sendMessage(agent.session, account, { text: 'It is cancelled' });
  const outbox = messageOutbox(agent.session);
  const [{ failure }] = await until(outbox, ([item]) => item?.failure);
  expect(failure).toContain('The client’s account was disabled');
  expect(await storedMessages(account)).toHaveLength(2);

  await setAccountActive(admin.session, account, true);
  expect(await storedThread(account)).toMatchObject({ awaitingRead: true, awaitingReply: true });
  await outbox.retry(message);
  await drained(agent);
  expect(await storedMessages(account)).toHaveLength(3);
});

test('saved replies reach every agent, and a deleted one is not brought back', async () => {
  const shows = (query, ...titles) =>
    until(
      openList(savedRepliesOf(admin.session), savedRepliesMatching(query)),
      ({ rows, complete }) => complete && rows.map(it => it.title).join() === titles.join()
    );
  const fasting = { replyId: 'r1', title: 'fasting', text: 'Ten to twelve hours, water only.' };
  await saveReply(agent.session, { replyId: 'r2', title: 'Pickup', text: 'At 2 pm.' });
  await saveReply(agent.session, fasting);
  await shows('', 'Fasting', 'Pickup');
  await shows('water', 'Fasting');
  await deleteReply(admin.session, 'r1');
  expect(await kindOf(saveReply(agent.session, fasting))).toBe('conflict');
  await shows('', 'Pickup');
});

test('the admin’s notice reaches a client, once, until it is taken down', async () => {
  const shown = openRow(labNoticesOf((await openApp(lab.client)).session), LAB_NOTICE_ID);
  const notice = { text: 'Closed on Monday', endsAt: Date.now() + DAY };
  for (const endsAt of [Date.now() - DAY, Date.now() + 99 * DAY]) {
    expect(await kindOf(postNotice(admin.session, { ...notice, endsAt }))).toBe('invalid');
  }
  for (let tries = 0; tries < 2; tries++) await postNotice(admin.session, notice);
  expect((await until(shown, it => it.row)).row).toMatchObject(notice);
  await removeNotice(admin.session);
  await until(shown, it => it.row?.text === '');
  expect((await db.collection('auditLog').where('subject', '==', 'notice').get()).size).toBe(2);
});

describe('a thread from format 1', () => {
  async function migrated(fields) {
    const old = { ...(await threads.doc(account).get()).data(), ...fields };
    return { ...old, ...(await threadStates.update(old)) };
  }
  const WIPED_BY_A_CALL = { askedAt: null, awaitingReply: false };

  test('stays settled or waiting, unless a call had wiped an unread question', async () => {
    expect(await migrated()).toMatchObject({ awaitingReply: true, doneUpTo: question.sentAt - 1 });
    const settled = await migrated(WIPED_BY_A_CALL);
    expect(settled).toMatchObject({ awaitingReply: false, doneUpTo: question.sentAt });
    expect(await threadStates.update(settled)).toBeNull();

    const { sentAt } = await ask('Hello?', { unread: true });
    expect(await migrated(WIPED_BY_A_CALL)).toMatchObject({
      awaitingReply: true,
      doneUpTo: sentAt - 1,
    });
    await db.doc(`clientAccounts/${account}`).update({ active: false });
    expect(await migrated()).toMatchObject({ awaitingRead: false, awaitingReply: false });
  });

  test('says who returned a missed call', async () => {
    const returned = { ...newCall('c1', account, lab.agent, Date.now()), state: 'ended' };
    await db.doc('calls/c1').set(toStored({ ...returned, outcome: 'completed' }));
    const call = { startedBy: lab.client.id, fromClient: true, outcome: 'unanswered' };
    const missed = { ...(await messageRef(question.id).get()).data(), call };
    expect(await callEntries.update(missed)).toEqual({
      call: { ...call, followUp: { userId: lab.agent.id, calledBack: true } },
      seenUpTo: 0,
    });
  });
});
