import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { DAY, formatDate, formatDay, formatMoment } from '@/lib/time';

import type { DeletionRequest } from './deletion-request';
import { dueAt, stageOf, type Arrival } from './stage';

const CAME = { app: 'in the app', phone: 'by phone', email: 'by email' };

/** With the time of day only where it is known. */
export const whenRequested = ({ via, requestedAt }: Arrival, now: number): string =>
  (via === 'app' ? formatMoment : formatDay)(requestedAt, now);

/** "made by phone on 3 Jan, and due by 2 Feb" */
export const describeArrival = (arrival: Arrival, now: number): string =>
  `made ${CAME[arrival.via]} on ${formatDate(arrival.requestedAt, now)}, and due by ${formatDate(dueAt(arrival), now)}`;

/** What an admin's correction makes of a request. It cannot put off what the user asked in the app. */
export function corrected(request: DeletionRequest, { via, requestedAt }: Arrival) {
  const askedInAppAt = request.via === 'app' ? request.requestedAt : request.askedInAppAt;
  // A day is given by its start. On that same day, the app's exact time stands.
  return askedInAppAt !== null && askedInAppAt < requestedAt + DAY
    ? { via: 'app' as const, requestedAt: askedInAppAt, askedInAppAt }
    : { via, requestedAt, askedInAppAt };
}

/** Asking again never puts the deadline off, so only an earlier day can take a request's place. */
export const supersedes = ({ requestedAt }: Arrival, pending: DeletionRequest): boolean =>
  stageOf(pending) === 'waiting' && differenceInCalendarDays(requestedAt, pending.requestedAt) < 0;
