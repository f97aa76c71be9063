import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSignal } from '@/hooks/useSignal';
import { describeLosses } from '@/lib/outbox/losses';
import { lossesOf } from '@/services/outbox/losses';

/** Tells the user of unsent items that were lost, at every start until they acknowledge it. */
export function useLossNotice() {
  const losses = lossesOf(useSession());
  const found = useSignal(losses);
  const { confirm, question } = useFeedback();

  useEffect(() => {
    if (found.length === 0) return;
    const notice = describeLosses(found);
    confirm({ ...notice, verb: 'Got it', cancel: 'Remind me' })
      .then(heard => (heard ? losses.acknowledge(found) : undefined))
      // The notice then comes again at the next start.
      .catch(() => {});
    return () => {
      if (question.get()?.title === notice.title) question.get()?.answer(false);
    };
  }, [confirm, question, losses, found]);
}
