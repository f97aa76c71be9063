import { delay } from 'es-toolkit/promise/delay';
import fc from 'fast-check';

import { clockOffset, offsetFrom, serverNow, stopwatch } from '@/lib/clock';
import { collectedJustNow, registrationFormSchema } from '@/lib/desk/registration-form';
import { createSignal } from '@/lib/signal';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { clockOf } from '@/services/session/clock';
import { createMirror } from '@/services/storage/mirror';
import { newHandset } from '@/test/support/handset';

jest.useFakeTimers();

const START = new Date(2026, 1, 7, 12).getTime();
const pass = jest.advanceTimersByTimeAsync;
let handset, serverTime, slept, clock;
const trueTime = () => START + stopwatch() + slept;
const setPhoneClock = wrongBy => jest.setSystemTime(trueTime() + wrongBy);
const error = () => Math.abs(serverNow() - trueTime());
const goOffline = () => serverTime.mockRejectedValue(new Error('No route'));

async function start() {
  clock?.stop();
  clockOffset.set(0);
  clock = clockOf({
    own: (_, create) => create(),
    mirror: createMirror(handset.storage, 'priya'),
    connection: { offline: createSignal(false) },
    ports: { ...handset, serverTime },
  });
  await pass(500);
}

beforeEach(() => {
  [handset, slept] = [newHandset(), 0];
  serverTime = jest.fn(() => delay(400).then(() => trueTime() - 200));
});

test.each([10 * MINUTE, -DAY, DAY])(
  "a phone that is %i ms out uses the server's time",
  async wrongBy => {
    setPhoneClock(wrongBy);
    await start();
    const { collectedAt } = registrationFormSchema.shape;
    expect(collectedAt.parse(collectedJustNow())).toBe(Math.floor(trueTime() / MINUTE) * MINUTE);
    expect(collectedAt.safeParse({ ...collectedJustNow(), clock: '12:09 pm' }).success).toBe(false);

    goOffline();
    await start();
    expect(error()).toBe(0);
  }
);

test('it asks once, then only at a wake, and tries again after a failure', async () => {
  setPhoneClock(0);
  await start();
  await pass(10 * MINUTE);
  expect(serverTime).toHaveBeenCalledTimes(1);
  serverTime.mockRejectedValueOnce(new Error('No route'));
  handset.network.wake();
  await pass(MINUTE);
  expect(serverTime).toHaveBeenCalledTimes(3);
});

test('offline, neither setting the clock nor sleeping moves the time', async () => {
  setPhoneClock(DAY);
  await start();
  goOffline();
  setPhoneClock(2 * DAY);
  await pass(2000);
  expect(error()).toBe(0);

  handset.network.setOnScreen(false);
  slept = HOUR;
  setPhoneClock(2 * DAY);
  handset.network.setOnScreen(true);
  expect(error()).toBe(0);
  await expect(clock.confirm()).rejects.toBeDefined();
});

test('a cold start is allowed for, and then asked again', async () => {
  setPhoneClock(-DAY);
  serverTime.mockImplementationOnce(() => delay(20_000).then(trueTime));
  await start();
  await pass(19_600);
  expect(error()).toBeLessThanOrEqual(1000);
  expect(serverTime).toHaveBeenCalledTimes(2);
});

test('an offset is never out by more than the round trip and a second, and a right one stays', () => {
  const [offset, leg] = [fc.integer({ min: -DAY, max: DAY }), fc.nat(30_000)];
  fc.assert(
    fc.property(offset, offset, leg, leg, (right, known, out, back) => {
      const learn = from => {
        clockOffset.set(from);
        return offsetFrom(Date.now() + right - back, out + back);
      };
      expect(Math.abs(learn(known) - right)).toBeLessThanOrEqual(out + back + 1000);
      expect(learn(right)).toBe(right);
    })
  );
});
