import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import { addSample, addSamples } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { detailsOf } from '@/lib/desk/registration-form';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import {
  deskOf,
  entryFor,
  eventsOf,
  notificationsFor,
  request,
  storedSample,
} from '@/test/support/tracking';

let lab, agent, desk;
beforeAll(async () => {
  lab = await freshLab();
  agent = await openApp(lab.agent);
  desk = deskOf(agent);
});
afterAll(closeApps);

const sampleThat = (...steps) => addSample({ clientAccountId: lab.lakeview.id, steps });
const newsOf = async (user, { id }) =>
  (await notificationsFor(user)).filter(it => it.sampleId === id).map(it => it.title);
const kinds = async sample => (await eventsOf(sample)).map(event => event.kind);

describe('registering', () => {
  test('stores the sample with its tests and first event', async () => {
    const [{ sampleId }] = await desk.register(
      entryFor(lab.lakeview, 'lv/24/0183', { patientMobile: '98765 43210' })
    );
    const stored = (await db.doc(`samples/${sampleId}`).get()).data();
    expect(stored).toMatchObject({
      code: 'LV/24/0183',
      status: 'collected',
      statusReason: null,
      patientMobile: '+919876543210',
      testCodes: ['LIP', 'A1C'],
      tests: [{ name: 'Lipid Profile' }, { name: 'HbA1c' }],
    });
    expect(stored.collectedAt.toMillis()).toBeLessThan(stored.updatedAt.toMillis());
    expect(await eventsOf({ id: sampleId })).toMatchObject([
      { sampleId, status: 'collected', actorId: lab.agent.id },
    ]);
  });

  test('one code is one sample, however it is typed and however many agents type it', async () => {
    const answers = await Promise.all(
      ['lv-240183', ' LV-240183 '].map(code => desk.register(entryFor(lab.lakeview, code)))
    );
    expect(
      answers
        .flat()
        .map(it => it.outcome)
        .sort()
    ).toEqual(['already', 'registered']);
    expect(
      await desk.register(entryFor(lab.lakeview, 'LV-240183', { patientName: 'Someone Else' }))
    ).toMatchObject([
      { refusal: { field: 'code', message: 'LV-240183 is already registered for Mira Rao.' } },
    ]);
  });

  test('a bad entry does not stop the rest', async () => {
    const answers = await desk.register(
      entryFor(lab.lakeview, 'B-1', { testCodes: ['NOPE'] }),
      entryFor({ id: 'no-such-account' }, 'B-2'),
      entryFor(lab.lakeview, 'B-3'),
      entryFor(lab.lakeview, 'b-3')
    );
    expect(answers.map(it => it.refusal?.message ?? it.outcome)).toEqual([
      'NOPE is not on the test menu.',
      'Choose an account.',
      'registered',
      'B-3 is listed twice.',
    ]);
  });

  test('a replacement and the rejected sample link to each other, once', async () => {
    const rejected = await sampleThat('reject');
    const replace = code =>
      desk.register(entryFor(lab.lakeview, code, { replacesId: rejected.id }));
    const [{ sampleId }] = await replace('R-1');
    expect(await storedSample(rejected.id)).toMatchObject({
      attention: null,
      replacedBy: { id: sampleId, code: 'R-1' },
    });
    expect((await storedSample(sampleId)).replaces).toEqual({
      id: rejected.id,
      code: rejected.code,
    });
    expect((await replace('R-2'))[0].refusal.message).toMatch('already re-collected as R-1');
  });
});

describe('moving', () => {
  test.each(['hold', 'reject'])(
    '%s with a blank reason is refused by the function itself',
    async move => {
      const sample = await sampleThat('receive');
      const unchecked = { ...sampleCalls.move, input: { safeParse: () => ({ success: true }) } };
      for (const reason of ['', '   ', null]) {
        const input = request({ move, reason, samples: [{ id: sample.id, seen: 'received' }] });
        await expect(agent.call(unchecked, input)).rejects.toMatchObject({
          field: 'reason',
          message: 'Give a reason.',
        });
      }
      expect(await storedSample(sample.id)).toEqual(sample);
    }
  );

  test('of two agents at once, one wins and the other is told what it is now', async () => {
    const sample = await sampleThat();
    const other = deskOf(await openApp(lab.admin));
    const answers = await Promise.all([
      desk.move('receive', sample),
      other.move('reject', sample, { reason: 'Clotted' }),
    ]);
    const { status } = await storedSample(sample.id);
    expect(answers.flat().filter(Boolean)).toMatchObject([
      { kind: 'conflict', message: expect.stringMatching(new RegExp(`is now “${status}”`, 'i')) },
    ]);
    expect(await eventsOf(sample)).toHaveLength(2);
  });

  test('a batch that was cut off and is run again has one event for each move', async () => {
    const box = await addSamples(Array(110).fill({ clientAccountId: lab.hospital.id }));
    const { requestId } = request();
    await desk.move('receive', box.slice(0, 40), { requestId });
    expect(await desk.move('receive', box, { requestId })).toEqual(Array(110).fill(null));
    expect(await Promise.all(box.map(kinds))).toEqual(Array(110).fill(['register', 'receive']));
    expect(await notificationsFor(lab.hospitalClient)).toHaveLength(110);
    await expect(desk.move('receive', Array(501).fill(box[0]))).rejects.toThrow('at most 500');
  });

  test("notifications follow each user's toggles, and a release follows the hold's", async () => {
    await db.doc(`users/${lab.colleague.id}`).update({ 'notifyPrefs.onHold': false });
    const sample = await sampleThat();
    for (const move of ['receive', 'hold', 'release', 'reject']) {
      await desk.move(move, await storedSample(sample.id), { reason: 'Low volume' });
    }
    expect(await newsOf(lab.client, sample)).toEqual([
      'Sample received',
      'Sample on hold',
      'Hold released',
      'Sample rejected',
    ]);
    expect(await newsOf(lab.colleague, sample)).toEqual(['Sample received', 'Sample rejected']);
    expect(await newsOf(lab.hospitalClient, sample)).toEqual([]);
    expect(JSON.stringify(await notificationsFor(lab.client))).not.toMatch('Mira');
  });

  test('each scanned code gets its own answer', async () => {
    const samples = await Promise.all(
      [[], ['receive'], ['hold'], ['reject']].map(steps => sampleThat(...steps))
    );
    const codes = [
      ...samples.map(it => it.code.toLowerCase()),
      samples[0].code,
      'LV-0',
      'https://x.test/?a',
    ];
    const answers = await agent.call(sampleCalls.receiveByCode, request({ codes }));
    expect(answers.map(it => it.outcome)).toEqual([
      'received',
      'already',
      'on_hold',
      'rejected',
      'already',
      'unknown',
      'unknown',
    ]);
  });
});

test('a correction records the old and new values, and never undoes an unseen one', async () => {
  const sample = await sampleThat('receive');
  const edit = details =>
    agent.call(
      sampleCalls.edit,
      request({
        sampleId: sample.id,
        seenVersion: 0,
        details: { ...detailsOf(sample), ...details },
      })
    );
  await edit({ patientName: 'Meera Rao', testCodes: ['A1C'] });
  expect((await eventsOf(sample)).pop().edits).toEqual([
    { label: 'Name', from: 'Mira Rao', to: 'Meera Rao' },
    { label: 'Tests', from: 'Lipid Profile (LIP), HbA1c (A1C)', to: 'HbA1c (A1C)' },
  ]);
  expect((await storedSample(sample.id)).lateAt).toBe(sample.receivedAt + 4 * 3_600_000);
  await expect(edit({ patientAge: '43' })).rejects.toMatchObject({ kind: 'conflict' });
});

test('the account that a sample is moved to learns nothing of what was corrected before', async () => {
  const sample = await sampleThat('receive');
  const details = { ...detailsOf(sample), patientName: 'Bina Sen' };
  await agent.call(sampleCalls.edit, request({ sampleId: sample.id, seenVersion: 0, details }));
  await agent.call(
    sampleCalls.transfer,
    request({ sampleId: sample.id, clientAccountId: lab.hospital.id })
  );

  const hospital = await openApp(lab.hospitalClient);
  const seen = JSON.stringify((await getDoc(doc(hospital.db, 'samples', sample.id))).data());
  expect(seen).toContain('Bina Sen');
  expect(seen).not.toMatch(/mira/i);
  const eventsFor = app => getDocs(collection(app.db, 'samples', sample.id, 'events'));
  await expect(eventsFor(hospital)).rejects.toMatchObject({ code: 'permission-denied' });
  expect((await eventsFor(agent)).size).toBe(4);
});

test('a client marks its own rejection dealt with, and no one else’s', async () => {
  const { id: sampleId } = await sampleThat('reject');
  const resolveAs = async user =>
    (await openApp(user)).call(sampleCalls.resolve, request({ sampleId }));
  await expect(resolveAs(lab.hospitalClient)).rejects.toMatchObject({ kind: 'not_found' });
  await resolveAs(lab.client);
  expect(await storedSample(sampleId)).toMatchObject({ status: 'rejected', attention: null });
});

test('“dealt with” can be undone, by its own account alone', async () => {
  const { id: sampleId } = await sampleThat('reject', 'resolve');
  const undoAs = async user =>
    (await openApp(user)).call(sampleCalls.reopen, request({ sampleId }));
  await expect(undoAs(lab.hospitalClient)).rejects.toMatchObject({ kind: 'not_found' });
  await undoAs(lab.client);
  expect(await storedSample(sampleId)).toMatchObject({ resolved: false, attention: 'rejected' });
});
