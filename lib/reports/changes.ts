import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { withHandover } from '@/lib/samples/handovers';
import { currentParts, holdsVersion, withPart, type Handover } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { hasMovedOn } from './publish';

export function withdrawReport(sample: Sample, version: number, reason: string): Change | null {
  const part = sample.parts.find(it => it.version === version);
  if (!part) throw hasMovedOn(sample);
  if (part.withdrawnReason) return null;
  return {
    set: { parts: withPart(sample.parts, { ...part, withdrawnReason: reason }) },
    event: { kind: 'withdraw_report', version, reason, testCodes: part.testCodes },
    news: { kind: 'report_ready', title: 'Report withdrawn', always: true },
  };
}

export interface HandedPart {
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
  for (const { version, ...shown } of handed) {
    const part = parts.find(it => holdsVersion(it, version));
    if (!part) throw new AppError('not_found');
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
export const currentReportPaths = (sample: Sample): string[] =>
  currentParts(sample).flatMap(part => [part.plainPath, part.letterheadPath]);
