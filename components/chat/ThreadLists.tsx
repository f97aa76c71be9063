import type { ReactElement } from 'react';

import { PagedList } from '@/components/lists/PagedList';
import { noAccountMatches } from '@/components/people/AccountList';
import type { EmptyProps } from '@/components/ui/States';
import { useInbox } from '@/hooks/chat/useThreads';
import { useAccountSearch } from '@/hooks/people/usePeople';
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

interface Props {
  view: InboxViewName;
  /** Shown above an Inbox that has never had a chat. */
  whileUnused: ReactElement | null;
}

export function Threads({ view, whileUnused }: Props) {
  const list = useInbox(view);
  const unused = view === 'all' && list.complete && list.rows.length === 0;
  return (
    <PagedList
      list={list}
      data={list.rows}
      renderItem={renderItem}
      empty={EMPTY[view]}
      ListHeaderComponent={unused ? whileUnused : null}
    />
  );
}

export function FoundThreads({ query }: { query: string }) {
  const list = useAccountSearch(query);
  const empty = noAccountMatches(query);
  return <PagedList list={list} data={list.rows} renderItem={renderItem} empty={empty} />;
}
