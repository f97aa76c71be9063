import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Filter, Order } from '@/lib/live/query';
import type { View } from '@/lib/live/row-set';

import { sampleCodeSchema, type Sample } from './sample';
import { sampleKeysFor, sampleMatches } from './search';

// A whole box can share one time, and then goes by its codes.
const NEWEST: Order[] = [
  ['collectedAt', 'desc'],
  ['code', 'desc'],
];
const SOONEST_LATE: Order[] = [
  ['lateAt', 'asc'],
  ['code', 'asc'],
];

const newest = (...where: Filter[]): View<Sample> => ({ where, orderBy: NEWEST });
const queue = (status: Sample['status']): View<Sample> => ({
  where: [['status', '==', status]],
  orderBy: SOONEST_LATE,
});

/** Every list of samples in the app. */
export const SAMPLE_VIEWS = {
  all: () => newest(),
  inProgress: () => newest(['status', 'in', ['collected', 'received']]),
  ready: () => newest(['status', '==', 'report_ready']),
  problems: () => newest(['status', 'in', ['on_hold', 'rejected']]),
  openProblems: () => newest(['attention', 'in', ['on_hold', 'rejected']]),
  onHold: () => newest(['attention', '==', 'on_hold']),
  rejected: () => newest(['attention', '==', 'rejected']),
  resend: () => newest(['attention', '==', 'resend']),
  toSend: () => newest(['attention', '==', 'to_send']),
  withdrawn: () => newest(['awaitsCorrection', '==', true]),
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

/** Whole days, each given by its midnight. */
export interface Period {
  first: number;
  last: number;
}

export const collectedIn = (view: View<Sample>, { first, last }: Period): View<Sample> => ({
  ...view,
  where: [
    ...(view.where ?? []),
    ['collectedAt', '>=', first],
    ['collectedAt', '<=', endOfDay(last).getTime()],
  ],
});

export const sampleSearch = (query: string): View<Sample> => ({
  where: [['searchKeys', 'array-contains-any', sampleKeysFor(query)]],
  orderBy: NEWEST,
  matches: sample => sampleMatches(sample, query),
});

export function sampleWithCode(typed: string): View<Sample> {
  const code = sampleCodeSchema.safeParse(typed).data ?? null;
  return { where: [['code', '==', code]], orderBy: [], empty: code === null };
}
