import { union } from 'es-toolkit/array/union';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { serverTime, toStored } from '@/functions/core/firestore';
import type { MovedSample } from '@/lib/samples/moved-sample';
import { redrawLinks } from '@/lib/samples/redraws';
import type { Sample } from '@/lib/samples/sample';
import { summaryOf } from '@/lib/samples/summary';

import { movedSampleRef, readMovedSample } from './moved-samples';
import { readSamples, sampleRef } from './records';
import { oldestFirst, readRedraws } from './redraws';

const linkTo = ({ id, code }: Sample) => ({ id, code });

/**
 * A rejected sample and its redraws are linked only while they are in one account. This plans a
 * move's cutting of the sample's links, and its mending of those that the new account had.
 */
export async function planLinks(tx: Transaction, sample: Sample, kept: MovedSample | null) {
  const writes: (() => void)[] = [];
  const update = (ref: DocumentReference, fields: object) =>
    writes.push(() =>
      tx.update(ref, { ...toStored({ id: ref.id, ...fields }), updatedAt: serverTime() })
    );
  const read = async (id?: string) => (id ? (await readSamples(tx, [id])).get(id) : undefined);

  async function relink(rejected: Sample, arriving: Sample[]) {
    const others = (await readRedraws(tx, rejected.id)).filter(it => it.id !== sample.id);
    const links = redrawLinks(rejected, oldestFirst([...others, ...arriving]));
    update(sampleRef(rejected.id), { ...links, ...summaryOf({ ...rejected, ...links }) });
  }

  /** If the other one is away too, the link waits for it there. */
  async function leaveFor({ id }: Sample, link: (moved: MovedSample) => Partial<MovedSample>) {
    const moved = kept && (await readMovedSample(tx, id, kept.clientAccountId));
    if (moved) update(movedSampleRef(id, moved.clientAccountId), link(moved));
  }

  const left = await read(sample.replaces?.id);
  if (left) await relink(left, []);
  for (const { id } of await readRedraws(tx, sample.id)) update(sampleRef(id), { replaces: null });

  const isHere = (other: Sample) => other.clientAccountId === kept?.clientAccountId;
  const rejected = await read(kept?.replaces?.id);
  if (rejected && isHere(rejected)) await relink(rejected, [sample]);
  else if (rejected) {
    await leaveFor(rejected, moved => ({ redrawIds: union(moved.redrawIds, [sample.id]) }));
  }

  const redraws: Sample[] = [];
  for (const redraw of (await readSamples(tx, kept?.redrawIds ?? [])).values()) {
    if (isHere(redraw)) {
      redraws.push(redraw);
      update(sampleRef(redraw.id), { replaces: linkTo(sample) });
    } else await leaveFor(redraw, () => ({ replaces: linkTo(sample) }));
  }

  return {
    links: {
      replaces: rejected && isHere(rejected) ? linkTo(rejected) : null,
      redraws: oldestFirst(redraws),
    },
    writeLinks: () => writes.forEach(write => write()),
  };
}
