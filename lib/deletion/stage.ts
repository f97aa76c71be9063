import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';

import { countOf, dotted } from '@/lib/text';
import { DAY, formatDate } from '@/lib/time';

import type { DeletionRequest } from './deletion-request';

export const DAYS_TO_PROCESS = 30;
const DAYS_OF_WARNING = 7;

export type Stage = 'waiting' | 'started' | 'done' | 'refused' | 'withdrawn';

/** Finer than the stored status. */
export function stageOf({ status, startedAt, withdrawn }: DeletionRequest): Stage {
  if (status === 'pending') return startedAt === null ? 'waiting' : 'started';
  return withdrawn ? 'withdrawn' : status;
}

/** How and when a request came. */
export type Arrival = Pick<DeletionRequest, 'via' | 'requestedAt'>;

/** A request that is known only by its day has the whole of its last day. */
export const dueAt = ({ via, requestedAt }: Arrival): number =>
  via === 'app'
    ? requestedAt + DAYS_TO_PROCESS * DAY
    : endOfDay(addDays(requestedAt, DAYS_TO_PROCESS)).getTime();

export const isOverdue = (request: DeletionRequest, now: number): boolean =>
  request.status === 'pending' && now > dueAt(request);

/** Null until a week before a pending request is due. */
export function urgencyOf(request: DeletionRequest, now: number): 'dueSoon' | 'overdue' | null {
  if (request.status !== 'pending') return null;
  if (isOverdue(request, now)) return 'overdue';
  return differenceInCalendarDays(dueAt(request), now) <= DAYS_OF_WARNING ? 'dueSoon' : null;
}

/** "30 days left", "Last day" or "2 days overdue", by the phone's calendar. */
export function timeLeft(request: DeletionRequest, now: number): string {
  const days = Math.abs(differenceInCalendarDays(dueAt(request), now));
  if (isOverdue(request, now)) return days ? `${countOf(days, 'day')} overdue` : 'Overdue';
  return days ? `${countOf(days, 'day')} left` : 'Last day';
}

export const dueBy = (request: DeletionRequest, now: number): string =>
  `Due by ${formatDate(dueAt(request), now)}`;

/** "Due by 7 Feb · 30 days left" */
export const deadline = (request: DeletionRequest, now: number): string =>
  dotted(dueBy(request, now), timeLeft(request, now));

/** The sign-in, the profile and the final check. */
const SINGLE_ITEMS = 3;

/** From 0 to 1, which it reaches only when the request is done. */
export function progressOf({ status, dataCounts, cleared }: DeletionRequest): number {
  if (status === 'done') return 1;
  if (!dataCounts) return 0;
  const total = dataCounts.attachments + dataCounts.notifications + SINGLE_ITEMS;
  return Math.min(cleared, total - 1) / total;
}
