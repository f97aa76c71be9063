import { memo } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { Line } from '@/lib/chat/transcript';
import { formatDay } from '@/lib/time';

import { Bubble } from './Bubble';
import { CallEntry } from './CallEntry';

function DaySeparator({ at }: { at: number }) {
  return (
    <View className="items-center">
      <Chip label={formatDay(at, useNow())} />
    </View>
  );
}

function UnreadDivider() {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-action/40" />
      <Text variant="label" color="action">
        Unread messages
      </Text>
      <View className="h-px flex-1 bg-action/40" />
    </View>
  );
}

interface Props extends Line {
  onMenu(messageId: string): void;
}

export const MessageRow = memo(function MessageRow({ onMenu, ...line }: Props) {
  const { id, clientAccountId, sentAt, call } = line.message;
  return (
    <View className={`gap-3 px-4 ${line.startsRun ? 'pt-3' : 'pt-1'}`}>
      {line.startsDay && <DaySeparator at={sentAt} />}
      {line.startsUnread && <UnreadDivider />}
      {call ? (
        <CallEntry call={call} accountId={clientAccountId} at={sentAt} />
      ) : (
        <Bubble line={line} onMenu={() => onMenu(id)} />
      )}
    </View>
  );
});
