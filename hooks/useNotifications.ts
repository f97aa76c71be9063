import { router } from 'expo-router';

import { useSession } from '@/contexts/AppContext';
import { sampleCalls } from '@/lib/contract/samples';
import type { View } from '@/lib/row-set';
import type { Notification } from '@/lib/schemas/notification';
import { markRead, notificationsOf } from '@/services/notifications';

import { useAction } from './useAction';
import { useLiveCount, useLiveList } from './useLive';

const NEWEST: View<Notification> = { orderBy: [['createdAt', 'desc']] };
const UNREAD: View<Notification> = { ...NEWEST, where: [['readAt', '==', null]] };

export const useNotifications = () => useLiveList(notificationsOf(useSession()), NEWEST);
export const useUnreadNotifications = () => useLiveCount(notificationsOf(useSession()), UNREAD);

export function useMarkAllRead() {
  const { call } = useSession();
  return useAction(() => call(sampleCalls.markAllRead, {}));
}

export function useOpenNotification({ id, sampleId, readAt }: Notification) {
  const session = useSession();
  return () => {
    // If this never arrives, the notification only stays unread.
    if (readAt === null) markRead(session, id).catch(() => {});
    router.push(`/sample/${sampleId}`);
  };
}
