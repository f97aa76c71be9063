import type { LabSettings } from '@/lib/laboratory/settings';
import { dateAt } from '@/lib/laboratory/time-zone';

import { nextMove } from './moves';
import type { News } from './news';
import { codesOf, isDropped, orderTest, type MenuFacts, type OrderedTest } from './ordered-test';
import { closeOvertaken } from './overtaken-requests';
import { recallNews } from './recall-news';
import { partOfTest } from './report-part';
import { sampleSchema, type Registration, type Sample } from './sample';
import { TIMELINE_LENGTH, type SampleEvent } from './sample-event';
import { summaryOf } from './summary';
import { withDueTime } from './turnaround';

/** One thing that happens to a sample: new values, the event to record and the news to send. */
export interface Change {
  set: Partial<Sample>;
  event: Pick<SampleEvent, 'kind'> & Partial<SampleEvent>;
  news?: News;
}

/** The request behind a change, who made it and when. */
export type Act = Pick<SampleEvent, 'id' | 'actorId' | 'at'>;

export interface Changed {
  before: Sample;
  sample: Sample;
  event: SampleEvent;
  news?: News;
}

function withResult(test: OrderedTest, sample: Sample): OrderedTest {
  const part = partOfTest(sample, test.code);
  if (!part || isDropped(test)) return test;
  const state = part.withdrawnReason ? 'withdrawn' : part.preliminary ? 'preliminary' : 'ready';
  return { ...test, state, readyAt: test.readyAt ?? (part.preliminary ? null : part.publishedAt) };
}

/** What a sample remembers after these events. A rejection withdraws a part with no event of its own. */
export const reportHistory = (sample: Sample, events: { kind: string }[]) => ({
  wasCorrected: sample.wasCorrected || events.some(it => it.kind === 'correct_report'),
  wasWithdrawn:
    sample.wasWithdrawn ||
    sample.parts.some(part => part.withdrawnReason) ||
    events.some(it => it.kind === 'withdraw_report'),
});

function record(before: Sample, after: Sample, change: Omit<Change, 'set'>, act: Act): Changed {
  const event = { reason: null, note: null, status: after.status, ...act, ...change.event };
  const timeline = [...after.timeline, event].slice(-TIMELINE_LENGTH);
  const sample = { ...after, ...summaryOf(after), timeline, updatedAt: act.at };
  return { before, sample, event, news: change.news ?? recallNews(before, sample) };
}

/**
 * A change, followed by each move that it calls for: a release can receive the sample, and then
 * complete it, and so close a request. Each has its own event, and the last holds the sample as it
 * ends up.
 */
export function applyChange(before: Sample, change: Change, act: Act, lab: LabSettings): Changed[] {
  const set = { ...before, ...change.set };
  const tests = set.tests.map(it => withDueTime(withResult(it, set), [before, set], act.at, lab));
  const collectedOn =
    set.collectedAt === before.collectedAt
      ? before.collectedOn
      : dateAt(set.collectedAt, lab.timeZone);
  const derived = { tests, testCodes: codesOf(tests), collectedOn };
  const after = { ...set, ...derived, ...reportHistory(set, [change.event]) };
  const changed = record(before, after, change, act);
  const next = nextMove(changed.sample, act.at) ?? closeOvertaken(changed.sample);
  const then = { ...act, id: `${act.id}-then` };
  return [changed, ...(next ? applyChange(changed.sample, next, then, lab) : [])];
}

/** The sample after these steps, which `applyChange` never leaves empty. */
export const sampleAfter = (steps: Changed[]): Sample => (steps.at(-1) as Changed).sample;

/** A registration, with what only the server can add to it. */
export interface Entry extends Registration, Partial<Pick<Sample, 'bookingId' | 'boxId'>> {
  /** For its first event. */
  note?: string | null;
}

export function registerSample(
  { note = null, ...fields }: Entry & Pick<Sample, 'id'> & Partial<Pick<Sample, 'replaces'>>,
  tests: MenuFacts[],
  act: Act,
  lab: LabSettings
): Changed {
  const sample = sampleSchema.parse({
    ...fields,
    tests: tests.map(orderTest),
    testCodes: codesOf(tests),
    status: 'collected',
    collectedOn: dateAt(fields.collectedAt, lab.timeZone),
    createdAt: act.at,
    updatedAt: act.at,
  });
  return record(sample, sample, { event: { kind: 'register', at: sample.collectedAt, note } }, act);
}
