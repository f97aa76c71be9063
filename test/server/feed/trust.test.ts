import { collection, getDocs, orderBy, query, where } from 'firebase/firestore';

import { setLabSettings } from '@/dev/lab/settings';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { writeStoredFormat } from '@/functions/core/format';
import { takeIn } from '@/functions/feed/intake';
import { runFor } from '@/functions/feed/run';
import { arrivalOf, store } from '@/functions/feed/store';
import { findFile } from '@/functions/media/files';
import { sampleOperations } from '@/functions/samples/operations';
import { feedCalls } from '@/lib/feed/contract';
import { MAX_BATCH_BYTES, MAX_MESSAGES_A_MINUTE } from '@/lib/feed/protocol';
import { countsToday, troubleOf } from '@/lib/feed/source';
import * as views from '@/lib/feed/views';
import { FORMAT } from '@/lib/format';
import { HOUR, MINUTE } from '@/lib/time';
import { closeApps, openApp } from '@/test/support/app';
import { everyCaller, STAFF, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';
import {
  answer,
  encodedPdf,
  openSource,
  orderOf,
  sampleCoded,
  storyOf,
} from '@/test/support/lab-feed';
import { everything } from '@/test/support/sweep';
import { request } from '@/test/support/tracking';

let lab, admin, feed;
beforeAll(async () => {
  lab = await freshLab();
  admin = await openApp(lab.admin);
});
beforeEach(async () => {
  feed = await openSource();
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeApps);

const statusOf = async (...sent) => (await feed.post(...sent)).status;
const itemOf = message => ({ kind: 'message', bytes: Buffer.from(JSON.stringify(message)) });
const change = ({ id }, fields) => db.doc(`feedMessages/${id}`).update(fields);
const save = async fields =>
  admin.call(feedCalls.saveSource, {
    sourceId: feed.id,
    settings: { ...(await feed.stored()), ...fields },
  });
const hl7Order = (code, mode = 'P') =>
  [
    `MSH|^~\\&|LIS|LAB|||||ORM^O01|1|${mode}|2.3`,
    'PID|1||||Rao^Mira|||F',
    `ORC|NW||${code}||||||||||||||||||City Hospital`,
    `OBR|1||${code}|A1C`,
  ].join('\r');
const latest = async () =>
  (
    await db
      .collection('feedMessages')
      .where('sourceId', '==', feed.id)
      .orderBy('order', 'desc')
      .get()
  ).docs[0];

test('a key is stored only as its hash, and stops when it is replaced or revoked', async () => {
  const withKey = key => statusOf('orders', undefined, { Authorization: `Bearer ${key}` });
  expect([await withKey(''), await withKey(`${feed.id}.${'0'.repeat(64)}`)]).toEqual([401, 401]);
  await feed.send(orderOf('T-1'));

  const { key } = await admin.call(feedCalls.issueKey, { sourceId: feed.id });
  expect([...(await everything())].join()).not.toContain(key.split('.')[1]);
  expect([await statusOf('message', orderOf('T-2')), await withKey(key)]).toEqual([401, 200]);
  await admin.call(feedCalls.revokeKey, { sourceId: feed.id });
  expect([await withKey(key), await sampleCoded('T-2')]).toEqual([401, null]);
  const log = await db.collection('auditLog').where('actorId', '==', lab.admin.id).get();
  expect(log.docs.map(it => it.get('summary')).sort()).toEqual([
    'Replaced the key for Main laboratory',
    'Revoked the key for Main laboratory',
  ]);
});

test('what waits when a key is revoked goes on only when staff say so, even with a new key', async () => {
  await feed.send({ code: 'T-18', status: 'received' });
  const source = { sourceId: feed.id };
  await admin.call(feedCalls.revokeKey, source);
  const { key } = await admin.call(feedCalls.issueKey, source);
  await feed.ask('message', orderOf('T-18'), { Authorization: `Bearer ${key}` });
  await admin.call(feedCalls.catchUp, source);
  const questions = await feed.questions();
  expect(questions).toMatchObject([{ title: 'Sent with a key that was revoked', waiting: 1 }]);
  expect(await storyOf('T-18')).toEqual(['register']);
  await answer(admin, questions[0], { kind: 'retry' });
  expect(await storyOf('T-18')).toEqual(['register', 'receive']);
});

test('what is unreadable, too large, too fast or of another format is refused with its cause', async () => {
  const unreadable = await feed.post('message', { code: 'T-3', state: 'received' });
  expect([unreadable.status, (await unreadable.json()).error]).toEqual([
    400,
    '“state” is not a field.',
  ]);
  expect((await latest()).get('state')).toBe('set_aside');
  const base64 = Buffer.alloc(MAX_BATCH_BYTES + 1).toString('base64');
  expect([
    await statusOf('message', ''),
    await statusOf('batch', { items: [] }),
    await statusOf('batch', { items: [{ kind: 'report', base64 }] }),
    await statusOf('elsewhere', 'x'),
  ]).toEqual([400, 400, 413, 404]);

  await writeStoredFormat(FORMAT, FORMAT + 1);
  const whileMigrating = await statusOf('message', orderOf('T-3'));
  await writeStoredFormat(FORMAT);
  const minute = { startedAt: new Date(Date.now() + HOUR), count: MAX_MESSAGES_A_MINUTE };
  await db.doc(`feedSources/${feed.id}`).update({ minute });
  const tooFast = await feed.post('message', orderOf('T-3'));
  expect([whileMigrating, tooFast.status, await sampleCoded('T-3')]).toEqual([409, 429, null]);
  expect(Number(tooFast.headers.get('Retry-After'))).toBeGreaterThan(0);
  await db.doc(`feedSources/${feed.id}`).update({ 'minute.startedAt': new Date(0) });
  expect(await statusOf('message', orderOf('T-3'))).toBe(200);
});

test('a trial says what would happen and changes nothing, and follows the choice of fields', async () => {
  await save({ trial: true });
  const message = orderOf('T-4', {
    collectedAt: new Date().toISOString(),
    pdf: await encodedPdf('T-4'),
  });
  expect(await feed.send(message)).toMatchObject({
    state: 'tried',
    outcome: [
      'Would register T-4',
      'Would receive T-4',
      'Would publish the report of Lipid Profile · HbA1c',
    ],
  });
  await feed.post('message', hl7Order('T-5'));
  expect((await latest()).data()).toMatchObject({
    cause: expect.stringContaining('Would ask: Which field'),
    idFields: expect.arrayContaining([{ field: 'OBR-3', value: 'T-5' }]),
  });
  await save({ codeField: 'OBR-3', clientField: 'ORC-21' });
  expect((await latest()).get('outcome')).toEqual([expect.stringContaining('Would register T-5')]);

  await save({ trial: false });
  expect([await sampleCoded('T-4'), await sampleCoded('T-5'), await feed.questions()]).toEqual([
    null,
    null,
    [],
  ]);
  await feed.send(message);
  expect((await sampleCoded('T-4')).status).toBe('report_ready');
});

test('HL7 waits for a choice of fields, and a training message needs a test system', async () => {
  await feed.post('message', hl7Order('T-6'));
  expect(await feed.questions()).toMatchObject([{ kind: 'fields' }]);
  await save({ codeField: 'OBR-3', clientField: 'ORC-21' });
  expect([await storyOf('T-6'), await feed.questions()]).toEqual([['register'], []]);

  expect(await (await feed.post('message', hl7Order('T-7', 'T'))).text()).toContain('MSA|AA');
  expect([(await latest()).get('state'), await sampleCoded('T-7')]).toEqual(['set_aside', null]);
  await save({ takesTraining: true });
  await feed.post('message', hl7Order('T-7', 'D'));
  expect(await storyOf('T-7')).toEqual(['register']);
});

describe('a function that dies', () => {
  async function storeOnly(message) {
    const run = await runFor(feed.id);
    const arrival = await arrivalOf(run, itemOf(message), Date.now() - MINUTE, 0);
    await store(run, [arrival]);
    return arrival.message;
  }

  test('has its message finished ahead of the next one for the sample, or by a heartbeat', async () => {
    await storeOnly(orderOf('T-8'));
    await feed.send({ code: 'T-8', status: 'received' });
    expect(await storyOf('T-8')).toEqual(['register', 'receive']);

    // Too large to be kept beside its record.
    const large = await storeOnly([
      orderOf('T-9'),
      ...Array(40).fill({ code: 'T-9', id: 'x'.repeat(999) }),
    ]);
    await change(large, { dueAt: new Date(0) });
    await feed.heartbeat();
    expect(await feed.message(large)).toMatchObject({
      state: 'applied',
      bodyPath: expect.any(String),
    });
    expect(await storyOf('T-9')).toEqual(['register']);
  });

  test('half-way through a message repeats none of it, even a hold that staff have released', async () => {
    await feed.heartbeat();
    await feed.send(orderOf('T-10', { status: 'received' }));
    await db
      .doc(`feedSources/${feed.id}`)
      .update({ 'minute.startedAt': new Date(Date.now() + HOUR) });
    jest.spyOn(sampleOperations.addTests, 'run').mockRejectedValue(new Error('died'));
    const message = { code: 'T-10', status: 'held', tests: ['ESR'] };
    const [stored] = await takeIn(await runFor(feed.id), [itemOf(message)]);
    expect(stored.state).toBe('pending');

    const samples = [{ id: (await sampleCoded('T-10')).id, seen: 'on_hold' }];
    await sampleOperations.move.run(actorOf(lab.agent), request({ move: 'release', samples }));
    await feed.heartbeat();
    expect(await storyOf('T-10')).toEqual(['register', 'receive', 'hold', 'release', 'add_tests']);
  });

  test('again and again on one message leaves it to staff', async () => {
    await change(await storeOnly(orderOf('T-11')), { dueAt: new Date(0), tries: 5 });
    await feed.heartbeat();
    const [question] = await feed.questions();
    expect([question.title, await sampleCoded('T-11')]).toEqual([
      'A message could not be worked through',
      null,
    ]);
    await answer(admin, question, { kind: 'retry' });
    expect(await storyOf('T-11')).toEqual(['register']);
  });
});

test('a finished message expires with its files, but its report and a waiting message stay', async () => {
  const published = await feed.send(orderOf('T-12', { pdf: await encodedPdf('T-12') }));
  const unused = await feed.send(
    orderOf('T-12', { status: 'preliminary', pdf: await encodedPdf('T-12') })
  );
  const waiting = await feed.send({ code: 'T-13', status: 'received' });
  const [[report], [spare]] = [
    (await feed.message(published)).files,
    (await feed.message(unused)).files,
  ];
  for (const message of [published, unused]) {
    expect((await feed.message(message)).expiresAt).not.toBeNull();
    await change(message, { expiresAt: new Date(0) });
  }
  await admin.call(feedCalls.catchUp, { sourceId: feed.id });
  const left = [...(await everything()).keys()];
  expect(left.filter(path => path.includes(unused.id) || path.endsWith(published.id))).toEqual([]);
  expect([await findFile(spare), (await findFile(report)).state]).toEqual([null, 'ready']);
  expect(await feed.message(waiting)).toMatchObject({ state: 'waiting', expiresAt: null });
});

test('staff see the day’s counts, an ageing queue and a silent connector', async () => {
  // Wherever it is far from midnight.
  const hour = new Date().getUTCHours();
  const timeZone = hour > 2 && hour < 21 ? 'UTC' : 'Asia/Tokyo';
  await setLabSettings({ timeZone });
  await feed.sendBatch([
    orderOf('T-14'),
    orderOf('T-15', { client: 'X' }),
    orderOf('T-16', { training: true }),
  ]);
  await feed.heartbeat();
  const source = await feed.stored();
  const { at } = source.heartbeat;
  expect(countsToday(source, at, timeZone)).toEqual({
    received: 3,
    unaided: 1,
    asked: 1,
    setAside: 1,
  });
  expect(countsToday(source, at + 24 * HOUR, timeZone).received).toBe(0);
  expect(troubleOf(source, at + 2 * MINUTE)).toBeNull();
  expect(troubleOf(source, at + 4 * MINUTE)).toContain('silent');
  await feed.heartbeat({ queued: 7, oldestMs: HOUR });
  expect(troubleOf(await feed.stored(), at)).toContain('7 messages');
});

test('staff can ask for each list', async () => {
  await feed.send({ code: 'T-17', tests: [{ code: 'X1', critical: '9' }, 'X2'] });
  await answer(admin, (await feed.questions())[0], { kind: 'test', testCode: 'ESR' });
  const [{ id }] = await feed.questions();
  for (const [name, view] of [
    ['feedSources', views.ALL_SOURCES],
    ['feedQuestions', views.openQuestions()],
    ['feedQuestions', views.openQuestions(feed.id)],
    ['feedQuestions', views.CRITICAL_QUESTIONS],
    ['feedMessages', views.messagesOf(feed.id)],
    ['feedMessages', views.messagesWaitingOn(id)],
    ['feedAnswers', views.answersOf(feed.id)],
  ]) {
    const terms = [
      ...(view.where ?? []).map(it => where(...it)),
      ...view.orderBy.map(it => orderBy(...it)),
    ];
    expect((await getDocs(query(collection(admin.db, name), ...terms))).empty).toBe(false);
  }
});

test('who may call feed', async () => {
  expect(await whoMayCall(await everyCaller(lab), feedCalls)).toEqual({
    saveSource: ['admin'],
    issueKey: ['admin'],
    revokeKey: ['admin'],
    answer: STAFF,
    changeAnswer: STAFF,
    catchUp: STAFF,
  });
});
