import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { useCovered } from '@/hooks/useCovered';
import { useOffline } from '@/hooks/useOffline';
import { useSnapshot } from '@/hooks/useSnapshot';
import { stopwatch } from '@/lib/clock';
import { threadsInView } from '@/services/chat/notices';
import { lastSentAt } from '@/services/chat/stores';

/**
 * `looking` says whether the thread is on an uncovered screen. `visit` is when the user came to it,
 * or null while they are elsewhere. A sheet or a call ends the visit only if `lastHeardAt` changes
 * meanwhile: the next then starts at what arrived, and otherwise the thread keeps its place.
 */
export function useVisit(accountId: string, lastHeardAt: number) {
  const session = useSession();
  const covered = useCovered();
  const missedNews = useSnapshot(lastHeardAt, covered) < lastHeardAt && covered;
  const [visit, setVisit] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (missedNews) return;
      const show = (state: string) => setVisit(state === 'active' ? stopwatch() : null);
      show(AppState.currentState);
      const watch = AppState.addEventListener('change', show);
      return () => {
        watch.remove();
        setVisit(null);
      };
    }, [missedNews])
  );

  const looking = visit !== null && !covered;
  useEffect(() => {
    if (!looking) return;
    const thread = { accountId };
    threadsInView(session).add(thread);
    return () => void threadsInView(session).delete(thread);
  }, [session, accountId, looking]);
  return { visit, looking };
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
