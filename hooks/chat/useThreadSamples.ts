import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useSampleByCode } from '@/hooks/samples/useSamples';
import { useDebounced } from '@/hooks/useDebounced';
import { useLiveList } from '@/hooks/useLive';
import type { View } from '@/lib/live/row-set';
import type { Sample } from '@/lib/samples/sample';
import { SAMPLE_VIEWS, sampleSearch } from '@/lib/samples/views';
import { samplesOf } from '@/services/samples/store';

import { useThreadId } from './useThreads';

// Staff can read every account's samples, and a thread must show only its own.

export function useThreadSample(code: string) {
  const { row, loading, error } = useSampleByCode(code);
  const accountId = useThreadId();
  return { sample: row?.clientAccountId === accountId ? row : null, settled: !loading && !error };
}

const within = (accountId: string, view: View<Sample>): View<Sample> => ({
  ...view,
  where: [['clientAccountId', '==', accountId], ...(view.where ?? [])],
  matches: sample => sample.clientAccountId === accountId && (view.matches?.(sample) ?? true),
});

export function useThreadSamples(typed: string) {
  const accountId = useThreadId();
  const isStaff = useIsStaff();
  const query = useDebounced(typed.trim());
  const view = useMemo(() => {
    const wanted = query ? sampleSearch(query) : SAMPLE_VIEWS.all();
    return isStaff ? within(accountId, wanted) : wanted;
  }, [accountId, isStaff, query]);
  return useLiveList(samplesOf(useSession()), view);
}
