import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { createChatBanner } from '@/lib/chat/banner';
import type { Notice } from '@/lib/notifications/notice';
import { createBanners } from '@/lib/notifications/sample-notices';
import { clientName, inboxInView } from '@/services/chat/notices';
import { pushOf } from '@/services/session/session';

/** Whether the phone allows notifications. Checked again on each return, as from Settings. */
export function usePushPermission() {
  const push = pushOf(useSession());
  const { data, refetch } = useQuery({ queryKey: ['push permission'], queryFn: push.register });
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => state === 'active' && refetch());
    return () => watch.remove();
  }, [refetch]);
  return data;
}

/** Starts notifications, and shows each as a banner in the app. */
export function useBanners() {
  const session = useSession();
  const { toast, toasts, question } = useFeedback();
  usePushPermission();

  useEffect(() => {
    const isShowing = (id: string) => toasts.get().some(it => it.id === id);
    const [sampleBanner, chatBanner] = [createBanners(isShowing), createChatBanner(isShowing)];
    const show = ({ link, ...banner }: Notice) =>
      toast({ ...banner, news: true, onPress: () => router.navigate(link as Href) });

    const stop = pushOf(session).onReceive(async notice => {
      const { fromClient } = notice;
      if (!fromClient) return show(sampleBanner(notice));
      if (fromClient.kind !== 'handed' && inboxInView(session).get()) return;
      const name = await clientName(session, fromClient.accountId);
      if (!session.ended) show(chatBanner(notice, fromClient, name));
    });
    return () => {
      stop();
      // They can name a patient, so none stays for the next user.
      toasts.set([]);
      question.get()?.answer(false);
    };
  }, [session, toast, toasts, question]);
}
