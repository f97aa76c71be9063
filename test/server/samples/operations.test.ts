import { range } from 'es-toolkit/math/range';
import { delay } from 'es-toolkit/promise/delay';
import { doc, getDoc } from 'firebase/firestore';
import { Transaction } from 'firebase-admin/firestore';

import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { readCounter } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';
import { Operation } from '@/functions/core/operation';
import { storeFile } from '@/functions/media/files';
import { enrolSystemActor } from '@/functions/people/system-actor';
import { reportOperations } from '@/functions/reports/operations';
import { inCommits, SAMPLES_PER_COMMIT } from '@/functions/samples/commits';
import { monthCounter } from '@/functions/samples/month-counts';
import { sampleOperations } from '@/functions/samples/operations';
import { AppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { monthOf } from '@/lib/month/calendar';
import { reportCalls } from '@/lib/reports/contract';
import { rightsOf } from '@/lib/roles';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';
import { everything } from '@/test/support/sweep';
import { entryFor, eventsOf, request, storedSample } from '@/test/support/tracking';

const { register, move, receiveByCode } = sampleOperations;

let lab, system;
beforeAll(async () => {
  lab = await freshLab();
  system = await enrolSystemActor('analyser', 'Lab system', {
    rights: ['registerSamples', 'moveSamples', 'publishReports'],
    accounts: [lab.lakeview.id],
  });
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeApps);

const collected = (account = lab.lakeview) => addSample({ clientAccountId: account.id });
const receipt = ({ id }) => request({ move: 'receive', samples: [{ id, seen: 'collected' }] });

async function publish(sampleId, code) {
  const path = await storeFile('report', system.id, await textPdf(reportText(code)), MIME.pdf);
  return reportOperations.publish.run(system, { sampleId, path, seenVersion: 0 });
}

test('an actor that is no user takes a sample to its report, and the client sees its name', async () => {
  const samples = [entryFor(lab.lakeview, ' sys-1 ')];
  const [{ sampleId: id }] = await register.run(system, request({ samples }));
  expect(await move.run(system, receipt({ id }))).toEqual([null]);
  expect(await publish(id, 'SYS-1')).toEqual({ doubt: null });

  expect(await storedSample(id)).toMatchObject({ code: 'SYS-1', status: 'report_ready' });
  expect((await eventsOf({ id })).map(it => it.actorId)).toEqual(Array(3).fill(system.id));
  const client = await openApp(lab.client);
  expect((await getDoc(doc(client.db, 'names', system.id))).get('displayName')).toBe('Lab system');
});

test('an actor neither changes nor learns of a sample beyond its reach', async () => {
  const theirs = await collected(lab.hospital);
  expect(await move.run(system, receipt(theirs))).toMatchObject([{ kind: 'not_found' }]);
  await expect(publish(theirs.id, theirs.code)).rejects.toMatchObject({ kind: 'not_found' });
  const samples = [
    entryFor(lab.hospital, 'FAR-1'),
    entryFor(lab.lakeview, theirs.code),
    entryFor(lab.lakeview, 'FAR-2', { replacesId: theirs.id }),
  ];
  expect((await register.run(system, request({ samples }))).map(it => it.refusal.message)).toEqual([
    'Choose an account.',
    `${theirs.code} is already registered.`,
    'This sample could not be found.',
  ]);
  expect(await storedSample(theirs.id)).toEqual(theirs);
});

test('every operation refuses an actor who holds every right but its own', async () => {
  const operations = { ...sampleOperations, ...reportOperations };
  for (const [name, { right }] of Object.entries({ ...sampleCalls, ...reportCalls })) {
    const rights = [lab.client, lab.admin].flatMap(rightsOf).filter(it => it !== right);
    await expect(operations[name].run({ ...system, rights }, {})).rejects.toMatchObject({
      kind: 'forbidden',
    });
  }
});

test('a refused move writes nothing, and leaves the sample free for the next', async () => {
  const input = receipt(await collected());
  const before = await everything();
  for (const actor of [{ ...system, rights: [] }, actorOf({ ...lab.agent, role: 'courier' })]) {
    await expect(move.run(actor, input)).rejects.toMatchObject({ kind: 'forbidden' });
  }
  await expect(move.run(Promise.reject(new AppError('locked')), input)).rejects.toMatchObject({
    kind: 'locked',
  });
  expect(await everything()).toEqual(before);
  expect(await move.run(system, input)).toEqual([null]);
});

test('an operation’s work does not start for an actor who fails the check', async () => {
  const work = jest.fn();
  const operation = new Operation(sampleCalls.move, work, () => ['samples/any']);
  const checking = Promise.reject(new AppError('locked'));
  await expect(operation.run(checking, receipt({ id: 'any' }))).rejects.toThrow('disabled');
  expect(work).not.toHaveBeenCalled();
});

test('a move opens its one transaction while the actor is still being checked', async () => {
  const input = receipt(await collected());
  const transactions = jest.spyOn(db, 'runTransaction');
  let pass;
  const moved = move.run(new Promise(resolve => (pass = resolve)), input);
  expect(transactions).toHaveBeenCalledTimes(1);
  pass(system);
  expect(await moved).toEqual([null]);
  expect(transactions).toHaveBeenCalledTimes(1);
});

test('a receipt is refused if the sample is no longer as the agent saw it, or cannot be received', async () => {
  const { id } = await addSample({ clientAccountId: lab.lakeview.id, steps: ['hold'] });
  const asHeld = request({ move: 'receive', samples: [{ id, seen: 'on_hold' }] });
  expect(await move.run(system, receipt({ id }))).toMatchObject([{ kind: 'conflict' }]);
  expect(await move.run(system, asHeld)).toMatchObject([{ kind: 'invalid' }]);
  expect((await storedSample(id)).receivedAt).toBeNull();
});

describe('a request of several commits', () => {
  test('runs them side by side, each after the one that makes what it shares, and answers in order', async () => {
    const log = [];
    async function commit([first]) {
      const n = first / SAMPLES_PER_COMMIT;
      log.push(`start ${n}`);
      await delay(n === 0 ? 20 : 0);
      log.push(`end ${n}`);
      return { n, inBoxes: [] };
    }
    const sharedBy = item => (Math.floor(item / SAMPLES_PER_COMMIT) === 1 ? 'other' : 'box');
    const done = await inCommits(system, range(3 * SAMPLES_PER_COMMIT), commit, sharedBy);
    expect(done.map(it => it.n)).toEqual([0, 1, 2]);
    expect(log.slice(0, 2)).toEqual(['start 0', 'start 1']);
    expect(log.indexOf('start 2')).toBeGreaterThan(log.indexOf('end 0'));
  });

  test('counts what landed when one fails, and its repeat does only the rest', async () => {
    const count = 2 * SAMPLES_PER_COMMIT + 1;
    const samples = range(count).map(n => entryFor(lab.lakeview, `MANY-${n}`));
    const input = request({ samples, isManifest: true });
    const boxes = async () => (await db.collection('boxes').get()).docs.map(it => it.get('count'));
    const { create } = Transaction.prototype;
    const failing = jest.spyOn(Transaction.prototype, 'create');
    failing.mockImplementation(function (ref, data) {
      if (ref.id === `MANY-${SAMPLES_PER_COMMIT}`) throw new Error('The second commit failed.');
      return create.call(this, ref, data);
    });
    await expect(register.run(system, input)).rejects.toThrow('second commit');
    expect(await boxes()).toEqual([SAMPLES_PER_COMMIT + 1]);

    failing.mockRestore();
    const answers = await register.run(system, input);
    const ids = answers.map(it => it.sampleId);
    expect(answers.filter(it => it.outcome !== 'registered')).toEqual([]);
    expect(await boxes()).toEqual([count]);

    const month = monthOf((await storedSample(ids[0])).collectedOn);
    const counted = () => readCounter(monthCounter(month, lab.lakeview.id));
    const before = await counted();
    const scanned = await receiveByCode.run(system, request({ codes: samples.map(it => it.code) }));
    expect(scanned.map(it => [it.sampleId, it.outcome])).toEqual(ids.map(id => [id, 'received']));
    expect((await counted()).received - (before.received ?? 0)).toBe(count);
  });
});
