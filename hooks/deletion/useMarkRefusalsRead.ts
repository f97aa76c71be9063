import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useInView } from '@/hooks/useInView';
import { useOffline } from '@/hooks/useOffline';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { markRefusalRead } from '@/services/deletion/requests';

/** Tells the laboratory that these refusals have been on the user's screen. */
export function useMarkRefusalsRead(unread: DeletionRequest[]) {
  const session = useSession();
  const inView = useInView();
  const offline = useOffline();
  useEffect(() => {
    if (!inView || offline) return;
    // One that fails stays unread, and is marked at the next visit.
    for (const { id } of unread) markRefusalRead(session, id).catch(() => {});
  }, [session, unread, inView, offline]);
}
