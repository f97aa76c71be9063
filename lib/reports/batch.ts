import { intersection } from 'es-toolkit/array/intersection';
import { isSubset } from 'es-toolkit/array/isSubset';

import { codesOf, isVoided, testsLeft } from '@/lib/samples/ordered-test';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { statusLabel } from '@/lib/samples/sample-event';

import { firstChoice, planOf, type Choice } from './choice';
import { isOvertaken } from './coverage';
import type { Question } from './patient-check/doubt';
import { questionOfTests, type Reading } from './reading';

/** A sample that a file's name or text mentions, and what must be asked before the file is its. */
export interface Candidate {
  sample: Sample;
  doubt: Question | null;
  reading: Reading;
}

/** What the agent said after looking at a file, with what they saw then. */
export interface Answer extends Choice {
  sampleId: string;
  seenVersion: number;
  /** The key of the doubt, if there was one. */
  vouchedFor: string | null;
  /** What was corrected, if anything was. */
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

export const answerFor = (
  { sample, doubt, reading }: Candidate,
  reason: string | null,
  choice = firstChoice(sample, reading)
): Answer => ({
  ...choice,
  sampleId: sample.id,
  seenVersion: versionOf(sample),
  vouchedFor: doubt?.key ?? null,
  reason,
});

/** Why this sample can take no PDF at all, if it cannot. */
export function whyClosed(sample: Sample): string | null {
  const { code, status } = sample;
  if (isVoided(sample)) return `Every test of ${code} was rejected, so it cannot take a report.`;
  if (status === 'received' || status === 'report_ready') return null;
  return `${code} is “${statusLabel(sample)}”, so it cannot take a report.`;
}

/** Why this sample is not waiting for a report, if it is not. */
export const whyUnpublishable = (sample: Sample): string | null =>
  sample.status === 'report_ready' && !sample.awaitsCorrection && !isVoided(sample)
    ? `${sample.code} already has a report. Correct it from the sample.`
    : whyClosed(sample);

/** Of the samples that share a tube's label, a file is for those whose tests it names. */
export function narrowedByTests(candidates: Candidate[]): Candidate[] {
  const tubeOf = ({ sample }: Candidate) => sample.followsId ?? sample.id;
  const named = candidates.filter(it => it.reading.testCodes.length > 0);
  return candidates.filter(it => named.includes(it) || !named.map(tubeOf).includes(tubeOf(it)));
}

/** An answer lapses when its tests have another report, or the file another doubt, than was seen. */
const answers = (answer: Answer, { sample, doubt }: Candidate) =>
  answer.sampleId === sample.id &&
  !isOvertaken(sample, answer) &&
  isSubset(codesOf(testsLeft(sample)), answer.testCodes) &&
  (!doubt || doubt.key === answer.vouchedFor);

/** A file on only some tests needs no question if the sample's other files name all the rest. */
function questionBeside({ sample, reading }: Candidate, others: MatchedFile[]): string | null {
  const question = questionOfTests(sample, reading);
  if (!question || reading.testCodes.length === 0) return question;
  const rest = others
    .flatMap(({ candidates }) => (candidates.length === 1 ? candidates : []))
    .filter(it => it.sample.id === sample.id && !it.doubt)
    .flatMap(it => it.reading.testCodes);
  const together = { ...reading, testCodes: [...reading.testCodes, ...rest] };
  return questionOfTests(sample, together) && question;
}

function judgeAlone({ candidates, answer }: MatchedFile, batch: MatchedFile[]): Verdict {
  const chosen = answer && candidates.find(it => answers(answer, it));
  const [candidate, ...others] = chosen ? [chosen] : candidates;
  if (!candidate) return heldBack('No sample code was found in its name or text.');
  if (others.length > 0)
    return heldBack(`It names ${candidates.map(it => it.sample.code).join(' and ')}.`);

  const { sample, doubt } = candidate;
  const obstacle =
    whyUnpublishable(sample) ??
    (chosen ? null : (doubt?.message ?? questionBeside(candidate, batch)));
  if (obstacle) return heldBack(obstacle);
  const request = chosen ? answerFor(candidate, answer.reason, answer) : answerFor(candidate, null);
  const { corrects, missing } = planOf(sample, request);
  if (corrects && !request.reason)
    return heldBack(`It replaces the withdrawn report of ${sample.code}. Say what was corrected.`);
  return missing ? heldBack(missing) : { sample, request, held: null };
}

/** A file goes by itself only if it is plainly one sample's, on tests that no other file claims. */
export function judgeFile(file: MatchedFile, batch: MatchedFile[]): Verdict {
  const ids = file.candidates.map(it => it.sample.id);
  const related = batch.filter(other => other.candidates.some(it => ids.includes(it.sample.id)));
  const verdict = judgeAlone(file, related);
  if (!verdict.sample) return verdict;
  const { sample, request } = verdict;
  const contested = related
    .filter(other => other !== file)
    .map(other => judgeAlone(other, related))
    .some(
      rival =>
        rival.held === null &&
        rival.sample.id === sample.id &&
        intersection(rival.request.testCodes, request.testCodes).length > 0
    );
  return contested
    ? heldBack(`Another file has the same tests of ${sample.code}. Remove one.`)
    : verdict;
}
