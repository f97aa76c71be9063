import { serverNow } from '@/lib/clock';
import { quoteSchema, sameContent, type Quote, type QuoteContent } from '@/lib/quotes/quote';
import { quoteChangeSchema, type QuoteChange } from '@/lib/quotes/unsent';
import { outboxOf } from '@/services/outbox/outbox';
import type { Session } from '@/services/session/session';

import { neverTried, QUOTE_CHANGES } from './deliver';

export const quoteOutbox = (session: Session) => outboxOf(session, QUOTE_CHANGES);

/**
 * Queues a change to the version that the user saw. It carries the whole quote, so it takes the place
 * of any that is waiting or was refused, whether or not that one reached the server.
 */
export async function queueChange(
  session: Session,
  action: QuoteChange['action'],
  fields: object,
  seen: QuoteContent | null
) {
  const quote = quoteSchema.parse(fields);
  const outbox = quoteOutbox(session);
  const earlier = outbox.get().filter(({ payload }) => payload.quote.id === quote.id);
  const replaces = [seen, ...earlier.flatMap(({ payload }) => payload.replaces)];
  const change = quoteChangeSchema.parse({ id: session.ports.newId(), action, quote, replaces });
  if (!seen) neverTried.add(change);
  await outbox.add(change);
  for (const { payload } of outbox.get()) {
    if (payload.id === change.id) break;
    // Not awaited, since it waits for a request in flight. One that stays is sent first.
    if (payload.quote.id === quote.id) outbox.discard(payload).catch(() => {});
  }
  return quote;
}

/** Saves a new quote, or over `saved`. It needs no network, and resolves once the quote is safe. */
export function saveQuote(session: Session, content: QuoteContent, saved?: Quote): Promise<Quote> {
  const { user, ports } = session;
  const origin = saved ?? {
    id: ports.newId(),
    clientAccountId: user.clientAccountId,
    createdBy: user.id,
    createdAt: serverNow(),
    updatedAt: 0,
  };
  const revision = saved && !sameContent(saved, content) && { revisedAt: serverNow() };
  return queueChange(session, 'save', { ...origin, ...content, ...revision }, saved ?? null);
}

export const deleteQuote = (session: Session, quote: Quote) =>
  queueChange(session, 'delete', quote, quote);
