import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useName } from '@/hooks/people/usePeople';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import { serverNow } from '@/lib/clock';
import { corrected, describeArrival } from '@/lib/deletion/arrival';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { shareReceipt } from '@/services/deletion/documents';
import { correctDeletion, refuseDeletion, runDeletion } from '@/services/deletion/requests';
import { whileAwake } from '@/services/session/while-awake';

/** What an admin can do with a request. */
export function useRequestActions(request: DeletionRequest) {
  const { id, userId, via, startedAt, closedBy } = request;
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const admin = useName(closedBy);
  const inFront = useInFront();
  const question = {
    title: `Delete the data of ${useName(userId) || 'this user'}?`,
    message: 'They are signed out at once and cannot sign in again. This cannot be undone.',
    verb: 'Delete',
    danger: true,
  };
  return {
    erase: useAction(async () => {
      if (startedAt === null && !(await confirm(question))) return;
      await whileAwake(session.ports, runDeletion(session, id));
      toast({ title: 'Data deleted' });
    }),
    redate: useAction(async (requestedAt: number) => {
      if (via === 'app') return;
      const next = corrected(request, { via, requestedAt });
      const why = next.via === 'app' ? 'The user had asked in the app by then. ' : '';
      const message = `${why}The request becomes one ${describeArrival(next, serverNow())}.`;
      if (!(await confirm({ title: 'Correct the date?', message, verb: 'Correct' }))) return;
      await correctDeletion(session, { id, via, requestedAt });
      toast({ title: 'Date corrected' });
    }),
    refuse: ({ reason }: { reason: string }) => refuseDeletion(session, id, reason),
    share: useAction(() => shareReceipt(session, request, admin, inFront)),
  };
}
