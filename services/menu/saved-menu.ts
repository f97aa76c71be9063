import { chunk } from 'es-toolkit/array/chunk';
import { z } from 'zod';

import { positionSchema } from '@/lib/live/query';
import { labTestSchema, type LabTest } from '@/lib/menu/lab-test';
import { nextTurn } from '@/lib/slices';
import type { Mirror } from '@/services/storage/mirror';

import type { Cursor } from './pages';

const PART_SIZE = 500;

const headSchema = z.object({
  cursor: z.object({
    revision: z.number(),
    copying: z.object({ after: positionSchema.nullable() }).optional(),
  }),
  shelves: z.int().nonnegative(),
});
const shelfSchema = z.array(labTestSchema);

/** The menu on the phone, in shelves, so that a new page or price rewrites only its own. */
export function savedMenu(mirror: Mirror) {
  let onDisk: LabTest[][] = [];

  return {
    async load() {
      const head = await mirror.read('kept/menu', headSchema);
      if (!head) return null;
      // Checking the shelves shares no turn with the tap that asks for them, or with drawing them.
      await nextTurn();
      const { entries } = await mirror.readAll('kept/menu/', shelfSchema);
      await nextTurn();
      const shelves = Array.from({ length: head.shelves }, (_, at) =>
        entries.get(`kept/menu/${at}`)
      );
      if (!shelves.every(shelf => shelf !== undefined)) return null;
      onDisk = shelves;
      return { cursor: head.cursor, tests: shelves.flat() };
    },

    /** The cursor goes last, so a save that is cut short only has a page read again. */
    async save(tests: LabTest[], cursor: Cursor) {
      const shelves = chunk(tests, PART_SIZE);
      for (const [at, shelf] of shelves.entries()) {
        if (shelf.every((test, place) => test === onDisk[at]?.[place])) continue;
        await mirror.write(`kept/menu/${at}`, shelf);
        onDisk[at] = shelf;
      }
      await mirror.write('kept/menu', { cursor, shelves: shelves.length });
    },
  };
}
