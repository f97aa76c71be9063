import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/notifications/useNotificationList';

export function Bell() {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      unread={useUnreadNotifications()}
      onPress={() => router.push('/client/notifications')}
    />
  );
}
