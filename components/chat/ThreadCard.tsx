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
  firstLine: { alignItems: 'center', justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  latest: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rest: { flex: 1 },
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

function LatestMessage({ thread }: { thread: Thread }) {
  const { preview, lastSenderId, awaitingRead, unread } = thread;
  const name = useName(lastSenderId);
  const sender = lastSenderId === useSession().user.id ? 'You' : name;
  const lines = useLargeText() ? 3 : 1;
  const styles = useStyles();
  return (
    <View style={styles.latest}>
      <Text color={awaitingRead ? 'ink' : 'muted'} numberOfLines={lines} style={styles.rest}>
        {sender ? `${sender}: ${preview}` : preview}
      </Text>
      {awaitingRead && <UnreadMark count={unread.support.count} />}
    </View>
  );
}

/** An account's row in the Inbox. A search also finds those that have no thread yet. */
export const ThreadCard = memo(function ThreadCard({ accountId }: { accountId: string }) {
  const account = useAccount(accountId);
  const { row: thread, loading, error } = useThread(accountId);
  const now = useNow();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/thread/${accountId}`)}
      style={dimsWhenPressed(styles.row)}
    >
      <View style={[styles.wraps, styles.firstLine]}>
        {account.loading && !account.row ? (
          <Bone className="my-0.5 h-[17px] w-1/2" />
        ) : (
          <Text variant="heading" style={styles.name}>
            {account.row?.name ?? 'A client'}
          </Text>
        )}
        {thread && <Text variant="caption">{formatAgo(thread.lastAt, now)}</Text>}
      </View>
      {thread ? (
        <LatestMessage thread={thread} />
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
