import { useChatUpkeep } from '@/hooks/chat/useChatUpkeep';
import { useQuoteUpkeep } from '@/hooks/quotes/useQuoteUpkeep';
import { useBanners } from '@/hooks/useBanners';
import { useUpkeep } from '@/hooks/useUpkeep';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function WhileSignedIn() {
  useBanners();
  useChatUpkeep();
  useUpkeep();
  useQuoteUpkeep();
  return null;
}
