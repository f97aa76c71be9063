import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';

import type { CheckedActor } from '@/functions/core/operation';

import { followBoxes, type BoxChange } from './box-count';

export const SAMPLES_PER_COMMIT = 100;
/** Enough for one to be worked out while others wait on Firestore. */
const COMMITS_AT_ONCE = 3;

/**
 * Takes a request's items in commits, side by side, and then brings their boxes up to date. If one
 * fails, this throws once the others have ended. `sharedBy` names a document that an item's commit
 * makes if it is missing: the first commit to name it goes ahead of the rest, so they do not collide.
 */
export async function inCommits<Item, Done extends { inBoxes: BoxChange[] }>(
  actor: CheckedActor,
  items: Item[],
  commit: (group: Item[]) => Promise<Done>,
  sharedBy?: (item: Item) => string
): Promise<Done[]> {
  const few = pLimit(COMMITS_AT_ONCE);
  const makers = new Map<string, Promise<Done>>();
  const settled = await Promise.allSettled(
    chunk(items, SAMPLES_PER_COMMIT).map(group => {
      const shared = sharedBy ? group.map(sharedBy) : [];
      const done = Promise.all(shared.map(it => makers.get(it))).then(() => few(commit, group));
      for (const it of shared) makers.set(it, makers.get(it) ?? done);
      return done;
    })
  );
  const landed = settled.flatMap(it => (it.status === 'fulfilled' ? [it.value] : []));
  await followBoxes(
    actor,
    landed.flatMap(it => it.inBoxes)
  );
  const failure = settled.find(it => it.status === 'rejected');
  if (failure) throw failure.reason;
  return landed;
}
