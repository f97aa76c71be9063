import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { stopwatch } from '@/lib/clock';
import { threadsInView } from '@/services/chat/notices';
import { lastSentAt } from '@/services/chat/stores';

/** Since when the user has been looking at this thread, or null while it is out of sight. */
export function useVisit(accountId: string): number | null {
  const session = useSession();
  const [since, setSince] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const thread = { accountId };
      const show = (visible: boolean) => {
        if (visible) threadsInView(session).add(thread);
        else threadsInView(session).delete(thread);
        setSince(visible ? stopwatch() : null);
      };
      show(AppState.currentState === 'active');
      const watch = AppState.addEventListener('change', state => show(state === 'active'));
      return () => {
        watch.remove();
        show(false);
      };
    }, [session, accountId])
  );
  return since;
}

/**
 * Messages sent up to this time were waiting when the visit began, and later ones came during it.
 * No clock here is exact enough, so the server is asked. Until it answers, all count as waiting.
 */
export function useBacklogEnd(accountId: string, visit: number | null): number {
  const session = useSession();
  const offline = useOffline();
  const { data } = useQuery({
    queryKey: ['backlog end', accountId, visit],
    queryFn: () => lastSentAt(session, accountId),
    enabled: visit !== null && !offline,
    retry: true,
    staleTime: Infinity,
  });
  return data ?? Infinity;
}
