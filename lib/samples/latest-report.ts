import { z } from 'zod';

import { time } from '@/lib/fields';

/** The latest version, kept on its sample so that one listener follows both. */
export const latestReportSchema = z.object({
  plainPath: z.string(),
  /** The plain path again where there was no letterhead to stamp. */
  letterheadPath: z.string(),
  publishedAt: time,
  version: z.number().int(),
  withdrawnReason: z.string().nullable(),
  /** The newest version that the client downloaded or handed to the share sheet. */
  sharedVersion: z.number().nullable(),
});

export type LatestReport = z.infer<typeof latestReportSchema>;
