import { z } from 'zod';

import { time } from '@/lib/fields';

export const HANDOVER_KINDS = ['send', 'download', 'print', 'by_hand'] as const;
export type HandoverKind = (typeof HANDOVER_KINDS)[number];

export const isHandover = (kind: string): kind is HandoverKind =>
  HANDOVER_KINDS.some(it => it === kind);

/** One time that a report left the app. */
export const handoverSchema = z.object({
  kind: z.enum(HANDOVER_KINDS),
  version: z.number().int(),
  actorId: z.string(),
  at: time,
  /** For a send, the number that the phone showed, if it showed one. */
  mobile: z.string().nullable(),
  /** No further send of this version is asked for. Only a migration sets it. */
  settled: z.boolean().optional(),
});

export type Handover = z.infer<typeof handoverSchema>;

/** One PDF of a report, at its latest version. It is kept on its sample, so one listener has both. */
export const reportPartSchema = z.object({
  /** Unique within the sample, and the same through every correction. */
  id: z.string(),
  testCodes: z.array(z.string()),
  plainPath: z.string(),
  /** The plain path again where there was no letterhead to stamp. */
  letterheadPath: z.string(),
  publishedAt: time,
  version: z.number().int(),
  /** Why this version replaced the one before. */
  correctedReason: z.string().nullable(),
  withdrawnReason: z.string().nullable(),
  /** Of every version, by the sample's present account. Oldest version first, then by time. */
  handovers: z.array(handoverSchema),
});

export type ReportPart = z.infer<typeof reportPartSchema>;

export const FIRST_PART_ID = '1';

/** A sample's report, which is published as one part that covers all its tests. */
export const reportOf = ({ parts }: { parts: ReportPart[] }): ReportPart | null => parts[0] ?? null;

export const withPart = (parts: ReportPart[], part: ReportPart): ReportPart[] =>
  parts.some(it => it.id === part.id)
    ? parts.map(it => (it.id === part.id ? part : it))
    : [...parts, part];
