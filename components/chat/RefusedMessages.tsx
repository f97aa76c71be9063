import { router } from 'expo-router';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { TONE_BOX } from '@/components/ui/tones';
import { useRefusalBanner, useRefusedCounts } from '@/hooks/chat/useInboxNews';
import { useAccount } from '@/hooks/people/usePeople';
import { countOf } from '@/lib/text';

/** The rest follow as these are dealt with. */
const MOST_SHOWN = 2;

function Refused({ accountId, count }: { accountId: string; count: number }) {
  const { row: account, loading } = useAccount(accountId);
  const title = `${countOf(count, 'message')} not sent to ${account?.name ?? 'a client'}`;
  useRefusalBanner(accountId, loading ? null : title);
  return (
    <View className={`mx-4 mt-3 rounded-2xl border px-4 ${TONE_BOX.bad}`}>
      <ListRow
        title={title}
        detail={
          account?.active === false ? 'The account is disabled.' : 'Open the chat to see why.'
        }
        onPress={() => router.push(`/thread/${accountId}`)}
      />
    </View>
  );
}

/** An agent has many threads, and would not find a refused message in one that they have left. */
export function RefusedMessages() {
  return useRefusedCounts()
    .slice(-MOST_SHOWN)
    .map(([id, count]) => <Refused key={id} accountId={id} count={count} />);
}
