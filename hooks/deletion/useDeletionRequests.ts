import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/AppContext';
import { useLiveCount, useLiveList, useLiveRow } from '@/hooks/useLive';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import type { View } from '@/lib/live/row-set';
import { can } from '@/lib/roles';
import { countPersonalData, ownRequestsOf, requestsOf } from '@/services/deletion/requests';

export type Queue = 'pending' | 'history';

const VIEWS: Record<Queue | 'latest', View<DeletionRequest>> = {
  pending: { where: [['status', '==', 'pending']], orderBy: [['requestedAt', 'asc']] },
  history: { where: [['status', 'in', ['done', 'refused']]], orderBy: [['closedAt', 'desc']] },
  latest: { orderBy: [['requestedAt', 'desc']] },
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

/** The user's pending request, or else their latest, unless they withdrew it. */
export function useOwnRequest() {
  const list = useLiveList(ownRequestsOf(useSession()), VIEWS.latest);
  const request = list.rows.find(it => it.status === 'pending') ?? list.rows[0];
  return { ...list, request: request?.withdrawn ? undefined : request };
}

export function usePersonalDataCounts(userId: string) {
  const session = useSession();
  return useQuery({
    queryKey: ['personal data', userId],
    queryFn: () => countPersonalData(session, userId),
  });
}
