import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

/** A result that someone must act on at once. */
export const criticalSchema = z.object({
  id: z.string(),
  testCode: z.string(),
  value: z.string(),
  note: orNull(z.string()),
  raisedBy: z.string(),
  raisedAt: time,
  acknowledgedAt: orNull(time),
});

export type Critical = z.infer<typeof criticalSchema>;

/** Oldest first. */
export const openCriticals = ({ criticals }: { criticals: Critical[] }) =>
  criticals.filter(it => it.acknowledgedAt === null);
