import { z } from 'zod';

import { optionalText } from '@/lib/fields';
import { parsePercent } from '@/lib/money';

import { quoteItemSchema, type QuoteContent, type QuoteItem } from './quote';

/** A quote as it is typed. */
export const savedDraftSchema = z.object({
  recipientName: z.string(),
  items: z.array(quoteItemSchema),
  discountPct: z.string(),
});

export type QuoteDraft = z.infer<typeof savedDraftSchema>;

export const EMPTY_DRAFT: QuoteDraft = { recipientName: '', items: [], discountPct: '' };

/** With its last test a quote is over, so that its name and discount never pass to the next. */
export const stillInProgress = (draft: QuoteDraft): QuoteDraft =>
  draft.items.length > 0 ? draft : EMPTY_DRAFT;

export const toDraft = ({ recipientName, items, discountPct }: QuoteContent): QuoteDraft => ({
  recipientName: recipientName ?? '',
  items,
  discountPct: discountPct ? String(discountPct) : '',
});

export const describeCap = (cap: number): string =>
  cap > 0 ? `This account can give at most ${cap}%.` : 'This account cannot give a discount.';

/** Reads "10", "10%", "7.5" and "7,5". Nothing typed is no discount. */
export const discountSchema = (cap: number) =>
  z
    .string()
    .trim()
    .refine(typed => parsePercent(typed || '0') >= 0, `Enter a number from 0 to ${cap}.`)
    .refine(typed => !/[.,]\d{3}/.test(typed), 'Use at most two decimal places.')
    .transform(typed => parsePercent(typed || '0'))
    .refine(percent => percent <= cap, describeCap(cap));

/** Null while what is typed is not allowed. */
export const readDiscount = (typed: string, cap: number): number | null =>
  discountSchema(cap).safeParse(typed).data ?? null;

export const draftSchema = (cap: number) =>
  z.object({
    recipientName: z.string().pipe(optionalText(120) as z.ZodType<string | null, string>),
    items: z.array(z.custom<QuoteItem>()).min(1, 'Add a test first.'),
    discountPct: discountSchema(cap),
  });
