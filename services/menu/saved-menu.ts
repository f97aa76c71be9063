import { chunk } from 'es-toolkit/array/chunk';
import { z } from 'zod';

import { positionSchema } from '@/lib/live/query';
import { labTestSchema, type LabTest } from '@/lib/menu/lab-test';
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
      const shelves = await Promise.all(
        Array.from({ length: head.shelves }, (_, at) => mirror.read(`kept/menu/${at}`, shelfSchema))
      );
      if (!shelves.every(shelf => shelf !== null)) return null;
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
