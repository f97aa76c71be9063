import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { markRead } from '@/services/chat/messages';

/** Tells the server that these unread messages are on screen, as soon as it can be reached. */
export function useReadReceipts(clientAccountId: string, ids: string[]) {
  const session = useSession();
  const offline = useOffline();
  const { mutate } = useMutation({
    mutationFn: (messageIds: string[]) => markRead(session, clientAccountId, messageIds),
    retry: 3,
  });
  const listed = ids.join();
  useEffect(() => {
    if (listed && !offline) mutate(listed.split(','));
  }, [listed, offline, mutate]);
}
