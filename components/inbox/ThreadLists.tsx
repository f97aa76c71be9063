import { noAccountMatches } from '@/components/accounts/AccountList';
import { FirstSteps } from '@/components/admin/FirstSteps';
import { PagedList } from '@/components/lists/PagedList';
import type { EmptyProps } from '@/components/ui/States';
import { useSession } from '@/contexts/AppContext';
import { useInbox } from '@/hooks/chat/useThreads';
import { useAccountSearch } from '@/hooks/usePeople';
import type { InboxViewName } from '@/lib/chat/views';

import { ThreadCard } from './ThreadCard';

const EMPTY: Record<InboxViewName, EmptyProps> = {
  all: {
    icon: 'file-tray-outline',
    title: 'No chats yet',
    message: 'Clients’ messages appear here. You can also start a chat with any account.',
  },
  unread: {
    icon: 'checkmark-done',
    tone: 'good',
    title: 'Nothing unread',
    message: 'New messages appear here as they arrive.',
  },
  awaitingReply: {
    icon: 'checkmark-done',
    tone: 'good',
    title: 'Nobody is waiting',
    message: 'Every client has had a reply.',
  },
};

const renderItem = ({ item }: { item: { id: string } }) => <ThreadCard accountId={item.id} />;

export function Threads({ view }: { view: InboxViewName }) {
  const list = useInbox(view);
  const isAdmin = useSession().user.role === 'admin';
  // The Inbox is the first thing that a new laboratory's admin sees.
  const mayBeNew = isAdmin && view === 'all' && list.complete && list.rows.length === 0;
  return (
    <PagedList
      list={list}
      data={list.rows}
      renderItem={renderItem}
      empty={EMPTY[view]}
      ListHeaderComponent={mayBeNew ? FirstSteps : null}
    />
  );
}

export function FoundThreads({ query }: { query: string }) {
  const list = useAccountSearch(query);
  const empty = noAccountMatches(query);
  return <PagedList list={list} data={list.rows} renderItem={renderItem} empty={empty} />;
}
