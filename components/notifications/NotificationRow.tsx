import { router } from 'expo-router';

import { eventLook } from '@/components/samples/event-look';
import { STATUS_LOOK } from '@/components/samples/status-look';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useReceiptCounts } from '@/hooks/notifications/useNotificationList';
import { useSample } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/lib/money';
import type { Notification } from '@/lib/notifications/notification';
import { notificationLink, notificationTone } from '@/lib/notifications/sample-notices';
import { countOf, dotted, unbroken } from '@/lib/text';
import { formatClock, formatDay, formatMoment } from '@/lib/time';

const newChip = (label: string) => <Chip label={label} tone="info" />;

export function NotificationRow({ notification }: { notification: Notification }) {
  const { kind, eventKind, title, sampleId, sampleCode, readAt, createdAt } = notification;
  const patient = dotted(useSample(sampleId).row?.patientName, sampleCode);
  return (
    <ListRow
      icon={
        notification.boxId ? 'cube' : (eventKind ? eventLook(eventKind) : STATUS_LOOK[kind]).icon
      }
      tone={notificationTone(notification)}
      title={title}
      detail={`${patient}\n${formatMoment(createdAt, useNow())}`}
      chip={readAt === null && newChip('New')}
      onPress={() => router.push(notificationLink(notification))}
    />
  );
}

/** One of a day's receipts. They all say the same, so the patient comes first. */
export function ReceiptRow({ notification }: { notification: Notification }) {
  const { title, sampleId, sampleCode, createdAt } = notification;
  return (
    <ListRow
      title={useSample(sampleId).row?.patientName ?? title}
      detail={dotted(sampleCode, formatClock(createdAt))}
      onPress={() => router.push(notificationLink(notification))}
    />
  );
}

/** All of a day's receipts, by the last of them. */
export function ReceiptsRow({ last }: { last: Notification }) {
  const { createdAt } = last;
  const { total, unread } = useReceiptCounts(createdAt);
  const now = useNow();
  if (total < 2) return <NotificationRow notification={last} />;
  return (
    <ListRow
      icon="cube"
      tone="info"
      title={`${countOf(total, 'sample')} received`}
      detail={`${formatDay(createdAt, now)}, the last at ${unbroken(formatClock(createdAt))}`}
      chip={unread > 0 && newChip(unread < total ? `${formatCount(unread)} new` : 'New')}
      onPress={() => router.push(`/client/receipts/${Math.floor(createdAt)}`)}
    />
  );
}
