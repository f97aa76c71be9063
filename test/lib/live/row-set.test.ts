import fc from 'fast-check';

import { RowSet } from '@/lib/live/row-set';
import { addNextPage, listOf } from '@/test/support/live';

const view = { where: [['open', '==', true]], orderBy: [['rank', 'desc']] };

const row = fc.record({
  id: fc.constantFrom(...'abcdefghijkl'),
  rank: fc.nat(4),
  open: fc.boolean(),
});
const operation = fc.oneof(
  row.map(write => ({ write })),
  row.map(({ id }) => ({ remove: id })),
  row.map(({ id }) => ({ pin: id })),
  fc.array(row).map(missed => ({ missed })),
  fc.nat(8).map(keep => ({ restart: { keep } })),
  fc.nat(4).map(keep => ({ trim: { keep } })),
  fc.constant({ toggle: true }),
  { arbitrary: fc.constant({ page: true }), weight: 3 }
);

test("through pages, changes, gaps, trims and restarts, a view is the start of the server's list", () => {
  fc.assert(
    fc.property(
      fc.array(row, { minLength: 8 }),
      fc.array(operation, { maxLength: 40, size: 'max' }),
      (history, operations) => {
        let clock = 0;
        const server = new Map();
        const store = it => server.set(it.id, { ...it, updatedAt: ++clock }).get(it.id);
        history.forEach(store);
        let phone = new RowSet();
        let close = phone.open(view);

        for (const { write, remove, pin, missed, restart, trim, toggle, page } of operations) {
          if (write) phone.put(store(write));
          if (remove && server.delete(remove)) phone.remove(remove, ++clock);
          if (pin) phone.pin(pin);
          missed?.forEach(store);
          if (missed) phone.markGap(true);
          if (trim) phone.trim(trim.keep);
          if (toggle) close = close ? close() : phone.open(view);
          if (restart) {
            const saved = JSON.parse(JSON.stringify(phone.save(restart.keep)));
            phone = new RowSet();
            close = phone.open(view);
            phone.load(saved);
          }
          if (page) addNextPage(phone, view, server.values(), 2);

          if (!phone.extents.get(view) || phone.extents.isRechecking(view)) continue;
          const [shown, truth] = [phone.select(view), listOf(server.values(), view)];
          const length = phone.extents.isComplete(view) ? Infinity : shown.length;
          expect(shown).toEqual(truth.slice(0, length));
        }
      }
    ),
    { numRuns: 300 }
  );
});

const ranked = (from, count, updatedAt = 1) =>
  Array.from({ length: count }, (_, n) => ({
    id: `r${from + n}`,
    rank: from + n,
    open: true,
    updatedAt,
  }));

function scrolled(server, count) {
  const rows = new RowSet();
  rows.open(view);
  addNextPage(rows, view, server, count);
  return rows;
}

test('after a gap, a list keeps each row until a page has passed its place', () => {
  const old = ranked(0, 10);
  const rows = scrolled(old, 6);
  const before = rows.select(view);
  const server = [...old.filter(it => it.id !== 'r7'), ...ranked(10, 2, 2)];
  rows.markGap(true);

  const steps = [];
  while (rows.extents.isRechecking(view)) {
    rows.trim(0);
    addNextPage(rows, view, server, 2);
    steps.push(rows.select(view).map(it => it.rank));
  }
  expect(steps).toEqual([
    [11, 10, 9, 8, 7, 6, 5, 4],
    [11, 10, 9, 8, 7, 6, 5, 4],
    [11, 10, 9, 8, 6, 5, 4],
    [11, 10, 9, 8, 6, 5, 4, 3],
  ]);
  expect(rows.select(view).filter(it => before.includes(it))).toHaveLength(5);
  rows.trim(100);
  expect(rows.get('r7')).toBeUndefined();
});

test('a list that thousands of new rows have buried is not read down to its old place', () => {
  const rows = scrolled(ranked(0, 100), 50);
  rows.markGap(true);
  while (rows.extents.isRechecking(view)) addNextPage(rows, view, ranked(0, 3000), 50);
  expect(rows.select(view)).toEqual(listOf(ranked(0, 3000), view).slice(0, 650));
});

test('an open list that only ever grows lets go of its far end', () => {
  const rows = scrolled([], 30);
  ranked(0, 5000).forEach(it => rows.put({ ...it, updatedAt: it.rank }));
  rows.trim(600);
  expect([rows.all().length, rows.select(view).length]).toEqual([600, 600]);
  expect(rows.extents.isComplete(view)).toBe(false);
});

test('a page that no longer meets its list leaves no hole in it', () => {
  const rows = scrolled(ranked(0, 10), 2);
  rows.put(ranked(0, 1)[0]);
  rows.addPage(view, { after: [1, 'r1'], last: [0, 'r0'], size: 1, complete: true });
  expect(rows.select(view).map(it => it.rank)).toEqual([9, 8]);
});

test('a late copy or an old removal never undoes a newer change', () => {
  const rows = new RowSet();
  rows.put({ id: 'a', updatedAt: 5 });
  expect([rows.put({ id: 'a', updatedAt: 4 }), rows.remove('a', 4)]).toEqual([false, false]);
  expect(rows.all()).toEqual([{ id: 'a', updatedAt: 5 }]);
  expect([rows.remove('a', 6), rows.put({ id: 'a', updatedAt: 5 })]).toEqual([true, false]);
});

test('a list with an end is complete once its pages pass that end', () => {
  const rows = new RowSet();
  const due = { orderBy: [['rank', 'asc']] };
  addNextPage(rows, due, ranked(1, 9), 3);
  expect(rows.select({ ...due, upTo: 2 })).toHaveLength(2);
  expect([2, 3].map(upTo => rows.extents.isComplete({ ...due, upTo }))).toEqual([true, false]);
});

test('a search keeps its old matches through a trim, and is read again once they are let go', () => {
  const search = {
    where: [['searchKeys', 'array-contains', 'old']],
    orderBy: view.orderBy,
    matches: ({ id }) => id === 'old',
  };
  const rows = new RowSet();
  const crowdOut = () => {
    for (let n = 1; n < 20; n++) rows.put({ id: `new${n}`, rank: n, updatedAt: n });
    rows.trim(4);
  };
  const read = () => {
    rows.put({ id: 'old', rank: 0, updatedAt: 0 });
    rows.addPage(search, { after: null, last: [0, 'old'], size: 1, complete: true });
  };

  const close = rows.open(search);
  read();
  crowdOut();
  expect([rows.select(search).length, rows.extents.isComplete(search)]).toEqual([1, true]);
  close();
  read();
  crowdOut();
  expect([rows.select(search).length, rows.extents.isComplete(search)]).toEqual([0, false]);
});
