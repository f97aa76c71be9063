import { useChatUpkeep } from '@/hooks/chat/useChatUpkeep';
import { useBanners } from '@/hooks/useBanners';
import { useReportCleanup } from '@/hooks/useReports';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function WhileSignedIn() {
  useBanners();
  useChatUpkeep();
  useReportCleanup();
  return null;
}
