import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { moveSample } from '@/lib/samples/moves';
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

function checkVersion({ code, report }: Sample, seenVersion: number) {
  const version = report?.version ?? 0;
  if (version === seenVersion) return;
  const has = version ? `now has version ${version} of its report` : 'has no report';
  throw new AppError('conflict', `${code} ${has}. Look again before you retry.`);
}

export function publishReport(sample: Sample, publication: Publication, now: number): Change {
  const { plainPath, letterheadPath, seenVersion, reason, confirmedByAgent } = publication;
  checkVersion(sample, seenVersion);
  if (sample.report && !reason) {
    throw new AppError('invalid', WHY_CORRECTED, 'reason');
  }
  const { set, event, news }: Change = sample.report
    ? {
        set: {},
        event: { kind: 'correct_report', reason },
        news: { kind: 'report_ready', title: 'Report corrected', always: true },
      }
    : moveSample(sample, { move: 'publish', seen: sample.status }, now);
  const report = {
    plainPath,
    letterheadPath,
    version: seenVersion + 1,
    publishedAt: now,
    withdrawnReason: null,
    sharedVersion: sample.report?.sharedVersion ?? null,
  };
  return {
    set: { ...set, report },
    event: { ...event, version: report.version, confirmedByAgent },
    news,
  };
}

export function withdrawReport(sample: Sample, version: number, reason: string): Change | null {
  checkVersion(sample, version);
  if (!sample.report || sample.report.withdrawnReason) return null;
  return {
    set: { report: { ...sample.report, withdrawnReason: reason } },
    event: { kind: 'withdraw_report', version, reason },
    news: { kind: 'report_ready', title: 'Report withdrawn', always: true },
  };
}

export interface Handover {
  kind: 'share' | 'download';
  version: number;
  actorId: string;
}

/** A report left the app. Each user's first share and first download of a version is recorded. */
export function recordHandover({ report, timeline }: Sample, handover: Handover): Change | null {
  const { kind, version, actorId } = handover;
  if (!report || version > report.version) throw new AppError('not_found');
  const known = timeline.some(
    event => event.kind === kind && event.version === version && event.actorId === actorId
  );
  if (known) return null;
  // A download does not reach the patient who was sent an earlier version.
  const settles = kind === 'share' || !timeline.some(event => event.kind === 'share');
  const sharedVersion = Math.max(settles ? version : 0, report.sharedVersion ?? 0);
  return { set: { report: { ...report, sharedVersion } }, event: { kind, version } };
}

/** The files that the sample's account may open. */
export const currentReportPaths = ({ report }: Sample): string[] =>
  report && !report.withdrawnReason ? [report.plainPath, report.letterheadPath] : [];
