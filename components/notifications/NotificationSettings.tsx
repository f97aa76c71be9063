import { openSettings } from 'expo-linking';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { usePushPermission } from '@/hooks/notifications/useBanners';
import { useNotifySwitches } from '@/hooks/people/useOwnProfile';
import { useProfile } from '@/hooks/people/usePeople';

export function NotificationSettings() {
  const { role } = useProfile();
  const permission = usePushPermission();
  const switches = useNotifySwitches();
  return (
    <Card title="Notifications">
      <Rows>
        {permission === 'granted' && (
          <ListRow icon="notifications-outline" tone="good" title="Allowed on this phone" />
        )}
        {permission === 'denied' && (
          <ListRow
            icon="notifications-off-outline"
            tone="warning"
            title="Blocked on this phone"
            detail="Turn them on in Settings"
            onPress={openSettings}
          />
        )}
        {role === 'client' && switches.map(it => <SwitchRow key={it.label} {...it} />)}
      </Rows>
    </Card>
  );
}
