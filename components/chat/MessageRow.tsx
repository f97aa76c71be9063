/** @jsxImportSource react */
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { themedStyles } from '@/components/ui/plain-styles';
import { Text } from '@/components/ui/Text';
import type { WatchRow } from '@/hooks/chat/useSightings';
import { useNow } from '@/hooks/useNow';
import type { Line } from '@/lib/chat/transcript';
import { formatDay } from '@/lib/time';

import { Bubble } from './Bubble';
import { CallEntry } from './CallEntry';

const useStyles = themedStyles(({ action }) => ({
  row: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
  startsRun: { paddingTop: 12 },
  sought: {
    marginHorizontal: -16,
    backgroundColor: `${action}26`,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  centred: { alignItems: 'center' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rule: { height: 1, flex: 1, backgroundColor: action, opacity: 0.4 },
}));

function DaySeparator({ at }: { at: number }) {
  return (
    <View style={useStyles().centred}>
      <Chip label={formatDay(at, useNow())} />
    </View>
  );
}

function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="label" color="action">
        Unread messages
      </Text>
      <View style={styles.rule} />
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
  const styles = useStyles();
  const frame = useRef<View>(null);
  useEffect(() => watch?.(message, frame), [watch, message]);
  return (
    <View style={[styles.row, line.startsRun && styles.startsRun]}>
      {line.startsDay && <DaySeparator at={sentAt} />}
      {line.startsUnread && <UnreadDivider />}
      <View ref={frame} collapsable={false} style={sought && styles.sought}>
        {call ? (
          <CallEntry call={call} accountId={clientAccountId} at={sentAt} />
        ) : (
          <Bubble line={line} onMenu={() => onMenu(id)} />
        )}
      </View>
    </View>
  );
});
