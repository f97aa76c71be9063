import { z } from 'zod';

import { time } from '@/lib/fields';
import { reportPartSchema } from '@/lib/samples/report-part';

/** One PDF that a sample has had. */
export const reportSchema = reportPartSchema
  .pick({
    plainPath: true,
    letterheadPath: true,
    publishedAt: true,
    version: true,
    testCodes: true,
    preliminary: true,
  })
  .extend({
    id: z.string(),
    sampleId: z.string(),
    /** Null for a version that was replaced before the sample moved: it is left to staff. */
    clientAccountId: z.string().nullable(),
  });

export type Report = z.infer<typeof reportSchema>;

export const letterheadSchema = z.object({
  id: z.string(),
  imagePath: z.string(),
  /** A specimen report with this letterhead on it. */
  previewPath: z.string(),
  activeFrom: time,
});
