import { usePorts } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useKnownLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useInFront } from '@/hooks/useInFront';
import { serverNow } from '@/lib/clock';
import { AppError } from '@/lib/errors';
import { describeWithdrawn } from '@/lib/quotes/items';
import { quoteFileName, quotePage } from '@/lib/quotes/page';
import type { Quote } from '@/lib/quotes/quote';

const NO_MENU = {
  title: 'Share without the test menu?',
  message:
    'The menu is not on this phone yet. The PDF cannot say what to collect, and a test in it may no longer be offered.',
};

const aboutWithdrawn = (warning: string) => ({
  title: 'Share a quote that is out of date?',
  message: `${warning} The PDF will say so. Duplicate makes a quote of what is offered today.`,
});

/** Makes a quote's PDF on the phone and opens the share sheet. */
export function useShareQuote() {
  const { device, lab } = usePorts();
  const account = useOwnAccount();
  const { menu, loading, error } = useMenu();
  const settings = useKnownLabSettings();
  const { confirm } = useFeedback();
  const inFront = useInFront();
  return async (quote: Quote) => {
    if (!account) throw new AppError('offline');
    // Preparation comes from the menu, and is worth a short wait.
    if (loading && !error) {
      throw new AppError('invalid', 'The test menu is still loading. Share again in a moment.');
    }
    const withdrawn = describeWithdrawn(quote.items, menu);
    const doubt = loading ? NO_MENU : withdrawn && aboutWithdrawn(withdrawn);
    if (doubt && !(await confirm({ ...doubt, verb: 'Share anyway' }))) return;
    const page = quotePage(quote, {
      lab,
      accountName: account.name,
      menu,
      settings,
      now: serverNow(),
    });
    const pdf = await device.printToPdf(page, quoteFileName(quote));
    if (inFront()) await device.sharing.share([pdf]);
  };
}
