import { uniqBy } from 'es-toolkit/array/uniqBy';

import { toSafeError } from '@/functions/core/failures';
import { causeForSender } from '@/lib/feed/describe';
import { feedMessageSchema } from '@/lib/feed/message';
import { readKnown } from '@/lib/stored';

import { catchUp } from './catch-up';
import { gather } from './gather';
import { createLocator } from './locate';
import { messages } from './records';
import type { Run } from './run';
import { arrivalOf, revived, startsMinute, store, type Arrival, type Item } from './store';
import { workOn } from './work';

/** Starts the reads that a message will need, and changes nothing. */
export async function readAhead(run: Run, item: Item) {
  const { message, content, files } = await arrivalOf(run, item, Date.now(), 0);
  const [part, another] = content.parts;
  if (!part || another || files.length > 0) return;
  const located = createLocator(run).prepare(message, part);
  const [label] = message.waitKeys;
  const isPlain = label && message.waitKeys.length === 1;
  await Promise.all([
    located,
    run.reads.document(messages.doc(message.id)),
    isPlain && run.reads.unfinished(label),
    isPlain && gather(run, message, part, { label, exact: false }),
  ]);
}

/**
 * Stores these messages and applies them. If it resolves, every one of them is stored for good.
 * `canRefuse`: the sender will be told if none of them can be read.
 */
export async function takeIn(run: Run, items: Item[], canRefuse = false) {
  const now = Date.now();
  const all = await Promise.all(items.map((item, n) => arrivalOf(run, item, now, n)));
  const refused = canRefuse && all.every(it => it.content.unreadable);
  const arrivals = uniqBy(all, it => it.message.id).map(it => ({
    ...it,
    message: { ...it.message, refused },
  }));
  const records = await Promise.all(
    arrivals.map(it => run.reads.document(messages.doc(it.message.id)))
  );
  const known = new Map(readKnown(feedMessageSchema, records).map(it => [it.id, it]));
  const fresh = arrivals.flatMap((arrival): Arrival[] => {
    const earlier = known.get(arrival.message.id);
    if (!earlier) return [arrival];
    return earlier.state === 'set_aside' ? [revived(arrival, earlier)] : [];
  });

  // Only the acknowledgement must wait for this. A PDF is needed sooner, to be published.
  const stored = store(run, fresh);
  stored.catch(() => {});
  if (fresh.some(it => it.files.length > 0)) await stored;

  const undone = arrivals.flatMap(({ message: { id }, content }) => {
    const message = known.get(id);
    return message?.state === 'pending' ? { message, content } : [];
  });
  const results = await workOn(run, [...fresh, ...undone], stored);
  await stored;
  if (startsMinute(run) && fresh.length > 0) {
    await catchUp(run).catch(error => toSafeError(error, { sourceId: run.source.id }));
  }

  return all.map(({ message: { id }, message, content: { unreadable } }) => {
    const { state, outcome, cause } = results.get(id) ?? known.get(id) ?? message;
    return {
      id,
      state,
      outcome,
      cause: unreadable ? cause : causeForSender(cause),
      seenBefore: known.has(id),
      unreadable: unreadable !== null,
    };
  });
}
