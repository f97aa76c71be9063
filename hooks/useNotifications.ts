import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { sampleCalls } from '@/lib/contract/samples';
import type { View } from '@/lib/row-set';
import type { Notification } from '@/lib/schemas/notification';
import { markNewsRead, notificationsOf } from '@/services/notifications';

import { useAction } from './useAction';
import { useLiveCount, useLiveList } from './useLive';
import { useOffline } from './useOffline';

const NEWEST: View<Notification> = { orderBy: [['createdAt', 'desc']] };
const UNREAD: View<Notification> = { ...NEWEST, where: [['readAt', '==', null]] };

export const useNotifications = () => useLiveList(notificationsOf(useSession()), NEWEST);
export const useUnreadNotifications = () => useLiveCount(notificationsOf(useSession()), UNREAD);

export function useMarkAllRead() {
  const { call } = useSession();
  return useAction(() => call(sampleCalls.markAllRead, {}));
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
