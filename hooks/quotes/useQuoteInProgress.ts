import { useSavedValue } from '@/hooks/useSavedValue';
import { EMPTY_DRAFT, savedDraftSchema } from '@/lib/quotes/draft';

/** The quote that + in the menu adds to. It survives a restart, and saved quotes never touch it. */
export const useQuoteInProgress = () => useSavedValue('quote', savedDraftSchema, EMPTY_DRAFT);
