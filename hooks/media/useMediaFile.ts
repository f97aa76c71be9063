import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/AppContext';
import { toAppError } from '@/lib/errors';
import { STALLED } from '@/services/media/download-file';
import { downloadsOf } from '@/services/media/downloads';

/** The phone's copy of a stored file, downloaded if need be. */
export function useMediaFile(path: string | null) {
  const session = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['file', path],
    queryFn: path ? () => downloadsOf(session).open(path) : skipToken,
    // The copy can be dropped at any time, so its uri is not remembered.
    gcTime: 0,
    staleTime: Infinity,
    // After a stall the user has waited long enough, and is offered Retry.
    retry: (failures, thrown) => failures < 1 && thrown !== STALLED && toAppError(thrown).retryable,
  });

  return { uri: data ?? null, error: error && toAppError(error), retry: () => void refetch() };
}
