import { waitForPendingWrites } from 'firebase/firestore';

import { addMessages } from '@/dev/lab/chat';
import { timerCallAudio } from '@/dev/local/call-audio';
import { accept, ring, sendEvent } from '@/functions/calls/move';
import { callRef } from '@/functions/calls/records';
import { refreshThread } from '@/functions/chat/threads';
import { db, toStored } from '@/functions/core/firestore';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest } from '@/functions/deletion/requests';
import { voiceCalls } from '@/lib/calls/contract';
import { closeIfDeclined, newCall, RING_TIME, ROLL_CALL, rollCallEnd } from '@/lib/calls/moves';
import { chatCalls } from '@/lib/chat/contract';
import { AppError } from '@/lib/errors';
import { lineOf } from '@/services/calls/line';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import {
  age,
  lastCall,
  signalCount,
  startRinging,
  storedCalls,
  whoWasRung,
} from '@/test/support/calls';
import { storedMessages } from '@/test/support/chat';
import { newHandset } from '@/test/support/handset';
import { freshLab } from '@/test/support/lab';
import { everything, tracesIn } from '@/test/support/sweep';

const answer = { sdp: 'answer', candidates: [] };

// A call opens and closes many listeners just as writes land, which is where the emulator goes wrong.
// Each test has a laboratory of its own, so it is tried again by itself.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

let lab;
beforeEach(async () => {
  lab = await freshLab();
});
afterEach(() => {
  jest.restoreAllMocks();
  return closeApps();
});

async function openPhone(user, { allowed, ...options } = {}) {
  const phone = {
    ringing: false,
    joined: () => phone.current.get(),
    reaches: phase => until(phone.joined().view, view => view.phase === phase),
    rings: () => until(phone.incoming, Boolean),
    fallsSilent: () => until(phone.incoming, call => !call),
  };
  const app = await openApp(user, {
    callAudio() {
      phone.audio = timerCallAudio({ allowed });
      jest.spyOn(phone.audio, 'connect');
      return phone.audio;
    },
    ring() {
      phone.ringing = true;
      return () => (phone.ringing = false);
    },
    ...options,
  });
  return Object.assign(phone, app, lineOf(app.session));
}

const phones = (...names) => Promise.all(names.map(name => openPhone(lab[name])));
const everyOne = (list, step) => Promise.all(list.map(step));
const callIs = fields => eventually(async () => expect(await lastCall()).toMatchObject(fields));
const threadIs = fields =>
  eventually(async () =>
    expect((await db.doc(`threads/${lab.lakeview.id}`).get()).data()).toMatchObject(fields)
  );

const rungAre = (...users) =>
  eventually(async () => expect(await whoWasRung()).toEqual(users.map(it => it.id).sort()));
const endRollCall = async () =>
  callRef((await lastCall()).id).update({
    expiresAt: new Date(Date.now() + RING_TIME - ROLL_CALL),
  });

async function talk(caller, callee) {
  caller.place(lab.lakeview.id);
  callee.accept(await callee.rings());
  await everyOne([caller, callee], it => it.reaches('active'));
}

const ringAndDie = async () => startRinging((await openApp(lab.client)).call, lab.lakeview.id);

test('all staff ring, one gets the call, and both ends hanging up leaves one entry', async () => {
  const [client, colleague, ...staff] = await phones(
    'client',
    'colleague',
    'agent',
    'agent',
    'admin'
  );
  client.place(lab.lakeview.id);
  const [ringing] = await everyOne(staff, it => it.rings());
  await client.reaches('ringing');
  expect([colleague, ...staff].map(it => it.ringing)).toEqual([false, true, true, true]);

  staff.forEach(it => it.accept(ringing));
  const views = await everyOne(staff, it =>
    until(it.joined().view, view => view.phase !== 'connecting')
  );
  expect(views.map(view => view.ending?.message ?? view.phase).sort()).toEqual([
    'This call was answered on another phone.',
    'This call was answered on another phone.',
    'active',
  ]);
  const { answeredBy } = await lastCall();
  expect(views.flatMap(view => view.takenBy ?? [])).toEqual([answeredBy, answeredBy]);
  await client.reaches('active');
  expect(await signalCount(ringing)).toBe(2);

  await age(30);
  [client, ...staff].forEach(it => it.joined().hangUp());
  await threadIs({
    preview: expect.stringMatching(/^Call · 00:[345]\d$/),
    awaitingRead: false,
    awaitingReply: false,
  });
  await callIs({ state: 'ended', outcome: 'completed' });
  expect(await signalCount(ringing)).toBe(0);
  for (const it of [client, ...staff]) expect(it.audio.device.microphone).toBe('off');
  expect((await db.collection('messages').get()).size).toBe(1);
});

test('calling takes the thread, a missed call is unread, and no call answers a written question', async () => {
  await addMessages(lab.lakeview.id, [{ from: lab.client, text: 'Is it ready?' }]);
  const [client, colleague, agent] = await phones('client', 'colleague', 'agent');
  agent.place(lab.lakeview.id);
  await everyOne([client, colleague], it => it.rings());
  agent.joined().hangUp();
  await everyOne([client, colleague], it => it.fallsSilent());
  await callIs({ state: 'ended', outcome: 'cancelled', durationSec: 0 });
  await threadIs({
    handlerId: lab.agent.id,
    unread: { client: { count: 1 } },
    awaitingReply: true,
  });

  const [entry] = (await db.collection('messages').where('side', '==', 'support').get()).docs;
  await expect(agent.call(chatCalls.unsend, { messageId: entry.id })).rejects.toMatchObject({
    kind: 'forbidden',
  });

  await talk(colleague, agent);
  colleague.joined().hangUp();
  await callIs({ outcome: 'completed' });
  expect(await refreshThread(lab.lakeview.id)).toMatchObject({
    preview: 'Is it ready?',
    awaitingReply: true,
  });
});

test('a missed call waits until it is returned, and then says by whom', async () => {
  await sendEvent({ callId: await ringAndDie(), event: 'hangUp' }, lab.client);
  await threadIs({ preview: 'Missed call', awaitingRead: true, awaitingReply: true });
  const [client, agent] = await phones('client', 'agent');
  await talk(agent, client);
  agent.joined().hangUp();
  await threadIs({ awaitingRead: false, awaitingReply: false });
  expect((await storedMessages(lab.lakeview.id)).map(it => it.call)).toMatchObject([
    { followUp: { userId: lab.agent.id, calledBack: true } },
    { answeredBy: lab.client.id, followUp: null },
  ]);
});

test('with 20 agents, the first Decline ends nothing, and ringing leaves the call unwritten', async () => {
  const agents = Array.from({ length: 20 }, (_, n) => ({ ...lab.agent, id: `agent-${n}` }));
  const [quickest, ...slower] = agents;
  const callId = await ringAndDie();
  // However slow this machine is, the other phones are still in time.
  await age(-600);
  await ring({ callId }, quickest);
  await sendEvent({ callId, event: 'decline' }, quickest);

  const { updateTime } = await callRef(callId).get();
  await everyOne(slower, agent => ring({ callId }, agent));
  await rungAre(...agents);
  expect((await callRef(callId).get()).updateTime).toEqual(updateTime);

  const last = slower.pop();
  for (const agent of slower) await sendEvent({ callId, event: 'decline' }, agent);
  // Ending the roll call on the server would start the clock, so its rule is asked directly.
  const call = await lastCall();
  expect(call.declinedBy).toHaveLength(19);
  expect(closeIfDeclined(call, await whoWasRung(), rollCallEnd(call)).state).toBe('ringing');
  await accept({ callId, answer }, last);
  await callIs({ state: 'active', answeredBy: last.id });
});

test('a decline or a denied microphone leaves the call to the others, until none is left', async () => {
  const [client, agent] = await phones('client', 'agent');
  const admin = await openPhone(lab.admin, { allowed: false });
  admin.place(lab.lakeview.id);
  expect((await admin.reaches('ended')).ending.kind).toBe('denied');
  expect(await storedCalls()).toEqual([]);

  client.place(lab.lakeview.id);
  await rungAre(lab.agent, lab.admin);
  await endRollCall();
  admin.accept(await admin.rings());
  await callIs({ state: 'ringing', declinedBy: [lab.admin.id] });
  agent.decline(await agent.rings());
  expect(agent.ringing).toBe(false);
  expect((await client.reaches('ended')).ending).toBe('declined');
});

test('someone on a call is not rung on any phone until it is over', async () => {
  const [client, other, agent, tablet, admin] = await phones(
    'client',
    'hospitalClient',
    'agent',
    'agent',
    'admin'
  );
  await talk(client, agent);
  await admin.fallsSilent();
  other.place(lab.hospital.id);
  await callIs({ startedBy: lab.hospitalClient.id });
  await rungAre(lab.admin);
  expect([agent.ringing, tablet.ringing]).toEqual([false, false]);

  await client.sessions.signOut();
  expect(client.audio.device.microphone).toBe('off');
  expect((await agent.reaches('ended')).ending).toBe('completed');
  await everyOne([agent, tablet], it => it.rings());
});

test('with every app dead, the server fails an unanswered call by itself', async () => {
  const callId = await ringAndDie();
  // The server's listener is just starting, so the emulator may not tell it of the first write.
  await eventually(async () => {
    await age(45);
    expect(await lastCall()).toMatchObject({ state: 'failed', outcome: 'unanswered' });
  });
  await threadIs({ preview: 'Missed call', unread: { support: { count: 1 } } });
  const { call } = await openApp(lab.agent);
  await expect(call(voiceCalls.accept, { callId, answer })).rejects.toThrow('no longer ringing');
});

test('a call whose apps both died is closed by the next call, or when either starts again', async () => {
  const callId = await ringAndDie();
  await (await openApp(lab.agent)).call(voiceCalls.accept, { callId, answer });
  await age(600);
  const [colleague, agent] = await phones('colleague', 'agent');
  await talk(colleague, agent);
  expect((await storedCalls())[0]).toMatchObject({ outcome: 'dropped', durationSec: 0 });

  const handset = newHandset();
  handset.storage.entries = new Map(agent.handset.storage.entries);
  await openPhone(lab.agent, { handset });
  expect((await colleague.reaches('ended')).ending).toBe('dropped');
});

test('a short drop reconnects, a long one ends the call, and so does never connecting', async () => {
  const timers = jest.spyOn(global, 'setTimeout');
  const runOutOfPatience = wait => timers.mock.calls.findLast(([, ms]) => ms === wait)[0]();
  const [client, agent] = await phones('client', 'agent');
  await talk(client, agent);
  const { connectedAt } = client.joined().view.get();
  const [{ onSound }] = client.audio.connect.mock.lastCall;
  onSound(false);
  await client.reaches('reconnecting');
  onSound(true);
  expect(await client.reaches('active')).toMatchObject({ connectedAt });
  onSound(false);
  runOutOfPatience(25_000);
  expect((await agent.reaches('ended')).ending).toBe('dropped');

  client.place(lab.lakeview.id);
  client.audio.connect.mockImplementation(link => link.send({ ...answer, sdp: 'offer' }));
  agent.accept(await agent.rings());
  agent.audio.connect.mockImplementation(link => link.send(answer));
  await until(client.joined().view, view => view.peerId);
  runOutOfPatience(20_000);
  for (const it of [client, agent]) expect((await it.reaches('ended')).ending).toBe('unconnected');
  await callIs({ state: 'failed', durationSec: 0 });
});

test('hanging up while the call is being placed rings nobody', async () => {
  const [client] = await phones('client');
  jest.spyOn(client.session, 'call').mockImplementationOnce((...request) => {
    client.joined().hangUp();
    return client.call(...request);
  });
  client.place(lab.lakeview.id);
  await callIs({ outcome: 'cancelled' });
  await rungAre();
  expect(client.audio.connect).not.toHaveBeenCalled();
});

test('a user who is deleted during a call loses the microphone and leaves no trace', async () => {
  const [client, agent] = await phones('client', 'agent');
  await talk(client, agent);
  const asked = { userId: lab.client.id, via: 'app', requestedAt: Date.now() };
  await processDeletion(await openRequest(asked, lab.client), lab.admin);
  await client.reaches('ended');
  expect(client.audio.device.microphone).toBe('off');
  agent.joined().hangUp();
  await threadIs({ awaitingReply: false });
  expect(tracesIn(await everything(), lab.client)).toEqual([]);
});

test('two people who call each other at once are connected, with no missed call', async () => {
  const both = await phones('client', 'agent');
  for (const it of both) it.place(lab.lakeview.id);
  for (const it of both) it.joined().mute(true);
  await eventually(() =>
    expect(both.map(it => it.joined().view.get().phase)).toEqual(['active', 'active'])
  );
  for (const it of both) expect(it.audio.device.microphone).toBe('muted');
  await eventually(async () =>
    expect((await storedCalls()).map(call => call.state).sort()).toEqual(['active', 'ended'])
  );
  expect((await db.collection('messages').get()).size).toBe(0);
});

test('giving way before the server has confirmed the call leaves no missed call either', async () => {
  const [agent] = await phones('agent');
  await ringAndDie();
  const theirs = await agent.rings();
  const events = [];
  jest.spyOn(agent.session, 'call').mockImplementation(async (action, input) => {
    // The first is lost, so the server goes by the second.
    if (action === voiceCalls.sendEvent && input.callId !== theirs.id && events.push(input) === 1)
      return;
    const reply = await agent.call(action, input);
    if (action === voiceCalls.place) await until(agent.current, it => it.callId === theirs.id);
    return reply;
  });
  agent.place(lab.lakeview.id);
  await callIs({ startedBy: lab.agent.id, outcome: 'crossed' });
  expect(await storedMessages(lab.lakeview.id)).toEqual([]);
});

test('Accept gets through a lost request and then a lost reply', async () => {
  const [client, agent] = await phones('client', 'agent');
  let tries = 0;
  jest.spyOn(agent.session, 'call').mockImplementation(async (action, input) => {
    if (action !== voiceCalls.accept || ++tries === 3) return agent.call(action, input);
    if (tries === 2) await agent.call(action, input);
    throw new AppError('offline');
  });
  await talk(client, agent);
  expect(tries).toBe(3);
});

test('a phone that dies at Accept leaves the call to the others, its user’s included', async () => {
  const [client, dying, tablet] = await phones('client', 'agent', 'agent');
  const died = new Promise(resolve =>
    jest.spyOn(dying.session, 'call').mockImplementation((action, input) => {
      if (action !== voiceCalls.accept) return dying.call(action, input);
      resolve();
      return new Promise(() => {});
    })
  );
  client.place(lab.lakeview.id);
  dying.accept(await dying.rings());
  await died;
  await waitForPendingWrites(dying.db);
  expect(await signalCount(await lastCall())).toBe(1);

  tablet.accept(await tablet.rings());
  await everyOne([client, tablet], it => it.reaches('active'));
});

test('a phone rings on through a slow network, and stops by itself after 45 s', async () => {
  const timers = jest.spyOn(global, 'setTimeout');
  const [agent] = await phones('agent');
  const unwatched = newCall('unwatched', lab.lakeview.id, lab.client, Date.now());
  await callRef(unwatched.id).set(toStored({ ...unwatched, state: 'ringing' }));
  await rungAre(lab.agent);
  agent.session.connection.offline.set(true);
  expect(agent.ringing).toBe(true);

  await age(45);
  timers.mock.calls.findLast(([, ms]) => ms === 45_000)[0]();
  expect(agent.ringing).toBe(false);
  await callIs({ outcome: 'unanswered' });
});
