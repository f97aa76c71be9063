import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { AppError } from '@/lib/errors';
import { signOutWarning } from '@/lib/outbox/sign-out-warning';
import { createSignal } from '@/lib/signal';
import { HOUR } from '@/lib/time';
import { outboxOf } from '@/services/outbox/outbox';
import { createMirror } from '@/services/storage/mirror';
import { newHandset } from '@/test/support/handset';

jest.useFakeTimers();

function start(handset, offline, kind) {
  const session = {
    user: { id: 'priya' },
    ports: handset,
    mirror: createMirror(handset.storage, 'priya'),
    connection: { offline },
    own: (_, create) => create(),
  };
  const outbox = outboxOf(session, {
    name: 'notes',
    schema: z.object({ id: z.string() }),
    laneOf: () => 'all',
    ...kind,
  });
  function kill() {
    session.ended = true;
    outbox.stop();
  }
  return { outbox, kill };
}

/** An outbox with one item, after an hour offline in which every try has failed this way. */
async function failingWith(kind, takeBack) {
  const [handset, offline] = [newHandset(), createSignal(true)];
  const send = jest.fn().mockRejectedValue(new AppError(kind));
  const { outbox, kill } = start(handset, offline, { send, takeBack });
  await outbox.add({ id: 'a' }, [new Uint8Array(1)]);
  await jest.advanceTimersByTimeAsync(HOUR);
  return { outbox, kill, send, offline, handset };
}

test.each(['offline', 'signed_out', 'locked'])(
  '%s is waited out, and a reconnect ends the wait',
  async kind => {
    const { outbox, send, offline } = await failingWith(kind);
    expect(outbox.get()).toMatchObject([{ failure: null }]);
    send.mockResolvedValue();
    offline.set(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(outbox.get()).toEqual([]);
  }
);

test.each([
  ['unexpected', 5],
  ['invalid', 1],
])('%s fails the item at try %i', async (kind, tries) => {
  const { outbox, send } = await failingWith(kind);
  expect(send).toHaveBeenCalledTimes(tries);
  expect(outbox.get()).toMatchObject([{ failure: new AppError(kind).message }]);
});

test('an item that no screen shows is never given up, even if it was stored as failed', async () => {
  const { kill, send, offline, handset } = await failingWith('unexpected');
  kill();
  const { outbox } = start(handset, offline, { send, keepsTrying: true });
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  send.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(outbox.get()).toEqual([]);
});

test('an item that a sign-out overtakes is refused, and leaves no file', async () => {
  const handset = newHandset();
  const { outbox, kill } = start(handset, createSignal(false), {});
  const adding = outbox.add({ id: 'a' }, [new Uint8Array(1)]);
  kill();
  await expect(adding).rejects.toMatchObject({ kind: 'signed_out' });
  expect(handset.device.files.contents.size).toBe(0);
});

test('stored items that could not be read at first are read again, and go first', async () => {
  const { kill, send, handset } = await failingWith('offline');
  kill();
  send.mockReset();
  jest.spyOn(handset.storage, 'multiGet').mockRejectedValueOnce(new Error('busy'));
  start(handset, createSignal(false), { send }).outbox.add({ id: 'b' });
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(send.mock.calls.map(([, { id }]) => id)).toEqual(['a', 'b']);
});

test('a discard that cannot be stored says so, since a restart would send the item', async () => {
  const { outbox, handset } = await failingWith('offline');
  handset.storage.capacity = 0;
  await expect(outbox.discard({ id: 'a' })).rejects.toThrow('out of space');
  expect(outbox.unsentCount()).toBe(1);
});

test('tries are rare while the phone knows that it is offline', async () => {
  const { send } = await failingWith('offline');
  expect(send.mock.calls.length).toBeLessThan(10);
});

test('a discarded item is taken back through failures and a restart, out of sight', async () => {
  const takeBack = jest.fn().mockRejectedValue(new AppError('unexpected'));
  const { outbox, kill, send, offline, handset } = await failingWith('offline', takeBack);
  await outbox.discard({ id: 'a' });
  expect([outbox.get(), outbox.unsentCount()]).toEqual([[], 0]);
  expect(handset.device.files.contents.size).toBe(0);
  send.mockReset();
  await outbox.add({ id: 'b' });
  await jest.advanceTimersByTimeAsync(HOUR);
  kill();

  takeBack.mockReset();
  start(handset, offline, { send, takeBack });
  await jest.advanceTimersByTimeAsync(HOUR);
  const idsGivenTo = ({ mock }) => mock.calls.map(([, { id }]) => id);
  expect([idsGivenTo(takeBack), idsGivenTo(send)]).toEqual([['a'], ['b']]);
  expect(handset.storage.entries.size).toBe(0);
});

test('signing out asks first until a discarded item has been taken back', async () => {
  const takeBack = jest.fn().mockRejectedValue(new AppError('offline'));
  const { outbox } = await failingWith('offline', takeBack);
  const warning = () => signOutWarning(outbox.unsentCount(), outbox.isTakingBack());
  expect(warning().title).toBe('Sign out with 1 unsent item?');
  await outbox.discard({ id: 'a' });
  expect(warning().message).toMatch(/you discarded/);
  takeBack.mockReset();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(warning()).toBeNull();
});

test('an item discarded while it is being sent is taken back after that try', async () => {
  const takeBack = jest.fn();
  const send = () => delay(2 * HOUR);
  const { outbox } = start(newHandset(), createSignal(false), { send, takeBack });
  await outbox.add({ id: 'a' });
  await outbox.discard({ id: 'a' });
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(takeBack).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(takeBack).toHaveBeenCalledTimes(1);
});

test('only the first try keeps the screen on', async () => {
  const letSleep = jest.fn();
  const handset = { ...newHandset(), keepAwake: jest.fn(() => letSleep) };
  const send = jest.fn().mockRejectedValue(new AppError('offline'));
  await start(handset, createSignal(true), { send }).outbox.add({ id: 'a' });
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(send.mock.calls.length).toBeGreaterThan(2);
  expect(handset.keepAwake).toHaveBeenCalledTimes(1);
  expect(letSleep).toHaveBeenCalledTimes(1);
});
