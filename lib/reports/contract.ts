import { z } from 'zod';

import { action, defineCalls, type Refusal } from '@/lib/contract';
import { id, optionalText, MAX_REASON } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';

import type { ReportMatch } from './batch';

export const REPORTS_PER_CALL = 25;

const publication = z.object({
  sampleId: id,
  path: mediaPathSchema,
  seenVersion: z.number().int().nonnegative(),
  reason: optionalText(MAX_REASON),
  confirmed: z.boolean(),
});

export type PublishRequest = z.input<typeof publication>;

export const reportCalls = defineCalls('reports', {
  /** Reads and stamps an upload ahead of `publish`, which otherwise does so itself. */
  prepare: action('publishReports', z.object({ path: mediaPathSchema })).returns(),

  /** With a doubt, nothing was published: the agent must look, and send `confirmed`. */
  publish: action('publishReports', publication).returns<{ doubt: string | null }>(),

  /** Each is published or refused by itself. A doubt is a refusal. */
  publishMany: action(
    'publishReports',
    z.object({ reports: z.array(publication).max(REPORTS_PER_CALL) })
  ).returns<(Refusal | null)[]>(),

  /** The samples that an uploaded PDF names, in its text and in its file name. Prepares it too. */
  match: action(
    'publishReports',
    z.object({ path: mediaPathSchema, fileName: z.string().max(300) })
  ).returns<ReportMatch>(),

  previewLetterhead: action('changeLetterhead', z.object({ imagePath: mediaPathSchema })).returns<{
    previewPath: string;
  }>(),

  activateLetterhead: action(
    'changeLetterhead',
    z.object({ imagePath: mediaPathSchema, previewPath: mediaPathSchema })
  ).returns(),
});
