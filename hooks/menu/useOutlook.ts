import { useKnownLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useNow } from '@/hooks/useNow';
import type { Outlook } from '@/lib/menu/ready';
import { formatDue } from '@/lib/time';

/** What a screen needs to say when results would be ready. */
export const useOutlook = (): Outlook => ({
  now: useNow(),
  settings: useKnownLabSettings(),
  write: formatDue,
});
