import { demoPatient } from '@/dev/demo/patients';
import { addSamples } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { sampleCalls } from '@/lib/samples/contract';
import { sampleSearch } from '@/lib/samples/find-views';
import { SAMPLE_VIEWS, sampleWithCode } from '@/lib/samples/views';
import { HOUR } from '@/lib/time';
import { accountScope } from '@/services/live/account-scope';
import { countOnServer } from '@/services/live/count-on-server';
import { followChanges } from '@/services/live/follow-changes';
import { countQuery } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import { openRankedList } from '@/services/live/ranked-list';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { onDisk } from '@/test/support/live';
import { deskOf, entryFor, request } from '@/test/support/tracking';

let lab, agent, desk, history, link;
beforeAll(async () => {
  lab = await freshLab();
  history = await addSamples(
    Array.from({ length: 70 }, (_, n) => ({
      ...demoPatient(n),
      clientAccountId: lab.lakeview.id,
      code: `LV-${1000 + n}`,
      // In sevens, so that pages must break ties.
      collectedAt: Math.floor(Date.now() / HOUR - 1 - Math.floor(n / 7)) * HOUR,
      ...(n === 69 && { patientName: "Zubin D'Cruz" }),
    }))
  );
  agent = await openApp(lab.agent);
  desk = deskOf(agent);
  link = await openLink();
});
afterAll(() => closeApps().then(link.close));

function show({ session }, view = SAMPLE_VIEWS.all()) {
  const list = openRankedList(samplesOf(session), [view].flat());
  list.subscribe(() => {});
  return list;
}
const settled = list => until(list, state => !state.loading);
const hasStatus = (sample, status) => state =>
  state.rows.find(it => it.id === sample.id)?.status === status;
const hasFirstPage = state => state.rows.length >= 30;
const saved = ({ session }, holds) =>
  eventually(async () => expect(holds(await onDisk(samplesOf(session)))).toBe(true));

test('pages reach every sample once, and the oldest page stays live', async () => {
  const list = show(await openApp(lab.client));
  expect((await settled(list)).rows).toHaveLength(30);
  while (!(await settled(list)).complete) list.loadMore();
  const before = list.get().rows;
  expect(before.map(it => it.code).sort()).toEqual(history.map(it => it.code));

  await desk.move('receive', history[68]);
  const { rows } = await until(list, hasStatus(history[68], 'received'));
  expect(rows.filter((row, index) => row !== before[index])).toHaveLength(1);
});

test("search covers the whole history, and only the account's own", async () => {
  const codesFor = async (app, query) =>
    (await settled(show(app, sampleSearch(query)))).rows.map(it => it.code);
  for (const query of ['cruz zub', '069', 'lv-1069'])
    expect(await codesFor(await openApp(lab.client), query)).toEqual(['LV-1069']);
  expect(await codesFor(await openApp(lab.hospitalClient), 'LV-1069')).toEqual([]);
});

test('every list can be asked for by a client and by staff', async () => {
  const { justHandled, receivedToday, ...shared } = SAMPLE_VIEWS;
  const views = [
    ...Object.values(shared).map(view => view(Date.now())),
    ...sampleSearch('zubin'),
    sampleWithCode('LV-1000'),
  ];
  const client = await openApp(lab.client);
  const lists = [
    ...views.map(view => show(client, view)),
    ...[...views, justHandled(), receivedToday(Date.now())].map(view => show(agent, view)),
  ];
  expect((await Promise.all(lists.map(settled))).filter(state => state.error)).toEqual([]);

  const countsFor = ({ session }) =>
    Promise.all(
      views.map(view =>
        countOnServer(session.db, {
          collection: 'samples',
          ...countQuery(accountScope(session), view),
        })
      )
    );
  expect(await countsFor(client)).toEqual(await countsFor(agent));
});

test('with Wi-Fi up and the server unreachable, a restart shows the mirror, then catches up', async () => {
  const first = await openApp(lab.client);
  const { rows } = await settled(show(first));
  await saved(first, hasFirstPage);
  await first.kill();
  await desk.move('receive', rows[0]);
  await agent.call(
    sampleCalls.transfer,
    request({ sampleId: rows[1].id, clientAccountId: lab.hospital.id })
  );

  link.roundTrip = 100;
  const app = await openApp(lab.client, { handset: first.handset, link });
  link.cut();
  const list = show(app);
  await until(app.session.connection.offline, Boolean);
  expect(list.get()).toMatchObject({ rows, error: null });
  expect((await settled(show(app, sampleSearch(rows[2].code)))).rows).toEqual([rows[2]]);
  expect(await settled(show(app, SAMPLE_VIEWS.ready()))).toMatchObject({
    rows: [],
    error: { kind: 'offline' },
  });

  link.mend();
  app.handset.network.wake();
  await until(list, hasStatus(rows[0], 'received'));
  await until(list, state => !state.rows.some(it => it.id === rows[1].id));
  await until(app.session.connection.offline, offline => !offline);
});

test('a search among many near misses stops, and goes further only when asked', async () => {
  await addSamples(
    Array(50).fill({ clientAccountId: lab.northside.id, patientName: 'Radhika Kulkarni' })
  );
  const list = show(await openApp(lab.labClient), sampleSearch('radha kulkarni'));
  expect(await settled(list)).toMatchObject({ rows: [], error: null, complete: false });
  list.loadMore();
  expect(await settled(list)).toMatchObject({ rows: [], error: null, complete: true });
});

test('a search that a gap sends back to its start gets as far as it was', async () => {
  const app = await openApp(lab.labClient);
  const list = show(app, sampleSearch('radha kulkarni'));
  await settled(list);
  // As when the store's first cursor comes after the search's first pages.
  const store = samplesOf(app.session);
  store.rows.markGap(false);
  store.commit();
  expect(await settled(list)).toMatchObject({ rows: [], error: null, complete: false });
  list.loadMore();
  expect(await settled(list)).toMatchObject({ rows: [], error: null, complete: true });
});

test('after more changes than it can follow, a phone starts afresh and shows nothing stale', async () => {
  const first = await openApp(lab.client);
  const stale = (await settled(show(first))).rows[5];
  await saved(first, hasFirstPage);
  await first.kill();
  await desk.move('receive', stale);
  const old = { collectedAt: Date.now() - 500 * HOUR };
  await desk.register(
    ...Array.from({ length: 310 }, (_, n) => entryFor(lab.lakeview, `OLD-${n}`, old))
  );

  const list = show(await openApp(lab.client, { handset: first.handset }));
  expect((await until(list, hasStatus(stale, 'received'))).rows).toHaveLength(30);
});

test('a burst that fills the window is a gap once, and not at every start', async () => {
  const { session } = await openApp(lab.client);
  const follow = cursor =>
    new Promise(resolve => {
      let sawGap;
      const stop = followChanges(session, { collection: 'menu' }, cursor, {
        onChanges: (_, gap) => (sawGap = gap),
        onCursor: reached => resolve([sawGap, reached, stop()]),
      });
    });
  const burst = db.batch();
  const updatedAt = new Date();
  for (let n = 0; n < 301; n++) burst.set(db.doc(`menu/${n}`), { updatedAt });
  await burst.commit();
  const [firstGap, cursor] = await follow(0);
  await db.doc('menu/next').set({ updatedAt: new Date(Number(updatedAt) + 1) });
  expect([firstGap, (await follow(cursor))[0]]).toEqual([true, false]);
});

test('a change that commits after a later-stamped one is heard after a restart', async () => {
  const [early, late] = await addSamples(Array(2).fill({ clientAccountId: lab.northside.id }));
  const first = await openApp(lab.labClient);
  await until(show(first), hasStatus(late, 'collected'));
  const stamp = Date.now() + 1000;
  const receive = ({ id }, at) =>
    db.doc(`samples/${id}`).update({ status: 'received', updatedAt: new Date(at) });
  await receive(early, stamp);
  await saved(first, hasStatus(early, 'received'));
  await first.kill();

  await receive(late, stamp - 50);
  await until(
    show(await openApp(lab.labClient, { handset: first.handset })),
    hasStatus(late, 'received')
  );
});

test('a change between a first page and the first cursor is not missed', async () => {
  const { session } = await openApp(lab.hospitalClient);
  const list = openList(samplesOf(session), SAMPLE_VIEWS.all());
  await list.refresh();
  await desk.register(entryFor(lab.hospital, 'CH-1'));
  const { rows } = await until(list, state => state.rows.some(it => it.code === 'CH-1'));
  expect(rows[0].code).toBe('CH-1');
});

test('a row that this version cannot read is neither shown stale nor left out in silence, and a later version gets it', async () => {
  const [sample, other] = await addSamples(Array(2).fill({ clientAccountId: lab.hospital.id }));
  const first = await openApp(lab.hospitalClient);
  const list = show(first);
  await until(list, hasStatus(sample, 'collected'));
  const change = ({ id }, status, ahead) =>
    db
      .doc(`samples/${id}`)
      .update({ status, ...(ahead && { updatedAt: new Date(Date.now() + ahead) }) });
  await change(sample, 'archived', 1000);
  await change(other, 'received', HOUR);
  const { rows, complete, error } = await until(list, hasStatus(other, 'received'));
  expect(rows.map(it => it.id)).not.toContain(sample.id);
  expect([complete, error.message]).toEqual([false, expect.stringMatching(/^1 item cannot be/)]);
  expect((await settled(openRow(samplesOf(first.session), sample.id))).error).toEqual(error);
  await saved(first, hasStatus(other, 'received'));
  await first.kill();

  // With its time unchanged, it is as if the app had learnt the status.
  await change(sample, 'received');
  await until(
    show(await openApp(lab.hospitalClient, { handset: first.handset })),
    hasStatus(sample, 'received')
  );
});
