import { getAuth } from 'firebase-admin/auth';
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import { addBookings } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { addMessages } from '@/dev/lab/chat';
import { addFile, addFootprint, tracesOf } from '@/dev/lab/deletion';
import { addSource } from '@/dev/lab/feed';
import { addClient, addUser } from '@/dev/lab/people';
import { addQuotes } from '@/dev/lab/quotes';
import { addSample, transferSample } from '@/dev/lab/samples';
import { app, db, toStored } from '@/functions/core/firestore';
import { copyOwnRecords } from '@/functions/deletion/own-records';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest, refuseDeletion } from '@/functions/deletion/requests';
import { STEPS } from '@/functions/deletion/steps';
import { answer } from '@/functions/feed/answers';
import { takeIn } from '@/functions/feed/intake';
import { runFor } from '@/functions/feed/run';
import { readBytes, readyFile } from '@/functions/media/files';
import { newCall } from '@/lib/calls/moves';
import { DELETION_STEPS } from '@/lib/deletion/deletion-request';
import { runAs, storedBox } from '@/test/support/boxes';
import { clearProject, freshLab } from '@/test/support/lab';
import { everything, tracesIn } from '@/test/support/sweep';
import { connectTriggers } from '@/test/support/triggers';

// Deletion needs no trigger, and each old message would set one off.
beforeAll(() => clearProject().then(() => connectTriggers(false)));
afterAll(() => connectTriggers(true));

let lab;
beforeEach(async () => {
  lab = await freshLab();
});
afterEach(() => jest.restoreAllMocks());

const ask = user => openRequest({ userId: user.id, via: 'app', requestedAt: Date.now() }, user);
const stored = async ({ id }) => (await db.doc(`deletionRequests/${id}`).get()).data();

async function askAfterARefusal(user) {
  await refuseDeletion({ ...(await ask(user)), reason: `Ring ${user.displayName}` }, lab.admin);
  return ask(user);
}

async function addOpenCall(caller, answerer) {
  const call = newCall(`${caller.id}-${answerer.id}`, lab.lakeview.id, caller, Date.now());
  const ref = db.doc(`calls/${call.id}`);
  await ref.set(toStored({ ...call, state: 'active', answeredBy: answerer.id }));
  await ref.collection('signals').doc('offer').set({ sdp: 'v=0', candidates: [] });
}

test('the sweep sees into a collection that nothing names, under a missing document', async () => {
  await db
    .doc('unknown/gone/deeper/one')
    .set({ bytes: Buffer.from(tracesOf(lab.client).fileBytes) });
  expect(tracesIn(await everything(), lab.client)).toContain('fileBytes');
});

test('the final check finds what arrived after its step had run', async () => {
  const { client, admin, lakeview } = lab;
  const removeProfile = STEPS.profile;
  jest.spyOn(STEPS, 'profile').mockImplementationOnce(async userId => {
    await addFootprint(client, lakeview.id);
    return removeProfile(userId);
  });
  await processDeletion(await ask(client), admin);
  expect(tracesIn(await everything(), client)).toEqual([]);
});

test('an agent’s reports stay whole, and two admins at once finish the deletion once', async () => {
  const { agent, admin, lakeview, hospital } = lab;
  const sample = await addSample({
    clientAccountId: lakeview.id,
    steps: ['receive', { do: 'publish', actorId: agent.id }],
  });
  const report = async () => readBytes(await readyFile(sample.parts[0].plainPath));
  const published = await report();
  await addFootprint(agent, lakeview.id);
  await addFootprint(agent, hospital.id);
  await addFile(agent, 'lab', 'report', { state: 'uploading' });

  const request = await ask(agent);
  await Promise.all([processDeletion(request, admin), processDeletion(request, admin)]);

  expect(tracesIn(await everything(), agent)).toEqual([]);
  expect(await report()).toEqual(published);
  const log = await db.collection('auditLog').orderBy('updatedAt').get();
  expect(log.docs.map(it => it.get('summary'))).toEqual([
    'Asked for deletion',
    'Started a deletion',
    'Finished a deletion',
  ]);
});

test('a file’s name goes from the reply that quotes it, and from the keys that found it', async () => {
  const { client, agent, admin, lakeview } = lab;
  const file = { name: tracesOf(client).fileName, bytes: Buffer.from('a,b') };
  const [{ id }] = await addMessages(lakeview.id, [
    { from: client, text: 'Hi', file },
    { from: agent, text: 'Thanks', replyTo: 0 },
  ]);
  expect(tracesIn(await everything(), client)).toContain('fileSearchKey');
  await processDeletion(await ask(client), admin);
  expect(tracesIn(await everything(), client)).toEqual([]);
  expect((await db.doc(`messages/${id}`).get()).get('searchKeys')).toEqual(['h', 'hi']);
});

test('a lab system keeps its key and its answers when the admin who set it up is deleted', async () => {
  const leaver = await addUser('admin', { displayName: 'Zubin Wadia' });
  const { id } = await addSource({}, leaver);
  const bytes = Buffer.from(JSON.stringify({ code: 'LV-1', tests: ['FEE'] }));
  await takeIn(await runFor(id), [{ kind: 'message', bytes }]);
  const [{ id: questionId }] = await db.collection('feedQuestions').listDocuments();
  await answer({ requestId: 'first', questionId, reply: { kind: 'ignore' } }, leaver);
  const ofFeed = swept => [...swept].filter(([path]) => path.startsWith('feed'));
  const before = ofFeed(await everything());

  await processDeletion(await ask(leaver), lab.admin);
  const after = await everything();
  expect([tracesIn(after, leaver), ofFeed(after)]).toEqual([[], before]);
});

test('a box stays whole, and names neither who handed it over nor who closed it', async () => {
  const { client, agent, admin } = lab;
  const { id } = await addBox(client, [{}]);
  await runAs(agent, 'closeBox', { boxId: id, strangers: [] });
  const box = await storedBox(id);
  for (const user of [client, agent]) await processDeletion(await ask(user), admin);
  const swept = await everything();
  expect([client, agent].flatMap(user => tracesIn(swept, user))).toEqual([]);
  expect(await storedBox(id)).toEqual(box);
});

test('a user’s copy has each of more notifications than are read at once', async () => {
  await addFootprint(lab.client, lab.lakeview.id, { messages: 0, notifications: 501 });
  const { notifications } = await copyOwnRecords({}, lab.client);
  expect([notifications.length, new Set(notifications.map(it => it.at)).size]).toEqual([501, 501]);
});

test('a call that runs out of time says so, and leaves the request pending', async () => {
  const request = await ask(lab.client);
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);
  expect(await processDeletion(request, lab.admin)).toEqual({ done: false });
  expect(await stored(request)).toMatchObject({ status: 'pending', step: 'signIn', cleared: 1 });
});

/** As if the server died: after this many writes, every further one fails. */
function dieAfter(writes) {
  // Dying before or after a note of progress leaves the same data, so those notes are left out.
  const { update } = DocumentReference.prototype;
  jest.spyOn(DocumentReference.prototype, 'update').mockImplementation(async function (fields) {
    if (!fields.cleared) await update.call(this, fields);
  });
  const running = [];
  for (const [owner, method] of [
    [WriteBatch.prototype, 'commit'],
    [db, 'runTransaction'],
    [getAuth(app), 'deleteUser'],
  ]) {
    const real = owner[method];
    jest.spyOn(owner, method).mockImplementation(function (...args) {
      if (running.length >= writes) return Promise.reject(new Error('died'));
      running.push(real.apply(this, args));
      return running.at(-1);
    });
  }
  return () => Promise.allSettled(running).then(() => jest.restoreAllMocks());
}

test('a deletion that dies after any one of its writes is finished by the next run', async () => {
  const deleted = [];
  for (let writes = 1, died = true; died; writes++) {
    const user = await addClient(lab.lakeview, { displayName: `Leaver ${writes}.` });
    await addFootprint(user, lab.lakeview.id, { messages: 1, files: 1, notifications: 1 });
    const request = await askAfterARefusal(user);

    const revive = dieAfter(writes);
    died = await processDeletion(request, lab.admin).then(
      () => false,
      () => true
    );
    await revive();
    expect((await stored(request)).status).toBe(died ? 'pending' : 'done');
    expect((await db.doc(`users/${user.id}`).get()).get('lockedBy')).not.toBeNull();

    await processDeletion(request, lab.admin);
    expect((await stored(request)).dataCounts).toMatchObject({ attachments: 1, notifications: 1 });
    const { preview } = (await db.doc(`threads/${lab.lakeview.id}`).get()).data();
    expect(preview).toContain('Attachment removed');
    expect((await db.collectionGroup('chunks').get()).size).toBe(0);
    expect((await db.collection('uploadAllowances').get()).size).toBe(0);
    deleted.push(user);
  }
  const swept = await everything();
  expect(deleted.flatMap(user => tracesIn(swept, user))).toEqual([]);
  expect(deleted.length).toBeGreaterThan(DELETION_STEPS.length);
});

// Last, because the emulator stays slow for a while after holding this much.
test('a heavy user leaves no trace, though each step fails in turn, and all else is unchanged', async () => {
  const { client, colleague, agent, admin, lakeview } = lab;
  const sent = {
    clientAccountId: lakeview.id,
    steps: ['receive', { do: 'publish', actorId: agent.id }, { do: 'send', actorId: client.id }],
  };
  await addSample(sent);
  await addBookings([
    { clientAccountId: lakeview.id, createdBy: client.id },
    {
      clientAccountId: lakeview.id,
      createdBy: colleague.id,
      state: 'withdrawn',
      withdrawnBy: client.id,
    },
  ]);
  await transferSample(agent, await addSample(sent), lab.hospital.id);
  await addQuotes(client, [{ recipientName: 'Mira Rao' }]);
  await addFootprint(colleague, lakeview.id);
  await addFootprint(client, lakeview.id, { messages: 2000, notifications: 1999, files: 140 });
  await Promise.all([
    addOpenCall(client, agent),
    addOpenCall(agent, client),
    addOpenCall(colleague, admin),
  ]);
  const request = await askAfterARefusal(client);
  const before = await everything();
  expect(tracesIn(before, client)).toEqual(Object.keys(tracesOf(client)));

  for (const step of DELETION_STEPS) {
    const real = STEPS[step];
    jest.spyOn(STEPS, step).mockImplementationOnce(async userId => {
      await real(userId);
      throw new Error(step);
    });
    await expect(processDeletion(request, admin)).rejects.toThrow(step);
    expect(await stored(request)).toMatchObject({ status: 'pending' });
  }
  expect(await processDeletion(request, admin)).toEqual({ done: true });

  const after = await everything();
  expect(tracesIn(after, client)).toEqual([]);
  expect(await stored(request)).toMatchObject({
    status: 'done',
    closedBy: admin.id,
    dataCounts: {
      attachments: 140,
      notifications: 2000,
      messages: 2000,
      quotes: 1,
      bookings: 1,
      samples: 1,
    },
  });

  const changed = [...before].filter(([path, text]) => after.get(path) !== text);
  const tally = {};
  for (const [path, text] of changed) {
    expect(path + text).toContain(client.id);
    const kind = `${path.split('/').at(-2)} ${after.has(path) ? 'changed' : 'gone'}`;
    tally[kind] = (tally[kind] ?? 0) + 1;
    if (!path.startsWith('messages/')) continue;
    const { body, sampleCode, senderId, sentAt, readAt } = JSON.parse(text);
    const kept = { body, sampleCode, senderId, sentAt, readAt };
    expect(JSON.parse(after.get(path))).toMatchObject({
      ...kept,
      removed: { stringValue: 'attachment' },
    });
  }
  expect(tally).toEqual({
    'auth gone': 1,
    'users gone': 1,
    'uploadAllowances gone': 1,
    'notifications gone': 2000,
    'chunks gone': 211,
    'media changed': 211,
    'messages changed': 140,
    'calls changed': 2,
    'signals gone': 2,
    'threads changed': 1,
    'names changed': 1,
    'deletionRequests changed': 2,
  });
});
