import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useInView } from '@/hooks/useInView';
import { useLiveCount, useLiveList } from '@/hooks/useLive';
import { useOffline } from '@/hooks/useOffline';
import type { View } from '@/lib/live/row-set';
import type { Notification } from '@/lib/notifications/notification';
import { can } from '@/lib/roles';
import type { Sample } from '@/lib/samples/sample';
import { markNewsRead, notificationsOf, markAllRead } from '@/services/notifications/store';

const NEWEST: View<Notification> = { orderBy: [['createdAt', 'desc']] };
const UNREAD: View<Notification> = { ...NEWEST, where: [['readAt', '==', null]] };

export const useNotificationList = () => useLiveList(notificationsOf(useSession()), NEWEST);
export const useUnreadNotifications = () => useLiveCount(notificationsOf(useSession()), UNREAD);

export function useMarkAllRead() {
  const session = useSession();
  return useAction(() => markAllRead(session));
}

/** Looking at a sample reads its news. More comes only with a change to the sample. */
export function useMarkNewsRead({ id, updatedAt }: Pick<Sample, 'id' | 'updatedAt'>) {
  const session = useSession();
  const offline = useOffline();
  const reading = useInView() && can(session.user, 'readNotifications');
  useEffect(() => {
    // If this never arrives, the notifications only stay unread.
    if (reading && !offline) markNewsRead(session, id).catch(() => {});
  }, [session, id, updatedAt, reading, offline]);
}
