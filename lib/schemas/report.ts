import { z } from 'zod';

import { time } from './fields';

export const reportSchema = z.object({
  id: z.string(),
  sampleId: z.string(),
  clientAccountId: z.string(),
  plainPath: z.string(),
  /** The plain path again where there was no letterhead to stamp. */
  letterheadPath: z.string(),
  publishedAt: time,
  version: z.number().int(),
});

export type Report = z.infer<typeof reportSchema>;

/** The latest version, kept on its sample so that one listener follows both. */
export const latestReportSchema = reportSchema
  .pick({ plainPath: true, letterheadPath: true, publishedAt: true, version: true })
  .extend({
    withdrawnReason: z.string().nullable(),
    /** The newest version that the client downloaded or handed to the share sheet. */
    sharedVersion: z.number().nullable(),
  });

export type LatestReport = z.infer<typeof latestReportSchema>;

export const letterheadSchema = z.object({
  id: z.string(),
  imagePath: z.string(),
  /** A specimen report with this letterhead on it. */
  previewPath: z.string(),
  activeFrom: time,
});
