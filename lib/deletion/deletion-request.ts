import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

/** How much the laboratory holds of one user's. */
const dataCountsSchema = z.object({
  attachments: z.number(),
  notifications: z.number(),
  messages: z.number(),
  quotes: z.number(),
  bookings: z.number().default(0),
  /** Those of the user's account. Staff have no account. */
  samples: z.number().nullable(),
  /** Every PDF of those samples. Also null where they were not counted. */
  reports: orNull(z.number()),
});

export type DataCounts = z.infer<typeof dataCountsSchema>;

/** What follows the lock-out, in order. */
export const DELETION_STEPS = [
  'signIn',
  'calls',
  'attachments',
  'previews',
  'files',
  'uploads',
  'leftovers',
  'notifications',
  'refusals',
  'profile',
] as const;
export type DeletionStep = (typeof DELETION_STEPS)[number];

/** It outlives its user, so it names people by id alone. */
export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  status: z.enum(['pending', 'done', 'refused']),
  /** Of a request by phone or email, only the day is known. */
  requestedAt: time,
  via: z.enum(['app', 'phone', 'email']).default('app'),
  /** When the user asked in the app, once an admin has put an earlier request in its place. */
  askedInAppAt: orNull(time),
  /** A `refused` request that its own user took back. */
  withdrawn: z.boolean().default(false),
  reason: orNull(z.string()),
  /** When the user was shown the refusal. */
  readAt: orNull(time),
  /** When the user was locked out. From then on the request can only be finished. */
  startedAt: orNull(time),
  /** What there was at the start. */
  dataCounts: orNull(dataCountsSchema),
  /** The step in hand, and how many items have gone so far. */
  step: orNull(z.enum(DELETION_STEPS)),
  cleared: z.number().default(0),
  closedAt: orNull(time),
  closedBy: orNull(z.string()),
  updatedAt: time.default(0),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
