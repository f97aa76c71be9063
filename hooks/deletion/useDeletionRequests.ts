import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveCount, useLiveList, useLiveRow } from '@/hooks/useLive';
import { useFromNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { ownRequests } from '@/lib/deletion/refusals';
import { timeLeft, urgencyOf } from '@/lib/deletion/stage';
import type { View } from '@/lib/live/row-set';
import { can } from '@/lib/roles';
import { countPersonalData, ownRequestsOf, requestsOf } from '@/services/deletion/requests';

export type Queue = 'pending' | 'history';

const VIEWS: Record<Queue | 'latest', View<DeletionRequest>> = {
  pending: { where: [['status', '==', 'pending']], orderBy: [['requestedAt', 'asc']] },
  history: { where: [['status', 'in', ['done', 'refused']]], orderBy: [['closedAt', 'desc']] },
  latest: { orderBy: [['updatedAt', 'desc']] },
};

export const useDeletionQueue = (queue: Queue) =>
  useLiveList(requestsOf(useSession()), VIEWS[queue]);

export const useDeletionRequest = (id: string) => useLiveRow(requestsOf(useSession()), id);

/** How many requests wait for this user to process them. */
export function usePendingDeletions(): number {
  const session = useSession();
  const count = useLiveCount(requestsOf(session), VIEWS.pending);
  return can(session.user, 'processDeletions') ? count : 0;
}

/** The queue's badge on its tab. It is calm until a request has a week left. */
export function useQueueBadge() {
  const [soonest] = useDeletionQueue('pending').rows;
  const unread = usePendingDeletions();
  return useFromNow(now =>
    soonest && urgencyOf(soonest, now)
      ? { unread, badgeTone: 'warning' as const, badgeNote: timeLeft(soonest, now) }
      : { unread, badgeTone: 'calm' as const }
  );
}

/** The user's own requests, as they are shown. */
export function useOwnRequest() {
  const { rows, loading } = useLiveList(ownRequestsOf(useSession()), VIEWS.latest);
  return { loading, ...useMemo(() => ownRequests(rows), [rows]) };
}

export const useUnreadRefusals = (): number => useOwnRequest().unread.length;

export function usePersonalDataCounts(userId: string) {
  const session = useSession();
  return useQuery({
    queryKey: ['personal data', userId],
    queryFn: () => countPersonalData(session, userId),
  });
}
