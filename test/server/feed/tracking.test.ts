import { range } from 'es-toolkit/math/range';

import { addBookings } from '@/dev/lab/bookings';
import { addSample } from '@/dev/lab/samples';
import { boxOperations } from '@/functions/bookings/boxes/operations';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { readBytes, readyFile } from '@/functions/media/files';
import { describeSample } from '@/lib/samples/describe';
import { HOUR } from '@/lib/time';
import { freshLab } from '@/test/support/lab';
import {
  encodedPdf,
  MIRA,
  openSource,
  orderOf,
  reportPdf,
  sampleCoded,
  statesOf,
  storyOf,
} from '@/test/support/lab-feed';
import { notificationsFor, request } from '@/test/support/tracking';

let lab, feed;
beforeAll(async () => {
  lab = await freshLab();
});
beforeEach(async () => {
  feed = await openSource();
});

const received = (code, fields = {}) =>
  addSample({ clientAccountId: lab.lakeview.id, code, steps: ['receive'], ...fields });
const at = minute => `2027-01-08T10:${minute}`;
const result = async (code, status, minute, how: object | null = {}, tests = ['LIP', 'A1C']) => ({
  ...{ code, status, tests, sentAt: at(minute), patient: MIRA },
  pdf: how && (await encodedPdf(code, { remark: `Signed as ${status}`, ...how })),
});

test('a sample goes from its order to its report with nobody typing', async () => {
  for (const message of [
    orderOf('FD-1', { tests: ['LIP', 'A1C', 'ESR'] }),
    { code: 'FD-1', status: 'received' },
    { code: 'FD-1', status: 'held', reason: 'Low volume' },
    { code: 'FD-1', status: 'released' },
    { code: 'FD-1', tests: ['CBC'] },
    { code: 'FD-1', status: 'cancelled', tests: ['ESR'] },
    { code: 'FD-1', status: 'rejected', reason: 'Clotted', tests: ['CBC'] },
    await result('FD-1', 'preliminary', 10),
    await result('FD-1', 'final', 20, { tests: ['HbA1c'] }, ['A1C']),
    await result('FD-1', 'final', 30),
  ]) {
    expect(await feed.send(message)).toMatchObject({ state: 'applied', cause: null });
  }
  const sample = await sampleCoded('FD-1');
  expect(await storyOf('FD-1')).toEqual([
    ...['register', 'receive', 'hold', 'release', 'add_tests', 'cancel_tests', 'reject_tests'],
    ...['publish_preliminary', 'publish_part', 'publish'],
  ]);
  expect(sample).toMatchObject({ status: 'report_ready', parts: [{ correctedReason: null }] });
  expect(new Set(sample.timeline.map(it => it.actorId))).toEqual(new Set(['system-feed']));
  expect((await db.doc('names/system-feed').get()).get('displayName')).toBe('Lab system');
  expect((await notificationsFor(lab.client)).map(it => it.title)).toContain('Report ready');
});

test("a tube is received at the lab system's time, however late the message comes", async () => {
  const [collectedAt, receivedAt] = [5, 3].map(
    hours => Math.floor(Date.now() / HOUR - hours) * HOUR
  );
  await addSample({ clientAccountId: lab.lakeview.id, code: 'FT-1', collectedAt });
  await addSample({ clientAccountId: lab.lakeview.id, code: 'FT-2', collectedAt, steps: ['hold'] });
  for (const code of ['FT-1', 'FT-2']) {
    await feed.send({ code, status: 'received', receivedAt: new Date(receivedAt).toISOString() });
    expect(await sampleCoded(code)).toMatchObject({ receivedAt });
  }
});

test('the same message counts once, and the same id with other content twice', async () => {
  const order = orderOf('FD-2', { id: 'M1' });
  const copies = await feed.sendBatch([order, order]);
  expect(await feed.send(order)).toMatchObject({ id: copies[1].id, seenBefore: true });
  await feed.send({ ...order, status: 'received' });
  expect(await storyOf('FD-2')).toEqual(['register', 'receive']);
});

test('a batch keeps the order of each sample', async () => {
  const codes = range(12).map(n => `FB-${n}`);
  const statuses = [undefined, 'received', 'held', 'released'];
  await feed.sendBatch(statuses.flatMap(status => codes.map(code => orderOf(code, { status }))));
  for (const code of codes) {
    expect(await storyOf(code)).toEqual(['register', 'receive', 'hold', 'release']);
  }
});

test('a result registers and receives its sample, and with no PDF the report is to follow', async () => {
  await feed.send(orderOf('FD-3', { status: 'final' }));
  const sample = await sampleCoded('FD-3');
  expect(sample).toMatchObject({ status: 'received', parts: [] });
  const { row, deskRow, answer, tests } = describeSample(sample, sample.receivedAt);
  expect([row.line.text, deskRow.line.text, answer.title, tests[0].line.text]).toEqual(
    Array(4).fill('Report to follow')
  );
  await feed.drop(await reportPdf('FD-3'));
  expect(await storyOf('FD-3')).toEqual(['register', 'receive', 'result', 'publish']);
});

test('a test never goes backwards, and a correction beats a final of the same time', async () => {
  await received('FD-4');
  const correction = await result('FD-4', 'corrected', 20);
  await feed.send(correction);
  for (const late of [await result('FD-4', 'final', 20), await result('FD-4', 'preliminary', 30)]) {
    expect(await feed.send(late)).toMatchObject({
      state: 'repeat',
      outcome: [expect.stringContaining('Did not publish')],
    });
  }
  const { parts } = await sampleCoded('FD-4');
  expect(parts).toMatchObject([{ version: 1, withdrawnReason: null }]);
  expect((await readBytes(await readyFile(parts[0].plainPath))).toString('base64')).toBe(
    correction.pdf
  );
});

test('a correction replaces the report, or withdraws it until its PDF comes', async () => {
  await received('FD-5');
  await feed.send(await result('FD-5', 'final', 10));
  await feed.send({ ...(await result('FD-5', 'corrected', 10)), reason: 'Wrong unit' });
  expect((await sampleCoded('FD-5')).parts).toMatchObject([{ correctedReason: 'Wrong unit' }]);
  await feed.send(await result('FD-5', 'corrected', 20, null, ['A1C']));
  expect(await statesOf('FD-5')).toEqual(['withdrawn', 'withdrawn']);
  await feed.drop(await reportPdf('FD-5', { remark: 'Amended' }));
  // The lab system goes on listing that correction.
  await feed.send({ ...(await result('FD-5', 'corrected', 20, null, ['A1C'])), id: 'again' });
  expect((await storyOf('FD-5')).slice(2)).toEqual([
    ...['publish', 'correct_report', 'withdraw_report', 'correct_report'],
  ]);
});

test('a correction withdraws a folder’s PDF that came just before it in the same backlog', async () => {
  await received('FD-6');
  await feed.sendBatch([await reportPdf('FD-6'), { code: 'FD-6', status: 'corrected' }]);
  expect(await statesOf('FD-6')).toEqual(['withdrawn', 'withdrawn']);
});

test('a critical result is raised once, and a retraction takes it back with the report', async () => {
  await received('FD-7');
  const tests = ['LIP', { code: 'A1C', critical: '15 %' }];
  await feed.send(await result('FD-7', 'preliminary', 10, null, tests));
  await feed.send(await result('FD-7', 'final', 20, {}, tests));
  expect((await sampleCoded('FD-7')).criticals).toMatchObject([{ value: '15 %', closing: null }]);
  await feed.send({ code: 'FD-7', status: 'retracted', reason: 'Wrong patient', sentAt: at(30) });
  expect(await sampleCoded('FD-7')).toMatchObject({
    parts: [{ withdrawnReason: 'Wrong patient' }],
    criticals: [{ closing: { how: 'retracted' } }],
  });
});

test('a test added after the report goes on a follow-on, whose PDF is no correction', async () => {
  await received('FD-8', { steps: ['receive', 'publish'] });
  const tests = ['Lipid Profile', 'HbA1c', 'Vitamin D'];
  await feed.send(await result('FD-8', 'final', 10, { tests }, ['LIP', 'A1C', 'VITD']));
  await feed.send({ code: 'FD-8', tests: ['ESR'] });
  await feed.drop(await reportPdf('FD-8', { tests: ['ESR'] }));
  expect(await feed.questions()).toEqual([]);
  expect((await sampleCoded('FD-8')).parts).toMatchObject([{ version: 1 }]);
  expect([await statesOf('FD-8-A1'), await statesOf('FD-8-A2')]).toEqual([['ready'], ['ready']]);
});

test('a folder publishes preliminary and part reports, and receives a tube that was not scanned', async () => {
  await received('FD-9', { steps: [] });
  await feed.drop(
    await reportPdf('FD-9', { remark: 'Provisional' }),
    'a.pdf',
    'preliminary-report'
  );
  await feed.drop(await reportPdf('FD-9', { tests: ['HbA1c'] }), 'a.pdf');
  expect(await statesOf('FD-9')).toEqual(['preliminary', 'ready']);
  await feed.drop(await reportPdf('FD-9', { tests: ['Lipid Profile'] }), 'a.pdf');
  expect((await sampleCoded('FD-9')).status).toBe('report_ready');
});

describe('HL7', () => {
  const hl7 = (type, order, ...more) =>
    [
      `MSH|^~\\&|LIS|LAB|||||${type}|${crypto.randomUUID()}|P|2.5.1`,
      'PID|1||||Rao^Mira|||F',
      `ORC|${order}||||||||||||||||||City Hospital`,
      ...more,
    ].join('\r');

  test('a result with only the filler id waits for the order that gives its tube', async () => {
    feed = await openSource({ codeField: 'SPM-2', clientField: 'ORC-21' });
    const early = hl7('ORU^R01', 'RE||F-77', `OBR|1||F-77|A1C${'|'.repeat(21)}F`);
    expect(await (await feed.post('message', early)).text()).toContain('MSA|AA');
    expect(await feed.questions()).toMatchObject([{ kind: 'sample' }]);
    await feed.post('message', hl7('OML^O21', 'NW||F-77', 'OBR|1||F-77|A1C', 'SPM|1|HL-1'));
    expect(await storyOf('HL-1')).toEqual(['register', 'receive', 'result']);
    expect((await sampleCoded('HL-1')).clientAccountId).toBe(lab.hospital.id);
    expect(await feed.questions()).toEqual([]);
    await feed.post('message', hl7('OML^O21', 'NW||F-77', 'OBR|1||F-77|ESR'));
    expect((await sampleCoded('HL-1')).testCodes).toEqual(['A1C', 'ESR']);
  });
});

describe('bookings', () => {
  const book = (user, fields) =>
    addBookings([{ clientAccountId: user.clientAccountId, createdBy: user.id, ...fields }]);
  const offered = async () => (await feed.ask('orders')).orders;

  test('a tube that two clients booked is accepted for the one that the message names', async () => {
    await book(lab.client, { code: 'BK-1' });
    const [theirs] = await book(lab.hospitalClient, { code: 'BK-1' });
    expect((await feed.send({ code: 'BK-1', status: 'received' })).state).toBe('waiting');
    await feed.send(orderOf('BK-1', { client: 'City Hospital', status: 'received' }));
    expect(await sampleCoded('BK-1')).toMatchObject({ bookingId: theirs.id, status: 'received' });
    // The lab system listed its tests, so it has the order.
    expect(await offered()).toEqual([]);
  });

  test('an accepted booking is offered until it is taken, and its echo registers nothing', async () => {
    const [{ id }] = await book(lab.client, { code: 'BK-2' });
    expect(await offered()).toEqual([]);
    await boxOperations.acceptBookings.run(actorOf(lab.agent), request({ bookings: [{ id }] }));
    const orders = await offered();
    expect(orders).toMatchObject([{ hl7: expect.stringContaining('BK-2') }]);
    expect(await offered()).toEqual(orders);
    await feed.ask('orders/taken', { ids: [orders[0].id] });
    expect(await offered()).toEqual([]);
    expect((await feed.send(orderOf('BK-2'))).state).toBe('repeat');
    expect(await storyOf('BK-2')).toEqual(['register', 'receive']);
  });
});
