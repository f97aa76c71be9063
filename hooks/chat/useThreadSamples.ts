import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useSample, useSamples } from '@/hooks/samples/useSamples';
import { useAction } from '@/hooks/useAction';
import type { SampleMention } from '@/lib/chat/message';
import type { Sample } from '@/lib/samples/sample';
import { pushOf } from '@/services/session/session';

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

export function useThreadSamples(query: string) {
  const accountId = useThreadId();
  return useSamples('all', query, useIsStaff() ? { client: accountId } : {});
}

/** For an answer that does not settle a hold. The sample goes back on the client's list. */
export function useAskAgain({ id, code }: Sample) {
  const session = useSession();
  const { toast } = useFeedback();
  return useAction(async () => {
    await pushOf(session).send(null, 'on_hold', id);
    toast({ title: `${code} waits for the client again`, body: 'Tell them what is still needed.' });
  });
}
