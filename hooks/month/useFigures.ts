import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { useSignal } from '@/hooks/useSignal';
import { AppError, toAppError } from '@/lib/errors';
import { fetchFigures, isAbout, savedMonthsOf, type Scope } from '@/services/month/figures';

/** What the phone has saved shows at once. It is fetched again on each return to the screen, the app or the network. */
export function useFigures(scope: Scope) {
  const session = useSession();
  const saved = useSignal(savedMonthsOf(session));
  const offline = useOffline();
  const enabled = useIsFocused() && saved.loaded && !offline;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['month', scope],
    queryFn: () => fetchFigures(session, scope),
    enabled,
  });
  useEffect(
    () => (enabled ? session.ports.network.onWake(() => void refetch()) : undefined),
    [enabled, session, refetch]
  );
  const unreachable = offline && saved.loaded ? new AppError('offline') : null;
  return {
    figures: data ?? saved.value.find(isAbout(scope)),
    updating: isFetching,
    error: isFetching && !offline ? null : (unreachable ?? (error && toAppError(error))),
    retry: () => void refetch(),
  };
}
