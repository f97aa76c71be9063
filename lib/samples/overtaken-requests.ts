import type { Change } from './change';
import { describeRequest, openRequests, type ClientRequest } from './client-request';
import { hasResult } from './drop-tests';
import { orderNews } from './order-changes';
import { closeAsMet, withUnmet } from './requests';
import type { Sample } from './sample';
import { statusLabel } from './sample-event';

const MET = 'met';

/** `MET`, or why it can no longer be, or null while it is for staff to answer. */
function fateOf(sample: Sample, kind: ClientRequest['kind'], code?: string): string | null {
  const test = sample.tests.find(it => it.code === code);
  const state = test?.state ?? 'cancelled';
  const isMet = {
    add: state !== 'cancelled' && state !== 'rejected',
    cancel: state === 'cancelled',
    urgent: sample.urgent,
  };
  if (isMet[kind]) return MET;
  if (sample.status === 'rejected') return `The sample was ${statusLabel(sample).toLowerCase()}`;
  if (state === 'rejected') return 'The test was rejected';
  if (kind === 'cancel' && test && hasResult(sample, test)) return 'The test already has a result';
  return kind === 'urgent' && sample.status === 'report_ready' ? 'The report came first' : null;
}

const fatesOf = (sample: Sample, { kind, tests }: ClientRequest) =>
  kind === 'urgent' ? [fateOf(sample, kind)] : tests.map(it => fateOf(sample, kind, it.code));

/** Closes as much of one request as events have overtaken, so that no queue offers the impossible. */
export function closeOvertaken(sample: Sample): Change | null {
  for (const request of openRequests(sample)) {
    const fates = fatesOf(sample, request);
    const fate = fates.find(Boolean);
    if (!fate) continue;
    const closed = { ...request, tests: request.tests.filter((_, n) => fates[n] === fate) };
    if (fate === MET) return closeAsMet(sample, closed);
    return {
      set: { requests: withUnmet(sample, { ...closed, state: 'lapsed', reason: fate }) },
      event: { kind: 'lapse', about: describeRequest(closed), reason: fate },
      news: { ...orderNews('Request can no longer be met'), tone: 'warning' },
    };
  }
  return null;
}

/** The requests to show: the open ones, and what was not met and has not been done since. */
export const standingRequests = (sample: Sample): ClientRequest[] =>
  sample.requests.flatMap(request => {
    const unmet = fatesOf(sample, request).map(fate => fate !== MET);
    const tests = request.tests.filter((_, n) => unmet[n]);
    return unmet.includes(true) ? { ...request, tests } : [];
  });
