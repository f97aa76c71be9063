import { addFootprint, tracesOf } from '@/dev/lab/deletion';
import { addUser } from '@/dev/lab/people';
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

test('a recorded request counts from the first day it came, and never from the future', async () => {
  const record = async ({ id }, requestedAt) =>
    (
      await stored(await admin.call(recordDeletion, { userId: id, via: 'phone', requestedAt }))
    ).requestedAt.toMillis();
  const lastWeek = Date.now() - 7 * DAY;
  expect(await record(lab.client, lastWeek)).toBe(lastWeek);
  expect(await record(lab.agent, Date.now() + DAY)).toBeLessThanOrEqual(Date.now());
  expect(await record(lab.agent, lastWeek)).toBe(lastWeek);
  expect(await record(lab.agent, lastWeek + DAY)).toBe(lastWeek);
  await refusedAs('not_found', record({ id: 'nobody' }, lastWeek));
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
  const at = new Date();
  await db.doc('quotes/q').set({
    createdBy: lab.client.id,
    createdAt: at,
    recipientName: null,
    items: [{ name: 'CBC' }],
    total: 300,
  });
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
    samples: 0,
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
    calls: [
      { at: 1, durationSec: 9 },
      { at: at.getTime(), durationSec: 75 },
    ],
  });
});
