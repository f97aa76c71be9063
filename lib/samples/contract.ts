import { z } from 'zod';

import { action, defineCalls, type Refusal } from '@/lib/contract';
import { MAX_NOTE, MAX_REASON, id, optionalText, orNull, requiredText, time } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';

import { REQUEST_KINDS } from './client-request';
import { MOVES } from './moves';
import { NOTIFICATION_KINDS } from './news';
import { orderedTestSchema } from './ordered-test';
import { HANDOVER_KINDS } from './report-part';
import { MAX_TESTS, registrationSchema, sampleDetailsSchema, type Sample } from './sample';
import { statusSchema } from './sample-event';
import type { Scanned } from './scanned';

export const MAX_BATCH = 500;
export const LONGEST_SCAN = 200;

export const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1).max(MAX_BATCH, `Take at most ${MAX_BATCH} samples at a time.`);

/** Repeating a request under the same id changes nothing more. */
const request = z.object({ requestId: id });
const aboutSample = request.extend({ sampleId: id });
const version = z.number().int().positive();

const aboutRequest = aboutSample.extend({ askId: id });
const { testCodes } = sampleDetailsSchema.shape;
const grounds = {
  reason: requiredText(MAX_REASON, 'Give a reason.'),
  note: optionalText(MAX_NOTE),
};

/** `followOn` is the sample that the tests went on, if the one asked about was already reported. */
export interface Added {
  followOn: Pick<Sample, 'id' | 'code'> | null;
}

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
    request.extend({
      samples: batchOf(registrationSchema),
      /** Each account's samples under this request id are then counted as one box. */
      isManifest: z.boolean().optional(),
    })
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
            /** For a receipt: when the tube came, if that was not just now. */
            receivedAt: time.optional(),
            /** For a rejection: which tests. All the open ones, if left out. */
            testCodes: testCodes.optional(),
            /** Those tests as the agent saw them. The rejection is refused if they now differ. */
            seenTests: z
              .array(orderedTestSchema.pick({ code: true, state: true }))
              .max(MAX_TESTS)
              .optional(),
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
    request.extend({
      codes: batchOf(z.string().max(LONGEST_SCAN)),
      /** When each was scanned, if that was not just now. */
      times: batchOf(time).optional(),
    })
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

  addTests: action('changeOrders', aboutSample.extend({ testCodes })).returns<Added>(),
  cancelTests: action('changeOrders', aboutSample.extend({ testCodes, ...grounds })).returns(),
  cancelSample: action('changeOrders', aboutSample.extend(grounds)).returns(),

  /** A client's request. Its `requestId` is the `askId` by which it is answered or taken back. */
  ask: action(
    'askForChanges',
    aboutSample
      .extend({ kind: z.enum(REQUEST_KINDS), testCodes: testCodes.optional(), note: grounds.note })
      .refine(it => (it.kind === 'urgent') === !it.testCodes, {
        path: ['testCodes'],
        message: 'Name tests to add or cancel them. Urgency is for the whole sample.',
      })
  ).returns(),
  takeBackRequest: action('askForChanges', aboutRequest).returns(),
  acceptRequest: action('changeOrders', aboutRequest).returns<Added>(),
  declineRequest: action('changeOrders', aboutRequest.extend(grounds)).returns(),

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
      samples: batchOf(
        z.object({
          id,
          version,
          mobile: orNull(z.e164()),
          /** The part's plain file. After a restore, another PDF can take its version. */
          path: mediaPathSchema.optional(),
        })
      ),
    })
  ).returns(),
});
