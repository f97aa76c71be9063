import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import { isListedReason } from './reasons';
import type { Sample } from './sample';
import { inOrder, TIMELINE_LENGTH, type TimelineEvent } from './sample-event';

/** What the laboratory did to the sample. Any other event is its own account's business. */
const LABORATORY_STEPS = [
  ...['register', 'arrive', 'receive', 'hold', 'release', 'reject', 'edit'],
  ...['reject_tests', 'cancel', 'cancel_tests', 'add_tests', 'follow_on', 'mark_urgent'],
  ...['result', 'retract_result'],
  ...['publish_preliminary', 'publish_part', 'publish', 'correct_report', 'withdraw_report'],
];

const DROPS = ['reject', 'reject_tests', 'cancel', 'cancel_tests'];

export const HIDDEN_REASON = 'Ask the laboratory for the reason';

/** Whatever was typed may name the account that it was typed for, or its people. */
const withoutTyping = (reason: string | null) =>
  reason === null || isListedReason(reason) ? reason : HIDDEN_REASON;

function eventFor(accountId: string, event: TimelineEvent): TimelineEvent[] {
  const { formerAccountId = accountId, ...own } = event;
  if (formerAccountId === accountId) return [omit(own, ['sampleId']) as TimelineEvent];
  if (!LABORATORY_STEPS.includes(event.kind)) return [];
  const bare = pick(event, ['id', 'kind', 'status', 'actorId', 'at', 'version', 'testCodes']);
  return [{ ...bare, reason: withoutTyping(event.reason), note: null }];
}

type Told = Pick<Sample, 'timeline' | 'statusReason' | 'statusNote' | 'parts' | 'tests'>;

/**
 * A moved sample's timeline, reasons and note as this account may read them, from the full record
 * of events. Of its time in other accounts, only the laboratory's bare steps show.
 */
export function accountView(
  sample: Pick<Sample, 'status' | 'statusReason' | 'parts' | 'tests'>,
  events: TimelineEvent[],
  accountId: string
): Told {
  const seen = inOrder(events).flatMap(event => eventFor(accountId, event));
  const last = (kinds: string[], version?: number) =>
    seen.filter(event => kinds.includes(event.kind) && event.version === version).at(-1);
  const reasonIn = (event: TimelineEvent | undefined, given: string | null) =>
    given && (event?.reason ?? withoutTyping(given));
  const problem = last(
    sample.status === 'on_hold' ? ['hold'] : ['reject', 'reject_tests', 'cancel']
  );
  return {
    timeline: seen.slice(-TIMELINE_LENGTH),
    statusReason: reasonIn(problem, sample.statusReason),
    statusNote: (sample.statusReason && problem?.note) ?? null,
    tests: sample.tests.map(test => {
      const drop = seen
        .filter(it => DROPS.includes(it.kind) && (it.testCodes?.includes(test.code) ?? true))
        .at(-1);
      const note = (test.reason && drop?.note) ?? null;
      return { ...test, reason: reasonIn(drop, test.reason), note };
    }),
    parts: sample.parts.map(part => ({
      ...part,
      correctedReason: reasonIn(last(['correct_report'], part.version), part.correctedReason),
      withdrawnReason: reasonIn(last(['withdraw_report'], part.version), part.withdrawnReason),
    })),
  };
}
