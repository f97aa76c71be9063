import { z } from 'zod';

import { DAY } from '@/lib/time';

import { testSummary } from './describe';
import { isCancelled } from './ordered-test';
import { ageAndSex } from './patient';
import type { Sample } from './sample';

/** What an agent compares with the tube in their hand. */
const tubeSchema = z.object({
  sampleId: z.string(),
  code: z.string(),
  patientName: z.string(),
  ageAndSex: z.string(),
  tests: z.string(),
  receivedAt: z.number().nullable(),
});

/** The server's answer to one scanned code. */
export const scannedSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('unknown') }),
  /** No sample has the code, but these have one like it. Nothing was received. */
  z.object({ outcome: z.literal('similar'), offers: z.array(tubeSchema) }),
  tubeSchema.extend({
    outcome: z.enum([
      'received',
      'already',
      'long_ago',
      'reported',
      'on_hold',
      'rejected',
      'cancelled',
    ]),
  }),
]);

export type Tube = z.infer<typeof tubeSchema>;
export type Scanned = z.infer<typeof scannedSchema>;

export const tubeOf = (sample: Sample): Tube => ({
  sampleId: sample.id,
  code: sample.code,
  patientName: sample.patientName,
  ageAndSex: ageAndSex(sample),
  tests: testSummary(sample),
  receivedAt: sample.receivedAt,
});

/** A sample that came days ago cannot be in today's box, so its label may have been used again. */
export function scanOutcome(sample: Sample, byThisScan: boolean, now: number) {
  const { status, receivedAt } = sample;
  if (isCancelled(sample)) return 'cancelled';
  if (status === 'on_hold' || status === 'rejected') return status;
  if (byThisScan) return 'received';
  if (status === 'report_ready') return 'reported';
  return now - (receivedAt ?? now) > DAY ? 'long_ago' : 'already';
}
