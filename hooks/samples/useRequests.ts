import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import type { ClientRequest } from '@/lib/samples/client-request';
import type { ChosenTests } from '@/lib/samples/request-form';
import type { Sample } from '@/lib/samples/sample';
import { ask, takeBackRequest } from '@/services/samples/requests';

export function useAsk({ id: sampleId }: Sample, kind: ClientRequest['kind']) {
  const session = useSession();
  const { toast } = useFeedback();
  return async (asked: Partial<ChosenTests>, requestId: string) => {
    await ask(session, { ...asked, requestId, sampleId, kind });
    toast({ id: 'request', title: 'Request sent', body: 'You will be told the answer.' });
  };
}

export function useTakeBack({ id: sampleId }: Sample, { id: askId }: ClientRequest) {
  const session = useSession();
  const { toast } = useFeedback();
  return useAction(async (_: void, requestId) => {
    await takeBackRequest(session, { requestId, sampleId, askId });
    toast({ id: 'request', title: 'Request taken back' });
  });
}
