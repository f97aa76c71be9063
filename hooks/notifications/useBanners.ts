import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { createBanners } from '@/lib/notifications/sample-notices';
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
  const push = pushOf(useSession());
  const { toast, toasts, question } = useFeedback();
  usePushPermission();

  useEffect(() => {
    const bannerFor = createBanners(id => toasts.get().some(it => it.id === id));
    const stop = push.onReceive(notice => {
      const { link, ...banner } = bannerFor(notice);
      toast({ ...banner, onPress: () => router.navigate(link as Href) });
    });
    return () => {
      stop();
      // They can name a patient, so none stays for the next user.
      toasts.set([]);
      question.get()?.answer(false);
    };
  }, [push, toast, toasts, question]);
}
