import { useLocalSearchParams } from 'expo-router';

import { MessageRow, NO_MESSAGES, useMessageSheet } from '@/components/feed/Messages';
import { GroupedList } from '@/components/lists/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { useMessages, useSource } from '@/hooks/feed/useFeed';

export default function FeedMessages() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useMessages(id);
  const { open, sheet } = useMessageSheet(list.rows);
  return (
    <Screen fill title="Messages" subtitle={useSource(id).row?.name}>
      <GroupedList
        list={list}
        empty={NO_MESSAGES}
        renderRow={message => <MessageRow message={message} onPress={() => open(message.id)} />}
      />
      {sheet}
    </Screen>
  );
}
