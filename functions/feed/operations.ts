import { z } from 'zod';

import { defineOperations } from '@/functions/core/operation';
import { changeSample } from '@/functions/samples/change-samples';
import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';
import type { PageReading } from '@/lib/reports/patient-check/read-pages';
import { noteResults } from '@/lib/samples/results';

const calls = defineCalls('feed', {
  noteResults: action(
    'publishReports',
    z.object({ requestId: id, sampleId: id, testCodes: z.array(z.string()), stand: z.boolean() })
  ).returns(),
  readPdf: action('publishReports', z.object({ path: mediaPathSchema })).returns<PageReading[]>(),
});

/** The two operations that the Desk has no use for. No callable serves them. */
export const feedOperations = defineOperations(calls, {
  async noteResults({ requestId, sampleId, testCodes, stand }, actor) {
    await changeSample(sampleId, {
      requestId,
      actor,
      decide: (sample, now) => noteResults(sample, testCodes, stand ? now : null),
    });
  },

  async readPdf({ path }, actor) {
    // Most messages have no PDF, and should not wait for the PDF libraries to load.
    const { findUpload, prepareUpload } = await import('@/functions/reports/prepare');
    const { pages, keep } = await prepareUpload(await findUpload(path), actor);
    await keep();
    return pages;
  },
});
