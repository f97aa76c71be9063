import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/AppContext';
import { queryState } from '@/hooks/query-state';
import { allEvents } from '@/services/samples/events';

export function useAllEvents(sampleId: string) {
  const session = useSession();
  const query = useQuery({
    queryKey: ['sample events', sampleId],
    queryFn: () => allEvents(session, sampleId),
    gcTime: 0,
  });
  return { events: query.data ?? [], ...queryState(query) };
}
