import { legalMoves } from '@/lib/samples/moves';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { STATUS_LABELS } from '@/lib/samples/sample-event';

import type { Question } from './patient-check/doubt';

/** A sample that a file's name or text mentions, and what must be asked before the file is its. */
export interface Candidate {
  sample: Sample;
  doubt: Question | null;
}

/** What the agent said after looking at a file, with what they saw then. */
export interface Answer {
  sampleId: string;
  seenVersion: number;
  /** The key of the doubt, if there was one. */
  vouchedFor: string | null;
  /** What was corrected, for a report that was withdrawn. */
  reason: string | null;
}

export interface MatchedFile {
  candidates: Candidate[];
  answer: Answer | null;
}

/** A file is published to a sample, or held back for a reason. */
export type Verdict =
  { sample: Sample; request: Answer; held: null } | { sample: null; held: string };

const heldBack = (held: string): Verdict => ({ sample: null, held });

export const answerFor = ({ sample, doubt }: Candidate, reason: string | null): Answer => ({
  sampleId: sample.id,
  seenVersion: versionOf(sample),
  vouchedFor: doubt?.key ?? null,
  reason,
});

/** Why this sample is not waiting for a report, if it is not. */
export function whyUnpublishable({ code, status, parts, awaitsCorrection }: Sample): string | null {
  if (awaitsCorrection || legalMoves(status).includes('publish')) return null;
  return parts.length > 0
    ? `${code} already has a report. Correct it from the sample.`
    : `${code} is “${STATUS_LABELS[status]}”, so it cannot take a report.`;
}

/** An answer lapses when the sample has another report, or another doubt, than the agent saw. */
const answers = (answer: Answer, { sample, doubt }: Candidate) =>
  answer.sampleId === sample.id &&
  answer.seenVersion === versionOf(sample) &&
  (!doubt || doubt.key === answer.vouchedFor);

function judgeAlone({ candidates, answer }: MatchedFile): Verdict {
  const chosen = answer && candidates.find(it => answers(answer, it));
  const [candidate, ...others] = chosen ? [chosen] : candidates;
  if (!candidate) return heldBack('No sample code was found in its name or text.');
  if (others.length > 0)
    return heldBack(`It names ${candidates.map(it => it.sample.code).join(' and ')}.`);

  const { sample, doubt } = candidate;
  const request = answerFor(candidate, chosen ? answer.reason : null);
  const obstacle = whyUnpublishable(sample) ?? (chosen ? null : doubt?.message);
  if (obstacle) return heldBack(obstacle);
  return sample.awaitsCorrection && !request.reason
    ? heldBack(`It replaces the withdrawn report of ${sample.code}. Say what was corrected.`)
    : { sample, request, held: null };
}

/** A file goes by itself only if it is plainly one waiting sample's, which no other file claims. */
export function judgeFile(file: MatchedFile, batch: MatchedFile[]): Verdict {
  const verdict = judgeAlone(file);
  const { sample } = verdict;
  const contested =
    sample && batch.some(other => other !== file && judgeAlone(other).sample?.id === sample.id);
  return contested ? heldBack(`Another file is also for ${sample.code}. Remove one.`) : verdict;
}
