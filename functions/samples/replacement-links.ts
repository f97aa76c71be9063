import type { Transaction } from 'firebase-admin/firestore';

import { serverTime } from '@/functions/core/firestore';
import type { MovedSample } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';
import { summaryOf } from '@/lib/samples/summary';

import { movedSampleRef, readMovedSample } from './moved-samples';
import { readSamples, sampleRef } from './records';

const SIDES = [
  ['replaces', 'replacedBy'],
  ['replacedBy', 'replaces'],
] as const;

/**
 * A rejected sample and its replacement are linked only while they are in one account. This plans
 * a move's cutting of the sample's links, and its mending of those that the new account had.
 */
export async function planLinks(tx: Transaction, sample: Sample, kept: MovedSample | null) {
  const links: Pick<Sample, 'replaces' | 'replacedBy'> = { replaces: null, replacedBy: null };
  const updates = [];
  for (const [side, otherSide] of SIDES) {
    const cut = sample[side];
    if (cut) updates.push({ ref: sampleRef(cut.id), fields: { [otherSide]: null } });

    const id = kept?.[side]?.id;
    const other = id && (await readSamples(tx, [id])).get(id);
    if (!other) continue;
    // If the other one is away too, the link waits for it there.
    const isHere = other.clientAccountId === kept.clientAccountId;
    const holder = isHere ? other : await readMovedSample(tx, id, kept.clientAccountId);
    if (!holder || holder[otherSide]) continue;
    const fields = {
      [otherSide]: { id: sample.id, code: sample.code },
      ...(otherSide === 'replacedBy' && { resolved: true }),
    };
    updates.push(
      isHere
        ? {
            ref: sampleRef(id),
            fields: { ...fields, attention: summaryOf({ ...other, ...fields }).attention },
          }
        : { ref: movedSampleRef(id, kept.clientAccountId), fields }
    );
    if (isHere) links[side] = { id, code: other.code };
  }
  return {
    links,
    updates: updates.map(it => ({ ...it, fields: { ...it.fields, updatedAt: serverTime() } })),
  };
}
