import { addSample, transferSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { criticalCalls } from '@/lib/samples/critical-contract';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { openList } from '@/services/live/live-list';
import { criticalsOf } from '@/services/samples/criticals';
import { samplesOf } from '@/services/samples/store';
import { closeApps, openApp, until } from '@/test/support/app';
import { CLIENTS, everyCaller, STAFF, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';
import { notificationsFor, request, storedSample } from '@/test/support/tracking';

let lab, apps, desk, centre;
beforeAll(async () => {
  lab = await freshLab();
  const notifyPrefs = { received: false, reportReady: false, rejected: false, onHold: false };
  await db.doc(`users/${lab.client.id}`).update({ notifyPrefs });
  apps = await Promise.all([openApp(lab.agent), openApp(lab.client)]);
  [desk, centre] = apps.map(app => criticalsOf(app.session));
});
afterAll(closeApps);

const RESULT = { testCode: 'A1C', value: '16.2 %', note: 'Tell Lakeview' };
const seen = ({ id, criticals }, fields = {}) =>
  request({ sampleId: id, criticalIds: criticals.map(it => it.id), ...fields });
const newsOf = async (user, { id }) =>
  (await notificationsFor(user)).filter(it => it.sampleId === id);

async function withCritical() {
  const { id } = await addSample({ clientAccountId: lab.lakeview.id, steps: ['receive'] });
  await desk.raise(request({ sampleId: id, ...RESULT }));
  return storedSample(id);
}

test('it ignores toggles, names nobody, and stays pinned on both sides until it is signed for', async () => {
  const sample = await withCritical();
  const news = await newsOf(lab.client, sample);
  expect(news).toMatchObject([{ title: 'Critical result', tone: 'critical' }]);
  expect(JSON.stringify(news)).not.toMatch(/Mira|16\.2|HbA1c/);

  const lists = apps.map(app => openList(samplesOf(app.session), SAMPLE_VIEWS.critical()));
  const pinned = wanted =>
    Promise.all(lists.map(list => until(list, it => it.complete && it.rows.length === wanted)));
  await pinned(1);
  await expect(centre.acknowledge(seen(sample, { name: 'ok' }))).rejects.toThrow('full name');
  await centre.acknowledge(seen(sample, { name: 'Priya Sharma', passedTo: 'Dr Bhat' }));
  await pinned(0);
  expect((await storedSample(sample.id)).timeline.at(-1).note).toMatch(
    '16.2 % · Acknowledged by Priya Sharma, and passed on to Dr Bhat'
  );
  await expect(centre.acknowledge(seen(sample, { name: 'S Lakshmi' }))).rejects.toThrow(
    'Priya Sharma'
  );
});

test('one result is one alert, and one raised meanwhile is not signed for unseen', async () => {
  const sample = await withCritical();
  const again = request({ sampleId: sample.id, ...RESULT, value: '16.2%' });
  const other = request({
    sampleId: sample.id,
    testCode: 'LIP',
    value: 'Triglycerides 2,100 mg/dL',
  });
  expect([await desk.raise(again), await desk.raise(other), await desk.raise(other)]).toEqual([
    false,
    true,
    true,
  ]);
  expect(await newsOf(lab.client, sample)).toHaveLength(2);

  await centre.acknowledge(seen(sample, { name: 'Priya Sharma' }));
  const { criticals, criticalAt } = await storedSample(sample.id);
  expect([criticals.length, criticalAt]).toEqual([2, criticals[1].raisedAt]);
});

test('a call closes it only once the value has been read back', async () => {
  const sample = await withCritical();
  await desk.recordNoAnswer(seen(sample));
  const call = readBack => desk.recordReadBack(seen(sample, { name: 'Asha Nair', readBack }));
  await expect(call(false)).rejects.toThrow('read the value back');
  expect((await storedSample(sample.id)).criticalAt).toBe(sample.criticalAt);
  await call(true);
  const { timeline, criticalAt } = await storedSample(sample.id);
  expect([criticalAt, ...timeline.slice(-3).map(it => it.kind)]).toEqual([
    null,
    'raise_critical',
    'ring_critical',
    'close_critical',
  ]);
});

test('a retraction is as loud as the alert, also after it was acknowledged', async () => {
  const sample = await withCritical();
  await centre.acknowledge(seen(sample, { name: 'Priya Sharma' }));
  const criticalId = sample.criticals[0].id;
  await desk.retract(request({ sampleId: sample.id, criticalId, reason: 'Wrong patient' }));
  expect(await newsOf(lab.client, sample)).toContainEqual(
    expect.objectContaining({ title: 'Critical result retracted', tone: 'critical' })
  );
});

test("the right account is alerted afresh, and reads nothing of the wrong one's", async () => {
  const sample = await withCritical();
  await centre.acknowledge(seen(sample, { name: 'Priya Sharma' }));
  await transferSample(lab.agent, sample, lab.hospital.id);
  const moved = await storedSample(sample.id);
  expect(moved.criticalAt).toBe(sample.criticalAt);
  expect(JSON.stringify(moved)).not.toMatch(/Priya Sharma|Tell Lakeview/);
  expect(await newsOf(lab.hospitalClient, sample)).toMatchObject([{ tone: 'critical' }]);
  await expect(centre.acknowledge(seen(sample, { name: 'Priya Sharma' }))).rejects.toThrow(
    'not be found'
  );
});

test('who may call', async () => {
  expect(await whoMayCall(await everyCaller(lab), criticalCalls)).toEqual({
    raiseCritical: STAFF,
    retractCritical: STAFF,
    acknowledgeCritical: CLIENTS,
    recordReadBack: STAFF,
    recordNoAnswer: STAFF,
  });
});
