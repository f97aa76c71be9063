import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { countOf, dotted } from '@/lib/text';
import { DAY, formatDate } from '@/lib/time';

import type { DeletionRequest } from './deletion-request';

export const DAYS_TO_PROCESS = 30;

export type Stage = 'waiting' | 'started' | 'done' | 'refused' | 'withdrawn';

/** Finer than the stored status. */
export function stageOf({ status, startedAt, withdrawn }: DeletionRequest): Stage {
  if (status === 'pending') return startedAt === null ? 'waiting' : 'started';
  return withdrawn ? 'withdrawn' : status;
}

export const dueAt = ({ requestedAt }: DeletionRequest) => requestedAt + DAYS_TO_PROCESS * DAY;

export const isOverdue = (request: DeletionRequest, now: number): boolean =>
  request.status === 'pending' && now > dueAt(request);

/** "30 days left", "Last day" or "2 days overdue", by the phone's calendar. */
export function timeLeft(request: DeletionRequest, now: number): string {
  const days = Math.abs(differenceInCalendarDays(dueAt(request), now));
  if (isOverdue(request, now)) return days ? `${countOf(days, 'day')} overdue` : 'Overdue';
  return days ? `${countOf(days, 'day')} left` : 'Last day';
}

/** "Due by 7 Feb · 30 days left" */
export const deadline = (request: DeletionRequest, now: number): string =>
  dotted(`Due by ${formatDate(dueAt(request), now)}`, timeLeft(request, now));

/** The sign-in, the profile and the final check. */
const SINGLE_ITEMS = 3;

/** From 0 to 1, which it reaches only when the request is done. */
export function progressOf({ status, dataCounts, cleared }: DeletionRequest): number {
  if (status === 'done') return 1;
  if (!dataCounts) return 0;
  const total = dataCounts.attachments + dataCounts.notifications + SINGLE_ITEMS;
  return Math.min(cleared, total - 1) / total;
}
