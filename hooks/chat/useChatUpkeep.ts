import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { followRemovals } from '@/services/chat/removals';
import { messageOutbox } from '@/services/chat/send';

/** Sends waiting messages and forgets unsent ones, even if no thread is ever opened. */
export function useChatUpkeep() {
  const session = useSession();
  useEffect(() => {
    messageOutbox(session);
    followRemovals(session);
  }, [session]);
}
