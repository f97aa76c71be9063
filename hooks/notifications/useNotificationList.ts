import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useLiveCount, useLiveList } from '@/hooks/useLive';
import { useOffline } from '@/hooks/useOffline';
import type { View } from '@/lib/live/row-set';
import type { Notification } from '@/lib/notifications/notification';
import { markNewsRead, notificationsOf, markAllRead } from '@/services/notifications/store';

const NEWEST: View<Notification> = { orderBy: [['createdAt', 'desc']] };
const UNREAD: View<Notification> = { ...NEWEST, where: [['readAt', '==', null]] };

export const useNotificationList = () => useLiveList(notificationsOf(useSession()), NEWEST);
export const useUnreadNotifications = () => useLiveCount(notificationsOf(useSession()), UNREAD);

export function useMarkAllRead() {
  const session = useSession();
  return useAction(() => markAllRead(session));
}

/** Opening a sample reads the news of it, whether by its notification, its banner or its row. */
export function useMarkNewsRead(sampleId: string) {
  const session = useSession();
  const offline = useOffline();
  useEffect(() => {
    // If this never arrives, the notifications only stay unread.
    if (!offline) markNewsRead(session, sampleId).catch(() => {});
  }, [session, sampleId, offline]);
}
