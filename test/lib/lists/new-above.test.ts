import fc from 'fast-check';

import { newAbove } from '@/lib/lists/new-above';

/** A row for each letter. A capital is that row after a change. */
const rows = letters =>
  [...letters].map(it => ({ id: it.toLowerCase(), updatedAt: /[A-Z]/.test(it) ? 2 : 1 }));

test.each([
  ['rows that arrive above', 'xaybcde', '', 'xy'],
  ['a further page', 'abcdexy', '', ''],
  ['a row that arrives in view', 'abcxde', '', ''],
  ['rows that change where they are', 'ABCDE', '', ''],
  ['a row that changes and rises', 'Eabcd', '', 'e'],
  ['the row in view, as it rises', 'Cabde', 'a', 'ca'],
  ['a row that sinks', 'abdeC', '', ''],
  ['an arrival as the row in view leaves', 'xabde', '', 'x'],
  ['earlier news', 'xabcde', 'a', 'xa'],
  ['earlier news that has left', 'bcde', 'a', ''],
  ['a list with nothing of the last', 'xyz', '', ''],
])('with the third of five rows in view: %s', (_, after, unseen, expected) => {
  const change = { before: rows('abcde'), after: rows(after), place: 2, unseen: new Set(unseen) };
  expect(newAbove(change).rows.map(row => row.id)).toEqual([...expected]);
});

test.each([
  ['Cabde', true],
  ['abdeC', true],
  ['xabCde', false],
  ['Dabce', false],
  ['abde', false],
])('abcde becomes %s: that the third row has moved is %s', (after, moved) => {
  const change = { before: rows('abcde'), after: rows(after), place: 2, unseen: new Set() };
  expect(newAbove(change).firstInViewMoved).toBe(moved);
});

test('wherever rows arrive, those above the place are new and no others', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), fc.nat(), (arrivals, pick) => {
      const after = [...arrivals, false].map((arrived, at) => ({ id: String(at), arrived }));
      const before = after.filter(row => !row.arrived);
      const place = pick % before.length;
      expect(newAbove({ before, after, place, unseen: new Set() }).rows).toEqual(
        after.slice(0, after.indexOf(before[place])).filter(row => row.arrived)
      );
    })
  );
});
