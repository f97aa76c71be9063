import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import fc from 'fast-check';

import { addTests } from '@/dev/lab/menu';
import { addSample, addSamples, transferSample } from '@/dev/lab/samples';
import { setLabSettings } from '@/dev/lab/settings';
import declared from '@/firestore.indexes.json';
import { actorOf } from '@/functions/core/actor';
import { newIncrements, readCounter, sumOf } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';
import { storeFile } from '@/functions/media/files';
import { migrate } from '@/functions/migration/migrate';
import { settleTimeZone } from '@/functions/migration/time-zone';
import { reportOperations } from '@/functions/reports/operations';
import { criticalOperations } from '@/functions/samples/criticals';
import { monthCounter } from '@/functions/samples/month-counts';
import { sampleOperations } from '@/functions/samples/operations';
import { MIME } from '@/lib/media/file-types';
import { datesIn, wholeMonth } from '@/lib/month/calendar';
import { monthCalls } from '@/lib/month/contract';
import { NO_TOTALS, withTotals } from '@/lib/month/statement';
import { samplesBehind } from '@/lib/month/views';
import { asSeen } from '@/lib/samples/moves';
import { codesOf, isOpen, testsLeft } from '@/lib/samples/ordered-test';
import { patientOf } from '@/lib/samples/patient-details';
import { versionOf } from '@/lib/samples/report-part';
import { HOUR } from '@/lib/time';
import { openList } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';
import { closeApps, openApp, until } from '@/test/support/app';
import { frozenLab } from '@/test/support/frozen-lab';
import { freshLab } from '@/test/support/lab';
import { recount, replayAll } from '@/test/support/month-recount';
import { reportText, textPdf } from '@/test/support/pdfs';
import { MENU, SEED } from '@/test/support/sample-model';
import { entryFor, request, storedSample } from '@/test/support/tracking';

/** Thirteen hours ahead of UTC in December, so a day that is not the laboratory's shows at once. */
const ZONE = 'Pacific/Auckland';
const MIDNIGHT = Date.parse('2025-11-30T11:00Z');

const OPERATIONS = { ...sampleOperations, ...reportOperations, ...criticalOperations };
const PASTS = [
  [],
  ['receive'],
  ['receive', 'hold', 'release'],
  ['receive', 'publish'],
  ['receive', 'publish', 'withdraw', 'correct'],
  ['receive', 'hold', 'release', 'publish'],
  ['receive', 'reject'],
];

const seen = ({ id, status }, tests = []) => [
  {
    id,
    seen: status,
    ...(tests.length > 0 && { testCodes: tests.map(it => it.code), seenTests: asSeen(tests) }),
  },
];
const why = dice => ({ reason: ['Clotted', 'Haemolysed', 'Smelt odd'][dice % 3], note: null });
const open = sample => sample.tests.filter(isOpen);

/** Each gives an operation and its input. Those that the sample's state refuses change nothing. */
const ACTS = {
  receive: sample => ['move', { move: 'receive', reason: null, note: null, samples: seen(sample) }],
  reject: (sample, dice) => [
    'move',
    { move: 'reject', ...why(dice), samples: seen(sample, open(sample).slice(dice % 2)) },
  ],
  cancelTest: (sample, dice) => [
    'cancelTests',
    { testCodes: sample.testCodes.slice(0, 1), ...why(dice) },
  ],
  cancel: (_, dice) => ['cancelSample', why(dice)],
  add: (_, dice) => ['addTests', { testCodes: [MENU[dice % MENU.length]] }],
  withdraw: (sample, dice) => ['withdrawReport', { version: versionOf(sample) || 1, ...why(dice) }],
  transfer: (_, dice, accounts) => [
    'transfer',
    { clientAccountId: accounts[dice % accounts.length] },
  ],
  redate: (sample, dice) => [
    'edit',
    {
      details: { ...patientOf(sample), testCodes: sample.testCodes },
      collectedAt: Math.min(sample.receivedAt ?? Infinity, Date.now()) - (dice % 40) * 24 * HOUR,
      seenVersion: sample.detailsVersion,
    },
  ],
  critical: (sample, dice) => [
    'raiseCritical',
    { testCode: sample.testCodes[0], value: `${dice}`, note: null },
  ],
  readBack: sample => [
    'recordReadBack',
    { criticalIds: sample.criticals.map(it => it.id), name: 'Leela Thomas', readBack: true },
  ],
  async publish(sample, dice, _, actor) {
    const pdf = await textPdf(`${reportText(sample.code)}\nChecked ${'.'.repeat(dice % 70)}`);
    const path = await storeFile('report', actor.id, pdf, MIME.pdf);
    return [
      'publish',
      {
        path,
        seenVersion: versionOf(sample),
        testCodes: codesOf(testsLeft(sample)),
        preliminary: false,
        reason: 'Wrong unit',
      },
    ];
  },
};

const dice = fc.noBias(fc.nat(2 ** 16));
const draw = (arbitrary, count) => fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns: count });

afterEach(closeApps);

test('every figure, list and total is what the events add up to', async () => {
  const { people } = await frozenLab(1);
  await settleTimeZone(ZONE, false);
  await migrate({ pageSize: 7 });
  await addTests();
  const accounts = [people.lakeview.id, people.hospital.id];
  const actor = actorOf(people.admin);

  const stories = draw(fc.tuple(dice, dice), 40).map(([a, b], n) => ({
    clientAccountId: accounts[a % 2],
    code: `M-${n + 1}`,
    testCodes: MENU.slice(b % 3, (b % 3) + 1 + (a % 3)),
    collectedAt: n % 2 ? MIDNIGHT + ((b % 96) - 48) * HOUR : Date.now() - (80 + (b % 400)) * HOUR,
    steps: PASTS[n % PASTS.length].map((it, step) => ({ do: it, after: 20 + ((b >> step) % 700) })),
  }));
  const ids = (await addSamples(stories)).map(it => it.id);
  const entries = [1, 2, 3].map(n => entryFor(people.lakeview, `N-${n}`));
  const registration = request({ samples: entries });
  await sampleOperations.register.run(actor, registration);
  ids.push(...(await sampleOperations.register.run(actor, registration)).map(it => it.sampleId));

  const done = new Set();
  const plays = draw(
    fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTS)), dice), { minLength: 4, maxLength: 4 }),
    ids.length
  );
  // Chance seldom takes a sample all this way.
  plays[0] = ['receive', 'critical', 'readBack', 'publish', 'add', 'redate', 'transfer'].map(
    act => [act, 3]
  );
  for (const [n, sampleId] of ids.entries()) {
    for (const [act, roll] of plays[n]) {
      const before = await storedSample(sampleId);
      const [name, fields] = await ACTS[act](before, roll, accounts, actor);
      const input = request({ sampleId, ...fields });
      const run = () =>
        OPERATIONS[name].run(actor, input).catch(error => {
          if (!['conflict', 'invalid'].includes(error.kind)) throw error;
        });
      await run();
      if (roll % 3 === 0) await run();
      if ((await storedSample(sampleId)).updatedAt !== before.updatedAt) done.add(act);
    }
  }
  expect([...done].sort()).toEqual(Object.keys(ACTS).sort());

  const replayed = await replayAll(ZONE);
  const months = [...new Set(replayed.map(it => it.date.slice(0, 7)))];
  const { call } = await openApp(people.admin);
  for (const clientAccountId of [null, ...accounts]) {
    const own = replayed.filter(it => [null, it.clientAccountId].includes(clientAccountId));
    const recountOf = month => recount(own.filter(it => it.date.startsWith(month)));
    for (const month of months) {
      const { counts, days, spreads, rankings, lists } = recountOf(month);
      const figures = await call(monthCalls.figures, { month, clientAccountId });
      expect(figures).toMatchObject({
        ...counts,
        days: datesIn(month).map(date => days[date] ?? 0),
      });
      for (const it of figures.earlier)
        expect({ ...recountOf(it.month).counts, month: it.month }).toMatchObject(it);
      for (const [name, exact] of Object.entries(spreads)) {
        const isNear = (value, key) =>
          Math.abs(figures[name][key] - value) <= (key === 'count' ? 0 : value * 0.025);
        expect([name, mapValues(exact, isNear)]).toEqual([name, mapValues(exact, () => true)]);
      }
      for (const [name, [byId, outOf]] of Object.entries(rankings)) {
        const wanted = name === 'mostRejected' && clientAccountId ? [] : Object.values(byId);
        expect(figures[name].map(it => it.count)).toEqual(wanted.sort((a, b) => b - a).slice(0, 5));
        for (const row of figures[name])
          expect(row).toMatchObject({ count: byId[row.id], of: outOf(row.id) });
      }

      const page = await call(monthCalls.statement, {
        ...wholeMonth(month),
        clientAccountId,
        after: null,
      });
      expect(withTotals(NO_TOTALS, page.samples)).toMatchObject(
        pick(figures, ['samples', 'tests', 'paise', 'unpriced'])
      );

      if (clientAccountId) continue;
      const stored = (await db.collection('samples').select('monthKeys').get()).docs;
      for (const [figure, rows] of Object.entries(lists)) {
        const [[, , key]] = samplesBehind({ month, figure }).where;
        const listed = stored.filter(it => it.get('monthKeys').includes(key)).map(it => it.id);
        expect([figure, new Set(listed)]).toEqual([figure, new Set(rows.map(it => it.id))]);
      }
    }
  }
});

describe('in a new laboratory', () => {
  let lab, sample, month;
  beforeAll(async () => {
    lab = await freshLab();
    const rejected = { collectedAt: MIDNIGHT, steps: ['receive', 'reject'] };
    sample = await addSample({ clientAccountId: lab.lakeview.id, ...rejected });
    await addSample({ clientAccountId: lab.hospital.id, ...rejected });
    month = sample.collectedOn.slice(0, 7);
  });

  test("a client gets its own figures and statement, and no other's or the laboratory's", async () => {
    const { call } = await openApp(lab.client);
    const ask = clientAccountId =>
      Promise.allSettled([
        call(monthCalls.figures, { month, clientAccountId }),
        call(monthCalls.statement, { ...wholeMonth(month), clientAccountId, after: null }),
      ]);
    expect((await ask(lab.lakeview.id)).map(it => it.value)).toMatchObject([
      { samples: 1, rejected: 1, mostRejected: [] },
      { samples: [{ code: sample.code }] },
    ]);
    for (const other of [lab.hospital.id, null]) {
      expect((await ask(other)).map(it => it.reason?.kind)).toEqual(['forbidden', 'forbidden']);
    }
  });

  test('a figure lists its samples, for a client and for staff', async () => {
    const link = { month, figure: 'reason', detail: 'Haemolysed' };
    for (const [user, client, count] of [
      [lab.client, undefined, 1],
      [lab.agent, lab.hospital.id, 1],
      [lab.agent, undefined, 2],
    ]) {
      const list = openList(
        samplesOf((await openApp(user)).session),
        samplesBehind({ ...link, client })
      );
      expect((await until(list, it => it.complete)).rows).toHaveLength(count);
    }
  });

  test('a change of time zone leaves a sample under the day that counted it', async () => {
    await setLabSettings({ timeZone: ZONE });
    await transferSample(lab.agent, sample, lab.northside.id);
    const samplesIn = async id => (await sumOf(monthCounter(month, id))).samples;
    expect(await Promise.all([lab.lakeview.id, lab.northside.id, null].map(samplesIn))).toEqual([
      0, 1, 2,
    ]);
  });

  test('a statement is of one moment, whatever changes between its pages', async () => {
    const collectedAt = Date.now() - HOUR;
    const many = await addSamples(
      Array.from({ length: 301 }, (_, n) => ({
        clientAccountId: lab.lakeview.id,
        code: `P-${1000 + n}`,
        collectedAt,
      }))
    );
    const { call } = await openApp(lab.client);
    const { collectedOn } = many[0];
    const input = { clientAccountId: lab.lakeview.id, from: collectedOn, to: collectedOn };
    const first = await call(monthCalls.statement, { ...input, after: null });
    const details = { ...patientOf(many[0]), testCodes: many[0].testCodes };
    await sampleOperations.edit.run(
      actorOf(lab.agent),
      request({ sampleId: many[0].id, details, code: 'Z-1', seenVersion: 0 })
    );
    const second = await call(monthCalls.statement, { ...input, after: first.next });
    expect([first.start.size, second.next]).toEqual([301, null]);
    expect([...first.samples, ...second.samples].map(it => it.code)).toEqual(
      many.map(it => it.code)
    );
  });

  test('a counter takes more counts than Firestore increments at once, and its sum has an index', async () => {
    const counter = monthCounter('2020-01', null);
    const counts = Object.fromEntries(
      Array.from({ length: 1000 }, (_, n) => [`late T.${n}`, n + 1])
    );
    const [batch, increments] = [db.batch(), newIncrements()];
    increments.add(counter, { ...counts, samples: 3 });
    increments.writeTo(batch);
    await batch.commit();
    expect(await readCounter(counter)).toMatchObject(counts);
    expect(await sumOf(counter)).toEqual({ samples: 3, late: 0, promised: 0, rejected: 0 });
    const index = declared.indexes.find(it => it.collectionGroup === counter.collection);
    expect(index.fields.map(it => it.fieldPath)).toEqual([
      'name',
      ...[...counter.summed].sort().map(it => `counts.${it}`),
    ]);
  });
});
