import { describeLosses } from '@/lib/outbox/losses';
import { createSignal } from '@/lib/signal';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { lossesOf } from '@/services/outbox/losses';
import { bareSession } from '@/test/support/bare-session';
import { newHandset } from '@/test/support/handset';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const settle = () => jest.advanceTimersByTimeAsync(0);

const noNetwork = () => Promise.reject(new Error('offline'));
const knowsNone = async (_, { scans }) => ({
  answers: scans.map(() => ({ outcome: 'unknown' })),
  opens: [],
});
let ids = 0;

async function signIn(storage, call = noNetwork) {
  const session = Object.assign(bareSession({ storage, newId: () => `r${++ids}` }, { id: 'u' }), {
    call: jest.fn(call),
    connection: { offline: createSignal(false) },
  });
  const log = scanLogOf(session);
  await settle();
  return { session, log };
}

test('unanswered scans outlast a forced sign-out, count as unsent, and go as the same request', async () => {
  const { storage } = newHandset();
  const before = await signIn(storage);
  await before.log.add(['LV-1', 'LV-2']);
  await before.session.mirror.wipe({ keepUnsent: true });
  expect((await signIn(storage)).log.unsentCount()).toBe(2);

  jest.setSystemTime(Date.now() + 60_000);
  const back = await signIn(storage, knowsNone);
  expect(back.session.call.mock.calls).toEqual(before.session.call.mock.calls);
  expect(back.log.unsentCount()).toBe(0);
});

test('a dropped call is made again by itself, though the phone never seemed offline', async () => {
  const { session, log } = await signIn(newHandset().storage, knowsNone);
  session.call.mockImplementationOnce(noNetwork);
  await log.add(['LV-1']);
  expect(log.unsentCount()).toBe(1);
  await jest.runOnlyPendingTimersAsync();
  expect(log.unsentCount()).toBe(0);
});

test('the 300th scan writes no more to the phone than the second', async () => {
  const { storage } = newHandset();
  const { log } = await signIn(storage, knowsNone);
  const writes = jest.spyOn(storage, 'multiSet');
  async function entriesWritten(codes) {
    writes.mockClear();
    await log.add(codes).then(settle);
    return writes.mock.calls.flatMap(([pairs]) => pairs).length;
  }
  await entriesWritten(['LV-1']);
  const second = await entriesWritten(['LV-2']);
  await entriesWritten(Array.from({ length: 297 }, (_, n) => `X-${n}`));
  expect(await entriesWritten(['LV-300'])).toBe(second);
});

test('each box keeps its own scans, and finishing one spares a scan made meanwhile', async () => {
  const { storage } = newHandset();
  const { log } = await signIn(storage, knowsNone);
  for (const boxId of ['A', 'B']) await log.open(boxId).then(() => log.add(['LV-1']));
  const [inB] = log.get().scans;
  await log.add(['LV-2']);
  await log.finish('B', [inB]).then(settle);
  expect((await signIn(storage)).log.get()).toMatchObject({
    boxId: 'B',
    scans: [
      { id: 'LV-2', boxId: 'B' },
      { id: 'LV-1', boxId: 'A' },
    ],
  });
});

test('a damaged scan takes no other with it, and is told of until that is acknowledged', async () => {
  const { storage } = newHandset();
  await (await signIn(storage)).log.add(['LV-1', 'LV-2']).then(settle);
  for (const [key, text] of storage.entries) {
    if (text.includes('LV-1')) storage.entries.set(key, text.slice(0, 20));
  }

  expect((await signIn(storage)).log.get().scans).toMatchObject([{ id: 'LV-2' }]);
  const losses = lossesOf((await signIn(storage)).session);
  expect(describeLosses(losses.get()).message).toMatch('Scan its tubes again');
  await losses.acknowledge(losses.get());
  expect(lossesOf((await signIn(storage)).session).get()).toEqual([]);
});
