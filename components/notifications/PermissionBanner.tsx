import { openSettings } from 'expo-linking';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { usePushPermission } from '@/hooks/notifications/useBanners';

export function PermissionBanner() {
  if (usePushPermission() !== 'denied') return null;
  return (
    <View className="mb-3 rounded-2xl border border-warning-edge bg-warning-fill px-3 py-1">
      <ListRow
        icon="notifications-off-outline"
        tone="warning"
        title="Notifications are off"
        detail="Turn them on in Settings to hear of holds and reports."
        onPress={openSettings}
      />
    </View>
  );
}
