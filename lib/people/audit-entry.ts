import { z } from 'zod';

import { time } from '@/lib/fields';

/** People appear by id alone, so that the log outlives a deletion without holding their data. */
export const auditEntrySchema = z.object({
  id: z.string(),
  actorId: z.string(),
  subject: z.enum([
    'account',
    'user',
    'menu',
    'laboratory',
    'letterhead',
    'feed',
    'notice',
    'deletion',
  ]),
  /** The account, user or other record that was acted on. */
  targetId: z.string().nullable(),
  /** What was done, in words for the admin: "Changed the letterhead". */
  summary: z.string(),
  updatedAt: time,
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
