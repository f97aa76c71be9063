import { useEffect, useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useInView } from '@/hooks/useInView';
import { useLiveCount, useLiveList, useOpenList } from '@/hooks/useLive';
import { useFromNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { keptSince } from '@/lib/notifications/expiry';
import { dayAround, receiptsIn, unreadIn, unreadSince } from '@/lib/notifications/views';
import { can } from '@/lib/roles';
import type { Sample } from '@/lib/samples/sample';
import { openNewsList } from '@/services/notifications/news-list';
import {
  markNewsRead,
  notificationsOf,
  markAllRead,
  type Subject,
} from '@/services/notifications/store';

export function useNotificationList() {
  const store = notificationsOf(useSession());
  const since = useFromNow(keptSince);
  return useOpenList(useMemo(() => openNewsList(store, since), [store, since]));
}

export const useUnreadNotifications = () =>
  useLiveCount(notificationsOf(useSession()), unreadSince(useFromNow(keptSince)));

/** How many receipts the day of this time has, and how many of them are unread. */
export function useReceiptCounts(time: number) {
  const store = notificationsOf(useSession());
  const view = receiptsIn(dayAround(time));
  return { total: useLiveCount(store, view), unread: useLiveCount(store, unreadIn(view)) };
}

/** A day's receipts. They are one piece of news, so opening them reads them all. */
export function useReceipts(time: number) {
  const session = useSession();
  const day = useMemo(() => dayAround(time), [time]);
  const list = useLiveList(
    notificationsOf(session),
    useMemo(() => receiptsIn(day), [day])
  );
  const offline = useOffline();
  const newest = useInView() && !offline && list.rows[0]?.id;
  useEffect(() => {
    if (newest) markAllRead(session, day).catch(() => {});
  }, [session, day, newest]);
  return list;
}

export function useMarkAllRead() {
  const session = useSession();
  return useAction(() => markAllRead(session));
}

/** Looking at a sample or a box reads its news. More comes only with a change to it. */
export function useMarkNewsRead(
  { id, updatedAt }: Pick<Sample, 'id' | 'updatedAt'>,
  about?: Subject
) {
  const session = useSession();
  const offline = useOffline();
  const reading = useInView() && can(session.user, 'readNotifications');
  useEffect(() => {
    // If this never arrives, the notifications only stay unread.
    if (reading && !offline) markNewsRead(session, id, about).catch(() => {});
  }, [session, id, about, updatedAt, reading, offline]);
}
