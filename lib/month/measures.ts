// What each of the month's figures means for one sample. The counts, the lists and the statement all ask here.

import { uniq } from 'es-toolkit/array/uniq';

import { stands, type Critical } from '@/lib/samples/critical';
import { isCancelled, type OrderedTest } from '@/lib/samples/ordered-test';
import { REASONS } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { MINUTE } from '@/lib/time';

export const OTHER_REASON = 'Other reasons';

/** A follow-on holds more tests for a tube that was counted already, and a cancelled sample was a mistake. */
export const isSent = (sample: Pick<Sample, 'followsId' | 'tests'>) =>
  sample.followsId === null && !isCancelled(sample);

/** A typed reason may name a person, and each would be a row of its own. */
export const rejectionReasons = ({ tests }: Sample): string[] =>
  uniq(
    tests
      .filter(test => test.state === 'rejected')
      .map(({ reason }) => Object.keys(REASONS.reject).find(it => it === reason) ?? OTHER_REASON)
  );

/** Two steps within a minute were only recorded together, which says nothing of the time between them. */
const timeBetween = (from: number | null, to: number | null) =>
  from === null || to === null || to - from < MINUTE ? null : to - from;

export const timeInTransit = ({ collectedAt, receivedAt }: Sample) =>
  timeBetween(collectedAt, receivedAt);

/** When a test's first final report came, provided that it has one now. */
export const reportedAt = ({ state, readyAt }: OrderedTest) => (state === 'ready' ? readyAt : null);

export const timeToReport = ({ receivedAt }: Sample, test: OrderedTest) =>
  timeBetween(receivedAt && Math.max(receivedAt, test.addedAt ?? 0), reportedAt(test));

/** Above zero for a report that was late. Null for a test that is unreported, or had no promise. */
export function lateBy(test: OrderedTest): number | null {
  const at = reportedAt(test);
  return at === null || test.dueAt === null ? null : at - test.dueAt;
}

export const isLate = (test: OrderedTest) => Number(lateBy(test)) > 0;

export const standingCriticals = ({ criticals }: Sample) => criticals.filter(stands);

export const timeToAcknowledge = ({ raisedAt, closing }: Critical) =>
  closing && closing.at - raisedAt;
