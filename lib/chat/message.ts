import { z } from 'zod';

import { callSummarySchema } from '@/lib/calls/call';
import { optionalText, orNull, time } from '@/lib/fields';

export const sideSchema = z.enum(['client', 'support']);
export type Side = z.infer<typeof sideSchema>;

/** What the server can take out of a message. */
export const REMOVALS = ['message', 'attachment'] as const;
export type Removal = (typeof REMOVALS)[number];

export const messageBodySchema = optionalText(4000);

const attachmentSchema = z.object({
  name: z.string(),
  size: z.number(),
  mime: z.string(),
  thumbnail: z.object({ path: z.string(), width: z.number(), height: z.number() }).nullable(),
});

export const messageSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  senderId: z.string(),
  body: z.string().nullable(),
  attachmentPath: z.string().nullable(),
  attachmentKind: z.enum(['image', 'document']).nullable(),
  /** The link. A code can be corrected and then given to another patient, so none is followed. */
  sampleId: z.string().nullable(),
  /** The sample's code when the message was written. */
  sampleCode: z.string().nullable(),
  /** The message that it quotes. No word of that is copied, so an unsend reaches every quote. */
  replyToId: orNull(z.string()),
  /**
   * The `sentAt` of the other side's newest message on the writer's phone when this was written,
   * or 0 if it had none. Null where that is not known.
   */
  seenUpTo: orNull(z.number()),
  /** When its writer pressed Send. Offline, that can be hours before `sentAt`. */
  writtenAt: time.optional(),
  sentAt: time,
  readAt: time.nullable(),
  /** An unsent message has none. */
  side: sideSchema.nullable(),
  attachment: attachmentSchema.nullable(),
  removed: z.enum(REMOVALS).nullable(),
  updatedAt: time,
  /** Only in the message that the server writes when a call is over. */
  call: callSummarySchema.optional(),
});

export type Message = z.infer<typeof messageSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;

export const NO_FILE = { attachmentPath: null, attachmentKind: null, attachment: null };
export const NO_SAMPLE = { sampleId: null, sampleCode: null };

export type SampleMention = Pick<Message, keyof typeof NO_SAMPLE>;

/** Every stored file that a message points at. */
export const filesOf = ({ attachmentPath, attachment }: Message): string[] =>
  [attachment?.thumbnail?.path, attachmentPath].flatMap(path => path ?? []);
