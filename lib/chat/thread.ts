import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

import { sideSchema } from './message';

const unreadSchema = z.object({ count: z.number(), firstAt: time.nullable() });

/** Who of the staff has a thread. `handler.ts` says what these mean at a given time. */
export const handlingSchema = z.object({
  handlerId: orNull(z.string()),
  /** After this the thread is nobody's, whatever `handlerId` says. */
  lapsesAt: time.default(0),
  /** When the handler last began a reply. */
  replyingAt: orNull(time),
  handedBy: orNull(z.string()),
  handedAt: orNull(time),
});

/** The server's summary of an account's messages, and how staff stand with it. Its id is the account's. */
export const threadSchema = handlingSchema.extend({
  id: z.string(),
  clientAccountId: z.string(),
  /** The newest message or, if that has left a question waiting, the question. With its sender. */
  preview: z.string(),
  lastSenderId: z.string(),
  lastAt: time,
  /** What each side has yet to read. */
  unread: z.record(sideSchema, unreadSchema),
  /** A flag among staff. The client's ticks stay as they are. */
  markedUnread: z.boolean().default(false),
  /** When the client's first unanswered message was sent. */
  askedAt: time.nullable(),
  /** When support last wrote or called. */
  repliedAt: orNull(time),
  /** The client's messages up to this time, in milliseconds, need no answer. */
  doneUpTo: z.number().default(0),
  /** Who last marked it done, and what `doneUpTo` was before. */
  done: orNull(z.object({ by: z.string(), before: z.number() })),
  // These two follow from the fields above and from the account. The Inbox sorts and filters by them.
  awaitingRead: z.boolean().default(false),
  awaitingReply: z.boolean().default(false),
  updatedAt: time,
});

export type Thread = z.infer<typeof threadSchema>;

/** Nobody at a disabled account could read an answer, so its thread is in no work list. */
export const workListsOf = (thread: Thread, accountActive: boolean) => ({
  awaitingRead: accountActive && (thread.unread.support.count > 0 || thread.markedUnread),
  awaitingReply: accountActive && thread.askedAt !== null,
});

/** Who marked it done, for as long as nothing has been said since. */
export const markedDoneBy = ({ done, doneUpTo, lastAt, askedAt }: Thread): string | null =>
  done && askedAt === null && lastAt <= doneUpTo ? done.by : null;
