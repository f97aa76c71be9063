import { legalMoves } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import { STATUS_LABELS } from '@/lib/samples/sample-event';

import { doubtAbout } from './code-mentions';

export interface ReportMatch {
  /** Every sample that the file's name or text mentions. */
  samples: Sample[];
  codesInText: string[];
}

export interface MatchedFile {
  match: ReportMatch;
  /** The sample that the agent chose after looking at the file. */
  vouchedFor: Sample | null;
}

/** A file is published to a sample, or held back for a reason. */
export type Verdict = { sample: Sample; held: null } | { sample: null; held: string };

const heldBack = (held: string): Verdict => ({ sample: null, held });

/** Why a first report cannot be published for this sample now, if it cannot. */
export function whyUnpublishable({ code, status, parts }: Sample): string | null {
  if (legalMoves(status).includes('publish')) return null;
  return parts.length > 0
    ? `${code} already has a report. Correct it from the sample.`
    : `${code} is “${STATUS_LABELS[status]}”, so it cannot take a report.`;
}

function judgeAlone({ match, vouchedFor }: MatchedFile): Verdict {
  const [sample, ...others] = vouchedFor ? [vouchedFor] : match.samples;
  if (!sample) return heldBack('No sample code was found in its name or text.');
  if (others.length > 0)
    return heldBack(`It names ${match.samples.map(it => it.code).join(' and ')}.`);
  const reason =
    whyUnpublishable(sample) ?? (vouchedFor ? null : doubtAbout(sample.code, match.codesInText));
  return reason ? heldBack(reason) : { sample, held: null };
}

/** A file goes by itself only if its text names one waiting sample, which no other file claims. */
export function judgeFile(file: MatchedFile, batch: MatchedFile[]): Verdict {
  const verdict = judgeAlone(file);
  const { sample } = verdict;
  const contested =
    sample && batch.some(other => other !== file && judgeAlone(other).sample?.id === sample.id);
  return contested ? heldBack(`Another file is also for ${sample.code}. Remove one.`) : verdict;
}
