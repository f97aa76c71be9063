import { View } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useSignal } from '@/hooks/useSignal';
import { formatAgo } from '@/lib/time';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar() {
  const offline = useOffline();
  const lastOnlineAt = useSignal(useSession().connection.lastOnlineAt);
  const now = useNow();
  if (!offline) return null;
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-x-2 border-b border-warning-edge bg-warning-fill px-4 py-1.5"
    >
      <Icon name="cloud-offline" color="warning" size={15} />
      <Text variant="label" color="warning">
        Offline
      </Text>
      {lastOnlineAt !== null && (
        <Text variant="caption" color="warning">
          Last updated {formatAgo(lastOnlineAt, now)}
        </Text>
      )}
    </View>
  );
}
