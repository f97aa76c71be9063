import { z } from 'zod';

import { time } from '@/lib/fields';

import { sideSchema } from './message';

const unreadSchema = z.object({ count: z.number(), firstAt: time.nullable() });

/** The server's summary of an account's messages. Its id is the account's. */
export const threadSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  preview: z.string(),
  lastSenderId: z.string(),
  lastAt: time,
  /** What each side has yet to read. */
  unread: z.record(sideSchema, unreadSchema),
  /** When the client's first unanswered message was sent. */
  askedAt: time.nullable(),
  // These two follow from the fields above. The Inbox sorts and filters by them.
  awaitingRead: z.boolean(),
  awaitingReply: z.boolean(),
  updatedAt: time,
});

export type Thread = z.infer<typeof threadSchema>;
