import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

export const ACCOUNT_TYPES = ['collection_centre', 'hospital', 'referring_lab'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_TYPE_LABELS: Record<AccountType, string> = {
  collection_centre: 'Collection centre',
  hospital: 'Hospital',
  referring_lab: 'Referring lab',
};

export const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** From `sortNameOf`. Only accounts from before format 2 can share one. */
  sortName: z.string().default(''),
  type: z.enum(ACCOUNT_TYPES),
  maxDiscountPct: z.number(),
  /** In E.164. The laboratory rings it about a critical result. */
  phone: orNull(z.string()),
  active: z.boolean(),
  createdAt: time,
  updatedAt: time.default(0),
});

export type Account = z.infer<typeof accountSchema>;
