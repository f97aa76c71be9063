import { sortBy } from 'es-toolkit/array/sortBy';

import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { withHandover } from '@/lib/samples/handovers';
import { moveSample } from '@/lib/samples/moves';
import { codesOf, isDropped, namesOf } from '@/lib/samples/ordered-test';
import { holdsVersion, versionOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { coverageOf, isOvertaken, mustCorrect, overlapFor, type Coverage } from './coverage';

export interface Publication {
  plainPath: string;
  letterheadPath: string;
  /** The newest version that the agent was looking at; 0 for none. */
  seenVersion: number;
  /** The tests that the PDF covers. Every one that is left, if left out. */
  testCodes?: string[];
  preliminary?: boolean;
  /** The version that staff came to correct. Without it, a preliminary one is only superseded. */
  corrects?: number | null;
  /** What was corrected. */
  reason: string | null;
  /** The final results that it repeats are as they were, so it is no correction. */
  unchanged?: boolean | null;
  /** What becomes of the parts that it covers only partly. */
  overlap?: 'keep' | 'withdraw' | null;
  confirmedByAgent: boolean;
}

export const WHY_CORRECTED = 'Say why the report is being corrected.';

export const hasMovedOn = (sample: Sample) => {
  const version = versionOf(sample);
  const has = version ? `now has version ${version} of its report` : 'has no report';
  return new AppError('conflict', `${sample.code} ${has}. Look again before you retry.`);
};

function checkTests({ tests, again }: Coverage, { preliminary }: Publication) {
  const dropped = tests.find(isDropped);
  if (dropped) throw new AppError('conflict', `${dropped.name} was ${dropped.state}.`, 'testCodes');
  if (tests.length === 0) throw new AppError('invalid', 'Choose at least one test.', 'testCodes');
  if (preliminary && again.length > 0) {
    const message = `A preliminary report cannot replace the final one of ${namesOf(again)}.`;
    throw new AppError('invalid', message, 'testCodes');
  }
}

/** What the PDF corrects, or null if it only adds. */
function correctionIn(coverage: Coverage, { reason, unchanged, corrects }: Publication) {
  if (!mustCorrect(coverage, corrects) && (unchanged || coverage.again.length === 0)) return null;
  if (!reason) throw new AppError('invalid', WHY_CORRECTED, 'reason');
  return reason;
}

function checkOverlap(coverage: Coverage, { overlap }: Publication, corrects: boolean) {
  const needed = overlapFor(coverage, corrects);
  const agreed = overlap === needed || (corrects && overlap === 'withdraw');
  if (coverage.overlapped.length === 0 || agreed) return;
  const fate = needed === 'withdraw' ? 'must be withdrawn' : 'would stay in use';
  const message = `This PDF covers only some tests of an earlier one, which ${fate}. Confirm that first.`;
  throw new AppError('invalid', message, 'overlap');
}

/** Even a part that moves nothing needs a sample that is being worked on. */
const completionOf = (sample: Sample, now: number) =>
  sample.status === 'report_ready'
    ? null
    : moveSample(sample, { move: 'publish', seen: sample.status }, now);

/** Refuses a sample that can take no PDF from this agent, whatever the PDF holds. */
export function checkPublishable(sample: Sample, publication: Publication, now: number) {
  if (isOvertaken(sample, publication)) throw hasMovedOn(sample);
  completionOf(sample, now);
}

function stepFor(sample: Sample, part: ReportPart, coverage: Coverage): Change {
  const { tests, again, stillOpen } = coverage;
  const completion = completionOf(sample, part.publishedAt);
  // Whoever was told of a withdrawal must hear of what follows it.
  const always = Boolean(part.correctedReason) || tests.some(test => test.state === 'withdrawn');
  const step = (kind: Change['event']['kind'], title: string): Change => ({
    set: {},
    event: { kind, reason: part.correctedReason },
    news: { kind: 'report_ready', title, ...(always && { always }) },
  });
  if (part.correctedReason) return step('correct_report', 'Report corrected');
  if (part.preliminary) return step('publish_preliminary', 'Preliminary report');
  if (!completion || again.length === tests.length)
    return step('publish_part', 'Report issued again, unchanged');
  if (stillOpen.length > 0) return step('publish_part', 'Part report ready');
  const { news } = completion;
  return always && news ? { ...completion, news: { ...news, always } } : completion;
}

export function publishReport(sample: Sample, publication: Publication, now: number): Change {
  const { plainPath, letterheadPath, confirmedByAgent, corrects, overlap } = publication;
  checkPublishable(sample, publication, now);
  const coverage = coverageOf(sample, publication.testCodes);
  const { tests, again, replaced, overlapped } = coverage;
  checkTests(coverage, publication);
  const correctedReason = correctionIn(coverage, publication);
  checkOverlap(coverage, publication, correctedReason !== null);

  const isCorrected = (part: ReportPart) =>
    correctedReason !== null &&
    (holdsVersion(part, corrects ?? 0) || again.some(test => part.testCodes.includes(test.code)));
  const earlier = replaced.flatMap(it => [
    ...it.earlier.map(before => ({ ...before, wrong: before.wrong || isCorrected(it) })),
    {
      version: it.version,
      testCodes: it.testCodes,
      wrong: Boolean(it.withdrawnReason) || isCorrected(it),
    },
  ]);
  const part: ReportPart = {
    version: versionOf(sample) + 1,
    testCodes: codesOf(tests),
    preliminary: Boolean(publication.preliminary),
    plainPath,
    letterheadPath,
    publishedAt: now,
    correctedReason,
    withdrawnReason: null,
    earlier: sortBy(earlier, ['version']),
    handovers: replaced.flatMap(it => it.handovers).reduce(withHandover, []),
  };
  const withdrawn = overlap === 'withdraw' ? overlapped : [];
  const others = sample.parts
    .filter(it => !replaced.includes(it))
    .map(it => (withdrawn.includes(it) ? { ...it, withdrawnReason: correctedReason } : it));
  const { set, event, news } = stepFor(sample, part, coverage);
  return {
    set: { ...set, parts: [...others, part] },
    event: { ...event, version: part.version, testCodes: part.testCodes, confirmedByAgent },
    news,
  };
}
