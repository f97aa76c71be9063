import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, useLiveRow } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import { quotesMatching } from '@/lib/quotes/search';
import { withUnsent } from '@/lib/quotes/unsent';
import { quoteOutbox } from '@/services/quotes/changes';
import { keepRecentQuotes, quotesOf } from '@/services/quotes/store';
import { samplesOf } from '@/services/samples/store';

const useUnsent = () => useSignal(quoteOutbox(useSession()));

/** The account's quotes that match what is typed, with this phone's unsent changes. */
export function useQuotes(query: string) {
  const view = useMemo(() => quotesMatching(query), [query]);
  const list = useLiveList(quotesOf(useSession()), view);
  const unsent = useUnsent();
  const quotes = useMemo(
    () => withUnsent(list.rows, unsent).filter(quote => view.matches?.(quote) ?? true),
    [list.rows, unsent, view]
  );
  return { list, quotes };
}

export function useQuote(id: string) {
  const state = useLiveRow(quotesOf(useSession()), id);
  const shown = withUnsent(state.row ? [state.row] : [], useUnsent());
  return { ...state, quote: shown.find(quote => quote.id === id) };
}

export const useRefusedQuoteCount = () => useUnsent().filter(item => item.failure).length;

/** Fetches the newest quotes for use offline, as soon as Samples has heard from the server. */
export function useKeepRecentQuotes() {
  const session = useSession();
  const samples = samplesOf(session);
  const samplesAreIn = useSyncExternalStore(samples.updated.subscribe, () => samples.caughtUp);
  useEffect(() => {
    if (samplesAreIn) keepRecentQuotes(session);
  }, [session, samplesAreIn]);
}
