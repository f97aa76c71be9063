import { serverNow } from '@/lib/clock';
import { quoteSchema, type Quote, type QuoteContent } from '@/lib/quotes/quote';
import type { QuoteChange } from '@/lib/quotes/unsent';
import { outboxOf } from '@/services/outbox/outbox';
import type { Session } from '@/services/session/session';

import { QUOTE_CHANGES } from './deliver';

export const quoteOutbox = (session: Session) => outboxOf(session, QUOTE_CHANGES);

/** A change carries the whole quote, so it takes the place of any that is waiting or was refused. */
async function queue(session: Session, action: QuoteChange['action'], fields: object) {
  const quote = quoteSchema.parse(fields);
  const change = { id: session.ports.newId(), action, quote };
  const outbox = quoteOutbox(session);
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
  return queue(session, 'save', { ...origin, ...content });
}

export const deleteQuote = (session: Session, quote: Quote) => queue(session, 'delete', quote);
