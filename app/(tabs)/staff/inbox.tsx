import { router } from 'expo-router';
import { useState } from 'react';

import { FirstSteps } from '@/components/admin/FirstSteps';
import { RefusedMessages } from '@/components/chat/RefusedMessages';
import { FoundThreads, OwnThreads, Threads } from '@/components/chat/ThreadLists';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBox } from '@/components/lists/SearchField';
import { AccountPicker } from '@/components/people/AccountPicker';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useWithoutChatBanner } from '@/hooks/chat/useInboxNews';
import { useOwnThreads, useThreadCount } from '@/hooks/chat/useThreads';
import { useSearchText } from '@/hooks/useSearchText';
import type { InboxViewName } from '@/lib/chat/views';
import { countOf } from '@/lib/text';

type InboxTab = InboxViewName | 'mine';

export default function Inbox() {
  const [query, search] = useSearchText();
  const [view, setView] = useState<InboxTab>('all');
  const [starting, setStarting] = useState(false);
  const unread = useThreadCount('unread');
  const waiting = useThreadCount('awaitingReply');
  const mine = useOwnThreads();
  useWithoutChatBanner();
  // The Inbox is the first thing that a new laboratory's admin sees.
  const firstSteps = useSession().user.role === 'admin' ? <FirstSteps /> : null;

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
          <SearchBox label="Search by account" search={search} />
          <FilterTabs<InboxTab>
            options={[
              { value: 'all', label: 'All' },
              { value: 'unread', label: 'Unread', count: unread },
              { value: 'awaitingReply', label: 'Awaiting reply', count: waiting },
              { value: 'mine', label: 'Mine', count: mine.rows.length },
            ]}
            value={query ? 'all' : view}
            onChange={chosen => {
              search.set('');
              setView(chosen);
            }}
          />
        </>
      }
    >
      <RefusedMessages />
      {query ? (
        <FoundThreads query={query} />
      ) : view === 'mine' ? (
        <OwnThreads list={mine} />
      ) : (
        <Threads key={view} view={view} whileUnused={firstSteps} />
      )}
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
