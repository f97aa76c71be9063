import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import { DAYS_TO_PROCESS } from '@/lib/deletion/stage';
import { saveDataCopy } from '@/services/deletion/documents';
import { requestDeletion, withdrawDeletion } from '@/services/deletion/requests';

const REQUEST: Question = {
  title: 'Request deletion of your data?',
  message: `The laboratory has ${DAYS_TO_PROCESS} days to do it. You can use Vialine, or withdraw, until it starts. After that you cannot sign in, and it cannot be undone.`,
  verb: 'Request',
  danger: true,
};

export function useOwnDataActions() {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const inFront = useInFront();
  return {
    saveCopy: useAction(async () => {
      const place = await saveDataCopy(session, inFront);
      if (place) toast({ title: `Saved to ${place}` });
    }),

    ask: useAction(async () => {
      if (await confirm(REQUEST)) await requestDeletion(session);
    }),

    withdraw: useAction(async (id: string) => {
      await withdrawDeletion(session, id);
      toast({ title: 'Request withdrawn', body: 'Nothing was deleted.' });
    }),
  };
}
