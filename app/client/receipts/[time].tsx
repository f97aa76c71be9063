import { useLocalSearchParams } from 'expo-router';

import { GroupedList } from '@/components/lists/GroupedList';
import { ReceiptRow } from '@/components/notifications/NotificationRow';
import { Screen } from '@/components/ui/Screen';
import { useReceipts } from '@/hooks/notifications/useNotificationList';
import { useNow } from '@/hooks/useNow';
import { DAY, formatDay } from '@/lib/time';

export default function Receipts() {
  const now = useNow();
  const asked = Number(useLocalSearchParams().time);
  const time = asked > 0 && asked < now + DAY ? asked : now;
  return (
    <Screen fill title="Samples received" subtitle={formatDay(time, now)}>
      <GroupedList
        list={useReceipts(time)}
        renderRow={news => <ReceiptRow notification={news} />}
        empty={{
          icon: 'cube-outline',
          title: 'No receipts on this day',
          message: 'Samples lists everything that you have sent.',
        }}
      />
    </Screen>
  );
}
