import { useSession } from '@/contexts/AppContext';
import { useSaved } from '@/hooks/useSavedValue';
import { quoteInProgressOf } from '@/services/quotes/in-progress';

export const useQuoteInProgress = () => useSaved(quoteInProgressOf(useSession()));
