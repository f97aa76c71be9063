import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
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

function UnreadMark({ count }: { count: number }) {
  return (
    <View role="img" aria-label={count > 0 ? `${count} unread` : 'Marked unread'}>
      {count > 0 ? (
        <Badge count={count} />
      ) : (
        <View className="m-1 h-3 w-3 rounded-full bg-action" />
      )}
    </View>
  );
}

function LatestMessage({ thread }: { thread: Thread }) {
  const { preview, lastSenderId, awaitingRead, unread } = thread;
  const name = useName(lastSenderId);
  const sender = lastSenderId === useSession().user.id ? 'You' : name;
  const lines = useLargeText() ? 3 : 1;
  return (
    <View className="flex-row items-center gap-3">
      <Text color={awaitingRead ? 'ink' : 'muted'} numberOfLines={lines} className="flex-1">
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
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/thread/${accountId}`)}
      className="min-h-11 gap-px py-1.5 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {account.loading && !account.row ? (
          <Bone className="my-0.5 h-[17px] w-1/2" />
        ) : (
          <Text variant="heading" className="shrink">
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
      <View className="flex-row flex-wrap gap-x-3">
        {account.row?.active === false && <Standing icon="ban" tone="bad" label="Disabled" />}
        {thread && <WaitingFor thread={thread} />}
        {thread && <WhoHasIt thread={thread} />}
      </View>
    </Pressable>
  );
});
