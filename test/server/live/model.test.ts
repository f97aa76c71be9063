import { delay } from 'es-toolkit/promise/delay';
import fc from 'fast-check';

import { addSamples } from '@/dev/lab/samples';
import { db, serverTime } from '@/functions/core/firestore';
import { sampleCalls } from '@/lib/samples/contract';
import { sampleSearch } from '@/lib/samples/find-views';
import { MOVES } from '@/lib/samples/moves';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { readStored } from '@/lib/stored';
import { HOUR, MINUTE } from '@/lib/time';
import { openCount } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { notificationsOf } from '@/services/notifications/store';
import { samplesOf } from '@/services/samples/store';
import { pushOf } from '@/services/session/session';
import { nextAuthTime } from '@/services/session/sign-in';
import { closeApps, eventually, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { listOf, watched } from '@/test/support/live';
import { deskOf, entryFor, request, storedSample } from '@/test/support/tracking';

const SEED = Number(process.env.VIALINE_SEED ?? 1);
const NOW = Date.now();
const NEWS = { orderBy: [['createdAt', 'desc']] };
const VIEWS = [
  ...['all', 'inProgress', 'problems', 'onHold', 'awaited', 'overdue'].map(name => [
    samplesOf,
    SAMPLE_VIEWS[name](NOW),
  ]),
  [samplesOf, sampleSearch('zubin')[0]],
  [notificationsOf, NEWS],
];

let lab, agent, link, phone, readers, crowd, cast;
/** Every problem that the client was notified of, by the notification's id. */
const problems = new Set();

beforeAll(async () => {
  lab = await freshLab();
  const history = await addSamples(
    Array.from({ length: 340 }, (_, n) => ({
      clientAccountId: lab.lakeview.id,
      collectedAt: NOW - HOUR - Math.floor(n / 3) * 20 * MINUTE,
      steps: n % 3 ? [] : ['receive'],
      ...(n % 11 === 0 && { patientName: 'Zubin Shah' }),
    }))
  );
  cast = history.filter((_, n) => n % 11 === 0);
  crowd = history.filter((_, n) => n % 11 !== 0);
  [agent, link] = await Promise.all([openApp(lab.agent), openLink()]);
});
afterAll(() => closeApps().then(link.close));

async function startPhone() {
  phone = await openApp(lab.client, { handset: phone?.handset, link });
  readers = VIEWS.map(([storeOf, view]) => {
    const store = storeOf(phone.session);
    const count = !view.matches && watched(openCount(store, view));
    return { store, view, count, list: watched(openList(store, view)) };
  });
  await pushOf(phone.session).register();
}

async function onServer({ source: { collection, scope, schema } }) {
  const { docs } = await db
    .collection(collection)
    .where(...scope[0])
    .get();
  return docs.map(document => readStored(schema, document));
}

const move = name => async luck => {
  const samples = await Promise.all(cast.map(({ id }) => storedSample(id)));
  const able = samples.filter(sample => MOVES[name].from.includes(sample.status));
  if (able.length > 0) await deskOf(agent).move(name, able[luck % able.length], { reason: 'Clot' });
  const told = db.collection('notifications').where('userId', '==', lab.client.id);
  for (const notification of (await told.get()).docs) {
    if (['hold', 'reject'].includes(notification.get('eventKind'))) problems.add(notification.id);
  }
};

const WORK = {
  ...Object.fromEntries(['receive', 'hold', 'release', 'reject'].map(name => [name, move(name)])),
  register: luck => deskOf(agent).register(entryFor(lab.lakeview, `NEW-${luck}`)),
  scroll: () => readers.forEach(({ list }) => list.loadMore()),

  // Among so few, a sample often comes back.
  async transfer(luck) {
    const { id, clientAccountId } = await storedSample(cast[luck % 3].id);
    const to = clientAccountId === lab.lakeview.id ? lab.hospital : lab.lakeview;
    await agent.call(sampleCalls.transfer, request({ sampleId: id, clientAccountId: to.id }));
  },

  flood(luck) {
    const batch = db.batch();
    crowd.forEach(({ id }, n) => {
      const status = ['collected', 'received', 'rejected'][((n + luck) % 7) % 3];
      batch.update(db.doc(`samples/${id}`), { status, updatedAt: serverTime() });
    });
    return batch.commit();
  },
};

/** Each begins a trouble, and resolves to what ends it. */
const TROUBLES = {
  none: () => () => {},
  cut: () => (link.cut(), () => (link.mend(), phone.handset.network.wake())),
  stall: () => (link.stall(), link.mend),
  closed: () => phone.kill().then(() => startPhone),
  async damaged(luck) {
    await phone.kill();
    const { entries } = phone.handset.storage;
    const keys = [...entries.keys()].filter(key => key.includes('/cache/samples/'));
    const key = luck % 4 ? keys[luck % keys.length] : keys.find(it => it.endsWith('head'));
    if (key) entries.set(key, entries.get(key).slice(0, 100));
    return startPhone;
  },
};

async function expectPhoneToAgree() {
  const stores = new Set(readers.map(({ store }) => store));
  const server = new Map(await Promise.all([...stores].map(async it => [it, await onServer(it)])));
  // A notification goes with its sample when that is moved, perhaps before the phone hears of it.
  const remaining = server.get(notificationsOf(phone.session)).filter(it => problems.has(it.id));
  const versions = rows => rows.map(row => `${row.code ?? row.id} ${row.updatedAt}`);

  await eventually(() => {
    for (const { store, view, list, count } of readers) {
      const truth = listOf(server.get(store), view);
      const { rows, loading, error, complete } = list.get();
      const expected = complete ? truth : truth.slice(0, Math.max(1, rows.length));
      expect({ view, loading, error, rows: versions(rows), count: count && count.get() }).toEqual({
        view,
        loading: false,
        error: null,
        rows: versions(expected),
        count: count && truth.length,
      });
    }
    const announced = phone.handset.tray.shown.map(it => it.id).filter(id => problems.has(id));
    expect(announced).toEqual([...new Set(announced)]);
    expect(announced).toEqual(expect.arrayContaining(remaining.map(it => it.id)));
  });
}

const spell = fc.record({
  trouble: fc.constantFrom(...Object.keys(TROUBLES)),
  // Few enough problems that each has a notice of its own.
  work: fc.array(fc.constantFrom(...Object.keys(WORK)), { minLength: 2, maxLength: 3 }),
  endsInFlood: fc.boolean(),
  luck: fc.nat(1_000_000),
});

test(`through gaps, floods, stalls and restarts, a phone ends equal to the server (seed ${SEED})`, async () => {
  await startPhone();
  // Until the phone has heard from the server, news from the second of its sign-in counts as old.
  await Promise.all([expectPhoneToAgree(), nextAuthTime()]);

  const spells = fc.sample(fc.noBias(spell), { seed: SEED, numRuns: 14 });
  for (const [index, { trouble, work, endsInFlood, luck }] of spells.entries()) {
    const endTrouble = await TROUBLES[trouble](luck);
    for (const [n, name] of work.entries()) await WORK[name](luck + n);
    if (endsInFlood) await WORK.flood(luck);
    await endTrouble();
    // Every other trouble strikes while the phone is still getting over the last.
    await (index % 2 ? expectPhoneToAgree() : delay(luck % 1000));
  }
  expect(problems.size).toBeGreaterThan(0);
}, 300_000);
