import { z } from 'zod';

import { quoteSchema, type Quote } from './quote';

/** A save or a deletion on its way to the server. Its id is its own, not the quote's. */
export const quoteChangeSchema = z.object({
  id: z.string(),
  action: z.enum(['save', 'delete']),
  quote: quoteSchema,
});

export type QuoteChange = z.infer<typeof quoteChangeSchema>;

interface Unsent {
  payload: QuoteChange;
  failure: string | null;
}

/** A quote as this phone shows it, with the change to it that the server does not have. */
export type ShownQuote = Quote & { unsent?: Unsent };

const isRefused = (quote: ShownQuote) => Boolean(quote.unsent?.failure);

/** Lays the outbox over the stored quotes. Refused ones come first, then the newest. */
export function withUnsent(stored: Quote[], outbox: Unsent[]): ShownQuote[] {
  const quotes = new Map<string, ShownQuote>(stored.map(quote => [quote.id, quote]));
  for (const unsent of outbox) {
    const { action, quote } = unsent.payload;
    if (action === 'delete' && !unsent.failure) quotes.delete(quote.id);
    else quotes.set(quote.id, { ...quote, unsent });
  }
  return [...quotes.values()].sort(
    (a, b) => Number(isRefused(b)) - Number(isRefused(a)) || b.createdAt - a.createdAt
  );
}

export const NOT_DONE: Record<QuoteChange['action'], string> = {
  save: 'Not saved',
  delete: 'Not deleted',
};
