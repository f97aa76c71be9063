import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { Operation } from '@/functions/core/operation';
import { receiveByCode } from '@/functions/samples/receive';
import { codeRef } from '@/functions/samples/records';
import { sampleCalls } from '@/lib/samples/contract';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { eventsOf, notificationsFor, request, storedSample } from '@/test/support/tracking';

let lab, agent;
beforeAll(async () => {
  lab = await freshLab();
  agent = await openApp(lab.agent);
});
afterAll(closeApps);

const sample = (code, fields) => addSample({ clientAccountId: lab.lakeview.id, code, ...fields });
const scan = (...codes) => agent.call(sampleCalls.receiveByCode, request({ codes }));
const statusOf = async ({ id }) => (await storedSample(id)).status;
const listOf = log => log.get().scans.map(it => `${it.id} ${it.answer.outcome}`);

test('the release of a scanned tube makes two moves, once, each with its event and news', async () => {
  const held = await sample('HD-1', { steps: ['hold'] });
  for (const code of [']C1HD-1', 'hd-1'])
    expect(await scan(code)).toMatchObject([{ outcome: 'on_hold' }]);
  const release = request({ move: 'release', samples: [{ id: held.id, seen: 'on_hold' }] });
  await agent.call(sampleCalls.move, release);
  expect(await agent.call(sampleCalls.move, release)).toEqual([null]);

  const { timeline, ...stored } = await storedSample(held.id);
  expect(timeline.slice(2).map(it => [it.kind, it.status])).toEqual([
    ['arrive', 'on_hold'],
    ['release', 'collected'],
    ['receive', 'received'],
  ]);
  expect(await eventsOf(held)).toHaveLength(5);
  const [arrived, released] = [timeline[2].at, timeline[3].at];
  expect(stored).toMatchObject({
    status: 'received',
    receivedAt: arrived,
    pausedMs: released - arrived,
  });
  const news = (await notificationsFor(lab.client)).filter(it => it.eventKind !== 'hold');
  expect(news.map(it => it.title).sort()).toEqual(['Hold released', 'Sample received']);
});

test('every loose match is offered by name, and none is received', async () => {
  const names = {
    850076: 'Asha Rao',
    'BX-5003': 'Dev Shah',
    '12-345': 'Omar Ali',
    '123-45': 'Ira Sen',
  };
  const samples = await Promise.all(
    Object.entries(names).map(([code, patientName]) => sample(code, { patientName }))
  );
  const answers = await scan('0850076', 'BX5003', '12345', '5003');
  expect(answers.map(it => it.offers?.map(offer => offer.patientName) ?? it.outcome)).toEqual([
    ['Asha Rao'],
    ['Dev Shah'],
    ['Omar Ali', 'Ira Sen'],
    'unknown',
  ]);
  expect(await scan('123-45')).toMatchObject([{ outcome: 'received', patientName: 'Ira Sen' }]);
  expect(await Promise.all(samples.map(statusOf))).toEqual([
    'collected',
    'collected',
    'collected',
    'received',
  ]);
});

test('a code that a sample no longer has only offers that sample', async () => {
  const corrected = await sample('NEW-7');
  await codeRef('OLD-1').set({ sampleId: corrected.id });
  expect(await scan('OLD-1')).toMatchObject([{ outcome: 'similar', offers: [{ code: 'NEW-7' }] }]);
  expect(await statusOf(corrected)).toBe('collected');
});

test('a look-up that has gone stale receives no sample, and nor does one for another tube', async () => {
  const [corrected, unscanned] = await Promise.all(['NEW-8', 'IDLE-1'].map(code => sample(code)));
  const known = new Map([
    ['OLD-8', corrected.id],
    ['IDLE-1', unscanned.id],
  ]);
  const receiving = new Operation(sampleCalls.receiveByCode, (input, actor) =>
    receiveByCode(input, actor, known)
  );
  const answers = await receiving.run(actorOf(lab.agent), request({ codes: ['OLD-8'] }));
  expect(answers).toMatchObject([{ outcome: 'similar', offers: [{ code: 'NEW-8' }] }]);
  expect([await statusOf(corrected), await statusOf(unscanned)]).toEqual([
    'collected',
    'collected',
  ]);
});

test('a tube scanned before and after its code is corrected counts once', async () => {
  const { id: sampleId } = await sample('TW-1');
  const log = scanLogOf(agent.session);
  await log.add(['TW-1']);
  const { patientName, testCodes } = await storedSample(sampleId);
  const details = { patientName, testCodes };
  await agent.call(sampleCalls.edit, request({ sampleId, seenVersion: 0, details, code: 'TW-7' }));
  await log.add(['TW-7']);
  expect(listOf(log)).toEqual(['TW-7 already']);
});

test('a box survives a restart with its unanswered scans, until it is finished', async () => {
  const [, second] = await Promise.all(['ES 000001', 'KP-2', 'KP-3'].map(code => sample(code)));
  const link = await openLink();
  const before = await openApp(lab.admin, { link });
  const { handset } = before;
  await scanLogOf(before.session).add(['ES 000001', 'TYPO-1', 'KP3']);
  link.cut();
  await scanLogOf(before.session).add(['KP-2']);
  expect([before.session.unsentCount(), await statusOf(second)]).toEqual([1, 'collected']);
  await before.kill();
  await link.close();

  const restarted = await openApp(lab.admin, { handset });
  await eventually(async () => expect(await statusOf(second)).toBe('received'));
  const log = scanLogOf(restarted.session);
  await log.remove('TYPO-1');
  await log.add(['KP-3'], 'KP3');
  expect(listOf(log)).toEqual(['KP-3 received', 'KP-2 received', 'ES 000001 received']);

  await log.finish(null, log.get().scans);
  await eventually(() =>
    expect([...handset.storage.entries.keys()].join()).not.toMatch('open-box')
  );
  await restarted.kill();
  const { session } = await openApp(lab.admin, { handset });
  expect((await until(scanLogOf(session), it => it.loaded)).scans).toEqual([]);
});
