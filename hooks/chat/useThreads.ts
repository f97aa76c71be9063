import { noop } from 'es-toolkit/function/noop';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useName } from '@/hooks/people/usePeople';
import { useLiveCount, useLiveList, useLiveRow } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { handlerAt } from '@/lib/chat/handler';
import type { Message } from '@/lib/chat/message';
import { FILES, handledBy, INBOX_VIEWS, type InboxViewName } from '@/lib/chat/views';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';
import { messagesOf, threadsOf } from '@/services/chat/stores';

/** The account whose thread this route shows. A client has only its own, whatever a link says. */
export function useThreadId(): string {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return useSession().user.clientAccountId ?? accountId;
}

export const useThread = (accountId: string | null) =>
  useLiveRow(threadsOf(useSession()), accountId);

export const useInbox = (name: InboxViewName) =>
  useLiveList(threadsOf(useSession()), INBOX_VIEWS[name]);

export const useThreadCount = (name: InboxViewName) =>
  useLiveCount(threadsOf(useSession()), INBOX_VIEWS[name]);

/** The threads that this user is handling, without those that have lapsed. */
export function useOwnThreads() {
  const session = useSession();
  const view = useMemo(() => handledBy(session.user.id), [session]);
  const list = useLiveList(threadsOf(session), view);
  const now = useNow();
  const rows = useMemo(() => list.rows.filter(it => handlerAt(it, now)), [list.rows, now]);
  const complete = list.complete || rows.length < list.rows.length;

  // Their tab shows how many there are, so all are read.
  const { loadMore } = list;
  useEffect(() => {
    if (!complete && rows.length > 0) loadMore();
  }, [complete, rows.length, loadMore]);
  return { ...list, rows, complete, loadMore: complete ? noop : loadMore };
}

/** How many of the laboratory's messages nobody at a client's account has read. */
export const useUnreadMessages = () =>
  useThread(useSession().user.clientAccountId).row?.unread.client.count ?? 0;

export const useThreadFiles = (accountId: string) =>
  useLiveList(messagesOf(useSession(), accountId), FILES);

export const useMessage = (accountId: string, id: string) =>
  useLiveRow(messagesOf(useSession(), accountId), id);

/** "Priya Sharma · Today, 8:05 am" */
export const useSentBy = ({ senderId, sentAt }: Message) =>
  dotted(useName(senderId), formatMoment(sentAt, useNow()));
