import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useLiveList } from '@/hooks/useLive';
import { useIsStaff } from '@/hooks/usePeople';
import { useSampleByCode } from '@/hooks/useSamples';
import type { View } from '@/lib/row-set';
import { SAMPLE_VIEWS, sampleSearch } from '@/lib/samples/views';
import type { Sample } from '@/lib/schemas/sample';
import { samplesOf } from '@/services/samples';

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
