import { z } from 'zod';

import { action, defineCalls, type Refusal } from '@/lib/contract';
import { MAX_NOTE, MAX_REASON, id, optionalText, orNull, requiredText, time } from '@/lib/fields';

import { MOVES } from './moves';
import { NOTIFICATION_KINDS } from './news';
import { HANDOVER_KINDS } from './report-part';
import { registrationSchema, sampleDetailsSchema, type Sample } from './sample';
import { statusSchema } from './sample-event';
import type { Scanned } from './scanned';

export const MAX_BATCH = 500;

const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1).max(MAX_BATCH, `Take at most ${MAX_BATCH} samples at a time.`);

/** Repeating a request under the same id changes nothing more. */
const request = z.object({ requestId: id });
const aboutSample = request.extend({ sampleId: id });
const version = z.number().int().positive();

export type Registered =
  /** `already`: this account has this code for this patient, as when a manifest comes twice. */
  | { outcome: 'registered' | 'already'; sampleId: string }
  | { outcome: 'refused'; refusal: Refusal };

/** The sample that holds a code, `taken` if the asker may not see it, or null if the code is free. */
export type CodeHolder = Sample | 'taken' | null;

/** Batch actions answer item by item, in the order asked. */
export const sampleCalls = defineCalls('samples', {
  register: action(
    'registerSamples',
    request.extend({ samples: batchOf(registrationSchema) })
  ).returns<Registered[]>(),

  /** What registering would meet under each of these codes. It changes nothing. */
  checkCodes: action(
    'registerSamples',
    z.object({ codes: batchOf(registrationSchema.shape.code) })
  ).returns<CodeHolder[]>(),

  move: action(
    'moveSamples',
    request
      .extend({
        move: z.enum(['receive', 'hold', 'release', 'reject']),
        samples: batchOf(
          z.object({
            id,
            seen: statusSchema,
            /** For a rejection: which tests. All the open ones, if left out. */
            testCodes: sampleDetailsSchema.shape.testCodes.optional(),
          })
        ),
        reason: optionalText(MAX_REASON),
        note: optionalText(MAX_NOTE),
      })
      .refine(({ move, reason }) => reason || !MOVES[move].needsReason, {
        path: ['reason'],
        message: 'Give a reason.',
      })
  ).returns<(Refusal | null)[]>(),

  receiveByCode: action(
    'moveSamples',
    request.extend({ codes: batchOf(z.string().max(200)) })
  ).returns<Scanned[]>(),

  /** With `needsReportCheck`, nothing was written, and the request is one for `editReported`. */
  edit: action(
    'correctSamples',
    aboutSample.extend({
      details: sampleDetailsSchema,
      /** Each stays as it is if left out. */
      code: registrationSchema.shape.code.optional(),
      collectedAt: registrationSchema.shape.collectedAt.optional(),
      /** The `detailsVersion` that the agent was looking at. */
      seenVersion: z.number().int().nonnegative(),
      /** Refuses a sample that has since been reported or rejected. */
      onlyIfOpen: z.boolean().optional(),
    })
  ).returns<{ needsReportCheck: boolean }>(),

  transfer: action('transferSamples', aboutSample.extend({ clientAccountId: id })).returns(),

  /** For an account that has lost a sample whose report had left it. */
  markRecall: action(
    'handOverReports',
    aboutSample.extend({ recall: z.enum(['open', 'closed']) })
  ).returns(),

  withdrawReport: action(
    'withdrawReports',
    aboutSample.extend({ version, reason: requiredText(MAX_REASON, 'Give a reason.') })
  ).returns(),

  /** With no user it reminds the whole account. Answers with how many users were told. */
  remind: action(
    'remindClients',
    aboutSample.extend({ kind: z.enum(NOTIFICATION_KINDS), userId: id.nullable() })
  ).returns<number>(),

  resolve: action('resolveRejections', aboutSample).returns(),
  reopen: action('resolveRejections', aboutSample).returns(),

  recordHandover: action(
    'handOverReports',
    request.extend({
      kind: z.enum(HANDOVER_KINDS),
      /** When it happened, since an outbox may bring it days later. Null means now. */
      at: orNull(time),
      /** One for each part. `mobile` is the number that the phone showed for a send, as stored. */
      samples: batchOf(z.object({ id, version, mobile: orNull(z.e164()) })),
    })
  ).returns(),
});
