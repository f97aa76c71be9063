import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import { sideOf, unreadBy } from '@/lib/chat/sides';
import { transcript } from '@/lib/chat/transcript';
import { HISTORY } from '@/lib/chat/views';
import { passesAll } from '@/lib/live/query';
import { messageOutbox } from '@/services/chat/send';
import { messagesOf } from '@/services/chat/stores';

import { useReadReceipts } from './useReadReceipts';
import { useThread } from './useThreads';
import { useBacklogEnd, useVisit } from './useVisit';

/** A thread as its screen shows it. Whatever the screen reports to `onVisible` counts as read. */
export function useTranscript(accountId: string) {
  const session = useSession();
  const side = sideOf(session.user);
  const history = useLiveList(messagesOf(session, accountId), HISTORY);
  const outbox = useSignal(messageOutbox(session));
  const visit = useVisit(accountId);
  const backlogEnd = useBacklogEnd(accountId, visit);
  const [visibleIds, onVisible] = useState<string[]>([]);
  const { rows, complete, error, loadMore } = history;
  const unread = rows.filter(message => passesAll(message, unreadBy(side)));

  // A visit starts at the first unread message, however many pages back that is.
  const firstUnreadAt = useThread(accountId).row?.unread[side].firstAt ?? Infinity;
  const oldestAt = Math.floor(rows.at(-1)?.sentAt ?? 0);
  const reachingBack = firstUnreadAt < oldestAt && !complete && !error;
  useEffect(() => {
    if (reachingBack) loadMore();
  }, [reachingBack, oldestAt, loadMore]);

  // The divider stays put while the messages under it are read.
  const [divider, setDivider] = useState<{ id: string; sentAt: number; visit: number }>();
  const first = unread.filter(message => message.sentAt <= backlogEnd).at(-1);
  if (
    visit &&
    first &&
    !reachingBack &&
    (divider?.visit !== visit || first.sentAt < divider.sentAt)
  ) {
    setDivider({ id: first.id, sentAt: first.sentAt, visit });
    // Only a new start makes the list draw afresh, and so report its rows again.
    if (first.id !== divider?.id) onVisible([]);
  }
  const firstUnreadId = divider?.visit === visit ? divider.id : null;

  const seen = unread.map(({ id }) => id).filter(id => visit && visibleIds.includes(id));
  useReadReceipts(accountId, seen);

  const lines = useMemo(() => {
    const queued = outbox.filter(item => item.payload.clientAccountId === accountId);
    return transcript({ stored: rows, queued, complete, firstUnreadId });
  }, [accountId, rows, outbox, complete, firstUnreadId]);

  const unseen = unread.length - seen.length;
  return { history, lines, reachingBack, startId: divider?.id, unseen, onVisible };
}

export type Transcript = ReturnType<typeof useTranscript>;
