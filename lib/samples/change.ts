import { reportAttention } from './handovers';
import type { News } from './news';
import { recallNews } from './recall-news';
import type { OrderedTest, Registration, Sample } from './sample';
import { sampleSchema } from './sample';
import { TIMELINE_LENGTH, type SampleEvent } from './sample-event';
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

/** Whoever changes what this depends on must store it again, since lists ask for it. */
export function attentionOf(sample: Sample): Sample['attention'] {
  if (sample.status === 'on_hold') return 'on_hold';
  if (sample.status === 'rejected') return sample.resolved ? null : 'rejected';
  return reportAttention(sample);
}

export function applyChange(before: Sample, change: Change, act: Act): Changed {
  const after = { ...before, ...change.set };
  const event = { reason: null, note: null, status: after.status, ...act, ...change.event };
  const timeline = [...after.timeline, event].slice(-TIMELINE_LENGTH);
  const derived = {
    lateAt: lateAt(after),
    attention: attentionOf(after),
    awaitsCorrection: after.parts.some(part => part.withdrawnReason),
    updatedAt: act.at,
  };
  const sample = { ...after, ...derived, timeline };
  return { sample, event, news: change.news ?? recallNews(before, sample) };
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
