import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { toAppError } from '@/lib/errors';
import { downloadsOf } from '@/services/downloads';

/** The phone's copy of a stored file, downloaded if need be, and again once the network is back. */
export function useMediaFile(path: string | null) {
  const session = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['file', path],
    queryFn: path ? () => downloadsOf(session).open(path) : skipToken,
    // The copy can be dropped at any time, so its uri is not remembered.
    gcTime: 0,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (error) return session.connection.offline.subscribe(() => void refetch());
  }, [session, error, refetch]);

  return { uri: data ?? null, error: error && toAppError(error), retry: () => void refetch() };
}
