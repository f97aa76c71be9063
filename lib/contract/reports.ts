import { z } from 'zod';

import { mediaPathSchema } from '@/lib/media/paths';
import type { ReportMatch } from '@/lib/samples/report-batch';
import { id, optionalText } from '@/lib/schemas/fields';

import { action, ADMINS, defineCalls, STAFF } from './define';
import { MAX_REASON } from './samples';

export const reportCalls = defineCalls('reports', {
  /** With a doubt, nothing was published: the agent must look, and send `confirmed`. */
  publish: action(
    STAFF,
    z.object({
      sampleId: id,
      path: mediaPathSchema,
      seenVersion: z.number().int().nonnegative(),
      reason: optionalText(MAX_REASON),
      confirmed: z.boolean(),
    })
  ).returns<{ doubt: string | null }>(),

  /** The samples that an uploaded PDF names, in its text and in its file name. */
  match: action(
    STAFF,
    z.object({ path: mediaPathSchema, fileName: z.string().max(300) })
  ).returns<ReportMatch>(),

  previewLetterhead: action(ADMINS, z.object({ imagePath: mediaPathSchema })).returns<{
    previewPath: string;
  }>(),

  activateLetterhead: action(
    ADMINS,
    z.object({ imagePath: mediaPathSchema, previewPath: mediaPathSchema })
  ).returns(),
});
