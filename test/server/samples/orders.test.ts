import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { enrolSystemActor } from '@/functions/people/system-actor';
import { sampleOperations } from '@/functions/samples/operations';
import { detailsOf } from '@/lib/desk/registration-form';
import { correctDetails } from '@/services/desk/sample-changes';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';
import {
  deskOf,
  entryFor,
  eventsOf,
  notificationsFor,
  request,
  storedSample,
} from '@/test/support/tracking';

let lab, agent;
beforeAll(async () => {
  lab = await freshLab();
  const notifyPrefs = { received: false, reportReady: false, rejected: false, onHold: false };
  await db.doc(`users/${lab.client.id}`).update({ notifyPrefs });
  agent = await openApp(lab.agent);
});
afterAll(closeApps);

const sampleThat = (...steps) =>
  addSample({ clientAccountId: lab.lakeview.id, testCodes: ['LIP', 'A1C', 'CBC'], steps });
const run = (user, name, { id }, input) =>
  sampleOperations[name].run(actorOf(user), request({ sampleId: id, ...input }));
const now = ({ id }) => storedSample(id);
const told = async ({ id }) =>
  (await notificationsFor(lab.client)).filter(it => it.sampleId === id).map(it => it.title);
const moveTo = ({ id }, sample) => run(lab.agent, 'transfer', sample, { clientAccountId: id });

async function ask(sample, kind, testCodes, note) {
  const askId = crypto.randomUUID();
  await run(lab.client, 'ask', sample, { requestId: askId, kind, testCodes, note });
  return { askId };
}

async function correct(sample, fields) {
  const current = await now(sample);
  const seenVersion = current.detailsVersion;
  await run(lab.agent, 'edit', sample, { details: detailsOf(current), seenVersion, ...fields });
}

describe('requests', () => {
  test('each answer reaches a client whose toggles are off, and is given once', async () => {
    const sample = await sampleThat('receive');
    const add = await ask(sample, 'add', ['vitd']);
    await run(lab.agent, 'acceptRequest', sample, add);
    await run(lab.agent, 'acceptRequest', sample, await ask(sample, 'cancel', ['CBC']));
    const urgent = await ask(sample, 'urgent');
    await run(lab.agent, 'declineRequest', sample, { ...urgent, reason: 'Ring about Mira' });

    expect(await told(sample)).toEqual([
      'Request accepted: 1 test added',
      'Request accepted: 1 test cancelled',
      'Request declined',
    ]);
    expect(await now(sample)).toMatchObject({
      askedAt: null,
      tests: [{}, {}, { state: 'cancelled' }, { code: 'VITD', mrp: 1200 }],
    });
    await expect(run(lab.client, 'takeBackRequest', sample, add)).rejects.toThrow(
      'already answered'
    );
    const stale = { details: detailsOf(sample), seenVersion: sample.detailsVersion };
    await expect(run(lab.admin, 'edit', sample, stale)).rejects.toMatchObject({ kind: 'conflict' });
  });

  test('they are one account’s business, and come back with the sample if they still can be met', async () => {
    const sample = await sampleThat('receive');
    const add = await ask(sample, 'add', ['VITD'], 'SECRET');
    await ask(sample, 'cancel', ['CBC']);
    for (const [name, input] of [
      ['takeBackRequest', add],
      ['ask', { kind: 'urgent' }],
    ]) {
      await expect(run(lab.hospitalClient, name, sample, input)).rejects.toMatchObject({
        kind: 'not_found',
      });
    }

    await moveTo(lab.hospital, sample);
    expect(JSON.stringify(await now(sample))).not.toMatch(/SECRET|Vitamin/);
    const samples = [{ id: sample.id, seen: 'received', testCodes: ['CBC'] }];
    await run(lab.agent, 'move', sample, { move: 'reject', reason: 'Clotted', samples });
    await moveTo(lab.lakeview, sample);
    expect((await now(sample)).requests).toMatchObject([
      { kind: 'add', state: 'open', note: 'SECRET' },
      { kind: 'cancel', reason: 'The test was rejected' },
    ]);
  });
});

test('a system with the right adds and cancels, and a cancelled tube says so when scanned', async () => {
  const system = await enrolSystemActor('analyser', 'Lab system', {
    rights: ['changeOrders'],
    accounts: 'all',
  });
  const sample = await sampleThat();
  const about = fields => request({ sampleId: sample.id, reason: 'Ordered twice', ...fields });
  await sampleOperations.addTests.run(system, about({ testCodes: ['ESR'] }));
  await sampleOperations.cancelTests.run(system, about({ testCodes: ['LIP'] }));
  await sampleOperations.cancelSample.run(system, about());
  expect(await told(sample)).toEqual(['1 test added', '1 test cancelled', 'Sample cancelled']);
  expect(await run(lab.agent, 'receiveByCode', sample, { codes: [sample.code] })).toMatchObject([
    { outcome: 'cancelled' },
  ]);
});

describe('a test that is added after the report', () => {
  const add = async (sample, code, fields) =>
    now((await run(lab.agent, 'addTests', sample, { testCodes: [code], ...fields })).followOn);

  test('goes on one follow-on, which the first sample lists with every later one', async () => {
    const first = await sampleThat('receive', 'publish');
    const followOn = await add(first, 'VITD', { requestId: 'once' });
    expect(await add(first, 'VITD', { requestId: 'once' })).toEqual(followOn);
    expect(followOn).toMatchObject({
      code: `${first.code}-A1`,
      tubeLabel: first.code,
      followsId: first.id,
      patientName: first.patientName,
      status: 'received',
      testCodes: ['VITD'],
    });
    expect(await told(first)).toEqual([`1 test added as ${followOn.code}`]);
    await expect(ask(first, 'add', ['VITD'])).rejects.toThrow(`already on ${followOn.code}`);

    await deskOf(agent).publish(
      followOn,
      await textPdf(reportText(followOn.code, followOn.patientName, ['Vitamin D']))
    );
    const second = await add(followOn, 'TFT');
    expect(second).toMatchObject({ code: `${first.code}-A2`, followsId: first.id });
    expect(await now(first)).toMatchObject({
      status: 'report_ready',
      tests: first.tests,
      followOnIds: [followOn.id, second.id],
    });
  });

  test('follows its tube to another account, and to a corrected mobile', async () => {
    const first = await sampleThat('receive', 'publish');
    const followOn = await add(first, 'VITD');
    await moveTo(lab.hospital, followOn);
    expect((await now(first)).clientAccountId).toBe(lab.hospital.id);

    await correct(first, { details: { ...detailsOf(first), patientMobile: '9123456789' } });
    expect(await now(followOn)).toMatchObject({
      patientMobile: '+919123456789',
      testCodes: ['VITD'],
    });
  });

  test('takes another name only together with the first sample and its report', async () => {
    const first = await sampleThat('receive', 'publish');
    const followOn = await add(first, 'VITD');
    const correction = request({
      sampleId: followOn.id,
      seenVersion: followOn.detailsVersion,
      details: { ...detailsOf(followOn), patientName: 'Zoya Fernandes' },
    });
    const names = async () => [(await now(first)).patientName, (await now(followOn)).patientName];
    const { doubt, path } = await correctDetails(agent.session, correction).catch(error => error);
    expect(path).toBe(first.parts[0].plainPath);
    expect(await names()).toEqual([first.patientName, first.patientName]);

    const answer = { key: doubt.key, choice: 'withdraw' };
    expect(await correctDetails(agent.session, { ...correction, answer })).toEqual({
      withdrawn: true,
    });
    expect(await names()).toEqual(['Zoya Fernandes', 'Zoya Fernandes']);
    expect((await now(first)).awaitsCorrection).toBe(true);
  });

  test('keeps its label true when the first sample’s code is corrected', async () => {
    const first = await sampleThat('receive', 'publish', 'withdraw');
    const followOn = await add(first, 'VITD');
    await correct(first, { code: 'TUBE-1' });
    expect(await now(followOn)).toMatchObject({ code: followOn.code, tubeLabel: 'TUBE-1' });
  });
});

describe('a sample that is redrawn twice', () => {
  async function redraw(rejected, suffix, ...testCodes) {
    const entry = entryFor(lab.lakeview, `${rejected.code}-${suffix}`, {
      testCodes,
      replacesId: rejected.id,
    });
    const [answer] = await run(lab.agent, 'register', rejected, { samples: [entry] });
    return answer.refusal ?? storedSample(answer.sampleId);
  }
  const twoRejected = () => sampleThat('receive', { do: 'reject', testCodes: ['LIP', 'A1C'] });
  async function twiceRedrawn() {
    const rejected = await twoRejected();
    return [rejected, await redraw(rejected, 'R1', 'LIP'), await redraw(rejected, 'R2', 'A1C')];
  }
  async function linksOf(sample) {
    const { tests, replacedBy } = await now(sample);
    return [tests[0].redrawId, tests[1].redrawId, replacedBy?.code];
  }

  test('counts only the tests that each redraw carries', async () => {
    const rejected = await twoRejected();
    expect(await redraw(rejected, 'R0', 'ESR')).toMatchObject({ field: 'testCodes' });
    const one = await redraw(rejected, 'R1', 'LIP', 'ESR');
    expect((await now(rejected)).attention).toBe('rejected');
    const two = await redraw(rejected, 'R2', 'A1C');
    expect(await linksOf(rejected)).toEqual([one.id, two.id, two.code]);
    expect((await now(rejected)).attention).toBeNull();

    await run(lab.agent, 'cancelSample', two, { reason: 'Wrong patient' });
    expect(await linksOf(rejected)).toEqual([one.id, null, one.code]);
    expect((await now(rejected)).attention).toBe('rejected');
    await run(lab.agent, 'addTests', one, { testCodes: ['A1C'] });
    expect(await linksOf(rejected)).toEqual([one.id, one.id, one.code]);
  });

  test('keeps every code true through corrections', async () => {
    const [rejected, one, two] = await twiceRedrawn();
    await correct(one, { code: 'AGAIN-1' });
    await correct(rejected, { code: 'FIRST-1' });
    expect(await linksOf(rejected)).toEqual([one.id, two.id, two.code]);
    for (const events of [await eventsOf(rejected), (await now(rejected)).timeline]) {
      expect(events.filter(it => it.kind === 'replace').map(it => it.note)).toEqual([
        'AGAIN-1',
        two.code,
      ]);
    }
    for (const it of [one, two]) expect((await now(it)).replaces.code).toBe('FIRST-1');
  });

  test('is linked to just those that are in its account', async () => {
    const [rejected, one, two] = await twiceRedrawn();
    await moveTo(lab.hospital, two);
    expect(await linksOf(rejected)).toEqual([one.id, null, one.code]);
    await moveTo(lab.hospital, rejected);
    expect(await linksOf(rejected)).toEqual([null, null, undefined]);
    expect((await now(one)).replaces).toBeNull();
    await moveTo(lab.lakeview, two);
    await moveTo(lab.lakeview, rejected);
    expect(await linksOf(rejected)).toEqual([one.id, two.id, two.code]);
    for (const it of [one, two]) expect((await now(it)).replaces.id).toBe(rejected.id);
  });
});
