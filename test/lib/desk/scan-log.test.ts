import { delay } from 'es-toolkit/promise/delay';

import { describeLosses } from '@/lib/outbox/losses';
import { createSignal } from '@/lib/signal';
import { scanLogOf } from '@/services/desk/scan-log';
import { lossesOf } from '@/services/outbox/losses';
import { bareSession } from '@/test/support/bare-session';
import { newHandset } from '@/test/support/handset';

const noNetwork = () => Promise.reject(new Error('offline'));
let ids = 0;

async function signIn(storage, call = noNetwork) {
  const session = Object.assign(bareSession({ storage, newId: () => `r${++ids}` }, { id: 'u' }), {
    call: jest.fn(call),
    connection: { offline: createSignal(false) },
  });
  const log = scanLogOf(session);
  await delay(0);
  return { session, log };
}

test('unanswered scans outlast a forced sign-out, count as unsent, and go as the same request', async () => {
  const { storage } = newHandset();
  const before = await signIn(storage);
  await before.log.add(['LV-1', 'LV-2']);
  await before.session.mirror.wipe({ keepUnsent: true });
  expect((await signIn(storage)).log.unsentCount()).toBe(2);

  const back = await signIn(storage, async (_, { codes }) =>
    codes.map(() => ({ outcome: 'unknown' }))
  );
  expect(back.session.call.mock.calls).toEqual(before.session.call.mock.calls);
  expect(back.log.unsentCount()).toBe(0);
});

test('a damaged box is told of at every start until that is acknowledged', async () => {
  const { storage } = newHandset();
  await (await signIn(storage)).log.add(['LV-1']);
  await delay(0);
  storage.entries.forEach((text, key) => storage.entries.set(key, text.slice(0, 20)));

  await signIn(storage);
  const losses = lossesOf((await signIn(storage)).session);
  expect(describeLosses(losses.get()).message).toMatch('Scan its tubes again');
  await losses.acknowledge(losses.get());
  expect(lossesOf((await signIn(storage)).session).get()).toEqual([]);
});
