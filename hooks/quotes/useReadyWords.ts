import { useMenu } from '@/hooks/menu/useMenu';
import { useOutlook } from '@/hooks/menu/useOutlook';
import { describeReady } from '@/lib/quotes/collection';
import type { QuoteItem } from '@/lib/quotes/quote';

/** When the results of these tests would be ready, as a sentence. */
export function useReadyWords(items: QuoteItem[]): string {
  const { menu, loading, error } = useMenu();
  const outlook = useOutlook();
  return loading && !error ? 'Loading the test menu…' : describeReady(items, menu, outlook);
}
