import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { quoteOutbox } from '@/services/quotes/changes';

/** Sends the quotes that are waiting, and says so on any screen when one is refused. */
export function useRefusedQuoteToasts() {
  const session = useSession();
  const { toast } = useFeedback();
  useEffect(() => {
    const outbox = quoteOutbox(session);
    let before = outbox.get();
    return outbox.subscribe(() => {
      const changed = outbox.get().filter(item => !before.includes(item));
      before = outbox.get();
      for (const { payload, failure } of changed) {
        if (!failure) continue;
        const onPress = () => router.navigate(`/client/quote/${payload.quote.id}`);
        toast({ title: 'A quote needs your attention', body: failure, tone: 'bad', onPress });
      }
    });
  }, [session, toast]);
}
