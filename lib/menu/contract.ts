import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id, requiredText } from '@/lib/fields';

import { labTestSchema } from './lab-test';

export const IMPORT_BATCH = 400;

export const menuCalls = defineCalls('menu', {
  /** `seen` is the test as the admin opened it, or null for a new one. */
  saveTest: action(
    'editMenu',
    z.object({ test: labTestSchema, seen: labTestSchema.nullable() })
  ).returns(),

  /** One batch of an import of `total` tests, of which `sent` went before it. */
  importTests: action(
    'editMenu',
    z.object({
      importId: id,
      fileName: requiredText(255, 'The file has no name.'),
      sent: z.number().int().nonnegative(),
      total: z.number().int().positive(),
      tests: z.array(labTestSchema).min(1).max(IMPORT_BATCH),
    })
  ).returns(),
});
