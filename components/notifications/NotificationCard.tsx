import { router } from 'expo-router';
import { View } from 'react-native';

import { STATUS_LOOK } from '@/components/samples/status-look';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useSample } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import type { Notification } from '@/lib/notifications/notification';
import { notificationTone } from '@/lib/notifications/sample-notices';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

const ICON_EXCEPTIONS: Record<string, IconName> = {
  transfer: 'swap-horizontal',
  release: 'play-circle',
  correct_report: 'refresh-circle',
  withdraw_report: 'arrow-undo-circle',
};

export function NotificationCard({ notification }: { notification: Notification }) {
  const { kind, eventKind = '', title, sampleId, sampleCode, readAt, createdAt } = notification;
  const sample = useSample(sampleId).row;
  return (
    <Card
      onPress={() => router.push(`/sample/${sampleId}`)}
      className="flex-row items-center gap-3"
    >
      <IconTile
        icon={
          ICON_EXCEPTIONS[eventKind] ??
          (notification.tone ? 'alert-circle' : STATUS_LOOK[kind].icon)
        }
        tone={notificationTone(notification)}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" color={readAt ? 'muted' : 'ink'} className="shrink">
            {title}
          </Text>
          {readAt === null && <Chip label="New" tone="info" />}
        </View>
        {sample && <Text>{sample.patientName}</Text>}
        <Text variant="caption">{dotted(sampleCode, formatMoment(createdAt, useNow()))}</Text>
      </View>
    </Card>
  );
}
