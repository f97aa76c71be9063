import { AppError } from '@/lib/errors';

import type { Change } from './change';
import {
  clientRequestSchema,
  describeRequest,
  isAskedFor,
  openRequests,
  withoutWish,
  type ClientRequest,
  type Wish,
} from './client-request';
import type { Grounds } from './drop-tests';
import {
  cancellableTests,
  cancelTests,
  checkAddable,
  markUrgent,
  orderNews,
} from './order-changes';
import { codesOf } from './ordered-test';
import { AT_CLIENTS_REQUEST } from './reasons';
import type { Sample } from './sample';

const MOST_OPEN = 10;
const UNMET_KEPT = 5;

type Asked = Omit<ClientRequest, 'state' | 'reason'>;

/** What accepting does. A request to add is left to the server, which has the menu. */
export const grant = (sample: Sample, { kind, tests }: Wish, now: number): Change =>
  kind === 'urgent'
    ? markUrgent(sample)
    : cancelTests(sample, codesOf(tests), { reason: AT_CLIENTS_REQUEST, note: null }, now);

/** A change that grants a request, announced as its answer. */
export const asAnswer = (change: Change): Change => ({
  ...change,
  news: orderNews(['Request accepted', change.news?.title].filter(Boolean).join(': ')),
});

/** For a request that needs nothing more done. */
export const closeAsMet = (sample: Sample, wish: Wish): Change =>
  asAnswer({
    set: { requests: withoutWish(sample.requests, wish) },
    event: { kind: 'accept', about: describeRequest(wish) },
  });

/** The tests that a client can still ask to cancel. */
export const testsToAskAbout = (sample: Sample) =>
  cancellableTests(sample).filter(test => !isAskedFor(sample, 'cancel', test.code));

export function askFor(sample: Sample, asked: Asked, sameTube: Sample[] = []): Change {
  const { kind, tests, note, askedAt } = asked;
  // What staff could not do is refused now, in the same words.
  if (kind === 'add') checkAddable(sample, tests, sameTube);
  else grant(sample, asked, askedAt);

  const twice = tests.filter(test => isAskedFor(sample, kind, test.code));
  if (kind === 'urgent' ? isAskedFor(sample, kind) : twice.length > 0) {
    const what = describeRequest({ kind, tests: twice });
    throw new AppError('conflict', `The laboratory already has this request: ${what}.`);
  }
  if (openRequests(sample).length >= MOST_OPEN) {
    throw new AppError('invalid', `${MOST_OPEN} requests are waiting. Take one back, or use chat.`);
  }
  const request = clientRequestSchema.parse({ ...asked, state: 'open' });
  return {
    set: { requests: [...withoutWish(sample.requests, request), request] },
    event: { kind: 'ask', about: describeRequest(request), note },
  };
}

export function findRequest(sample: Sample, id: string): ClientRequest {
  const request = openRequests(sample).find(it => it.id === id);
  if (!request) throw new AppError('conflict', 'This request was already answered or taken back.');
  return request;
}

export const takeBack = (sample: Sample, request: ClientRequest): Change => ({
  set: { requests: withoutWish(sample.requests, request) },
  event: { kind: 'take_back', about: describeRequest(request) },
});

/** The sample's requests, once this one has been declined or has lapsed. */
export function withUnmet({ requests }: Sample, unmet: ClientRequest): ClientRequest[] {
  const all = [...withoutWish(requests, unmet), unmet];
  const forgotten = all.filter(it => it.state !== 'open').slice(0, -UNMET_KEPT);
  return all.filter(it => !forgotten.includes(it));
}

export function decline(sample: Sample, request: ClientRequest, why: Grounds): Change {
  const { reason, note } = why;
  return {
    set: { requests: withUnmet(sample, { ...request, state: 'declined', reason }) },
    event: { kind: 'decline', about: describeRequest(request), reason, note },
    news: { ...orderNews('Request declined'), tone: 'warning' },
  };
}
