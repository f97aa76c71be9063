import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { movedSampleRef } from '@/functions/samples/moved-samples';
import { sampleOperations } from '@/functions/samples/operations';
import { detailsOf } from '@/lib/desk/registration-form';
import { HIDDEN_REASON } from '@/lib/samples/account-view';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { openList } from '@/services/live/live-list';
import { allEvents } from '@/services/samples/events';
import { movedSamplesOf } from '@/services/samples/moved-samples';
import { samplesOf } from '@/services/samples/store';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';
import { deskOf, entryFor, notificationsFor, request, storedSample } from '@/test/support/tracking';

const RECALL = 'Report recalled: not your sample';

let lab, agent, first, second;
beforeAll(async () => {
  lab = await freshLab();
  // All that the first account is told here must reach it with every toggle off.
  const notifyPrefs = { received: false, reportReady: false, rejected: false, onHold: false };
  await db.doc(`users/${lab.client.id}`).update({ notifyPrefs });
  [agent, first, second] = await Promise.all(
    [lab.agent, lab.client, lab.hospitalClient].map(user => openApp(user))
  );
});
afterAll(closeApps);

const sampleThat = (...steps) => addSample({ clientAccountId: lab.lakeview.id, steps });
const run = (user, name, input) => sampleOperations[name].run(actorOf(user), request(input));
const moveTo = (account, { id }) =>
  run(lab.agent, 'transfer', { sampleId: id, clientAccountId: account.id });
const correct = (sample, details) =>
  run(lab.agent, 'edit', {
    sampleId: sample.id,
    seenVersion: 0,
    details: { ...detailsOf(sample), ...details },
  });
const handOver = (user, kind, { id, patientMobile: mobile }, fields = {}) =>
  run(user, 'recordHandover', {
    kind,
    samples: [{ id, version: 1, mobile }],
    ...fields,
  });
const told = async ({ id }) =>
  (await notificationsFor(lab.client)).filter(it => it.sampleId === id).map(it => it.title);
const kept = async ({ id }) => (await movedSampleRef(id, lab.lakeview.id).get()).data();

test('the first account is told by code, and is told when the sample comes back', async () => {
  const sample = await sampleThat();
  await moveTo(lab.hospital, sample);
  await moveTo({ id: lab.labClient.clientAccountId }, sample);
  expect(await told(sample)).toEqual(['Moved to another account']);
  expect(await kept(sample)).toMatchObject({ code: sample.code, recall: null });
  expect(JSON.stringify(await kept(sample))).not.toMatch(/mira/i);
  await moveTo(lab.lakeview, sample);
  expect((await told(sample)).pop()).toBe('Moved back to your account: collected');
});

test('a report that had left is recalled, until someone deals with it', async () => {
  const sample = await sampleThat('receive', 'publish', 'download');
  const view = { where: [['recall', '==', 'open']], orderBy: [] };
  const recalls = openList(movedSamplesOf(first.session), view);
  const listed = wanted =>
    until(recalls, ({ rows }) => rows.some(it => it.code === sample.code) === wanted);
  const mark = (user, recall) => run(user, 'markRecall', { sampleId: sample.id, recall });

  await moveTo(lab.hospital, sample);
  expect(await told(sample)).toEqual([RECALL]);
  await listed(true);
  for (const user of [lab.hospitalClient, lab.labClient]) {
    await expect(mark(user, 'closed')).rejects.toMatchObject({ kind: 'not_found' });
  }
  await mark(lab.colleague, 'closed');
  await listed(false);
  await mark(lab.client, 'open');
  await listed(true);
});

test('a send that arrives after the move raises the recall once, and the second account sees none of it', async () => {
  const sample = await sampleThat('receive', 'publish');
  await moveTo(lab.hospital, sample);
  const theirs = await storedSample(sample.id);
  const send = () => handOver(lab.colleague, 'send', sample, { requestId: 'late' });
  await handOver(lab.labClient, 'print', sample);
  await send();
  expect(await kept(sample)).toMatchObject({
    recall: 'open',
    handovers: [{ kind: 'send' }],
  });

  await run(lab.client, 'markRecall', { sampleId: sample.id, recall: 'closed' });
  await send();
  expect(await told(sample)).toEqual(['Moved to another account', RECALL]);
  expect(await storedSample(sample.id)).toEqual(theirs);
  await moveTo(lab.lakeview, sample);
  const back = await storedSample(sample.id);
  expect([back.attention, back.timeline.filter(it => it.kind === 'send').length]).toEqual([
    null,
    1,
  ]);
});

test("nothing of the first account's reaches the second, and staff keep all of it", async () => {
  const samples = await Promise.all([
    sampleThat({ do: 'hold', reason: 'SECRET reason', note: 'SECRET note' }),
    sampleThat({ do: 'reject', reason: 'Clotted', note: 'SECRET note' }, 'resolve'),
    sampleThat(
      'receive',
      'publish',
      { do: 'send', actorId: 'SECRET-sender' },
      { do: 'correct', reason: 'SECRET correction' },
      { do: 'withdraw', reason: 'SECRET fault' }
    ),
  ]);
  const seen = [];
  for (const sample of samples) {
    await moveTo(lab.hospital, sample);
    seen.push((await getDoc(doc(second.db, 'samples', sample.id))).data());
    expect((await allEvents(agent.session, sample.id)).slice(0, -1)).toMatchObject(
      sample.timeline.map(event => ({ ...event, formerAccountId: lab.lakeview.id }))
    );
    for (const read of [
      () => allEvents(second.session, sample.id),
      () => allEvents(first.session, sample.id),
      () => getDoc(doc(second.db, movedSampleRef(sample.id, lab.lakeview.id).path)),
    ]) {
      await expect(read()).rejects.toMatchObject({ code: 'permission-denied' });
    }
  }
  expect(JSON.stringify(seen)).not.toContain('SECRET');
  expect(seen).toMatchObject([
    { statusReason: HIDDEN_REASON },
    { statusReason: 'Clotted', attention: 'rejected' },
    { attention: null, parts: [{ withdrawnReason: HIDDEN_REASON }] },
  ]);
  const versions = await getDocs(
    query(
      collection(second.db, 'reports'),
      where('clientAccountId', '==', lab.hospital.id),
      where('sampleId', '==', samples[2].id)
    )
  );
  expect(versions.docs.map(it => it.get('version'))).toEqual([2]);

  for (const { timeline, ...before } of samples) {
    await moveTo(lab.lakeview, before);
    expect(await storedSample(before.id)).toEqual({
      ...before,
      transferred: true,
      updatedAt: expect.any(Number),
      timeline: [...timeline, expect.objectContaining({ kind: 'transfer' })],
    });
  }
});

test("the second account's send does not come back with the sample", async () => {
  const sample = await sampleThat('receive', 'publish');
  await moveTo(lab.hospital, sample);
  await handOver(lab.hospitalClient, 'send', sample);
  await moveTo(lab.lakeview, sample);
  const back = await storedSample(sample.id);
  expect(back.attention).toBe('to_send');
  expect(JSON.stringify(back)).not.toContain(lab.hospitalClient.id);
  expect((await movedSampleRef(sample.id, lab.hospital.id).get()).get('recall')).toBe('open');
});

test.each(['0 0', '1 1', '0 1 0 1', '0 1 1 0'])(
  'a rejected sample and its replacement are linked again after the moves %s',
  async order => {
    const rejected = await sampleThat('reject');
    const entry = entryFor(lab.lakeview, `${rejected.code}-R`, { replacesId: rejected.id });
    const [{ sampleId }] = await run(lab.agent, 'register', { samples: [entry] });
    const pair = () => Promise.all([rejected.id, sampleId].map(storedSample));
    const linksOf = ([old, fresh]) => [old.replacedBy?.code, fresh.replaces?.code];

    for (const [n, which] of order.split(' ').entries()) {
      const both = await pair();
      if (n > 0) expect(linksOf(both)).toEqual([undefined, undefined]);
      const isHome = both[which].clientAccountId === lab.lakeview.id;
      await moveTo(isHome ? lab.hospital : lab.lakeview, both[which]);
    }
    expect(linksOf(await pair())).toEqual([entry.code, rejected.code]);
    expect(await storedSample(rejected.id)).toMatchObject({ resolved: true, attention: null });
  }
);

test('a rejection that was reopened while its replacement was away is settled by its return', async () => {
  const rejected = await sampleThat('reject');
  const entry = entryFor(lab.lakeview, `${rejected.code}-R`, { replacesId: rejected.id });
  const [{ sampleId: id }] = await run(lab.agent, 'register', { samples: [entry] });
  await moveTo(lab.hospital, { id });
  await run(lab.client, 'reopen', { sampleId: rejected.id });
  expect((await storedSample(rejected.id)).attention).toBe('rejected');
  await moveTo(lab.lakeview, { id });
  expect(await storedSample(rejected.id)).toMatchObject({ resolved: true, attention: null });
});

test('a mobile corrected after sending is announced, and the new send is recorded', async () => {
  const sample = await sampleThat('receive', 'publish', { do: 'send', actorId: lab.client.id });
  await correct(sample, { patientMobile: '9123456789' });
  expect(await told(sample)).toEqual(['Mobile corrected: send the report again']);
  const corrected = await storedSample(sample.id);
  expect(corrected.attention).toBe('resend');

  await handOver(lab.client, 'send', corrected);
  const { attention, timeline } = await storedSample(sample.id);
  expect([attention, timeline.pop()]).toMatchObject([
    null,
    { kind: 'send', mobile: '+919123456789' },
  ]);
});

test('a withdrawn report waits in its Desk queue until it is corrected', async () => {
  const sample = await sampleThat('receive', 'publish');
  const queue = openList(samplesOf(agent.session), SAMPLE_VIEWS.withdrawn());
  const queued = wanted =>
    until(queue, ({ rows }) => rows.some(it => it.id === sample.id) === wanted);
  await run(lab.agent, 'withdrawReport', {
    sampleId: sample.id,
    version: 1,
    reason: 'Wrong result',
  });
  await queued(true);
  await deskOf(agent).publish(sample, await textPdf(reportText(sample.code)), { reason: 'Rerun' });
  await queued(false);
  expect((await storedSample(sample.id)).parts).toMatchObject([{ correctedReason: 'Rerun' }]);
});
