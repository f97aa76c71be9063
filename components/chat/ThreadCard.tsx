import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Bone } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useThread } from '@/hooks/chat/useThreads';
import { useAccount, useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Thread } from '@/lib/chat/thread';
import { formatAgo, formatSpan, MINUTE } from '@/lib/time';

const LONG_WAIT = 30 * MINUTE;

function LatestMessage({ thread }: { thread: Thread }) {
  const { preview, lastSenderId, askedAt, unread } = thread;
  const { count } = unread.support;
  const name = useName(lastSenderId);
  const sender = lastSenderId === useSession().user.id ? 'You' : name;
  const now = useNow();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text color={count > 0 ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
          {sender ? `${sender}: ${preview}` : preview}
        </Text>
        {count > 0 && (
          <View role="img" aria-label={`${count} unread`}>
            <Badge count={count} />
          </View>
        )}
      </View>
      {askedAt !== null && (
        <View className="mt-1 flex-row">
          <Chip
            icon="time"
            tone={now - askedAt >= LONG_WAIT ? 'warning' : 'info'}
            label={`Waiting ${formatSpan(now - askedAt)}`}
          />
        </View>
      )}
    </>
  );
}

/** An account in the Inbox. A search also finds those that have no thread yet. */
export function ThreadCard({ accountId }: { accountId: string }) {
  const account = useAccount(accountId);
  const { row: thread, loading, error } = useThread(accountId);
  const now = useNow();
  return (
    <Card onPress={() => router.push(`/thread/${accountId}`)} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {account.loading ? (
          <Bone className="my-0.5 h-4 w-1/2" />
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
    </Card>
  );
}
