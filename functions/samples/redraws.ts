import { sortBy } from 'es-toolkit/array/sortBy';
import { xor } from 'es-toolkit/array/xor';
import type { Transaction } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { carriedCodes, followRedraws } from '@/lib/samples/redraws';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { withCodeCorrected } from '@/lib/samples/sample-event';
import { readStored } from '@/lib/stored';

import { readSamples } from './records';

export const oldestFirst = (samples: Sample[]) => sortBy(samples, [it => it.createdAt ?? 0]);

/** The samples that were drawn to replace this one. */
export async function readRedraws(tx: Transaction, id: string): Promise<Sample[]> {
  const { docs } = await tx.get(db.collection('samples').where('replaces.id', '==', id));
  return oldestFirst(docs.map(document => readStored(sampleSchema, document)));
}

/** If this is a redraw whose tests are changing, the sample that it replaces and its change. */
export async function planRejectedSample(tx: Transaction, before: Sample, after: Sample) {
  const id = after.replaces?.id;
  if (!id || xor(carriedCodes(before), carriedCodes(after)).length === 0) return null;
  const stored = (await readSamples(tx, [id])).get(id);
  if (!stored) return null;
  // One correction can change both the redraw's tests and its code.
  const timeline = withCodeCorrected(stored.timeline, before.code, after.code);
  const sample = { ...stored, timeline };
  const redraws = (await readRedraws(tx, id)).map(it => (it.id === after.id ? after : it));
  const change = followRedraws(sample, redraws, after);
  return change && { sample, change };
}
