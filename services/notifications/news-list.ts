import { orderBy } from 'es-toolkit/array/orderBy';
import { memoize } from 'es-toolkit/function/memoize';

import type { Notification } from '@/lib/notifications/notification';
import { ALL_BUT_RECEIPTS, dayAround, latestReceipts } from '@/lib/notifications/views';
import { joinLists } from '@/services/live/join-lists';
import { openList } from '@/services/live/live-list';
import type { LiveStore } from '@/services/live/live-store';

const DAYS_A_PAGE = 5;

/**
 * A user's notifications, newest first, in which a day's last receipt stands for all of that day's.
 * It skips from day to day, so a box of 200 costs no more reads than a box of two. It ends at `since`.
 */
export function openNewsList(store: LiveStore<Notification>, since: number) {
  const others = openList(store, ALL_BUT_RECEIPTS);
  const receiptsBefore = memoize((time: number | null) => openList(store, latestReceipts(time)));
  let daysWanted = DAYS_A_PAGE;

  function days(before: number | null = null, left = daysWanted): (typeof others)[] {
    const list = receiptsBefore(before);
    const [last] = list.get().rows;
    const goesOn = last && last.createdAt >= since && left > 1;
    return goesOn ? [list, ...days(dayAround(last.createdAt).from, left - 1)] : [list];
  }

  /** The times back to which the other news, and the receipts, are known without a hole. */
  function reach() {
    const { rows, complete } = others.get();
    const states = days().map(list => list.get());
    const receipts = states.flatMap(state => state.rows.slice(0, 1));
    const ended = states.some(state => state.complete && state.rows.length === 0);
    const oldest = (some: Notification[]) => some.at(-1)?.createdAt ?? Infinity;
    return {
      all: orderBy([...rows, ...receipts], ['createdAt'], ['desc']),
      ofOthers: complete ? 0 : oldest(rows),
      ofReceipts: ended ? 0 : oldest(receipts),
    };
  }

  const joined = joinLists(
    () => [others, ...days()],
    states => {
      const { all, ofOthers, ofReceipts } = reach();
      const known = Math.max(ofOthers, ofReceipts);
      const stuck = states.some(state => state.error);
      const from = stuck ? since : Math.max(since, known);
      return { rows: all.filter(it => it.createdAt >= from), complete: known < since };
    }
  );

  return {
    ...joined,
    loadMore() {
      const { ofOthers, ofReceipts } = reach();
      if (Math.max(ofOthers, ofReceipts) < since) return;
      if (ofOthers > ofReceipts) others.loadMore();
      else daysWanted = days().length + DAYS_A_PAGE;
      joined.update();
    },
  };
}
