import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { WatchRow } from '@/hooks/chat/useSightings';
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
  /** A quote or a search led to it. */
  sought: boolean;
  /** Given while the user has yet to see it. */
  watch: WatchRow | null;
  onMenu(messageId: string): void;
}

export const MessageRow = memo(function MessageRow({ sought, watch, onMenu, ...line }: Props) {
  const { message } = line;
  const { id, clientAccountId, sentAt, call } = message;
  const frame = useRef<View>(null);
  useEffect(() => watch?.(message, frame), [watch, message]);
  return (
    <View className={`gap-3 px-4 ${line.startsRun ? 'pt-3' : 'pt-1'}`}>
      {line.startsDay && <DaySeparator at={sentAt} />}
      {line.startsUnread && <UnreadDivider />}
      <View
        ref={frame}
        collapsable={false}
        className={sought ? '-mx-4 bg-action/15 px-4 py-1.5' : ''}
      >
        {call ? (
          <CallEntry call={call} accountId={clientAccountId} at={sentAt} />
        ) : (
          <Bubble line={line} onMenu={() => onMenu(id)} />
        )}
      </View>
    </View>
  );
});
