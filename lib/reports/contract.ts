import { z } from 'zod';

import { action, defineCalls, type Refusal } from '@/lib/contract';
import { id, optionalText, orNull, MAX_REASON } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';
import { sampleCalls } from '@/lib/samples/contract';
import { MAX_TESTS, sampleDetailsSchema } from '@/lib/samples/sample';

import type { Candidate } from './batch';
import type { Question } from './patient-check/doubt';
import type { Reading } from './reading';

export const REPORTS_PER_CALL = 25;

const doubtKey = z.string().max(64);

const fate = z.object({ key: doubtKey, choice: z.enum(['keep', 'withdraw']) });

const publication = z.object({
  sampleId: id,
  path: mediaPathSchema,
  seenVersion: z.number().int().nonnegative(),
  // `Publication` says what each of these means. The PDF's text stands in for the first two.
  testCodes: sampleDetailsSchema.shape.testCodes.optional(),
  preliminary: z.boolean().optional(),
  corrects: z.number().int().positive().nullish(),
  reason: optionalText(MAX_REASON),
  unchanged: z.boolean().nullish(),
  overlap: fate.shape.choice.nullish(),
  /** The key of the doubt that the agent saw and overruled. It answers no other. */
  vouchedFor: orNull(doubtKey),
});

export type PublishRequest = z.input<typeof publication>;

export const reportCalls = defineCalls('reports', {
  /** Reads and stamps an upload ahead of `publish`, which otherwise does so itself. */
  prepare: action('publishReports', z.object({ path: mediaPathSchema })).returns(),

  /**
   * With a doubt or a reading, nothing was published. The agent must look, and vouch for the patient
   * or say what the PDF covers.
   */
  publish: action('publishReports', publication).returns<{
    doubt: Question | null;
    reading?: Reading;
  }>(),

  /** Each is published or refused by itself. A question is a refusal. */
  publishMany: action(
    'publishReports',
    z.object({ reports: z.array(publication).max(REPORTS_PER_CALL) })
  ).returns<(Refusal | null)[]>(),

  /** The samples that an uploaded PDF names, in its text and in its file name. Prepares it too. */
  match: action(
    'publishReports',
    z.object({ path: mediaPathSchema, fileName: z.string().max(300) })
  ).returns<{
    candidates: Candidate[];
    /** What else in it could be a sample's code, but is none's at present. */
    unknownCodes: string[];
  }>(),

  /**
   * `edit`, for a correction that every current part must be checked against. With a doubt, nothing
   * was written: the agent must look at the PDF at `path`, and send an answer.
   */
  editReported: action(
    'correctSamples',
    sampleCalls.edit.input.extend({
      answer: fate.optional(),
      /** The answers for the parts that were asked about before this one. */
      earlierAnswers: z.array(fate).max(MAX_TESTS).optional(),
    })
  ).returns<{ path: string; doubt: Question | null; withdrawn: boolean }>(),

  previewLetterhead: action('changeLetterhead', z.object({ imagePath: mediaPathSchema })).returns<{
    previewPath: string;
  }>(),

  activateLetterhead: action(
    'changeLetterhead',
    z.object({ imagePath: mediaPathSchema, previewPath: mediaPathSchema })
  ).returns(),
});
