import { addSamples } from '@/dev/lab/samples';
import { days } from '@/lib/samples/filter';
import { earlierSamples, filtered, sampleSearch } from '@/lib/samples/find-views';
import { SAMPLE_VIEWS, urgentFirst } from '@/lib/samples/views';
import { DAY, MINUTE } from '@/lib/time';
import { openCount } from '@/services/live/live-count';
import { openRankedList } from '@/services/live/ranked-list';
import { ALPHABET, usedReferrers } from '@/services/samples/referrers';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { documentsRead } from '@/test/support/documents-read';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { listOf, watched } from '@/test/support/live';

const NOW = Date.now();
const THEN = NOW - 30 * DAY;
let lab, old;

beforeAll(async () => {
  lab = await freshLab();
  const at = (account, stories) =>
    addSamples(stories.map(it => ({ clientAccountId: account.id, collectedAt: THEN, ...it })));
  await at(lab.lakeview, [
    { patientName: 'Radha Kulkarni', code: 'RB-307788', patientMobile: '+919123456789' },
    { patientName: 'Ram Kumar', code: 'RB-2' },
    { patientName: 'Ram Kumaar', code: 'RB-1', collectedAt: THEN - DAY },
    ...Array.from({ length: 240 }, (_, n) => ({
      patientName: n < 170 ? 'Ramesh Kumar' : n % 2 ? 'Radhika Kulkarni' : 'Raadha Kulkarni',
      code: `LV-${n}`,
      collectedAt: NOW - (n + 60) * MINUTE,
      referringDoctor: n < 7 ? `Dr ${'CCDDEFG'[n]}. Rao ${n}` : n % 2 ? 'Dr. Bhat' : 'dr bhat',
    })),
  ]);
  old = await at(
    lab.hospital,
    Array.from({ length: 16 }, (_, n) => ({
      referringDoctor: ['Dr. Bhat', 'Dr Nair', 'dr bhat'][n % 3],
      ward: n % 5 < 3 ? 'ICU' : null,
      urgent: n % 7 < 2,
      collectedAt: n < 10 ? THEN : THEN - 2 * DAY,
      steps: [[], ['receive'], ['receive', 'hold'], ['reject']][n % 4],
    }))
  );
});
afterEach(closeApps);

const show = ({ session }, views) => watched(openRankedList(samplesOf(session), views));
const settled = list => until(list, state => !state.loading);
const codesOf = ({ rows }) => rows.map(it => it.code);
async function toTheEnd(list) {
  while (!(await settled(list)).complete) list.loadMore();
  return list.get();
}

test.each([
  ['client', 'Radha Kulkarni', 'RB-307788'],
  ['agent', 'Mr Ram Kumar', 'RB-2'],
  ['client', 'Radha 7788', 'RB-307788'],
  ['agent', '56789', 'RB-307788'],
])('the %s finds “%s” first, behind 240 newer near-namesakes', async (user, query, code) => {
  const app = await openApp(lab[user]);
  let state;
  const read = await documentsRead(async () => {
    state = await settled(show(app, sampleSearch(query)));
  });
  expect(codesOf(state)[0]).toBe(code);
  expect(read).toBeLessThan(100);
});

test('paging reaches every match once: whole, then partial, then similar', async () => {
  const app = await openApp(lab.client);
  const views = sampleSearch('ram kumar').map(view => ({ ...view, pageSize: 60 }));
  const partial = Array.from({ length: 170 }, (_, n) => `LV-${n}`);
  expect(codesOf(await toTheEnd(show(app, views)))).toEqual(['RB-2', ...partial, 'RB-1']);
  expect(await settled(show(app, sampleSearch('Rakesh Kumar')))).toMatchObject({
    rows: [],
    complete: true,
  });
});

test('offline, a search covers the saved samples and does not claim to be whole', async () => {
  const link = await openLink();
  const app = await openApp(lab.client, { link });
  await settled(show(app, [SAMPLE_VIEWS.all()]));
  link.cut();
  const [similar, unsaved] = await Promise.all(
    ['rames kumaar', 'Radha Kulkarni'].map(query => settled(show(app, sampleSearch(query))))
  );
  expect(similar.rows).toHaveLength(30);
  expect(unsaved).toMatchObject({ rows: [], complete: false, error: { kind: 'offline' } });
  await closeApps().then(link.close);
});

const TABS = ['all', 'inProgress', 'ready', 'problems', 'openProblems', 'toSend'];
const QUEUES = ['awaited', 'inLab', 'overdue', 'onHold', 'withdrawn', 'requests'];
const combinations = parts =>
  parts.reduce((all, part) => [...all, ...all.map(it => ({ ...it, ...part }))], [{}]);

test('every tab, queue, count and search agrees with every combination of filters', async () => {
  const [client, agent] = await Promise.all([openApp(lab.hospitalClient), openApp(lab.agent)]);
  for (const filter of combinations([{ doctor: 'DR BHAT' }, { ward: 'icu' }, days(THEN)])) {
    const wanted = old.filter(
      it =>
        (!filter.doctor || /bhat/i.test(it.referringDoctor)) &&
        (!filter.ward || it.ward) &&
        (!filter.from || it.collectedAt === THEN)
    );
    async function check(app, name, scope) {
      const store = samplesOf(app.session);
      const view = filtered(SAMPLE_VIEWS[name](NOW), scope);
      const rows = listOf(wanted, SAMPLE_VIEWS[name](NOW));
      const count = watched(openCount(store, view));
      expect(codesOf(await settled(show(app, [view])))).toEqual(codesOf({ rows }));
      await eventually(() =>
        expect([store.counts.holds(view), count.get()]).toEqual([true, rows.length])
      );
      count.close();
      if (QUEUES.includes(name)) {
        const ranked = [...rows.filter(it => it.urgent), ...rows.filter(it => !it.urgent)];
        expect(codesOf(await settled(show(app, urgentFirst(view))))).toEqual(
          codesOf({ rows: ranked })
        );
      }
      if (name !== 'all') return;
      expect(codesOf(await toTheEnd(show(app, sampleSearch('mira', scope))))).toEqual(
        codesOf({ rows })
      );
    }
    const ofClient = { ...filter, client: lab.hospital.id };
    await Promise.all([
      ...TABS.map(name => check(client, name, filter)),
      ...[...TABS, ...(filter.from ? [] : QUEUES)].map(name => check(agent, name, ofClient)),
    ]);
  }

  const dayBefore = days(THEN - DAY);
  for (const views of [[filtered(SAMPLE_VIEWS.all(), dayBefore)], sampleSearch('ram', dayBefore)])
    expect(codesOf(await settled(show(agent, views)))).toEqual(['RB-1']);
});

test('urgent samples lead each queue of every account, however many are due before them', async () => {
  const agent = await openApp(lab.agent);
  for (const name of QUEUES) {
    const view = SAMPLE_VIEWS[name](NOW);
    const urgent = codesOf({
      rows: listOf(
        old.filter(it => it.urgent),
        view
      ),
    });
    const listed = codesOf(await settled(show(agent, urgentFirst(view))));
    expect(listed.slice(0, urgent.length)).toEqual(urgent);
  }
});

test("an account's doctors cost one read each, however many samples name them", async () => {
  const { session } = await openApp(lab.client);
  const names = [];
  const read = await documentsRead(async () => {
    for (let left = ALPHABET; left.length > 0;) {
      const page = await usedReferrers(session, lab.lakeview.id, 'doctor', left);
      names.push(...page.names);
      left = page.left;
    }
  }, /samples/);
  expect([names.length, names.filter(name => /bhat/i.test(name)).length]).toEqual([8, 1]);
  // A session that has just opened reads one sample for its cursor.
  expect(read).toBeLessThanOrEqual(8 + 1);

  const agent = await openApp(lab.agent);
  expect(await usedReferrers(agent.session, lab.hospital.id, 'ward', ALPHABET)).toEqual({
    names: ['ICU'],
    left: [],
  });
});

test("a patient's earlier sample costs one read, though 240 others share the mobile", async () => {
  const app = await openApp(lab.client);
  const [sample] = (await settled(show(app, sampleSearch('RB-2')))).rows;
  let state;
  const read = await documentsRead(async () => {
    state = await settled(show(app, [earlierSamples(sample)]));
  }, /samples/);
  expect([codesOf(state), state.complete, read]).toEqual([['RB-1'], true, 1]);
});
