import { delay } from 'es-toolkit/promise/delay';
import { disableNetwork } from 'firebase/firestore';

import { addSamples } from '@/dev/lab/samples';
import { db, serverTime } from '@/functions/core/firestore';
import { sampleCalls } from '@/lib/samples/contract';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { startBackgroundWork } from '@/services/app/background-work';
import { threadsOf } from '@/services/chat/stores';
import { openCount } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import { downloadsOf } from '@/services/media/downloads';
import { notificationsOf } from '@/services/notifications/store';
import { ownAccountOf } from '@/services/people/accounts';
import { samplesOf } from '@/services/samples/store';
import { pushOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { documentsRead } from '@/test/support/documents-read';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { onDisk, watched } from '@/test/support/live';
import { deskOf, entryFor, request } from '@/test/support/tracking';

let lab, agent, desk, link;
beforeAll(async () => {
  lab = await freshLab();
  agent = await openApp(lab.agent);
  desk = deskOf(agent);
  link = await openLink({ roundTrip: 100 });
});
afterAll(() => closeApps().then(link.close));

async function start(user, options) {
  const app = await openApp(user, options);
  startBackgroundWork(app.session);
  return { ...app, store: samplesOf(app.session) };
}

async function restartOffline(user, { store, kill, handset }) {
  await store.save();
  await kill();
  link.mend();
  const app = await start(user, { handset, link });
  link.cut();
  handset.network.setConnected(false);
  return app;
}

const counts = ({ store }, ...names) => {
  const open = names.map(name => watched(openCount(store, SAMPLE_VIEWS[name](Date.now()))));
  return (...expected) => eventually(() => expect(open.map(it => it.get())).toEqual(expected));
};
const looksLive = state => !state.loading && !state.error;
const settled = reader => until(reader, looksLive);
const pathOf = sample => sample.parts[0].plainPath;
const withdraw = ({ id }) =>
  agent.call(sampleCalls.withdrawReport, request({ sampleId: id, version: 1, reason: 'Mix-up' }));
const addReported = ({ id }, length) =>
  addSamples(
    Array.from({ length }, (_, n) => ({
      clientAccountId: id,
      collectedAt: Date.now() - (10 + n) * DAY,
      steps: ['receive', 'publish', 'send'],
    }))
  );
const hasSaved = ({ session }, samples) =>
  eventually(async () =>
    expect((await downloadsOf(session).paths()).sort()).toEqual(samples.map(pathOf).sort())
  );

describe('a client sleeps through a withdrawal, two holds, a rejection and 300 registrations', () => {
  const states = [];
  let app, reported, history, list, before, problemsAre, inProgressIs;

  beforeAll(async () => {
    reported = await addReported(lab.lakeview, 6);
    history = await addSamples(
      Array.from({ length: 400 }, (_, n) => ({
        clientAccountId: lab.lakeview.id,
        collectedAt: Date.now() - HOUR - n * MINUTE,
      }))
    );
    app = await start(lab.client);
    for (const sample of reported) await downloadsOf(app.session).open(pathOf(sample));
    problemsAre = counts(app, 'problems', 'onHold', 'rejected');
    inProgressIs = counts(app, 'inProgress');
    await inProgressIs(400);
    list = watched(openList(app.store, SAMPLE_VIEWS.all()));
    while ((await settled(list)).rows.length < 200) list.loadMore();
    before = list.get().rows;

    await disableNetwork(app.db);
    await withdraw(reported[0]);
    await desk.move('hold', [history[150], history[390]], { reason: 'Paperwork incomplete' });
    await desk.move('reject', history[199], { reason: 'Clotted' });
    await desk.register(...Array.from({ length: 300 }, (_, n) => entryFor(lab.lakeview, `N-${n}`)));
    list.subscribe(() => states.push(list.get()));
    app.handset.network.wake();
    await until(list, state => state.rows.length > 500 && looksLive(state));
  });

  test('it counts three problems, and the holds and the rejection that it prompts for', () =>
    problemsAre(3, 2, 1));

  test('a list that is 200 rows down keeps its rows, and says so while it checks them', () => {
    const { rows } = list.get();
    const changed = before.filter(row => !rows.includes(row));
    expect(changed.map(it => it.id)).toEqual([history[150].id, history[199].id]);
    for (const state of states) {
      expect(state.rows.slice(300, 510).map(it => it.id)).toEqual(before.map(it => it.id));
      if (looksLive(state)) expect(state.rows.filter(row => changed.includes(row))).toEqual([]);
    }
    expect(looksLive(states[0])).toBe(false);
  });

  test("after a restart offline, five reports open and the counts are the server's last", async () => {
    await hasSaved(app, reported.slice(1));
    await Promise.all([inProgressIs(697), problemsAre(3, 2, 1)]);
    const offline = await restartOffline(lab.client, app);

    await counts(offline, 'inProgress', 'problems')(697, 3);
    const ready = await until(openList(offline.store, SAMPLE_VIEWS.ready()), it => it.error);
    const current = ready.rows.filter(sample => !sample.parts[0].withdrawnReason);
    expect(current.map(it => it.id)).toEqual(reported.slice(1).map(it => it.id));
    for (const sample of current) await downloadsOf(offline.session).open(pathOf(sample));
    await offline.kill();
  });
});

test('with its samples gone from the phone, a saved report stays until the server condemns it', async () => {
  const [kept, withdrawn, moved] = await addReported(lab.hospital, 3);
  const first = await start(lab.hospitalClient);
  const { handset } = first;
  for (const sample of [kept, withdrawn, moved])
    await downloadsOf(first.session).open(pathOf(sample));
  await first.kill();
  const keys = await handset.storage.getAllKeys();
  await handset.storage.multiRemove(keys.filter(key => key.includes('/cache/')));
  await withdraw(withdrawn);
  await agent.call(
    sampleCalls.transfer,
    request({ sampleId: moved.id, clientAccountId: lab.lakeview.id })
  );

  const app = await start(lab.hospitalClient, { handset });
  await hasSaved(app, [kept]);
  const offline = await restartOffline(lab.hospitalClient, app);
  expect((await until(openRow(offline.store, kept.id), it => it.row)).row.code).toBe(kept.code);
  await downloadsOf(offline.session).open(pathOf(kept));
  expect(handset.device.files.contents.size).toBe(1);
  await offline.kill();
});

test('after a day of 1,000 changes that ends in a burst, each wake reads under 20 documents', async () => {
  const samples = await addSamples(Array(100).fill({ clientAccountId: lab.northside.id }));
  const app = await start(lab.labClient);
  const { session, store, handset } = app;
  const newest = { orderBy: [['createdAt', 'desc']] };
  ownAccountOf(session);
  await pushOf(session).register();
  await settled(watched(openList(store, SAMPLE_VIEWS.all())));
  await settled(watched(openList(notificationsOf(session), newest)));
  await settled(watched(openRow(threadsOf(session), lab.northside.id)));
  const awaitedIs = counts(app, 'awaited');

  for (let hour = 0; hour < 9; hour++) {
    const batch = db.batch();
    for (const { id } of samples)
      batch.update(db.doc(`samples/${id}`), { pausedMs: hour, updatedAt: serverTime() });
    await batch.commit();
    await eventually(() => expect(store.rows.get(samples[0].id)?.pausedMs).toBe(hour));
  }
  await desk.move('receive', samples);
  await awaitedIs(0);
  await agent.kill();
  await eventually(async () => {
    for (const { rows, cursors } of await Promise.all(
      [store, notificationsOf(session)].map(onDisk)
    ))
      expect(rows.filter(row => row.updatedAt <= cursors.changes)).toHaveLength(100);
    expect(handset.tray.shown.at(-1).title).toBe('100 samples received');
  });

  const wake = () => Promise.all([handset.network.wake(), delay(500)]);
  for (let wakes = 0; wakes < 2; wakes++) expect(await documentsRead(wake)).toBeLessThan(20);
});
