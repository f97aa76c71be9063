import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

export const quoteItemSchema = z.object({
  testCode: z.string(),
  name: z.string(),
  mrp: z.number().min(0).max(99_999_999.99),
});

/** The stored subtotal and total are left out: the rules cannot check them against the items. */
export const quoteSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  createdBy: z.string(),
  recipientName: z.string().nullable(),
  // Earlier releases' rules let an unsound list in, and one bad quote must not stop a colleague's whole tab.
  items: z.array(quoteItemSchema).catch([]),
  discountPct: z.number(),
  createdAt: time,
  /** When it was last edited. */
  revisedAt: orNull(time),
  updatedAt: time,
});

export type QuoteItem = z.infer<typeof quoteItemSchema>;
export type Quote = z.infer<typeof quoteSchema>;

/** The part of a quote that its creator chooses. */
export const quoteContentSchema = quoteSchema.pick({
  recipientName: true,
  items: true,
  discountPct: true,
});

export type QuoteContent = z.infer<typeof quoteContentSchema>;

export const sameContent = (a: QuoteContent, b: QuoteContent): boolean =>
  isEqual(quoteContentSchema.parse(a), quoteContentSchema.parse(b));
