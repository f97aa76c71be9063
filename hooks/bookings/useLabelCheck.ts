import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { knownLabels } from '@/services/bookings/changes';
import { fetchLabelHolders } from '@/services/bookings/labels';

import { useOpenBookings } from './useBookings';

/** Who in the account has these labels: by the phone at once, and by the server when it answers. */
export function useLabelCheck(codes: string[]) {
  const session = useSession();
  const offline = useOffline();
  // So that a booking which a colleague makes meanwhile counts too.
  useOpenBookings();
  const { data, isFetching } = useQuery({
    queryKey: ['label holders', codes],
    queryFn: () => fetchLabelHolders(session, codes),
    enabled: !offline,
    gcTime: 0,
  });
  return {
    clashOf: knownLabels(session, data),
    checking: isFetching && !data && !offline,
    /** Whether the account's whole history was asked. */
    thorough: data !== undefined,
  };
}
