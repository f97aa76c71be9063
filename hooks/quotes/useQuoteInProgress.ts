import { useSession } from '@/contexts/AppContext';
import { useSaved } from '@/hooks/useSavedValue';
import { stillInProgress } from '@/lib/quotes/draft';
import { quoteInProgressOf } from '@/services/quotes/in-progress';

export function useQuoteInProgress() {
  const [draft, keep, loaded] = useSaved(quoteInProgressOf(useSession()));
  return [stillInProgress(draft), keep, loaded] as const;
}
