import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import type { Quote } from '@/lib/quotes/quote';
import type { QuoteChange } from '@/lib/quotes/unsent';
import { deleteQuote, queueChange, quoteOutbox } from '@/services/quotes/changes';

import { useShareQuote } from './useShareQuote';

const DELETE: Question = {
  title: 'Delete this quote?',
  message: 'It will be gone for your colleagues too.',
  verb: 'Delete',
  danger: true,
};

const DISCARD: Question = {
  title: 'Discard your change?',
  message: 'The quote goes back to how it was last saved.',
  verb: 'Discard',
  danger: true,
};

export function useQuoteActions(quote: Quote, leave: () => void) {
  const session = useSession();
  const { confirm, toast } = useFeedback();
  const share = useShareQuote();
  return {
    share: useAction(() => share(quote)),
    remove: useAction(async () => {
      if (!(await confirm(DELETE))) return;
      // First, or the screen would say "not found" on its way out.
      leave();
      await deleteQuote(session, quote);
      toast({ title: 'Quote deleted' });
    }),
  };
}

/** What can be done with a change that the server refused, short of editing the quote. */
export function useRefusedChange(change: QuoteChange) {
  const outbox = quoteOutbox(useSession());
  const { confirm } = useFeedback();
  return {
    retry: useAction(() => outbox.retry(change)),
    discard: useAction(async () => (await confirm(DISCARD)) && outbox.discard(change)),
  };
}

/** The choice between this phone's change and another's version, which is null if it was deleted. */
export function useConflict(change: QuoteChange, other: Quote | null, onGiveWay: () => void) {
  const session = useSession();
  return {
    insist: useAction(() => queueChange(session, change.action, change.quote, other)),
    giveWay: useAction(() => {
      onGiveWay();
      return quoteOutbox(session).discard(change);
    }),
  };
}
