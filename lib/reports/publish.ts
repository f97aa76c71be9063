import { sortBy } from 'es-toolkit/array/sortBy';

import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { withHandover } from '@/lib/samples/handovers';
import { moveSample } from '@/lib/samples/moves';
import { codesOf, isDropped, namesOf } from '@/lib/samples/ordered-test';
import { versionOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { coverageOf, type Coverage } from './coverage';

export interface Publication {
  plainPath: string;
  letterheadPath: string;
  /** The newest version that the agent was looking at; 0 for none. */
  seenVersion: number;
  /** The tests that the PDF covers. Every one that is left, if left out. */
  testCodes?: string[];
  preliminary?: boolean;
  /** What was corrected. */
  reason: string | null;
  /** The final results that it repeats are as they were, so it is no correction. */
  unchanged?: boolean;
  /** What becomes of the parts that it covers only partly. */
  overlap?: 'keep' | 'withdraw';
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

/** What the PDF corrects, or null if it only adds. A withdrawn result is never taken as unchanged. */
function correctionIn({ again }: Coverage, { reason, unchanged }: Publication): string | null {
  if (again.every(test => unchanged && test.state === 'ready')) return null;
  if (!reason) throw new AppError('invalid', WHY_CORRECTED, 'reason');
  return reason;
}

/** A part that holds a result which is being corrected cannot stay in use. */
function checkOverlap({ overlapped }: Coverage, { overlap }: Publication, corrects: boolean) {
  if (overlapped.length === 0 || overlap === (corrects ? 'withdraw' : 'keep')) return;
  const fate = corrects ? 'must be withdrawn' : 'would stay in use';
  const message = `This PDF covers only some tests of an earlier one, which ${fate}. Confirm that first.`;
  throw new AppError('invalid', message, 'overlap');
}

function stepFor(sample: Sample, part: ReportPart, { stillOpen }: Coverage): Change {
  // Even a part that moves nothing needs a sample that is being worked on.
  const completion =
    sample.status === 'report_ready'
      ? null
      : moveSample(sample, { move: 'publish', seen: sample.status }, part.publishedAt);
  const step = (kind: Change['event']['kind'], title: string): Change => ({
    set: {},
    event: { kind, reason: part.correctedReason },
    news: { kind: 'report_ready', title, ...(part.correctedReason && { always: true }) },
  });
  if (part.correctedReason) return step('correct_report', 'Report corrected');
  if (part.preliminary) return step('publish_preliminary', 'Preliminary report');
  if (!completion) return step('publish_part', 'Report issued again, unchanged');
  return stillOpen.length > 0 ? step('publish_part', 'Part report ready') : completion;
}

export function publishReport(sample: Sample, publication: Publication, now: number): Change {
  const { plainPath, letterheadPath, seenVersion, confirmedByAgent } = publication;
  if (seenVersion !== versionOf(sample)) throw hasMovedOn(sample);
  const coverage = coverageOf(sample, publication.testCodes);
  const { tests, again, replaced, overlapped } = coverage;
  if (sample.status !== 'rejected') checkTests(coverage, publication);
  const correctedReason = correctionIn(coverage, publication);
  checkOverlap(coverage, publication, correctedReason !== null);

  const isCorrected = ({ testCodes }: ReportPart) =>
    correctedReason !== null && again.some(test => testCodes.includes(test.code));
  const earlier = replaced.flatMap(it => [
    ...it.earlier.map(before => ({ ...before, wrong: before.wrong || isCorrected(it) })),
    {
      version: it.version,
      testCodes: it.testCodes,
      wrong: Boolean(it.withdrawnReason) || isCorrected(it),
    },
  ]);
  const part: ReportPart = {
    version: seenVersion + 1,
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
  const others = sample.parts
    .filter(it => !replaced.includes(it))
    .map(it => (overlapped.includes(it) ? { ...it, withdrawnReason: correctedReason } : it));
  const { set, event, news } = stepFor(sample, part, coverage);
  return {
    set: { ...set, parts: [...others, part] },
    event: { ...event, version: part.version, testCodes: part.testCodes, confirmedByAgent },
    news,
  };
}
