import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Filter } from '@/lib/live/query';
import type { View } from '@/lib/live/view';

import type { Notification } from './notification';

export interface Period {
  from: number;
  before: number;
}

/** In the phone's time zone. */
export function dayAround(time: number): Period {
  const start = startOfDay(time);
  return { from: start.getTime(), before: addDays(start, 1).getTime() };
}

const newest = (...where: Filter[]): View<Notification> => ({
  where,
  orderBy: [['createdAt', 'desc']],
});

const RECEIPTS: Filter = ['routine', '==', 'receive'];

export const ALL_BUT_RECEIPTS = newest(['routine', 'in', ['no', 'publish']]);

/** Two are read, which shows at once whether their day has several. */
export const latestReceipts = (before: number | null): View<Notification> => ({
  ...(before === null ? newest(RECEIPTS) : newest(RECEIPTS, ['createdAt', '<', before])),
  pageSize: 2,
});

export const receiptsIn = ({ from, before }: Period) =>
  newest(RECEIPTS, ['createdAt', '>=', from], ['createdAt', '<', before]);

export const unreadIn = ({ where = [] }: View<Notification>) =>
  newest(...where, ['readAt', '==', null]);

/** The time is an end and not a filter, so that yesterday's figure still shows offline. */
export const unreadSince = (time: number): View<Notification> => ({
  ...unreadIn(newest()),
  upTo: time,
});
