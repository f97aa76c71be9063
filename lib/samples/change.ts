import { deliveryOf, isRecall } from './handovers';
import type { News } from './news';
import type { OrderedTest, Registration, Sample } from './sample';
import { sampleSchema } from './sample';
import type { SampleEvent } from './sample-event';
import { lateAt } from './turnaround';

/** One thing that happens to a sample: new values, the event to record and the news to send. */
export interface Change {
  set: Partial<Sample>;
  event: Pick<SampleEvent, 'kind'> & Partial<SampleEvent>;
  news?: News;
}

/** The request behind a change, who made it and when. */
export type Act = Pick<SampleEvent, 'id' | 'actorId' | 'at'>;

export interface Changed {
  sample: Sample;
  event: SampleEvent;
  news?: News;
}

const TIMELINE_LENGTH = 100;

function attention({ status, resolved, parts, patientMobile }: Sample): Sample['attention'] {
  if (status === 'on_hold') return 'on_hold';
  if (status === 'rejected') return resolved ? null : 'rejected';
  const deliveries = parts.map(part => deliveryOf(part, patientMobile));
  if (deliveries.some(isRecall)) return 'resend';
  return deliveries.some(it => it.state === 'to_send') ? 'to_send' : null;
}

export function applyChange(before: Sample, change: Change, act: Act): Changed {
  const after = { ...before, ...change.set };
  const event = { reason: null, note: null, status: after.status, ...act, ...change.event };
  const timeline = [...after.timeline, event].slice(-TIMELINE_LENGTH);
  const derived = {
    lateAt: lateAt(after),
    attention: attention(after),
    awaitsCorrection: after.parts.some(part => part.withdrawnReason),
    updatedAt: act.at,
  };
  return { sample: { ...after, ...derived, timeline }, event, news: change.news };
}

export function registerSample(
  fields: Registration & Pick<Sample, 'id'> & Partial<Pick<Sample, 'replaces'>>,
  tests: OrderedTest[],
  act: Act
): Changed {
  const sample = sampleSchema.parse({
    ...fields,
    tests,
    testCodes: tests.map(test => test.code),
    status: 'collected',
    createdAt: act.at,
    updatedAt: act.at,
  });
  return applyChange(sample, { set: {}, event: { kind: 'register', at: sample.collectedAt } }, act);
}
