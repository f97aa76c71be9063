import { router } from 'expo-router';
import { useState } from 'react';

import { AccountPicker } from '@/components/accounts/AccountPicker';
import { FoundThreads, Threads } from '@/components/inbox/ThreadLists';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBar } from '@/components/lists/SearchBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useThreadCount } from '@/hooks/chat/useThreads';
import type { InboxViewName } from '@/lib/chat/views';
import { countOf } from '@/lib/text';

export default function Inbox() {
  const [typed, setTyped] = useState('');
  const [view, setView] = useState<InboxViewName>('all');
  const [starting, setStarting] = useState(false);
  const unread = useThreadCount('unread');
  const waiting = useThreadCount('awaitingReply');
  const query = typed.trim();

  return (
    <Screen
      tab
      fill
      title="Inbox"
      subtitle={waiting > 0 ? `${countOf(waiting, 'client')} waiting` : 'Chats with clients'}
      end={
        <IconButton
          icon="create-outline"
          label="Start a chat"
          variant="filled"
          onPress={() => setStarting(true)}
        />
      }
      tools={
        <>
          <SearchBar label="Search by account" value={typed} onChangeText={setTyped} />
          <FilterTabs<InboxViewName>
            options={[
              { value: 'all', label: 'All' },
              { value: 'unread', label: 'Unread', count: unread },
              { value: 'awaitingReply', label: 'Awaiting reply', count: waiting },
            ]}
            value={query ? 'all' : view}
            onChange={chosen => {
              setTyped('');
              setView(chosen);
            }}
          />
        </>
      }
    >
      {query ? <FoundThreads query={query} /> : <Threads key={view} view={view} />}
      {starting && (
        <AccountPicker
          title="Start a chat with"
          onClose={() => setStarting(false)}
          onPick={account => {
            setStarting(false);
            router.push(`/thread/${account.id}`);
          }}
        />
      )}
    </Screen>
  );
}
