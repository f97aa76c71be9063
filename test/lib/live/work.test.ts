import { range } from 'es-toolkit/math/range';
import { z } from 'zod';

import { nextTurn } from '@/lib/slices';
import { busyDesk } from '@/test/support/busy-desk';
import { newSample } from '@/test/support/sample';

/** How many fields of rows are read to show one change, and then to save it. */
async function workAfter(seen) {
  let fieldsRead = 0;
  const { store, change } = await busyDesk(seen);
  const counting = { get: (row, field) => (fieldsRead++, row[field]) };
  for (const row of store.rows.all())
    store.rows.put(new Proxy({ ...row, updatedAt: row.updatedAt + 0.5 }, counting));
  await store.save();

  fieldsRead = 0;
  change(1);
  const showing = fieldsRead;
  await store.save();
  return { showing, saving: fieldsRead - showing, rows: store.rows.all().length };
}

test('a Desk that has seen 20,000 rows does the same work for a change as at 600', async () => {
  const [early, full, late] = await Promise.all([600, 2000, 20_000].map(workAfter));
  // A few binary searches. One look at each of 600 rows would be three times as much.
  expect(Math.max(early.showing, late.showing)).toBeLessThan(200);
  // A save looks over the rows in memory, whose number has stopped growing by 2,000.
  expect(late.rows).toBeLessThan(1100);
  expect(late.saving).toBeLessThan(full.saving * 1.2);
});

test('one changed sample writes a small part of the mirror, and no change writes nothing', async () => {
  const { store, storage, change } = await busyDesk(600);
  const sizeOf = pairs => [...pairs].reduce((sum, [, text]) => sum + text.length, 0);
  const written = jest.spyOn(storage, 'multiSet');
  await store.save();
  expect(written).not.toHaveBeenCalled();

  for (let round = 0; round < 100; round++) {
    change(round);
    await store.save();
  }
  const largest = Math.max(...written.mock.calls.map(([pairs]) => sizeOf(pairs)));
  expect(written).toHaveBeenCalledTimes(100);
  expect(largest).toBeLessThan(sizeOf(storage.entries) / 25);
});

test('a short answer shows at once, and long ones together at the next turn', async () => {
  const { store, lists } = await busyDesk(0);
  store.source.schema = z.any();
  const awaited = () => lists[0].get().rows.length;
  const answer = (from, to) =>
    store.applyChanges(
      range(from, to).map(n => ({ id: `s${n}`, data: () => newSample() })),
      false
    );

  answer(0, 1);
  expect(awaited()).toBe(1);
  answer(1, 11);
  answer(11, 12);
  expect(awaited()).toBe(1);
  await nextTurn();
  expect(awaited()).toBe(12);
  answer(12, 13);
  expect(awaited()).toBe(13);
});
