import fc from 'fast-check';
import { z } from 'zod';

import { savedStore } from '@/services/live/saved-store';
import { createMirror } from '@/services/storage/mirror';
import { memoryStorage } from '@/test/support/handset';

const source = {
  name: 'rows',
  schema: z.object({ id: z.string(), updatedAt: z.number() }),
  keep: 32,
};
const WHOLE = [{ orderBy: [], last: null, complete: true }];
const byId = rows => [...rows].sort((a, b) => a.id.localeCompare(b.id));

const ids = fc.subarray([...'abcdefghij'], { maxLength: 4 });
const mishap = fc.constantFrom(null, null, 'kill', 'damage', 'loss', 'full', 'restart');
const step = fc.record({ change: ids, remove: ids, mishap, luck: fc.nat() });

test('whatever befalls the mirror, its rows and extents are right for its cursor', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async steps => {
      const storage = memoryStorage();
      const { multiSet } = storage;
      const open = () => savedStore(createMirror(storage, 'u1'), source);
      const rowsAt = [[]];
      let saved = open();
      let unharmed = true;

      for (const { change, remove, mishap: what, luck } of steps) {
        const now = rowsAt.length;
        const rows = [
          ...rowsAt.at(-1).filter(({ id }) => ![...change, ...remove].includes(id)),
          ...change.map(id => ({ id, updatedAt: now })),
        ];
        rowsAt.push(rows);

        // On iOS each entry is a file, so a kill can leave any of them unwritten.
        if (what === 'kill')
          storage.multiSet = all => multiSet(all.filter((_, n) => (luck >> n) & 1));
        if (what === 'full') storage.capacity = 0;
        const cursors = { changes: now, removals: now };
        await saved.write({ rows, unchecked: [], extents: WHOLE, cursors, counts: [] });
        Object.assign(storage, { multiSet, capacity: Infinity });
        const [key, text] = [...storage.entries][luck % storage.entries.size] ?? [];
        if (key && what === 'damage') storage.entries.set(key, text.slice(0, text.length / 2));
        if (what === 'loss') storage.entries.delete(key);
        unharmed &&= what === null || what === 'restart';

        const restarted = open();
        const found = await restarted.read();
        if (unharmed) expect(found).toMatchObject({ cursors, extents: WHOLE });
        const truth = rowsAt[found?.cursors.changes ?? 0];
        expect(truth).toEqual(expect.arrayContaining(found?.rows ?? []));
        if (found?.extents.length) expect(byId(found.rows)).toEqual(byId(truth));
        if (what === 'kill' || what === 'restart') [saved, unharmed] = [restarted, true];
      }
    }),
    { numRuns: 100 }
  ));
