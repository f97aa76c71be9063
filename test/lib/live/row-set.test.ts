import fc from 'fast-check';

import { RowSet } from '@/lib/live/row-set';

const view = { where: [['open', '==', true]], orderBy: [['rank', 'desc']] };
const inOrder = (a, b) => b.rank - a.rank || (a.id < b.id ? 1 : -1);

const row = fc.record({
  id: fc.constantFrom(...'abcdefghijkl'),
  rank: fc.nat(4),
  open: fc.boolean(),
});
const operation = fc.oneof(
  row.map(write => ({ write })),
  row.map(({ id }) => ({ remove: id })),
  fc.nat(8).map(keep => ({ keep })),
  fc.constant({ page: true })
);

test("through pages, changes, removals and trims, a view is the start of the server's list", () => {
  fc.assert(
    fc.property(
      fc.array(row, { minLength: 8 }),
      fc.array(operation, { maxLength: 30, size: 'max' }),
      (history, operations) => {
        let clock = 0;
        const server = new Map(history.map(it => [it.id, { ...it, updatedAt: ++clock }]));
        const truth = () => [...server.values()].filter(it => it.open).sort(inOrder);
        const phone = new RowSet();

        for (const { write, remove, keep, page } of operations) {
          if (write)
            phone.put(server.set(write.id, { ...write, updatedAt: ++clock }).get(write.id));
          if (remove && server.delete(remove)) phone.remove(remove, ++clock);
          if (keep !== undefined) phone.load(JSON.parse(JSON.stringify(phone.save(keep))));
          if (page) {
            const [rank, id] = phone.extent(view)?.last ?? [Infinity, ''];
            const next = truth()
              .filter(it => it.id !== id || it.rank !== rank)
              .filter(it => inOrder({ rank, id }, it) < 0)
              .slice(0, 2);
            phone.addPage(view, next, next.length < 2);
          }
          if (!phone.extent(view)) continue;
          const shown = phone.select(view);
          expect(shown).toEqual(phone.isComplete(view) ? truth() : truth().slice(0, shown.length));
        }
      }
    )
  );
});

test('a late copy or an old removal never undoes a newer change', () => {
  const rows = new RowSet();
  rows.put({ id: 'a', updatedAt: 5 });
  expect([rows.put({ id: 'a', updatedAt: 4 }), rows.remove('a', 4)]).toEqual([false, false]);
  expect(rows.all()).toEqual([{ id: 'a', updatedAt: 5 }]);
});

test('a list with an end is complete once its pages pass that end', () => {
  const rows = new RowSet();
  const due = { orderBy: [['dueAt', 'asc']] };
  rows.addPage(
    due,
    [1, 2, 3].map(dueAt => ({ id: `r${dueAt}`, dueAt, updatedAt: 1 })),
    false
  );
  expect(rows.select({ ...due, upTo: 2 })).toHaveLength(2);
  expect([2, 3].map(upTo => rows.isComplete({ ...due, upTo }))).toEqual([true, false]);
});
