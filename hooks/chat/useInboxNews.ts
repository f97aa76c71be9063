import { countBy } from 'es-toolkit/array/countBy';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSignal } from '@/hooks/useSignal';
import { CHAT_BANNER } from '@/lib/chat/banner';
import { inboxInView, isThreadInView } from '@/services/chat/notices';
import { messageOutbox } from '@/services/chat/send';

/** The Inbox shows new messages by moving its rows, so it needs no banner about them. */
export function useWithoutChatBanner() {
  const session = useSession();
  const { dismiss } = useFeedback();
  useFocusEffect(
    useCallback(() => {
      inboxInView(session).set(true);
      dismiss(CHAT_BANNER);
      return () => inboxInView(session).set(false);
    }, [session, dismiss])
  );
}

/** How many of this user's messages were refused, by account. */
export function useRefusedCounts() {
  const refused = useSignal(messageOutbox(useSession())).filter(item => item.failure);
  return Object.entries(countBy(refused, item => item.payload.clientAccountId));
}

/** Tells an agent who has moved on to other work that a message of theirs was refused. */
export function useRefusalBanner(accountId: string, title: string | null) {
  const session = useSession();
  const { toast } = useFeedback();
  useEffect(() => {
    if (!title || inboxInView(session).get() || isThreadInView(session, accountId)) return;
    const onPress = () => router.navigate(`/thread/${accountId}`);
    toast({ id: `refused-${accountId}`, title, tone: 'bad', news: true, onPress });
  }, [session, accountId, title, toast]);
}
