import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { quoteContentSchema, quoteSchema, type Quote, type QuoteContent } from './quote';

/** A save or a deletion on its way to the server. Its id is its own, not the quote's. */
export const quoteChangeSchema = z.object({
  id: z.string(),
  action: z.enum(['save', 'delete']),
  quote: quoteSchema,
  /** The versions that the user knew of when they made it. Null is no quote at all. */
  replaces: z.array(quoteContentSchema.nullable()),
});

export type QuoteChange = z.infer<typeof quoteChangeSchema>;

/** A change also meets its own version, when it is sent again after a lost answer. */
export const mayReplace = ({ quote, replaces }: QuoteChange, stored: QuoteContent | null) =>
  [...replaces, quoteContentSchema.parse(quote)].some(known => isEqual(known, stored));

/** Why a change waits for the user to choose between it and another phone's. */
export const CONFLICTS = {
  changed: 'This quote was changed on another phone meanwhile.',
  deleted: 'This quote was deleted on another phone meanwhile.',
};

export const isConflict = (failure: string) => Object.values(CONFLICTS).includes(failure);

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
