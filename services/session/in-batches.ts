import { HTTP_SECONDS } from '@/constants/http';
import { stopwatch } from '@/lib/clock';
import { toAppError } from '@/lib/errors';

/** So many samples or tests cross a 2G link in a few seconds. */
const SMALLEST_BATCH = 25;

/**
 * Sends a list in order, `most` at a time. A weak link may never carry that many before Android's ping
 * or the call's own limit cuts it off, so a batch that fails slowly goes again in smaller ones.
 * Sending an item twice must do no harm.
 */
export async function inBatches<Item>(
  items: Item[],
  most: number,
  send: (batch: Item[], sent: number) => Promise<unknown>
) {
  let [sent, size] = [0, most];
  while (sent < items.length) {
    const batch = items.slice(sent, sent + size);
    const began = stopwatch();
    try {
      await send(batch, sent);
      sent += batch.length;
    } catch (error) {
      const wasSlow = stopwatch() - began >= HTTP_SECONDS.ping * 1000;
      const mayBeTooLarge = wasSlow && batch.length > SMALLEST_BATCH;
      if (!mayBeTooLarge || toAppError(error).kind !== 'offline') throw error;
      size = Math.max(SMALLEST_BATCH, Math.ceil(batch.length / 4));
    }
  }
}
