import { useKept } from '@/hooks/useKept';
import { repriced, subtotalOf, toItem, type QuoteItem } from '@/lib/quotes/items';
import type { LabTest } from '@/lib/schemas/lab-test';

import { useMenu } from './useMenu';

/** The tests gathered for a quote. They survive a restart, and follow the menu's prices. */
export function useQuoteInProgress() {
  const { menu } = useMenu();
  const [kept, keep, loaded] = useKept<QuoteItem[]>('quote-items', []);
  const items = repriced(kept, menu);
  const codes = items.map(item => item.testCode);
  const remove = (code: string) => keep(items.filter(item => item.testCode !== code));
  return {
    loaded,
    items,
    codes,
    subtotal: subtotalOf(items),
    /** The items that the laboratory has stopped offering since they were added. */
    withdrawn: items.filter(item => menu.get(item.testCode)?.active === false),
    remove,
    toggle: (test: LabTest) =>
      codes.includes(test.code) ? remove(test.code) : keep([...items, toItem(test)]),
    clear: () => keep([]),
  };
}
