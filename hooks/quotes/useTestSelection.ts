import { useShowError } from '@/hooks/useShowError';
import type { LabTest } from '@/lib/menu/lab-test';
import { toggled } from '@/lib/quotes/items';
import type { QuoteItem } from '@/lib/quotes/quote';

/** Binds a list of the menu to a quote's items. */
export function useTestSelection(items: QuoteItem[], setItems: (items: QuoteItem[]) => void) {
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
