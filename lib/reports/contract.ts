import { z } from 'zod';

import { action, defineCalls, type Refusal } from '@/lib/contract';
import { id, optionalText, orNull, MAX_REASON } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';
import { sampleCalls } from '@/lib/samples/contract';
import { sampleDetailsSchema } from '@/lib/samples/sample';

import type { Candidate } from './batch';
import type { Question } from './patient-check/doubt';

export const REPORTS_PER_CALL = 25;

const doubtKey = z.string().max(64);

const publication = z.object({
  sampleId: id,
  path: mediaPathSchema,
  seenVersion: z.number().int().nonnegative(),
  // `Publication` says what each of these means.
  testCodes: sampleDetailsSchema.shape.testCodes.optional(),
  preliminary: z.boolean().optional(),
  reason: optionalText(MAX_REASON),
  unchanged: z.boolean().optional(),
  overlap: z.enum(['keep', 'withdraw']).optional(),
  /** The key of the doubt that the agent saw and overruled. It answers no other. */
  vouchedFor: orNull(doubtKey),
});

export type PublishRequest = z.input<typeof publication>;

export const reportCalls = defineCalls('reports', {
  /** Reads and stamps an upload ahead of `publish`, which otherwise does so itself. */
  prepare: action('publishReports', z.object({ path: mediaPathSchema })).returns(),

  /** With a doubt, nothing was published: the agent must look, and vouch for it. */
  publish: action('publishReports', publication).returns<{ doubt: Question | null }>(),

  /** Each is published or refused by itself. A doubt is a refusal. */
  publishMany: action(
    'publishReports',
    z.object({ reports: z.array(publication).max(REPORTS_PER_CALL) })
  ).returns<(Refusal | null)[]>(),

  /** The samples that an uploaded PDF names, in its text and in its file name. Prepares it too. */
  match: action(
    'publishReports',
    z.object({ path: mediaPathSchema, fileName: z.string().max(300) })
  ).returns<Candidate[]>(),

  /**
   * `edit`, for a correction that the published PDF at `path` must be checked against. With a doubt,
   * nothing was written: the agent must look, and send an answer.
   */
  editReported: action(
    'correctSamples',
    sampleCalls.edit.input.extend({
      answer: z.object({ key: doubtKey, choice: z.enum(['keep', 'withdraw']) }).optional(),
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
