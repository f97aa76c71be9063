import { QuoteBuilder } from '@/components/quotes/QuoteBuilder';
import { useQuoteInProgress } from '@/hooks/quotes/useQuoteInProgress';

export default function NewQuote() {
  const [draft, keep, loaded] = useQuoteInProgress();
  return loaded && <QuoteBuilder title="New quote" initial={draft} keep={keep} />;
}
