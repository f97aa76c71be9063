import { openSettings } from 'expo-linking';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { usePushPermission } from '@/hooks/notifications/useBanners';
import { useSetNotifyPref } from '@/hooks/people/useOwnProfile';
import { useProfile } from '@/hooks/people/usePeople';
import { useOffline } from '@/hooks/useOffline';
import { NOTIFY_PREFS } from '@/lib/people/profile';

export function NotificationSettings() {
  const { role, notifyPrefs } = useProfile();
  const permission = usePushPermission();
  const setPref = useSetNotifyPref();
  const offline = useOffline();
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
        {role === 'client' &&
          NOTIFY_PREFS.map(({ pref, label }) => (
            <SwitchRow
              key={pref}
              label={label}
              on={notifyPrefs[pref]}
              disabled={offline}
              onChange={on => setPref(pref, on)}
            />
          ))}
      </Rows>
    </Card>
  );
}
