/** @jsxImportSource react */
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { dimsWhenPressed, themedStyles } from '@/components/ui/plain-styles';
import { Bone } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useThread } from '@/hooks/chat/useThreads';
import { useAccount, useName } from '@/hooks/people/usePeople';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import type { Thread } from '@/lib/chat/thread';
import { formatAgo } from '@/lib/time';

import { Standing, WaitingFor, WhoHasIt } from './ThreadStanding';

const useStyles = themedStyles(({ action }) => ({
  row: { minHeight: 44, gap: 1, paddingVertical: 6 },
  wraps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  latest: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rest: { flex: 1 },
  line: { flexDirection: 'row', gap: 4 },
  sender: { maxWidth: '45%' },
  dot: { margin: 4, height: 12, width: 12, borderRadius: 6, backgroundColor: action },
}));

function UnreadMark({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={count > 0 ? `${count} unread` : 'Marked unread'}>
      {count > 0 ? <Badge count={count} /> : <View style={styles.dot} />}
    </View>
  );
}

function LatestMessage({ thread, stacked }: { thread: Thread; stacked: boolean }) {
  const { preview, lastSenderId, awaitingRead, unread } = thread;
  const name = useName(lastSenderId);
  const sender = lastSenderId === useSession().user.id ? 'You' : name;
  const color = awaitingRead ? 'ink' : 'muted';
  const styles = useStyles();
  return (
    <View style={styles.latest}>
      <View style={[styles.rest, !stacked && styles.line]}>
        {sender ? (
          <Text color={color} numberOfLines={1} style={!stacked && styles.sender}>
            {`${sender}: `}
          </Text>
        ) : null}
        <Text color={color} numberOfLines={stacked ? 2 : 1} style={!stacked && styles.rest}>
          {preview}
        </Text>
      </View>
      {awaitingRead && <UnreadMark count={unread.support.count} />}
    </View>
  );
}

/** An account's row in the Inbox. A search also finds those that have no thread yet. */
export const ThreadCard = memo(function ThreadCard({ accountId }: { accountId: string }) {
  const account = useAccount(accountId);
  const { row: thread, loading, error } = useThread(accountId);
  const now = useNow();
  const stacked = useLargeText();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/thread/${accountId}`)}
      style={dimsWhenPressed(styles.row)}
    >
      <View style={!stacked && styles.firstLine}>
        {account.loading && !account.row ? (
          <Bone className="my-0.5 mr-auto h-[17px] w-1/2" />
        ) : (
          <Text variant="heading" style={!stacked && styles.rest}>
            {account.row?.name ?? 'A client'}
          </Text>
        )}
        {thread && <Text variant="caption">{formatAgo(thread.lastAt, now)}</Text>}
      </View>
      {thread ? (
        <LatestMessage thread={thread} stacked={stacked} />
      ) : (
        <Text color="muted">{loading || error ? 'Open the chat' : 'No messages yet'}</Text>
      )}
      <View style={styles.wraps}>
        {account.row?.active === false && <Standing icon="ban" tone="bad" label="Disabled" />}
        {thread && <WaitingFor thread={thread} />}
        {thread && <WhoHasIt thread={thread} />}
      </View>
    </Pressable>
  );
});
