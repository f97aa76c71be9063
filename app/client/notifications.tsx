import { GroupedList, RowsSkeleton } from '@/components/lists/GroupedList';
import { NotificationRow, ReceiptsRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import {
  useMarkAllRead,
  useNotificationList,
  useUnreadNotifications,
} from '@/hooks/notifications/useNotificationList';
import { useOffline } from '@/hooks/useOffline';
import { formatCount } from '@/lib/money';
import { DAYS_KEPT } from '@/lib/notifications/expiry';

export default function Notifications() {
  const list = useNotificationList();
  const unread = useUnreadNotifications();
  const markAll = useMarkAllRead();
  const offline = useOffline();
  return (
    <Screen
      fill
      title="Notifications"
      subtitle={
        list.rows.length > 0 ? `${unread > 0 ? formatCount(unread) : 'Nothing'} unread` : null
      }
      footer={
        unread > 0 && (
          <Button
            label="Mark all read"
            icon="checkmark-done"
            variant="secondary"
            disabled={offline}
            busy={markAll.busy}
            onPress={markAll.run}
          />
        )
      }
    >
      <GroupedList
        list={list}
        skeleton={<RowsSkeleton icons />}
        renderRow={news =>
          news.routine === 'receive' ? (
            <ReceiptsRow last={news} />
          ) : (
            <NotificationRow notification={news} />
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications',
          message: `You will hear when a sample is received, held or rejected, and when its report is ready. Each notification stays here for ${DAYS_KEPT} days.`,
        }}
      />
    </Screen>
  );
}
