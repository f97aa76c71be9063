import { z } from 'zod';

import { id, MAX_REASON, optionalText, orNull, time } from '@/lib/fields';
import { labTestSchema } from '@/lib/menu/lab-test';
import { sampleCodeSchema, sampleDetailsSchema } from '@/lib/samples/sample';

export const replySchema = z.discriminatedUnion('kind', [
  /** These three are remembered. `ignore` leaves that test, or that client's samples, out. */
  z.object({ kind: z.literal('test'), testCode: labTestSchema.shape.code }),
  z.object({ kind: z.literal('client'), clientAccountId: id }),
  z.object({ kind: z.literal('ignore') }),
  /** The rest hold only for the messages that wait now. */
  z.object({ kind: z.literal('sample'), code: sampleCodeSchema }),
  z.object({ kind: z.literal('same_patient') }),
  z.object({
    kind: z.literal('publish'),
    testCodes: sampleDetailsSchema.shape.testCodes,
    preliminary: z.boolean(),
    /** What it corrects. Null says that any final results which it repeats are unchanged. */
    reason: optionalText(MAX_REASON),
  }),
  z.object({ kind: z.literal('still_stands') }),
  z.object({ kind: z.literal('retry') }),
  z.object({ kind: z.literal('set_aside') }),
]);

/** What staff say to a question. */
export type Reply = z.output<typeof replySchema>;

export const questionKindSchema = z.enum([
  'test',
  'client',
  'fields',
  'sample',
  'patient',
  'report',
  'critical',
  'stuck',
]);

/** The replies that each kind of question takes, besides `retry` and `set_aside`, which all do. */
export const REPLIES: Record<z.infer<typeof questionKindSchema>, Reply['kind'][]> = {
  /** Which test is `sent`? The phone suggests one from its own copy of the menu. */
  test: ['test', 'ignore'],
  /** Which client is `sent`? The phone suggests one from the accounts. */
  client: ['client', 'ignore'],
  /** No field is chosen for the tube's code. An admin answers by saving the source with one. */
  fields: [],
  /** There is no such sample yet, or there are several `candidates`. It may close by itself. */
  sample: ['sample'],
  /** See `comparisons`, and the PDF if there is one. */
  patient: ['same_patient'],
  /** What does the PDF cover? See `report`. */
  report: ['publish'],
  /** Does a critical result outlast its test's correction? Retracting it closes the question. */
  critical: ['still_stands'],
  /** Something must be put right elsewhere first, such as a hold or a damaged PDF. */
  stuck: [],
};

const comparisonSchema = z.object({
  pages: z.array(z.number()),
  details: z.array(
    z.object({
      label: z.enum(['Name', 'Age', 'Sex', 'Code']),
      registered: z.string().nullable(),
      printed: z.string().nullable(),
      differs: z.boolean(),
    })
  ),
});

/** A doubt, in the words that staff see. */
export const askSchema = z.object({
  kind: questionKindSchema,
  /** A source's messages share a question if they share this. */
  key: z.string(),
  /** "Which test is “VITD25”?" */
  title: z.string(),
  /** "Sent as “25-OH Vit D”" */
  detail: orNull(z.string()),
  /** The test or client as the message has it. */
  sent: orNull(z.object({ code: z.string(), name: z.string().nullable() })),
  sampleId: orNull(z.string()),
  /** The codes of the samples that could be meant. */
  candidates: z.array(z.string()).default([]),
  /** As in a report's `Doubt`. `pages` is empty where the message itself differs. */
  comparisons: z.array(comparisonSchema).default([]),
  /** A media path that staff can open. */
  pdfPath: orNull(z.string()),
  /** What a `publish` reply starts from. Ask for a reason if a ticked test `hadFinal`. */
  report: orNull(
    z.object({
      preliminary: z.boolean(),
      tests: z.array(
        z.object({ code: z.string(), name: z.string(), ticked: z.boolean(), hadFinal: z.boolean() })
      ),
    })
  ),
});

export type Ask = z.input<typeof askSchema>;

/** `feedQuestions`. Staff read it. It closes when no message waits on it, and can open again. */
export const feedQuestionSchema = askSchema.extend({
  id: z.string(),
  sourceId: z.string(),
  open: z.boolean(),
  /** How many messages wait on it. */
  waiting: z.number(),
  /** One of them holds a critical result that the client has not been told. The Desk pins it. */
  critical: z.boolean(),
  /** The first few of those: "LV-240184 · Mira Rao · Potassium 7.1 mmol/L". */
  criticals: z.array(z.string()),
  /** The request that last answered it. */
  requestId: orNull(z.string()),
  askedAt: time,
  expiresAt: orNull(time),
  updatedAt: time,
});

export type FeedQuestion = z.infer<typeof feedQuestionSchema>;

/** `feedAnswers`: what a source means by a test's or a client's code. Staff read it. */
export const rememberedSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  kind: z.enum(['test', 'client']),
  sentCode: z.string(),
  sentName: orNull(z.string()),
  /** A test's code or an account's id. Null if it is left out. */
  target: z.string().nullable(),
  /** That test's or account's name when the answer was given. */
  targetName: z.string().nullable(),
  answeredBy: z.string(),
  updatedAt: time,
});

export type Remembered = z.infer<typeof rememberedSchema>;
