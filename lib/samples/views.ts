import { startOfDay } from 'date-fns/startOfDay';

import type { Filter, Order } from '@/lib/live/query';
import type { View } from '@/lib/live/row-set';

import { sampleCodeSchema, type Sample } from './sample';

// A whole box can share one time, and then goes by its codes.
const NEWEST: Order[] = [
  ['collectedAt', 'desc'],
  ['code', 'desc'],
];
const SOONEST_LATE: Order[] = [
  ['lateAt', 'asc'],
  ['code', 'asc'],
];

export const newest = (...where: Filter[]): View<Sample> => ({ where, orderBy: NEWEST });
const queue = (status: Sample['status']): View<Sample> => ({
  where: [['status', '==', status]],
  orderBy: SOONEST_LATE,
});

/** Every list of samples in the app. */
export const SAMPLE_VIEWS = {
  all: () => newest(),
  critical: () => ({ where: [['criticalAt', '>', 0]], orderBy: [['criticalAt', 'asc']] }),
  inProgress: () => newest(['status', 'in', ['collected', 'received']]),
  ready: () => newest(['status', '==', 'report_ready']),
  problems: () => newest(['hasProblem', '==', true]),
  openProblems: () => newest(['attention', 'in', ['on_hold', 'rejected']]),
  onHold: () => ({ ...queue('on_hold'), orderBy: [['holdAnswered', 'desc'], ...NEWEST] }),
  unanswered: () => newest(['attention', '==', 'on_hold']),
  rejected: () => newest(['attention', '==', 'rejected']),
  resend: () => newest(['attention', '==', 'resend']),
  toSend: () => newest(['toSend', '==', true]),
  withdrawn: () => newest(['awaitsCorrection', '==', true]),
  requests: () => ({ where: [['askedAt', '>', 0]], orderBy: [['askedAt', 'asc']] }),
  awaited: () => queue('collected'),
  inLab: () => queue('received'),
  notArrived: now => ({ ...queue('collected'), upTo: now }),
  overdue: now => ({ ...queue('received'), upTo: now }),
  receivedToday: now => ({
    where: [['receivedAt', '>=', startOfDay(now).getTime()]],
    orderBy: [['receivedAt', 'desc']],
  }),
  justHandled: () => ({ orderBy: [['updatedAt', 'desc']] }),
} satisfies Record<string, (now: number) => View<Sample>>;

export type SampleViewName = keyof typeof SAMPLE_VIEWS;

/** A queue as two ranked views, so that an urgent sample leads it however far down it would be. */
export const urgentFirst = (view: View<Sample>): View<Sample>[] =>
  [true, false].map(urgent => ({
    ...view,
    where: [...(view.where ?? []), ['urgent', '==', urgent]],
  }));

export function sampleWithCode(typed: string): View<Sample> {
  const code = sampleCodeSchema.safeParse(typed).data ?? null;
  return { where: [['code', '==', code]], orderBy: [], empty: code === null };
}
