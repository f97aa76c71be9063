import { uniq } from 'es-toolkit/array/uniq';

import { AppError } from '@/lib/errors';
import type { Change } from '@/lib/samples/change';
import { withHandover } from '@/lib/samples/handovers';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import {
  currentParts,
  partHolding,
  withOverlapping,
  withPart,
  type Handover,
} from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { isWhole } from './part-names';
import { hasMovedOn } from './publish';

export function withdrawReport(sample: Sample, version: number, reason: string): Change | null {
  const part = sample.parts.find(it => it.version === version);
  if (!part) throw hasMovedOn(sample);
  if (part.withdrawnReason) return null;
  // Corrected details cast no doubt on a result, and each PDF is checked against them by itself.
  const going = reason === NO_LONGER_MATCHES ? [part] : withOverlapping(sample, part);
  const testCodes = uniq(going.flatMap(it => it.testCodes));
  const title = isWhole(sample, { testCodes }) ? 'Report withdrawn' : 'Part report withdrawn';
  return {
    set: {
      parts: going.map(it => ({ ...it, withdrawnReason: reason })).reduce(withPart, sample.parts),
    },
    event: { kind: 'withdraw_report', version, reason, testCodes },
    news: { kind: 'report_ready', title, always: true },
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
  const left = new Set<string>();
  for (const { version, ...shown } of handed) {
    const part = partHolding({ parts }, version);
    if (!part) throw new AppError('not_found');
    const mobile = act.kind === 'send' ? shown.mobile : null;
    // A phone's clock can be behind, but nothing leaves before it is published.
    const at = version === part.version ? Math.max(act.at, part.publishedAt + 1) : act.at;
    const handovers = withHandover(part.handovers, { ...act, at, version, mobile });
    parts = withPart(parts, { ...part, handovers });
    event = { ...act, at, version, ...(mobile && { mobile }) };
    const pdf = part.earlier.find(it => it.version === version) ?? part;
    pdf.testCodes.forEach(code => left.add(code));
  }
  const tests = { testCodes: [...left] };
  return (
    event && { set: { parts }, event: isWhole(sample, tests) ? event : { ...event, ...tests } }
  );
}

/** The files that the sample's account may open. */
export const currentReportPaths = (sample: Sample): string[] =>
  currentParts(sample).flatMap(part => [part.plainPath, part.letterheadPath]);
