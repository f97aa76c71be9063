import { z } from 'zod';

import { DAY } from '@/lib/time';

import { testSummary } from './describe';
import { isCancelled, isOpen, orderedTestSchema } from './ordered-test';
import { ageAndSex } from './patient';
import type { Sample } from './sample';

const specimenSchema = orderedTestSchema.pick({
  code: true,
  name: true,
  sampleType: true,
  tube: true,
});

/** What an agent compares with the tube in their hand. */
export const tubeSchema = z.object({
  sampleId: z.string(),
  clientAccountId: z.string(),
  boxId: z.string().nullable(),
  code: z.string(),
  patientName: z.string(),
  ageAndSex: z.string(),
  urgent: z.boolean(),
  tests: z.string(),
  openTests: z.array(specimenSchema),
  receivedAt: z.number().nullable(),
});

export const SCAN_OUTCOMES = [
  'received',
  'already',
  'long_ago',
  'reported',
  'on_hold',
  'rejected',
  'cancelled',
] as const;

export type Tube = z.infer<typeof tubeSchema>;

/** The server's answer to one scanned code. */
export type Scanned =
  | { outcome: 'unknown' }
  /** No sample has the code, but these have one like it. Nothing was received. */
  | { outcome: 'similar'; offers: Tube[] }
  | (Tube & { outcome: (typeof SCAN_OUTCOMES)[number] });

export const tubeOf = (sample: Sample): Tube => ({
  sampleId: sample.id,
  clientAccountId: sample.clientAccountId,
  boxId: sample.boxId,
  code: sample.code,
  patientName: sample.patientName,
  ageAndSex: ageAndSex(sample),
  urgent: sample.urgent,
  tests: testSummary(sample),
  openTests: sample.tests.filter(isOpen).map(test => specimenSchema.parse(test)),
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
