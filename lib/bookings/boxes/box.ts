import { z } from 'zod';

import { orNull, time } from '@/lib/fields';
import type { Sample } from '@/lib/samples/sample';
import { HOUR } from '@/lib/time';

export const MOST_IN_A_BOX = 500;
const LATE_AFTER = 6 * HOUR;

/** A tube that came in a box without being on its list. Another account's has only its key. */
const strangerSchema = z.object({
  key: z.string(),
  code: orNull(z.string()),
  patientName: orNull(z.string()),
  sampleId: orNull(z.string()),
});

/** It holds no list: its bookings and samples name it, so that a scan need not write here. */
export const boxSchema = z.object({
  /** Also the barcode on its sheet. */
  id: z.string(),
  clientAccountId: z.string(),
  source: z.enum(['bookings', 'manifest']),
  createdBy: z.string(),
  courier: orNull(z.string()),
  /** `short` is closed, with a tube still missing. */
  state: z.enum(['on_its_way', 'open', 'short', 'closed']).default('on_its_way'),
  /** The samples that have arrived or are still awaited. */
  count: z.number(),
  missing: z.number().default(0),
  /** How many bookings were taken out for a later box. */
  moved: z.number().default(0),
  strangers: z.array(strangerSchema).default([]),
  /** The samples on its list that were scanned in another box before this one was opened. */
  strayIds: z.array(z.string()).default([]),
  handedOverAt: time,
  openedAt: orNull(time),
  closedAt: orNull(time),
  /** Null if it closed by itself, since nothing in it was awaited any more. */
  closedBy: orNull(z.string()),
  updatedAt: time,
});

export type Box = z.infer<typeof boxSchema>;
export type Stranger = z.infer<typeof strangerSchema>;

/** As much of a sample as the account whose box it came in may know. */
export const strangerOf = (key: string, sample: Sample, accountId: string): Stranger =>
  sample.clientAccountId === accountId
    ? { key, code: sample.code, patientName: sample.patientName, sampleId: sample.id }
    : { key, code: null, patientName: null, sampleId: null };

export const newBox = (
  fields: Pick<Box, 'id' | 'clientAccountId' | 'source' | 'createdBy' | 'courier' | 'count'>,
  now: number
): Box => boxSchema.parse({ ...fields, handedOverAt: now, updatedAt: now });

/** The boxes of one manifest share their first number, and each has a second of its own. */
const BOX_ID = /^(BOX-\d{16})(-\d{16})?$/;

export const isBoxId = (code: string): boolean => BOX_ID.test(code);

/** Whether they are one box, or came as one manifest and so perhaps in one crate. */
export const cameTogether = (id: string, other: string | null): boolean =>
  other !== null && id.replace(BOX_ID, '$1') === other.replace(BOX_ID, '$1');

export const isLate = ({ state, handedOverAt }: Box, now: number): boolean =>
  state === 'on_its_way' && now - handedOverAt >= LATE_AFTER;

/** Whether a scan of one of its tubes opens it. One that has just filled up may still hold a stranger. */
export const opensOnScan = ({ closedBy, closedAt }: Box, now: number): boolean =>
  closedBy === null && now - (closedAt ?? now) < HOUR;

export interface Tally {
  arrived: number;
  awaited: number;
  /** Those of the arrived that came in another box, and so say nothing of where this one is. */
  strayed?: number;
}

/** The box as this tally leaves it. `arrivedAt` is when the tube that prompted the count came. */
export function counted(box: Box, tally: Tally, now: number, arrivedAt = now): Box {
  const { arrived, awaited, strayed = 0 } = tally;
  const openedAt = box.openedAt ?? (arrived > strayed ? arrivedAt : null);
  const tallied = { ...box, count: arrived + awaited, openedAt };
  if (box.closedBy === null && awaited > 0) {
    return { ...tallied, state: openedAt ? 'open' : 'on_its_way', closedAt: null, missing: 0 };
  }
  const state = awaited > 0 ? 'short' : 'closed';
  return { ...tallied, state, closedAt: box.closedAt ?? now, missing: awaited };
}
