import type { DocumentData } from 'firebase-admin/firestore';

import { toStored } from '@/functions/core/firestore';
import type { Pass } from '@/functions/migration/pass';
import { sampleRef } from '@/functions/samples/records';
import type { OrderedTest } from '@/lib/samples/ordered-test';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { summaryOf } from '@/lib/samples/summary';
import { readStored } from '@/lib/stored';
import { HOUR } from '@/lib/time';

import { readEvents } from './old-events';

const asSample = (id: string, old: DocumentData) =>
  readStored(sampleSchema, { id, data: () => old });

/** In format 1 a test ended as its sample did. */
async function endingOf(sample: Sample): Promise<Partial<OrderedTest>> {
  const { status, parts, timeline, replacedBy } = sample;
  if (status !== 'report_ready' && status !== 'rejected') return {};
  const ends = (event: { kind: string }) => event.kind === 'publish' || event.kind === 'reject';
  const event = timeline.find(ends) ?? (await readEvents(sampleRef(sample.id))).find(ends);
  const at = event?.at ?? sample.updatedAt;
  if (status === 'report_ready') {
    return { state: parts[0]?.withdrawnReason ? 'withdrawn' : 'ready', readyAt: at };
  }
  const { statusReason: reason, statusNote: note } = sample;
  return { state: 'rejected', droppedAt: at, reason, note, redrawId: replacedBy?.id ?? null };
}

/** Format 1 kept no price or tube, and today's menu may not have the ones of that day. */
export const testStates: Pass = {
  summary: 'Give each test its own state and due time',
  collection: 'samples',
  async update(old, { ref }) {
    if (old.tests?.[0]?.state) return null;
    const unnamed = (code: string) => ({ code, name: code, sampleType: '', turnaroundHours: null });
    const sample = asSample(ref.id, {
      ...old,
      tests: old.tests?.length ? old.tests : old.testCodes.map(unnamed),
    });
    const ending = await endingOf(sample);
    const startsAt = sample.receivedAt && sample.receivedAt + sample.pausedMs;
    const tests = sample.tests.map(test => {
      const dueAt = startsAt && test.turnaroundHours && startsAt + test.turnaroundHours * HOUR;
      return { ...test, ...ending, startsAt, dueAt };
    });
    return toStored({ id: ref.id, tests });
  },
};

/** After every other pass that changes a sample. */
export const sampleSummaries: Pass = {
  summary: 'Work out which lists each sample belongs in',
  collection: 'samples',
  update: (old, { ref: { id } }) => toStored({ id, ...summaryOf(asSample(id, old)) }),
};

export const reportTests: Pass = {
  summary: 'Mark each version of a report as final, and as covering all its tests',
  collection: 'reports',
  async update(old) {
    if (old.testCodes) return null;
    return {
      preliminary: false,
      testCodes: (await sampleRef(old.sampleId).get()).get('testCodes'),
    };
  },
};
