import { useIsStaff } from '@/hooks/people/usePeople';
import { useSampleByCode, useSamples } from '@/hooks/samples/useSamples';

import { useThreadId } from './useThreads';

// Staff can read every account's samples, and a thread must show only its own.

export function useThreadSample(code: string) {
  const { row, loading, error } = useSampleByCode(code);
  const accountId = useThreadId();
  return { sample: row?.clientAccountId === accountId ? row : null, settled: !loading && !error };
}

export function useThreadSamples(typed: string) {
  const accountId = useThreadId();
  return useSamples('all', typed, useIsStaff() ? { client: accountId } : {});
}
