import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';

import { scannedSchema } from '@/lib/samples/scanned';

const scanSchema = z.object({
  /** The code. */
  id: z.string(),
  answer: scannedSchema.or(z.object({ outcome: z.enum(['checking', 'failed']) })),
});

/** The box that an agent is receiving, as their phone keeps it. */
export const openBoxSchema = z.object({
  startedAt: z.number(),
  /** Kept until a call is answered, so that the server knows a retry. */
  requestId: z.string(),
  /** The newest first. */
  scans: z.array(scanSchema),
});

export type Scan = z.infer<typeof scanSchema>;
export type Outcome = Scan['answer']['outcome'];
export type Pile = 'aside' | 'unsent' | 'inLab';

const PILE_OF: Record<Outcome, Pile> = {
  received: 'inLab',
  already: 'inLab',
  checking: 'unsent',
  failed: 'unsent',
  unknown: 'aside',
  similar: 'aside',
  long_ago: 'aside',
  reported: 'aside',
  on_hold: 'aside',
  rejected: 'aside',
  cancelled: 'aside',
};

export function sortIntoPiles(scans: Scan[]): Record<Pile, Scan[]> {
  const pile = (name: Pile) => scans.filter(scan => PILE_OF[scan.answer.outcome] === name);
  return { aside: pile('aside'), unsent: pile('unsent'), inLab: pile('inLab') };
}

/** A sample whose code was corrected may be scanned under both, and is still one tube. */
export const oncePerSample = (scans: Scan[]): Scan[] =>
  uniqBy(scans, scan => ('sampleId' in scan.answer ? scan.answer.sampleId : scan));
