import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { AppError } from '@/lib/errors';
import { draftSchema, EMPTY_DRAFT, readDiscount, type QuoteDraft } from '@/lib/quotes/draft';
import { isWithdrawn, repriced, withoutTest } from '@/lib/quotes/items';
import type { Quote, QuoteContent, QuoteItem } from '@/lib/quotes/quote';
import { saveQuote } from '@/services/quotes/changes';

import { useShareQuote } from './useShareQuote';
import { useTestSelection } from './useTestSelection';

export interface QuoteSource {
  initial: QuoteDraft;
  /** The quote being edited, whose prices are kept. A new one follows the menu. */
  saved?: Quote;
  /** Stores each change. Without it, leaving with changes asks first. */
  keep?(draft: QuoteDraft): void;
}

export function useQuoteForm({ initial, saved, keep }: QuoteSource, cap: number) {
  const session = useSession();
  const { menu } = useMenu();
  const share = useShareQuote();
  const form = useForm<QuoteDraft, unknown, QuoteContent>({
    resolver: zodResolver(draftSchema(cap)),
    defaultValues: initial,
    mode: 'onChange',
  });
  const { control, getValues, trigger, watch } = form;
  const [chosen, typedDiscount, typedName] = useWatch({
    control,
    name: ['items', 'discountPct', 'recipientName'],
  });
  // A quote in progress is kept only while it has a test.
  const wouldBeLost = chosen.length === 0 && `${typedName}${typedDiscount}`.trim() !== '';
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(keep ? wouldBeLost : isDirty);
  // The form is still on screen for a moment after its save, and must not be stored again.
  const stored = useRef(false);

  useEffect(
    () => watch(() => stored.current || keep?.(getValues())).unsubscribe,
    [watch, getValues, keep]
  );
  useEffect(() => void trigger('discountPct'), [trigger, cap]);

  const items = saved ? chosen : repriced(chosen, menu);
  const setItems = (next: QuoteItem[]) => form.setValue('items', next, { shouldDirty: true });

  async function save(content: QuoteContent, andThen?: (quote: Quote) => Promise<void>) {
    if (stored.current) return;
    if (!saved && items.some(item => isWithdrawn(item, menu))) {
      throw new AppError('invalid', 'Remove the tests that are no longer offered.');
    }
    const quote = await saveQuote(session, { ...content, items }, saved);
    stored.current = true;
    keep?.(EMPTY_DRAFT);
    try {
      await andThen?.(quote);
    } finally {
      const show = saved ? router.dismissTo : router.replace;
      leave(() => show(`/client/quote/${quote.id}`));
    }
  }

  return {
    form,
    items,
    discountPct: readDiscount(typedDiscount, cap),
    choosing: useTestSelection(items, setItems),
    remove: (code: string) => setItems(withoutTest(items, code)),
    save: useSubmit(form, content => save(content)),
    // Sharing saves first, so that every quote handed out can be found again.
    share: useSubmit(form, content => save(content, share)),
  };
}
