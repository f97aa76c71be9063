import { firestorePush } from '@/adapters/firestore-push';
import { addBookings } from '@/dev/lab/bookings';
import { addFootprint, tracesOf } from '@/dev/lab/deletion';
import { addUser } from '@/dev/lab/people';
import { addSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { deletionCalls } from '@/lib/deletion/contract';
import { peopleCalls } from '@/lib/people/contract';
import { DAY } from '@/lib/time';
import { runDeletion } from '@/services/deletion/requests';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

const { requestDeletion, withdrawDeletion, refuseDeletion, recordDeletion } = deletionCalls;

let lab, client, admin;
beforeEach(async () => {
  lab = await freshLab();
  [client, admin] = await Promise.all([openApp(lab.client), openApp(lab.admin)]);
});
afterEach(closeApps);

const stored = async ({ id }) => (await db.doc(`deletionRequests/${id}`).get()).data();
const refusedAs = (kind, call) => expect(call).rejects.toMatchObject({ kind });

test('one request is pending at a time, and a withdrawal or a refusal allows another', async () => {
  const ask = () => client.call(requestDeletion, {});
  const [first, twin] = await Promise.all([ask(), ask()]);
  expect(twin).toEqual(first);

  await refusedAs('not_found', admin.call(withdrawDeletion, first));
  await client.call(withdrawDeletion, first);
  await client.call(withdrawDeletion, first);
  await expect(runDeletion(admin, first.id)).rejects.toThrow('has been withdrawn');

  const second = await ask();
  await refusedAs('invalid', admin.call(refuseDeletion, { ...second, reason: ' ' }));
  await admin.call(refuseDeletion, { ...second, reason: 'An open dispute' });
  expect(await stored(second)).toMatchObject({ status: 'refused', reason: 'An open dispute' });
  await expect(runDeletion(admin, second.id)).rejects.toThrow('has been refused');
  expect(await stored(await ask())).toMatchObject({ status: 'pending', userId: lab.client.id });
});

test('once processing has started, nothing lets the user back in', async () => {
  const request = await client.call(requestDeletion, {});
  await db.doc(`deletionRequests/${request.id}`).update({ startedAt: new Date() });
  await refusedAs('conflict', client.call(withdrawDeletion, request));
  await refusedAs('conflict', admin.call(refuseDeletion, { ...request, reason: 'No' }));

  const profile = db.doc(`users/${lab.client.id}`);
  await profile.update({ lockedBy: 'deletion' });
  await refusedAs(
    'conflict',
    admin.call(peopleCalls.setUserDisabled, { userId: profile.id, disabled: false })
  );
  for (const active of [false, true]) {
    await admin.call(peopleCalls.setAccountActive, { accountId: lab.lakeview.id, active });
  }
  expect((await profile.get()).get('lockedBy')).toBe('deletion');
});

const record = ({ id }, requestedAt) =>
  admin.call(recordDeletion, { userId: id, via: 'phone', requestedAt });
const correct = ({ id }, requestedAt) =>
  admin.call(deletionCalls.correctDeletion, { id, via: 'phone', requestedAt });
const dateOf = async request => (await stored(request)).requestedAt.toMillis();

test('recording is safe to repeat, never dates ahead, and changes no pending request', async () => {
  const lastWeek = Date.now() - 7 * DAY;
  const first = await record(lab.client, lastWeek);
  expect(await record(lab.client, lastWeek)).toEqual({ id: first.id, alreadyPending: null });
  for (const other of [lastWeek - DAY, lastWeek + DAY]) {
    const { alreadyPending } = await record(lab.client, other);
    expect(alreadyPending).toMatchObject({ id: first.id, requestedAt: lastWeek });
  }
  expect(await dateOf(first)).toBe(lastWeek);
  expect(await dateOf(await record(lab.agent, Date.now() + DAY))).toBeLessThanOrEqual(Date.now());
  await refusedAs('not_found', record({ id: 'nobody' }, lastWeek));
});

test('a wrong date is corrected either way, but never past a request made in the app', async () => {
  const request = await client.call(requestDeletion, {});
  const inApp = await dateOf(request);
  for (const day of [inApp - 20 * DAY, inApp - 2 * DAY, inApp - 2 * DAY]) {
    await correct(request, day);
    expect(await dateOf(request)).toBe(day);
  }
  await correct(request, inApp + DAY);
  expect([(await stored(request)).via, await dateOf(request)]).toEqual(['app', inApp]);
  const log = await db.collection('auditLog').orderBy('updatedAt').get();
  expect(log.docs.map(it => it.get('summary')).filter(it => it.startsWith('Dated'))).toEqual(
    ['earlier', 'later', 'later'].map(way => `Dated a deletion request ${way}`)
  );

  await client.call(withdrawDeletion, request);
  await refusedAs('conflict', correct(request, inApp - 2 * DAY));
});

test('an admin can neither refuse their own request nor move its date', async () => {
  const own = await record(lab.admin, Date.now() - 9 * DAY);
  await expect(admin.call(refuseDeletion, { ...own, reason: 'No' })).rejects.toThrow('your own');
  await expect(correct(own, Date.now())).rejects.toThrow('your own');
  expect(await stored(own)).toMatchObject({ status: 'pending' });
});

test.each(['client', 'agent'])('a refusal dated back is announced to its %s', async role => {
  const user = role === 'client' ? client : await openApp(lab.agent);
  const push = firestorePush(user.session);
  await push.catchUp();
  await user.call(withdrawDeletion, await user.call(requestDeletion, {}));
  const { id } = await record(lab[role], Date.now() - 20 * DAY);
  await admin.call(refuseDeletion, { id, reason: 'An open dispute' });
  await push.catchUp();
  expect(user.handset.tray.shown).toMatchObject([
    { title: 'Your deletion request was refused', link: '/your-data' },
  ]);

  await refusedAs('not_found', admin.call(deletionCalls.markRefusalRead, { id }));
  await user.call(deletionCalls.markRefusalRead, { id });
  const { readAt } = await stored({ id });
  await user.call(deletionCalls.markRefusalRead, { id });
  expect((await stored({ id })).readAt.isEqual(readAt)).toBe(true);
});

test('a refusal made while its user was signed out is announced once, until it is read', async () => {
  const { id } = await record(lab.colleague, Date.now());
  await admin.call(refuseDeletion, { id, reason: 'An open dispute' });
  for (const notices of [[{ id: `refusal-${id}` }], []]) {
    const { session, handset, call } = await openApp(lab.colleague);
    for (let looks = 0; looks < 2; looks++) await firestorePush(session).catchUp();
    expect(handset.tray.shown).toMatchObject(notices);
    await call(deletionCalls.markRefusalRead, { id });
  }
});

test('the last admin is not deleted, even when two process each other at once', async () => {
  const own = await admin.call(requestDeletion, {});
  await expect(runDeletion(admin, own.id)).rejects.toThrow('must keep an admin');

  const second = await openApp(await addUser('admin'));
  const theirs = await second.call(requestDeletion, {});
  await Promise.allSettled([runDeletion(admin, theirs.id), runDeletion(second, own.id)]);
  const left = await db.collection('users').where('role', '==', 'admin').get();
  expect(left.docs.map(it => it.get('lockedBy'))).toEqual([null]);
});

test('counts and the copy hold a user’s own records, and no colleague’s', async () => {
  await addFootprint(lab.client, lab.lakeview.id, { messages: 2, files: 1, notifications: 4 });
  await addFootprint(lab.colleague, lab.lakeview.id);
  await addSample({ clientAccountId: lab.lakeview.id });
  await addSample({ clientAccountId: lab.lakeview.id, steps: ['receive', 'publish'] });
  const at = new Date();
  await db.doc('quotes/q').set({
    createdBy: lab.client.id,
    createdAt: at,
    recipientName: null,
    items: [{ name: 'CBC' }],
    total: 300,
  });
  await addBookings([{ clientAccountId: lab.lakeview.id, createdBy: lab.client.id, code: 'LV-7' }]);
  await db.doc('calls/c').set({ startedBy: lab.client.id, startedAt: at, durationSec: 75 });
  await db
    .doc('calls/d')
    .set({ answeredBy: lab.client.id, startedAt: new Date(1), durationSec: 9 });

  const count = (app, { id }) => app.call(deletionCalls.countPersonalData, { userId: id });
  const dataCounts = {
    attachments: 1,
    notifications: 4,
    messages: 2,
    quotes: 1,
    bookings: 1,
    samples: 2,
    reports: 1,
  };
  expect(await count(client, lab.client)).toEqual(dataCounts);
  expect(await count(admin, lab.client)).toEqual(dataCounts);
  await refusedAs('forbidden', count(client, lab.colleague));

  expect(await client.call(deletionCalls.copyOwnRecords, {})).toMatchObject({
    messages: [
      { body: 'Message 1', file: null },
      { body: 'Message 0', file: tracesOf(lab.client).fileName },
    ],
    notifications: Array(4).fill({ title: 'Sample received' }),
    quotes: [{ tests: ['CBC'], total: 300 }],
    bookings: [{ code: 'LV-7', state: 'booked' }],
    calls: [
      { at: 1, durationSec: 9 },
      { at: at.getTime(), durationSec: 75 },
    ],
  });
});
