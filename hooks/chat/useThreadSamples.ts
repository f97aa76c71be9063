import { useIsStaff } from '@/hooks/people/usePeople';
import { useSample, useSamples } from '@/hooks/samples/useSamples';
import type { SampleMention } from '@/lib/chat/message';

import { useThreadId } from './useThreads';

// Staff can read every account's samples, and a thread must show only its own.

export function useThreadSample({ sampleId, sampleCode }: SampleMention) {
  const { row, loading, error } = useSample(sampleId);
  const accountId = useThreadId();
  const sample = row?.clientAccountId === accountId ? row : null;
  return {
    sample,
    code: sample?.code ?? sampleCode,
    gone: sampleId !== null && !sample && !loading && !error,
  };
}

export function useThreadSamples(typed: string) {
  const accountId = useThreadId();
  return useSamples('all', typed, useIsStaff() ? { client: accountId } : {});
}
