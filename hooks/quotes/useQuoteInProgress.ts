import { useKept } from '@/hooks/useKept';
import { EMPTY_DRAFT } from '@/lib/quotes/draft';

/** The quote that + in the menu adds to. It survives a restart, and saved quotes never touch it. */
export const useQuoteInProgress = () => useKept('quote', EMPTY_DRAFT);
