import type { QuoteContent } from './quote';
import { quoteKeys } from './search';
import { quoteTotals } from './totals';

/** What each save writes: the content, and what follows from it. */
export function storedFields(content: QuoteContent) {
  const { recipientName, items, discountPct } = content;
  const { subtotal, total } = quoteTotals(items, discountPct);
  return { recipientName, items, discountPct, subtotal, total, searchKeys: quoteKeys(content) };
}
