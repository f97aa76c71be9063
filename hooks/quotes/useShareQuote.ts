import { usePorts } from '@/contexts/AppContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useInFront } from '@/hooks/useInFront';
import { AppError } from '@/lib/errors';
import { quoteFileName, quotePage } from '@/lib/quotes/page';
import type { Quote } from '@/lib/quotes/quote';

/** Makes a quote's PDF on the phone and opens the share sheet. */
export function useShareQuote() {
  const { device, lab } = usePorts();
  const account = useOwnAccount();
  const { menu, loading, error } = useMenu();
  const inFront = useInFront();
  return async (quote: Quote) => {
    if (!account) throw new AppError('offline');
    // Preparation comes from the menu, and is worth a short wait.
    if (loading && !error) {
      throw new AppError('invalid', 'The test menu is still loading. Share again in a moment.');
    }
    const page = quotePage(quote, { lab, accountName: account.name, menu });
    const pdf = await device.printToPdf(page, quoteFileName(quote));
    if (inFront()) await device.sharing.share([pdf]);
  };
}
