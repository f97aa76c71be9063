import { MAX_BATCH_BYTES, MAX_BATCH_ITEMS } from '@/lib/feed/protocol';

import type { Context } from './context';
import { Refusal, type Feed } from './feed';
import type { Spool } from './spool';

/**
 * The job that sends the oldest items. One request is under way at a time, which keeps their order,
 * and whatever arrives meanwhile makes up the next batch, so nothing waits for a batch to fill.
 */
export function forwarding(spool: Spool, feed: Feed, { log, signal }: Context) {
  let batchSize = MAX_BATCH_ITEMS;
  return async () => {
    const items = await spool.oldest(batchSize, MAX_BATCH_BYTES, signal);
    try {
      await feed.send(items);
    } catch (error) {
      // Halving finds the one item that is refused, and a size that a weak link can carry.
      if (items.length > 1) batchSize = Math.ceil(items.length / 2);
      if (!(error instanceof Refusal)) throw error;
      if (items.length === 1) await spool.setAside(items[0].number, error.message);
      return;
    }
    await spool.remove(items);
    batchSize = Math.min(MAX_BATCH_ITEMS, batchSize * 2);
    log(`Sent ${items.length > 1 ? `${items.length} items` : `a ${items[0].kind}`}.`);
  };
}
