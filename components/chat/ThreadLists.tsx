import type { ReactElement } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { noAccountMatches } from '@/components/people/AccountList';
import type { EmptyProps } from '@/components/ui/States';
import { useInbox } from '@/hooks/chat/useThreads';
import { useAccountSearch } from '@/hooks/people/usePeople';
import type { LiveList } from '@/hooks/useLive';
import type { Thread } from '@/lib/chat/thread';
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
    message: 'Every question has been answered or marked done.',
  },
};

const NONE_OF_MINE: EmptyProps = {
  icon: 'person-outline',
  title: 'No chats with you',
  message: 'A chat is yours for a while after you reply or call, or a colleague hands it on.',
};

const renderRow = ({ id }: { id: string }) => <ThreadCard accountId={id} />;

interface Props {
  view: InboxViewName;
  /** Shown above an Inbox that has never had a chat. */
  whileUnused: ReactElement | null;
}

export function Threads({ view, whileUnused }: Props) {
  const list = useInbox(view);
  const unused = view === 'all' && list.complete && list.rows.length === 0;
  return (
    <GroupedList
      list={list}
      renderRow={renderRow}
      empty={EMPTY[view]}
      ListHeaderComponent={unused ? whileUnused : null}
    />
  );
}

export function OwnThreads({ list }: { list: LiveList<Thread> }) {
  return <GroupedList list={list} renderRow={renderRow} empty={NONE_OF_MINE} />;
}

export function FoundThreads({ query }: { query: string }) {
  const list = useAccountSearch(query);
  const empty = noAccountMatches(query);
  return <GroupedList list={list} renderRow={renderRow} empty={empty} />;
}
