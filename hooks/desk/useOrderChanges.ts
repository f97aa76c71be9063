import { router } from 'expo-router';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Toast } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import type { GivenReason } from '@/lib/reason-form';
import type { ClientRequest } from '@/lib/samples/client-request';
import type { Added } from '@/lib/samples/contract';
import type { ChosenTests } from '@/lib/samples/request-form';
import type { Sample } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';
import {
  acceptRequest,
  addTests,
  cancelSample,
  cancelTests,
  declineRequest,
} from '@/services/desk/order-changes';

const whereTestsWent = ({ followOn }: Added): Partial<Toast> | null =>
  followOn && {
    body: `The report was already out, so the follow-on sample ${followOn.code} was made.`,
    onPress: () => router.push(`/sample/${followOn.id}`),
  };

export function useOrderChanges({ id: sampleId, code }: Sample) {
  const session = useSession();
  const { toast } = useFeedback();
  return {
    async addTests({ testCodes }: ChosenTests, requestId: string) {
      const added = await addTests(session, { requestId, sampleId, testCodes });
      toast({ title: `${countOf(testCodes.length, 'test')} added`, ...whereTestsWent(added) });
    },
    async cancelTests(testCodes: string[], why: GivenReason, requestId: string) {
      await cancelTests(session, { ...why, requestId, sampleId, testCodes });
      toast({ title: `${countOf(testCodes.length, 'test')} of ${code} cancelled` });
    },
    async cancelSample(why: GivenReason, requestId: string) {
      await cancelSample(session, { ...why, requestId, sampleId });
      toast({ title: `${code} cancelled` });
    },
  };
}

export function useAnswerRequest({ id: sampleId, code }: Sample, { id: askId }: ClientRequest) {
  const session = useSession();
  const { toast } = useFeedback();
  return {
    accept: useAction(async (_: void, requestId) => {
      const added = await acceptRequest(session, { requestId, sampleId, askId });
      toast({ id: 'answered', title: `Request for ${code} accepted`, ...whereTestsWent(added) });
    }),
    async decline(why: GivenReason, requestId: string) {
      await declineRequest(session, { ...why, requestId, sampleId, askId });
      toast({ id: 'answered', title: `Request for ${code} declined` });
    },
  };
}
