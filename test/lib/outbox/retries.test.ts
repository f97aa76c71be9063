import { AppError } from '@/lib/errors';
import { createSignal } from '@/lib/signal';
import { HOUR } from '@/lib/time';
import { createMirror } from '@/services/mirror';
import { outboxOf } from '@/services/outbox/outbox';
import { newHandset } from '@/test/support/handset';

jest.useFakeTimers();

/** An outbox with one item, after an hour in which every try has failed this way. */
async function failingWith(kind) {
  const [handset, offline] = [newHandset(), createSignal(true)];
  const session = {
    user: { id: 'priya' },
    ports: handset,
    mirror: createMirror(handset.storage, 'priya'),
    connection: { offline },
    own: (_, create) => create(),
  };
  const send = jest.fn().mockRejectedValue(new AppError(kind));
  const outbox = outboxOf(session, { name: 'notes', laneOf: () => 'all', send });
  await outbox.add({ id: 'a' });
  await jest.advanceTimersByTimeAsync(HOUR);
  return { outbox, send, offline, handset };
}

test.each(['offline', 'signed_out'])(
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

test('a discard that cannot be stored says so, since a restart would send the item', async () => {
  const { outbox, handset } = await failingWith('offline');
  handset.storage.capacity = 0;
  await expect(outbox.discard({ id: 'a' })).rejects.toThrow('out of space');
  expect(outbox.unsentCount()).toBe(1);
});
