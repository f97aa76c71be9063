import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { quoteOutbox } from '@/services/quotes/changes';

/** Sends the quotes that are waiting, and says so on any screen when one is refused. */
export function useRefusedQuoteToasts() {
  const session = useSession();
  const { toast } = useFeedback();
  useEffect(
    () =>
      quoteOutbox(session).onRefused(({ quote }, failure) => {
        const onPress = () => router.navigate(`/client/quote/${quote.id}`);
        toast({ title: 'A quote needs your attention', body: failure, tone: 'bad', onPress });
      }),
    [session, toast]
  );
}
