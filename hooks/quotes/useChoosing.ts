import { useShowError } from '@/hooks/useShowError';
import { toggled } from '@/lib/quotes/items';
import type { LabTest } from '@/lib/schemas/lab-test';
import type { QuoteItem } from '@/lib/schemas/quote';

/** Binds a list of the menu to a quote's items. */
export function useChoosing(items: QuoteItem[], setItems: (items: QuoteItem[]) => void) {
  const showError = useShowError();
  return {
    chosen: items.map(item => item.testCode),
    onToggle(test: LabTest) {
      try {
        setItems(toggled(items, test));
      } catch (error) {
        showError(error);
      }
    },
  };
}
