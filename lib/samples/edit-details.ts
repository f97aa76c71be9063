import { compact } from 'es-toolkit/array/compact';

import { AppError } from '@/lib/errors';
import { formatMoment } from '@/lib/time';

import type { Change } from './change';
import { codeClash } from './code-clash';
import { reopened, stands } from './critical';
import { hasResult } from './drop-tests';
import { isFinished } from './moves';
import { CRITICAL_NEWS, type News } from './news';
import { isDropped, type OrderedTest } from './ordered-test';
import { patientInWords } from './patient-details';
import { recallNews } from './recall-news';
import type { Sample, SampleDetails } from './sample';
import type { SampleEvent } from './sample-event';

export type Edit = NonNullable<SampleEvent['edits']>[number];

/** The server knows no time zone, so this edit holds ISO times, which each phone puts in its own. */
const COLLECTED = 'Collected';

const inWords = (sample: Sample): Record<string, string> => ({
  Code: sample.code,
  [COLLECTED]: new Date(sample.collectedAt).toISOString(),
  ...patientInWords(sample),
  Tests: sample.tests.map(test => `${test.name} (${test.code})`).join(', '),
});

export function editsBetween(before: Sample, after: Sample): Edit[] {
  const now = inWords(after);
  return Object.entries(inWords(before))
    .map(([label, from]) => ({ label, from, to: now[label] ?? '' }))
    .filter(edit => edit.from !== edit.to);
}

/** "Meera Rao (was Mira Rao)" */
export function describeEdit({ label, from, to }: Edit, now: number): string {
  const show = (value: string) =>
    label === COLLECTED ? formatMoment(Date.parse(value), now) : value || 'none';
  return `${show(to)} (was ${show(from)})`;
}

/** A critical result that was taken under the old details may have gone to the wrong bedside. */
const misdirectsCritical = (before: Sample, after: Sample) =>
  before.criticals.some(stands) && codeClash(before, after) !== null;

/** A client knows a sample by its code and its time, so a change to either is news. */
export function newsOfEdit(before: Sample, after: Sample): News | undefined {
  const title =
    before.code !== after.code
      ? `Code corrected from ${before.code}`
      : before.collectedAt !== after.collectedAt && 'Collection time corrected';
  // One change has one notification, so it says all of these, and is as loud as the first.
  const all = compact<News | false | '' | undefined>([
    misdirectsCritical(before, after) && {
      ...CRITICAL_NEWS,
      title: 'Critical result: check the patient',
    },
    recallNews(before, after),
    title && { kind: 'received', title, tone: 'warning', always: true },
  ]);
  return all[0] && { ...all[0], title: all.map(it => it.title).join('. ') };
}

/** Why a correction cannot take this test away, or null. It is only for one that was mistyped. */
export function whyItStays(sample: Sample, test: OrderedTest): string | null {
  if (isDropped(test)) return `was ${test.state}`;
  if (hasResult(sample, test)) return 'has a result';
  return test.addedAt === null ? null : 'was added later';
}

function checkTests(sample: Sample, tests: OrderedTest[]) {
  const refusal = (message: string) => new AppError('invalid', message, 'testCodes');
  for (const test of sample.tests.filter(it => !tests.includes(it))) {
    const why = whyItStays(sample, test);
    if (why) throw refusal(`${test.name} ${why}, so a correction cannot remove it.`);
  }
  if (isFinished(sample) && tests.some(test => !sample.tests.includes(test))) {
    throw refusal('This sample is finished, so a correction cannot change its tests.');
  }
  if (!isFinished(sample) && tests.every(isDropped)) {
    throw refusal('No test would be left to run. Cancel the last one instead.');
  }
}

export function editDetails(
  sample: Sample,
  details: SampleDetails & Partial<Pick<Sample, 'code' | 'collectedAt'>>,
  tests: OrderedTest[]
): Change | null {
  const { code = sample.code, collectedAt = sample.collectedAt } = details;
  if (collectedAt !== sample.collectedAt && collectedAt > (sample.receivedAt ?? Infinity)) {
    throw new AppError('invalid', 'This is after the sample was received.', 'collectedAt');
  }
  checkTests(sample, tests);
  const set = {
    ...details,
    code,
    collectedAt,
    tests,
    detailsVersion: sample.detailsVersion + 1,
    timeline: sample.timeline.map(event =>
      event.kind === 'register' ? { ...event, at: collectedAt } : event
    ),
  };
  const after = { ...sample, ...set };
  const edits = editsBetween(sample, after);
  if (edits.length === 0) return null;
  const criticals = misdirectsCritical(sample, after)
    ? reopened(sample.criticals)
    : sample.criticals;
  return {
    set: { ...set, criticals },
    event: { kind: 'edit', edits },
    news: newsOfEdit(sample, after),
  };
}
