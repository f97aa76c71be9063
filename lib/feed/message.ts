import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

import { ITEM_KINDS } from './protocol';
import { questionKindSchema, replySchema } from './question';

const fieldValues = z.array(z.object({ field: z.string(), value: z.string() }));
const texts = z.array(z.string()).default([]);

/** `feedMessages`: one message or PDF, and what came of it. Staff read it. Its bytes lie apart. */
export const feedMessageSchema = z.object({
  /** Made from its content, so that a second copy is the same message. */
  id: z.string(),
  sourceId: z.string(),
  item: z.enum(ITEM_KINDS),
  /** "HL7 ORU^R01", "JSON", "PDF" */
  kind: z.string(),
  fileName: orNull(z.string()),
  controlId: orNull(z.string()),
  patientName: orNull(z.string()),
  /** The code on its tube, and its sample, once they are known. */
  code: orNull(z.string()),
  sampleId: orNull(z.string()),
  /** The values from which an admin picks the source's `codeField` and `clientField`. */
  idFields: fieldValues,
  clientFields: fieldValues,
  /** `pending` is being worked on, `repeat` held nothing new, and `tried` ends a trial's message. */
  state: z.enum(['pending', 'waiting', 'applied', 'repeat', 'set_aside', 'tried']),
  trial: z.boolean(),
  /** What was done, or in a trial would be: "Registered LV-12", "Would publish Lipid Profile". */
  outcome: texts,
  /** Why it waits or was set aside, or what a trial would ask. */
  cause: orNull(z.string()),
  /** Null unless it is waiting. */
  questionId: orNull(z.string()),
  /** Its critical results that the client has not been told. */
  critical: z.boolean().default(false),
  criticals: texts,
  receivedAt: time,
  /** Rises with each message, also within a batch. */
  order: z.number(),
  /** Null until it is finished. */
  expiresAt: orNull(time),
  updatedAt: time,

  // The rest is the server's own.
  /** When a folder's PDF was written, or a message reached the connector. */
  originAt: orNull(time),
  /** It is unreadable, and its sender was told so. */
  refused: z.boolean().default(false),
  /** The media path of its bytes, if they are too many for `feedBodies`. */
  bodyPath: orNull(z.string()),
  /** Every media path that it holds. */
  files: texts,
  /** Until it is finished: the tubes and ids by which later news finds it. */
  waitKeys: texts,
  /** The kind of its latest question. `turn`: it only queues behind a message that has one. */
  waitsFor: orNull(z.enum([...questionKindSchema.options, 'turn'])),
  /** What staff said of it, by each question's key. */
  replies: z.array(z.object({ key: z.string(), reply: replySchema })).default([]),
  /** When it is next taken up, if nothing brings that about sooner. */
  dueAt: orNull(time),
  /** How often in a row work on it has begun and not ended. */
  tries: z.number().default(0),
});

export type FeedMessage = z.infer<typeof feedMessageSchema>;
