import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { withHandover } from '@/lib/samples/handovers';
import { moveSample } from '@/lib/samples/moves';
import {
  FIRST_PART_ID,
  reportOf,
  withPart,
  type Handover,
  type ReportPart,
} from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

export interface Publication {
  plainPath: string;
  letterheadPath: string;
  /** The version that the agent was looking at; 0 for none. */
  seenVersion: number;
  reason: string | null;
  confirmedByAgent: boolean;
}

export const WHY_CORRECTED = 'Say why the report is being corrected.';

function checkVersion(sample: Sample, seenVersion: number) {
  const version = reportOf(sample)?.version ?? 0;
  if (version === seenVersion) return;
  const has = version ? `now has version ${version} of its report` : 'has no report';
  throw new AppError('conflict', `${sample.code} ${has}. Look again before you retry.`);
}

export function publishReport(sample: Sample, publication: Publication, now: number): Change {
  const { plainPath, letterheadPath, seenVersion, reason, confirmedByAgent } = publication;
  checkVersion(sample, seenVersion);
  const earlier = reportOf(sample);
  if (earlier && !reason) {
    throw new AppError('invalid', WHY_CORRECTED, 'reason');
  }
  const { set, event, news }: Change = earlier
    ? {
        set: {},
        event: { kind: 'correct_report', reason },
        news: { kind: 'report_ready', title: 'Report corrected', always: true },
      }
    : moveSample(sample, { move: 'publish', seen: sample.status }, now);
  const part: ReportPart = {
    id: earlier?.id ?? FIRST_PART_ID,
    testCodes: sample.testCodes,
    plainPath,
    letterheadPath,
    version: seenVersion + 1,
    publishedAt: now,
    correctedReason: earlier && reason,
    withdrawnReason: null,
    handovers: earlier?.handovers ?? [],
  };
  return {
    set: { ...set, parts: withPart(sample.parts, part) },
    event: { ...event, version: part.version, confirmedByAgent },
    news,
  };
}

export function withdrawReport(sample: Sample, version: number, reason: string): Change | null {
  checkVersion(sample, version);
  const part = reportOf(sample);
  if (!part || part.withdrawnReason) return null;
  return {
    set: { parts: withPart(sample.parts, { ...part, withdrawnReason: reason }) },
    event: { kind: 'withdraw_report', version, reason },
    news: { kind: 'report_ready', title: 'Report withdrawn', always: true },
  };
}

export interface HandedPart {
  partId: string;
  version: number;
  mobile: string | null;
}

/** Parts of a report left the app, perhaps long ago and at a version that is no longer current. */
export function recordHandover(
  sample: Sample,
  act: Pick<Handover, 'kind' | 'actorId' | 'at'>,
  handed: HandedPart[]
): (Change & { set: Pick<Sample, 'parts'> }) | null {
  let { parts } = sample;
  let event: Change['event'] | null = null;
  for (const { partId, version, ...shown } of handed) {
    const part = parts.find(it => it.id === partId);
    if (!part || version > part.version) throw new AppError('not_found');
    const mobile = act.kind === 'send' ? shown.mobile : null;
    // A phone's clock can be behind, but nothing leaves before it is published.
    const at = version === part.version ? Math.max(act.at, part.publishedAt + 1) : act.at;
    const handovers = withHandover(part.handovers, { ...act, at, version, mobile });
    parts = withPart(parts, { ...part, handovers });
    event = { ...act, at, version, ...(mobile && { mobile }) };
  }
  return event && { set: { parts }, event };
}

/** The files that the sample's account may open. */
export const currentReportPaths = ({ parts }: Sample): string[] =>
  parts.flatMap(part => (part.withdrawnReason ? [] : [part.plainPath, part.letterheadPath]));
