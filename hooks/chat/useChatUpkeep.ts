import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { followRemovals } from '@/services/chat/removals';
import { messageOutbox } from '@/services/chat/send';

/** Sends what is waiting and drops what was removed, even if no thread is ever opened. */
export function useChatUpkeep() {
  const session = useSession();
  useEffect(() => {
    messageOutbox(session);
    followRemovals(session);
  }, [session]);
}
