import { z } from 'zod';

import { HANDOVER_KINDS } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { currentReportPaths } from './changes';

/** One sample's report on its way out of this phone. */
export const handedReportSchema = z.object({
  id: z.string(),
  kind: z.enum(HANDOVER_KINDS),
  at: z.number(),
  sampleId: z.string(),
  code: z.string(),
  /** The number that the screen told the user to send it to. */
  mobile: z.string().nullable(),
  /** One for each part. */
  versions: z.array(z.number()),
  /** Their plain files, in the same order. Releases before 2.0.0 noted none. */
  paths: z.array(z.string()).optional(),
});

export type HandedReport = z.infer<typeof handedReportSchema>;

/** All that a user checks before a report goes. If it differs, they must look again. */
export const whatIsChecked = (sample: Sample): string =>
  [sample.code, sample.patientName, sample.patientMobile, ...currentReportPaths(sample)].join();
