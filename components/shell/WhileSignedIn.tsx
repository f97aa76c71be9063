import { useChatUpkeep } from '@/hooks/chat/useChatUpkeep';
import { useQuoteUpkeep } from '@/hooks/quotes/useQuoteUpkeep';
import { useBanners } from '@/hooks/useBanners';
import { useClientUpkeep } from '@/hooks/useClientUpkeep';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function WhileSignedIn() {
  useBanners();
  useChatUpkeep();
  useClientUpkeep();
  useQuoteUpkeep();
  return null;
}
