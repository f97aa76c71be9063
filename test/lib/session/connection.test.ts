import { enableNetwork, onSnapshot } from 'firebase/firestore';

import { listen } from '@/services/live/listen';
import { createConnection } from '@/services/session/connection';
import { createMirror } from '@/services/storage/mirror';
import { newHandset } from '@/test/support/handset';

jest.mock('firebase/firestore', () => ({
  disableNetwork: async () => {},
  enableNetwork: jest.fn(),
  doc: () => 'heartbeat',
  onSnapshot: jest.fn(),
}));
jest.useFakeTimers();

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const beats = () => onSnapshot.mock.calls.filter(([target]) => target === 'heartbeat').length;

let connection, network, roundTrip;
beforeEach(async () => {
  jest.resetAllMocks();
  roundTrip = 0;
  onSnapshot.mockImplementation((target, _, onNext) => {
    if (target !== 'heartbeat') return () => {};
    let answer;
    const ask = () => {
      clearTimeout(answer);
      answer = setTimeout(() => onNext({ metadata: { fromCache: false } }), roundTrip * 1000);
    };
    ask();
    // A restart loses the answer that was on its way.
    enableNetwork.mockImplementation(ask);
    return () => enableNetwork.mockImplementation(() => {});
  });
  const handset = newHandset();
  ({ network } = handset);
  connection = createConnection(network, {}, createMirror(handset.storage, 'priya'));
  await pass(0);
});
afterEach(() => {
  connection.stop();
  jest.clearAllTimers();
});

test('a listener that is never answered restarts the connection, less often each time', async () => {
  const restartsAfter = async seconds => {
    await pass(seconds);
    return enableNetwork.mock.calls.length;
  };
  const listener = {};
  connection.awaitingServer(listener);
  expect([await restartsAfter(18), await restartsAfter(1), await restartsAfter(60)]).toEqual([
    0, 1, 2,
  ]);
  connection.heardFromServer(listener);
  expect([connection.offline.get(), await restartsAfter(3600)]).toEqual([false, 2]);
});

test('a silent link is offline within 30 seconds, and dated by the last answer', async () => {
  await pass(20.5);
  const stalledAt = Date.now();
  roundTrip = 9999;
  await pass(29);
  expect(connection.offline.get()).toBe(true);
  await pass(600);
  expect(Math.round((stalledAt - connection.lastOnlineAt.get()) / 100)).toBe(5);
});

test('an idle hour costs 180 beats on screen, and none off it or while news flows', async () => {
  await pass(3599);
  expect(beats()).toBe(180);
  network.setOnScreen(false);
  await pass(3600);
  expect(beats()).toBe(180);
  network.setOnScreen(true);
  expect(beats()).toBe(181);
  for (let news = 0; news < 10; news++) await pass(15).then(() => connection.heardFromServer({}));
  expect(beats()).toBe(181);
});

test('a slow link is never offline, and one slower than the first restart is not for good', async () => {
  const states = [];
  connection.offline.subscribe(() => states.push(connection.offline.get()));
  roundTrip = 7;
  await pass(270);
  expect(states).toEqual([]);
  roundTrip = 40;
  await pass(120);
  expect(states).toEqual([true, false]);
});

test.each([
  ['a write', { hasPendingWrites: true }, 'added'],
  ['a deletion', {}, 'removed'],
])("%s of the phone's own does not pass for word from the server", async (_, metadata, type) => {
  roundTrip = 9999;
  listen({ connection }, 'quotes', () => {});
  const onNext = onSnapshot.mock.lastCall[2];
  for (let writes = 0; writes < 6; writes++) {
    onNext({ metadata, docChanges: () => [{ type }] });
    await pass(5);
  }
  expect(connection.offline.get()).toBe(true);
});
